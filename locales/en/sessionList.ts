export default {
  tally: "{{labelA}}: {{choiceACount}}, {{labelB}}: {{choiceBCount}}",
  moreWhenOnline: "The rest will load when you’re back online.",
  showMore: "Show more",
  keep: "Keep it",
  deletion: {
    erase: {
      label: "Delete {{title}}",
      title: "Delete “{{title}}”?",
      message: "Your answers and their feedback will be erased for good.",
      confirm: "Delete",
      done: "Result deleted.",
    },
    hide: {
      label: "Delete {{title}}",
      title: "Delete “{{title}}”?",
      message:
        "This removes the result from History and Inbox for you only. {{name}} can still see it, with your answers and notes.",
      confirm: "Delete for me",
      done: "Result deleted for you.",
    },
    decline: {
      label: "Decline {{title}}",
      title: "Decline “{{title}}”?",
      message: "It disappears for both you and {{name}}, along with any answers so far.",
      confirm: "Decline",
      done: "Quiz declined.",
    },
    cancel: {
      label: "Cancel {{title}}",
      title: "Cancel “{{title}}”?",
      message: "{{name}} won’t be able to play it, and any answers so far are deleted.",
      confirm: "Cancel the quiz",
      done: "Quiz cancelled.",
    },
    removeExpired: {
      label: "Remove {{title}}",
      title: "Remove “{{title}}”?",
      message: "This expired quiz disappears for both you and {{name}}. No answers are revealed.",
      confirm: "Remove",
      done: "Quiz removed.",
    },
  },
};
