export default {
  names: "{{name}} & {{partnerName}}",
  offline: "You’re offline. Changes need a connection.",
  notLinked: {
    title: "This page takes two",
    message:
      "Link with your partner to add your photo, count your days and collect badges together.",
  },
  photo: {
    label: "Your couple photo",
    add: "Add your photo",
    replace: "Change photo",
    remove: "Remove photo",
    uploading: "Uploading",
    saved: "Photo saved.",
    removeTitle: "Remove your photo?",
    removeMessage: "It’s deleted from Twosay for both of you.",
    removeConfirm: "Remove",
    deniedTitle: "Twosay can’t open your photos",
    deniedMessage: "Allow photo access in Settings to choose one. Only the two of you will see it.",
    openSettings: "Open Settings",
  },
  startDate: {
    daysTogether_one: "day together",
    daysTogether_other: "days together",
    since: "since {{date}}",
    title: "When did it all begin?",
    emptyMessage: "Pick the date and we’ll count the days.",
    set: "Set start date",
    change: "Change start date",
  },
};
