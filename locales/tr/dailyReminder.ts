import type en from "../en/dailyReminder";

export default {
  title: "Günlük hatırlatma",
  message: "Günün üçlüsü için, sana uyan saatte günde tek bir bildirim.",
  toggle: "Her gün hatırlat",
  time: "Saat",
  off: "Kapalı",
  permissionMissing: "Bildirimler kapalı olduğu için hatırlatma sana ulaşamaz.",
  notification: "Günün üçlüsü hazır. On saniyen var mı?",
} satisfies typeof en;
