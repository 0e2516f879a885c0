import type en from "../en/notifications";

export default {
  channelName: "Sevgilinden gelenler",
  offer: {
    undetermined: {
      title: "Sıra sana gelince haberin olsun",
      message:
        "{{name}} test gönderince ya da sonuç hazır olunca haber verelim. Bildirimlerde yanıtlar görünmez.",
    },
    granted: {
      title: "Bildirimler açık",
      message: "Bildirimlerde soru, yanıt ya da not görünmez.",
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
    partnerFinished: "{{name}} yanıtladı. Sıra sende!",
    resultReady: "{{name}} yanıtladı. Sonucunuz hazır.",
    reminder: "{{name}} yanıtlarını bekliyor.",
    noteReceived: "{{name}} sana bir not bıraktı.",
  },
} satisfies typeof en;
