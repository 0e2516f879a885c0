import type en from "../en/platformSignIn";

export default {
  apple: "Apple ile devam et",
  google: "Google ile devam et",
} satisfies typeof en;
