# {operator} is replaced with TWOSAY_OPERATOR_NAME. Keep this page in step with twosay/models/.
en:
  title: Privacy policy
  updated: Updated 9 January 2027
  summary: What you play alone stays yours. What you play together is shared with your partner. We don’t sell your data or track you across apps.
  contact_heading: Contact us
  sections:
    - heading: What we store
      paragraphs:
        - "{operator} is responsible for your data, and stores it to run the app and keep it safe from abuse:"
      items:
        - Your e-mail address, display name, language, time zone, theme, and when you accepted the disclaimer.
        - Your Apple or Google account identifier, if you sign in that way, and a record of each signed-in device with its notification token.
        - Your answers, results, feedback and conversations with the coach.
        - "What you share as a couple: invitations, quizzes, notes, streaks, badges, your start date and your photo. We remove location and camera details from the photo."
        - Your subscription’s plan, status, dates and store reference. We never see your card.
        - A copy of any quiz or note that is reported, with who wrote it and who reported it.
        - Short-lived counters that limit repeated attempts. They hold a scrambled form of your IP or e-mail address.
    - heading: What your partner sees
      paragraphs:
        - Your display name, the quizzes and notes you send, your couple profile, and whether your Premium covers them. They see your answers to a shared quiz only after you have both finished.
        - They never see your e-mail address, solo quizzes, feedback or coach messages. Anyone who enters your invitation code sees your display name.
    - heading: Who else is involved
      paragraphs:
        - Feedback and coach replies are put together on our own server. Nothing you write goes to an outside AI service, and there is no advertising network. Your data is not end-to-end encrypted, so the people who maintain our server can access it.
        - Our hosting provider runs that server, and our e-mail provider delivers your sign-in codes. Apple and Google handle payments and their own sign-in, and get your Twosay account number when you buy. Crash reports may go to Sentry. They and our server logs hold technical details, never your answers, notes or coach messages.
    - heading: How long we keep it
      paragraphs:
        - Until you delete it. Deleting a solo result or your coach conversation erases it. Deleting a shared result hides it for you, while your partner still has it.
        - Unlinking erases your shared quizzes, notes, photo and badges for you both, apart from copies of reported text. Deleting your account unlinks you and erases everything else at once. Backups hold deleted data until they are replaced.
        - The app also keeps a copy on your phone so that it works offline. Signing out clears it.
    - heading: Your choices
      paragraphs:
        - In Settings you can change your details, export your data and delete your account, all for free. Write to us to use any other right you have over your data, such as objecting to its use. You can also complain to your data protection authority.
        - Twosay is for adults. If you think someone under 18 has an account, tell us and we will delete it.
tr:
  title: Gizlilik politikası
  updated: "Son güncelleme: 9 Ocak 2027"
  summary: Tek başına oynadıkların sende kalır. Birlikte oynadıklarınız sevgilinle paylaşılır. Verilerini satmayız, seni başka uygulamalarda izlemeyiz.
  contact_heading: Bize ulaş
  sections:
    - heading: Neleri saklıyoruz?
      paragraphs:
        - "Veri sorumlusu olan {operator}, uygulamayı sunmak ve kötüye kullanımı önlemek için şunları saklar:"
      items:
        - E-posta adresin, görünen adın, dilin, saat dilimin, teman ve uyarı metnini ne zaman kabul ettiğin.
        - Apple ya da Google ile giriş yaptıysan hesap kimliğin; ayrıca giriş yaptığın her cihazın kaydı ve bildirim anahtarı.
        - Cevapların, sonuçların, sana yazılan yorumlar ve koçla sohbetlerin.
        - "Çift olarak paylaştıklarınız: davetler, testler, notlar, seriler, rozetler, başlangıç tarihiniz ve fotoğrafınız. Fotoğraftaki konum ve kamera bilgilerini sileriz."
        - Aboneliğinin planı, durumu, tarihleri ve mağaza kayıt numarası. Kart bilgilerini hiç görmeyiz.
        - Şikâyet edilen test ya da notun bir kopyası, kimin yazdığı ve kimin şikâyet ettiği.
        - Art arda denemeleri sınırlayan kısa ömürlü sayaçlar. Bunlarda IP ya da e-posta adresin okunamaz hâlde tutulur.
    - heading: Sevgilin neleri görür?
      paragraphs:
        - Görünen adını, gönderdiğin testleri ve notları, çift profilinizi ve Premium üyeliğinin onu da kapsayıp kapsamadığını. Ortak bir testteki cevaplarını ancak ikiniz de bitirdikten sonra görür.
        - E-posta adresini, tek başına çözdüğün testleri, sana yazılan yorumları ve koç mesajlarını hiçbir zaman görmez. Davet kodunu giren herkes görünen adını görür.
    - heading: Başka kimler işin içinde?
      paragraphs:
        - Yorumlar ve koçun cevapları kendi sunucumuzda hazırlanır. Yazdıkların dışarıdaki bir yapay zekâ hizmetine gitmez; reklam ağı da kullanmayız. Verilerin uçtan uca şifreli değildir, yani sunucumuzun bakımını yapan kişiler bunlara erişebilir.
        - Sunucuyu barındırma sağlayıcımız çalıştırır, giriş kodlarını e-posta sağlayıcımız iletir. Ödemeleri ve kendi giriş yöntemlerini Apple ile Google yürütür; satın alırken Twosay hesap numaran onlara iletilir. Çökme raporları Sentry’ye gönderilebilir. Bu raporlarda ve sunucu kayıtlarımızda teknik ayrıntılar bulunur; cevapların, notların ve koç mesajların asla yer almaz.
    - heading: Ne kadar süre saklıyoruz?
      paragraphs:
        - Sen silene kadar. Tek başına çözdüğün bir testi ya da koç sohbetini sildiğinde tamamen silinir. Ortak bir sonucu sildiğinde sonuç senden gizlenir, sevgilinde kalır.
        - Bağı kaldırmak ortak testlerinizi, notlarınızı, fotoğrafınızı ve rozetlerinizi ikiniz için de siler; yalnızca şikâyet edilen metinlerin kopyası kalır. Hesabını sildiğinde bağın kalkar ve geri kalan her şey hemen silinir. Silinen veriler, yedekler yenilenene kadar yedeklerde durur.
        - Uygulama çevrimdışı çalışabilmek için telefonunda da bir kopya tutar. Çıkış yaptığında bu kopya silinir.
    - heading: Seçim senin
      paragraphs:
        - Ayarlar’dan bilgilerini değiştirebilir, verilerini dışa aktarabilir ve hesabını silebilirsin; hepsi ücretsiz. Verilerinin işlenmesine itiraz etmek gibi diğer hakların için bize yaz. Ülkendeki kişisel verileri koruma kurumuna da başvurabilirsin.
        - Twosay yetişkinler içindir. 18 yaşından küçük birinin hesabı olduğunu düşünüyorsan bize bildir, hesabı silelim.
