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

# Patterns that interpret the answer to a question.
negation: (degil|yok|hic\b|hayir|\w{2,}m[iu]yor|\w{2,}m[ae](di|z|mis|yec|yac))
affirmation: (evet|evt|aynen|tabii?|kesinlikle|he|sanirim evet|maalesef evet|guvendeyim)\b
denial: (hayir|yok|yoo?|pek degil|henuz degil|hic|asla|guvende degilim)\b
time_reference: (bugun|bu (aksam|gece|hafta)|aksama|yarin|hafta ?sonu|yemekten sonra|pazartesi|sali|carsamba|persembe|cuma|pazar)
self_reference: ((daha cok|genelde|sanirim|maalesef) )?(ben|benim|bende|bendim)\b
