import type en from "../en/home";

export default {
  greeting: "Selam {{name}}",
  settings: "Ayarlar",
  linkStatus: {
    notLinked: "Bağlı değil",
    waiting: "Bekleniyor",
    linked: "Bağlı",
  },
  linkStatusLabel: "Sevgilin: {{status}}",
  quickSwipes: "Hızlı testler",
  goDeeper: "Derine in",
  invitation: {
    notLinked: {
      title: "İkiniz oynayın",
      message: "Bağlanın, yanıtları karşılaştırın",
      action: "Sevgilini davet et",
    },
    waiting: {
      title: "Az kaldı",
      message: "Davetin hazır",
      action: "Biletini gör",
    },
  },
  daily: {
    streak_one: "{{count}} günlük seri",
    streak_other: "{{count}} günlük seri",
    noStreak: "Seri başlatın",
    new: "İkinize üç yeni kart",
    partnerAnswered: "{{name}} yanıtladı",
    waiting: "{{name}} henüz yanıtlamadı",
    complete: "İkiniz de yanıtladınız",
    actions: {
      yourTurn: "Sıra sende",
      waiting: "Yanıtların",
      complete: "Sonucu gör",
    },
  },
  requests: {
    title_one: "Seni bekleyen {{count}} test var",
    title_other: "Seni bekleyen {{count}} test var",
  },
  resume: {
    title: "Kaldığın yerden devam et",
    detail: "{{title}} · kart {{number}}/{{total}}",
  },
} satisfies typeof en;
