import type en from "../en/customQuiz";

export default {
  title: "Test yaz",
  fields: {
    title: {
      label: "Başlık",
      placeholder: "Testine bir ad ver",
    },
    labelA: {
      label: "Sol cevap",
      placeholder: "örn. Asla",
    },
    labelB: {
      label: "Sağ cevap",
      placeholder: "örn. Varım",
    },
  },
  questions: "Sorular",
  questionCount: "{{count}}/{{limit}}",
  draftSaved: "Taslak kaydedildi",
  draftNotSaved: "Telefonun bu taslağı kaydedemedi. Biraz yer aç.",
  question: {
    label: "{{number}}. soru",
    placeholder: "Bir soru ya da kısa bir durum yaz",
    myAnswer: "Cevabım",
    answerGroup: "{{number}}. soruya cevabım",
    answerRequired: "Kendi cevabını seç.",
    add: "Soru ekle",
    limitReached: "Bir testte en fazla {{limit}} soru olabilir.",
    reorder: "{{number}}. soruyu taşı",
    moveUp: "Yukarı taşı",
    moveDown: "Aşağı taşı",
    moved: "Yeni sırası: {{number}}/{{total}}",
    delete: "{{number}}. soruyu sil",
    deleteTitle: "Bu soru silinsin mi?",
  },
  discard: {
    action: "Taslağı sil",
    title: "Taslak silinsin mi?",
    message: "Bu taslaktaki başlık, cevaplar ve tüm sorular silinir.",
    confirm: "Sil",
  },
  tooFewQuestions: "Göndermek için en az {{limit}} soru ekle.",
  invalid: "İşaretli alanları düzeltip gönder.",
  offline: "Çevrimdışısın. Yazmaya devam et, sonra gönderirsin.",
  send: "{{name}} ile paylaş",
  sent: "Testin {{name}} ile paylaşıldı.",
  sendFailed: "{{cause}} Taslağın duruyor.",
  outdated: {
    title: "Önceki hâli gönderilmiş",
    message:
      "{{name}} bu testi son değişikliklerin olmadan almış; gönderilen test değiştirilemez. Bu hâlini de gönderebilir, ilkini Gelenler’den iptal edebilirsin.",
    send: "Bu hâlini de gönder",
    keep: "Taslak olarak kalsın",
  },
} satisfies typeof en;
