export default {
  channelName: "From your partner",
  offer: {
    title: "Know when it’s your turn",
    message:
      "Get a nudge when {{name}} sends a quiz or a result is ready. It never shows your answers.",
    accept: "Turn on notifications",
    granted: "Notifications are on",
    denied: "No problem. Everything also shows up in your Inbox.",
  },
  coupleLinked: "You and your partner are linked.",
  quizReceived: "{{name}} sent you a quiz.",
  partnerFinished: "{{name}} has answered. Your turn!",
  resultReady: "{{name}} has answered. Your result is ready.",
  reminder: "{{name}} is waiting for your answers.",
  noteReceived: "{{name}} left you a note.",
};
