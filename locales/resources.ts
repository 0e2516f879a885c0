import enAuth from "./en/auth";
import enBadges from "./en/badges";
import enCoach from "./en/coach";
import enCommon from "./en/common";
import enCoupleProfile from "./en/coupleProfile";
import enCustomQuiz from "./en/customQuiz";
import enDailyReminder from "./en/dailyReminder";
import enErrors from "./en/errors";
import enFeedback from "./en/feedback";
import enHistory from "./en/history";
import enHome from "./en/home";
import enInbox from "./en/inbox";
import enInsights from "./en/insights";
import enInvitation from "./en/invitation";
import enNotifications from "./en/notifications";
import enPlatformSignIn from "./en/platformSignIn";
import enPlay from "./en/play";
import enPremium from "./en/premium";
import enResult from "./en/result";
import enSessionList from "./en/sessionList";
import enSettings from "./en/settings";
import enSupport from "./en/support";
import trAuth from "./tr/auth";
import trBadges from "./tr/badges";
import trCoach from "./tr/coach";
import trCommon from "./tr/common";
import trCoupleProfile from "./tr/coupleProfile";
import trCustomQuiz from "./tr/customQuiz";
import trDailyReminder from "./tr/dailyReminder";
import trErrors from "./tr/errors";
import trFeedback from "./tr/feedback";
import trHistory from "./tr/history";
import trHome from "./tr/home";
import trInbox from "./tr/inbox";
import trInsights from "./tr/insights";
import trInvitation from "./tr/invitation";
import trNotifications from "./tr/notifications";
import trPlatformSignIn from "./tr/platformSignIn";
import trPlay from "./tr/play";
import trPremium from "./tr/premium";
import trResult from "./tr/result";
import trSessionList from "./tr/sessionList";
import trSettings from "./tr/settings";
import trSupport from "./tr/support";

export const resources = {
  en: {
    translation: {
      auth: enAuth,
      badges: enBadges,
      coach: enCoach,
      common: enCommon,
      coupleProfile: enCoupleProfile,
      customQuiz: enCustomQuiz,
      dailyReminder: enDailyReminder,
      errors: enErrors,
      feedback: enFeedback,
      history: enHistory,
      home: enHome,
      inbox: enInbox,
      insights: enInsights,
      invitation: enInvitation,
      notifications: enNotifications,
      platformSignIn: enPlatformSignIn,
      play: enPlay,
      premium: enPremium,
      result: enResult,
      sessionList: enSessionList,
      settings: enSettings,
      support: enSupport,
    },
  },
  tr: {
    translation: {
      auth: trAuth,
      badges: trBadges,
      coach: trCoach,
      common: trCommon,
      coupleProfile: trCoupleProfile,
      customQuiz: trCustomQuiz,
      dailyReminder: trDailyReminder,
      errors: trErrors,
      feedback: trFeedback,
      history: trHistory,
      home: trHome,
      inbox: trInbox,
      insights: trInsights,
      invitation: trInvitation,
      notifications: trNotifications,
      platformSignIn: trPlatformSignIn,
      play: trPlay,
      premium: trPremium,
      result: trResult,
      sessionList: trSessionList,
      settings: trSettings,
      support: trSupport,
    },
  },
};
