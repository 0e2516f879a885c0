id: romance_affection
quiz_slugs:
- romance
- effort
trait_tags:
- gesture_scale
- expressiveness
- attentiveness

en:
  name: Romance and affection
  keywords:
  - romance
  - romantic
  - affection
  - affectionate
  - spark
  - cuddle
  - hugs
  - kisses
  - compliments
  - flowers
  - surprises
  - say i love you
  - boring routine
  - hold hands
  - anniversary
  - rut
  examples:
  - the spark is gone
  - he's not romantic
  - I want more affection
  - different love languages
  - my husband never hugs or kisses me any more
  - how do I bring the romance back
  - my wife doesn't like cuddling
  - my boyfriend never compliments me
  - I'd love flowers or a surprise once in a while
  - my gf says I'm not romantic enough
  - my fiancé won't hold hands in public
  - we're stuck in a boring routine
  - he rarely says I love you
  - what can I do for our anniversary
  - the honeymoon phase is over and I miss the butterflies
  - I need physical touch and she isn't touchy feely
  - he did nothing for valentine's day
  - how can I show my wife I love her
  - we don't flirt with each other like we used to
  - I want to plan a romantic surprise
  - she never says anything sweet
  - I'm starved of cuddles
  - he shows love by doing things but I need words
  - how do we rekindle the passion and excitement
  - I'm not naturally affectionate and want to learn
  - all I get is a peck on the cheek
  - I miss being wooed and made to feel special
  - my boyfriend isn't affectionate
  - there's no romance in our marriage
  - I wish my wife would hug me more
  - how do we get the spark back
  - my husband never does anything romantic
  - I want more kisses and cuddles
  - she doesn't show her love
  - romantic date ideas
  - our relationship has got boring
  - he never surprises me
  - how can I be more affectionate with my girlfriend
  - I miss compliments and sweet messages
  - what's a thoughtful gift for my fiancée
  - my love language is touch and his isn't
  - we've lost the passion
  - he never tells me I'm beautiful
  - When we were dating my husband left me notes and planned little surprises. Eight years on we get along fine, but there is no romance at all and our anniversary was a takeaway. How do we get the spark back?
  - I am a very tactile person and my girlfriend is not. I am not talking about sex, I just want hugs, hand holding and a cuddle on the sofa. She says she loves me but it doesn't occur to her.
  - My wife told me that she misses feeling special. I have never been good at gestures or saying soppy things, and my family never showed affection. I would like some ideas for being more romantic that won't feel fake.
  - My boyfriend's love language is acts of service and mine is words of affirmation. He will fix my bike but never tells me I look nice. I know he cares, yet I still long to hear it.
  - My fiancé and I have fallen into a rut where every week is the same. We are best friends, but the flirting and kissing have faded and it all feels a bit flat. I want some excitement and tenderness again.
  reflections:
  - Small signs of affection carry a lot, so you notice when they’re scarce.
  - Knowing there’s love and feeling it day to day aren’t quite the same.
  - Romance often gets crowded out by routine without anyone deciding it should.
  - People can love each other a great deal and show it in very different ways.
  - Wanting a bit more warmth and delight between you is a good thing to want.
  questions:
  - text: What would you most like more of between you?
    quick_replies:
    - text: Touch and kind words
      cues: [touch]
      response: Those take seconds, which makes them easy to forget and easy to bring back.
    - text: Dates and surprises
      cues: [gestures]
      response: That’s often about knowing you were thought of in advance.
  - text: Was there more of it earlier on?
    quick_replies:
    - text: Yes, much more
      cues: [changed]
      act: affirm
      response: So you both know how. It has just stopped being automatic.
    - text: It’s always been this way
      cues: [from_start]
      act: deny
      response: Then it’s more a difference in style than a fading of feeling.
  - text: How does your partner tend to show love?
    quick_replies:
    - text: By doing things
      cues: [practical_help]
      response: Then some love may be arriving in a form you don’t count.
    - text: With words or touch
      cues: [touch]
      response: So the warmth is there, and you can ask for more of what lands best.
  - text: Have you told each other what makes you feel loved?
    quick_replies:
    - text: Yes, we have
      cues: [spoke_up]
      act: affirm
      response: Then a specific reminder may do more than another big talk.
    - text: Not in so many words
      cues: [kept_quiet]
      act: deny
      response: Asking doesn’t spoil it. It gives them a way to get it right.
  - text: Think of a time you felt really cherished. What made it so?
    quick_replies:
    - text: The thought behind it
      cues: [gestures]
      response: So it needn’t be big, only personal.
    - text: Having their attention
      cues: [wanted]
      response: That costs nothing, and it’s a lovely thing to ask for.
  steps:
  - 'Each finish this sentence three ways: I feel loved when you... Swap lists and do one thing from theirs this week.'
  - Make one hello or goodbye a day last a little longer, with a proper hug or kiss if you’d both like that.
  - Recreate a small piece of an early date, such as the song, the meal or the walk.
  - Take turns planning something neither of you has tried. Keep it cheap and easy enough to really happen.
  scripts:
  - I love it when we’re affectionate, and I’d like more of that with you.
  - What’s one small thing I could do that would make you feel adored?
  - I miss flirting with you, so can I take you out this week?
  explanation: Early romance runs on novelty, and later it needs a little intention. People also tend to give love the way they like to receive it, so some of it goes unnoticed.
  normality: Yes, the early intensity settles for almost every couple. Warmth and playfulness can come back with small, regular gestures.

tr:
  name: Romantizm ve şefkat
  keywords:
  - romantik
  - romantizm
  - sarılmıyor
  - öpmüyor
  - iltifat
  - çiçek
  - sürpriz
  - seni seviyorum demiyor
  - heyecan
  - monoton
  - sevgisini göstermiyor
  - el ele
  - güzel söz
  - şefkat
  - yıldönümü
  - rutin
  examples:
  - heyecan kalmadı
  - hic romantik degil
  - sevgisini göstermiyor
  - sevgi dillerimiz farklı
  - kocam artık sarılmıyor öpmüyor
  - romantizmi nasıl geri getiririz
  - karim sarilmayi sevmiyor
  - sevgilim hiç iltifat etmiyor
  - arada bi çiçek bi sürpriz bekliyorum
  - kiz arkadasim romantik olmadigimi soyluyor
  - nişanlım dışarıda elimi tutmuyor
  - ilişkimiz monotonlaştı rutine bindi
  - seni seviyorum demiyor hic
  - yıldönümümüzde ne yapabilirim
  - cicim ayları bitti o heyecanı özlüyorum
  - ben temas seviyorum o mesafeli
  - sevgililer gününde hiçbir şey yapmadı
  - karıma sevgimi nasıl gösteririm
  - eskisi gibi cilvelesmiyoruz
  - romantik bir sürpriz hazırlamak istiyorum
  - ağzından tatlı bir söz duymuyorum
  - sefkat gormek istiyorum sacimi oksasin
  - sevgisini iş yaparak gösteriyor ben duymak istiyorum
  - aşkı tutkuyu nasıl canlandırırız
  - sevgimi gostermeyi beceremiyorum
  - manitam tam bir odun
  - özel hissettirilmeyi özledim
  - esim ozel gunleri hic onemsemiyor
  - aşkım canım demeyi bıraktı
  - erkek arkadaşım hiç hediye almıyor jest yapmıyor
  - kivilcim sondu iliski sikicilasti
  - eşime küçük jestler yapmak istiyorum
  - koltukta sarılıp oturmayı özledim
  - sevgilim hiç sevgi göstermiyor
  - evliliğimizde romantizm kalmadı
  - karim bana daha cok sarilsin istiyorum
  - eski heyecanı nasıl yakalarız
  - kocam hiç romantik bir şey yapmaz
  - daha cok opulmek sarilmak istiyorum
  - sevdiğini belli etmiyor
  - romantik akşam fikirleri
  - iliskimiz cok monoton
  - bana hiç sürpriz yapmıyor
  - kız arkadaşıma nasıl daha şefkatli olurum
  - iltifatlari tatli mesajlari ozledim
  - nişanlıma ne hediye alsam
  - benim sevgi dilim dokunmak onunki değil
  - tutkumuz bitti
  - manitam güzelsin bile demiyo
  reflections:
  - Küçük sevgi işaretleri çok şey taşır, azalınca da hemen fark edilir.
  - Sevgi olduğunu bilmekle onu her gün hissetmek aynı şey değil.
  - Romantizm çoğu zaman kimse istemeden rutinin altında kalıyor.
  - İki insan birbirini çok sevip bunu bambaşka yollarla gösterebilir.
  - Aranızda biraz daha sıcaklık ve heyecan istemen çok güzel.
  questions:
  - text: Aranızda en çok neyin artmasını isterdin?
    quick_replies:
    - text: Sarılmanın, güzel sözün
      cues: [touch]
      response: Bunlar saniyeler sürer; unutması da geri getirmesi de kolay.
    - text: Sürprizlerin
      cues: [gestures]
      response: Bu çoğu zaman önceden düşünüldüğünü bilmekle ilgili.
  - text: Başlarda bunlar daha mı çoktu?
    quick_replies:
    - text: Evet, çok daha fazlaydı
      cues: [changed]
      act: affirm
      response: Demek ikiniz de biliyorsunuz; yalnızca kendiliğinden olmuyor artık.
    - text: Hep böyleydi
      cues: [from_start]
      act: deny
      response: O zaman bu, azalan bir histen çok tarz farkı.
  - text: O sevgisini daha çok nasıl gösterir?
    quick_replies:
    - text: Bir şeyler yaparak
      cues: [practical_help]
      response: O zaman sevginin bir kısmı, senin saymadığın bir biçimde geliyor olabilir.
    - text: Sözle ya da dokunarak
      cues: [touch]
      response: Demek sıcaklık var; sana en iyi geleni daha çok isteyebilirsin.
  - text: Neyin size sevildiğinizi hissettirdiğini konuştunuz mu?
    quick_replies:
    - text: Evet, konuştuk
      cues: [spoke_up]
      act: affirm
      response: O zaman somut bir hatırlatma, yeni bir uzun konuşmadan daha çok işe yarar.
    - text: Açıkça değil
      cues: [kept_quiet]
      act: deny
      response: İstemek büyüyü bozmaz. Ona doğrusunu yapma fırsatı verir.
  - text: Kendini çok özel hissettiğin bir anı düşün. Onu özel yapan neydi?
    quick_replies:
    - text: Düşünülmüş olmak
      cues: [gestures]
      response: Demek büyük olması değil, sana özel olması gerekiyor.
    - text: Bütün ilgisini görmek
      cues: [wanted]
      response: Bunun hiçbir maliyeti yok; istemesi de çok güzel.
  steps:
  - “Şunu yaptığında sevildiğimi hissediyorum” diye üçer madde yazın. Listeleri değişip bu hafta birini yapın.
  - Günde bir karşılaşmayı ya da vedayı biraz uzatın; ikiniz de isterseniz sıkıca sarılın.
  - 'İlk buluşmalarınızdan küçük bir parçayı yeniden yaşayın: o şarkı, o yemek ya da o yürüyüş.'
  - İkinizin de denemediği bir şeyi sırayla planlayın. Gerçekten yapılabilecek kadar kolay ve masrafsız olsun.
  scripts:
  - Birbirimize sevgimizi gösterdiğimiz anları çok seviyorum, daha sık olsun isterim.
  - Kendini özel hissetmen için yapabileceğim küçük bir şey söyler misin?
  - Seninle flört etmeyi özledim, bu hafta baş başa çıkalım mı?
  explanation: İlk zamanların romantizmi yenilikten beslenir, sonrası biraz niyet ister. İnsan sevgiyi görmek istediği biçimde gösterdiği için bir kısmı da fark edilmeden kalır.
  normality: Evet, ilk günlerin yoğunluğu hemen her çiftte durulur. Sıcaklık ve neşe küçük, düzenli jestlerle geri gelebilir.
