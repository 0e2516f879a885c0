import type en from "../en/settings";

export default {
  title: "Ayarlar",
  name: {
    title: "Adın",
    edit: "Adını değiştir: {{name}}",
    message: "Sevgilin bu adı görür, e-posta adresini asla görmez.",
    saved: "Adın kaydedildi.",
  },
  theme: {
    title: "Tema",
    locked: "{{theme}}, Premium gerekir",
    names: {
      rose: "Gül Bahçesi",
      midnight: "Gece Yarısı",
      ocean: "Okyanus",
      sunset: "Gün Batımı",
      forest: "Orman",
      custom: "Senin rengin",
    },
  },
  color: {
    hue: "Ton",
    saturation: "Doygunluk",
    brightness: "Parlaklık",
    hint: "Yazılar rahat okunsun diye açık renkler biraz koyulaştırılır.",
    apply: "Bu rengi kullan",
    preview: {
      label: "Renk önizlemesi: {{color}}",
      title: "Tam size göre",
      message: "Twosay böyle görünecek.",
    },
    suggestionGroup: "Önerilen renkler",
    suggestions: {
      violet: "Mor",
      blue: "Mavi",
      teal: "Turkuaz",
      red: "Kırmızı",
      fuchsia: "Fuşya",
    },
  },
  subscription: {
    free: "Ücretsiz",
    premium: "Premium",
  },
  notifications: {
    title: "Bildirimler",
    on: "Açık",
    off: "Kapalı",
  },
  help: "Uyarı ve yardım",
  terms: "Koşullar",
  privacy: "Gizlilik Politikası",
  export: "Verilerimi dışa aktar",
  version: "Twosay {{version}}",
  needsConnection: "Çevrimdışısın. Bunun için internete bağlan.",
  photo: {
    action: "Çift fotoğrafını kaldır",
    removed: "Fotoğraf kaldırıldı.",
  },
  signOut: {
    action: "Çıkış yap",
    title: "Çıkış yapılsın mı?",
    message:
      "Geçmişin hesabında kalır. Taslaklar ve tek başına başlayıp yarım bıraktığın testler bu telefondan silinir.",
    queued_one: "{{count}} testteki değişiklikler henüz gönderilmedi. Şimdi çıkarsan kaybolurlar.",
    queued_other:
      "{{count}} testteki değişiklikler henüz gönderilmedi. Şimdi çıkarsan kaybolurlar.",
    offline:
      "Çevrimdışısın. Yeniden giriş yapmak ya da diğer cihazlardan çıkmak için bağlantı gerekir.",
    thisDevice: "Bu cihazdan çıkış yap",
    allDevices: "Tüm cihazlardan çıkış yap",
  },
  unlink: {
    action: "{{name}} ile bağı kaldır",
    title: "{{name}} ile bağın kaldırılsın mı?",
    message: "Şunlar ikiniz için de kalıcı olarak silinir:",
    sessions: "Ortak sonuçlar, yorumları ve notları",
    customQuizzes: "Birbirinize yazdığınız testler",
    profile: "Çift fotoğrafınız ve başlangıç tarihiniz",
    badges: "Rozetleriniz ve seriniz",
    retained: "Tek başına oynadığınız testler silinmez. Premium yalnızca abone olanda kalır.",
    confirm: "Bağı kaldır",
    done: "Artık bağlı değilsiniz.",
  },
  deletion: {
    action: "Hesabı sil",
    title: "Hesabın silinsin mi?",
    message: "Bu işlem geri alınamaz. Şunlar silinir:",
    account: "Adın, e-posta adresin ve ayarların",
    answers: "Cevapların, sonuçların ve yorumların",
    coach: "Koçla sohbetin",
    couple: "{{name}} ile paylaştığın her şey (ikiniz için de)",
    billing:
      "Hesabını silmek aboneliği iptal etmez; abonelik yeni bir hesaba da taşınamaz. Mağazadan iptal edene kadar ücret alınmaya devam eder.",
    confirm: "Hesabımı sil",
    done: "Hesabın silindi.",
  },
} satisfies typeof en;
