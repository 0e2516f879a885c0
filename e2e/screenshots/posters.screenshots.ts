import { defineScreenshots } from "./defineScreenshots";
import { getButton } from "../support/actions";
import { TestUser } from "../support/TestUser";

defineScreenshots(
  "posters",
  ["default", "small"],
  async ({ t, language, openApp, captureScreen }) => {
    const user = await TestUser.create();
    const { quizzes } = await user.sendRequest("GET", "/quizzes");
    const page = await openApp(user);
    for (const { slug, title } of quizzes) {
      await getButton(page, title[language]).click();
      await captureScreen(page, `posters/${slug}-intro`);
      await getButton(page, t("play.intro.solo.action")).click();
      await captureScreen(page, `posters/${slug}-card`);
      await getButton(page, t("common.close")).click();
    }
    await captureScreen(page, "home-scrolled");
  },
);
