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
acceptance: (denerim|deneyecegim|denecegim|deneyebilirim|deneyeyim|yapabilirim|yaparim|soylerim|yazarim|ararim|soyleyebilirim|diyebilirim|sorabilirim|soyl\w*ecegim|konusurum|konusacagim|sorarim|mantikli|iyi fikir|ise yarayabilir|bu (daha )?(iyi|guzel|olur(?! mu)|olabilir(?! mi))|cozerim|cozeriz)\b
past_attempt: (denedi[mk]|denemisti[mk]|yaptik|yapmisti[mk])\b
objection: (niye|neden) (hep )?ben\b|yapamam|yapabilecegimi sanm|(yanasmaz|kabul etmez|yapmaz|oturmaz|dinlemez|istemez)\b|(edecegini|yapacagini) sanmiyorum|ise yaramaz|bizde (olmaz|yurumez)|yapmacik|(biraz|cok|fazla) resmi|oyle konusmam
good_news: (iyi|guzel|harika|super|ise yara|dinledi|baristi|mutlu|seviyorum|sansli|eglen|gulduk|nisanlan|evlen|teklif|hamile|evet dedi|sonunda|konustu|ozur|saril|kabul|yaptim|tatli|surpriz|duzel|cozduk|anlasti|anladi|sorun yok|hallet|yildonum|basardi)
ordinals:
- ^(\w+ )?(ilki|birinci(si)?|ilk (secenek|dedigin))( galiba| sanirim| gibi)?$
- ^(\w+ )?(ikinci(si)?|ortadaki)( secenek| galiba| sanirim| gibi)?$
- ^(\w+ )?ucuncu(su)?( secenek| galiba| sanirim| gibi)?$
time_reference: (bugun|bu (aksam|gece|hafta)|aksama|aksam \w+[ae]c[ae]gim|yarin|haftaya|hafta ?sonu|yemekten sonra|pazartesi|sali|carsamba|persembe|cuma|pazar)
self_reference: ((daha cok|genelde|sanirim|maalesef) )?(ben|benim|bende|bendim)\b
subject_introduction: (galiba |sanirim )?(sevgilim|kaynanam|annem|ailem|eski sevgilim)\w* \w+ \w+
topic_shift: ((ha |ama |tamam )*(bir de|bide|birde|ayrica|aslinda|bu arada|neyse)|.*(asil|diger|baska bir) (sorun|mesele|konu|derdim))\b
topic_return: (donelim|donersek|donecek olursak|donebilir miyiz|nerede kalmistik|ne diyordum)( mi)?$
background: (ama |cunku )?(eski sevgilim (\w+ ){0,2}(aldat|yalan)|\w+[dt][ae]n (beri|sonra)( basladi| oldu| boyle)?$|kucukken|cocukken)
emotion: (sinirlendim|sinir oldum|sinirliyim|kizdim|kizginim|ofkelendim|delirdim|cildirdim|uzuldum|kirildim|bozuldum|yoruldum|biktim|korkuyorum|utandim|ozledim|ozluyorum)\b
concern: (abartiyor|buyutuyor) muyum|ben mi (abart|buyut)|(hassas|paranoyak|alingan) miyim|(saglikli|garip|tuhaf) ?mi
