import type en from "../en/sessionList";

export default {
  tally: "{{labelA}}: {{choiceACount}}, {{labelB}}: {{choiceBCount}}",
  moreWhenOnline: "Devamı bağlantın gelince yüklenecek.",
  showMore: "Devamını göster",
  keep: "Kalsın",
  deletion: {
    erase: {
      label: "Sil: {{title}}",
      title: "“{{title}}” silinsin mi?",
      message: "Cevapların ve yorumun kalıcı olarak silinir.",
      confirm: "Sil",
      done: "Sonuç silindi.",
    },
    hide: {
      label: "Sil: {{title}}",
      title: "“{{title}}” silinsin mi?",
      message:
        "Sonuç yalnızca senin geçmişinden ve gelenlerinden silinir. {{name}} sonucu, cevaplarını ve notlarını görmeye devam eder.",
      confirm: "Benden sil",
      done: "Sonuç senden silindi.",
    },
    decline: {
      label: "Reddet: {{title}}",
      title: "“{{title}}” reddedilsin mi?",
      message: "Test, şimdiye kadarki cevaplarla birlikte hem senin hem {{name}} için silinir.",
      confirm: "Reddet",
      done: "Test reddedildi.",
    },
    cancel: {
      label: "İptal et: {{title}}",
      title: "“{{title}}” iptal edilsin mi?",
      message: "{{name}} bu testi artık oynayamaz, şimdiye kadarki cevaplar da silinir.",
      confirm: "Testi iptal et",
      done: "Test iptal edildi.",
    },
    removeExpired: {
      label: "Kaldır: {{title}}",
      title: "“{{title}}” kaldırılsın mı?",
      message:
        "Süresi dolan bu test hem senin hem {{name}} için silinir. Hiçbir cevap gösterilmez.",
      confirm: "Kaldır",
      done: "Test kaldırıldı.",
    },
  },
} satisfies typeof en;
