import type en from "../en/auth";

export default {
  welcome: {
    headline: "Kaydır. Karşılaştır.\nSohbeti başlat.",
    message: "On kısa kart, nerede anlaştığınızı ve neyin konuşmaya değer olduğunu gösterir.",
    continueWithEmail: "E-postayla devam et",
    legal:
      "Devam ederek <terms>Koşulları</terms> ve <privacy>Gizlilik Politikasını</privacy> kabul edersin.",
  },
  email: {
    title: "E-posta adresin ne?",
    message: "Sana bir kod göndereceğiz, şifre ezberlemene gerek yok. Sevgilin bu adresi görmez.",
    label: "E-posta adresi",
    placeholder: "sen@example.com",
    invalid: "sen@example.com gibi bir adres yaz.",
    submit: "Kodumu gönder",
  },
  code: {
    title: "E-postana bak",
    beforeEmail: "Altı haneli kodu şu adrese gönderdik:",
    afterEmail: "Kod 10 dakika geçerli.",
    label: "Altı haneli kod",
    submit: "Giriş yap",
    tryAgain: "Tekrar dene",
    resend: "Yeni kod gönder",
    resendIn: "Yeni kod için kalan süre: {{time}}",
    resent: "Yeni kod yolda.",
  },
  disclaimer: {
    title: "Başlamadan önce",
    purpose: {
      title: "Eğlenmek ve düşünmek için",
      body: "Twosay sohbet başlatır. Terapi, danışmanlık ya da sağlık hizmeti değildir.",
    },
    scores: {
      title: "Yanlış cevap yok",
      body: "Hiçbir puan seni ya da ilişkini yargılamaz.",
    },
    support: {
      title: "Zor zamanlarda biriyle konuş",
      body: "Kendini güvende hissetmiyorsan ya da bunaldıysan lütfen bir uzmana veya destek hattına ulaş.",
    },
    getHelp: "Yardım al",
    ageConfirmation: "18 yaşımı doldurdum",
    accept: "Anladım",
  },
  leave: {
    title: "Kurulumdan çıkılsın mı?",
    message: "{{email}} adresiyle giriş yaptın.",
    signOut: "Başka bir adres kullan",
    deletionHint:
      "Twosay, 18 yaş ve üzeri içindir. Yaşın tutmuyorsa ya da vazgeçtiysen hesabı sil, adresini de silelim.",
    deleteAccount: "Bu hesabı sil",
  },
  displayName: {
    title: "Sana nasıl seslenelim?",
    message: "Sevgilin bu adı görecek. Sonradan değiştirebilirsin.",
    label: "Adın",
  },
} satisfies typeof en;
