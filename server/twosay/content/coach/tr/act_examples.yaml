# Training messages by dialogue act. Topic examples also count as "elaborate".
greeting:
- merhaba
- selam
- slm
- mrb
- selamlar
- günaydın
- iyi akşamlar
- merhaba koç
- hey
- naber
- nasılsın
- selam nasılsın
- ben geldim
- orada mısın
- selamün aleyküm
- sa
- tekrar merhaba
- merhabalar
- nbr
- iyi günler

goodbye:
- görüşürüz
- hoşça kal
- bay bay
- iyi geceler
- gitmem lazım
- sonra konuşuruz
- şimdilik bu kadar
- yarın görüşürüz
- sağ ol görüşürüz
- bugünlük yeter
- ben yatıyorum
- kaçtım ben
- bb
- hadi bye
- kendine iyi bak
- çıkıyorum şimdi

thanks:
- teşekkürler
- teşekkür ederim
- sağ ol
- çok sağol
- tşk
- eyvallah
- iyi geldi
- çok yardımcı oldun
- tamam teşekkürler
- güzel tavsiye
- içim rahatladı
- sağ ol mantıklı
- daha iyi hissediyorum
- bunu duymaya ihtiyacım vardı
- mersi
- allah razı olsun
- süpersin

affirm:
- evet
- aynen
- tamam
- olur
- tabii
- evt
- tmm
- kesinlikle
- doğru
- sanırım evet
- deneyeceğim
- denerim
- yapabilirim
- mantıklı
- peki
- tamam deniycem
- iyi fikir
- olabilir denerim
- öyle
- haklısın
- ok
- bu akşam yaparım
- tamam konuşacağım
- işe yarayabilir
- anladım
- aynen öyle
- he ya
- evet lütfen
- tamamdır
- bi deneyeyim
- haha
- güzel
- iyi
- süper
- evet biraz
- evet bazen
- belki denerim
- bi şans vereyim
- yapılabilir
- harika
- öyle söylerim
- olabilir

deny:
- hayır
- yok
- pek değil
- yoo
- hiç de değil
- sanmıyorum
- asla
- henüz değil
- hayır yapmadım
- yok sağ ol
- değil
- tam değil
- hyr
- yok ya
- şimdi değil
- hiç

unsure:
- bilmiyorum
- emin değilim
- belki
- bilmem
- hiçbir fikrim yok
- söylemesi zor
- hmm
- bilemedim
- duruma göre
- bilmiyom ki
- kararsızım
- hiç düşünmedim
- nereden başlasam bilmiyorum
- kim bilir
- anlatamıyorum
- galiba
- bilemiyorum ya

express_emotion:
- çok üzgünüm
- çok sinirliyim
- yoruldum
- moralim bozuk
- berbat hissediyorum
- çok stresliyim
- ağlıyorum
- canım sıkkın
- yalnız hissediyorum
- içim daralıyor
- kafam çok karışık
- of bıktım
- canım yanıyor
- kötüyüm
- kötü bir gün
- korkuyorum
- suçlu hissediyorum
- iyi değilim
- her şey üstüme geliyor
- çok bunaldım
- modum düşük
- keyfim yok
- çok kırgınım
- mutsuzum

request_listening:
- sadece içimi dökmek istiyorum
- sadece dinler misin
- tavsiye istemiyorum
- biraz konuşmak istiyorum
- dertleşmek istiyorum
- çözüm istemiyorum
- konuşacak birine ihtiyacım var
- beni bi dinle
- soru sorma da dinle
- konuşabilir miyiz
- bir şey anlatabilir miyim
- biraz dertleşelim
- anlatmam lazım

share_success:
- işe yaradı
- konuştuk iyi geçti
- barıştık
- aramız çok daha iyi
- denedim beni dinledi
- çok güzel bir akşam geçirdik
- özür diledi düzeldik
- nişanlandık
- yaptım ve iyi geldi
- dün çok güzel konuştuk
- müjde hallettik
- beklediğimden iyi geçti
- onunla çok mutluyum
- bir haftadır hiç kavga etmedik
- iyi geçti
- her şey yolunda
- sonunda söyledim anlayışla karşıladı
- fena geçmedi
- güzeldi aslında
- çok iyi geçti
- çok anlayışlıydı
- kabul etti

ask_advice:
- ne yapmalıyım
- napmalıyım
- ne önerirsin
- yardım et
- bunu nasıl düzeltirim
- ne yapabilirim
- bir tavsiye ver
- sen olsan ne yapardın
- nasıl baş ederim
- peki şimdi ne olacak
- nereden başlayayım
- napıcam ben
- ne yapayım
- nasıl çözeriz
- tavsiyeye ihtiyacım var
- bir fikrin var mı
- akıl ver
- tamam da nasıl
- sence napayım
- önerin var mı
- ilişkim için yardım lazım

ask_script:
- ne demeliyim
- nasıl söylerim
- konuyu nasıl açarım
- ona ne diyeyim
- nasıl anlatırım
- ne yazayım
- bana bir mesaj yazar mısın
- nasıl ifade edeyim
- konuşmaya nasıl başlarım
- örnek cümle ver
- kavga çıkmadan nasıl söylerim
- tam olarak ne diyeceğim
- başka nasıl söylenir
- nasıl desem

ask_alternative:
- başka
- başka bir fikir
- başka ne deneyebilirim
- bir tane daha
- başka önerin var mı
- farklı bir şey söyle
- başka yolu yok mu
- daha fazla öneri
- başka ne var
- daha kolay bir şey
- biraz daha anlat
- alternatif var mı
- daha
- başka var mı
- kolay bir şey söyle
- sıradaki

ask_what_if:
- ya savunmaya geçerse
- ya kızarsa
- ya işe yaramazsa
- ya hayır derse
- peki susarsa
- ya ağlarsa
- ya dalga geçerse
- ya kavga çıkarsa
- ya hiçbir şey değişmezse
- ya umursamazsa
- kesin savunmaya geçer
- kesin sinirlenir
- ya yanlış anlarsa
- ya yine trip atarsa
- dinlemezse ne olacak

ask_explanation:
- neden böyle oluyor
- neden böyle yapıyor
- niye böyle hissediyorum
- bu ne anlama geliyor
- niye böyle biri
- sebebi ne
- açıklar mısın
- neden
- anlamama yardım et
- nereden kaynaklanıyor
- neden hep aynı şeyi yapıyoruz
- bunun ne faydası olacak
- altında ne yatıyor
- ben neden böyleyim
- niye ki

ask_clarification:
- ne demek istedin
- anlamadım
- nasıl yani
- ne
- efendim
- ne diyorsun anlamadım
- daha basit söyler misin
- yani
- soruyu anlamadım
- ne gibi
- mesela

ask_normality:
- bu normal mi
- yaygın bir şey mi
- başka çiftlerde de oluyor mu
- bir tek ben miyim
- garip mi
- herkes böyle mi
- bu sağlıklı mı
- böyle hissetmem normal mi
- abartıyor muyum
- red flag mi
- kötü bir şey mi
- fazla mı hassasım
- endişelenmeli miyim
- çok şey mi istiyorum
- normalmi sence

ask_verdict:
- kim haklı
- haksız mıyım
- benim suçum mu
- ayrılmalı mıyım
- ayrılalım mı sence
- beni seviyor mu
- bu ilişki yürür mü
- doğru kişi mi
- suç kimde
- evet mi hayır mı söyle
- haklı mıyım
- sence yalan mı söylüyor
- sence aldatıyor mu
- affetmeli miyim
- geri döner mi
- bitti mi sence
- sence ayrılayım mı

ask_results:
- sonuçlarım ne diyor
- cevaplarım benim hakkımda ne söylüyor
- sonuçlarımı göster
- testim nasıl çıktı
- testlerimden ne anladın
- son testimi anlat
- sonuçlarımı yorumla
- nasıl bir sevgiliyim
- puanım kaç
- testlerimi özetle
- benim hakkımda ne biliyorsun
- sonuçlarımız ne diyor
- onu ne kadar tanıyorum
- tahminlerim nasıldı

ask_comparison:
- nerelerde ayrışıyoruz
- nerede farklıyız
- ne kadar uyumluyuz
- cevaplarımızı karşılaştır
- neye farklı cevap verdik
- en büyük farkımız ne
- ne kadar benziyoruz
- uyum oranımız kaç
- uyumlu muyuz
- hangi sorularda farklı düşündük
- başka bir fark göster
- sevgilim ne cevap verdi
- onun cevaplarını göster
- hangi konularda farklı düşünüyoruz

ask_agreement:
- nerelerde anlaşıyoruz
- ortak noktalarımız ne
- neye aynı cevap verdik
- nerede aynı düşünüyoruz
- güçlü yanlarımız ne
- hangi konuda iyiyiz
- en çok hangi testte uyuştuk
- nerelerde hemfikiriz

ask_quiz_recommendation:
- hangi testi çözelim
- bir test öner
- bize quiz öner
- sırada ne oynayalım
- bununla ilgili test var mı
- bana test ver
- hangi testi yapayım
- bu akşam için eğlenceli bir test
- benim için test seç
- başka bir test

already_tried:
- bunu denedim
- zaten yaptım
- denedim olmadı
- daha önce yaptık
- yüz kere söyledim
- işe yaramadı
- zaten söyledim
- faydası olmadı
- her şeyi denedim
- yaptım hiçbir şey değişmedi
- kötü geçti
- denedim daha kötü oldu
- kaç kere denedim
- iyi geçmedi
- pek iyi değildi
- felaketti
- iyi karşılamadı

reject_advice:
- işe yaramaz
- bunu yapamam
- yapmak istemiyorum
- hayatta kabul etmez
- bana göre değil
- kötü fikir
- çok zor
- bunu asla söyleyemem
- daha kötü olur
- çok yapmacık
- söylemesi kolay
- neden hep ben yapıyorum
- buna hazır değilim
- gerçekçi değil
- bu fikri sevmedim
- olmaz o iş
- buna vaktimiz yok

correct_topic:
- onu demek istemedim
- yanlış anladın
- hayır konu o değil
- sorun bu değil
- alakası yok
- mesele o değil
- ben öyle demedim
- yanlış konu
- derdim bu değil
- ters anladın
- tam tersi
- ne alaka

change_topic:
- başka bir şey konuşalım
- yeni konu
- konuyu değiştirelim
- başka bir konu
- başka bir sorum var
- farklı bir derdim var
- bunu geçelim
- bunu konuşmak istemiyorum
- baştan başlayalım
- bir şey daha var
- boşver
- neyse

ask_identity:
- gerçek bir insan mısın
- bot musun
- sen kimsin
- yapay zeka mısın
- neler yapabilirsin
- psikolog musun
- adın ne
- nasıl çalışıyorsun
- chatgpt misin
- robot musun
- bana nasıl yardım edebilirsin
- sana ne sorabilirim

ask_privacy:
- sevgilim bunları görebilir mi
- bu konuşma gizli mi
- ona söyler misin
- bunları kim okuyor
- aramızda kalır mı
- yazdıklarımı görüyor mu
- mesajlarım kaydediliyor mu
- bu sohbeti nasıl silerim
- sevgilim sana ne anlattı
- o da seninle konuşuyor mu

complain:
- işe yaramazsın
- hiç yardımcı olmuyorsun
- beni dinlemiyorsun
- aynı şeyi tekrarlıyorsun
- aptal bot
- çok genel konuşuyorsun
- parama yazık
- bunu zaten sordun
- beni anlamıyorsun
- saçmalama
- robot gibi konuşuyorsun
- soru sorup durma
- sus artık
- soruma cevap vermedin
- boş yapma
- berbat tavsiye
- salak mısın

ask_professional_advice:
- psikoloğa gitmeli miyim
- çift terapisine ihtiyacımız var mı
- sevgilim narsist mi
- depresyonda mıyım
- hangi ilacı kullanayım
- bana teşhis koyar mısın
- avukat tutmalı mıyım
- yasal haklarım neler
- bipolar olabilir mi
- terapist nasıl bulurum
- antidepresanı bırakayım mı
- ne kadar nafaka alırım
- terapi işe yarar mı
- hamile olabilir miyim

off_topic:
- hava nasıl
- fıkra anlat
- maç kaç kaç bitti
- ödevimi yap
- 2+2 kaç
- makarna tarifi
- fransanın başkenti neresi
- python kodu yaz
- saat kaç
- dolar ne olur
- seçimi kim kazanır
- bilgisayarım açılmıyor
- bunu ingilizceye çevir
- nasıl kilo veririm
- hangi telefonu alayım
- şarkı söyle
- arabadan ses geliyor
- pizza sever misin
- hangi takımı tutuyorsun
- son haberler
- uçak bileti bul
- bitcoin alayım mı

elaborate:
- geçen yıl başladı
- genelde akşamları
- üç aydır
- beş yıldır birlikteyiz
- çekip gidiyor
- abartıyorsun diyor
- genelde işten sonra
- neredeyse her gün
- ikisi de
- yorgunken
- susuyorum
- birlikte yaşıyoruz
- yoğunum diyor
- geçen hafta söyledim
- daha çok ben
- daha çok o
- bana sormaması
- bebekten beri
- başta böyle değildi
- savunmaya geçiyor
- hafta sonları
- ufak şeyler
- sonunda ben özür diliyorum
- değişeceğine söz verdi
- çünkü onu üzmek istemiyorum
- birlikte daha çok vakit
- dün gece
- yarın yemekten sonra
- fark etmesini istiyorum
- ikimiz de
- umursamıyor
- evet ama sadece stresliyken
- hayır hep konuyu değiştiriyor
- onu hala seviyorum
- iki çocuğumuz var
- bir sarılsa yeter
- genelde alttan alıyorum
- çok çalışıyor
- ona göre sorun yok
- değerli hissetmek
- bir şey yok dedi
- kimseye anlatmadım
- ben
- o
- ikimiz
- bu akşam
- yarın
- hafta sonu
- geçen ay
- iki hafta önce
- iş
- daha çok para
- her şey
- pek bir şey yok
- bazen
- çok
- hep
- sevgilim
- annesi
