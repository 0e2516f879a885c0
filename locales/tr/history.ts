import type en from "../en/history";

export default {
  filterGroup: "Oyun türüne göre filtrele",
  filters: {
    all: "Tümü",
    daily: "Günlük",
  },
  empty: {
    title: "Henüz sonuç yok",
    action: "Bir test seç",
    all: "Bitirdiğin her test burada saklanır. İlki yaklaşık 40 saniye sürer.",
    solo: "Tek başına oynadığın testler burada durur, yalnızca sen görürsün.",
    couple: "Birlikte oynadığınız testler, ikiniz de cevaplayınca burada görünür.",
    guess: "Birbirinizin cevaplarını tahmin edin, puanlarınız burada görünsün.",
    custom: "Birbirinize yazdığınız testler, cevaplanınca burada görünür.",
    daily: "Günün üçlüsü, ikinizin de cevapladığı her gün burada görünür.",
  },
} satisfies typeof en;
