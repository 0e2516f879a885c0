export default {
  title: "Insights",
  empty: {
    title: "A blank canvas",
    message: "Finish a quiz, and what your answers say will take shape here.",
  },
  unavailable: "Your insights didn’t load.",
  quizCount_one: "{{count}} quiz",
  quizCount_other: "{{count}} quizzes",
  matchRate: {
    title: "Same answers, last 30 days",
    chartLabel:
      "Chart of same answers. {{firstDay}}: {{firstPercent}}%. {{lastDay}}: {{lastPercent}}%.",
    singleDay: "Play together on another day to start your chart.",
    explanation:
      "This isn’t a grade. Happy couples differ all the time, and each difference is a way to know each other better.",
  },
  categories: "Topic by topic",
  guesses: {
    title: "How well you guess",
    own: "Your guesses",
    partner: "Guesses by {{name}}",
    detail_one: "right, in {{count}} quiz",
    detail_other: "right, in {{count}} quizzes",
    none: "No guesses yet",
  },
  traits: {
    title: "About you",
    private: "Only you see this",
    explanation: "Drawn from your own answers, never your guesses. Neither end is the better one.",
    empty: "Finish a quiz or two, and what matters to you will take shape here.",
  },
  suggestion: {
    title: "Play next: {{title}}",
    unlinked: "Each quiz adds to the picture of you.",
    noMatchRate: "Play it as a couple to start your same-answer chart.",
    default: "A topic you two could explore further.",
  },
  mismatches: {
    link_one: "{{count}} difference to talk about",
    link_other: "{{count}} differences to talk about",
    title: "To talk about",
    introduction: "No answer is wrong. Pick one, hear each other out, then mark it as talked over.",
    older_one: "{{count}} older difference appears as you talk these over.",
    older_other: "{{count}} older differences appear as you talk these over.",
    emptyTitle: "All talked over",
    emptyMessage: "The next time you answer differently, it will wait for you here.",
  },
};
