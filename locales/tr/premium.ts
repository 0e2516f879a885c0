import type en from "../en/premium";

export default {
  title: "Twosay Premium",
  tagline: "Tek abonelik ikinize de yeter.",
  features: {
    coach: "Sonuçlarını bilen bir koç",
    feedback: "Reklamsız, anında yorum",
    coupleProfile: "Çift profiliniz ve 36 rozet",
    themes: "Tüm temalar ve kendi rengin",
  },
  planGroup: "Planlar",
  plans: {
    weekly: {
      name: "Haftalık",
      period: "haftada",
      price: "haftada {{price}}",
      renewal: "Mağaza hesabından iptal edene kadar her hafta yenilenir.",
    },
    monthly: {
      name: "Aylık",
      period: "ayda",
      price: "ayda {{price}}",
      renewal: "Mağaza hesabından iptal edene kadar her ay yenilenir.",
    },
    yearly: {
      name: "Yıllık",
      period: "yılda",
      price: "yılda {{price}}",
      renewal: "Mağaza hesabından iptal edene kadar her yıl yenilenir.",
    },
  },
  saving: "%{{percent}} avantaj",
  subscribe: "Abone ol: {{price}}",
  restore: "Satın alımları geri yükle",
  terms: "Koşullar",
  privacy: "Gizlilik",
  outcomes: {
    activated: "Twosay Premium’a hoş geldin!",
    canceled: "Satın alma iptal edildi. Senden ücret alınmadı.",
    expired: "Bu aboneliğin süresi dolmuş. Yeniden başlamak için bir plan seç.",
    notFound: "Mağaza hesabında bir Twosay aboneliği bulamadık.",
    failed: "Mağaza işlemi tamamlayamadı. Mağaza hesabını kontrol edip tekrar dene.",
    unavailable: "Mağaza şu anda bu telefonda kullanılamıyor.",
  },
  lapsed:
    "Premium üyeliğin {{date}} tarihinde bitti. Yenilersen teman, profiliniz ve rozetleriniz geri gelir.",
  unavailable: {
    title: "Mağaza kullanılamıyor",
    message: "Premium şu anda bu telefondan satın alınamıyor. Tüm testler yine ücretsiz.",
  },
  offlineMessage: "Bağlandığında planlar ve fiyatlar burada görünecek.",
  unconfirmed: {
    title: "Satın alımın güvende",
    message: "Henüz doğrulayamadık. Denemeye devam edeceğiz, iki kez ödemezsin.",
  },
  subscription: {
    title: "Abonelik",
    free: "Ücretsiz plan",
    included: "Sana sunulanlar",
    excluded: "Premium ile gelenler",
    seePlans: "Planları gör",
    manage: "Aboneliği yönet",
    status: {
      free: "Tüm testler ve sonuçlar ücretsiz; yorumdan önce bir reklam çıkar.",
      active: "{{date}} tarihinde yenilenir.",
      canceled: "İptal edildi. Premium {{date}} tarihine kadar seninle.",
      past_due:
        "Son ödemen alınamadı. Premium’un sürmesi için {{date}} tarihine kadar mağaza hesabından ödemeni güncelle.",
      expired: "Premium üyeliğin {{date}} tarihinde bitti.",
      paidByPartner: "{{name}} Premium üyesi; {{date}} tarihine kadar ikiniz de yararlanıyorsunuz.",
      granted: "{{date}} tarihine kadar ücretsiz olarak senin.",
    },
  },
} satisfies typeof en;
