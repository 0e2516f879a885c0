import type en from "../en/coach";

export default {
  remaining_zero: "Bugünlük bu kadar",
  remaining_one: "Bugün {{count}} mesaj kaldı",
  remaining_other: "Bugün {{count}} mesaj kaldı",
  disclaimer: "Otomatik koç. Terapi değildir.",
  getHelp: "Yardım al",
  offline: "Çevrimdışısın. Koç için internet gerekiyor.",
  empty: {
    title: "Aklında ne var?",
    message: "Koç, test sonuçlarını biliyor. Sevgilin bu sohbeti asla görmez.",
  },
  userMessage: "Sen: {{text}}",
  script: "“{{text}}”",
  scriptLabel: "Söyleyebileceğin bir cümle: {{text}}",
  typing: "Koç yazıyor",
  quickReplies: "Önerilen cevaplar",
  composer: {
    label: "Mesaj yaz",
    send: "Gönder",
    counter: "{{length}}/{{limit}}",
  },
  noReply: "Koç cevap vermedi. Mesajın hâlâ burada.",
  tryAgain: "Tekrar dene",
  olderMessagesError: "Önceki mesajlar yüklenemedi.",
  limit: {
    message:
      "Mesaj hakkın gece yarısı yenilenir. Sen ya da bir başkası güvende değilse şimdi de yazabilirsin.",
    notSent:
      "Gönderilmedi: mesaj hakkın gece yarısı yenilenir. Güvenlikle ilgili mesajlar yine de iletilir.",
  },
  mismatch: {
    withQuestion: "Buna farklı cevap verdik: “{{question}}”",
    withoutQuestion: "Bir soruya farklı cevap verdik.",
  },
  delete: {
    action: "Sohbeti sil",
    title: "Bu sohbet silinsin mi?",
    message: "Tüm mesajlar kalıcı olarak silinir. Bugünkü mesaj hakkın değişmez.",
    done: "Sohbet silindi.",
  },
} satisfies typeof en;
