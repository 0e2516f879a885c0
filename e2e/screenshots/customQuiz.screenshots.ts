import type { Language } from "@/constants/languages";

import { defineMainScreenshots, defineStateScreenshots } from "./defineScreenshots";
import { getButton, openTab } from "../support/actions";
import { type EditorContent, fillEditor } from "../support/customQuizEditor";
import { createCouple } from "../support/TestUser";

const CONTENT: Record<Language, EditorContent> = {
  en: {
    title: "Our summer trip",
    labels: ["No way", "Let’s go"],
    questions: [
      ["A week of camping with no phone signal.", "No way"],
      ["Getting up at five to watch the sunrise from a balloon.", "Let’s go"],
    ],
  },
  tr: {
    title: "Yaz tatilimiz",
    labels: ["Asla", "Varım"],
    questions: [
      ["Telefon çekmeyen bir yerde bir hafta kamp.", "Asla"],
      ["Balona binmek için sabah beşte kalkmak.", "Varım"],
    ],
  },
};

async function openEditor({ t, openApp }) {
  const page = await openApp((await createCouple()).maya);
  await openTab(page, t("common.tabs.Inbox"));
  await getButton(page, t("customQuiz.title")).click();
  return page;
}

defineMainScreenshots("editor", async ({ language, t, openApp, captureScreen }) => {
  const page = await openEditor({ t, openApp });
  await captureScreen(page, "editor-empty");
  await fillEditor(page, CONTENT[language], t("customQuiz.question.add"));
  await captureScreen(page, "editor");
});

defineStateScreenshots("editor states", async ({ language, t, openApp, captureScreen }) => {
  const page = await openEditor({ t, openApp });
  const sendButton = getButton(page, t("customQuiz.send", { name: "Deniz" }));
  const thirdInput = page.getByRole("textbox", {
    name: t("customQuiz.question.label", { number: 3 }),
  });
  await fillEditor(page, CONTENT[language], t("customQuiz.question.add"));

  await getButton(page, t("customQuiz.question.delete", { number: 1 })).click();
  await captureScreen(page, "editor-delete-question");
  await getButton(page, t("common.cancel")).click();
  await getButton(page, t("customQuiz.discard.action")).click();
  await captureScreen(page, "editor-discard");
  await getButton(page, t("common.cancel")).click();

  await getButton(page, t("customQuiz.question.add")).click();
  await sendButton.click();
  await captureScreen(page, "editor-invalid");

  await thirdInput.fill("Paris?");
  await page.getByRole("radio").last().click();
  await page.route("**/custom-quizzes", (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await sendButton.click();
  await captureScreen(page, "editor-send-failed");

  await thirdInput.fill("Berlin?");
  await sendButton.click();
  await captureScreen(page, "editor-earlier-version");
  await getButton(page, t("customQuiz.outdated.keep")).click();

  await page.context().setOffline(true);
  await captureScreen(page, "editor-offline");
});
