id: sexual_desire_mismatch
quiz_slugs:
- romance
- communication
trait_tags:
- expressiveness
- reassurance

en:
  name: Different sex drives
  keywords:
  - sex drive
  - libido
  - sexless
  - never wants sex
  - wants sex more
  - not in the mood
  - no sex
  - initiate
  - rejects me in bed
  - lost interest in sex
  - havent had sex
  - desire
  - dead bedroom
  - how often
  examples:
  - sexless marriage
  - mismatched libidos
  - dead bedroom
  - we never have sex
  - my wife is never in the mood
  - my boyfriend wants sex every day and I don't
  - I'm always the one who initiates and I get turned down
  - my husband hasn't wanted to sleep with me in months
  - my sex drive has disappeared
  - my gf has a much higher libido than me
  - I feel rejected and undesired in bed
  - we've only been intimate twice this year
  - how often do other couples have sex
  - since the baby I have zero desire
  - my fiancé is always too tired for sex
  - I feel guilty for saying not tonight so often
  - our sex life has dried up
  - I love him but I don't want sex any more
  - she says she could happily never make love again
  - once a month isn't enough for me
  - how do I tell my partner I want more sex
  - the pill has flattened my libido and he's frustrated
  - he doesn't seem sexually attracted to me now
  - I'm sexually frustrated in my relationship
  - should we schedule sex
  - we used to do it all the time and now hardly ever
  - she makes excuses whenever I try to start something in bed
  - my husband doesn't want sex
  - I want sex more often than my wife does
  - I have no sex drive and my boyfriend is upset
  - we haven't had sex in a year
  - she always rejects me when I initiate
  - he wants it all the time and I can't keep up
  - there's no intimacy in the bedroom any more
  - why has my girlfriend lost interest in sex
  - our sex drives don't match
  - I'm never in the mood lately
  - low libido is hurting our marriage
  - we rarely make love
  - lack of sex is getting me down
  - my fiancé never initiates
  - how do I get my desire back
  - sex feels like a chore I keep avoiding
  - My wife and I have been married for twelve years and have sex perhaps three times a year. I have stopped initiating because the rejection hurts too much. She says she loves me and just doesn't think about it. I miss being wanted.
  - I am 27 and my boyfriend has a much lower sex drive than I do. Everyone says men always want it, so I feel unattractive when he rolls over and goes to sleep. Everything else between us is great.
  - My husband would like sex most nights and I would be content with twice a month. He is never pushy but I can see he is disappointed, and now I avoid cuddling in case it leads somewhere. How do we meet in the middle?
  - When we first got together my girlfriend and I couldn't keep our hands off each other. Since she started antidepressants her interest in sex has vanished, and it has been eight months. I don't want to pressure her but I have needs too.
  - I am getting married next year and I have lost all desire for sex. I find my fiancé handsome and I enjoy it once in a while, but I never crave it. He wants it far more frequently than I do.
  - My husband hasn't touched me in a year. He says he's tired. I feel undesirable. Why doesn't he want to have sex with me?
  - I love my wife but I have no desire for sex since the baby and she feels rejected. How do I get it back?
  - He wants it every day and sulks when I don't. How do we find a balance?
  - We used to be intimate all the time and now it's once every few months, and only if I start it.
  - My wife and I have sex perhaps three times a year. She says she loves me but is never in the mood. I feel rejected.
  - I want sex far more often than my boyfriend does. I always initiate and he says he is tired. Is he not attracted to me?
  - Since having children I have no sex drive and my husband is frustrated. I love him but I could go without forever.
  - We have not been intimate in over a year. He would rather watch porn than touch me. Can a sexless marriage last?
  - My girlfriend wants it every day and I can't keep up. She takes it personally when I say no.
  reflections:
  - A gap in desire can feel lonely from either side of it.
  - This is tender ground, because it so easily gets tangled up with feeling wanted.
  - Wanting more or wanting less doesn’t make either of you the problem.
  - Once sex becomes a sore subject, even a simple cuddle can feel loaded.
  - Love and desire don’t always rise and fall together.
  questions:
  - text: Which of you tends to want sex more often?
    quick_replies:
    - text: I do
      cues: [me]
      response: Hearing no often can feel like being unwanted, even when that isn’t what’s meant.
    - text: My partner does
      cues: [partner]
      response: Feeling expected to want it tends to push desire further away. You never owe it.
  - text: Has it always been this way between you?
    quick_replies:
    - text: More or less
      cues: [from_start]
      act: affirm
      response: Then it’s a difference to work with, and neither of you is broken.
    - text: It has changed
      cues: [changed]
      act: deny
      response: Stress, sleep, health and medication can all do that, so it may not be about attraction.
  - text: Can you talk about it outside the bedroom?
    quick_replies:
    - text: A little
      cues: [partly]
      act: affirm
      response: That’s a good start. Those talks go best with nothing at stake that night.
    - text: We avoid it
      cues: [withdrawal]
      act: deny
      response: Then you’re each guessing what the other feels, and probably guessing worse.
  - text: Is there still affection that isn’t expected to lead anywhere?
    quick_replies:
    - text: Yes, there is
      cues: [touch]
      act: affirm
      response: That keeps you close while you work out the rest.
    - text: Not much
      cues: [denial]
      act: deny
      response: When every touch becomes a question, both people stop reaching.
  - text: What would you most like to feel again?
    quick_replies:
    - text: Wanted
      cues: [wanted]
      response: There are many ways to be shown that, and it’s worth telling them this is the heart of it.
    - text: Relaxed about it
      cues: [fine]
      response: Taking the pressure off is often what lets desire return.
  steps:
  - Talk about it in daylight, well away from bed. Each name one thing that helps you feel in the mood and one that switches it off.
  - Agree on two weeks of affection that won’t lead to sex. It lets you both enjoy touch without wondering what comes next.
  - Work out together a kind way to invite and a kind way to decline. A no should always be easy to say.
  - If desire changed sharply, look at sleep, stress and any new medication. A doctor can check for physical causes.
  scripts:
  - I miss feeling easy with each other about sex, and I’d like to hear how it is for you.
  - Wanting it at different times doesn’t change how much I love you.
  - What kind of closeness would feel good to you at the moment, with no expectations?
  explanation: Some people feel desire out of the blue, while others feel it only once they’re relaxed and close. The more one asks and the other declines, the more pressure builds for both.
  normality: Very few couples want sex equally all the time, and there’s no correct amount. What matters is that you can talk about it and that every yes is freely given.

tr:
  name: Cinsel istek farkı
  keywords:
  - cinsel isteksizlik
  - libido
  - cinsel istek
  - seks istemiyor
  - birlikte olmak istemiyor
  - sürekli seks istiyor
  - aylardır birlikte olmuyoruz
  - yatakta reddediyor
  - isteğim yok
  - sevişmiyoruz
  - cinsel hayatımız bitti
  examples:
  - kocamla ne zamandır birlikte olmuyoruz
  - karım benimle birlikte olmuyor aylar oldu
  - cinsel isteksizlik
  - hiç sevişmiyoruz
  - libidom cok dusuk
  - cinsel hayatımız bitti
  - karım hiç birlikte olmak istemiyor
  - sevgilim her gün seks istiyor ben o kadar istemiyorum
  - hep ben baslatiyorum hep reddediliyorum
  - kocam aylardır yatakta bana yanaşmıyor
  - cinsel isteğim tamamen kayboldu
  - kız arkadaşımın libidosu benden çok yüksek
  - arzulanmadigimi hissediyorum
  - bu yıl toplam iki kere ilişkiye girdik
  - çiftler haftada kaç kez birlikte olur
  - dogumdan sonra canim hic seks istemiyor
  - eşim hep yorgunum başım ağrıyor deyip yatıyor
  - bu gece olmaz demekten suçluluk duyuyorum
  - yatakta kardeş gibi olduk
  - onu seviyorum ama sevismek icimden gelmiyo
  - ayda bir bana yetmiyor
  - daha sık sevişmek istediğimi nasıl söylerim
  - ilaca basladigimdan beri istegim yok esim bozuluyor
  - nişanlım beni cinsel olarak arzulamıyor sanki
  - manitam sürekli istiyo yetişemiyorum
  - eskiden her gun yapardik simdi aylarca yok
  - yatağa girince sırtını dönüp uyuyor
  - cinsellik sıklığı konusunda anlaşamıyoruz
  - karimla alti aydir cinsellik yok
  - kocamın isteği çok fazla benimki az
  - sekssiz evlilik yürür mü
  - erkek arkadaşım sekse hiç hevesli değil
  - ne zaman yaklassam bahane buluyo yatakta
  - cinsel isteklerimiz hiç denk gelmiyor
  - sex hayatimiz yok denecek kadar az
  - kocam cinsellik istemiyor
  - karımdan daha sık seks istiyorum
  - hic cinsel istegim yok sevgilim uzuluyor
  - bir yıldır birlikte olmadık
  - ne zaman sevişmek istesem reddediyor
  - her gece istiyor ben istemiyorum
  - yatak hayatımız kalmadı
  - kız arkadaşım seksten neden soğudu
  - libidolarimiz uyusmuyor
  - son zamanlarda hiç sevişesim yok
  - isteksizlik evliliğimizi bozuyor
  - cok nadir iliskiye giriyoruz
  - cinsellik olmaması moralimi bozuyor
  - eşim cinselliği hiç başlatmıyor
  - cinsel istegimi nasil geri kazanirim
  - seks görev gibi geliyor kaçıyorum
  - kaç aydır birlikte olmadık hiç istemiyor
  - eşim benimle yatmak istemiyor
  reflections:
  - İstekler denk düşmeyince iki taraf da kendini yalnız hissedebiliyor.
  - Bu hassas bir konu, çünkü kolayca “beni istiyor mu” sorusuna dönüşüyor.
  - Daha çok ya da daha az istemek ikinizden birini sorunlu yapmaz.
  - Cinsellik gergin bir konu olunca basit bir sarılma bile başka anlamlar yüklenebiliyor.
  - Sevgiyle istek her zaman birlikte artıp azalmıyor.
  questions:
  - text: Daha sık isteyen hanginiz?
    quick_replies:
    - text: Ben
      cues: [me]
      response: Sık sık hayır duymak, kastedilen bu olmasa da istenmiyormuş gibi hissettirir.
    - text: O
      cues: [partner]
      response: İstemen beklendikçe istek daha da uzaklaşır. Bunu kimseye borçlu değilsin.
  - text: Hep böyle miydi, yoksa sonradan mı değişti?
    quick_replies:
    - text: Hep böyleydi
      cues: [from_start]
      act: affirm
      response: O zaman bu, birlikte yönetilecek bir fark; ikinizde de bir bozukluk yok.
    - text: Sonradan değişti
      cues: [changed]
      act: deny
      response: Stres, uyku, sağlık ve ilaçlar buna yol açabilir; mesele çekim olmayabilir.
  - text: Bunu yatak odasının dışında konuşabiliyor musunuz?
    quick_replies:
    - text: Biraz
      cues: [partly]
      act: affirm
      response: İyi bir başlangıç. Bu konuşmalar ortada bir beklenti yokken daha iyi gider.
    - text: Konuyu açmıyoruz
      cues: [withdrawal]
      act: deny
      response: O zaman ikiniz de ötekinin hissini tahmin ediyorsunuz, muhtemelen de kötüye yorarak.
  - text: Devamı beklenmeden sarılıp yakınlaştığınız oluyor mu?
    quick_replies:
    - text: Evet, oluyor
      cues: [touch]
      act: affirm
      response: Gerisini çözerken sizi yakın tutan bu.
    - text: Pek olmuyor
      cues: [denial]
      act: deny
      response: Her dokunuş bir soruya dönüşünce iki taraf da uzanmayı bırakır.
  - text: En çok neyi yeniden hissetmek isterdin?
    quick_replies:
    - text: Arzulandığımı
      cues: [wanted]
      response: Bunu hissettirmenin pek çok yolu var; asıl meselenin bu olduğunu söylemeye değer.
    - text: Rahat olmayı
      cues: [fine]
      response: İsteği geri getiren çoğu zaman baskının kalkmasıdır.
  steps:
  - Konuyu gündüz, yataktan uzakta konuşun. İkiniz de isteğinizi artıran ve kaçıran birer şey söyleyin.
  - İki hafta boyunca sarılmaların cinselliğe varmayacağı konusunda anlaşın. Böylece devamını düşünmeden yakınlaşabilirsiniz.
  - Teklif etmenin de geri çevirmenin de kırmayan bir yolunu birlikte bulun. Hayır demek her zaman kolay olmalı.
  - İstek birden değiştiyse uykuya, strese ve yeni başlanan ilaçlara bakın. Bedensel bir neden olup olmadığını doktor değerlendirebilir.
  scripts:
  - Bu konuda birbirimizin yanında rahat olalım istiyorum; senin için nasıl, anlatır mısın?
  - Aynı anda istemememiz seni ne kadar sevdiğimi değiştirmiyor.
  - Hiçbir beklenti olmadan soruyorum, bu aralar nasıl bir yakınlık sana iyi gelir?
  explanation: Kiminde istek kendiliğinden doğar, kiminde ancak rahatlayıp yakınlaşınca. Biri istedikçe öteki geri çekilirse baskı iki taraf için de artar.
  normality: İsteği her zaman denk olan çift çok azdır ve doğru bir sıklık yoktur. Önemli olan konuşabilmeniz ve her evetin gönülden gelmesi.
