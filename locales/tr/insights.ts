import type en from "../en/insights";

export default {
  title: "Analizler",
  empty: {
    title: "Seni tanımaya hazırız",
    message: "Bir test bitir, cevaplarının neler anlattığını burada gör.",
  },
  unavailable: "Analizlerin yüklenemedi.",
  quizCount_one: "{{count}} test",
  quizCount_other: "{{count}} test",
  matchRate: {
    title: "Aynı cevaplar, son 30 gün",
    chartLabel:
      "Aynı cevap grafiği. {{firstDay}}: %{{firstPercent}}. {{lastDay}}: %{{lastPercent}}.",
    singleDay: "Başka bir gün daha birlikte oynayın, grafiğiniz başlasın.",
    explanation:
      "Bu bir karne değil. Mutlu çiftler de sık sık farklı düşünür; her fark, birbirinizi tanımak için bir fırsattır.",
  },
  categories: "Konu konu",
  guesses: {
    title: "Tahminleriniz",
    own: "Senin tahminlerin",
    partner: "Tahmin eden: {{name}}",
    detail_one: "{{count}} testteki isabet",
    detail_other: "{{count}} testteki isabet",
    none: "Henüz tahmin yok",
  },
  traits: {
    title: "Sana dair",
    private: "Yalnızca sen görürsün",
    explanation:
      "Tahminlerinden değil, kendi cevaplarından çıkarılır. Hiçbir uç diğerinden iyi değildir.",
    empty: "Bir iki test bitir, neleri önemsediğin burada şekillensin.",
  },
  suggestion: {
    title: "Sıradaki: {{title}}",
    unlinked: "Her test seni biraz daha iyi anlatır.",
    noMatchRate: "Birlikte oynayın, grafiğiniz oluşmaya başlasın.",
    default: "Birlikte daha çok keşfedebileceğiniz bir konu.",
  },
  mismatches: {
    link_one: "Konuşulacak {{count}} fark",
    link_other: "Konuşulacak {{count}} fark",
    title: "Konuşulacaklar",
    introduction:
      "Yanlış cevap yok. Birini seçin, birbirinizi dinleyin, sonra “Konuştuk” diye işaretleyin.",
    older_one: "Bunları konuştukça daha eski {{count}} fark da görünecek.",
    older_other: "Bunları konuştukça daha eski {{count}} fark da görünecek.",
    emptyTitle: "Hepsi konuşuldu",
    emptyMessage: "Farklı cevap verdiğiniz bir sonraki soru sizi burada bekleyecek.",
  },
} satisfies typeof en;
