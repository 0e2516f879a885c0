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
      title: "İkinize özel",
      message: "Cevaplarınızı karşılaştırın",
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
    partnerAnswered: "{{name}} cevapladı",
    waiting: "{{name}} henüz cevaplamadı",
    complete: "İkiniz de cevapladınız",
    actions: {
      yourTurn: "Sıra sende",
      waiting: "Cevapların",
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
