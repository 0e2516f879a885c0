export default {
  title: "Invite your partner",
  stages: {
    none: {
      title: "Two hearts, one link",
      message: "Send a ticket, or enter the code you were given.",
    },
    created: {
      title: "Your ticket is ready",
      message: "Send it to your partner and watch the hearts fill.",
    },
    opened: {
      title: "Almost there",
      message: "Your partner opened the invitation.",
    },
    linked: {
      title: "You’re linked!",
      message: "You and {{name}} can play together now.",
    },
  },
  steps: {
    created: "Invite created",
    opened: "Opened",
    linked: "Linked",
  },
  stepComplete: "{{step}}: done",
  stepIncomplete: "{{step}}: not yet",
  progressLabel: "Linking progress",
  progressValue: "{{number}} of {{total}} steps",
  benefits: {
    compare: {
      title: "Compare your answers",
      message: "See where you match and differ.",
    },
    guess: {
      title: "Guess each other",
      message: "Find out how well you know your partner.",
    },
    privacy: {
      title: "Solo stays yours",
      message: "Solo answers and coach chats stay private.",
    },
  },
  offline: "You’re offline. Linking needs a connection.",
  create: "Create invitation",
  enterCode: "I have a code",
  share: "Share invitation",
  shareMessage: "Play Twosay with me! Our code is {{code}}.\nTap to link up: {{url}}",
  codeCard: {
    title: "Ticket for two",
    codeLabel: "Invitation code: {{characters}}",
    hoursLeft_one: "Valid for {{count}} more hour",
    hoursLeft_other: "Valid for {{count}} more hours",
    minutesLeft_one: "Valid for {{count}} more minute",
    minutesLeft_other: "Valid for {{count}} more minutes",
    expired: "No longer valid",
    copy: "Copy",
    copyLabel: "Copy code",
    copied: "Code copied.",
  },
  image: {
    action: "Share image",
    title: "{{name}} saved you a seat",
    instruction: "Open Twosay, tap “Invite your partner”, then “I have a code”.",
  },
  replace: {
    action: "New code",
    title: "Get a new code?",
    message: "The code and link you already sent will stop working.",
    confirm: "Get a new code",
  },
  cancel: {
    action: "Cancel invite",
    title: "Cancel this invitation?",
    message: "Its code and link will stop working. You can create another at any time.",
    confirm: "Cancel invitation",
  },
  keep: "Keep this one",
  expired: {
    title: "Your ticket has expired",
    message: "A ticket lasts 48 hours. Create a new one and send it again.",
    action: "Create a new invitation",
  },
  startPlaying: "Start playing",
  join: {
    header: "Join your partner",
    title: "Got a ticket?",
    message: "Type its six characters, or paste the whole message.",
    label: "Invitation code",
    paste: "Paste",
    errors: {
      length: "A code has six letters and numbers.",
      character: "Codes never contain I, L, O, 0 or 1. Check yours again.",
    },
    emptyClipboard: "There’s no invitation code in what you copied.",
    attemptsLeft_one: "You have {{count}} try left.",
    attemptsLeft_other: "You have {{count}} tries left.",
  },
  confirm: {
    title: "Link with {{name}}?",
    message: "Either of you can unlink at any time in Settings.",
    accept: "Yes, link us",
  },
  unlinked: {
    title: "You and {{name}} are no longer linked",
    message:
      "What you shared here has been removed for both of you. Your solo quizzes are still yours. Take all the time you need.",
  },
};
