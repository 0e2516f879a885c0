import type en from "../en/feedback";

export default {
  action: "Yorumunu al",
  title: "Senin yorumun",
  answerByAnswer: "Yanıt yanıt",
  adClosed: "Reklam erken kapandı. Yorumunu almak için sonuna kadar izle.",
  fallbackNotice: "Bu, telefonunda hazırlanan kısa yorum. Tamamı için tekrar dene.",
  fallback: {
    headline: "Bir bakışta yanıtların",
    tallyTitle: "Nasıl yanıtladın",
    guessTallyTitle: "Ne tahmin ettin",
    tally: "“{{label}}”: {{total}} karttan {{count}} tanesi.",
    traitsTitle: "Neye yakınsın",
    leaning: "{{trait}}: yanıtların “{{pole}}” tarafına yakın ({{count}}/{{total}}).",
    balanced: "{{trait}}: yanıtların iki tarafa eşit dağılıyor.",
    togetherTitle: "İkiniz",
  },
  promotion: {
    label: "Reklam",
    title: "Premium ile beklemek yok",
    message:
      "Anında yorum, sonuçlarını bilen bir koç, 36 rozet ve bütün temalar. Tek abonelik ikinize de yeter.",
    countdown: "Yoruma {{count}} sn kaldı",
    claim: "Yorumumu göster",
  },
} satisfies typeof en;
