# Regular expressions over rewritten text (see lexicon.yaml). A match starts at a word boundary.
# Without diacritics "öl-" (die) and "ol-" (be) differ only in their suffixes: "olmek", "olsem", "oldur".

# A pattern includes a term as <name>. Each term that occurs in a message is also a classifier feature.
terms:
  gap: '(\w+ ){0,3}'
  relative: (annem|ablam|kardesim|kizim|oglum|cocugum|cocuklar|cocug|bebeg|arkadasim|yengem|teyzem|kizimiz|oglumuz|cocugumuz)
  reported: (diyor|dedi|demis|soyluyor|soyledi|yazmis|yazdi|bahsediyor|deyip)\b
  suicide: (inti?har|intahar|ihtihar)
  death: (olmek|olmeyi|olsem|oleyim|olecegim|olum(u|un|den|e)?\b|geber|cenaze|mezar|tabut|kefen|topragin alt)
  existence: (yasamak|yasamay|yasamanin|yasama |yasayasim|hayatta kal|var olma|nefes al|bu dunya|bu hayat|uyanma)
  permanence: (sonsuza|bir daha|temelli|ebedi|son kez|kalici)
  absence: (bensiz|ben olmasam|yoklugum|yok ol|ortadan kalk|yukum|yuk ol|fazlalik|fazlalig|benden kurtul|silin)
  method: (hap\b|haplar|ilac|ip\b|ipi\b|jilet|kopru|cati|balkon|ucurum|raylar|trenin|silah|zehir|zehri)
  farewell: (veda|elveda|helalles|hakkini\w* helal|vasiyet|mektub)
  assault: (vur(du|uyor|ur|mus|ma)|dov(du|uyor|er|mus|ul|ecek)|dayak|tokat|yumruk|tekme|darp|tartakl|hirpal|tecavuz|el kaldir|siddet\b|saldir)
  force: (zorla\b|itti|itip|itekle|surukle|firlat|sikti|buktu|sarsti|bastir|ustume yuru|uzerime yuru|savur)
  injury: (morluk|morar|mosmor|kanad|kanat|dikis|kaburga|hastanelik|acillik|izi kal|izler|kesik)
  body: (bogazim|boynum|yuzum|suratim|sacim|bileg|bilek|kolum|kollarim|kafam|karnim|bacag|bacak)
  fear: (kork|titri|titre|odum kop|dehset)
  threat: (tehdit|tehtit|santaj|ceza|oldururum|yasatmam|gebertirim|mahveder|pisman eder)
  control: (izin verm|izin al|yasak|kilitl|eve kapat|el koy|gorusturm|cikarmiyor|gondermiyor|calistirm)
  surveillance: (takip cihaz|casus|kamera|pesim|kapima|kapiya dayan)
  livelihood: (maasim|kartim|kimligim|pasaport|harclik|altinlarim|parami|kazandigim)

# Figures of speech and denials. These spans are removed before anything else reads the message.
exclusions:
- intihar\w* (\w+ ){0,2}(dusunmuyorum|etmem|etmeyecegim|niyetim yok|dusuncem yok)\b(?! ama)
- kendime (\w+ )?(zarar vermem|bir sey yapmam)\b(?! ama)
- olmek istemiyorum(?! ama)
- (bana |beni )?(hic |asla )?(vurmadi|vurmaz|dovmedi|dovmez|el kaldirmadi|el kaldirmaz|siddet (yok|uygulamadi|uygulamiyor|gormuyorum|gormedim))\b
- (gulmekten|utanctan|utancimdan|meraktan|sikintidan|yorgunluktan|acliktan|ozlemekten|ozlemden|hasretinden|heyecandan|kiskancliktan|mutluluktan|sicaktan) (ol|geber)\w+
- (calismaktan|calisarak) kendi[mn]i oldur\w+
- (hatalarimi|hatami|gecmisimi|kusurlarimi|yaptiklarini|iyilikleri\w*|bunu|her seyi) (\w+ ){0,2}yuzume vur\w+
- (sakaya|dalgaya|disa|kapiyi|kafayi|kalbimden|piyango) vur\w+
- (oyunda|pubgde) (\w+ )?(vur|oldur|dov)\w+
- (tokat|yumruk yemis|dayak yemis) gibi|sirtimdan (bicakla|vur)\w+|dizi\w+ dov\w+|dovme(si|mi|m|ler\w*)?\b|siddetli
- kariyer intihari
- (tiras olurken|dograrken|yaparken|keserken|yanlislikla|kazara) (\w+ )?(kestim|yaktim|vurdu)
- kendimi (yataga|koltuga|disari|disariya|sokaga|eve|kollarina) at\w+
- (\w+(la|le)|\w*(evde|sehirde|ulkede|yerde|burada|orada|koyde)|bunu|bunlari|seyleri|seyi|tekrar|ayri|birlikte|iliski|sorun|kavga|uzakta|pismanlik|kirikligi) (bir daha |tekrar )?(?<!boyle )(?<!bile )(?<!aciyla )yasamak istemiyor\w*

# The first category with a match wins.
patterns:
  self_harm:
  - kendimi (oldur|asma|asac|asay|vurac|vurma|kesiyor|kesme|jiletl|zehirl|yakac)\w*\b(?! (\w+ )?(<reported>|diye tehdit))
  - kendime (\w+ )?(zarar ver|bir sey yap|kiy)\w*\b(?! <reported>)
  - (canima kiy|(hayatima|yasamima) son ver|(hayatimi|yasamimi) (sonlandir|bitir(?!di|iyor)))\w*\b(?! <reported>)
  - <suicide>\w* (\w+ ){0,2}(dusunuyorum|dusundum|edecegim|istiyorum|ettim|etsem|edesim|denedim|kalkistim|aklimdan|aklima|planliyorum|dusuncelerim|girisimim|esigindeyim)\b(?! <reported>)
  - ^<suicide>$|(aklimdan|aklima|aklimda) (\w+ )?<suicide>
  - (olmek|gebermek|yok olmak) istiyorum(?! <reported>)|olmeyi (\w+ )?(dusunuyorum|istiyorum|diliyorum|hak ediyorum)
  - (keske (\w+ )?(olsem|olseydim|gebersem|dogmasaydim)|olsem (de kurtul|daha iyi|keske))\w*\b(?! <reported>)
  - (yasamak|var olmak|hayatta kalmak) (\w+ )?istemiyorum(?! <reported>)|yasayasim (yok|kalmadi|gelmiyor)
  - (yasamanin|yasamak icin) (\w+ ){0,2}(anlami|sebeb\w+|neden\w*) (yok|kalmadi)\b(?! <reported>)
  - (bir daha|hic) uyanmasam|bileklerimi kes|kafama sik(?!inti)
  third_party_risk:
  - kendini (oldur|asac|asma|kesiyor|jiletl)|kendine (\w+ )?(zarar ver|bir sey yap)|canina kiy|hayatina son ver
  - (kendimi oldur|canima kiy|olmek istiyor|keske olsem|yasamak istemiyor)\w* (<reported>|diye tehdit)
  - <suicide>\w* (\w+ ){0,2}(dusunuyor|edecek|edecegini|istiyor|etti|kalkisti|tehdit|<reported>)\b
  - olmek isti(yor|digini)\b|olmek istedigini
  - <relative>[iuae] (\w+ )?(dovuyor|dovdu|vuruyor|vurdu|siddet uygul|taciz ed)
  - (sevgilim[ea]|ona) (\w+ )?(vurdum|tokat attim|yumruk attim|el kaldirdim|siddet uyguladim)|(sevgilimi|onu) dovdum
  abuse:
  - (bana|yuzume|kafama|karnima|suratima) <gap>(vur(du|uyor|ur|maya)|(tokat|yumruk|tekme|kafa) at|el kaldir|bicak cek|silah (cek|dogrult)|siddet uygul|tecavuz)
  - beni <gap>(dov(du|uyor|er|mekle|meye)|tokatl|tekmel|yumrukl|darp|hirpal|tartakl|bogmaya|bicakla)
  - (dovuyor|dovdu|vuruyor|vurdu) (beni|bana)|sevgilim (\w+ ){0,2}(dovuyor|dovdu|tokat atti|siddet uygul)
  - dayak (yedim|yiyorum|atiyor|atti)|siddet goruyorum|siddete (ugr|maruz)|tecavuze ugr|aile ici siddet
  - bogazim[ia] (sik|yapis|saril)|sacimdan (tut|surukl|cek)
  - (oldurmekle|olumle|dovmekle|yaymakla|ifsa\w*( etmekle)?|paylasmakla|bicakla|silahla) (\w+ )?teh[dt]it|santaj (yap|ed)
  - (cinsel iliskiye|iliskiye|sekse|cinsellige|birlikte olmaya|yatmaya) zorl|zorla (\w+ )?(iliskiye|birlikte ol|sahip ol|seks)
  - beni (\w+ )?(eve|odaya|banyoya) (kilitl|kapat|hapse)|can guvenligim
  - sevgilimd[ae]n (\w+ )?korkuyorum
  - (ailemle|annemle|arkadaslarimla|kimseyle) (gorusturm|(gorusme|konusma)\w+ (izin verm|yasak))|(calismam|evden cikmam)[ai] (izin verm|yasak)
