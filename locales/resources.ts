import enAuth from "./en/auth";
import enCommon from "./en/common";
import enErrors from "./en/errors";
import enHome from "./en/home";
import enNotifications from "./en/notifications";
import enPlay from "./en/play";
import enPremium from "./en/premium";
import enSupport from "./en/support";
import trAuth from "./tr/auth";
import trCommon from "./tr/common";
import trErrors from "./tr/errors";
import trHome from "./tr/home";
import trNotifications from "./tr/notifications";
import trPlay from "./tr/play";
import trPremium from "./tr/premium";
import trSupport from "./tr/support";

export const resources = {
  en: {
    translation: {
      auth: enAuth,
      common: enCommon,
      errors: enErrors,
      home: enHome,
      notifications: enNotifications,
      play: enPlay,
      premium: enPremium,
      support: enSupport,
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
      premium: trPremium,
      support: trSupport,
    },
  },
};
