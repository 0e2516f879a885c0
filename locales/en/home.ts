export default {
  greeting: "Hi, {{name}}",
  settings: "Settings",
  linkStatus: {
    notLinked: "Not linked",
    waiting: "Waiting",
    linked: "Linked",
  },
  linkStatusLabel: "Partner: {{status}}",
  quickSwipes: "Quick swipes",
  goDeeper: "Go deeper",
  invitation: {
    notLinked: {
      title: "Made for two",
      message: "Link up to compare answers",
      action: "Invite your partner",
    },
    waiting: {
      title: "Almost there",
      message: "Your invitation is ready",
      action: "See your ticket",
    },
  },
  daily: {
    streak_one: "{{count}}-day streak",
    streak_other: "{{count}}-day streak",
    noStreak: "Start a streak",
    new: "Three new cards for you both",
    partnerAnswered: "{{name}} has answered",
    waiting: "Waiting for {{name}}",
    complete: "You’ve both answered",
    actions: {
      yourTurn: "Your turn",
      waiting: "Your answers",
      complete: "See the result",
    },
  },
  requests: {
    title_one: "{{count}} quiz is waiting for you",
    title_other: "{{count}} quizzes are waiting for you",
  },
  resume: {
    title: "Pick up where you left off",
    detail: "{{title}} · card {{number}} of {{total}}",
  },
};
