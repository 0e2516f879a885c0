import type en from "../en/play";

export default {
  uploadRejected: "“{{title}}” yanıtların kaydedilemedi",
  reminderSent: "{{name}} için hatırlatma gönderildi.",
  intro: {
    length: "{{count}} kart · yaklaşık 40 saniye",
    modeGroup: "Nasıl oynanacak",
    solo: {
      title: "Tek başına",
      detail: "Yanıtlarını yalnızca sen görürsün",
      action: "Tek başına oyna",
    },
    couple: {
      title: "Birlikte",
      detail: "İkiniz de yanıtlar, karşılaştırırsınız",
      action: "{{name}} ile oyna",
    },
    guess: {
      title: "Tahmin",
      detail: "Bil bakalım {{name}} ne diyecek",
      action: "Tahmin etmeye başla",
    },
    send: {
      title: "Sevgiline gönder",
      detail: "Önce {{name}} yanıtlasın",
      action: "{{name}} için gönder",
    },
    unlinkedPartnerName: "sevgilin",
    resume: "{{number}}. karttan devam et",
    link: "Birlikte oynamak için bağlan",
    sharedDevice: "Tek telefonda oynayın",
    unavailableTitle: "Bu test yayından kalktı",
  },
  swipe: {
    header: "{{title}} · {{number}}/{{total}}",
    progress: "Kart {{number}}/{{total}}",
    undo: "Geri al",
    guessReminder: "Sence {{name}} ne der?",
    guessedReminder: "Kendin için yanıtla. {{name}} tahmin ediyor.",
    customReminder: "Yazan: {{name}}",
    saveFailed: "Telefonun bu yanıtı kaydedemedi. Biraz yer aç.",
  },
  deletedTitle: "Bu test artık yok",
  backToQuizzes: "Testlere dön",
  sharedDevice: {
    firstPlayer: "1. oyuncu",
    secondPlayer: "2. oyuncu",
    turn: "Yanıtlayan: {{name}}",
    handoverTitle: "Telefonu uzat",
    handoverMessage: "İlk yanıtlar gizlendi. Sıradaki: {{name}}. Kopya çekmek yok!",
    ready: "Hazırım",
    notSaved: "Tek telefonda oynandığı için bu sonuç kaydedilmez.",
    invite: "Sevgilini davet et",
    leaveTitle: "Oyundan çıkılsın mı?",
    leaveMessage: "Tek telefonda oynanan oyun kaydedilmez, şimdiye kadarki yanıtlar silinir.",
    leave: "Çık",
  },
} satisfies typeof en;
