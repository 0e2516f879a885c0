import type en from "../en/result";

export default {
  switchLanguage: "İngilizceye geç",
  share: "Sonucu paylaş",
  shareAction: "Görseli paylaş",
  sharePrivacy: "Görselde soru ya da yanıt yer almaz.",
  customQuizTitle: "Kendi testimiz",
  writeQuiz: "Test yaz",
  sent: {
    title: "Önce {{name}} yanıtlayacak",
    message: "Test yola çıktı. Senin kartların, hazır olana kadar Gelenler’de bekleyecek.",
    action: "Şimdi yanıtla",
  },
  yourTurn: {
    title: "Sıra sende",
    message: "Sonucu açmak için kartlarını yanıtla.",
    action: "Kartları yanıtla",
  },
  playAgain: "Yine oyna",
  tally: "{{count}} {{label}}",
  choiceByName: "{{name}}: {{label}}",
  yourAnswers: "Yanıtların",
  yourGuesses: "Tahminlerin",
  yourGuess: "Tahminin",
  partnerGuess: "Tahmin ({{name}})",
  solo: {
    all: "Hepsine “{{label}}”",
    mostly: "Çoğuna “{{label}}”",
    even: "Tam ortadasın",
    privacy: "Bu yanıtları yalnızca sen görebilirsin.",
  },
  couple: {
    scoreLabel: "aynı yanıt",
    headline: {
      perfect: "Tam uyum",
      high: "Çoğunlukla aynı fikirde",
      medium: "Biraz aynı, biraz farklı",
      low: "Keşfedecek çok şey var",
    },
    summary: "{{questionCount}} yanıttan {{matchCount}} tanesi aynı.",
    mismatches: "Ayrıştığınız yerler",
    matches: "Anlaştığınız yerler",
  },
  guess: {
    scoreLabel: "doğru tahmin",
    headline: {
      perfect: "Resmen zihin okuma",
      high: "Şaşırtmak zor",
      medium: "Gitgide yaklaşıyor",
      low: "Sürprizlerle dolu",
    },
    summary: "{{questionCount}} tahminden {{matchCount}} tanesi doğru.",
    mismatches: "Sürprizler",
    matches: "Doğru tahminler",
  },
  mismatchCount_one: "Konuşacak bir konu var.",
  mismatchCount_other: "Konuşacak {{count}} konu var.",
  changedMinds: {
    title: "Değişen fikirler",
    message_one: "Bu kartta daha önce ayrışmıştınız. Artık aynı fikirdesiniz.",
    message_other: "Bu kartlarda daha önce ayrışmıştınız. Artık aynı fikirdesiniz.",
  },
  waiting: {
    title: "{{name}} bekleniyor",
    guesser: "Tahminlerin kaydedildi. {{name}} yanıtlayınca kaçını bildiğini göreceksin.",
    guessed: "{{name}} tahminlerini bitirene kadar yanıtların gizli kalır.",
    author: "Testin yerine ulaştı. {{name}} oynayınca yanıtlarını göreceksin.",
    couple: "İkiniz de bitirdiğiniz anda sonuç ikinize birden açılır.",
    remind: "Hatırlat",
  },
  uploading: {
    title: "Yanıtların gönderiliyor",
    message: "Bu telefonda kayıtlılar, bağlantı kurulur kurulmaz gidecekler.",
  },
  expired: {
    title: "Süre doldu",
    message: "İkiniz de bitirmeden bu testin süresi doldu, yanıtlar gizli kalacak.",
  },
  discussion: {
    defaultPrompt: "Bu yanıtı seçerken aklınızdan ne geçti?",
    addNote: "Not ekle",
    noteLabel: "{{name}} için not",
    send: "Gönder",
    discard: "Notu sil",
    markDiscussed: "Konuştuk",
    askCoach: "Koça sor",
  },
  report: {
    note: {
      action: "Bu notu bildir",
    },
    customQuiz: {
      action: "Bu testi bildir",
    },
    message:
      "Metnin bir kopyası Twosay ekibine gider. Sevgiline haber verilmez. İletişimi tamamen kesmek için Ayarlar’dan bağlantıyı kaldırabilirsin.",
    confirm: "Bildir",
    sent: "Teşekkürler. Bildirimin iletildi.",
  },
} satisfies typeof en;
