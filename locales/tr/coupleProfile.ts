import type en from "../en/coupleProfile";

export default {
  names: "{{name}} & {{partnerName}}",
  offline: "Çevrimdışısın. Değişiklik için internet gerekiyor.",
  notLinked: {
    title: "Bu sayfa iki kişilik",
    message:
      "Fotoğrafınızı eklemek, günlerinizi saymak ve birlikte rozet toplamak için sevgilinle bağlan.",
  },
  photo: {
    label: "Çift fotoğrafınız",
    add: "Fotoğraf ekle",
    replace: "Fotoğrafı değiştir",
    remove: "Fotoğrafı kaldır",
    uploading: "Yükleniyor",
    saved: "Fotoğraf kaydedildi.",
    removeTitle: "Fotoğrafınız kaldırılsın mı?",
    removeMessage: "Twosay’den ikiniz için de silinir.",
    removeConfirm: "Kaldır",
    deniedTitle: "Twosay fotoğraflarını açamıyor",
    deniedMessage:
      "Fotoğraf seçmek için Ayarlar’dan erişime izin ver. Seçtiğin fotoğrafı yalnızca ikiniz görürsünüz.",
    openSettings: "Ayarları aç",
  },
  startDate: {
    daysTogether_one: "gündür birlikte",
    daysTogether_other: "gündür birlikte",
    since: "Başlangıç: {{date}}",
    title: "Her şey ne zaman başladı?",
    emptyMessage: "Tarihi seç, günleri biz sayalım.",
    set: "Başlangıç tarihini seç",
    change: "Başlangıç tarihini değiştir",
  },
} satisfies typeof en;
