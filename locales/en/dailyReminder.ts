export default {
  title: "Daily reminder",
  message: "One nudge a day for Today’s three, at a time that suits you.",
  toggle: "Remind me every day",
  time: "Time",
  off: "Off",
  permissionMissing: "Notifications are off, so the reminder can’t reach you.",
  notification: "Today’s three is ready. Got ten seconds?",
};
