export default {
  channelName: "From your partner",
  offer: {
    undetermined: {
      title: "Know when it’s your turn",
      message:
        "Hear when {{name}} sends a quiz or a result is ready. Notifications never show answers.",
    },
    granted: {
      title: "Notifications are on",
      message: "They never show questions, answers or notes.",
    },
    denied: {
      title: "It’s all in your Inbox",
      message: "Notifications are off. Quizzes from {{name}} still arrive there.",
    },
    accept: "Turn on notifications",
  },
  messages: {
    coupleLinked: "You and your partner are linked.",
    quizReceived: "{{name}} sent you a quiz.",
    partnerFinished: "{{name}} has answered. Your turn!",
    resultReady: "{{name}} has answered. Your result is ready.",
    reminder: "{{name}} is waiting for your answers.",
    noteReceived: "{{name}} left you a note.",
  },
};
