import type en from "../en/play";

export default {
  uploadRejected: "“{{title}}” cevapların kaydedilemedi",
  reminderSent: "{{name}} için hatırlatma gönderildi.",
  intro: {
    length: "{{count}} kart · yaklaşık 40 saniye",
    modeGroup: "Oyun türü",
    solo: {
      title: "Tek başına",
      detail: "Cevaplarını yalnızca sen görürsün",
      action: "Tek başına oyna",
    },
    couple: {
      title: "Birlikte",
      detail: "Cevaplayın, sonra karşılaştırın",
      action: "{{name}} ile oyna",
    },
    guess: {
      title: "Tahmin",
      detail: "Bil bakalım {{name}} ne diyecek",
      action: "Tahmin etmeye başla",
    },
    send: {
      title: "Sevgiline gönder",
      detail: "Önce {{name}} cevaplasın",
      action: "Gönder, {{name}} başlasın",
    },
    unlinkedPartnerName: "sevgilin",
    resume: "{{number}}. karttan devam et",
    link: "Sevgilini davet et",
    sharedDevice: "Tek telefonda oynayın",
    unavailableTitle: "Bu test yayından kalktı",
  },
  swipe: {
    header: "{{title}} · {{number}}/{{total}}",
    progress: "Kart {{number}}/{{total}}",
    undo: "Geri al",
    guessReminder: "Sence {{name}} ne der?",
    guessedReminder: "Kendi cevabını ver. {{name}} tahmin ediyor.",
    customReminder: "Yazan: {{name}}",
    saveFailed: "Telefonun bu cevabı kaydedemedi. Biraz yer aç.",
  },
  deletedTitle: "Bu test artık yok",
  backToQuizzes: "Testlere dön",
  sharedDevice: {
    firstPlayer: "1. oyuncu",
    secondPlayer: "2. oyuncu",
    turn: "Cevaplayan: {{name}}",
    handoverTitle: "Telefonu uzat",
    handoverMessage: "İlk cevaplar gizlendi. Sıradaki: {{name}}. Kopya çekmek yok!",
    ready: "Hazırım",
    notSaved: "Tek telefonda oynandığı için bu sonuç kaydedilmez.",
    invite: "Sevgilini davet et",
    leaveTitle: "Oyundan çıkılsın mı?",
    leaveMessage: "Tek telefonda oynanan oyun kaydedilmez, şimdiye kadarki cevaplar silinir.",
    leave: "Çık",
  },
} satisfies typeof en;
