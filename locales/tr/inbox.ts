import type en from "../en/inbox";

export default {
  groups: {
    yourTurn: "Sıra sende",
    waiting: "{{name}} bekleniyor",
    results: "Sonuçlar",
  },
  play: "Oyna",
  reveal: "Sonucu aç",
  expired: "Süresi doldu",
  remind: "Hatırlat",
  remindPartner: "Sevgiline hatırlat",
  remindLabel: "{{name}} için hatırlatma gönder: {{title}}",
  reminded: "Hatırlatıldı",
  queued: "Gönderilecek",
  writtenBy: "Yazan: {{name}} · {{count}} kart",
  sentOn: "{{day}} gönderildi",
  daysLeft_one: "{{count}} gün kaldı",
  daysLeft_other: "{{count}} gün kaldı",
  timeLeft: "{{duration}} kaldı",
  notFinished: "yarım kaldı",
  empty: {
    title: "Burası şimdilik boş",
    message: "{{name}} ile birbirinize gönderdiğiniz testler buraya gelir.",
    action: "Bir test seç",
    offlineAction: "Tek başına oyna",
  },
  unlinked: {
    title: "Burası iki kişilik",
    message: "Birbirinize test göndermek ve kendi testlerinizi yazmak için sevgilinle bağlan.",
  },
} satisfies typeof en;
