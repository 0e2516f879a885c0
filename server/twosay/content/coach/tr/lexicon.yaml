# Whole-word regular expressions and their replacements, applied in order to every message and example
# after lower-casing and the removal of punctuation and diacritics. Patterns and keywords match the rewritten text.
rewrites:
  # Spoken verb endings
  (\w+[iu])yom: \1yorum
  (\w+[iu])yoz: \1yoruz
  (\w+[iu])yon: \1yorsun
  (\w+[iu])yo(sun|du\w*|mus\w*|lar\w*|sa\w*)?: \1yor\2
  (\w+yor)(mu\w*): \1 \2
  (\w{2,})[iu]cem: \1ecegim
  (\w{2,})[iu]cam: \1acagim
  (\w{2,})ecem: \1ecegim
  (\w{2,})acam: \1acagim
  (\w{2,})[iu]cak: \1acak

  # Chat spellings
  bi: bir
  (?:bisey|birsey|bisi)(\w*): bir sey\1
  (her|hicbir)sey(\w*): \1 sey\2
  nap(\w+): ne yap\1
  slm: selam
  mrb: merhaba
  tmm|tm: tamam
  tsk|tskler: tesekkurler
  saol|sagol: sag ol
  diil: degil
  cnm: canim
  bn: ben

  # Gender and marital status carry no meaning for the coach, so "kocamdan" reads "sevgilimdan".
  (?:esim|kocam(?!an)|karim|nisanlim|partnerim|manitam|(?:erkek|kiz) arkadasim)(\w*): sevgilim\1

  # Emoji
  '[😢😭💔😞😔🥺☹🙁]': cok uzgunum
  '[😡😠🤬]': cok sinirliyim
  '[👍👌]': tamam
  '[🙏❤🥰😊]': tesekkurler
  '👋': selam

stop_words: [
  acaba, ama, artik, aslinda, az, bana, bazen, ben, beni, benim, bile, bir, biraz, biz, boyle, bu,
  bunu, cok, cunku, da, daha, de, degil, diye, en, evet, falan, gibi, genelde, hayir, hem, hep, her,
  hic, icin, ile, ise, iste, kadar, ki, mi, mu, nasil, ne, neden, o, olan, olarak, oldu, oluyor, ona,
  onu, onun, oyle, pek, sadece, sana, sen, seni, senin, sevgilim, sevgilimin, sevgilimle, sey, seyi,
  simdi, sonra, su, var, ve, veya, ya, yani, yine, yok, zaman, zaten
  ]

# Words that can accompany any dialogue act.
fillers: [tamam, peki, ya, yani, ama, ki, de, da, lutfen, gercekten, aslinda, valla, sence, acaba, cok, hocam, koc]

# Patterns that interpret the answer to a question.
question: m[iu](y[iu][mz]|d[iu]r)?( sence| acaba| bu)?$|^(neden|niye)\b
negation: (degil|yok|hic\b|hayir|\w{2,}m[iu]yor|\w{2,}m[ae](di|z|mis|yec|yac))
affirmation: (evet|evt|aynen|tabii?|kesinlikle|he|sanirim evet|maalesef evet|guvendeyim)\b
denial: (hayir|yok|yoo?|pek degil|henuz degil|hic|asla|guvende degilim)\b
time_reference: (bugun|bu (aksam|gece|hafta)|aksama|yarin|haftaya|hafta ?sonu|yemekten sonra|pazartesi|sali|carsamba|persembe|cuma|pazar)
self_reference: ((daha cok|genelde|sanirim|maalesef) )?(ben|benim|bende|bendim)\b
subject_introduction: (galiba |sanirim )?(sevgilim|kaynanam|annem|ailem|eski sevgilim)\w* \w+ \w+
topic_shift: ((ha |ama |tamam )*(bir de|bide|birde|ayrica|aslinda|bu arada|neyse)|.*(asil|diger|baska bir) (sorun|mesele|konu|derdim))\b

# A typed answer counts as the quick reply that matches the same group.
synonym_groups:
- (yeni|taze|dun\b|gecen (hafta|ay)|(gun|hafta) (once|oldu)|haftadir|gundur|bir ay|yakin zaman)
- (uzun|epey|bir sure oldu|yil|sene|aylar|aydir|ay oldu|coktan)
- (bastan beri|hep boyle|ilk gunden|en basindan)
- ^((daha cok|genelde|cogunlukla|tabi ki|hep) )?(ben|benim|benimki\w*)( ailem| arkadaslarim| tabi|$)
- ^((daha cok|genelde|cogunlukla|tabi ki|hep) )?(o|onun|onunki\w*|sevgilim)( ailesi| arkadaslari| tabi|$)
- (aksam|gece|yatarken)
- (yorgun|yoruldum|stres|isten sonra|tukendim)
- (sinir|kiziyor|geril|gergin|kavga|tartis)
- (susu|sessiz|icime|kapat|kapan|vazgec|cekil|cekip gid|cikip gid)
- (eglen|gul(uyor|mek|meyi)|saka)
- (konusuyoruz|sohbet|muhabbet|konusarak)
- (is\b|isi\b|isler|mesai|vardiya|sorumluluk)
- (ekran|telefon|oyun|televizyon|hobi)
- (sik sik|surekli|hep\b|her gun|tekrar|aliskanlik|defalarca|her (durumda|an|seyde|yerde))
- (bir kere|tek bir|ilk (kez|defa)|bir kez)
- (bazen|ara sira|arada|biraz|kismen|asagi yukari)
- (yavas yavas|zamanla|gitgide|birik)
- (birden|aniden|bir anda)
- (pisman|ozur)
- (savun|sucu|sucluyor|gecistir|onemsiz|inkar)
- (acikl|anlatiyorum|rahatlat)
- (mesaj|yazis|whatsapp)
- (gordum|buldum|yakaladim|somut|ogrendim)
- (yetmiyor|gecinem|darda|ay sonu)
- (yonetil|harcama|harciyor|sormadan|sormamasi)
- (kandiril|yalan)
- (belli bir(i| kisi)|tek bir kisi|bir (kiz|cocuk|adam|kadin) var)
- (onun ailesi|kaynana|kayin|annesi|gorumce)
