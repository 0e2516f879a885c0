export default {
  title: "Badges",
  fraction: "{{value}} of {{total}}",
  progress: "Progress",
  unlockedLabel: "{{name}}, unlocked",
  lockedLabel: "{{name}}, locked, {{progress}} of {{threshold}}",
  unlockedTitle: "Your badge",
  lockedTitle: "Still to unlock",
  unlockedOn: "Unlocked on {{date}}",
  locked: "Not unlocked yet",
  unlock: {
    title_one: "You unlocked a badge!",
    title_other: "You unlocked {{count}} badges!",
    action: "Lovely",
  },
};
