id: fear_of_intimacy
quiz_slugs:
- communication
trait_tags:
- expressiveness
- independence
- privacy

en:
  name: Fear of closeness
  keywords:
  - afraid to get close
  - push people away
  - walls up
  - vulnerable
  - vulnerability
  - avoidant
  - scared of love
  - open up
  - fear of intimacy
  - sabotage
  - run when it gets serious
  - guarded
  - let anyone in
  - afraid of getting hurt
  examples:
  - fear of intimacy
  - I push people away
  - he's emotionally unavailable
  - avoidant attachment
  - I panic when a relationship gets close
  - my boyfriend pulls back every time we get closer
  - I can't let my guard down with my wife
  - my gf has walls up and won't let me in
  - being vulnerable terrifies me
  - I sabotage things as soon as someone loves me
  - my husband has never been able to open up emotionally
  - I want to run when things get serious
  - my fiancé can't say I love you
  - I lose interest the moment they like me back
  - she keeps me at arm's length
  - I'm scared to let anyone really know me
  - he says he's afraid of getting attached
  - I feel trapped when someone cares about me
  - how do I stop being so guarded
  - my partner is a dismissive avoidant
  - I'm afraid of falling in love
  - after a really close weekend she always backs off
  - I hate needing anyone
  - emotional closeness makes me uncomfortable
  - he's scared of getting hurt so he holds back
  - I find flaws in everyone so I don't have to get close
  - how do I love someone who fears closeness
  - I'm scared of getting close to anyone
  - my boyfriend is afraid of intimacy
  - I can't open up to my partner
  - I put walls up when someone loves me
  - she pushes me away when we get close
  - I'm emotionally unavailable
  - I have an avoidant attachment style
  - my husband can't be vulnerable
  - why do I run from love
  - I keep everyone at a distance
  - my girlfriend is very guarded
  - I self sabotage every good relationship
  - letting someone in feels dangerous
  - he retreats whenever feelings get deep
  - I'm afraid to get attached
  - my fiancée fears being truly close
  - Every time a relationship starts to get real I feel an urge to escape. I am now with a wonderful woman and I can feel myself doing it again, picking faults and going cold. I want to let her in. Why is it so frightening?
  - My boyfriend admits that he has never let anybody close. Whenever we have a tender moment he makes a joke or needs a few days alone. He says he loves me but that intimacy scares him. How patient should I be?
  - I have been married for seven years and my husband says he still doesn't feel he knows me. He is right. I never cry in front of him or tell him my fears, because being seen like that feels unbearable.
  - My girlfriend is fiercely self sufficient and has an avoidant attachment style. The more love I show, the more she retreats, and she tried to end things the day after telling me she loved me. I don't want to scare her off.
  - I am 30 and have ended every relationship at about the six month mark, just when feelings deepen. My current partner has asked me to stop shutting him out. I want closeness and I am terrified of it at the same time.
  - As soon as somebody really likes me I lose interest and run. I want love but I can't let anyone close. Why do I push people away?
  - My boyfriend has walls up and retreats whenever we get serious. He says he is scared of being vulnerable.
  - I am afraid to fall in love. I keep things shallow so that I can't be hurt. How do I open up?
  reflections:
  - It’s confusing when getting closer seems to make someone step back.
  - Waiting to be let in can be lonely.
  - Their caution about closeness may have little to do with how lovable you are.
  - You can respect their pace and still need more than you’re getting.
  - It’s hard to know when to reach out and when to leave room.
  questions:
  - text: When do they tend to pull back?
    quick_replies:
    - text: After we’ve been close
      response: Then the retreat may be a reaction to how much it meant.
    - text: When feelings come up
      cues: [talking]
      response: Feelings may be a language they never got to practise.
  - text: What do you usually do then?
    quick_replies:
    - text: I try harder
      cues: [pursuit]
      response: That’s natural, but the chasing and the retreating tend to feed each other.
    - text: I back off too
      cues: [withdrawal]
      response: That protects you, and leaves you both waiting.
  - text: Do they recognise the pattern themselves?
    quick_replies:
    - text: Yes, they’ve said so
      cues: [affirmation]
      act: affirm
      response: That awareness gives you something to work with together.
    - text: Not really
      cues: [denial]
      act: deny
      response: Then describing it gently will go further than explaining them to themselves.
  - text: When do they seem most at ease with you?
    quick_replies:
    - text: Doing things together
      cues: [fun]
      response: That may be their way of being close, and a good place for small talks.
    - text: In quiet moments
      response: So closeness comes when nothing is being asked of it.
  - text: Is there enough closeness here for you, as things are?
    quick_replies:
    - text: Nearly enough
      act: affirm
      response: Then small shifts may be all it takes.
    - text: I need more
      act: deny
      response: That need is legitimate. Patience with them shouldn’t mean erasing it.
  steps:
  - When they share something personal, thank them and let it be enough. Save the follow-up questions for another day.
  - Try talking side by side, on a walk or while cooking. It can feel less exposing than face to face.
  - Agree on a way for them to ask for space that includes when you’ll reconnect.
  - Name one small, specific kind of closeness you need. Notice over the next month whether they move towards it.
  scripts:
  - I like knowing you, and you can let me in at your own pace.
  - It’s fine to need space, and it helps me to know when you’ll be back.
  - When we get close and then you step away, I miss you and feel unsure.
  explanation: If relying on people once felt unsafe or pointless, closeness can set off an alarm even when it’s wanted. Stepping back quiets the alarm, and being chased tends to make it louder.
  normality: Plenty of people find closeness hard, and it can change when they want it to. It’s just as natural for you to need some movement towards you.
  role_question:
    text: Which of you finds closeness harder?
    self_reply: I do
    partner_reply: My partner does
    self_pattern: (i|im) (\w+ ){0,2}(push|afraid|scared|run|avoidant|sabotag|panic|cant (open|let)|pull)|my walls
    partner_pattern: (they|theyre|partner) (\w+ ){0,3}(push|afraid|scared|runs|avoidant|open up|pulls|guarded|let me in)|them walls
  self_role:
    reflections:
    - It’s possible to want closeness and feel like running from it at the same time.
    - Keeping your guard up probably made good sense at some point.
    - Being really known can feel risky, especially with someone who matters.
    - Talking about this is already a small act of opening up.
    questions:
    - text: When is the urge to pull back strongest?
      quick_replies:
      - text: When it gets serious
        cues: [relationship]
        response: So the alarm rings just when there’s something to lose.
      - text: When I feel exposed
        response: Being seen can feel risky even when it goes well.
    - text: What does pulling back look like for you?
      quick_replies:
      - text: I go quiet or get busy
        cues: [withdrawal]
        response: From outside, that can look like not caring.
      - text: I start finding faults
        response: Fault-finding can be fear’s way of building an exit.
    - text: What do you fear might happen if you let someone in?
      quick_replies:
      - text: I’d get hurt
        cues: [hurt, being_left]
        response: That guard probably had a good reason once.
      - text: I’d lose myself
        cues: [freedom]
        response: Then closeness with room in it is what to aim for.
    - text: Has there been anyone you felt safe being open with?
      quick_replies:
      - text: Yes, someone
        cues: [support]
        act: affirm
        response: So you can do it. What that person did is a clue to what you need.
      - text: Not really
        cues: [nobody]
        act: deny
        response: Then this is new ground, and going slowly makes sense.
    steps:
    - Share one slightly personal thing this week, just a little past comfortable. Notice what actually happens next.
    - When you want to withdraw, say so and name a time you’ll be back in touch.
    - If you feel a sudden urge to end things after a close moment, give it three days. Write down what happened just before.
    scripts:
    - Getting close is a bit scary for me, and it isn’t because I don’t care.
    - I need a little room today, and I’d like to see you tomorrow.

tr:
  name: Yakınlık korkusu
  keywords:
  - bağlanma korkusu
  - bağlanmaktan korkuyorum
  - kaçıngan
  - yakınlaşınca kaçıyorum
  - duvar örüyorum
  - içimi açamıyorum
  - ciddileşince
  - kalbimi açmak
  - ıssız adam
  - sabote
  - yakınlıktan korkuyor
  - bağlanamıyorum
  examples:
  - bağlanma korkusu
  - baglanmaktan korkuyorum
  - kaçıngan bağlanma
  - duvarlarını indirmiyor
  - ilişki derinleşince panikliyorum
  - sevgilim ne zaman yakınlaşsak geri çekiliyor
  - karima karsi bile gardimi indiremiyorum
  - kız arkadaşım duvar örmüş beni içeri almıyor
  - kırılgan görünmekten çok çekiniyorum
  - biri beni sevince iliskiyi sabote ediyorum
  - kocam duygularını hiçbir zaman açamadı
  - iş ciddileşince kaçasım geliyor
  - nisanlim seni seviyorum diyemiyor
  - karşılık görünce hemen soğuyorum
  - beni hep belli bir mesafede tutuyor kendini bırakmıyor
  - kimsenin beni gercekten tanimasina izin vermiyorum
  - bağlanmaktan korktuğunu söylüyor
  - biri bana değer verince kapana kısılmış hissediyorum
  - insanlari kendimden uzaklastiriyorum
  - manitam tam bir kaçıngan
  - aşık olmaktan korkuyorum
  - cok yakin bi hafta sonundan sonra hep kabuguna cekiliyor
  - kimseye ihtiyaç duymak istemiyorum
  - duygusal yakınlık beni geriyor
  - incinmemek icin kendini tutuyor
  - yakınlaşmamak için herkeste kusur buluyorum
  - ıssız adam gibi sevdikçe kaçıyor
  - kalbimi kimseye acamiyorum
  - eşim duygusal olarak kapalı biri yakınlıktan ürküyor
  - sevilmek beni ürkütüyor kaçıyorum
  - erkek arkadasimin baglanma problemi var
  - kendimi ilişkiye tam bırakamıyom
  - içimi açınca çıplak kalmış gibi oluyorum
  - birine yakınlaşmaktan korkuyorum
  - sevgilimin bağlanma korkusu var
  - esime icimi acamiyorum
  - biri beni sevince duvar örüyorum
  - yakınlaşınca beni itiyor duygusal olarak
  - duygusal olarak kapaliyim
  - kaçıngan bağlanıyorum
  - kocam kırılgan yanını hiç göstermiyor
  - neden sevgiden kaciyorum
  - herkesi mesafede tutuyorum
  - kız arkadaşımın duvarları çok kalın
  - her guzel iliskiyi kendim baltaliyorum
  - birini hayatıma almak ürkütüyor
  - duygular derinleşince kaçıyor
  - kimseye baglanamiyorum
  - manitam bağlanmaktan kaçıyo
  reflections:
  - Yaklaştıkça karşındakinin geri çekilmesi kafa karıştırır.
  - Kapının açılmasını beklemek insanı yalnız hissettirebilir.
  - Yakınlıktan çekinmesi, senin ne kadar sevilesi olduğunla ilgili olmayabilir.
  - Onun hızına saygı duyup yine de daha fazlasına ihtiyaç duyabilirsin.
  - Ne zaman yaklaşıp ne zaman alan bırakacağını kestirmek zor.
  questions:
  - text: En çok ne zaman geri çekiliyor?
    quick_replies:
    - text: Yakınlaştıktan sonra
      response: O zaman geri çekilmesi, yakınlığın ona ne kadar dokunduğundan olabilir.
    - text: Duygular konuşulunca
      cues: [talking]
      response: Duygular, hiç pratik yapamadığı bir dil olabilir.
  - text: O zaman sen ne yapıyorsun?
    quick_replies:
    - text: Daha çok çabalıyorum
      cues: [pursuit]
      response: Çok doğal; ama kovalamakla kaçmak birbirini besliyor.
    - text: Ben de çekiliyorum
      cues: [withdrawal]
      response: Bu seni korur ama ikinizi de beklemede bırakır.
  - text: Kendisi bunun farkında mı?
    quick_replies:
    - text: Evet, söylüyor
      cues: [affirmation]
      act: affirm
      response: Bu farkındalık, birlikte üzerinde çalışabileceğiniz bir şey.
    - text: Pek değil
      cues: [denial]
      act: deny
      response: O zaman onu çözümlemek yerine gördüğünü yumuşakça anlatmak daha iyi olur.
  - text: Yanında en rahat olduğu anlar hangileri?
    quick_replies:
    - text: Birlikte bir şey yaparken
      cues: [fun]
      response: Onun yakınlık biçimi bu olabilir; küçük konuşmalar için de iyi bir zaman.
    - text: Sakin anlarda
      response: Demek yakınlık, kendisinden bir şey beklenmeyince geliyor.
  - text: Şu anki yakınlık sana yetiyor mu?
    quick_replies:
    - text: Yetiyor sayılır
      act: affirm
      response: O zaman küçük değişiklikler yetebilir.
    - text: Fazlasına ihtiyacım var
      act: deny
      response: Bu ihtiyaç haklı. Ona sabır göstermek, onu yok saymak olmamalı.
  steps:
  - Kişisel bir şey anlattığında teşekkür et ve o kadarıyla yetin. Sorularını başka güne sakla.
  - Yürürken ya da yemek yaparken, yan yana konuşmayı dene. Göz göze konuşmaktan daha kolay gelebilir.
  - Alan istemesinin bir yolunu birlikte bulun. Ne zaman yeniden konuşacağınız da belli olsun.
  - İhtiyaç duyduğun küçük ve somut bir yakınlığı söyle. Bir ay içinde o yöne adım atıp atmadığına bak.
  scripts:
  - Seni tanımak hoşuma gidiyor, kendi hızında açılabilirsin.
  - Alana ihtiyaç duyman sorun değil, ne zaman döneceğini bilmek bana iyi geliyor.
  - Yakınlaştıktan sonra uzaklaştığında seni özlüyorum ve kafam karışıyor.
  explanation: Birine dayanmak geçmişte güvensiz ya da boşuna geldiyse yakınlık, istense bile alarm çaldırabilir. Geri çekilmek alarmı susturur, üstüne gidilmesi ise yükseltir.
  normality: Yakınlıkta zorlanan çok insan var ve kişi isterse bu değişebilir. Senin ondan bir adım beklemen de o kadar doğal.
  role_question:
    text: Yakınlaşmakta daha çok zorlanan hanginiz?
    self_reply: Ben
    partner_reply: O
    self_pattern: korkuyorum|kaciyorum|oruyorum|acamiyorum|baglanamiyorum|korkum|soguyorum
    partner_pattern: (korkuyor|kaciyor|oruyor|acmiyor|baglanamiyor|korkusu var|cekiliyor)\b
  self_role:
    reflections:
    - İnsan yakınlığı hem isteyip hem de ondan kaçmak isteyebilir.
    - Kendini korumaya almanın bir zamanlar iyi bir nedeni olmuş olabilir.
    - Gerçekten tanınmak, hele karşındaki önemliyse, riskli gelebilir.
    - Bunu konuşman bile küçük bir açılma adımı.
    questions:
    - text: Uzaklaşma isteği en çok ne zaman geliyor?
      quick_replies:
      - text: İş ciddileşince
        cues: [relationship]
        response: Demek alarm tam kaybedecek bir şey olunca çalıyor.
      - text: İçimi açınca
        response: Görülmek, iyi geçse bile riskli gelebilir.
    - text: Geri çekildiğinde ne yapıyorsun?
      quick_replies:
      - text: Susuyorum, işe gömülüyorum
        cues: [withdrawal]
        response: Dışarıdan bu, umursamamak gibi görünebilir.
      - text: Kusur aramaya başlıyorum
        response: Kusur aramak, korkunun çıkış kapısı hazırlaması olabilir.
    - text: Birini içeri alırsan ne olmasından çekiniyorsun?
      quick_replies:
      - text: İncinmekten
        cues: [hurt, being_left]
        response: O savunmanın bir zamanlar iyi bir nedeni vardı muhtemelen.
      - text: Kendimi kaybetmekten
        cues: [freedom]
        response: O zaman hedef, içinde nefes payı olan bir yakınlık.
    - text: Yanında rahatça açılabildiğin biri oldu mu hiç?
      quick_replies:
      - text: Evet, oldu
        cues: [support]
        act: affirm
        response: Demek yapabiliyorsun. O kişinin tavrı, neye ihtiyacın olduğunun ipucu.
      - text: Pek olmadı
        cues: [nobody]
        act: deny
        response: O zaman bu senin için yeni; yavaş gitmen çok doğal.
    steps:
    - Bu hafta, seni yalnızca biraz zorlayan kişisel bir şey paylaş. Ardından gerçekte ne olduğuna bak.
    - Geri çekilmek istediğinde bunu söyle ve ne zaman haber vereceğini belirt.
    - Yakın bir anın ardından birden bitirme isteği gelirse üç gün bekle. Hemen öncesinde ne olduğunu yaz.
    scripts:
    - Yakınlaşmak beni biraz ürkütüyor ama bu seni önemsemediğimden değil.
    - Bugün biraz kendimle kalmaya ihtiyacım var, yarın seni görmek isterim.
