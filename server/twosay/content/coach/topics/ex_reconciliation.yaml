id: ex_reconciliation
quiz_slugs: []
trait_tags:
- past_ties
- forgiveness

en:
  name: Getting back with an ex
  keywords:
  - get back together
  - want my ex back
  - win back
  - second chance
  - ex wants me back
  - try again
  - reconcile
  - take back
  - on and off
  - rekindle
  - ex reached out
  - ex texted me
  - come back
  examples:
  - I want my ex back
  - getting back together
  - my ex texted me
  - second chance with ex
  - should I take my ex boyfriend back
  - how do I win her back
  - my ex wants to try again and says he's changed
  - I regret breaking up with my gf
  - we keep breaking up and getting back together
  - should I reach out to my ex after months of no contact
  - will he ever come back to me
  - my ex wife and I are thinking of reconciling
  - she messaged saying she misses me after dumping me
  - can it work the second time around
  - we've started seeing each other again after a year apart
  - my former fiancé showed up asking for another go
  - I'm meeting my ex for coffee and hoping we rekindle things
  - we're on again off again
  - how do I convince him to give us another shot
  - I still love my ex and think we could fix it
  - we just got back together and I don't want the same mistakes
  - my ex husband wants to come home
  - is it a bad idea to go back to an old flame
  - my ex unblocked me, is there hope
  - my friends say don't go back to her
  - I've been sleeping with my ex and want to be a couple again
  - should I wait for my ex to return
  - should I get back with my ex
  - is there any way of getting my ex back
  - my ex boyfriend wants me back
  - we broke up but I want to try again
  - is there any chance we'll get back together
  - my ex called and wants to meet
  - he left and now he's asking for another chance
  - should I text my ex that I miss her
  - I want to reconcile with my husband after our split
  - can exes make it work again
  - she came back after three months
  - how do I show my ex I've changed
  - I'm thinking about going back to him
  - my ex says she still loves me
  - we're talking again after the breakup
  - I broke it off and now I want him back
  - My ex and I broke up eight months ago because we were both immature. Last week he called to say he misses me and wants to start over. I still love him but I was only just feeling better. Should I give it another try?
  - I ended things with my girlfriend in the spring and it was the biggest mistake I have made. I have worked on myself since and would love another chance. How do I approach her without pushing her further away?
  - We have split up and reunited four times in three years. Each time he comes back it is wonderful for a month and then the old problems return. He is asking again. Can getting back together ever really last?
  - My former wife and I divorced five years ago and have recently been spending time together. The feelings are coming back on both sides. We are wondering about reconciliation but are nervous about repeating history.
  - My first love got in touch after ten years and we have been talking every night. We are both single now and she has hinted that we should pick up where we left off. Is it real or only nostalgia?
  - I pushed her away and now I realise she was the one. How can I win her back?
  - My ex and I have started talking again and he says he still loves me. Should I give it another go?
  - We broke up a year ago and I've worked on myself. Is there a chance she will take me back?
  - He left me for someone else and now he's begging to come home. Should I let him?
  - how do I get my boyfriend back after he ended it
  - how do I get her back
  - I want him back
  - we broke up but I want to fix it
  - We broke up six months ago and have started talking again. I have changed a lot. How do I show her and win her back?
  - My ex-boyfriend says he made a mistake and wants another try. I still love him but I am wary. Should I take him back?
  - I ended things in anger and regret it every day. He is not answering. Is there any chance of getting back together?
  - My ex-wife and I have been spending time together and the old feelings are there. Could it work a second time?
  reflections:
  - The thought of trying again can stir up hope and caution together.
  - Someone who once knew you so well can have a strong pull.
  - Missing a person and being good together are separate questions, and both matter.
  - With an ex, you know how good it can be and how it can hurt.
  - You’re allowed to take this more slowly than your feelings might like.
  questions:
  - text: Is trying again something you both want?
    quick_replies:
    - text: I think we both do
      cues: [affirmation]
      act: affirm
      response: Then you can afford to go slowly and do it properly.
    - text: Only one of us, so far
      cues: [me, unsure]
      act: deny
      response: It takes two, and that part can’t be argued or earned into being.
  - text: What ended it last time?
    quick_replies:
    - text: One big thing
      cues: [lies, once]
      response: Then that one thing has to be faced, or it will come back with you.
    - text: It built up slowly
      cues: [gradual, tense]
      response: Slow build-ups are easy to forget when you miss someone.
  - text: Has that really changed since?
    quick_replies:
    - text: I believe so
      cues: [affirmation]
      act: affirm
      response: Look for it in what’s been done, more than what’s been promised.
    - text: Not really
      cues: [denial]
      act: deny
      response: Then a second try would probably meet the same ending.
  - text: When is the pull strongest?
    quick_replies:
    - text: When I’m lonely
      cues: [apart, evening]
      response: Then some of it may be about the gap more than the person.
    - text: Even on good days
      cues: [often]
      response: That suggests it’s about them, and not only about being alone.
  - text: If it turned out just as it was before, would you still want it?
    quick_replies:
    - text: Yes, I would
      cues: [affirmation]
      act: affirm
      response: Make sure you’re remembering the last months as well as the first.
    - text: It has to be different
      cues: [change]
      act: deny
      response: Then what you want is a new relationship with the same person.
  steps:
  - Write down why it ended and what is different now. Count only changes you could point to.
  - If contact is welcome, send one clear, low-pressure message and leave the answer to them. Take silence or a no as an answer too.
  - If you’re both open to it, meet in the daytime for an hour. Notice how you feel the next morning.
  - Before calling it a fresh start, each name one thing you’ll do differently. Look at it again together in a month.
  scripts:
  - I’ve been thinking about us and would like to talk, but I’ll understand if you’d rather not.
  - If we try again, what do you think we’d each need to do differently?
  - I still care about you, and I need to go slowly to see whether things have changed.
  explanation: After a breakup, memory tends to keep the warm parts and blur the hard ones. The bond also outlasts the relationship, so the pull can be strong whether or not the problems have gone.
  normality: Yes, many people think about going back, and plenty try. It tends to go better when the reason it ended has really been dealt with.

tr:
  name: Eski sevgiliyle barışmak
  keywords:
  - barışmak
  - eski sevgilim döndü
  - geri dönmek
  - geri kazanmak
  - ikinci şans
  - yeniden denemek
  - tekrar başlamak
  - geri döner mi
  - eski sevgilim yazdı
  - ayrılıp barışıyoruz
  - tekrar denemek
  - ex döndü
  examples:
  - eski sevgilimi geri istiyorum
  - exim yazdı
  - geri doner mi
  - yeniden denesek mi
  - eski erkek arkadaşım dönmek istiyor kabul etsem mi
  - onu nasıl geri kazanırım
  - ayrildik ama degistim diyo tekrar deneyelim diyo
  - ayrıldığıma pişmanım geri dönmek istiyorum
  - sürekli ayrılıp barışıyoruz bu beşinci
  - aylar sonra eski sevgilime mesaj atsam mi
  - eski karımla yeniden bir araya gelmeyi düşünüyoruz
  - terk eden sevgilim özledim yazmış
  - ikinci kez denemek ise yarar mi ayriliktan sonra
  - bir yıl ayrı kaldıktan sonra tekrar görüşmeye başladık
  - eski nişanlım kapıma geldi bi şans daha istiyor
  - eski manitayla kahve icicez barisir miyiz
  - exten next olur mu
  - ayrıldığım kızı tekrar nasıl ikna ederim
  - hala seviyorum bastan baslasak duzelir bence
  - yeni barıştık ayrılıktan önceki hataları yapmak istemiyorum
  - eski kocam eve dönmek istiyor
  - eski sevgiliye donmek hata mi
  - engelimi kaldırmış dönecek mi acaba
  - arkadaşlarım sakın ona geri dönme diyor
  - donmesini beklemeli miyim
  - eski eşimle yeniden evlenmeyi konuşuyoruz
  - gece uyudun mu yazmış eski sevgilim cevap versem mi
  - ilk askim yillar sonra ulasti tekrar olur mu
  - ayrıldık ama barışmak için ne yapabilirim
  - eski kız arkadaşımla tekrar çıkmak istiyorum
  - giden sevgili nasil geri getirilir
  - eskisiyle yeniden başlamak mantıklı mı
  - exime dönsem mi kararsızım
  - eski sevgilimle barışmalı mıyım
  - eski kız arkadaşımı nasıl geri döndürürüm
  - eski sevgilim geri donmek istiyor
  - ayrıldık ama tekrar denemek istiyorum
  - yeniden bir araya gelme şansımız var mı
  - exim aradi bulusmak istiyo
  - bırakıp gitti şimdi ikinci şans istiyor
  - eski sevgilime özledim yazsam mı
  - ayrildigim esimle barismak istiyorum
  - ayrılanlar tekrar mutlu olur mu
  - üç ay sonra geri döndü
  - degistigimi eski sevgilime nasil gosteririm
  - ona geri dönmeyi düşünüyorum
  - eski nişanlım hala seni seviyorum diyor
  - ayriliktan sonra yine konusmaya basladik
  - ben ayrıldım şimdi geri istiyorum
  reflections:
  - Yeniden deneme fikri hem umudu hem tedirginliği uyandırabiliyor.
  - Seni bir zamanlar o kadar iyi tanımış birinin çekimi güçlü olur.
  - Özlemek başka, birlikte iyi olmak başka; ikisi de önemli.
  - Söz konusu eski bir ilişki olunca güzel yanını da acıtan yanını da biliyorsun.
  - Duyguların acele etse de sen ağırdan alabilirsin.
  questions:
  - text: Yeniden denemeyi ikiniz de istiyor musunuz?
    quick_replies:
    - text: Sanırım ikimiz de
      cues: [affirmation]
      act: affirm
      response: O zaman acele etmeden, hakkını vererek ilerleyebilirsiniz.
    - text: Şimdilik birimiz
      cues: [me, unsure]
      act: deny
      response: Bunun için iki kişi gerekir; ikna ya da çabayla olacak şey değil.
  - text: Geçen sefer neden bitmişti?
    quick_replies:
    - text: Büyük bir olay oldu
      cues: [lies, once]
      response: O zaman o olayla yüzleşmek gerekir; yoksa sizinle birlikte geri gelir.
    - text: Zamanla birikti
      cues: [gradual, tense]
      response: İnsan özleyince birikenleri kolay unutuyor.
  - text: O günden beri bu gerçekten değişti mi?
    quick_replies:
    - text: Bence değişti
      cues: [affirmation]
      act: affirm
      response: Bunu verilen sözlerde değil, yapılanlarda ara.
    - text: Pek değişmedi
      cues: [denial]
      act: deny
      response: O zaman ikinci deneme de büyük ihtimalle aynı yere varır.
  - text: Dönme isteği en çok ne zaman geliyor?
    quick_replies:
    - text: Yalnız hissedince
      cues: [apart, evening]
      response: O zaman bir kısmı kişiden çok boşlukla ilgili olabilir.
    - text: İyi günlerimde bile
      cues: [often]
      response: Bu, meselenin yalnızlık değil, gerçekten o olduğunu düşündürüyor.
  - text: Her şey eskisinin aynısı olsa yine ister miydin?
    quick_replies:
    - text: Evet, isterdim
      cues: [affirmation]
      act: affirm
      response: İlk ayları olduğu kadar son ayları da hatırladığından emin ol.
    - text: Farklı olması şart
      cues: [change]
      act: deny
      response: O zaman istediğin, aynı kişiyle yeni bir ilişki.
  steps:
  - Neden bittiğini ve şimdi neyin farklı olduğunu yaz. Yalnızca gözle görülür değişiklikleri say.
  - İletişime açıksa net ve baskısız tek bir mesaj gönder, gerisini ona bırak. Sessizliği de hayırı da yanıt kabul et.
  - İkiniz de istiyorsanız gündüz, bir saatliğine buluşun. Ertesi sabah nasıl hissettiğine bak.
  - Yeniden başlamadan önce ikiniz de farklı yapacağınız birer şey söyleyin. Bir ay sonra birlikte değerlendirin.
  scripts:
  - Bizi düşünüyorum ve konuşmak isterim; istemezsen de anlarım.
  - Yeniden denersek sence ikimizin de neyi farklı yapması gerekir?
  - Sana hâlâ değer veriyorum ama bir şeylerin değiştiğini görmek için yavaş ilerlemek istiyorum.
  explanation: Ayrılıktan sonra hafıza güzel anları saklar, zor olanları soluklaştırır. Bağ da ilişkiden uzun sürdüğü için sorunlar çözülmese bile dönme isteği güçlü olabilir.
  normality: Evet, pek çok kişi dönmeyi düşünür, deneyen de çoktur. Ayrılığın nedeni gerçekten ele alınmışsa yürüme ihtimali artar.
