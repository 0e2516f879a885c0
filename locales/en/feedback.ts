export default {
  action: "Get feedback",
  title: "Your feedback",
  answerByAnswer: "Answer by answer",
  adClosed: "The ad was closed early. Watch it to the end to get your feedback.",
  fallbackNotice: "This is the short version, written on your phone. Retry for the full feedback.",
  fallback: {
    headline: "Your answers at a glance",
    tallyTitle: "How you answered",
    guessTallyTitle: "What you predicted",
    tally: "“{{label}}”: {{count}} of {{total}} cards.",
    traitsTitle: "Where you lean",
    leaning: "{{trait}}: your answers lean towards “{{pole}}” ({{count}} of {{total}}).",
    balanced: "{{trait}}: your answers are evenly split.",
    togetherTitle: "The two of you",
  },
  promotion: {
    label: "Ad",
    title: "Skip the wait with Premium",
    countdown: "Feedback in {{count}} s",
    claim: "Show my feedback",
  },
};
