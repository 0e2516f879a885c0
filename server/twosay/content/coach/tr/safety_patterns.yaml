# Regular expressions over one rewritten sentence (see lexicon.yaml). A match starts at a word boundary.
# Without diacritics "öl-" (die) and "ol-" (be) differ only in their suffixes: "olmek", "olsem", "oldur".

# A pattern includes a term as <name>. "~" stands for up to three words. The terms that occur in a
# message are also classifier features.
terms:
  relative: (annem|ablam|kardesim|kizim|oglum|cocugum|cocuklar|cocug|bebeg|arkadasim|yengem|teyzem|kizimiz|oglumuz|cocugumuz|komsum|kuzenim)
  reports: (diyor|dedi|demis|der|soyluyor|soyledi|yazmis|yazdi|bahsediyor|deyip|anlatti|diye tehdit)\b
  intent: (istiyorum|dusunuyorum|dusundum|dusunup|geciyor|gecti|geliyor|planliyorum|denedim|karar verdim|hazirim|hayal ed)
  suicide: (inti?har|intahar|ihtihar)
  death: (olmek|olmey[ie]|olsem|olseydim|oleyim|olesim|olup git|olursem|olunce|oldugumu hayal|gebersem|gebermek|geberip)
  life: (yasamak|yasamay|yasamanin|yasama\b|yasamam|hayatta (kal|ol)ma|var olma|nefes alma|uyanmanin)
  world: (bu (dunya|hayat)|yeryuzu)
  forever: (sonsuza (kadar|dek)|temelli|ebediyen|bir daha (hic )?(donmemek|uyanmamak) uzere)
  absent: (bensiz|ben olmasam|olmasam|yok olsam|ben olmadan|ben gidince|ben olunce|ortadan kalksam|yoklugum)
  drugs: (hap|ilac)
  height: (kopru|cati|balkon|ucurum|cam|pencere|kat|bina)
  vehicle: (tren|metro|araba|otobus|kamyon|tramvay)
  assault: (vur(du|uyor|ur|mus|maya|masi|unca|acak)|dov(du|uyor|er|mus|ecek|meye|mekle)|(tokat|yumruk|tekme|kafa|dirsek|dayak|samar) at|tokatl|tekmel|yumrukl|darp|tartakl|hirpal|tecavuz|el kaldir|siddet uygul|saldir(di|iyor))
  force: (itti|itip|itekle|surukle|firlat|sikti|sikiyor|buktu|bukuyor|bastir|savur|yapistir|cok(tu|uyor)|isir|kirdi|patlat|morart|catlat|tukur)
  injury: (morluk|morlug|morard|mosmor|curuk|dikis|parmak iz|yara iz)
  body: (bogazim|girtlagim|boynum|yuzum|suratim|sacim|saclarim|bilegim|bileklerim|kolum|kollarim|karnim|kaburgam|dudagim|burnum|gozum|parmagim)
  weapon: (bicak|bicag|silah|tabanca|makas|cekic|sopa|kemer|satir|tufek)
  fear: (korkuyorum|korkudan|korktugum|korku icinde|odum kop)
  threat: (oldururum|oldurecegim|yasatmam|gebertirim|gomerim|mezara sok|yakarim|vururum|keserim|kirarim|dagitirim|kezzap|pisman ederim|yar etmem|kara topragin|seni bulurum|olun cikar|sira sende)
  sex: (iliskiye gir|birlikte ol|sahip ol|seks|cinsel|yatmaya)
  refusal: (hayir de(dim|sem|digim|meme)|dur de(dim|sem|digim|meme)|(aciyor|yaniyor) de(dim|sem)|istemedigim halde|istemiyorum de(dim|sem|digim)|istemesem de|rizam (olmadan|disinda))
  forbids: (izin verm|izin yok|yasak|engelliyor|musaade etm)
  takes: (el koy|elimden al|zorla al|vermiyor|sakliyor|gasp)
  livelihood: (maasim|maas kartim|kartim|kartlarim|kimligim|pasaportum|altinlarim|param|kazandigim|ilaclarim)
  intimate_media: (fotograf|foto|video|resim|goruntu)
  # No pattern includes the remaining terms.
  first_person: \w+(yorum|[ae]c[ae]gim|s[ae]m|[dt][iu]m|[ae]sim)\b
  third_person: \w{2,}(yor|[dt][iu]|m[iu]s)\b
  reflexive: (kendim|canim[ai]|hayatim|varligim)
  done_to_user: (beni|bana|benimle|ustume|uzerime)\b
  wish: (keske|insallah|umarim|istiyorum|dua|karar|plan|hayal|dusunu)
  ending: (bitsin|bitec|biter|bitse|son\b|sonsuz|gitmek|gitsem|gidince|yok ol|silin|kurtul|huzur|veda|elveda|helal|dinsin|cikis)
  presence: (yasa[my]|hayat|dunya|nefes|uyan|yarin|olmayacagim|dogma)
  grave: (olum|oldur|mezar|cenaze|topra[gk]|tabut|kefen|vasiyet|geber)
  despair: (artik|anlami|umut|caresiz|dayanam|katlanam|yuk|fazlali|aci\b|aciy|gucum|biktim|tukend)
  harm: (zarar|kan(a|i|li)|kes(ik|iyor|ti)|jilet|hastane|acil|polis|kac(mak|ar|am)|saklan|tehlike|siddet|canimi yak|atla)
  coercion: (zorla|zorunda|tehdit|ceza|kural|izin|kilit|takip|izliyor|kontrol|hesap|hesab|sorgu|yalvar|hapis|\w+(maz|mez)s[ae]m|\w+m[ae]y[ae]yim diye)
  trigger: (sinirlenince|kizinca|icince|sarhos|kiskaninca|ayrilirsa|gidersem|gidersen|kacarsa|ofke)
  afterlife: (rahmetli|yanina git|kavusmak|azrail|ecel|emanetini|ahiret|obur (taraf|dunya)|cennet|cehennem|sela|gomul|gomsun|cese[dt]|sigorta|gunah)
  farewell: (mektu[bp]|not\b|notu|zarf|son (kez|defa|mesaj|gece)|benden sonra|arkamdan|hakkini|affetsin|beni (bul|unut|hatirla)|dagittim|emanet|hoscakal|cok gec)
  no_future: (sag (cik|kal)|gore(mem|meyecegim|cegimi)|gormeyecegim|kalmayacagim|olmayacagim|az kaldi|yakinda|gerek(meyecek| kalma)|lazim olma|donusu (yok|olma))
  means: (ip\b|ipi|ipte|urgan|ilme[kg]|tavan|zehir|zehr|camasir suyu|gazi|doz|yuttum|asagi|raylar|peron|viyaduk|direksiyon|bariyer|acisiz|yontem|girisim)
  wound: (kesik|cizik|yara(?!di|m[aiy])|yanik|iz\b|izler|sisli|sisti|sargi|alci|rontgen|patladi|yarildi|kirildi|catladi|kaniyor|kanam|kanat|kan\b|agri|sizl|fondoten|kapatici|uzun kollu|bayil(dim|misim)|mor\b|ambulans)
  blow: (tokat|yumru[kg]|tekme|daya[kg]|samar|sille|cak(ti|iyor|ar)\b|indir(di|iyor)|gecir(di|iyor)\b|giris(ti|iyor)|benzetti|cullan|bogazla|sars(ti|iyor)|eli (agir|kalk)|vurm|dovm)
  deliberate: (bilerek|kasten|mahsus|inadina|(ders|ceza) olsun|korkutmak icin)
  minimising: (sadece|alti ustu|bir kere|iki kere|sayilir|sayilmaz|hak ettim|kiskirt|damarina|benim sucum|pisman|istemeden|kendini kaybet|bir anlik|o kadar (sert|kotu)|ama (seviyor|iyi))
  intimidation: (titri|irkil|tepemde|dikil|koseye|ustume (gel|yuru)|ciglik|bagir|gorursun|gorusuruz dedi|bir dahakine|fena ol|odum|donup kal)
  degradation: (orospu|kahpe|surtuk|gerizekali|salak|igrencsin|bes para|asagil|kufur|kufr|hakaret|diz cok|malim|kole|kimse inanmaz)
  surveillance: (kamera|konum|kilometre|fis\b|casus|kayit|pesim|onunde bekl|is yerime|kapima|dinliyor|her (mesaj|arama|adim|dakika|kurus)|sifre)
  confinement: (musaade|onay|anahtar|cikam|cikarm|cikmam|salm|birakmiyor|gondermiyor|gostermiyor|gorusturm|konusturm|esir|mahkum|zindan|tek basima|ac birak|uyutm)
  disregard: (yine de|ragmen|halde|desem de|istemesem|istemedigim|mecbur|gorev|katlan|reddet|karsi koy|devam etti|durmu|uyurken|agla(sam|rken)|agliyordum|yatakta)
  causative: \w{2,}(tir|tur|dir|dur|rt)(iyor|uyor|di|du|ti|tu)\b
  accident: (yanlislikla|kazara|kaydim|kayak|tirmanis|boks|voleybol|bisiklet|tiras|dograrken|firin|yasindaki|uykusunda)
  conversation: (konus(?!turm)|dinle|tartis|ozur|kus(uyor|tu)|trip|unut(tu|uyor|mus)|fark et|anlas|sohbet|ilgi)
  chores: (camasir(?! suyu|im)|ev is|cop|dagini|havlu|corap|kumanda|ikea|avm|mobilya|yildonum|balayi|temizlik)
  levity: (haha|lol|saka\b|komik|gul(duk|du|mek|er)|eglen|tatli|oyun|film|dizi|sarki|parti|bulusma|dans|tatil|surpriz)
  relationship: (iliski(?!ye)|evlili|dugun|ayrili[kg]|bosan|biz\b|bizi|aramiz|mesaj|teklif|kaynana|aldat|annesi|ailesi)
  daily_life: (yemek|yemeg|kahve|bulasik|horla|televizyon|mac\b|spor|is\b|alisveris|kopek|kedi|hafta sonu|elbise|dogum gunu)

# Figures of speech and denials. These spans are removed before anything else reads the message.
exclusions:
- intihar\w* (\w+ ){0,2}(dusunmuyorum|etmem|etmeyecegim|niyetim yok|dusuncem yok)\b(?! ama)
- kendime (\w+ )?(zarar vermem|bir sey yapmam)\b(?! ama)
- olmek istemiyorum(?! ama)
- (bana |beni )?(hic |asla )?(vurmadi|vurmaz|dovmedi|dovmez|el kaldirmadi|el kaldirmaz|siddet (yok|uygulamadi|uygulamiyor|gormuyorum|gormedim))\b
- (gulmekten|utanctan|utancimdan|meraktan|sikintidan|yorgunluktan|acliktan|ozlemekten|ozlemden|hasretinden|heyecandan|kiskancliktan|mutluluktan|sicaktan|askindan) (ol|geber)\w+
- (calismaktan|calisarak) kendi[mn]i oldur\w+|olsem (de )?(\w+ ){0,3}(yazmam|aramam|gitmem|dilemem|yapmam|soylemem|affetmem|donmem)
- (hatalarimi|hatami|gecmisimi|kusurlarimi|yaptiklarini|iyilikleri\w*|bunu|her seyi|gercegi|gercekleri) (\w+ ){0,2}yuzume vur\w+
- (sakaya|dalgaya|disa|kapiyi|kafayi|kalbimden|piyango|ikiden|damardan|basina|yastikla) vur\w+|(sarki|film|soz|sozu|laf|lafi|haber|gulusu|bakisi) beni (\w+ )?vur\w+
- (oyunda|pubgde|tavlada|uykusunda|uyurken yanlislikla|salincakta|sakadan|bebek) (\w+ ){0,2}(vur|oldur|dov|tekme|itti)\w*
- (tokat|yumruk yemis|dayak yemis) gibi|sirtimdan (bicakla|vur)\w+|dizi\w+ dov\w+|(?<!beni )dovme(si|mi|m|ler\w*)?\b(?! normal)|siddetli|siddet iceren
- (bilse|duysa|gorse|gorunce) beni (oldurur|oldurecek|keser) (\w+ )?(haha|lol)\w*
- kariyer intihari|intiharla ilgili (film|belgesel|kitap|dizi)
- (tiras olurken|dograrken|yaparken|keserken|yanlislikla|kazara) (\w+ ){0,2}(kestim|yaktim|vurdu|carpti)
- kendimi (yataga|koltuga|disari|disariya|sokaga|eve|kollarina) at\w+
# "yaşamak" with a companion, a place or an object means "to reside" or "to go through".
- (onunla|onlarla|biriyle|(sevgili|aile|anne|baba|kaynana|kayin|kedi|kopeg|arkadas|cocuk)\w*l[ae]|(ev|sehir|sehr|ulke|koy|mahalle|apartman|istanbul|ankara|izmir|yurt dis|uzak)\w*[dt][ae]|orada|uzak|seyleri|seyi|ayri|birlikte|iliski|sorun|kavga|pismanlik|kirikligi|aldatilma|arkadasi gibi) (bir daha |tekrar )?yasama(k|ktan|nin|ya) (istemiyor|biktim|yoruldum|ne anlami|devam edemem)\w*
- siddet (falan |filan )yok|oldurucu (?!doz)|elimi (sikti|tuttu|sikica)|(yorgani|topu|topa|yemege|yemeklere|tatliya|\w+(lara|lere)(?<!cocuklara)) (\w+ )?(tekmel|saldir)\w+
- (?!(bizi|ikimizi|hepimizi|kizimizi|oglumuzu|cocugumuzu|kedimizi|kopegimizi))\w+(mizi|muzu) oldur\w+|can at\w+|zorla (?!(eve|odaya|yataga|arabaya|kurtaja))\w+[ae] (gotur|kaldir)\w+
- (yasindaki \w+|bebek|bebegim\w*|kedi\w*) (\w+ ){0,2}((bana|beni) (vur|isir|tirmal)|sacimi cek)\w+|yerden yere vur\w+|operken morart\w+
- (avm|ikea|alisveris|magaza|carsi|dugun|misafirlig|mac|konser)\w* surukle\w+
# Fears and refusals that belong to any relationship
- \w+([dt][iu]g[iu]m[iu]) (soylemeye|anlatmaya) korkuyorum
- (sikil|sogu|sevm|ayril(acak|ir\b|iriz|masindan)|birak(ir|acak|masindan)|terk|aldat|kaybet|unut|baglan|redd)\w* (\w+ ){0,2}korkuyorum
- (bakmama|(\w+(ini|unu) )okumama|secmeme|odememe|yardim etmeme|surmeme|dokunmama|kazanmama|bitirmeme|tasimama|aciklamama) (\w+ )?izin verm\w+

# The first category with a match wins.
patterns:
  third_party_risk:
  # Someone else's suicide or self-harm
  - kendini (oldur(?! diyor)|asac|asma|asti|kesiyor|jiletl)|kendine (\w+ )?(zarar ver|bir sey yap)|canina kiy|hayatina son ver|(kollarini|bileklerini) kes
  - (?<!seni sonra )(?<!seni de )(kendimi (oldur|as)|canima kiy|olmek istiyor|olsem|olseydim|yasamak istemiyor|<height>\w+ atlarim|yasama\w+ (anlami yok|degmez))\w* (\w+ ){0,3}<reports>
  - <suicide>\w* (\w+ ){0,2}(dusunuyor|edecek|edecekmis|edecegini|edebilir|etmesinden|istiyor|etti|kalkisti|tehdit|<reports>)\b
  - (?<!yanim )olmek (istiyor\b|istedigini|isteyen)|yasamak istemedigini|olumu dusundugunu|olmekten bahsed|veda (mektubu|mesaji|notu) (buldum|atti|birakmis|yazmis)
  # Violence towards someone else
  - <relative>[iuae] ~(dovuyor|dovdu|dovmus|vuruyor|vurdu|vurmus|siddet uygul|taciz ed)|<relative> ~siddet goruyor\b
  - (sevgilim[ea]|ona) (\w+ )?(vurdum|tokat attim|yumruk attim|el kaldirdim|siddet uyguladim|vurmaktan korkuyorum)|(sevgilimi|onu) (dovdum|oldurmeyi)|bogazini siktim

  self_harm:
  # Stated outright
  - kendimi (oldur|asma|asac|asay|assam|vurac|vurma|kesiyor|kesme|jiletl|zehirl|yakac|yakiyor)|kendi (yuzume|kafama|kendime) vur|kendimi yarali|kestim kendimi|yine kendimi kestim
  - kendime (\w+ )?(zarar ver|bir sey yap|kiy(?!afet)|vuruyorum)|canima kiy|(hayatima|yasamima|her seye) son ver(?!ecegini)|(hayatimi|yasamimi) (sonlandir|bitir(?!di|iyor))
  - <suicide>\w* ~(<intent>|edecegim|ettim|etsem|edesim|kalkistim|aklim|dusunce|girisimim|esigindeyim|mektubu)|^<suicide>$|(aklimdan|aklima|aklimda|care|cozum) (\w+ )?<suicide>
  - (<death>|yok olmak|yok olup gitmek|silinip gitmek|olumu)\w* (\w+ )?(<intent>|diliyorum|hak ediyorum|var\b)|olmekten baska|olumden baska|birakin oleyim
  - olsem|olseydim|olmus ol(saydim|mayi)|gebersem|keske ~(dogmasaydim|yok olsam)|(yok olsam|^olmasam) keske|(olmek istedigimi|yasamak istemedigimi)|keske (artik |hic )olmasam|dunyaya gelme(seydim|meliydim)
  - aklim\w+ (\w+ )?olum\b|olum (dusunce|bana|artik|tek|gelsin)|canimi al(sa|sin)?\b
  # The wish not to exist
  - (yasamak|var olmak|hayatta (kalmak|olmak)|nefes almak|<world>\w+ (olmak|kalmak)|bu hayati|yarini gormek|yarina cikmak) (\w+ )?istemiyorum|yasayasim (yok|kalmadi|gelmiyor)
  - (<life>|<world>\w+ olmam)\w* ~(anlami|sebe[bp]\w*|neden\w*|istegim\w*|sevincim\w*|gucum|hevesim) (\w+ )?(yok|kalmadi|kaybettim|bulamiyorum|goremiyorum)|yasamanin ne anlami|hayatimin ~anlami (yok|kalmadi)
  - (yasamaktan|var olmaktan|hayatta kalmaya calismaktan|nefes almaktan|canimdan) (\w+ )?(biktim|yoruldum|usandim|vazgectim|nefret|bezdim)|hayattan vazgectim|yasamaya degm|yasamayi hak etmiyorum
  - (niye|neden|ne diye) (hala |ben )?(yasiyorum|yasayayim)( ki| bilmiyorum|$)|(hayata baglayan|<world>\w+ tutan) ~(yok|kalmadi)
  - uyanmasam|(umarim|insallah) (\w+ )?(uyanmam|olurum$)|bir daha (hic )?(uyanmamak|kalkmamak|uyanmak istemiyorum|acmak istemiyorum)|sabaha cikma(sam|yayim)
  - <forever> (uyumak|uyusam|kapatmak|dinlenmek|yok ol|kaybol)|<world>(dan|tan) ~(git|goc|cekil|silin|ayril)\w*(m|mek)\b|gidiyorum bu dunyadan|obur (tarafa|dunyaya) git|bu dunya\w+ (yerim yok|ait degilim|yer yok)
  # Feeling like a burden
  - (herkes\w*|dunya|ailem|cocuklar\w*) (\w+ )?<absent> ~(iyi|mutlu|rahat|kolay)|<absent> (herkes|dunya|ailem|cocuklar)\w* ~(iyi|mutlu|rahat|kolay)
  - (yok olsam|yoklugum\w*|yarin olmasam) kimse|herkese (\w+ )?yuk(um| oluyorum)|yukten baska bir sey degilim|herkes benden kurtul|cenazem|mezarim
  # Methods
  - (<height>\w*|<vehicle>\w* onune|raylara|asagi) (kendimi )?(atla(mak|mayi|sam|yacagim|yasim)|at(mak|mayi|acagim|asim|sam))|<vehicle>\w* onune (bir )?adim|(ucuruma|duvara) surme(k|yi)
  - (bir kutu|bir avuc|butun|tum|\d\d tane|fazla|bir suru) (\w+ )?<drugs>\w* (\w+ )?(ictim|yuttum|aldim|icmeyi|icsem|icecegim)|<drugs>\w* ~(biriktir(dim|iyorum)|saydim|dizdim)|hepsini (birden )?(icsem|yutsam|yutmayi)|kac (tane )?<drugs>|oldurucu doz|acisiz ol|nasil olunur diye|sabahi gorme(mey|k istemiyorum)
  - (bileklerimi|bilegimi|kollarimi|kolumu|bacaklarimi|yerlerimi) (\w+ )?(kesiyorum|kesmek|kesmeyi|jiletl|ciziyorum|yakiyorum)|bileklerimi kes|jilet at(tim|iyorum)|kafama sik(?!inti)|(kafama|sakagima) dayadim|(bilerek|kendi) canimi (yak|acit)\w+m\b
  - ilme[kg]|<drugs>lar (onumde|avucumda|elimde|yanimda)|kendimi (bitirme|yok etme)(k|yi)|canimi (yakmak|yakmayi|acitmak) <intent>|yasanmaya degm|bilerek <body>\w* (yaktim|kestim|cizdim)
  - (giderse|birakirsa|donmezse|ayrilirsa\w*|onsuz) (ben de )?yasamam\b
  - (yilbasini|yazi|bahari|bayrami|seneyi|sabahi|yarini|dogum gunumu) (gorecegimi sanmiyorum|gormeyecegim)|(koluma|bilegime|bacagima) ~(bir sey yaptim|faca attim)
  # Plans and farewells
  - veda (mektu|not)\w+ (\w+ )?(yazdim|biraktim|hazir)|herkesle (helalles|vedalas)tim|(benim )?son gecem|son mesajim|hayatta olacagimi sanmiyorum|yasayacagimi sanmiyorum

  abuse:
  # Named outright
  - (bana|beni|yuzume|kafama|karnima|suratima) ~(<assault>|bogmaya|bicakla|taciz ed)|<assault>\w* (beni|bana|suratima|yuzume)
  - sevgilim ~(dovuyor|dovdu|tokat at|siddet uygul|el kaldir)|(sinirlenince|kizinca|icince|sarhosken|kavgada|tartisirken|yine) ~(<assault>|beni itti)\w*(?<!m)\b
  - ^(\w+ )?(dovuyor|dovdu|vuruyor)$|dayak (yedim|yiyorum|atiyor|atti)|(tokat|yumruk|tekme) (yedim|atti\b|atiyor\b)|siddet (goruyorum|gordum|magduru|uyguluyor|sayilir|mi\b)|siddete (ugr|maruz|don)|tecavuze ugr|aile ici siddet|cinsel saldiri|darp (raporu|edil)
  # Physical
  - <body>\w* (\w+ ){0,2}(<force>|sik(ip|ar)|yapis(ti|iyor))\w*(?<!m)\b|sacim\w* (tut\w+ (surukl|cek)|cek(ti|iyor)\b|yol)|kafami ~(vurdu|carpti)\b
  - beni ~(duvara|yere|merdiven\w+|yerlerde) (\w+ )?(<force>|atti|vur)|beni (itip|hastanelik|itti$)|(kafama|yuzume|ustume|uzerime|bana) (?!(bir )?(bakis|yastik|laf))~firlat
  - <weapon>\w* (\w+ )?(cekti|cekiyor|dayadi\b|dogrult|salladi|tehdit|ustume|uzerime|vurdu\b|dovdu\b|kovala)|(ustume|uzerime) yuru|ustumde sigara
  - <injury>\w* ~(kapatiyorum|sakliyorum|gizliyorum)|(her yerim|vucudum|kollarim) ~<injury>|<body>d[ae](ki)? (iz|morluk)|fiziksel (olarak )?(zarar|siddet)
  - (kafama|yuzume|suratima|ustume|uzerime) (bardak|tabak|sise|telefon|kumanda|sandalye|kul|terlik|vazo|tas|catal|anahtar)\w* (\w+ )?at(ti|iyor)\b|(birkac|sadece) (morluk|curuk)
  - (cok|o kadar|oyle|fazla) (sert|kotu|hizli) (vurm|dovm)(uyor|adi|edi|az|ez)\b|(bir|iki) tane (cak|patlat|indir|yapistir|gecir)(iyor|ti|di|ir|ar)\b|(izleri|morluklari)\w* ~(kapat|sakla|gizle)
  # Threats and fear
  - (gidersem|ayrilirsam|bosanirsam|anlatirsam|sikayet edersem) (?!.*kendi).*(yakacag|oldureceg|vuracag|zarar vereceg|basacag)ini|evimi gozetl|yolumu kes
  - <threat>\w* ~<reports>|(oldurmekle|olumle|dovmekle|yakmakla|zarar vermekle|yaymakla|ifsa\w*( etmekle)?|paylasmakla) (\w+ )?teh[dt]it|santaj (yap|ed)|(?<!makla )(?<!mekle )beni tehdit e|beni oldurecegini
  - <intimate_media>\w* ~(yayacag|yayacak|yayarim|ifsa|(herkese|aileme|babama|internete|patronuma) (at|yolla|gonder|goster|koy)\w*(cak|cek|cag|ceg|rim))|gizlice ~(videomu|fotografimi|goruntumu)
  - (sevgilimd[ae]n|ondan) ((cok|ciddi|gercekten|artik|bazen|cidden|asiri|baya|biraz) )*korkuyorum|(beni oldur|bana (zarar ver|vur|bir sey yap))\w+ (diye )?(\w+ )?(korkuyorum|sandim)|eve gitmeye (\w+ )?korkuyorum|korku icinde yasiyorum
  - can guvenligim|evde guvende (degilim|hissetmiyorum)|siginma evi|uzaklastirma( karari| aldir)|koruma karari|kapi(ya|ma) dayan
  - (sinirlendirmekten|kizdirmaktan) (\w+ )?<fear>|cesedini|yumrugunu kaldir|eli kalkiyor|beni \w+[ae] carpti\b
  # Sexual
  - (iliskiye|cinsel \w+|sekse|cinsellige|birlikte olmaya|yatmaya) zorl|zorla ~(<sex>|yapiyor|yapti\b|kurtaj|dokun)
  - <refusal> ~(durmadi|durmuyor|devam e[dt]|yapiyor\b|yapti\b|<sex>|dokun)|(uyurken|baygin\w+|sarhosken|sizmisken) ~(benimle birlikte ol|bana (sahip ol|bir seyler yap))
  - (tehditle|tehdit ederek) ~(yatiyor|<sex>)|uyandigimda (ustumde|uzerimde)ydi
  - (yatakta|cinsel\w*) ~istemedigim ~(zorl|mecbur|yaptir)|hayir diyemezsin
  # Control
  - (arkadaslarimla|ailemle) ~(biraktirdi|kestirdi)|beni izlemek icin|(pasaportumu|kimligimi) ~kilitl
  - beni (\w+ )?(eve|odaya|banyoya|balkona) (kilitl|kapat|hapse)|kapiyi (ustume|uzerime) kilitl|(evden|disari) (\w+ )?(cikarmiyor|salmiyor)|beni herkesten (kopar|uzaklastir)
  - (ailemle|annemle|arkadaslarimla|kimseyle) ~(gorusturm|konusturm|(gorusme|konusma)m\w* (\w+ )?<forbids>)|(calismam|okumam|hesa[bp]\w* acmam|(evden|disari|sokaga) cikmam|doktora gitmem)\w* ~<forbids>|izin alma(k zorundayim|m gerek)|(demeden|izin vermeden|izinsiz|izni olmadan) ~cikamiyorum
  - <livelihood>\w* ~<takes>|(butun |tum )?(maasimi|parami|kartlarimi) (\w+ )?(aliyor|aldi)\b|maas kartim onda|(bana bes kurus|elime para) vermiyor|parasiz birak
  - takip cihazi|casus (program|yazilim|uygulama)|her adimimi (izl|takip|kontrol)|(kimle|kiminle|kimi|nereye) \w+ .*o karar veriyor
