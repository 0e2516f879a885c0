import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildErrorBody, getRequestBodies, mockApi } from "@/test/mockApi";
import { flushUpdates, renderScreen } from "@/test/renderScreen";

import { VerificationCodeScreen } from "./VerificationCodeScreen";

const CREDENTIALS = { accessToken: "token", userId: "maya" };

const getCells = () => screen.getAllByTestId(/^otp_input_/, { includeHiddenElements: true });
const getCellValues = () => getCells().map((cell) => cell.props.value);

function renderCodeScreen(resendAtMs = 0) {
  return renderScreen(VerificationCodeScreen, {
    params: { email: "maya@example.com", resendAtMs },
  });
}

async function enterText(text) {
  await fireEvent.changeText(screen.getByLabelText("Six-digit code"), text);
  await flushUpdates();
}

beforeEach(() => {
  mockApi.onPost("/auth/verify").reply(200, CREDENTIALS);
});

it.each(["123456", "123 456", " 123-456\n", "Your code is 123456. It works for 10 minutes."])(
  "fills all six cells from the pasted text %j",
  async (text) => {
    await renderCodeScreen();
    await enterText(text);
    expect(getCellValues()).toEqual([..."123456"]);
  },
);

it("moves a typed digit to the next cell", async () => {
  await renderCodeScreen();
  await enterText("1");
  await enterText("12");
  expect(getCellValues().slice(0, 3)).toEqual(["1", "2", ""]);
});

it("removes the last digit on backspace", async () => {
  await renderCodeScreen();
  await enterText("123456");
  await enterText("12345");
  expect(getCellValues().join("")).toBe("12345");
});

it("stores the credentials once the sixth digit is entered", async () => {
  const { services } = await renderCodeScreen();
  await enterText("123456");
  await waitFor(() =>
    expect(services.credentialStorage.writeCredentials).toHaveBeenCalledWith(CREDENTIALS),
  );
});

it("sends one request for a code that is autofilled digit by digit", async () => {
  await renderCodeScreen();
  for (const text of ["", "1", "12", "123", "1234", "12345", "123456"]) await enterText(text);
  expect(getRequestBodies("post")).toEqual([{ email: "maya@example.com", code: "123456" }]);
});

it("shows the attempts left after a wrong code", async () => {
  mockApi
    .onPost("/auth/verify")
    .reply(400, buildErrorBody("sign_in_code_incorrect", { attemptsLeft: 4 }));
  await renderCodeScreen();
  await enterText("123456");
  expect(await screen.findByRole("alert")).toHaveTextContent(
    "That code isn’t right. You have 4 tries left.",
  );
});

it("disables resending until the wait time has passed", async () => {
  await renderCodeScreen(Date.now() + 30_000);
  expect(screen.getByRole("button", { name: /^Send a new code in 0:/ })).toBeDisabled();
});
