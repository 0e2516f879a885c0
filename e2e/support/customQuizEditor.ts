import type { Page } from "@playwright/test";

export interface EditorContent {
  title: string;
  labels: [string, string];
  /** The text, and the label of the author's answer. */
  questions: [string, string][];
}

/** Fills the empty editor in either language. `addLabel` is the name of its Add button. */
export async function fillEditor(
  page: Page,
  { title, labels, questions }: EditorContent,
  addLabel = "Add a question",
) {
  const quizTexts = [title, ...labels];
  for (const [index, text] of quizTexts.entries())
    await page.getByRole("textbox").nth(index).fill(text);

  for (const [index, [text, answer]] of questions.entries()) {
    if (index > 0) await page.getByRole("button", { name: addLabel }).click();
    await page
      .getByRole("textbox")
      .nth(quizTexts.length + index)
      .fill(text);
    await page.getByRole("radio", { name: answer }).nth(index).click();
  }
}
