import type { Page } from "@playwright/test";

import { getButton } from "./actions";

type ChosenFile = Parameters<Page["setInputFiles"]>[1];

export async function choosePhoto(page: Page, buttonName: string, file: ChosenFile) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    getButton(page, buttonName).click(),
  ]);
  await fileChooser.setFiles(file);
}
