id: healthy_relationship
quiz_slugs:
- communication
- effort
trait_tags:
- attentiveness
- expressiveness
- playfulness

en:
  name: Growing stronger together
  keywords:
  - healthy relationship
  - stronger
  - improve our relationship
  - better partner
  - keep it strong
  - make it last
  - good habits
  - things are good
  - grow together
  - relationship tips
  - happy together
  - secret to
  - closer
  examples:
  - healthy relationship tips
  - making love last
  - strengthen our bond
  - green flags
  - how can I be a better husband
  - what does a healthy relationship look like
  - things are great with my girlfriend and I want to keep it that way
  - what habits do happy couples have
  - I want to be a good partner to my boyfriend
  - my fiancé and I want to start marriage on the right foot
  - what's the secret to a long happy marriage
  - how do we keep growing as a couple
  - nothing is wrong, we just want to improve
  - is it ok that we never argue
  - how do I know if our relationship is good
  - ideas for a weekly relationship check in
  - my wife and I are happy and want to stay that way
  - any advice for newlyweds
  - what questions can we ask to know each other better
  - what matters most in a relationship
  - how do I make my gf happy
  - this is my first serious relationship and I want to do it well
  - how do we avoid getting complacent
  - what are red flags and what's normal
  - we want to set some couple goals
  - how can we become an even better team
  - is it normal for love to feel calm and easy
  - how can we improve our relationship
  - I want a stronger relationship with my wife
  - what makes a good marriage
  - tips for a happy relationship
  - how do I be a better girlfriend
  - we're doing well and want to keep it healthy
  - what are the keys to lasting love
  - how do we keep our relationship strong
  - is my relationship healthy
  - I'd like to be a better boyfriend
  - what do successful couples do differently
  - we're happy, what could we work on
  - good habits for couples
  - how can my husband and I deepen our bond
  - general relationship advice please
  - how do my fiancée and I build something that lasts
  - My girlfriend and I have been together for a year and it is the happiest I have ever been. There is no problem to solve. I would just like to know what we can do now to build a strong foundation for the long run.
  - We are getting married in June and neither of us grew up around a good marriage. We get on really well and want to learn what healthy couples actually do day to day, so that we can start good habits early.
  - My husband and I have just celebrated ten years. We are content and still good friends, but we have watched several couples around us split up. What should we be doing to look after what we have?
  - I have a wonderful wife and I would like to be a better partner to her. She has not complained about anything. I simply want to keep learning and make sure that our relationship keeps thriving as we get older.
  - My boyfriend and I are kind to each other, laugh a lot and rarely disagree. It is so peaceful that I sometimes wonder if we are missing something. What are the signs that a relationship is solid and healthy?
  reflections:
  - It’s good to give a relationship attention without waiting for something to go wrong.
  - Being curious about how to love someone well is a strong place to start.
  - Good relationships are mostly built in very ordinary moments.
  - There’s no single model, so what counts is what works for you both.
  - Knowing what already goes right makes it easier to keep doing it.
  questions:
  - text: What already works well between you?
    quick_replies:
    - text: We talk easily
      cues: [talking]
      response: That’s the thing that makes every other thing fixable.
    - text: We have fun
      cues: [fun]
      response: Fun carries couples through more than it gets credit for.
  - text: What would you like a little more of?
    quick_replies:
    - text: Deeper conversations
      cues: [talking]
      response: Those mostly need one good question and no hurry.
    - text: New experiences
      cues: [fun]
      response: Doing something new lets you see each other fresh.
  - text: How often do you tell each other what you appreciate?
    quick_replies:
    - text: Most days
      cues: [often]
      act: affirm
      response: Keep that. It’s among the best habits a couple can have.
    - text: Not often enough
      cues: [partly]
      act: deny
      response: It’s easy to think it and forget to say it.
  - text: After a bad moment, how do you find your way back?
    quick_replies:
    - text: We talk it over
      cues: [talking]
      response: That keeps small things from piling up.
    - text: A joke or a hug
      cues: [fun, touch]
      response: That works well, as long as the big things still get words.
  - text: What would you love to be able to say about you two in ten years?
    quick_replies:
    - text: We’re still best friends
      response: Friendship is kept up in small daily ways, so you can start on that now.
    - text: We kept growing
      response: Then staying curious about each other is the habit to keep.
  steps:
  - 'Try a ten-minute weekly check-in: one thing you loved, one that was hard and one you need next week.'
  - Thank your partner for one specific thing each day this week, especially something you usually take as given.
  - Take a quiz together and pick one answer where you differ. Ask about the story behind it.
  - Choose one small ritual to protect, like a proper goodbye in the morning or a Sunday walk.
  scripts:
  - What’s something I do that makes you feel loved, so I can do more of it?
  - I really like who we are together, and I don’t say that enough.
  - Is there one small thing that would make next week better for you?
  explanation: Strong couples tend to respond to each other’s small bids for attention and to repair things soon after a slip. Those moments build goodwill for the harder times.
  normality: Healthy relationships still have dull weeks and disagreements. The good signs are feeling safe, respected and free to be yourself.

tr:
  name: İlişkiyi güçlendirmek
  keywords:
  - sağlıklı ilişki
  - güçlendirmek
  - ilişkimizi geliştirmek
  - daha iyi bir sevgili
  - mutlu ilişki
  - uzun ömürlü
  - sırrı
  - iyi gidiyor
  - daha da iyi
  - ilişki tavsiyesi
  - sorunumuz yok
  examples:
  - sağlıklı ilişki nasıl olur
  - iliskimizi guclendirmek istiyorum
  - mutlu evliliğin sırrı
  - ilişki tavsiyesi
  - nasıl daha iyi bir eş olurum
  - kız arkadaşımla her şey çok güzel böyle sürsün istiyorum
  - mutlu ciftlerin aliskanliklari neler
  - sevgilime iyi bir partner olmak istiyorum
  - nişanlımla evliliğe sağlam başlamak istiyoruz
  - uzun omurlu iliski icin ne yapmali
  - çift olarak nasıl gelişiriz
  - bi sorunumuz yok sadece daha iyi olsun istiyoruz
  - hic kavga etmememiz normal mi
  - ilişkimizin iyi gittiğini nasıl anlarım
  - haftalık ilişki sohbeti için fikir
  - karimla mutluyuz bunu korumak istiyorum
  - yeni evlilere ne önerirsin
  - birbirimizi daha iyi tanımak için ne sorabiliriz
  - bir iliskide en onemli sey ne
  - manitamı nasıl mutlu ederim
  - ilk ciddi ilişkim doğru yürütmek istiyorum
  - bagimizi nasil kuvvetlendiririz
  - green flag red flag nelerdir
  - çift olarak hedef koymak istiyoruz
  - kocamla daha iyi bi takim olmak istiyoruz
  - ilişkinin bu kadar huzurlu olması normal mi
  - sevgimizi yıllarca nasıl koruruz
  - iliskim saglikli mi
  - eşimle aramız iyi daha da iyi olsun
  - ideal ilişki nasıl olmalı
  - erkek arkadasimla cok iyiyiz nazar degmesin neye dikkat edelim
  - ilişkiyi beslemek için küçük öneriler
  - sağlam bir temel nasıl atılır ilişkide
  - ilişkimizi nasıl geliştirebiliriz
  - karımla daha güçlü bir ilişki istiyorum
  - iyi bir evlilik nasil olur
  - mutlu ilişki için ipuçları
  - nasıl daha iyi bir sevgili olurum
  - iyi gidiyoruz saglikli kalsin istiyoruz
  - kalıcı aşkın sırrı ne
  - ilişkimizi nasıl güçlü tutarız
  - saglikli iliskinin isaretleri neler
  - daha iyi bir koca olmak istiyorum
  - mutlu çiftler neyi farklı yapıyor
  - mutluyuz neyi daha iyi yapabiliriz
  - çiftler için iyi alışkanlıklar
  - kocamla bağımızı nasıl derinleştiririz
  - genel iliski onerisi istiyorum
  - nişanlımla uzun ömürlü bir ilişki kurmak istiyoruz
  reflections:
  - Bir şeylerin bozulmasını beklemeden ilişkiye özen göstermek çok güzel.
  - Birini nasıl daha iyi seveceğini merak etmek sağlam bir başlangıç.
  - İyi ilişkiler çoğunlukla çok sıradan anlarda kuruluyor.
  - Tek bir doğru model yok; önemli olan ikinize neyin iyi geldiği.
  - Neyin iyi gittiğini bilmek onu sürdürmeyi kolaylaştırır.
  questions:
  - text: Aranızda zaten iyi giden ne var?
    quick_replies:
    - text: Rahat konuşuyoruz
      cues: [talking]
      response: Diğer her şeyi çözülebilir kılan tam da bu.
    - text: Birlikte eğleniyoruz
      cues: [fun]
      response: Birlikte eğlenmek, çiftleri sanıldığından çok daha fazla taşır.
  - text: Neyin biraz daha fazla olmasını isterdin?
    quick_replies:
    - text: Derin sohbetlerin
      cues: [talking]
      response: Bunun için çoğu zaman iyi bir soru ve biraz vakit yeter.
    - text: Yeni deneyimlerin
      cues: [fun]
      response: Yeni bir şey yapmak, birbirinizi yeniden görmenizi sağlar.
  - text: Birbirinizde sevdiğiniz şeyleri ne sıklıkla söylüyorsunuz?
    quick_replies:
    - text: Çoğu gün
      cues: [often]
      act: affirm
      response: Bunu sürdürün. Bir çiftin en iyi alışkanlıklarından biri.
    - text: Yeterince değil
      cues: [partly]
      act: deny
      response: İnsan aklından geçiriyor ama söylemeyi unutuyor.
  - text: Tatsız bir andan sonra nasıl toparlanıyorsunuz?
    quick_replies:
    - text: Konuşarak
      cues: [talking]
      response: Bu, küçük şeylerin birikmesini önler.
    - text: Şakayla ya da sarılarak
      cues: [fun, touch]
      response: Büyük konular yine konuşulduğu sürece bu çok iyi işler.
  - text: On yıl sonra ikiniz için ne diyebilmek isterdin?
    quick_replies:
    - text: Hâlâ en iyi dostuz
      response: Dostluk küçük gündelik şeylerle sürer; bugünden başlayabilirsiniz.
    - text: Birlikte büyüdük
      response: O zaman korunacak alışkanlık, birbirinizi merak etmek.
  steps:
  - 'Haftada bir on dakika konuşun: hoşunuza giden bir şey, zor gelen bir şey ve gelecek hafta için bir istek.'
  - Bu hafta her gün somut bir şey için teşekkür et, özellikle de alıştığın için görmez olduklarına.
  - Birlikte bir test çözüp farklı yanıt verdiğiniz bir soruyu seçin. O yanıtın hikâyesini sorun.
  - 'Koruyacağınız küçük bir alışkanlık seçin: sabah sarılarak vedalaşmak ya da pazar yürüyüşü gibi.'
  scripts:
  - Ne yaptığımda sevildiğini hissediyorsun? Daha sık yapmak isterim.
  - Birlikteyken olduğumuz hâli çok seviyorum ve bunu yeterince söylemiyorum.
  - Önümüzdeki haftayı senin için güzelleştirecek küçük bir şey var mı?
  explanation: Güçlü çiftler birbirinin küçük ilgi çağrılarına karşılık verir, kırgınlığı da uzatmadan onarır. Bu anlar zor günler için iyi niyet biriktirir.
  normality: Sağlıklı ilişkilerde de sönük haftalar ve anlaşmazlıklar olur. İyi işaretler güvende hissetmen, saygı görmen ve kendin olabilmendir.
