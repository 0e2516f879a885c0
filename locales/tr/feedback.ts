import type en from "../en/feedback";

export default {
  action: "Yorumu gör",
  title: "Sana özel yorum",
  answerByAnswer: "Tek tek cevapların",
  adClosed: "Reklam erken kapandı. Yorumu görmek için sonuna kadar izle.",
  fallbackNotice: "Bu, telefonunda hazırlanan kısa yorum. Tamamı için tekrar dene.",
  fallback: {
    headline: "Bir bakışta cevapların",
    tallyTitle: "Nasıl cevapladın",
    guessTallyTitle: "Ne tahmin ettin",
    tally: "“{{label}}”: {{total}} karttan {{count}} tanesi.",
    traitsTitle: "Neye yakınsın",
    leaning: "{{trait}}: cevapların “{{pole}}” tarafına yakın ({{count}}/{{total}}).",
    balanced: "{{trait}}: cevapların iki tarafa eşit dağılıyor.",
    togetherTitle: "İkiniz",
  },
  promotion: {
    label: "Reklam",
    title: "Premium’la bekleme yok",
    countdown: "Yoruma {{count}} sn kaldı",
    claim: "Yorumu göster",
  },
} satisfies typeof en;
