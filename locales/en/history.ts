export default {
  filterGroup: "Filter by mode",
  filters: {
    all: "All",
    daily: "Daily",
  },
  empty: {
    title: "No results yet",
    action: "Pick a quiz",
    all: "Every quiz you finish is kept here. The first takes about 40 seconds.",
    solo: "Quizzes you play on your own are kept here, for your eyes only.",
    couple: "A couple quiz shows up here once you’ve both answered it.",
    guess: "Guess each other’s answers, and your scores will show up here.",
    custom: "Quizzes you write for each other show up here once they’re answered.",
    daily: "Today’s three shows up here each day you both answer it.",
  },
};
