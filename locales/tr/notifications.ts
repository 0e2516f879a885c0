import type en from "../en/notifications";

export default {
  channelName: "Sevgilinden gelenler",
  offer: {
    undetermined: {
      title: "Sıra sana gelince haberin olsun",
      message:
        "{{name}} test gönderince ya da sonuç hazır olunca haber verelim. Bildirimlerde cevaplar görünmez.",
    },
    granted: {
      title: "Bildirimler açık",
      message: "Bildirimlerde soru, cevap ya da not görünmez.",
    },
    denied: {
      title: "Hepsi Gelenler sekmesinde",
      message: "Bildirimler kapalı. {{name}} test gönderince yine orada görürsün.",
    },
    accept: "Bildirimleri aç",
  },
  messages: {
    coupleLinked: "Sevgilinle artık bağlısınız.",
    quizReceived: "{{name}} sana bir test gönderdi.",
    partnerFinished: "{{name}} cevapladı. Sıra sende!",
    resultReady: "{{name}} cevapladı. Sonucunuz hazır.",
    reminder: "{{name}} cevaplarını bekliyor.",
    noteReceived: "{{name}} sana bir not bıraktı.",
  },
} satisfies typeof en;
