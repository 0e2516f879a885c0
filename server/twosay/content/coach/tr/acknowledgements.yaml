# Responses to a detail of the message, in any topic. The first match with an unused line wins.

- pattern: abartiyorsun|abarttigimi|cok hassassin|kuruyorsun|paranoyaksin|dirdir\w* (ediyorsun|yapma)|buyutuyorsun|sacmalama diyor
  lines:
  - 'Abarttığını duyunca iki kere kırılıyorsun: hem olana, hem ciddiye alınmamaya.'
  - Konu senin tepkine dönünce asıl meseleyi yeniden açmak zorlaşıyor.

- pattern: savunmaya gec(iyor|ti)\b|beni sucl(uyor|adi)|sucu bana|suclu ben (oluyorum|cikiyorum)|uste cikiyor
  lines:
  - Kırıldığını söylüyorsun, sonunda kendini savunan sen oluyorsun. Çözülmemesine şaşmamalı.
  - İş kimin suçlu olduğuna dönünce açtığın konu arada kayboluyor.

- pattern: (cekip gidiyor|susuyor|konuyu (degistiriyor|kapatiyor)|icine kapaniyor|kaciyor|odasina gidiyor|konusmak istemiyor)\b
  lines:
  - Sen açar açmaz kapanan bir konuşmada bir şey çözmek zor.
  - O geri çekildikçe yük sende kalıyor.

- pattern: soz ver\w+ .*(ama|yine)|(hicbir|bir) sey degismi|yine ayni|eski haline don
  lines:
  - Sözler güzel olup hiçbir şey değişmeyince bir sonrakine inanmak zorlaşıyor.
  - İnsanı tek bir sefer değil, tekrarı yıpratıyor.

- pattern: gecistiriyor\b|ciddiye almiyor|dalga geciyor|(sorun|bir sey) yok (diyor|dedi)|ona gore sorun yok|ne var bunda
  lines:
  - Ona göre küçük, sana göre değil. Bu fark bazen olayın kendisinden çok acıtıyor.
  - Konuşulacak bir şey olduğunu düşünen tek kişi olmak yalnız hissettirir.

- pattern: (sinirleniyor|kiziyor|sinirlendi|kizdi|parliyor|tersliyor)\b
  lines:
  - Konuyu açınca ortam geriliyorsa konuşmadan önce iki kere düşünmen çok doğal.
  - O zaman sen onun tepkisiyle uğraşıyorsun, kendi derdin de sırada bekliyor.

- pattern: ozur dil(edi|iyor)\b
  lines:
  - Özür önemli, ama duyguların ona yetişmesi zaman alabilir.

- pattern: ben ozur diliyorum|alttan al(iyorum|an)|geri adim atiyorum|pes ediyorum
  lines:
  - Barışı sağlayan sen olunca o an geçiyor, ama senin tarafın hiç duyulmayabiliyor.

- pattern: susuyorum|icime atiyorum|icime kapaniyorum|bir sey demiyorum|belli etmiyorum|gulup geciyorum|sineye
  lines:
  - İçine atınca olay çıkmıyor ama o duygu bir yere de gitmiyor, birikiyor.
  - Susmak o an seni koruyor; yalnız o, arkasında ne kadar çok şey olduğunu bilmiyor olabilir.

- pattern: bagiriyorum|bagirdim|patliyorum|patladim|sesimi yukselt
  lines:
  - Kendi payını söylemek dürüstlük ister. İnsan duyulmadığını hissedince sesi yükseliyor.

- pattern: (ona|hic|daha|henuz) (soylemedim|anlatmadim|acmadim|konusmadik|soyleyemedim)|bundan haberi yok
  lines:
  - Demek bunu o bilmeden taşıyorsun. Burada söylemen ilk prova sayılır.

- pattern: (kere|kez|defa|defalarca) (soyledim|konustum|anlattim|konustuk)|konusmayi denedim
  lines:
  - Zaten dile getirmişsin, yani eksik olan senin çaban değil.

- pattern: (genelde|aslinda|normalde|onun disinda) (\w+ )?(iyi|tatli|sevecen|dusunceli) ?(biri|insan|dir|$)
  lines:
  - İyi yanları gerçek; kafa karıştıran da bu. Ama canını yakan kısmı silmiyor.
  is_safe_after_abuse: true

- pattern: ozluyorum|ozledim
  lines:
  - Elbette özlersin. Özlem dalga dalga, çoğu zaman da beklemediğin anda gelir.
  is_safe_after_abuse: true

- pattern: artik (\w+ )?(cikmiyorum|gitmiyorum|gorusmuyorum|sormuyorum|soylemiyorum|anlatmiyorum)|\w+m[ae]yi biraktim
  lines:
  - Demek sorun çıkmasın diye bir şeylerden vazgeçiyorsun. Huzuru koruyor ama bedeli zamanla büyüyor.

- pattern: (arkadaslarimla|disari) (\w+ )?(cikinca|bulusunca|ciktigimda|ciksam)
  lines:
  - Yani keyifli olması gereken bir şeyin artık bir bedeli var.

- pattern: (en yakin arkadasim|her seyim|dunyam)di\b
  lines:
  - Demek normalde sığınacağın kişi canını yaktı. Bu, iki kat kayıp.

- pattern: yuzune bakamiyorum|aklimdan cikmiyor|gozumun onunden|kafamdan atamiyorum|dusunup duruyorum
  lines:
  - Zihin, anlamlandıramadığı şeye tekrar tekrar döner. Yorucudur ama zamanla hafifler.

- pattern: (liraya|liralik|bine|taksitle|kredi cekip) (\w+ ){0,2}(almis|aldi)|harcamis\b
  lines:
  - Tek bir harcama, kimin söz sahibi olduğu hakkında çok şey söyleyebiliyor.

- pattern: gidecek yerim yok|param yok|maddi (gucum|olarak)
  lines:
  - Bunlar gerçek kaygılar ve ayrı bir planı hak ediyor.
  is_safe_after_abuse: true

- pattern: (herkes|arkadaslarim|ailem|annem) (\w+ ){1,2}diyor
  lines:
  - Herkes bir şey söylerken insanın kendi sesini duması zor.

- pattern: \w+m[ae]sini (istiyorum|isterdim|bekliyorum)
  lines:
  - Bu net bir istek; net isteklere karşılık vermek, kırgınlığa karşılık vermekten çok daha kolay.

- pattern: (soylemeye|sormaya|acmaya|konusmaya) (korkuyorum|cekiniyorum|utaniyorum)
  lines:
  - Açmaya çekiniyorsan büyük ihtimalle cevabı senin için önemli.
  is_safe_after_abuse: true

- pattern: (bana )?(sormamasi|sormadan|danismadan|danismiyor|haber vermeden)|benden habersiz|dislan|sonradan ogren
  lines:
  - O zaman mesele olayın kendisinden çok, karara dahil edilmek.
  - Sonradan öğrenmek, insanı kendi ilişkisinde seyirci gibi hissettirir.

- pattern: duyulmuyorum|duvara konus|gormezden gel|yokmusum gibi|anlasilmadigimi|anlasilmiyorum
  lines:
  - Duyulmadığını hissedince küçük şeyler bile ağırlaşıyor.

- pattern: kiymet\w* bilm|deger vermiyor|takdir etm|fark etmiyor|onceligi degil|degerli hisset|ikinci plan
  lines:
  - Fark edilmek istemek çok şey istemek değil. İnsan önemsendiğini böyle anlıyor.

- pattern: umursamiyor\b|umu?runda degil|takmiyor\b
  lines:
  - Umursamıyor gibi görünmesi bazen kavgadan daha çok acıtıyor.

- pattern: benim (sucum|yuzumden)|kendimi sucluyorum|sorun bende|hata bende
  lines:
  - Kendine çok yükleniyorsun. Canının yanması, buna senin yol açtığını göstermez.
  is_safe_after_abuse: true

- pattern: yetersiz|yetmiyorum|(degersiz|cirkin|istenmiyor\w*|sevilmiyor\w*) (gibi )?hissed
  lines:
  - İnsanın kendisi hakkında böyle hissetmesi acı verir; ama bu his senin değerinin ölçüsü değil.

- pattern: kaybetmek(ten| istemiyorum)|(birakir|terk eder|gider) diye
  lines:
  - Kaybetme korkusu her adımı riskli gösterir. Bir yandan da bunun senin için ne kadar önemli olduğunu anlatıyor.

- pattern: yalniz kalmak(tan| istemiyorum)
  lines:
  - Yalnız kalma düşüncesinin sesi çok yüksek çıkabiliyor. Onu dinle, ama kararı tek başına ona bırakma.

- pattern: (uzmek|kirmak|incitmek) istemiyorum
  lines:
  - Onun duygularına özen gösteriyorsun. Aynı özene seninkilerin de ihtiyacı var.

- pattern: (hala|cok) seviyorum|seviyorum ama
  lines:
  - Birini sevip yine de olanlara kırılabilirsin. Biri ötekini silmiyor.
  - Sevgin anlatışından belli; bu kadar zor olması da ondan.
  is_safe_after_abuse: true

- pattern: uyuyamiyorum|yemek yiyemiyorum|odaklanamiyorum|uykularim|istahim
  lines:
  - Uykuna, gününe kadar yansıyorsa seni gerçekten yıpratıyor demektir. Haftalarca sürerse bir doktora da anlat.
  is_safe_after_abuse: true

- pattern: agliyorum|agladim|aglamaktan
  lines:
  - Üzüldüm. Gözyaşı çoğu zaman ortada önemli bir şey olduğunu gösterir.
  is_safe_after_abuse: true

- pattern: (bebek|dogum|cocuk)t[ae]n (beri|sonra)|dogumdan (beri|sonra)|yeni dogan|bebegimiz|cocuk olduktan
  lines:
  - Küçük bir çocuk uykuyu, zamanı, sabrı bir anda değiştiriyor. Pek çok çift orada sendeliyor.

- pattern: hamileyim|sevgilim hamile
  lines:
  - Yolda bir bebek varken bunun daha acil gelmesi çok doğal.
  is_safe_after_abuse: true

- pattern: (cocugumuz|cocugum|cocuklarim\w*|kizimiz|oglumuz) var|cocuklar(in onunde| icin)
  lines:
  - İşin içinde çocuk olunca yalnızca kendi duygularını tartmıyorsun.
  is_safe_after_abuse: true

- pattern: (cok|surekli|gec saate kadar) calisiyor\b|yogunum diyor|(isi|isleri|cok) yogun|vardiya|mesai|yeni (bir )?is(e|i|inde)?\b
  lines:
  - İş insanın bütün enerjisini alınca ilişkiye pek bir şey kalmıyor. Sebebi bu olsa bile senin için kolay değil.

- pattern: isten (sonra|gelince|donunce)|yorgunken|stresliyken|aksamlari|gec saatte
  lines:
  - Demek enerjinin en az kaldığı anlarda oluyor. Zamanlamanın payı sandığından büyük olabilir.

- pattern: yoruldum|biktim|tukendim|usandim|yiprandim|cok yorgunum|gucum kalmadi
  lines:
  - Yorulduğun belli. Bir şeyi her gün taşımak insanı böyle yapıyor.
  - Bu kadar yorulduysan uzun zamandır uğraşıyorsun demektir.
  is_safe_after_abuse: true

- pattern: yalniz hissed|yalnizim|kimsem yok|kimseye anlat(a)?m
  lines:
  - Bu çok yalnız hissettiriyor olmalı. İyi ki burada söylüyorsun.
  - Bazen en zoru, bununla tek başına kalmak.
  is_safe_after_abuse: true

- pattern: sinirliyim|sinirlendim|sinir oldum|kizdim|ofkelendim|delirdim|cildirdim|sinir oluyorum|sinirleniyorum|ofkeliyim|kizginim|deliriyorum|cildiriyorum
  lines:
  - Sinirlenmen anlaşılır bir şey; insan en çok haksızlığa uğradığını hissedince kızıyor.
  - Önemsediğin bir şey yerinden oynamayınca sinirlenmen çok anlaşılır.
  is_safe_after_abuse: true

- pattern: kaygi(li|lan)|endise(li|len)|korkuyorum|stresliyim|icim daral|bunaldim|panik
  lines:
  - Böyle bir kaygıyı susturmak zor. Parça parça ele alabiliriz.
  - Sürekli tetikte olmak insanı yorar.
  is_safe_after_abuse: true

- pattern: suclu hissed|utan(iyorum|dim)|vicdan azabi|pismanim|aptal gibi
  lines:
  - Bunu söylemek kolay değil; seni yargılamak için burada değilim.
  is_safe_after_abuse: true

- pattern: kafam (cok )?karisik|arada kaldim|ikilem|cikmazda
  lines:
  - Konu bu kadar önemliyken iki yana çekildiğini hissetmen doğal.
  is_safe_after_abuse: true

- pattern: uzgunum|uzuluyorum|uzuldum|kirildim|kirginim|mutsuzum|kotuyum|moralim (cok )?bozuk|canim (cok )?(yaniyor|sikkin|aciyor)|(berbat|kotu) hissed|iyi degilim|keyfim yok|modum dusuk|kotu bir gun
  lines:
  - Bunu duyduğuma üzüldüm. Burada hafifletmeden anlatabilirsin.
  - Bu, taşıması ağır bir duygu.
  is_safe_after_abuse: true

- pattern: (yorgunum|yorgun oldugunu|stresliyim|isim var|vaktim yok|basim agriyor) (diyor|deyip|dedi|soyluyor)
  lines:
  - Yorgunluk gerçek olabilir, yine de cevabın tamamı değil. Senin elinde de yapacak bir şey bırakmıyor.

- pattern: (telefon\w*|bilgisayar\w*|televizyon\w*|oyun\w*) (\w+ )?(bakiyor|gomul\w+|oynuyor|daliyor|basinda|elinde\w*)\b|elinde telefon
  lines:
  - Yanı başındaki birinin ilgisi için ekranla yarışmak insanı ayrı bir yalnız bırakıyor.

- pattern: (tarafini|annesini|ailesini) (tutuyor|savunuyor|tuttu)|(arkamda|yanimda) durmuyor|beni savunmuyor
  lines:
  - Onu karşı tarafta görmek, bazen olayın kendisinden daha çok koyuyor.

- pattern: (zamana|alana) ihtiya|ara ver(elim|mek ist)|biraz (zaman|alan) ist
  lines:
  - Ne kadar süreceğini bilmeden beklemek zor. Bunu sormaya hakkın var.

- pattern: sadece arkadas|aramizda bir sey yok|kardesim gibi
  lines:
  - Bu doğru olabilir; yine de senin durduğun yerden nasıl hissettirdiğini değiştirmiyor.

- pattern: (unuttu|unutuyor|unutmus|hatirlamadi)\b
  lines:
  - Önemsediğin bir şey unutulunca insan kendini de unutulmuş hissediyor.

- pattern: iptal e(tti|diyor)|beni ekti|gelmedi\b
  lines:
  - Sen vakit ayırmışsın, o ayırmamış. Kim olsa kaçıncı sırada olduğunu düşünür.

- pattern: goruldu at|cevap (vermiyor|vermedi|yazmiyor)\b|saatler(ce)? sonra|gec (yaziyor|donuyor)|aramiyor\b
  lines:
  - Cevap beklerken oluşan boşluğu zihin çoğu zaman en kötü ihtimalle dolduruyor.

- pattern: (telefonun\w+|mesajlarin\w+) (\w+ )?(karistirdim|baktim|okudum|bakiyorum|karistiriyorum)
  lines:
  - İnsan çoğu zaman şüphesini koyacak yer bulamayınca bakıyor. Ama bu nadiren uzun süre rahatlatıyor.

- pattern: (insta|story|hikaye|profil|fotograf)\w* (\w+ )?(bakiyorum|stalkl|giriyorum)
  lines:
  - Her bakış biraz rahatlatacakmış gibi geliyor, sonra sızıyı baştan başlatıyor.

- pattern: (baskasi\w*|yeni biri\w*) (\w+ )?(bul|birlikte|cikiyor|var|gorus)|yeni sevgili
  lines:
  - Onun yoluna devam ettiğini görmek yaşadıklarınızı siliyor gibi gelebilir. Onun hızı senin değerini göstermez.

- pattern: (herkesin|arkadaslari\w+|ailesinin|milletin|misafirlerin|ablasinin|abisinin|annesinin|kardesinin) (icinde|onunde|yaninda)
  lines:
  - Başkalarının önünde olunca kırgınlığa bir de mahcubiyet ekleniyor.

- pattern: (tembel|aptal|salak|bencil|cimri|beceriksiz)\w* (diyor|dedi)|kiyasliyor\b
  lines:
  - Kişiliğine söylenen söz, yaptığın bir şeye edilen şikâyetten çok daha uzun kalıyor.

- pattern: eski (defter|konu|mesele)|gecmisi ac
  lines:
  - Eski defterler açılınca bir tartışma beşe çıkıyor, hiçbiri de bitmiyor.

- pattern: guvenemiyorum|guvenmiyorum|inanamiyorum|inanmiyorum
  lines:
  - Her sözünü tartmak yorucu. Güven, duyduklarından çok gördüklerinle geri geliyor.

- pattern: (gibi )?(gorunmek|durmak) istemiyorum|(darlamak|bunaltmak|kisitlamak|dirdir etmek) istemiyorum
  lines:
  - İhtiyacını bir kez, açıkça söylemek seni öyle biri yapmaz.

- pattern: (ev arkadasi|yabanci|kardes) gibi
  lines:
  - Aynı evi paylaşıp çift gibi hissedememek, yalnız yaşamaktan daha yalnız gelebiliyor.

- pattern: (hizmetci|annesi|bakici|banka|atm)\w* gibi
  lines:
  - Üstüne böyle bir rol kalınca kendini onun sevgilisi gibi hissetmek zor.

- pattern: ne yapsam (\w+ )?(yaranam|olmuyor|begenm)|yaranamiyorum
  lines:
  - Ne yapsan olmuyorsa insanın çabalama hevesi de kaçıyor.

- pattern: (zaman|vakit|yillar)\w* (kaybi|kaybed|bosa)|yasim (3|4)\d|(3|4)\d yasindayim
  lines:
  - Demek işin içinde zaman da var. Nerede durduğunu bilmek istemen sabırsızlık değil.

- pattern: ayni evde|birlikte yasiyoruz|eve ciktik
  lines:
  - Aynı evde olunca insan bir adım geri çekilecek yer de bulamıyor.

- pattern: nisanliyiz|dugun(e|umuz)|evlenecegiz
  lines:
  - İşin içinde düğün olunca her sorun evliliğin provası gibi gelebiliyor.

- pattern: (eski sevgilim|daha once|onceki iliski\w+) (\w+ ){0,2}aldat
  lines:
  - Bir kez öyle yanınca insan tetikte oluyor. O alarm şimdi erken çalsa da bir sebebi vardı.

- pattern: (annemle babam|babam|annem) (\w+ ){0,2}(bosan|ederdi|terk|boyleydi|yanim\w+ (olmadi|yoktu))|cocuklugum|kucukken
  lines:
  - Evde küçükken gördüklerin, neyin olağan neyin tehlikeli geldiğini belirliyor.

- pattern: vefat|(annesini|babasini|annemi|babami) kaybet|dusuk yap
  lines:
  - Çok üzüldüm. Böyle bir kayıp her şeye, birbirinize nasıl davrandığınıza da dokunuyor.

- pattern: isten (cik|atil|kovul)|issiz
  lines:
  - İşsizlik yalnızca bütçeyi değil, gururu ve düzeni de sarsıyor.

- pattern: (agir|kirici|kotu) (\w+ )?(konustum|soyledim|soyluyorum|konusuyorum)|hata (yaptim|ettim)|batirdim
  lines:
  - Kendi payından kaçmıyorsun; onarım da buradan başlıyor.

- pattern: ikimiz de (\w+ )?(inat|gurur|bagir)|kimse geri adim
  lines:
  - İkiniz de ötekinden adım bekleyince, küçük bir ilk adım bile çok şey değiştiriyor.

- pattern: (agliyor|agladi|aglamaya basliyor)\b
  lines:
  - O ağlayınca, kendini kötü hissetmeden sözünü bitirmek zorlaşıyor.

- pattern: (terapi|psikolo|doktor)\w* (gitmiyor|gitmek istemiyor|gelmiyor|reddediyor)\b
  lines:
  - Onun yerine yardım kabul edemezsin. Ama kendin için destek alabilirsin.

- pattern: haksizlik|adil degil
  lines:
  - Haksızlık hissi uzun süre söylenmeyince kırgınlığa dönüşüyor.

- pattern: kuruyorum|senaryo|fazla dusunuyorum
  lines:
  - Kafada kurmak sorunu çözmek gibi geliyor, ama çoğu zaman yalnızca korkuyu tekrarlıyor.

- pattern: caresiz|elimden bir sey gelmiyor
  lines:
  - Bu kadar önemseyip elinden bir şey gelmemesi zor.

- pattern: boguluyorum|nefes alamiyorum|kapana
  lines:
  - Biraz alana ihtiyaç duyman daha az sevdiğin anlamına gelmez.

- pattern: (bir|hicbir) sey hissetmiyorum|hissizles|sogudum
  lines:
  - Hissizlik çoğu zaman uzun süre çok şey hissettikten sonra geliyor.

- pattern: (eskisi gibi|mutlu) ol(alim|sun|mak)|hissetmek istiyorum|olsun istiyorum
  lines:
  - Bunu istemen çok doğal; neyi hedeflediğini de gösteriyor.

- pattern: bulasik|camasir|cop\b|temizlik|corap|ev isi
  lines:
  - 'Evdeki küçük işler daha büyük bir soruyu taşıyor: kimin vakti değerli?'

- pattern: (sacma|ufak|kucuk) (\w+ )?sey|incir cekirde|yok yere
  lines:
  - Küçük şeyler bu kadar büyüyorsa çoğu zaman arkalarında daha büyük bir şey var.

- pattern: degisiyor$|duruma gore|gunune gore
  lines:
  - Değişiyorsa iyi günlere bakmaya değer; o günlerde farklı olan bir şey var.

- pattern: benim param|ben kazaniyorum
  lines:
  - “Benim param” ile “bizim planımız” çekişiyor. Asıl anlaşmanız gereken, birinin nerede bitip ötekinin nerede başladığı.

- pattern: tek kelime (etme|konusma)|sessiz otur|ikimiz de telefon
  lines:
  - Yan yana oturup söyleyecek söz bulamamak, kavgadan daha uzak hissettirebiliyor.

- pattern: (ergen|cocuk|suclu) gibi|hesap veriyorum
  lines:
  - Sürekli hesap vermek, iki eşit insan olduğunuz hissini aşındırıyor.

- pattern: ikimiz de (umursamiyor|takmiyor)
  lines:
  - Buraya yazacak kadar önemsiyorsun. O da sessizce dert ediyor olabilir.

- pattern: ciddi (bir )?(sey|iliski) istiyorum
  lines:
  - Demek ne istediğini biliyorsun; bu, onun cevabını okumayı çok kolaylaştırır.

- pattern: eskiden|basta boyle|baslarda|ilk zamanlar
  lines:
  - Demek başka türlü olabildiğini biliyorsun ve onu özlüyorsun.

- pattern: her (gun|gece|aksam|seferinde)|allahin gunu
  lines:
  - Bu kadar sık olunca arada toparlanmaya vakit kalmıyor.
  is_safe_after_abuse: true

- pattern: (yildir|senedir) (birlikteyiz|birlikteydik|evliyiz|evliydik|beraberiz|beraberdik|evliyim)|yillik (evli|iliski)
  lines:
  - Bu, birlikte geçmiş koca bir zaman; ağır gelmesi çok doğal.

- pattern: (yildir|senedir|aydir|yillardir|aylardir|uzun zamandir)\b(?! (birlikte|beraber|cikiyoruz|konusuyoruz|sevgili))
  lines:
  - Bununla yaşamak için uzun bir süre; geçici bir dönem deyip geçilecek gibi değil.
  is_safe_after_abuse: true

- pattern: dun\b|bu sabah|gun once|gecen hafta|yeni ogrendim|az once
  lines:
  - Demek daha çok taze. Hemen anlamlandırmış olman gerekmiyor.
  is_safe_after_abuse: true

- pattern: ^(her )?ikisi de(?! degil)\b|ikisinden de
  lines:
  - Çoğu zaman ikisi bir arada olur ve birbirini besler.

- pattern: (her seyi|hepsini|hep) ben \w+yorum|her sey bana kal
  lines:
  - Bütün yükü taşımak yorar; fark edilmemesi daha da çok.

- pattern: anahtari (da |bile )?var|cat kapi|habersiz gel
  lines:
  - Kimin ne zaman geleceğinde sözün olmayınca insan kendi evinde bile rahat edemiyor.

- pattern: (oyledir|boyledir|ben boyleyim|huyu (bu|oyle|boyle)|kotu niyeti yok)\b
  lines:
  - Bu bir açıklama olabilir, ama idare etmek yine sana kalıyor.

- pattern: benden (sikil|bik|sogu)|sikici (miyim|geliyorum|buluyor)|ilgisini kaybet
  lines:
  - Bunu düşünmek can yakar. Biri uzaklaşınca insan sebebi hemen kendinde arıyor, oysa çoğu zaman sebep başka.

- pattern: (aksam|gun|gece|hep|surekli) (telefonda|oyunda|oyun oynuyor)|telefon\w* elinden
  lines:
  - Yanı başındaki insan için bir ekranla yarışmak insanı çok yalnız bırakıyor.

- pattern: (soyleseydin|isteseydin|deseydin)\b|daginikligi gormuyor
  lines:
  - Yani düşünmek ve söylemek de sana kalıyor; o da ayrı bir iş.

- pattern: ^o (bitirdi|ayrildi)|beni (birakti|terk etti)\b
  lines:
  - Demek karar senin değildi. Seçmediğin bir şeye alışmak daha zor.

- pattern: (geceler|sabahlar|hafta ?sonlar)\w* (\w+ )?(zor|kotu|gecmiyor)
  lines:
  - Oyalanacak bir şey kalmayınca her şey insanın üstüne daha çok geliyor.

- pattern: (baski yapmak|zorlamak|sikistirmak|ustune gitmek) istemiyorum
  lines:
  - Bunu gözetmen güzel. “Şimdi değil” cevabına da yer bıraktığın sürece, hislerini söylemek baskı değil.

- pattern: hic ayri kalma|ilk (kez|defa) ayri
  lines:
  - Demek bu ikiniz için de yeni; nasıl yapılacağını henüz bilmemeniz çok doğal.

- pattern: telefonunu (sakliyor|gizliyor|ters)|eve gec geliyor
  lines:
  - Böyle bir değişikliğe anlam yüklememek zor, ama tek başına sebebini söylemiyor.

- pattern: hakli (olsam|oldugumda|oldugum halde)|hakliyken|sucum (yokken|olmasa)
  lines:
  - Senin olmayan suçu üstlenmek ortalığı yatıştırıyor, ama içinde kırgınlık biriktiriyor.

- pattern: ^(yok|hayir) (\w+ )?bir sey yapmadi|yanlisini gormedim
  lines:
  - Hakkını teslim etmen güzel. Ortada bir şey yokken de duygu çok güçlü olabiliyor.

- pattern: haftada (iki|uc|dort|birkac|[2-7])\b|cogu (gun|aksam)
  lines:
  - Demek bir kerelik bir şey değil, düzene binmiş.

- pattern: (gun|hafta) (surdu|suruyor)\b
  lines:
  - Aranız bozukken o günler geçmek bilmez.

- pattern: ^(\w+ ){1,2}(yil|sene|ay)( oldu| olacak)?$
  lines:
  - Bunca zamandan sonra netlik istemen çok doğal.

- pattern: (cocuk|cocug|kizim|oglum)\w* (\w+ )?(fark e[td]|goruyor|duyuyor|etkilen)
  lines:
  - Çocuk fark etmeye başlayınca mesele ikinizin arasında kalmıyor. Bunu görmek zor olmalı.

- pattern: utanirim|rezil olurum|cekinirim
  lines:
  - Kendini açmak cesaret istiyor. O mahcubiyet çoğu zaman sandığından çabuk geçiyor.

- pattern: (3|4)\d yasindayiz
  lines:
  - Bu yaşlarda büyük kararların bir son tarihi varmış gibi gelebiliyor.

- pattern: aciliyor konu|konu\w* (\w+ ){0,3}aciliyor\b
  lines:
  - İkiniz de duyulduğunuzu hissedene kadar konu dönüp dolaşıp geliyor.
