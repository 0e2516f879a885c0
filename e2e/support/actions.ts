import { expect, type Page } from "@playwright/test";

import { sendApiRequest } from "./TestUser";

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

/** Screens under the current one stay mounted, so their text is excluded. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page
    .getByText(text, { exact: true })
    .and(page.locator(":not([aria-hidden=true] *)"))
    .filter({ visible: true });
}

export async function clickButtons(page: Page, ...names: string[]) {
  for (const name of names) await getButton(page, name).click();
}

/** Clicks a button that opens the share sheet, and returns the path of the file that the preview downloads instead. */
export async function downloadSharedFile(page: Page, buttonName: string) {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    getButton(page, buttonName).click(),
  ]);
  return download.path();
}

export function openTab(page: Page, name: string) {
  return page.getByRole("tab", { name }).click();
}

export async function readEmailedCode(email: string): Promise<string> {
  return (await sendApiRequest("GET", `/dev/last-code?email=${email}`)).code;
}

/** Goes from Welcome to Home as a new user does. */
export async function completeFirstRun(page: Page, email: string, displayName: string) {
  await signInByEmail(page, email);
  await page.getByRole("checkbox", { name: "I am 18 or older" }).click();
  await getButton(page, "I understand").click();
  await page.getByRole("textbox", { name: "Your name" }).fill(displayName);
  await getButton(page, "Continue").click();
}

export async function signInByEmail(page: Page, email: string) {
  await requestSignInCode(page, email);
  await page.keyboard.type(await readEmailedCode(email));
}

export async function requestSignInCode(page: Page, email: string) {
  await getButton(page, "Continue with e-mail").click();
  await page.getByRole("textbox", { name: "E-mail address" }).fill(email);
  await getButton(page, "Send my code").click();
  await expect(page.getByRole("textbox", { name: "Six-digit code" }).first()).toBeFocused();
}

/** Answers one card per letter of `choices` with the two buttons. */
export async function tapChoices(page: Page, choices: string) {
  for (const choice of choices) await page.getByTestId(`choice-${choice}`).click();
}

/** Answers one card per letter of `choices` by dragging it. */
export async function swipeChoices(page: Page, choices: string) {
  const currentCard = page.getByTestId("current-card");
  const { width, height } = page.viewportSize();
  for (const choice of choices) {
    const questionText = await currentCard.getByRole("heading").innerText();
    await page.mouse.move(width / 2, height / 2);
    await page.mouse.down();
    await page.mouse.move(choice === "A" ? 10 : width - 10, height / 2, { steps: 6 });
    await page.mouse.up();
    await expect(currentCard.filter({ hasText: questionText })).toHaveCount(0);
  }
}

export async function setFakeSetting(page: Page, label: string, option: string) {
  await getButton(page, "Development menu").click();
  await page
    .getByRole("radiogroup", { name: label })
    .getByRole("radio", { name: option, exact: true })
    .click();
  await page.keyboard.press("Escape");
}
