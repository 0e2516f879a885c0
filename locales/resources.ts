import enAuth from "./en/auth";
import enCommon from "./en/common";
import enErrors from "./en/errors";
import enHome from "./en/home";
import enNotifications from "./en/notifications";
import enPlay from "./en/play";
import trAuth from "./tr/auth";
import trCommon from "./tr/common";
import trErrors from "./tr/errors";
import trHome from "./tr/home";
import trNotifications from "./tr/notifications";
import trPlay from "./tr/play";

export const resources = {
  en: {
    translation: {
      auth: enAuth,
      common: enCommon,
      errors: enErrors,
      home: enHome,
      notifications: enNotifications,
      play: enPlay,
    },
  },
  tr: {
    translation: {
      auth: trAuth,
      common: trCommon,
      errors: trErrors,
      home: trHome,
      notifications: trNotifications,
      play: trPlay,
    },
  },
};
