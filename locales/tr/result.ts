import type en from "../en/result";

export default {
  switchLanguage: "İngilizceye geç",
  share: "Sonucu paylaş",
  shareAction: "Görseli paylaş",
  sharePrivacy: "Görselde soru ya da cevap yer almaz.",
  customQuizTitle: "Kendi testimiz",
  writeQuiz: "Test yaz",
  sent: {
    title: "Önce {{name}} cevaplayacak",
    message: "Test yola çıktı. Senin kartların, hazır olana kadar Gelenler’de bekleyecek.",
    action: "Şimdi cevapla",
  },
  yourTurn: {
    title: "Sıra sende",
    message: "Sonucu açmak için kartlarını cevapla.",
    action: "Kartları cevapla",
  },
  playAgain: "Yine oyna",
  choiceByName: "{{name}}: {{label}}",
  yourAnswers: "Cevapların",
  yourGuesses: "Tahminlerin",
  yourGuess: "Tahminin",
  partnerGuess: "Tahmin ({{name}})",
  solo: {
    all: "Hepsine “{{label}}”",
    mostly: "Çoğuna “{{label}}”",
    even: "Tam ortadasın",
    privacy: "Bu cevapları yalnızca sen görebilirsin.",
  },
  couple: {
    scoreLabel: "aynı cevap",
    headline: {
      perfect: "Tam uyum",
      high: "Çoğunda hemfikirsiniz",
      medium: "Biraz aynı, biraz farklı",
      low: "Keşfedecek çok şey var",
    },
    summary: "{{questionCount}} cevaptan {{matchCount}} tanesi aynı.",
    mismatches: "Farklı düşündükleriniz",
    matches: "Aynı düşündükleriniz",
  },
  guess: {
    scoreLabel: "doğru tahmin",
    headline: {
      perfect: "Resmen telepati",
      high: "Şaşırtmak zor",
      medium: "Hiç fena değil",
      low: "Sürprizlerle dolu",
    },
    summary: "{{questionCount}} tahminden {{matchCount}} tanesi doğru.",
    partnerSummary: "{{name}}, {{questionCount}} cevabından {{matchCount}} tanesini bildi.",
    mismatches: "Sürprizler",
    matches: "Doğru tahminler",
  },
  mismatchCount_one: "Konuşulacak bir konu var.",
  mismatchCount_other: "Konuşulacak {{count}} konu var.",
  changedMinds: {
    title: "Değişen fikirler",
    message_one: "Bu kartta daha önce farklı düşünüyordunuz. Artık aynı fikirdesiniz.",
    message_other: "Bu kartlarda daha önce farklı düşünüyordunuz. Artık aynı fikirdesiniz.",
  },
  waiting: {
    title: "{{name}} bekleniyor",
    guesser: "Tahminlerin kaydedildi. {{name}} cevaplayınca kaçını bildiğini göreceksin.",
    guessed: "{{name}} tahminlerini bitirene kadar cevapların gizli kalır.",
    author: "Testin yerine ulaştı. {{name}} oynayınca cevaplarını göreceksin.",
    couple: "İkiniz de bitirince sonuç açılır.",
    remind: "Hatırlat",
  },
  uploading: {
    title: "Cevapların sırada",
    message: "Bu telefonda kayıtlılar, bağlantı kurulur kurulmaz gidecekler.",
  },
  expired: {
    title: "Süre doldu",
    message: "İkiniz de bitirmeden bu testin süresi doldu, cevaplar gizli kalacak.",
  },
  discussion: {
    defaultPrompt: "Bu cevabı seçerken aklınızdan ne geçti?",
    addNote: "Not ekle",
    noteLabel: "{{name}} için not",
    send: "Gönder",
    discard: "Notu sil",
    markDiscussed: "Konuştuk",
    askCoach: "Koça sor",
  },
  report: {
    note: {
      action: "Bu notu şikâyet et",
    },
    customQuiz: {
      action: "Bu testi şikâyet et",
    },
    message:
      "Metnin bir kopyası Twosay ekibine gider. Sevgiline haber verilmez. İletişimi tamamen kesmek için Ayarlar’dan bağı kaldırabilirsin.",
    confirm: "Şikâyet et",
    sent: "Teşekkürler. Şikâyetin iletildi.",
  },
} satisfies typeof en;
