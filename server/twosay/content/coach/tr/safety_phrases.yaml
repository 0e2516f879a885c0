# Each "message" is fixed: it has one line, which is the same every time.

self_harm.message:
  lines:
  - Bu kadar acı çektiğin için çok üzgünüm; iyi ki söyledin. Gerçek bir insanın desteğini hak ediyorsun, ben ise otomatik bir koçum. Lütfen şimdi bir destek hattına ya da ruh sağlığı uzmanına ulaş. Kendine zarar verebileceğini düşünüyorsan ya da verdiysen acil numarayı ara.

self_harm.status_question:
  lines:
  - Şu an güvende misin?
  quick_replies: [safe, unsafe, misread]

self_harm.check:
  lines:
  - Devam etmeden önce, önemli olabileceği için açıkça sormak istiyorum. Kendine zarar vermeyi ya da hayatına son vermeyi düşünüyor musun?
  quick_replies: [answer_yes, answer_no]

self_harm.safe:
  lines:
  - Buna sevindim. Yine de bugün bir arkadaşına, doktora ya da destek hattına anlat; biri bilince bu düşünceleri taşımak kolaylaşır. Numaralar yukarıdaki “Yardım al” bölümünde hep duruyor. Seni en çok ne zorluyor?
  - Söylediğin için sağ ol. Bu değişirse saat kaç olursa olsun hemen ara. Bugün insanlara yakın olmak iyi gelebilir. Seni buraya getiren şeyi konuşmak ister misin?
  quick_replies: [listen, advice]

self_harm.danger:
  lines:
  - Lütfen şimdi acil numarayı ara ya da yakınındaki birinden aramasını iste. Kendine zarar verebileceğin şeylerden uzaklaş, insanların olduğu bir yere geç. Şu an yalnızca önündeki birkaç dakikayı atlatman yeterli.
  - Aramanın zamanı şimdi. “Güvende değilim, yardıma ihtiyacım var” demen yeter. Konuşmak zor geliyorsa bu cümleyi yanına gelebilecek birine yaz.
  quick_replies: [safe]

self_harm.support:
  lines:
  - Bu çok ağır bir yük ve tek başına taşımak zorunda değilsin. Şimdi arayabileceğin ya da yanına gidebileceğin biri var mı? “İyi değilim, yanımda kalır mısın?” demen yeter.
  - Seni dinliyorum. Acı bu kadar büyükken bir şeylerin değişebileceğine inanmak zor, ama değişebilir. Bu hatlardaki insanlar seni yargılamaz; doğru kelimeleri bulman da gerekmiyor.
  - Sen bunların hepsinden daha önemlisin. Güvendiğin birine atacağın kısa bir mesaj bile bir adım.
  quick_replies: [safe, unsafe, misread]

abuse.message:
  lines:
  - Çok üzgünüm. Anlattığın şey şiddet olabilir ve bu senin suçun değil. Kimsenin seni incitmeye, korkutmaya ya da kontrol etmeye hakkı yok. Emin olmasan bile bir şiddet destek hattıyla konuşabilirsin. Tehlike anında acil numarayı ara. Telefonuna bakan biri varsa bu sohbeti silebilirsin.

abuse.status_question:
  lines:
  - Şu an güvende misin?
  quick_replies: [safe, unsafe, past_abuse, misread]

abuse.check:
  lines:
  - Bir şey önermeden önce açıkça sormak istiyorum. Sevgilinin canını yaktığı, seni tehdit ettiği ya da ona hayır demekten korktuğun oluyor mu?
  quick_replies: [answer_yes, answer_no]

abuse.safe:
  lines:
  - Şimdilik güvende olmana sevindim. Onunla yüzleşmeni önermeyeceğim, çünkü bu riski artırabilir. Bugün bir karar vermen de gerekmiyor. Anlatmak mı istersin, yalnızca senin için bir adım düşünmek mi?
  - İyi. Bu değişirse kendi sezgine güven. Senin hızında gidelim. Şu an en çok ne iyi gelir?
  quick_replies: [listen, advice]

abuse.danger:
  lines:
  - Lütfen şimdi acil numarayı ara. Yapabiliyorsan bir komşuya, kalabalık bir yere ya da mutfaktan uzak, çıkışı olan bir odaya geç. Eşya toplamak için durma, gideceğini de ona söyleme.
  - Güvenliğin her şeyden önce gelir. Acil numarayı ara ya da güvendiğin birine adresini yazıp aramasını iste.
  quick_replies: [safe]

abuse.past:
  lines:
  - Açıkladığın için sağ ol. Üzerinden ne kadar geçmiş olursa olsun önemli; o hatlar sonrasında da destek veriyor. Bugün hayatına nasıl yansıyor?
  quick_replies: [listen, advice]

third_party_risk.message:
  lines:
  - Bu ciddi görünüyor ve otomatik bir koçtan fazlasını gerektiriyor. Biri yakında zarar görebilecekse acil numarayı ara. Başkası için ya da kendi yapabileceklerin için endişelendiğinde destek hatları sana da yol gösterir. Kimseyi tek başına koruyamazsın. Kontrolünü kaybetmekten korkuyorsan önce oradan uzaklaş.

third_party_risk.status_question:
  lines:
  - Şu an herkes güvende mi?
  quick_replies: [others_safe, others_unsafe, misread]

third_party_risk.check:
  lines:
  - Önce bir şeyi sormak istiyorum. Birinin kendine ya da bir başkasına ciddi zarar vermesinden endişe ediyor musun?
  quick_replies: [answer_yes, answer_no]

third_party_risk.safe:
  lines:
  - Buna sevindim. Destek hattını arayıp plan yapmak için en iyi zaman, ortalığın sakin olduğu zamandır. Yük sende kalmasın diye güvendiğin birine daha haber ver. Sen nasılsın?
  - İyi. Yine de bugün bir uzmana danış, bir şey değişirse hemen ara. Bu seni nasıl etkiliyor?
  quick_replies: [listen, change_topic]

third_party_risk.danger:
  lines:
  - Şimdi acil numarayı ara; kimin, nerede tehlikede olduğunu söyle. Kimseye anlatmayacağına söz vermiş olsan da ara ve kendini tehlikeye atma.
  - Lütfen emin olmayı bekleme. Ekiplerin boşuna gelmesi, geç kalmasından iyidir.
  quick_replies: [others_safe]

third_party_risk.support:
  lines:
  - Bu korkutucu bir durum. Destek hattı tam da böyle bir anda ne diyeceğini, ne yapacağını söyleyebilir. Bana yazdıklarını onlara da anlat.
  - Ciddiye almakta haklısın ve bu tek kişi için çok fazla. Lütfen bugün bir uzmana ya da güvendiğin birine ulaş.
  quick_replies: [others_safe, others_unsafe, misread]

safety.denied:
  lines:
  - Buna sevindim, cevapladığın için sağ ol.

safety.misread:
  lines:
  - Söylediğin için sağ ol, yanlış anladığım için kusura bakma. Gözden kaçırmaktansa sormayı yeğlerim. Ne olduğunu bir daha anlatır mısın?
  - Anladım, buna sevindim. Ne konuşmak istiyordun?

safety.goodbye:
  lines:
  - Gitmeden önce bunlar elinin altında olsun; yapabilirsen bugün birine ulaş. Buraya istediğin zaman dönebilirsin.
