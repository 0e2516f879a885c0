import type en from "../en/invitation";

export default {
  title: "Sevgilini davet et",
  stages: {
    none: {
      title: "İki kalp, tek bağ",
      message: "Bir bilet gönder ya da sana gelen kodu gir.",
    },
    created: {
      title: "Biletin hazır",
      message: "Sevgiline gönder, kalplerin doluşunu izle.",
    },
    opened: {
      title: "Az kaldı",
      message: "Sevgilin daveti açtı.",
    },
    linked: {
      title: "Artık bağlısınız!",
      message: "{{name}} ile birlikte oynayabilirsiniz.",
    },
  },
  steps: {
    created: "Davet hazır",
    opened: "Açıldı",
    linked: "Bağlandı",
  },
  stepComplete: "{{step}}: tamamlandı",
  stepIncomplete: "{{step}}: bekleniyor",
  progressLabel: "Bağlanma durumu",
  progressValue: "{{number}}/{{total}} adım",
  benefits: {
    compare: {
      title: "Cevaplarınızı karşılaştırın",
      message: "Nerede uyuştuğunuzu, neyi konuşacağınızı görün.",
    },
    guess: {
      title: "Birbirinizi tahmin edin",
      message: "Sevgilini ne kadar tanıdığını öğren.",
    },
    privacy: {
      title: "Tek başına oynadıkların sende kalır",
      message: "O cevapları ve koç sohbetini yalnızca sen görürsün.",
    },
  },
  offline: "Çevrimdışısın. Bağlanmak için internet gerekiyor.",
  create: "Davet oluştur",
  enterCode: "Kodum var",
  share: "Daveti paylaş",
  shareMessage: "Benimle Twosay oynar mısın? Kodumuz: {{code}}\nBağlanmak için dokun: {{url}}",
  codeCard: {
    title: "İki kişilik bilet",
    codeLabel: "Davet kodu: {{characters}}",
    hoursLeft_one: "{{count}} saat daha geçerli",
    hoursLeft_other: "{{count}} saat daha geçerli",
    minutesLeft_one: "{{count}} dakika daha geçerli",
    minutesLeft_other: "{{count}} dakika daha geçerli",
    expired: "Artık geçerli değil",
    copy: "Kopyala",
    copyLabel: "Kodu kopyala",
    copied: "Kod kopyalandı.",
  },
  image: {
    action: "Görseli paylaş",
    title: "{{name}} sana yer ayırdı",
    instruction:
      "Twosay uygulamasında önce “Sevgilini davet et”, sonra “Kodum var” düğmesine dokun.",
  },
  replace: {
    action: "Yeni kod",
    title: "Yeni kod alınsın mı?",
    message: "Daha önce gönderdiğin kod ve bağlantı artık çalışmayacak.",
    confirm: "Yeni kod al",
  },
  cancel: {
    action: "İptal et",
    title: "Davet iptal edilsin mi?",
    message: "Kod ve bağlantı artık çalışmayacak. İstediğin zaman yenisini oluşturabilirsin.",
    confirm: "Daveti iptal et",
  },
  keep: "Bu kalsın",
  expired: {
    title: "Biletinin süresi doldu",
    message: "Biletler 48 saat geçerli. Yenisini oluşturup tekrar gönder.",
    action: "Yeni davet oluştur",
  },
  startPlaying: "Oynamaya başla",
  join: {
    header: "Sevgiline katıl",
    title: "Biletin mi var?",
    message: "Altı karakterli kodu yaz ya da mesajın tamamını yapıştır.",
    label: "Davet kodu",
    paste: "Yapıştır",
    errors: {
      length: "Kod altı harf ve rakamdan oluşur.",
      character: "Kodlarda I, İ, L, O, Ö, 0 ve 1 bulunmaz. Kodu tekrar kontrol et.",
    },
    emptyClipboard: "Kopyaladığın metinde davet kodu yok.",
    attemptsLeft_one: "{{count}} deneme hakkın kaldı.",
    attemptsLeft_other: "{{count}} deneme hakkın kaldı.",
  },
  confirm: {
    title: "{{name}} ile bağlanmak ister misin?",
    message: "İkiniz de bağı istediğiniz an Ayarlar’dan kaldırabilirsiniz.",
    accept: "Evet, bağlanalım",
  },
  unlinked: {
    title: "{{name}} ile artık bağlı değilsiniz",
    message:
      "Burada paylaştıklarınız ikiniz için de silindi. Tek başına oynadığın testler sende duruyor. Kendine zaman tanı.",
  },
} satisfies typeof en;
