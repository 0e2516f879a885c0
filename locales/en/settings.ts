export default {
  title: "Settings",
  name: {
    title: "Your name",
    edit: "Change your name: {{name}}",
    message: "Your partner sees this name, never your e-mail address.",
    saved: "Name saved.",
  },
  theme: {
    title: "Theme",
    locked: "{{theme}}, needs Premium",
    names: {
      rose: "Rose Garden",
      midnight: "Midnight",
      ocean: "Ocean",
      sunset: "Sunset",
      forest: "Forest",
      custom: "Your colour",
    },
  },
  color: {
    hue: "Hue",
    saturation: "Saturation",
    brightness: "Brightness",
    hint: "Light colours are deepened to keep text readable.",
    apply: "Use this colour",
    preview: {
      label: "Preview of the colour {{color}}",
      title: "Made for you two",
      message: "This is how Twosay will look.",
    },
    suggestionGroup: "Suggested colours",
    suggestions: {
      violet: "Violet",
      blue: "Blue",
      teal: "Teal",
      red: "Red",
      fuchsia: "Fuchsia",
    },
  },
  subscription: {
    free: "Free",
    premium: "Premium",
  },
  notifications: {
    title: "Notifications",
    on: "On",
    off: "Off",
  },
  help: "Disclaimer and help",
  terms: "Terms",
  privacy: "Privacy Policy",
  export: "Export my data",
  version: "Twosay {{version}}",
  needsConnection: "You’re offline. Connect to do this.",
  photo: {
    action: "Remove couple photo",
    removed: "Photo removed.",
  },
  signOut: {
    action: "Sign out",
    title: "Sign out?",
    message:
      "Your history stays in your account. Drafts and unfinished solo quizzes are removed from this phone.",
    queued_one:
      "Changes to {{count}} quiz haven’t been uploaded yet. If you sign out now, they’re lost.",
    queued_other:
      "Changes to {{count}} quizzes haven’t been uploaded yet. If you sign out now, they’re lost.",
    offline:
      "You’re offline. You’ll need a connection to sign back in, or to sign out other devices.",
    thisDevice: "Sign out of this device",
    allDevices: "Sign out of all devices",
  },
  unlink: {
    action: "Unlink from {{name}}",
    title: "Unlink from {{name}}?",
    message: "These are deleted for both of you, for good:",
    sessions: "Shared results, with their feedback and notes",
    customQuizzes: "Quizzes you wrote for each other",
    profile: "Your couple photo and start date",
    badges: "Your badges and streak",
    retained: "You each keep your solo history. Premium stays only with whoever subscribed.",
    confirm: "Unlink",
    done: "You’re no longer linked.",
  },
  deletion: {
    action: "Delete account",
    title: "Delete your account?",
    message: "This can’t be undone. We delete:",
    account: "Your name, e-mail address and settings",
    answers: "Your answers, results and feedback",
    coach: "Your conversation with the coach",
    couple: "Everything you share with {{name}}, for both of you",
    billing:
      "Deleting your account doesn’t cancel a subscription, and it can’t be moved to a new account. The store keeps charging you until you cancel it there.",
    confirm: "Delete my account",
    done: "Your account has been deleted.",
  },
};
