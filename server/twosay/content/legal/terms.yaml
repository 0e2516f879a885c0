# {operator} is replaced with TWOSAY_OPERATOR_NAME.
en:
  title: Terms of use
  updated: Updated 9 January 2027
  summary: Twosay is a quiz game for two adults who want something to talk about. Be kind, and don’t mistake it for therapy.
  contact_heading: Contact us
  sections:
    - heading: Who can use Twosay
      paragraphs:
        - "This app is run by {operator}. By using it you agree to these terms. You must be 18 or older, and your account is for you alone."
    - heading: For fun and reflection
      paragraphs:
        - Quizzes, scores, feedback and the coach are for entertainment and self-reflection. They are not therapy, medical care or a verdict on your relationship. Feedback and coach replies are automated and can be wrong.
        - Nobody monitors the coach. If you are struggling or feel unsafe, contact a professional or your local emergency number. Get help, in Settings, lists helplines and is always free.
    - heading: What you write and upload
      paragraphs:
        - Your quizzes, notes and photo stay yours. You let us store them and show them to your partner so that the app can work.
        - Don’t use Twosay to threaten, harass or control anyone, and upload only pictures you have the right to share. You can report a quiz or note you receive, and unlink at any time without your partner’s approval. We may remove content or close an account that breaks these rules.
    - heading: Premium
      paragraphs:
        - Premium is a weekly, monthly or yearly subscription sold through the App Store or Google Play, at the price shown before you buy. One subscription covers both of you while you are linked.
        - It renews automatically unless you cancel in your store account at least 24 hours before the period ends. After cancelling you keep Premium until then. Refunds are handled by the store.
        - Deleting the app or your account does not cancel the subscription, and it can’t be moved to a new account. Cancel it in the store first.
    - heading: Leaving
      paragraphs:
        - Either of you can unlink, which erases what you share for you both. You can export your data or delete your account in Settings whenever you like. Unlinking and deleting cannot be undone.
    - heading: Our responsibility
      paragraphs:
        - We work to keep Twosay running, but can’t promise it will always be available or free of mistakes. As far as the law allows, we are not liable for decisions you make because of it. Nothing here limits your rights as a consumer.
        - When these terms change, we update this page and its date.
tr:
  title: Kullanım koşulları
  updated: "Son güncelleme: 9 Ocak 2027"
  summary: Twosay, konuşacak bir şeyler arayan iki yetişkin için bir test oyunu. Nazik ol ve onu terapi yerine koyma.
  contact_heading: Bize ulaş
  sections:
    - heading: Kimler kullanabilir?
      paragraphs:
        - "Bu uygulama {operator} tarafından sunulur. Uygulamayı kullanarak bu koşulları kabul etmiş olursun. En az 18 yaşında olmalısın; hesabın yalnızca sana aittir."
    - heading: Eğlenmek ve düşünmek için
      paragraphs:
        - Testler, puanlar, yorumlar ve koç, eğlenmen ve kendin üzerine düşünmen içindir. Terapi, tıbbi bakım ya da ilişkin hakkında bir hüküm değildir. Yorumlar ve koçun cevapları otomatik hazırlanır, hatalı olabilir.
        - Koç sohbetini kimse takip etmez. Zor bir dönemden geçiyorsan ya da kendini güvende hissetmiyorsan bir uzmana başvur veya acil yardım numarasını ara. Ayarlar’daki Yardım al bölümünde destek hatları var ve her zaman ücretsiz.
    - heading: Yazdıkların ve yüklediklerin
      paragraphs:
        - Testlerin, notların ve fotoğrafın sana aittir. Uygulamanın çalışması için bunları saklamamıza ve sevgiline göstermemize izin verirsin.
        - Twosay’i kimseyi tehdit etmek, rahatsız etmek ya da kontrol altında tutmak için kullanma; yalnızca paylaşma hakkın olan görselleri yükle. Sana gelen bir testi ya da notu şikâyet edebilir, sevgilinin onayı olmadan bağı istediğin an kaldırabilirsin. Bu kurallara uymayan içerikleri silebilir, hesapları kapatabiliriz.
    - heading: Premium
      paragraphs:
        - Premium, App Store ya da Google Play üzerinden, satın almadan önce gösterilen fiyatla sunulan haftalık, aylık veya yıllık bir aboneliktir. Bağlı olduğunuz sürece tek abonelik ikinize de yeter.
        - Dönem bitmeden en az 24 saat önce mağaza hesabından iptal etmezsen abonelik otomatik yenilenir. İptal ettiğinde Premium dönem sonuna kadar sürer. İadeleri mağaza yapar.
        - Uygulamayı ya da hesabını silmek aboneliği iptal etmez; abonelik yeni bir hesaba da taşınamaz. Önce mağazadan iptal et.
    - heading: Ayrılmak istersen
      paragraphs:
        - Bağlantıyı ikinizden biri kaldırabilir; bu, ortak verilerinizi ikiniz için de siler. Ayarlar’dan istediğin zaman verilerini dışa aktarabilir ya da hesabını silebilirsin. Bağı kaldırmak ve hesabı silmek geri alınamaz.
    - heading: Sorumluluğumuz
      paragraphs:
        - Twosay’in sorunsuz çalışması için uğraşıyoruz, ancak her an erişilebilir ya da hatasız olacağına söz veremeyiz. Yasaların izin verdiği ölçüde, uygulamaya dayanarak aldığın kararlardan sorumlu değiliz. Buradaki hiçbir madde tüketici haklarını sınırlamaz.
        - Koşullar değiştiğinde bu sayfayı ve tarihini güncelleriz.
