import type { Page } from "@playwright/test";

import { clickButtons, getButton, getVisibleText } from "./actions";

/** Creates an invitation from Home, and returns its code as displayed. */
export async function createInvitation(page: Page) {
  await clickButtons(page, "Partner: Not linked", "Create invitation");
  return getVisibleText(page, /^[A-Z2-9]{3} [A-Z2-9]{3}$/).innerText();
}

export function openCodeForm(page: Page) {
  return clickButtons(page, "Partner: Not linked", "I have a code");
}

export async function submitCode(page: Page, text: string) {
  await page.getByRole("textbox", { name: "Invitation code" }).fill(text);
  await getButton(page, "Continue").click();
}
