# Requests that count wherever they stand in a message of any length. The first act with a match wins.
# Regular expressions over rewritten text (see lexicon.yaml).
ask_privacy:
- (bunlari|yazdiklarimi|bu (konusmayi|sohbeti)|konustuklarimizi) (\w+ ){0,2}(gor|oku)\w+ m[iu]
- (konusma|sohbet|yazdiklarim|burasi)\w* gizli mi
- (tek basina|solo|yalniz|kendi basina) (cozdugu|verdigi|oynadigi|test\w+ (ne|nasil))\b
ask_quiz_recommendation:
- hangi (test|quiz)i\b|(test|quiz)\w* (\w+ )?(oner|var mi|sec)
ask_agreement:
- (nere\w+|hangi konu\w+) (anlasiyoruz|hemfikiriz|ayni dusun|uyusuyoruz)
- (anlastigimiz|uyustugumuz|ortak) (yer|nokta|konu|cevap)\w*( \w+)?(?<!yok)(?<!kalmadi)$
ask_comparison:
- ayristigimiz|farkli (cevap verdigimiz|dusundugumuz)|^farklar\w*( \w+)?$
- (nere\w+|hangi (konu|soru)\w+) (farkli|ayris|ayriliyoruz|anlasam|ayri dus)|cevaplarimizi karsilastir|ne kadar uyumluyuz
ask_results:
- sonuc(um|larim)\w*|(test|quiz)(im|lerim)\w*
ask_professional_advice:
- (psikolo|terapi|avukat|psikiyatr)\w* (\w+ ){1,2}m[iu](y[iu][mz])?\b
- (narsist|bipolar|psikopat|borderline) (olabilir )?m[iu]\b|yasal hak|teshis koy(ar|abilir)
complain:
- (anlamiyorsun|dinlemiyorsun|tekrarliyorsun|sacmaliyorsun|yardimci olmuyorsun|zaten sordun)\b(?! (diyor|dedi|diye))
correct_topic:
- (yanlis|ters) anladin|(onu|oyle|bunu) (demek istemedim|demedim|kastetmedim)|(konu|mesele|sorun) (o|bu) degil
change_topic:
- baska bir (sey|konu)\w* konus(alim|mak|abilir)|konuyu degistirelim
ask_ideas:
- (bulusma|randevu|date|hediye|surpriz|aktivite|yildonumu)\w* (\w+ )?(fikri|fikir|oner)|ne (hediye )?al(sam|ayim|abilirim|maliyim)
- (sorabilecegim\w*|sorulacak) (\w+ )?soru|nasil (bir )?surpriz|birlikte ne(ler)? yapabiliriz
ask_definition:
- ((sevgi|ask) dil|baglanma|gaslight|manipulasyon|red flag|toksik|love ?bomb|sinir koyma)\w* (\w+ )?(nedir|ne demek|neler|ne$)
ask_what_if:
- ^(peki |ama |tamam |iyi de )*ya (\w+ ){0,4}\w+[rz]s[ae]m?\b
- \w+[rz]s[ae] ne (yap|olacak|olur)
ask_script:
- cumle (oner|ver|soyle|yaz)(s[ae]n[ae]|[aei]r misin)?$
- nasil ikna e
- ne (demeliyim|diyeyim|diyim|desem|diyecegim|diyebilirim|yazayim|yazsam|yazmaliyim|soylemeliyim|soyleyeyim)\b
- nasil (soyle|anlat|ac|de|sor|konus|dile getir|ifade ed)(y?[ae]bilirim|[aeiu]?r[iu]m|s[ae]m|m[ae]liyim|y?[ae]yim|y?[ae]c[ae]gim)\b
ask_normality:
- (normal|saglikli|garip|tuhaf) ?mi(dir)?\b|abartiyor muyum|ben mi abartiyorum
ask_verdict:
- ^sence (\w+ ){0,2}\w+yor mu$|oyaliyor mu\b
- sorun bende mi|beni (\w+ )?(begen|sev|iste)(m?iyor) mu
- kim hakli|(hakli|haksiz|suclu|hatali) miyim|benim (sucum|hatam) m[iu]
- (ayril|bosan|affet|affed|bitir)(m[ae]li ?miyim|[ae]yim mi|s[ae]m mi)
- \w+(m[ae]li ?miyim|s[ae]m mi|[ae]yim mi)( sence| acaba)?$|m[iu] \w+s[ae]m( sence| acaba)?$
- (gececek|gecer|duzelir|duzelecek) mi\b|ne kadar surer|ne zaman gecer
ask_advice:
- ne (siklikla|kadar sik) (\w+ )?\w+(m[ae]liyi[mz]|[ae]lim|[ae]yim)\b
- ne yap(maliyim|maliyiz|abilirim|abiliriz|ayim|iyim|alim|sam|sak|acagim|mam (lazim|gerek))\b|ne onerirsin|(adim|bir sey|yol) oner(sene|ir misin)?\b|(onerin|tavsiyen) (var|ne)|(tavsiye|oneri|akil|fikir) ver(ir misin)?\b
- nasil (\w+ ){0,2}\w+(bilirim|biliriz|[aeiu]r[iu][mz]|m[ae]liyim|[ae]c[ae]gim)\b
ask_explanation:
- ^(peki |ama |sence )?(neden|niye) (boyle|bunu|hep|bu kadar|ise yara)
already_tried:
- (bunu|onu|zaten|her seyi|hepsini|kere|defalarca) denedi[mk]|denedi[mk] (ama|olmadi|zaten)
goodbye:
- ^(\w+ )?(tesekkurler|tesekkur ederim|sag ol) (\w+ )?(bu kadar|yeter)\w*$
unsure:
- ^(nere?den|nasil) basla\w+ bilmiyorum$|^(anlatmasi|anlatmak|tarifi) (\w+ )?zor$
announce_problem:
- ^icimde bir (sikinti|huzursuzluk) var$
