import type en from "../en/notifications";

export default {
  channelName: "Sevgilinden gelenler",
  offer: {
    title: "Sıra sana gelince haberin olsun",
    message:
      "{{name}} test gönderince ya da sonuç hazır olunca haber verelim. Cevapların bildirimde görünmez.",
    accept: "Bildirimleri aç",
    granted: "Bildirimler açık",
    denied: "Sorun değil. Her şeyi gelen kutunda da görürsün.",
  },
  coupleLinked: "Sevgilinle eşleştiniz.",
  quizReceived: "{{name}} sana bir test gönderdi.",
  partnerFinished: "{{name}} cevapladı. Sıra sende!",
  resultReady: "{{name}} cevapladı. Sonucunuz hazır.",
  reminder: "{{name}} cevaplarını bekliyor.",
  noteReceived: "{{name}} sana bir not bıraktı.",
} satisfies typeof en;
