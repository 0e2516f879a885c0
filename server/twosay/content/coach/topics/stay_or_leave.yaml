id: stay_or_leave
quiz_slugs:
- dealbreakers
- future_planning
trait_tags:
- forgiveness
- risk_tolerance

en:
  name: Stay or leave
  keywords:
  - should i leave
  - should i stay
  - break up or
  - stay or go
  - end the relationship
  - not in love anymore
  - fallen out of love
  - unhappy
  - worth saving
  - thinking of leaving
  - walk away
  - doubts
  - give up on us
  - time to end
  - want to break up
  - stuck
  examples:
  - should I leave
  - stay or go
  - thinking of breaking up
  - is it over
  - I don't know if I still love my husband
  - should I break up with my boyfriend or keep trying
  - I love my wife but I'm not in love any more
  - how do you know when it's time to end a relationship
  - I'm only staying out of habit
  - part of me wants out and part of me can't imagine life without her
  - having serious doubts about my fiancé
  - is this relationship worth saving
  - I want to end it but I don't want to hurt my gf
  - I feel stuck and unhappy with my partner
  - am I settling
  - we're only together for the kids, should I stay
  - I keep going back and forth about leaving him
  - I think I've fallen out of love
  - I'm scared I'll regret it if I walk away
  - I daydream about being single again
  - I think I've outgrown my girlfriend
  - should I give it one last chance or call it quits
  - we've been together so long that leaving feels like a waste
  - he's a good man but I'm not sure he's the one
  - would taking a break help me decide
  - I stay because I feel guilty
  - how do I tell him I want to break up
  - should I stay with him or move on
  - I don't know whether to end my relationship
  - I'm unhappy in my marriage but scared to leave
  - should we break up
  - I'm not sure I want to be with my girlfriend any more
  - is it time to walk away
  - I don't think I love him any more, what should I do
  - I can't decide if I should leave my wife
  - is it worth staying when nothing changes
  - I want to break up but can't bring myself to do it
  - maybe we'd both be happier apart
  - should I keep fighting for us or give up
  - I have one foot out the door
  - my heart isn't in this relationship
  - do I stay with my fiancé or call it off
  - I'm wondering whether to leave my husband
  - I have been with my boyfriend for seven years and nothing is really wrong, but I have not been happy for a long time. I keep making lists of pros and cons. Is it a rough patch or is it time to let go?
  - My wife is kind and a great mother, yet I feel nothing when I look at her. I have thought about leaving every day for two years. I can't tell whether I should keep working at it or be honest and go.
  - I am 28 and engaged, and I wake up most nights wondering whether I am with the wrong person. Some days I am sure I want to end things and other days he is lovely. How do I make a decision?
  - My girlfriend and I have tried counselling, date nights and time apart, and nothing changes. I am tired and I think I am done, but we share a lease and a dog and I am afraid of making a mistake.
  - After twenty years with my husband I no longer know whether I am here from love or from fear of starting over. My friends say I deserve better. I feel torn and I can't keep living in limbo like this.
  - I care about him but I haven't been happy for a long time. I stay because of the house and the kids. Is it time to end it?
  - We have split up and made up more times than I can count. Is this relationship worth continuing?
  - I want out but I'm afraid of breaking her heart. How do I end a relationship kindly?
  - Nothing changes however many chances I give. Should I keep trying or cut my losses?
  - I don't think I love my husband any more. Do I stay married for the sake of the family?
  - Part of me wants to go and part of me thinks I'd regret it. How do I know if we're right for each other?
  - Everyone tells me I deserve better and I half agree. Why can't I bring myself to leave?
  - We have so many problems that I wonder if we should just call it quits. Can this be saved or should I walk away?
  - I feel trapped and I keep imagining my life on my own. Should I break it off?
  - He's lovely on paper but I am not attracted to him any longer. Am I settling?
  - how do I tell him it's over
  - is it worth staying with someone who won't change
  - is my marriage worth fighting for
  - should I end my relationship
  - I need to end it but I don't know how
  - should we break up or work on it
  - I don't know if I want to be with him anymore
  - is this relationship going anywhere or should I get out
  - when is it time to let a relationship go
  - I'm unhappy but scared to leave
  - should I give up on him
  - I keep trying to break up and he talks me out of it
  - is this relationship good for me
  - He is a decent man and has done nothing wrong, but I have been unhappy for years. I stay because of the children and the house. Is that enough of a reason?
  - We split and make up every couple of months. I love her but I am drained. Should I keep trying or walk away for good?
  - I know I want out of this relationship but he has nobody else and I feel responsible. How do I end it without crushing him?
  - Part of me wants to marry her and part of me wants to be single. I change my mind daily. How do I know whether to continue?
  - After everything he has put me through I don't know if I should give it another year. My friends say to leave. When is it time to give up?
  - I have tried to break it off three times and each time he talks me round. I don't want to be with him. How do I finally go?
  - I feel stuck with my girlfriend. We have a lease and a dog and I am not happy. Would I regret leaving?
  reflections:
  - Not knowing whether to stay can be more tiring than either answer.
  - You can care about someone and still wonder whether this is right for you.
  - Asking the question doesn’t commit you to anything.
  - Either path means giving something up, so no wonder it’s hard.
  - It can be lonely to carry this question through ordinary days together.
  questions:
  - text: How long has this question been with you?
    quick_replies:
    - text: It’s fairly new
      cues: [recent]
      response: Then it may be a signal that something needs attention, and not yet an answer.
    - text: A long time
      cues: [long_ago]
      response: A question that stays that long deserves a proper hearing.
  - text: Does your partner know how unsure you feel?
    quick_replies:
    - text: They have some idea
      cues: [spoke_up, partly]
      act: affirm
      response: Then an honest talk may be less of a shock than you fear.
    - text: Not at all
      cues: [kept_quiet]
      act: deny
      response: Then they haven’t yet had the chance to respond to it.
  - text: Imagine a year from now with nothing changed. How does that feel?
    quick_replies:
    - text: I could live with it
      cues: [fine]
      response: It’s worth asking whether living with it is what you want.
    - text: Really heavy
      cues: [heavy]
      response: Take that seriously. It says something has to change, one way or the other.
  - text: What is mostly keeping you there?
    quick_replies:
    - text: I still love them
      cues: [love]
      response: Love is a real reason. It just can’t do all the work alone.
    - text: Fear of what’s next
      cues: [fear]
      response: That fear is natural, and it’s a different thing from wanting to stay.
  - text: If the biggest problem were solved tomorrow, would you want to stay?
    quick_replies:
    - text: Yes, I would
      cues: [affirmation]
      act: affirm
      response: Then it’s the problem you want to leave, more than the person.
    - text: Maybe not even then
      cues: [unsure]
      act: deny
      response: That’s hard to admit, and it tells you something.
  steps:
  - For two weeks, write one line each night about how you felt in the relationship that day. Then read them all in one sitting.
  - Name the two things that would have to change for you to stay gladly. Choose a date to look at them again.
  - Spend one day imagining you’ve decided to stay, and another imagining you’ve decided to go. Notice where relief and sadness show up.
  - Talk it through with one person who has no stake in your answer. A counsellor can do this with you alone.
  scripts:
  - I’ve been feeling unsure about us, and I think you deserve to know.
  - Something needs to change for me, and I’d like to know whether you want to work on it too.
  - I need some time to think clearly, and I’ll be honest with you about where I get to.
  explanation: People get stuck when the good and the painful are both real. Shared history and fear of regret then make it harder to hear what you want now.
  normality: Many people have doubts at some point, even in good relationships. Doubts that last for months, and stay through the good days, deserve a closer look.

tr:
  name: Kalmak mı, gitmek mi
  keywords:
  - ayrılmalı mıyım
  - ayrılsam mı
  - devam mı
  - bitirmeli miyim
  - kararsızım
  - ayrılmayı düşünüyorum
  - artık sevmiyorum
  - gitmek mi kalmak mı
  - ayrılamıyorum
  - alışkanlık mı
  - mutsuzum
  - ayrılmak istiyorum
  - sürdürmek
  examples:
  - ayrılmalı mıyım
  - tamam mı devam mı
  - bitirsem mi
  - ayrilmayi dusunuyorum
  - kocamı hâlâ seviyor muyum bilmiyorum
  - sevgilimden ayrılsam mı biraz daha mı denesem
  - karimi seviyorum ama artik asik degilim
  - bir ilişkinin bitmesi gerektiği nasıl anlaşılır
  - sevgi mi alışkanlık mı çözemiyorum
  - ne onunla ne onsuz oluyor
  - nisanlimdan emin degilim yuzugu atsam mi
  - bu ilişki için çabalamaya değer mi
  - ayrılmak istiyorum ama kıyamıyorum üzülür diye
  - mutsuzum ama gidemiyorum sıkışıp kaldım
  - sirf cocuklar icin katlaniyorum kalmali miyim
  - bi gün bitireyim diyorum ertesi gün vazgeçiyorum
  - manitadan soğudum galiba devam etsem mi
  - ayrılırsam pişman olur muyum
  - bekar olsam daha mutlu olurdum gibi geliyo
  - son bi şans mı versem yoksa yol mu versem
  - bunca yılın emeği boşa gidecek diye ayrılamıyorum
  - iyi biri ama dogru insan mi emin olamiyorum
  - ara versek karar vermem kolaylaşır mı
  - vicdan yaptığım için ilişkiyi sürdürüyorum
  - ayrılmak istediğimi nasıl söylerim
  - esime karsi hislerim bitti gitsem mi kalsam mi
  - iki arada bi derede kaldım sürdürsem mi
  - kız arkadaşımla yürümüyor ama karar veremiyorum
  - kalbim kal diyor mantığım git
  - erkek arkadasimdan ayrilmaya cesaret edemiyom
  - uzatmaları oynuyoruz sanki noktayı koysam mı
  - eşimle devam etmek konusunda çok kararsızım
  - bu iliski bana iyi gelmiyor birakmali miyim
  - ayrılsam mı devam mı etsem
  - ilişkiyi bitirip bitirmemekte kararsızım
  - evliligimde mutsuzum ama gitmeye cesaretim yok
  - ayrılmamız mı gerekiyor
  - sevgilimle olmak istediğimden emin değilim artık
  - gitme vakti geldi mi
  - artık sevmiyorum galiba ne yapmalıyım
  - karımdan ayrılmalı mıyım karar veremiyorum
  - hicbir sey degismezken kalmaya deger mi
  - ayrılmak istiyorum ama yapamıyorum
  - belki ayrı daha mutlu oluruz
  - savassam mi pes mi etsem bu iliskide
  - bi ayağım kapıda
  - manitayı bıraksam mı bilemedim
  - nisani bozmali miyim
  - kocamdan boşansam mı kalsam mı
  - bu ilişki için uğraşmaya değer mi
  - ayrılmak istiyorum ama nasıl söyleyeceğimi bilmiyorum
  reflections:
  - Kalmakla gitmek arasında beklemek bazen iki karardan da yorucudur.
  - Birine değer verirken de bu ilişkinin sana uygun olup olmadığını sorgulayabilirsin.
  - Bu soruyu sorman, karar verdiğin anlamına gelmiyor.
  - İki yolda da vazgeçeceğin bir şey var, zorlanman boşuna değil.
  - Günlük hayat sürerken bu soruyu içinde taşımak insanı yalnızlaştırabiliyor.
  questions:
  - text: Bu soru ne zamandır aklında?
    quick_replies:
    - text: Yeni sayılır
      cues: [recent]
      response: O zaman bu henüz bir cevap değil, ilgi isteyen bir şeyin işareti olabilir.
    - text: Uzun zamandır
      cues: [long_ago]
      response: Bu kadar uzun kalan bir soru, ciddiyetle ele alınmayı hak ediyor.
  - text: Kararsız olduğunu o biliyor mu?
    quick_replies:
    - text: Biraz seziyor
      cues: [spoke_up, partly]
      act: affirm
      response: O zaman dürüst bir konuşma, korktuğun kadar sarsmayabilir.
    - text: Hiç bilmiyor
      cues: [kept_quiet]
      act: deny
      response: O zaman buna karşılık verme fırsatı henüz olmamış.
  - text: Bir yıl sonra her şeyin aynı kaldığını düşün. İçinden ne geçiyor?
    quick_replies:
    - text: İdare ederim
      cues: [fine]
      response: İdare etmenin sana yetip yetmediğini düşünmeye değer.
    - text: İçim daralıyor
      cues: [heavy]
      response: Bunu ciddiye al. Öyle ya da böyle bir şeyin değişmesi gerektiğini söylüyor.
  - text: Seni bu ilişkide en çok ne tutuyor?
    quick_replies:
    - text: Hâlâ seviyorum
      cues: [love]
      response: Sevgi gerçek bir neden; yalnız her şeyi tek başına taşıyamaz.
    - text: Sonrasının belirsizliği
      cues: [fear]
      response: Bu korku doğal; ama kalmak istemekle aynı şey değil.
  - text: En büyük sorun yarın çözülse kalmak ister miydin?
    quick_replies:
    - text: Evet, isterdim
      cues: [affirmation]
      act: affirm
      response: O zaman bırakmak istediğin kişi değil, sorun.
    - text: Belki yine istemezdim
      cues: [unsure]
      act: deny
      response: Bunu kabul etmek zor; sana da bir şey söylüyor.
  steps:
  - İki hafta boyunca her gece, o gün ilişkide nasıl hissettiğini tek cümleyle yaz. Sonra hepsini bir oturuşta oku.
  - Gönül rahatlığıyla kalman için değişmesi gereken iki şeyi belirle. Yeniden değerlendireceğin bir tarih seç.
  - Bir günü kalmaya, bir günü de gitmeye karar verdiğini düşünerek geçir. Nerede rahatladığına, nerede üzüldüğüne bak.
  - Kararından etkilenmeyecek biriyle konuş. Bunun için bir terapiste tek başına da gidebilirsin.
  scripts:
  - Bir süredir bizimle ilgili kafam karışık ve bunu bilmeye hakkın var.
  - Benim için bir şeylerin değişmesi gerekiyor; sen de uğraşmak ister misin?
  - Sağlıklı düşünmek için zamana ihtiyacım var, vardığım yeri sana dürüstçe söyleyeceğim.
  explanation: Güzel yanlar da acıtan yanlar da gerçek olunca insan arada kalır. Verilen emek ve pişmanlık korkusu, bugün ne istediğini duymayı zorlaştırır.
  normality: İyi giden ilişkilerde bile zaman zaman tereddüt olur. Aylarca sürüyor ve güzel günlerde de geçmiyorsa üzerinde durmaya değer.
