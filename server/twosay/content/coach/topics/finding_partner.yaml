id: finding_partner
quiz_slugs:
- attraction
- dealbreakers
trait_tags:
- sociability
- risk_tolerance

en:
  name: Finding someone
  keywords:
  - single
  - find love
  - find someone
  - meet someone
  - meet people
  - dating apps
  - never had a partner
  - forever alone
  - no matches
  - tinder
  - the right person
  - nobody wants me
  - start dating again
  - never been in a relationship
  examples:
  - tired of being single
  - I can't find anyone
  - dating apps are awful
  - never had a girlfriend
  - how do I meet someone
  - will I ever find love
  - all my friends are married and I'm still on my own
  - I get no matches on hinge or bumble
  - I've never had a boyfriend and I'm 29
  - I keep attracting the wrong men
  - where do people meet these days
  - how do I start dating again after years alone
  - nothing ever gets past a first date
  - I'm scared I'll end up alone
  - I want a wife and family but can't find the right person
  - why does nobody want to date me
  - are my standards too high
  - I'm too shy to meet new people
  - burnt out from swiping
  - every woman I ask out rejects me
  - there's no one single in my small town
  - how do I find a husband at forty
  - nobody I meet wants anything serious
  - I always go for unavailable people
  - I've been single for six years
  - dating as a single mum feels impossible
  - how do I put myself out there
  - how do I find a girlfriend
  - I want a boyfriend but never meet anyone
  - why am I still single
  - I'm lonely and want a relationship
  - online dating isn't working for me
  - I can't get a date
  - how do I find the right person
  - I feel like I'll be single forever
  - I have no luck with women
  - all the good men seem to be taken
  - I'm ready to date but don't know where to look
  - I've never been in a relationship
  - tinder is getting me nowhere
  - how can I meet people without apps
  - everyone has someone except me
  - I'm looking for love at fifty
  - I am 33 and have never been in a proper relationship. I have a good job and plenty of friends, but online dating goes nowhere and I never meet anyone in real life. I am starting to think something is wrong with me.
  - I have been on more than thirty first dates this year and have not clicked with anybody. It feels like a second job. I really want a life partner but I am losing hope that the right person exists.
  - I was widowed four years ago and I finally feel ready to look for companionship. I am 56 and have not dated since I was twenty. I have no idea where to begin or how to write a profile.
  - I am a 25 year old introvert who works from home. I would love to have a girlfriend but I go weeks without meeting anyone new, and I get hardly any likes on the apps. How do people like me find someone?
  - Every man I pick turns out to be wrong for me within a couple of months, and then I am single again. My younger sister just got engaged and I feel left behind. How do I choose better and find something lasting?
  - Women only ever see me as a friend and I keep getting rejected. How do I get a girlfriend?
  - I'm nearly forty and have never had anything serious. Will I ever find someone who loves me?
  - I always attract the wrong kind of men. Why can't I find a decent relationship?
  - I am 31 and have never had a girlfriend. Everyone around me is pairing off.
  - Women always tell me I am a great guy but they only see me as a friend. How do I get someone to want me?
  - I keep attracting men who are unavailable or only want sex. How do I find a decent one who wants a relationship?
  - I am shy, in my fifties and single again. I don't know where people meet. Will I ever find love?
  reflections:
  - Wanting someone to share life with is a big thing to have so little control over.
  - Looking for the right person can be tiring in a way others don’t always see.
  - Not having met them yet isn’t a verdict on you.
  - It takes some courage to stay hopeful about this.
  - You can have a good life and still really want a partner in it.
  questions:
  - text: Where does it tend to get stuck?
    quick_replies:
    - text: Meeting people at all
      cues: [work]
      response: Then it’s a matter of opportunity, which says nothing about your worth.
    - text: Getting past the start
      response: Most beginnings fizzle for everyone, though it’s hard not to take it personally.
  - text: How do you mostly meet people at the moment?
    quick_replies:
    - text: On apps
      cues: [screens, social_media]
      response: Apps bring a lot of small rejections for each real conversation.
    - text: I don’t, really
      response: Then even one new regular place would change your odds.
  - text: How much energy do you have for dating just now?
    quick_replies:
    - text: I’m up for it
      cues: [fine]
      response: Good. Spend it where you’d enjoy yourself anyway.
    - text: I’m worn out
      cues: [tired]
      response: A rest isn’t giving up. Dating goes better when it isn’t a chore.
  - text: What matters most to you in a partner?
    quick_replies:
    - text: Kindness and steadiness
      cues: [security]
      response: Those show slowly, so a quiet first date may deserve a second.
    - text: A real spark
      cues: [fun]
      response: Spark matters, and it sometimes takes a few meetings to catch.
  - text: Is the urgency coming from you, or from people around you?
    quick_replies:
    - text: Mostly from me
      cues: [me]
      response: It’s a good thing to want, and nothing to be embarrassed by.
    - text: A lot is from others
      cues: [my_people]
      response: Other people’s timetable is a poor guide to your own life.
  steps:
  - Join one thing where the same people meet every week, and go four times before judging it.
  - Write down three qualities you really need and three you could be flexible about. Use the first list when deciding on a second date.
  - Tell two friends you’d welcome an introduction, and give them an idea of who might suit you.
  - If you use apps, limit them to a couple of short sessions a week. When a chat goes well, suggest a brief meeting somewhere public.
  scripts:
  - I’d like to meet someone, so if anyone comes to mind, I’d love an introduction.
  - I’ve enjoyed this chat, so shall we carry it on over coffee sometime?
  - I’m hoping for something real, and I’m happy to take my time getting there.
  explanation: Meeting someone depends a lot on chance and on how often you see new people more than once. Adult life offers fewer of those chances, which is easy to mistake for a personal failing.
  normality: Yes, long stretches of being single are common at every age. People meet partners on very different timelines.

tr:
  name: Birini bulmak
  keywords:
  - bekar
  - sevgili bulamıyorum
  - kimseyi bulamıyorum
  - doğru insan
  - hiç sevgilim olmadı
  - tanışamıyorum
  - evde kaldım
  - tinder
  - sap
  - kısmet
  - biriyle tanışmak
  - yalnızlıktan
  - eşleşme
  examples:
  - sevgili bulamıyorum
  - yalnizliktan biktim
  - hiç sevgilim olmadı
  - evde kaldım galiba
  - biriyle nasıl tanışırım
  - gerçek aşkı bulabilecek miyim
  - butun arkadaslarim evlendi ben hala bekarim
  - tinderda bumbleda hiç eşleşme gelmiyor
  - 29 yaşındayım hiç erkek arkadaşım olmadı
  - hep yanlis insanlari buluyorum
  - insanlar nerde tanışıyor artık
  - yıllar sonra yeniden birileriyle tanışmaya nasıl başlarım
  - kimseyle ilk bulusmadan oteye gidemiyorum
  - ömür boyu yalnız kalacağım diye endişeliyim
  - evlenmek istiyorum ama doğru insan karşıma çıkmıyor
  - neden kimse benimle cikmak istemiyor
  - çok mu seçiciyim kimseyi beğenemiyorum
  - çekingenim yeni insanlarla tanışamıyorum
  - flort uygulamalarindan yoruldum
  - kime yazsam reddediliyorum
  - küçük yerde yaşıyorum çevrem yok
  - kirk yasindan sonra es bulunur mu
  - karşıma ciddi düşünen kimse çıkmıyo
  - kısmetim kapalı sanki
  - alti yildir sapim
  - bekar anne olarak birini bulmak çok zor
  - manita yapmak istiyorum nerden başlasam
  - hayatimda biri olsun istiyorum
  - kız arkadaş nasıl bulunur
  - herkes çift bi ben tekim
  - ev is arasi gidip geliyorum kimseyle tanisamiyom
  - aşkta hiç şansım yok
  - hayat arkadaşı arıyorum düzgün biri kalmamış
  - nasıl sevgili bulurum
  - sevgilim olsun istiyorum ama kimseyle tanışamıyorum
  - neden hala yalnizim
  - bekarım ve ilişki istiyorum
  - tanışma uygulamaları işe yaramıyor
  - kimse benimle bulusmuyor
  - doğru insanı nasıl bulurum
  - hep bekar kalacakmışım gibi
  - kizlar bana hic bakmiyor
  - düzgün erkek kalmamış
  - ilişkiye hazırım ama nerde arayacağımı bilmiyorum
  - hic iliskim olmadi
  - tinderdan bi şey çıkmıyo
  - uygulama olmadan nasıl biriyle tanışılır
  - herkesin sevgilisi var benim yok
  - evlenecek birini bulamıyorum
  reflections:
  - Hayatı paylaşacak birini isteyip bunun tamamen elinde olmaması zor.
  - Doğru insanı aramak, dışarıdan pek görünmeyen bir yorgunluk yaratabiliyor.
  - Henüz karşılaşmamış olman senin değerini göstermez.
  - Bu konuda umudunu korumak cesaret ister.
  - Hayatın güzel olsa da yanında birini çok isteyebilirsin.
  questions:
  - text: En çok hangi aşamada takılıyorsun?
    quick_replies:
    - text: Tanışma aşamasında
      cues: [work]
      response: O zaman mesele fırsat; senin değerinle ilgisi yok.
    - text: Devamını getirmekte
      response: Başlangıçların çoğu herkeste söner; yine de üstüne alınmamak zor.
  - text: Bu aralar insanlarla nasıl tanışıyorsun?
    quick_replies:
    - text: Uygulamalardan
      cues: [screens, social_media]
      response: Uygulamalarda her gerçek sohbete bir sürü küçük hayal kırıklığı düşüyor.
    - text: Pek tanışmıyorum
      response: O zaman düzenli gideceğin tek bir yeni yer bile şansını değiştirir.
  - text: Şu an yeni biriyle tanışmaya ne kadar hevesin var?
    quick_replies:
    - text: Hevesim var
      cues: [fine]
      response: Güzel. O hevesi zaten keyif alacağın yerlere harca.
    - text: Çok yoruldum
      cues: [tired]
      response: Ara vermek vazgeçmek değil. Görev gibi olmayınca daha iyi gider.
  - text: Bir insanda senin için en önemlisi ne?
    quick_replies:
    - text: İyi ve güvenilir olması
      cues: [security]
      response: Bunlar yavaş belli olur; sakin geçen ilk buluşma ikinciyi hak edebilir.
    - text: Elektrik almak
      cues: [fun]
      response: Elektrik önemli; bazen de birkaç buluşmadan sonra gelir.
  - text: Bu istek daha çok senden mi geliyor, çevrenden mi?
    quick_replies:
    - text: Daha çok benden
      cues: [me]
      response: Bu güzel bir istek; çekinilecek bir yanı yok.
    - text: Çevre baskısı da var
      cues: [my_people]
      response: Başkalarının takvimi, senin hayatın için iyi bir rehber değil.
  steps:
  - Aynı insanların her hafta buluştuğu bir kursa ya da gruba katıl. Karar vermeden önce dört kez git.
  - Olmazsa olmaz üç özelliği ve esneyebileceğin üç özelliği yaz. İkinci buluşmaya karar verirken ilk listeye bak.
  - İki arkadaşına tanıştırılmaya açık olduğunu söyle, nasıl birini aradığını da anlat.
  - Uygulama kullanıyorsan haftada birkaç kısa zamanla sınırla. Sohbet iyi giderse kalabalık bir yerde kısa bir buluşma öner.
  scripts:
  - Biriyle tanışmaya açığım, aklına gelen olursa tanıştırmana sevinirim.
  - Sohbet çok keyifliydi, bir ara kahve içip devam edelim mi?
  - Gerçek bir ilişki arıyorum ama acelem yok.
  explanation: Biriyle tanışmak büyük ölçüde şansa ve yeni insanları ne sıklıkla tekrar gördüğüne bağlıdır. Yetişkinlikte bu fırsatlar azalır, insan da bunu kolayca kendi kusuru sanır.
  normality: Evet, uzun süre yalnız olmak her yaşta yaygın. Herkesin karşılaşma zamanı başka.
