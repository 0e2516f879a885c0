id: relationship_insecurity
quiz_slugs:
- trust
- communication
trait_tags:
- reassurance
- benefit_of_doubt
- attentiveness

en:
  name: Feeling insecure
  keywords:
  - insecure
  - insecurity
  - not good enough
  - overthink
  - reassurance
  - afraid they will leave
  - self esteem
  - anxious
  - anxiety
  - abandonment
  - really loves me
  - out of my league
  - worry
  - confidence
  - find someone better
  - fear of losing
  examples:
  - I feel insecure
  - not good enough
  - relationship anxiety
  - I overthink everything
  - I'm scared my boyfriend will leave me
  - I keep asking my wife if she still loves me
  - my gf is out of my league
  - I need constant reassurance
  - when he's slow to reply I think he's gone off me
  - I feel ugly and don't get why my husband is with me
  - I'm afraid she'll find someone better
  - things are going well and I'm waiting for it to go wrong
  - my low self esteem is affecting our relationship
  - I always think my fiancé is mad at me
  - I have an anxious attachment style
  - I've gained weight and worry he's not attracted to me
  - I feel like I don't deserve her
  - I analyse every text for signs he's losing interest
  - my partner is insecure and never believes I love them
  - fear of abandonment
  - I worry that I'm boring and he'll get tired of me
  - I feel like I'm too much
  - I don't believe it when she compliments me
  - what if I love him more than he loves me
  - a small change in tone sends me spiralling
  - I feel inadequate next to my successful girlfriend
  - how do I feel more secure and confident with him
  - I'm so insecure in my relationship
  - I feel like I'm not enough for him
  - I constantly worry she'll leave
  - does my husband really love me or am I being silly
  - I overthink every little thing my girlfriend does
  - I'm afraid of losing him
  - my insecurities are pushing my wife away
  - I never feel pretty enough for my boyfriend
  - why would anyone want to stay with me
  - I get anxious that he's going to break up with me
  - I keep seeking reassurance
  - I have no self confidence around my fiancée
  - I always fear the worst about us
  - he could do so much better than me
  - I feel unworthy of love
  - how do I stop worrying that it will end
  - My boyfriend is kind and tells me he loves me every day, but I am convinced he will wake up and realise he could do better. If he is a bit quiet I panic and ask if we're okay. How do I stop overthinking?
  - I have never had much confidence, and my wife is beautiful and clever. After six years I still feel like a fraud who got lucky. I keep putting myself down and she is running out of ways to reassure me.
  - Since having our second baby I hate my body and feel unlovable. My husband says I am gorgeous but I assume he is just being nice. I worry all the time that he is disappointed and will stop loving me.
  - This is the first healthy relationship I have had and I have never been so anxious. Nothing is wrong, yet I reread our messages, look for hidden meanings and imagine her dumping me. I am afraid my insecurities will ruin it.
  - My fiancée asks several times a day whether I really want to marry her and whether I still find her pretty. I do, and I say so, but her self doubt always comes back. How can I help her feel secure?
  - My boyfriend is good to me but I constantly worry that he will get bored and leave. How do I stop feeling this way?
  - I feel like I'm too much and that she only puts up with me, even though she says otherwise.
  - Things are finally going well and I keep waiting for it to go wrong. Why can't I believe I deserve it?
  - I have low self esteem and keep asking if he still loves me. My anxiety is pushing him away.
  - I think every other woman is prettier than me and I don't see why he chose me.
  - My girlfriend tells me she loves me and I can't believe it. I keep thinking she will realise that she can do better. How do I stop needing reassurance?
  - For the first time someone treats me well and I am waiting for it to go wrong. I don't feel that I deserve him.
  - I always think I am irritating my boyfriend even though he says I am not. I apologise all the time and overthink every text.
  - I have low self-esteem and hate my body, and I compare myself to every woman he sees. I never feel good enough for him.
  - I get anxious whenever my partner is quiet and convince myself he is about to leave. My fear of abandonment is wearing us both out.
  reflections:
  - When someone matters this much, the thought of losing them can get very loud.
  - Insecurity can make a small silence feel like an answer.
  - Hearing that you’re loved and feeling it aren’t always the same thing.
  - It’s tiring when part of the mind is always checking that things are okay.
  - A worry can feel completely convincing without being true.
  questions:
  - text: When does the insecurity tend to get loudest?
    quick_replies:
    - text: When we’re apart
      cues: [apart]
      response: With nothing to go on, worry writes its own story.
    - text: When the mood shifts
      cues: [no_reply]
      response: So you notice every change, and assume it’s about you. Often it isn’t.
  - text: Is it new, or familiar from before this relationship?
    quick_replies:
    - text: It’s new
      cues: [recent]
      act: affirm
      response: Then it’s worth asking what in this relationship stirs it.
    - text: Very familiar
      cues: [from_start]
      act: deny
      response: Then it’s an old companion, and not necessarily news about this relationship.
  - text: How long does reassurance usually help for?
    quick_replies:
    - text: A good while
      cues: [days]
      response: Then asking for it plainly is a good strategy.
    - text: Not long at all
      cues: [short_lived]
      response: Then some of the steadiness will need to come from inside.
  - text: What does the worry tend to say?
    quick_replies:
    - text: I’m not enough
      cues: [not_enough]
      response: That’s a painful thought, and feeling it strongly doesn’t make it true.
    - text: This won’t last
      cues: [being_left]
      response: Bracing for an ending makes it hard to enjoy what’s here.
  - text: When do things feel most secure between you?
    quick_replies:
    - text: When we’re together
      response: So the relationship itself feels good, and the gaps are the hard part.
    - text: After a good talk
      cues: [talking]
      response: Then talking is your anchor, and worth doing before the worry peaks.
  steps:
  - When the worry starts, write down what happened, what you fear it means and one other explanation. Read it again in an hour.
  - Keep a note of small moments of care between you this week. Look at it when doubt turns up.
  - Agree on one steady ritual, like a goodnight message. Something predictable often calms more than reassurance on demand.
  - Give an hour this week to something that makes you feel capable and has nothing to do with the relationship.
  scripts:
  - I’m having a wobbly day, and a hug would help more than anything.
  - The story in my head is that something’s wrong between us, so can I check it with you?
  - Could we tell each other what makes us feel most loved?
  explanation: When closeness has felt uncertain, now or in the past, the mind learns to scan for signs of losing it. Reassurance quiets that briefly, so the urge to check comes back.
  normality: Nearly everyone feels insecure in love sometimes. If it takes up much of the day or affects sleep, a counsellor can help loosen its grip.

tr:
  name: Yetersizlik ve kaybetme kaygısı
  keywords:
  - özgüven
  - yetersiz
  - kaybetme korkusu
  - terk edilme korkusu
  - beni seviyor mu
  - kafamda kuruyorum
  - kaygı
  - kuruntu
  - benden sıkılacak
  - daha iyisini bulur
  - layık değilim
  - onay
  - overthink
  - çirkin hissediyorum
  examples:
  - kaybetme korkusu
  - kendimi yetersiz hissediyorum
  - cok kafamda kuruyorum
  - ilişki kaygısı
  - sevgilim beni bırakacak diye çok endişeleniyorum
  - karıma sürekli beni seviyor musun diye soruyorum
  - kiz arkadasim bana fazla iyi ona layik degilim
  - sürekli onay ve güvence bekliyorum
  - geç cevap verince benden sıkıldı sanıyorum
  - kendimi cirkin buluyorum kocam bende ne buluyor
  - benden iyisini bulur diye ödüm kopuyor
  - her şey güzel gidiyor kesin bozulacak diye bekliyorum
  - ozguvensizligim iliskimi etkiliyor
  - nişanlım bana kızdı mı diye düşünüp duruyorum
  - kaygılı bağlanıyorum
  - kilo aldim artik beni begenmez diye dusunuyorum
  - sevilmeyi hak etmiyorum gibi geliyor
  - her mesajını didik didik edip anlam çıkarıyorum
  - manitam cok ozguvensiz sevdigime inanmiyo
  - terk edilme korkum var
  - sıkıcı biriyim bi gün bıkacak benden
  - iltifat edince inanamiyorum
  - ya ben onu daha çok seviyorsam
  - ses tonu değişse panik oluyorum bitti sanıyorum
  - esimin yaninda kendimi ezik ve eksik hissediyorum
  - overthink yapmaktan ilişkinin tadını çıkaramıyorum
  - erkek arkadaşıma yetemiyorum sanki
  - beni gercekten seviyor mu diye surekli kuruntu yapiyorum
  - kendime güvenim yok o çok başarılı
  - iyi miyiz diye günde on kere soruyom
  - ortada bisey yokken ayrilacak diye evham yapiyorum
  - ilişkide nasıl daha özgüvenli olurum
  - vücudumdan utanıyorum eşim soğur diye kaygılıyım
  - ilişkide çok özgüvensizim
  - ona yetmediğimi düşünüyorum
  - beni terk edecek diye surekli kaygiliyim
  - kocam beni gerçekten seviyor mu yoksa kuruyor muyum
  - sevgilimin her hareketini fazla düşünüyorum
  - onu kaybetmekten cok korkuyorum
  - komplekslerim karımı yoruyor
  - kendimi yeterince güzel hissetmiyorum
  - benimle neden kalsin ki
  - benden ayrılacak diye içim içimi yiyor
  - sürekli sevdiğini duymaya ihtiyacım var
  - nisanlimin yaninda kendime guvenemiyorum
  - ilişkimiz için hep en kötüsünü düşünüyorum
  - benden çok daha iyisini bulabilir
  - kendimi degersiz ve yetersiz goruyorum iliskide
  - bitecek diye endişelenmeyi nasıl bırakırım
  reflections:
  - Biri bu kadar önemli olunca onu kaybetme düşüncesi de büyüyebiliyor.
  - Kaygı, küçücük bir sessizliği bile bir yanıt gibi gösterebilir.
  - Sevildiğini duymakla hissetmek her zaman aynı şey değil.
  - Aklın bir yanının sürekli “iyi miyiz” diye yoklaması yorucu.
  - Bir kaygı çok inandırıcı gelip yine de doğru olmayabilir.
  questions:
  - text: Bu kaygı en çok ne zaman artıyor?
    quick_replies:
    - text: Ayrıyken
      cues: [apart]
      response: Elde bilgi olmayınca kaygı kendi hikâyesini yazıyor.
    - text: Havası değişince
      cues: [no_reply]
      response: Demek her değişimi fark edip kendine yoruyorsun. Çoğu zaman seninle ilgili değildir.
  - text: Yeni bir his mi, bu ilişkiden önce de var mıydı?
    quick_replies:
    - text: Yeni
      cues: [recent]
      act: affirm
      response: O zaman bu ilişkide neyin onu uyandırdığına bakmaya değer.
    - text: Eskiden de vardı
      cues: [from_start]
      act: deny
      response: Demek eski bir tanıdık; bu ilişki hakkında bir şey söylemiyor olabilir.
  - text: Güzel bir söz duymak ne kadar süre rahatlatıyor?
    quick_replies:
    - text: Epey bir süre
      cues: [days]
      response: O zaman bunu açıkça istemek iyi bir yol.
    - text: Çok kısa
      cues: [short_lived]
      response: O zaman o güvenin bir kısmının içeriden gelmesi gerekecek.
  - text: O kaygı dile gelse ne derdi?
    quick_replies:
    - text: Yeterli değilim
      cues: [not_enough]
      response: Acı bir düşünce; ama güçlü hissetmen onu doğru yapmaz.
    - text: Bu ilişki sürmez
      cues: [being_left]
      response: Sona hazırlanırken eldekinin tadını çıkarmak zor.
  - text: Aranızda her şey en çok ne zaman sağlam geliyor?
    quick_replies:
    - text: Yan yanayken
      response: Demek ilişkinin kendisi iyi geliyor; zor olan aralar.
    - text: Güzelce konuşunca
      cues: [talking]
      response: Demek sana iyi gelen konuşmak; kaygı büyümeden yapmaya değer.
  steps:
  - Kaygı başlayınca ne olduğunu, bunu neye yorduğunu ve başka bir olası açıklamayı yaz. Bir saat sonra yeniden oku.
  - Bu hafta aranızdaki küçük ilgi anlarını not et. Şüphe geldiğinde açıp bak.
  - İyi geceler mesajı gibi düzenli bir alışkanlık edinin. Geleceği belli olan ilgi, sorarak alınandan daha çok rahatlatır.
  - Bu hafta bir saatini, ilişkiyle ilgisi olmayan ve sana kendini iyi hissettiren bir uğraşa ayır.
  scripts:
  - Bugün biraz hassasım, bir sarılsan çok iyi gelir.
  - Kafamda aramızda bir sorun varmış gibi kuruyorum, sana sorabilir miyim?
  - En çok ne zaman sevildiğimizi hissettiğimizi birbirimize anlatalım mı?
  explanation: Yakınlık şimdi ya da geçmişte pamuk ipliğine bağlı gibi geldiyse zihin kayıp işareti aramayı öğrenir. Güzel sözler bunu kısa süre yatıştırır, sonra yoklama isteği geri gelir.
  normality: Hemen herkes severken zaman zaman böyle hisseder. Günün çoğunu kaplıyor ya da uykuyu bozuyorsa bir psikologla konuşmak rahatlatabilir.
