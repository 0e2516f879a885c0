export default {
  remaining_zero: "No messages left today",
  remaining_one: "{{count}} message left today",
  remaining_other: "{{count}} messages left today",
  disclaimer: "Automated. For reflection, not therapy.",
  getHelp: "Get help",
  offline: "You’re offline. The coach needs a connection.",
  empty: {
    title: "What’s on your mind?",
    message: "The coach knows your quiz results. Your partner never sees this conversation.",
  },
  userMessage: "You: {{text}}",
  script: "“{{text}}”",
  scriptLabel: "A sentence to say: {{text}}",
  typing: "The coach is typing",
  quickReplies: "Suggested replies",
  composer: {
    label: "Write a message",
    send: "Send",
    counter: "{{length}}/{{limit}}",
  },
  noReply: "The coach didn’t answer. Your message is still here.",
  tryAgain: "Try again",
  olderMessagesError: "Earlier messages didn’t load.",
  limit: {
    message:
      "The coach is back at midnight. If you or someone else isn’t safe, you can still write now.",
    notSent: "Not sent: the coach is back at midnight. Messages about safety still go through.",
  },
  mismatch: {
    withQuestion: "We answered this differently: “{{question}}”",
    withoutQuestion: "We answered a question differently.",
  },
  delete: {
    action: "Delete conversation",
    title: "Delete this conversation?",
    message: "Every message is erased for good. Today’s message count stays as it is.",
    done: "Conversation deleted.",
  },
};
