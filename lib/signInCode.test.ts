import { parseSignInCode } from "./signInCode";

it.each([
  ["appends a typed digit", "12", "123", "123"],
  ["removes the last digit on backspace", "123", "12", "12"],
  ["ignores a typed separator", "123", "123-", "123"],
  ["replaces typed digits with a pasted code", "12", "12654 321", "654321"],
  ["accepts an autofilled code that starts with the typed digits", "12", "123456", "123456"],
  ["replaces a full code with a pasted one", "999999", "999999123456", "123456"],
  ["starts a new code after a full one", "999999", "9999991", "1"],
  ["continues the new code before the field has been reset", "1", "99999912", "12"],
])("%s", (_name, previousCode, text, expectedCode) => {
  expect(parseSignInCode(text, previousCode)).toBe(expectedCode);
});
