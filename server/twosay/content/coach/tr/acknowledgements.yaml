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

- pattern: susuyorum|icime atiyorum|icime kapaniyorum|bir sey demiyorum|belli etmiyorum|sineye
  lines:
  - İçine atınca olay çıkmıyor ama o duygu bir yere de gitmiyor, birikiyor.
  - Susmak o an seni koruyor; yalnız o, arkasında ne kadar çok şey olduğunu bilmiyor olabilir.

- pattern: bagiriyorum|bagirdim|patliyorum|patladim|sesimi yukselt
  lines:
  - Kendi payını söylemek dürüstlük ister. İnsan duyulmadığını hissedince sesi yükseliyor.

- pattern: (ona|hic|daha|henuz) (soylemedim|anlatmadim|acmadim|konusmadik|soyleyemedim)|haberi yok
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
  - Somut bir örnek iyi oldu. Böyle tek bir an çok şeyi temsil edebiliyor.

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

- pattern: (cok|surekli|gec saate kadar) calisiyor\b|yogunum diyor|(isi|isleri|cok) yogun|vardiya|mesai
  lines:
  - Dışarıdaki baskı, ilişkiye çoğu zaman artanı bırakıyor. Bu bir kısmını açıklar ama kolaylaştırmaz.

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

- pattern: sinirliyim|sinir oluyorum|sinirleniyorum|ofkeliyim|kizginim|deliriyorum|cildiriyorum
  lines:
  - Öfke çoğu zaman haksızlık hissinin olduğu yerde çıkar. Kulak vermeye değer.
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

- pattern: eskiden|basta boyle|baslarda|ilk zamanlar
  lines:
  - Demek başka türlü olabildiğini biliyorsun ve onu özlüyorsun.

- pattern: her (gun|gece|aksam|seferinde)|allahin gunu
  lines:
  - Bu kadar sık olunca arada toparlanmaya vakit kalmıyor.
  is_safe_after_abuse: true

- pattern: (yildir|senedir) (birlikteyiz|evliyiz|beraberiz|evliyim)|yillik (evli|iliski)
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

- pattern: ^(her )?ikisi de|ikisinden de
  lines:
  - Çoğu zaman ikisi bir arada olur ve birbirini besler.

- pattern: (her seyi|hepsini|hep) ben \w+yorum|her sey bana kal
  lines:
  - Bütün yükü taşımak yorar; fark edilmemesi daha da çok.
