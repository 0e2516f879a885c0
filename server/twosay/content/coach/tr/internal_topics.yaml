# Topics that the dialogue selects itself. "general" also continues any topic whose own lines are used up.

- id: general
  name: Başka bir şey
  reflections:
  - Bu bir süredir aklını kurcalıyor gibi.
  - Yazacak kadar önemsediysen üzerinde durmaya da değer.
  - İnsan içinde durduğu şeyi net görmekte zorlanıyor.
  - Bunu gerçekten düşünüyorsun; bu da bir özen göstergesi.
  - Burada birden fazla duygu aynı anda doğru olabilir.
  - Hepsini bir kerede çözmen gerekmiyor.
  questions:
  - text: Seni en çok hangi kısmı rahatsız ediyor?
    quick_replies:
    - text: Olayın kendisi
      response: O zaman yalnızca o olayı netleştirip gerisini şimdilik kenara koymak iyi olur.
    - text: Sonraki tavrı
      response: Demek tavır, olaydan çok acıtmış. O kısım hâlâ onarılabilir.
  - text: Bu bir kerelik mi, yoksa dönüp dolaşıp geliyor mu?
    quick_replies:
    - text: Bir kerelik
      cues: [once]
      response: Tek bir an acıtabilir ama her şeyi tanımlamaz.
    - text: Hep tekrarlıyor
      cues: [often]
      response: Tekrarlayan şeylerin altında genelde karşılanmamış bir ihtiyaç olur.
  - text: Şu an en çok neye ihtiyacın var?
    quick_replies:
    - text: Anlaşılmaya
      cues: [heard]
      response: O zaman çözümden önce duyulmak geliyor; tam olarak bunu isteyebilirsin.
    - text: Bir şeylerin değişmesine
      cues: [change]
      response: O zaman bir haftada fark edilecek kadar küçük bir değişiklik seçmek iyi olur.
  - text: Bunun seni ne kadar etkilediğini biliyor mu?
    quick_replies:
    - text: Evet, söyledim
      cues: [spoke_up]
      act: affirm
      response: Demek söylenmiş; eksik olan, hissedebileceğin bir karşılık.
    - text: Pek bilmiyor
      cues: [kept_quiet]
      act: deny
      response: O zaman senin yaşadığının çok daha küçük bir hâlini görüyor olabilir.
  - text: Kısa süreliğine de olsa ne zaman biraz düzeliyor?
    quick_replies:
    - text: Baş başa kalınca
      cues: [fun]
      response: Demek yer açılınca aranızdaki bağ hâlâ orada.
    - text: Neredeyse hiç
      cues: [denial]
      response: Bu yıpratıcı. Kendine bakman bu yüzden daha da önemli.
  - text: Yaslanabileceğin başka kim var?
    quick_replies:
    - text: Arkadaşlarım, ailem
      cues: [support]
      response: Güzel. Yalnızca yanında durarak bile olsa yardım etmelerine izin ver.
    - text: Pek kimse yok
      cues: [nobody]
      act: deny
      response: Bu her şeyi ağırlaştırır. Bilen tek bir kişi bile yükünü hafifletir.
  steps:
  - 'Üç satır yaz: ne oldu, ne hissettin, bunun yerine ne isterdin. Yüksek sesle söyleyeceğin, üçüncü satır.'
  - 'Acelesiz bir on dakika iste. Sırayla gidin: biri anlatsın, öteki yalnızca duyduğunu tekrar etsin.'
  - Bir hafta boyunca ne zaman iyi, ne zaman kötü olduğunu not et. Somut örnekleri konuşmak daha kolaydır.
  - İkinizin de iyiliğini isteyen bir arkadaşınla konuş ve kendi ağzından çıkanlara kulak ver.
  - Bu hafta yalnızca sana iyi gelen bir şey yap. İnsan dinlenince sorunlar da başka görünüyor.
  scripts:
  - Aklımda bir şey var, seninle paylaşmak istiyorum. Şimdi uygun mu?
  - Çözmeni beklemiyorum. Sadece benim için nasıl olduğunu anlamanı istiyorum.
  - Bu senin tarafından nasıl görünüyor? Gerçekten merak ediyorum.
  explanation: 'Tekrarlayan kırgınlıkların çoğu birkaç soruya çıkar: senin için önemli miyim, sana güvenebilir miyim, yanında kendim olabilir miyim? Görünen konu çoğu zaman bunlardan birinin yerini tutar.'
  normality: Her ilişkide içe sinmeyen şeyler olur. Asıl ölçü, bunları açtığında ciddiye alınıp alınmadığın.

- id: mismatch
  name: Farklı bir cevap
  reflections:
  - Farklı cevap ikinizin de kusuru değil. Artık bildiğiniz bir şey.
  - İki kişi aynı kartı okuyup bambaşka sahneler hayal edebilir.
  - Bir farkla testte karşılaşmak, hayatın ortasında karşılaşmaktan kolaydır.
  questions:
  - text: Cevabı seni şaşırttı mı?
    quick_replies:
    - text: Evet, şaşırttı
      cues: [affirmation]
      act: affirm
      response: Demek yeni bir şey öğrendin; arkasında büyük ihtimalle bir hikâye var.
    - text: Hayır, bekliyordum
      cues: [denial]
      act: deny
      response: Demek tanıdık bir fark; test de konuyu açmak için yumuşak bir bahane.
  - text: Bu konu gerçek hayatta aranızda hiç geçti mi?
    quick_replies:
    - text: Evet, geçti
      cues: [often, tense]
      act: affirm
      response: O zaman test, ikinizin de sezdiği bir şeyin adını koymuş.
    - text: Şimdiye kadar hayır
      cues: [kept_quiet]
      act: deny
      response: O zaman ortada bir şey yokken rahatça konuşabilirsiniz.
  - text: Bu senin için ne kadar önemli?
    quick_replies:
    - text: Çok önemli
      cues: [affirmation]
      response: O zaman bunu açıkça söyle. O, yalnızca oyundaki bir kart sanıyor olabilir.
    - text: Pek değil
      cues: [denial]
      act: deny
      response: O zaman yalnızca merakla yaklaşabilirsin.
  - text: Neden öyle cevap verdiğini tahmin edebiliyor musun?
    quick_replies:
    - text: Sanırım evet
      cues: [affirmation]
      act: affirm
      response: Tahminine çok tutunma; bakalım o da aynı şekilde anlatacak mı.
    - text: Hiç fikrim yok
      cues: [unsure]
      act: unsure
      response: Gerçekten bilmediğine göre sormak için güzel bir soru.
  - text: Bu konuda anlaşmanız mı gerekiyor, birbirinizi anlamanız yeter mi?
    quick_replies:
    - text: Anlaşmamız gerek
      response: O zaman aynı fikri değil, ikinizin de razı olacağı bir düzeni hedefleyin.
    - text: Anlamak yeter
      cues: [heard]
      response: Bu baskıyı azaltır. Pek çok farkın bilinmesi yeterlidir.
  steps:
  - Kartı okurken gözünüzde canlanan sahneyi birbirinize anlatın. Belki de farklı sorulara cevap verdiniz.
  - Konunun önemine ikiniz de 1 ile 10 arasında puan verin. Puanlar uzaksa daha çok önemseyene doğru esneyin.
  - Biriniz cevabını değiştirene kadar sahnenin ayrıntılarını tek tek değiştirin. Asıl çizgi oradadır.
  scripts:
  - O soruya farklı cevap vermişiz. Senin gözünde ne canlanmıştı?
  - Fikrini değiştirmeye çalışmıyorum. Sadece sende bunun nereden geldiğini merak ediyorum.
  explanation: Böyle cevaplar çoğunlukla evde görülenlerden ve önceki ilişkilerden gelir. Yalnızca iki seçenek olunca küçük bir fark büyük de görünebilir.
  normality: Çok normal. Hiçbir çift her şeyde aynı düşünmez; farkların sayısından çok nasıl konuşulduğu önemlidir.

- id: guess
  name: Bir tahmin
  reflections:
  - Tutmayan bir tahmin, birbirinizi tanımadığınızı göstermez. İnsan değişmeye devam ediyor.
  - Boşlukları çoğu zaman kendi seçeceğimiz cevapla doldururuz.
  questions:
  - text: Bunu daha önce hiç konuşmuş muydunuz?
    quick_replies:
    - text: Evet, konuştuk
      cues: [spoke_up]
      act: affirm
      response: O zamandan beri fikirlerin değişip değişmediğine bakmaya değer.
    - text: Hayır, hiç
      cues: [kept_quiet]
      act: deny
      response: Demek elde pek ipucu yoktu; şimdi konuşmak için bir neden var.
  - text: Bu senin için bir şeyi değiştiriyor mu?
    quick_replies:
    - text: Biraz
      cues: [partly]
      act: affirm
      response: Henüz küçükken söylemeye değer.
    - text: Hayır, sadece merak
      cues: [denial]
      act: deny
      response: Bu konuya en çok merak yakışır.
  steps:
  - 'Hikâyeleri değiş tokuş edin: biri tahminini, öteki gerçek cevabını anlatsın.'
  - Aynı testi rolleri değiştirerek çözün ve sizi nelerin şaşırttığını karşılaştırın.
  scripts:
  - O soru bende merak uyandırdı. İkimiz ne düşünmüşüz, karşılaştıralım mı?
  explanation: Çiftler çoğu zaman aynı düşündüklerini varsayar; tahminler de tahmin edenin kendi görüşüne kayar. Tutmayanlar, öğrenecek şeyin nerede olduğunu gösterir.
  normality: Çok normal. Onlarca yıldır birlikte olanlar bile pek çok tahminde yanılır.

- id: abuse
  name: Güvende kalmak
  reflections:
  - Olanlar onun seçimi. Söylediğin ya da yaptığın hiçbir şey bunu senin suçun yapmaz.
  - Sevgiyi, korkuyu ve şüpheyi bir arada hissetmek çok yaygın. Bu, yaşadığını daha az gerçek yapmaz.
  - Sürekli birinin ruh hâlini kollamak insanı tüketir.
  - Bununla baş etmenin yollarını bulmuşsun; bu güç ister.
  - En yakınındaki insanın yanında güvende hissetmeyi hak ediyorsun.
  - Yardım istemek için yaşadığının adından emin olman gerekmiyor.
  questions:
  - text: Olanları güvendiğin biri biliyor mu?
    quick_replies:
    - text: Evet, bilen var
      cues: [support]
      act: affirm
      response: Buna sevindim. O kişiyi yakınında tut, bir şey değişirse haber ver.
    - text: Kimse bilmiyor
      cues: [nobody]
      act: deny
      response: O zaman burada anlatman büyük bir adım. Susmak çok yaygın ve utanılacak bir şey değil.
  - text: Giderek ağırlaşıyor ya da sıklaşıyor mu?
    quick_replies:
    - text: Evet, artıyor
      cues: [worse]
      act: affirm
      response: Lütfen bunu ciddiye al ve yakında bir destek hattını ara. Boğaz sıkma, silah ya da ölüm tehdidi acil tehlike demektir.
    - text: Aşağı yukarı aynı
      cues: [same]
      act: deny
      response: Yardım istemen için daha kötüye gitmesi gerekmiyor.
  - text: Gerekirse hemen gidebileceğin bir yer var mı?
    quick_replies:
    - text: Evet, var
      cues: [support]
      act: affirm
      response: Güzel. Oraya gündüz ve gece nasıl ulaşacağını önceden düşün.
    - text: Hayır, yok
      cues: [denial]
      act: deny
      response: Destek hattı, paran olmasa bile senin için güvenli bir yer arayabilir.
  - text: Telefonunu kontrol edilmeden kullanabiliyor musun?
    quick_replies:
    - text: Evet
      act: affirm
      response: Güzel. Yardıma gizlice ulaşabileceğin bir yolun var.
    - text: Her zaman değil
      act: deny
      response: O zaman bitirince bu sohbeti sil, aramalar için de başkasının telefonunu kullan.
  steps:
  - Yalnızken bir şiddet destek hattını ara. Ayrılmaya karar vermiş olman gerekmiyor. Numara yukarıdaki yardım bağlantısında.
  - Güvendiğin bir kişiye anlat ve “benim için polisi ara” anlamına gelen bir şifre belirleyin.
  - Kimliğini, biraz parayı, anahtarını ve ilaçlarını hemen alabileceğin bir yerde tut ya da kopyalarını birine bırak.
  - Tarihleri ve olanları onun ulaşamayacağı bir yerde, örneğin bir arkadaşında ya da doktorunda kayıt altına al.
  scripts: []
  explanation: Şiddetin amacı kontroldür. Stres, içki ya da kıskançlık bahane edilebilir ama nedeni onlar değil, sen de değilsin. Aradaki iyi dönemler çoğu zaman döngünün parçasıdır.
  normality: Pek çok insanın başına geliyor ama sıradan bir ilişki sorunu değil ve abartmıyorsun. İncitilmeyi, kontrol edilmeyi ya da korkmayı kabullenmek zorunda değilsin.
