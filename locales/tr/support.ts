import type en from "../en/support";

export default {
  title: "Yardım al",
  headline: "Bununla tek başına baş etmek zorunda değilsin",
  message:
    "Kendini güvende hissetmiyorsan ya da bunaldıysan seni dinleyip yardım edecek birileri var.",
  disclaimerTitle: "Twosay hakkında",
  localEmergency: "Acil bir tehlike varsa bulunduğun yerin acil durum numarasını ara.",
  purposes: {
    emergency: "Acil durum",
    emergencyOrCrisis: "Acil durum ya da kriz",
    crisis: "Kriz ve intihar destek hattı",
    domesticAbuse: "Aile içi şiddet desteği",
    socialSupport: "Sosyal destek ve şiddet hattı",
    directory: "Dünyadaki destek hatları",
  },
  call: "{{purpose}}: {{contact}} numarasını ara",
  open: "{{purpose}}: {{contact}} sitesini aç",
  callFailed: "Bu cihaz arama yapamıyor. Bir telefondan {{contact}} numarasını ara.",
  openFailed: "Sayfayı açamadık. Tarayıcından {{contact}} adresine git.",
} satisfies typeof en;
