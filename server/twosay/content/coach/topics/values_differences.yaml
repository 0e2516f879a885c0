id: values_differences
quiz_slugs:
- dealbreakers
- future_planning
trait_tags:
- joint_decisions
- ambition
- family_closeness

en:
  name: Different values
  keywords:
  - religion
  - religious
  - faith
  - politics
  - political
  - beliefs
  - values
  - atheist
  - christian
  - muslim
  - church
  - culture
  - cultural
  - vegan
  - worldview
  - lifestyle
  - traditional
  - different backgrounds
  examples:
  - different religions
  - we disagree on politics
  - our values clash
  - cultural differences
  - I'm an atheist and my wife is a devout Christian
  - my boyfriend's political views upset me
  - my husband has become much more religious
  - my gf is vegan and hates that I eat meat
  - my fiancé would like me to convert
  - can it work if we believe different things
  - he has traditional ideas about gender roles and I'm a feminist
  - we come from very different backgrounds
  - she's liberal and I'm conservative
  - my partner has got into conspiracy theories
  - we're complete opposites, are we compatible
  - I've lost my faith and my wife hasn't
  - he says things I find morally wrong
  - I'm ambitious and he's happy with a simple life
  - we voted for different parties
  - how do interfaith couples manage
  - our lifestyles are so different, she parties and I'm a homebody
  - we see the world in totally different ways
  - she wants me at church every Sunday
  - his customs and traditions are foreign to me
  - we have different priorities and principles
  - she cares about status and I don't
  - he wants to wait until marriage because of his beliefs
  - we have different beliefs
  - my boyfriend and I have different values
  - religion is coming between us
  - my wife and I argue about politics
  - he's Muslim and I'm Christian
  - we're from different cultures
  - my girlfriend doesn't believe in God and I do
  - our morals don't line up
  - my husband is far more traditional than me
  - can opposite political views work
  - we don't share the same faith
  - our outlooks on life are incompatible
  - my fiancée's opinions go against what I stand for
  - we were raised with very different values
  - he doesn't share my principles
  - we disagree on fundamental issues
  - I am Jewish and my boyfriend is Catholic. It never mattered while we were dating casually, but now we are serious we keep running into questions about holidays, worship and what we each believe. Can an interfaith relationship work long term?
  - My husband's politics have shifted a long way in the last five years and I hardly recognise his opinions. We can't watch the news together. He is still a kind man at home, but I struggle to respect his worldview.
  - My wife and I met in church and built our life around it. I no longer believe, and she feels I have broken a promise. Neither of us is going to persuade the other. How do we live with the difference?
  - My fiancée and I grew up in different cultures, and we have opposite assumptions about duty, tradition and the roles of men and women. What seems obviously right to me seems strange to her. Are we too different?
  - I care deeply about the environment and animal welfare and try to live by my ethics. My girlfriend thinks it is all pointless. We have great fun together but I worry that we don't share the same core values.
  - I am a committed Christian and my boyfriend is an atheist. It did not matter at first, but now we are talking about marriage. Can it work?
  reflections:
  - It can be unsettling when someone so close sees something important so differently.
  - Values are tied to who we are, so a disagreement can feel personal very quickly.
  - You can love someone and still struggle with what they believe.
  - Understanding a view doesn’t mean you have to adopt it.
  - It takes care to stay true to yourself while leaving room for someone else.
  questions:
  - text: Has this difference always been there?
    quick_replies:
    - text: From the start
      cues: [from_start]
      act: affirm
      response: Then something has made it matter more now.
    - text: One of us has changed
      cues: [changed]
      act: deny
      response: That can feel like the deal has changed, even though people do grow.
  - text: Does it affect daily choices, or mostly conversations?
    quick_replies:
    - text: Daily choices
      response: Then you need practical agreements more than the same opinion.
    - text: Mostly conversations
      cues: [talking]
      response: Then how you disagree matters more than who persuades whom.
  - text: Do you each feel respected when it comes up?
    quick_replies:
    - text: Mostly
      cues: [affirmation]
      act: affirm
      response: With respect in place, couples live well with big differences.
    - text: Not really
      cues: [denial]
      act: deny
      response: That’s the part to mend first, ahead of the difference itself.
  - text: Underneath it, are there values you clearly share?
    quick_replies:
    - text: Yes, plenty
      cues: [affirmation]
      act: affirm
      response: Those are worth saying aloud when this one flares.
    - text: I’m starting to wonder
      cues: [unsure]
      act: deny
      response: That’s unsettling, and worth exploring slowly, outside an argument.
  - text: If neither of you ever changed your mind, could you live well with that?
    quick_replies:
    - text: I think so
      cues: [affirmation]
      act: affirm
      response: Then you can stop trying to win it, which is a relief.
    - text: That would be hard
      cues: [heavy]
      act: deny
      response: Then it’s important to say so, and not to count on them changing.
  steps:
  - Take turns telling the story of how you came to your view. The listener only asks questions.
  - Sort the difference into what you can accept, what needs an agreement and what you can’t give up. Compare your lists.
  - Choose one real situation where it matters, such as a holiday or a family event. Agree on a plan for only that.
  - Each write down your five most important values. Look for ones you share but live out differently.
  scripts:
  - I’m not trying to change your mind, I’d like to understand why this matters to you.
  - We may never agree on this, and I need us both to be respectful about it.
  - What would a life look like where neither of us has to pretend?
  explanation: Values grow out of family, culture and experience, so questioning one can feel like questioning where someone comes from. Differences often surface only when a real decision depends on them.
  normality: Every couple has some lasting differences, and many live well with big ones. It depends on mutual respect and on agreeing about the choices you share.

tr:
  name: Farklı değerler
  keywords:
  - din
  - inanç
  - dindar
  - siyaset
  - siyasi görüş
  - değerler
  - ateist
  - mezhep
  - kültür farkı
  - dünya görüşü
  - muhafazakar
  - namaz
  - oruç
  - yaşam tarzı
  - vegan
  - hayata bakış
  examples:
  - inançlarımız farklı
  - siyasi goruslerimiz zit
  - değerlerimiz uyuşmuyor
  - kültür farkı
  - ben ateistim karım çok dindar
  - sevgilimin siyasi görüşleri beni rahatsız ediyor
  - kocam son yillarda cok dindarlasti
  - kız arkadaşım vegan et yememe bozuluyor
  - nişanlım din değiştirmemi istiyor
  - farkli seylere inanirken iliski yurur mu
  - o çok gelenekçi ben feministim
  - bambaşka çevrelerde yetişmişiz
  - o muhafazakar ben sekulerim
  - eşim komplo teorilerine sardı
  - tamamen zıt karakterleriz uyumlu muyuz
  - ben inancimi kaybettim esim hala inaniyor
  - ahlak anlayışımız çok farklı
  - ben hırslıyım o azla yetiniyor
  - farkli partilere oy veriyoruz secim zamani ev geriliyor
  - ben aleviyim o sünni adetlerimiz farklı
  - yaşam tarzlarımız uymuyor o gece hayatı seviyor ben evcimenim
  - dunya gorusumuz cok farkli
  - namaz kılmamı oruç tutmamı bekliyor
  - örf adetleri bana çok yabancı
  - hayata bakisimiz ve onceliklerimiz ayri
  - o gösterişe önem veriyor ben vermiyorum
  - manitayla kafa yapımız hiç uymuyo
  - ayri dunyalarin insaniyiz
  - erkek arkadaşımla kadın erkek rolleri konusunda zıt düşünüyoruz
  - eşim yabancı kültürlerimiz çatışıyor
  - din konusunda anlasamiyoruz
  - haberleri birlikte izleyemiyoruz politika yüzünden
  - benim doğrularım ona yanlış geliyor
  - farklı inançlara sahibiz
  - sevgilimle değerlerimiz farklı
  - din aramiza giriyor
  - karımla siyaset yüzünden tartışıyoruz
  - o hristiyan ben müslümanım
  - farkli kulturlerden geliyoruz
  - kız arkadaşım inanmıyor ben inançlıyım
  - ahlaki değerlerimiz örtüşmüyor
  - kocam benden cok daha gelenekci
  - zıt siyasi görüşle ilişki yürür mü
  - dine bakışımız aynı değil
  - hayat goruslerimiz uyusmuyor
  - nişanlımın fikirleri ilkelerime ters
  - çok farklı değerlerle büyümüşüz
  - manitamla zihniyetimiz farkli
  - temel konularda ayrı düşünüyoruz
  reflections:
  - Bu kadar yakın olduğun birinin önemli bir konuya bambaşka bakması sarsabilir.
  - Değerler kim olduğumuza bağlı; o yüzden görüş ayrılığı çabucak kişisel gelebiliyor.
  - Birini sevip yine de inandığı şeylerde zorlanabilirsin.
  - Bir görüşü anlamak onu benimsemek demek değil.
  - Kendinden ödün vermeden karşındakine de yer açmak özen ister.
  questions:
  - text: Bu fark baştan beri var mıydı?
    quick_replies:
    - text: Baştan beri vardı
      cues: [from_start]
      act: affirm
      response: Demek bir şey onu şimdi daha önemli hâle getirmiş.
    - text: Birimiz değişti
      cues: [changed]
      act: deny
      response: İnsan değişir; yine de bu, baştaki anlaşma bozulmuş gibi hissettirebilir.
  - text: Günlük kararlarınızı mı etkiliyor, daha çok sohbetleri mi?
    quick_replies:
    - text: Günlük kararları
      response: O zaman aynı fikirden çok, pratik anlaşmalara ihtiyacınız var.
    - text: Daha çok sohbetleri
      cues: [talking]
      response: O zaman kimin kimi ikna ettiğinden çok, nasıl tartıştığınız önemli.
  - text: Konu açılınca ikiniz de saygı gördüğünüzü hissediyor musunuz?
    quick_replies:
    - text: Çoğunlukla
      cues: [affirmation]
      act: affirm
      response: Saygı oldukça çiftler büyük farklarla da iyi yaşar.
    - text: Pek değil
      cues: [denial]
      act: deny
      response: Farkın kendisinden önce onarılması gereken kısım bu.
  - text: Bunun altında açıkça paylaştığınız değerler var mı?
    quick_replies:
    - text: Evet, çok var
      cues: [affirmation]
      act: affirm
      response: Bu konu alevlendiğinde onları hatırlatmaya değer.
    - text: Sorgulamaya başladım
      cues: [unsure]
      act: deny
      response: Bu sarsıcı; tartışma dışında, yavaş yavaş düşünmeye değer.
  - text: İkiniz de hiç fikir değiştirmeseniz bununla huzurla yaşayabilir misin?
    quick_replies:
    - text: Sanırım yaşarım
      cues: [affirmation]
      act: affirm
      response: O zaman kazanmaya çalışmayı bırakabilirsin; bu da rahatlatır.
    - text: Zor olur
      cues: [heavy]
      act: deny
      response: O zaman bunu söylemen ve değişmesine bel bağlamaman önemli.
  steps:
  - Bu görüşe nasıl vardığınızı sırayla anlatın. Dinleyen yalnızca soru sorsun.
  - 'Bu farkı üçe ayırın: kabul edebildikleriniz, anlaşma gerektirenler ve vazgeçemeyecekleriniz. Listeleri karşılaştırın.'
  - 'Farkın önem kazandığı gerçek bir durum seçin: bir bayram ya da aile buluşması gibi. Yalnızca onun için plan yapın.'
  - En önemli beş değerinizi ayrı ayrı yazın. Ortak olup da farklı yaşadıklarınızı arayın.
  scripts:
  - Fikrini değiştirmeye çalışmıyorum, bunun senin için neden önemli olduğunu anlamak istiyorum.
  - Bu konuda hiç anlaşamayabiliriz ama birbirimize saygı göstermemize ihtiyacım var.
  - İkimizin de rol yapmak zorunda kalmadığı bir hayat sence nasıl olurdu?
  explanation: Değerler aileden, kültürden ve yaşananlardan doğar; birini sorgulamak insanın köklerini sorgulamak gibi gelebilir. Farklar da çoğu zaman gerçek bir karar gerekince ortaya çıkar.
  normality: Her çiftin kalıcı farkları vardır, büyük farklarla mutlu yaşayan da çoktur. Belirleyici olan karşılıklı saygı ve ortak kararlarda buluşabilmek.
