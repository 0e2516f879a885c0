# Sentences by trait tag. `default` serves a trait that exists only in the database.
# A headline is a clause: the English one follows “You”.
privacy:
  topic:
    en: what stays private
    tr: mahremiyet
  low:
    headlines:
    - en: like things out in the open
      tr: her şey açık olsun istiyorsun
    - en: prefer an open book
      tr: gizli saklıyı sevmiyorsun
    descriptions:
    - en: Openness is how closeness feels to you. The fewer closed doors, the more you relax.
      tr: Senin için yakınlık, açıklık demek. Kapalı kapı azaldıkça için rahatlıyor.
    - en: You see little need for fences between people who love each other.
      tr: Birbirini seven insanların arasına çit çekmeye pek gerek görmüyorsun.
    suggestion:
      en: Tell your partner what openness gives you. “It makes me feel included” is easier to hear than “Why didn’t you tell me?”
      tr: Açıklığın sana ne hissettirdiğini anlat. “Kendimi hayatının içinde hissediyorum” cümlesi, “Neden söylemedin?” sorusundan daha kolay duyulur.
  high:
    headlines:
    - en: leave room for privacy
      tr: özel alana saygı duyuyorsun
    - en: respect a closed door
      tr: mahremiyeti önemsiyorsun
    descriptions:
    - en: You treat privacy as a normal part of being close. Not everything has to be on show.
      tr: Mahremiyeti yakınlığın doğal bir parçası sayıyorsun. Her şeyin ortada olması gerekmiyor.
    - en: To you, some things stay with the person they belong to until that person chooses to share them.
      tr: Sana göre bazı şeyler, sahibi paylaşmak isteyene kadar onda kalmalı.
    suggestion:
      en: Name one thing you like to keep private and one you would always share. A boundary feels warmer with an invitation beside it.
      tr: Sende kalsın istediğin bir şeyi ve her zaman paylaşacağın bir şeyi söyle. Yanında bir davet olunca sınır da daha sıcak gelir.
  mixed:
  - en: You are open about some things and private about others. It depends on what is behind the door.
    tr: Bazı konularda açıklıktan, bazılarında mahremiyetten yanasın. Kapının ardında ne olduğuna bakıyorsun.
  - en: You have no blanket rule on privacy, and weigh each case as it comes.
    tr: Mahremiyet konusunda tek bir kuralın yok; her durumu ayrı tartıyorsun.

candor:
  topic:
    en: honesty and tact
    tr: açık sözlülük
  low:
    headlines:
    - en: put kindness first
      tr: önce nezaket diyorsun
    - en: like the truth served gently
      tr: kalp kırmamayı önemsiyorsun
    descriptions:
    - en: You care how a truth lands. A little tact looks like love to you.
      tr: Gerçeğin nasıl söylendiğini önemsiyorsun. Biraz incelik sana sevgi gibi geliyor.
    - en: When feelings are at stake, you will trade some bluntness for a softer landing.
      tr: İşin içinde duygular varsa dobralıktansa yumuşak bir dili seçiyorsun.
    suggestion:
      en: 'Tell your partner how you like to hear hard things: when, where and with what opening words.'
      tr: 'Zor şeyleri nasıl duymak istediğini sevgiline anlat: ne zaman, nerede, hangi sözlerle başlayarak?'
  high:
    headlines:
    - en: want the truth straight
      tr: gerçeği olduğu gibi istiyorsun
    - en: value plain honesty
      tr: dürüstlük bekliyorsun
    descriptions:
    - en: You would take an awkward truth over a comfortable story. Knowing where you stand lets you relax.
      tr: Tatlı bir hikâyedense tatsız bir gerçeği seçiyorsun. Neyin ne olduğunu bilmek seni rahatlatıyor.
    - en: Straight talk feels like respect to you, even when it stings for a minute.
      tr: Bir an canını yaksa da açık konuşmayı saygı olarak görüyorsun.
    suggestion:
      en: Next time your partner tells you something awkward, thank them before you respond. It makes the next truth easier to tell.
      tr: Sevgilin söylemesi zor bir şeyi söylediğinde, cevap vermeden önce teşekkür et. Bir sonraki gerçeği söylemek kolaylaşır.
  mixed:
  - en: You want some truths straight and others gift-wrapped. The subject decides which.
    tr: Bazı gerçekleri dümdüz, bazılarını yumuşatılmış istiyorsun. Hangisi olacağını konu belirliyor.
  - en: Honesty and tact both count with you, and neither wins every time.
    tr: Dürüstlük de incelik de senin için önemli; her seferinde aynısı kazanmıyor.

reliability:
  topic:
    en: promises and plans
    tr: verilen sözler
  low:
    headlines:
    - en: let plans bend
      tr: esnek davranıyorsun
    - en: go with the flow
      tr: akışına bırakıyorsun
    descriptions:
    - en: You leave room for life to get in the way. Perfect follow-through is a bonus to you more than a rule.
      tr: Hayatın araya girebileceğini biliyorsun. Her sözün harfiyen tutulması senin için kuraldan çok güzel bir artı.
    - en: You look at the intention behind a promise more than at its small print.
      tr: Bir sözün ayrıntısından çok arkasındaki niyete bakıyorsun.
    suggestion:
      en: Because you are flexible, your partner may not spot the promise that really matters. When one does, say so.
      tr: Esnek olduğun için sevgilin hangi sözün gerçekten önemli olduğunu fark etmeyebilir. Öyle bir söz olduğunda açıkça söyle.
  high:
    headlines:
    - en: take promises seriously
      tr: verilen sözü ciddiye alıyorsun
    - en: count on follow-through
      tr: söz sözdür diyorsun
    descriptions:
    - en: A promise is something you build on, so following through counts even in small things.
      tr: Verilen söze göre hareket ediyorsun; bu yüzden küçük şeylerde bile sözün tutulması önemli.
    - en: For you, trust is made of ordinary moments when someone does what they said they would.
      tr: Senin için güven, birinin dediğini yaptığı sıradan anlardan oluşuyor.
    suggestion:
      en: Agree on a way to tell “I’ll try” from “I promise”. It spares you both a lot of small disappointments.
      tr: “Denerim” ile “Söz” arasındaki farkı birlikte netleştirin. İkinizi de pek çok küçük hayal kırıklığından kurtarır.
  mixed:
  - en: Some promises are set in stone for you, and others are written in pencil.
    tr: Senin için bazı sözler taşa kazınmış, bazıları kurşun kalemle yazılmış.
  - en: You can be flexible about one commitment and firm about the next. What is at stake makes the difference.
    tr: Bir sözde esnek, diğerinde kararlı olabiliyorsun. Farkı, işin ucunda ne olduğu belirliyor.

benefit_of_doubt:
  topic:
    en: the benefit of the doubt
    tr: iyiye yorma
  low:
    headlines:
    - en: like the full story
      tr: işin aslını bilmek istiyorsun
    - en: prefer asking to guessing
      tr: tahmin yerine sormayı seçiyorsun
    descriptions:
    - en: Gaps in a story stay with you. A simple explanation settles you faster than time does.
      tr: Hikâyedeki boşluklar aklında kalıyor. Basit bir açıklama seni zamandan daha çabuk rahatlatıyor.
    - en: Your trust grows from understanding what happened, so you like to have the context.
      tr: Güvenin, olanı anladıkça büyüyor; bu yüzden işin öncesini sonrasını bilmek istiyorsun.
    suggestion:
      en: When something looks odd, ask early and lightly. “I got curious about this” opens more doors than a week of wondering.
      tr: Bir şey tuhaf geldiğinde erkenden, sakince sor. “Şunu merak ettim” demek, bir hafta içinde büyütmekten daha çok kapı açar.
  high:
    headlines:
    - en: assume the best
      tr: iyiye yoruyorsun
    - en: start from trust
      tr: önce güveniyorsun
    descriptions:
    - en: When something could be read two ways, you tend to pick the kinder reading.
      tr: Bir şey iki türlü anlaşılabiliyorsa genelde iyi olanı seçiyorsun.
    - en: You can leave a loose end loose. Your trust doesn’t wait for every detail.
      tr: Her ayrıntının peşine düşmüyorsun. Güvenmek için bütün parçaların oturmasını beklemiyorsun.
    suggestion:
      en: Trusting easily doesn’t cost you the right to ask. If something ever does nag at you, mention it while it is small.
      tr: Kolay güvenmen, soru sorma hakkını elinden almaz. Bir gün aklına bir şey takılırsa büyümeden söyle.
  mixed:
  - en: You let some odd moments pass and want a word about others.
    tr: Bazı tuhaflıkların üstünde durmuyor, bazıları için iki çift laf bekliyorsun.
  - en: You give the benefit of the doubt, though not as a blank cheque.
    tr: İyi niyetle yaklaşıyorsun ama açık çek de vermiyorsun.

reassurance:
  topic:
    en: reassurance
    tr: güvence ihtiyacı
  low:
    headlines:
    - en: need little reassurance
      tr: sevgiye kanıt aramıyorsun
    - en: take love as given
      tr: sevildiğini biliyorsun
    descriptions:
    - en: You can feel loved without frequent reminders. What was true yesterday still holds for you today.
      tr: Sık sık hatırlatılmasa da sevildiğini hissedebiliyorsun. Dün geçerli olan senin için bugün de geçerli.
    - en: You don’t often need to check where you stand.
      tr: İlişkideki yerini sık sık yoklama ihtiyacı duymuyorsun.
    suggestion:
      en: Your partner may need more signs than you do. Ask which small one means the most, and offer it unprompted.
      tr: Sevgilin senden daha fazla işarete ihtiyaç duyabilir. En çok hangisinin iyi geldiğini sor, sonra o istemeden yap.
  high:
    headlines:
    - en: like to know where you stand
      tr: yerini bilmek istiyorsun
    - en: value a reassuring word
      tr: içini rahatlatan sözü seviyorsun
    descriptions:
    - en: A small sign that all is well goes a long way with you.
      tr: Her şeyin yolunda olduğunu gösteren küçük bir işaret sana çok iyi geliyor.
    - en: You feel closest when you don’t have to guess how much you matter.
      tr: Ne kadar önemsendiğini tahmin etmek zorunda kalmadığında kendini daha yakın hissediyorsun.
    suggestion:
      en: Tell your partner the exact words or gesture that settle you. Most people are glad to be handed the recipe.
      tr: İçini hangi sözün ya da hareketin rahatlattığını sevgiline açıkça söyle. Çoğu insan tarifi hazır almaktan memnun olur.
  mixed:
  - en: Sometimes you want a sign that all is well, and sometimes you simply know.
    tr: Bazen her şeyin yolunda olduğunu duymak istiyorsun, bazen de zaten biliyorsun.
  - en: Your need for reassurance comes and goes with the situation.
    tr: Güvence ihtiyacın duruma göre artıp azalıyor.

exclusivity:
  topic:
    en: closeness with other people
    tr: başkalarıyla yakınlık
  low:
    headlines:
    - en: make room for other bonds
      tr: başka dostluklara yer açıyorsun
    - en: share closeness freely
      tr: yakınlığı paylaşabiliyorsun
    descriptions:
    - en: Warmth given to other people doesn’t feel like warmth taken from you.
      tr: Başkasına gösterilen yakınlığı senden eksilmiş saymıyorsun.
    - en: You don’t expect a couple to be everything to each other, and other close bonds fit your picture of love.
      tr: Bir çiftin birbirinin her şeyi olmasını beklemiyorsun; sevgi anlayışında başka yakın bağlara da yer var.
    suggestion:
      en: Even generous people have one thing they would like kept for two. Work out yours, and ask about your partner’s.
      tr: En paylaşımcı insanın bile iki kişiye özel kalsın istediği bir şey vardır. Seninkini bul, sevgilininkini de sor.
  high:
    headlines:
    - en: keep some things for two
      tr: bazı şeyler size kalsın istiyorsun
    - en: protect what you two share
      tr: size özel olanı koruyorsun
    descriptions:
    - en: Some things matter to you precisely because nobody else gets them.
      tr: Bazı şeyler, tam da başka kimseyle paylaşılmadığı için sana değerli geliyor.
    - en: You like a relationship to have an inner room that only two people enter.
      tr: İlişkide yalnızca iki kişinin girdiği bir oda olsun istiyorsun.
    suggestion:
      en: Name the two or three things that feel like “ours”. Your partner can only look after the ones they know about.
      tr: “Bize özel” dediğin iki üç şeyi adıyla söyle. Sevgilin ancak bildiği şeyi koruyabilir.
  mixed:
  - en: You share some kinds of closeness happily and keep others for the two of you.
    tr: Bazı yakınlıkları gönül rahatlığıyla paylaşıyor, bazılarını ikinize saklıyorsun.
  - en: Other people are welcome in your world, though not in every corner of it.
    tr: Dünyanızda başkalarına yer var ama her köşesinde değil.

past_ties:
  topic:
    en: the past
    tr: geçmiş
  low:
    headlines:
    - en: like old chapters closed
      tr: eski defterleri kapatıyorsun
    - en: keep your eyes on the present
      tr: bugüne bakıyorsun
    descriptions:
    - en: You like the past to stay in the past, so that the present has the room to itself.
      tr: Geçmiş geçmişte kalsın, meydan bugüne kalsın istiyorsun.
    - en: Clear endings help you feel sure of what you have now.
      tr: Net bitişler, bugün yaşadığından emin olmanı kolaylaştırıyor.
    suggestion:
      en: If something from the past bothers you, talk about what you need today. That is the part your partner can change.
      tr: Geçmişten bir şey seni rahatsız ederse bugün neye ihtiyaç duyduğunu konuş. Sevgilinin değiştirebileceği kısım orası.
  high:
    headlines:
    - en: are at ease with the past
      tr: geçmişle barışıksın
    - en: don’t compete with history
      tr: geçmişle yarışmıyorsun
    descriptions:
    - en: You accept that people come with a history, and you don’t see it as a rival.
      tr: Herkesin bir geçmişi olduğunu kabul ediyor, onu rakip olarak görmüyorsun.
    - en: To you, earlier chapters are part of how someone became the person you love.
      tr: Sana göre eski sayfalar, sevdiğin insanı bugünkü hâline getiren hikâyenin parçası.
    suggestion:
      en: What feels like harmless history to you may be a tender spot for your partner. Ask before you assume.
      tr: Sana zararsız gelen bir anı, sevgilinin hassas noktası olabilir. Varsaymadan önce sor.
  mixed:
  - en: Some traces of the past leave you unbothered, while others feel too close to the present.
    tr: Geçmişin bazı izlerine aldırmıyorsun, bazıları ise sana bugüne fazla yakın geliyor.
  - en: You can live with history, depending on how much room it takes up today.
    tr: Geçmişle aranın nasıl olduğu, bugün ne kadar yer kapladığına bağlı.

independence:
  topic:
    en: time together and apart
    tr: birlikte ve ayrı geçen zaman
  low:
    headlines:
    - en: like life side by side
      tr: yan yana olmayı seviyorsun
    - en: put time together first
      tr: birlikte vakti öne koyuyorsun
    descriptions:
    - en: For you, much of the point of doing something is doing it together.
      tr: Senin için bir şeyi yapmanın tadı, büyük ölçüde birlikte yapmakta.
    - en: Shared time is how you feel like a couple, even when nothing special is happening.
      tr: Özel bir şey olmasa bile birlikte geçen zaman sana çift olduğunuzu hissettiriyor.
    suggestion:
      en: Pick the moments of the week you most want to share, and ask for those by name. Time apart is easier once they are safe.
      tr: Haftanın en çok hangi anlarını paylaşmak istediğini seç ve açıkça iste. Onlar garanti olunca ayrı geçen zaman da kolaylaşır.
  high:
    headlines:
    - en: value room to breathe
      tr: nefes alacak alan bırakıyorsun
    - en: like space in love
      tr: ayrı vakte değer veriyorsun
    descriptions:
    - en: You see a couple as two whole lives. Time apart gives you something to bring back.
      tr: Çift olmayı iki ayrı hayatın buluşması olarak görüyorsun. Ayrı geçen zaman, dönünce anlatacak bir şey demek.
    - en: Doing things separately doesn’t feel like distance to you.
      tr: Bazı şeyleri ayrı yapmak sana uzaklaşmak gibi gelmiyor.
    suggestion:
      en: When you take time for yourself, add when you will be back and what you look forward to. Space then sounds like a plan for two.
      tr: Kendine vakit ayırırken ne zaman döneceğini ve birlikte neyi iple çektiğini de söyle. Böylece o vakit, ikinizin planına dönüşür.
  mixed:
  - en: You want company for some things and room for others.
    tr: Bazı şeylerde yan yana olmak, bazılarında alan bırakmak istiyorsun.
  - en: You like a life that overlaps with your partner’s without covering it completely.
    tr: Hayatlarınız kesişsin ama birbirini tamamen kaplamasın istiyorsun.

expressiveness:
  topic:
    en: showing feelings
    tr: duyguları gösterme
  low:
    headlines:
    - en: like love understated
      tr: sevginin sessizini seviyorsun
    - en: don’t need big speeches
      tr: büyük laflar aramıyorsun
    descriptions:
    - en: A feeling doesn’t have to be announced for you to believe in it.
      tr: Bir duyguya inanman için ilan edilmesi gerekmiyor.
    - en: You are at home with the quiet kind of closeness, where a lot goes without saying.
      tr: Çok şeyin söylenmeden anlaşıldığı sessiz yakınlıkta rahat ediyorsun.
    suggestion:
      en: Quiet affection is easy to miss. Let your partner in on one thing you do that means “I love you”.
      tr: Sessiz sevgi kolayca gözden kaçar. “Seni seviyorum” anlamına gelen bir hareketini sevgiline açıkla.
  high:
    headlines:
    - en: like feelings said aloud
      tr: duygular dile gelsin istiyorsun
    - en: warm to an open heart
      tr: açık yürekliliği seviyorsun
    descriptions:
    - en: Feelings become more real to you when they are put into words or plainly shown.
      tr: Duygular söze döküldüğünde ya da açıkça gösterildiğinde sana daha gerçek geliyor.
    - en: You would sooner see the whole emotion than be left to guess at it.
      tr: Tahmin etmek zorunda kalmaktansa duyguyu olduğu gibi görmeyi seçiyorsun.
    suggestion:
      en: Go first with one specific thing you felt today, then leave a pause. Some people need a run-up before they share.
      tr: Bugün hissettiğin somut bir şeyi önce sen anlat, sonra biraz bekle. Bazı insanların açılmak için zamana ihtiyacı olur.
  mixed:
  - en: You like some feelings spoken and others simply understood.
    tr: Bazı duygular söylensin, bazıları söylenmeden anlaşılsın istiyorsun.
  - en: Open emotion works for you in the right dose and at the right moment.
    tr: Duyguların açıkça gösterilmesi, dozu ve zamanı doğruysa sana iyi geliyor.

contact_frequency:
  topic:
    en: keeping in touch
    tr: haberleşme
  low:
    headlines:
    - en: are happy to catch up later
      tr: sürekli haber beklemiyorsun
    - en: don’t mind a quiet phone
      tr: sessiz telefona takılmıyorsun
    descriptions:
    - en: You can feel connected without a running commentary on the day.
      tr: Günün her anından haberdar olmadan da bağını hissedebiliyorsun.
    - en: Constant contact isn’t something you expect. The news will keep until you talk.
      tr: Sürekli haberleşmeyi beklemiyorsun. Anlatılacaklar konuşana kadar bekleyebilir.
    suggestion:
      en: Agree on one small check-in for busy days. It costs you little, and keeps silence from being misread.
      tr: Yoğun günler için küçük bir haberleşme alışkanlığında anlaşın. Sana yük olmaz, sessizliğin yanlış anlaşılmasını da önler.
  high:
    headlines:
    - en: like to stay in touch
      tr: haberleşmeyi seviyorsun
    - en: keep the conversation going
      tr: irtibat kopmasın istiyorsun
    descriptions:
    - en: Small check-ins are how you keep each other company through the day.
      tr: Küçük haberleşmeler senin için gün boyu birbirine eşlik etmenin yolu.
    - en: A quick message tells you that you are in someone’s thoughts, and that counts with you.
      tr: Kısa bir mesaj sana akılda olduğunu gösteriyor; bunu önemsiyorsun.
    suggestion:
      en: Tell your partner what is enough on a busy day. If three words will do, they will be glad to know.
      tr: Yoğun bir günde sana neyin yeteceğini söyle. Üç kelime yetiyorsa sevgilin bunu bilmekten memnun olur.
  mixed:
  - en: You want to hear from your partner at certain moments, and can happily wait at others.
    tr: Bazı anlarda haber almak istiyor, bazılarında rahatça bekleyebiliyorsun.
  - en: With keeping in touch, timing matters more to you than quantity.
    tr: Haberleşmede senin için sıklıktan çok zamanlama önemli.

conflict_pace:
  topic:
    en: when to talk things out
    tr: barışma hızı
  low:
    headlines:
    - en: cool off before you talk
      tr: önce sakinleşmek istiyorsun
    - en: let the dust settle
      tr: suların durulmasını bekliyorsun
    descriptions:
    - en: A pause helps you after a clash. You do your best talking once the heat has gone.
      tr: Tartışmadan sonra ara vermek sana iyi geliyor. En iyi, ortalık yatışınca konuşuyorsun.
    - en: You would sooner have a good conversation later than a rushed one now.
      tr: Şimdi aceleyle konuşmaktansa sonra doğru dürüst konuşmayı seçiyorsun.
    suggestion:
      en: When you need a break, name a time to come back to it. A pause with an end is much easier to wait through.
      tr: Ara vermek istediğinde konuya ne zaman döneceğini de söyle. Sonu belli olan bir arayı beklemek çok daha kolaydır.
  high:
    headlines:
    - en: like to clear the air quickly
      tr: meseleyi hemen çözmek istiyorsun
    - en: don’t let things simmer
      tr: konuyu askıda bırakmıyorsun
    descriptions:
    - en: An unfinished argument weighs on you more than a hard conversation does.
      tr: Yarım kalan bir tartışma, sana zor bir konuşmadan daha ağır geliyor.
    - en: You calm down by working it out, so waiting is the difficult part.
      tr: Sen konuşup çözdükçe sakinleşiyorsun; asıl zor olan beklemek.
    suggestion:
      en: If your partner needs time, ask for a when. “Can we talk after dinner?” gives you certainty and gives them room.
      tr: Sevgilinin zamana ihtiyacı varsa bir saat belirleyin. “Yemekten sonra konuşalım mı?” sorusu sana netlik, ona alan verir.
  mixed:
  - en: Some arguments you want settled on the spot, and others you would let cool first.
    tr: Bazı tartışmalar hemen çözülsün, bazıları önce soğusun istiyorsun.
  - en: You have no fixed speed for making up. You go by the moment.
    tr: Barışmak için sabit bir hızın yok; o anki duruma bakıyorsun.

forgiveness:
  topic:
    en: what it takes to move on
    tr: affetme
  low:
    headlines:
    - en: look for real repair
      tr: gerçek bir telafi bekliyorsun
    - en: want things put right
      tr: hatalar onarılsın istiyorsun
    descriptions:
    - en: Moving on isn’t automatic for you. What happened has to be taken seriously first.
      tr: Senin için konu kendiliğinden kapanmıyor. Önce yaşananın ciddiye alınması gerekiyor.
    - en: You don’t say “It’s fine” until it is, which gives your forgiveness its weight.
      tr: İçinden gelmeden “Sorun değil” demiyorsun; affını değerli kılan da bu.
    suggestion:
      en: On a calm day, describe what a good apology looks like to you. It is hard to guess in the middle of a row.
      tr: Sakin bir günde, senin için iyi bir özrün neye benzediğini anlat. Kavganın ortasında bunu tahmin etmek zordur.
  high:
    headlines:
    - en: give second chances
      tr: ikinci bir şans tanıyorsun
    - en: let things go
      tr: kırgınlığı uzatmıyorsun
    descriptions:
    - en: You tend to see the whole person, and one bad moment rarely outweighs the rest.
      tr: İnsana bütün olarak bakıyorsun; tek bir kötü an, gerisini kolay kolay silmiyor.
    - en: Getting back to each other matters more to you than settling the score.
      tr: Senin için yeniden yakınlaşmak, hesabı kapatmaktan daha önemli.
    suggestion:
      en: Before you let something go, check that it has really gone. You can forgive and still say that it hurt.
      tr: Bir konuyu kapatmadan önce içinde gerçekten kapandığından emin ol. Hem affedip hem de kırıldığını söyleyebilirsin.
  mixed:
  - en: You let some things go easily, while others need proper mending.
    tr: Bazı şeyleri kolayca geride bırakıyorsun, bazılarının ise gerçekten onarılması gerekiyor.
  - en: Your forgiveness depends on what was dented.
    tr: Affedip affetmemen, neyin zedelendiğine bağlı.

playfulness:
  topic:
    en: jokes and silliness
    tr: şaka ve muziplik
  low:
    headlines:
    - en: prefer sincere to silly
      tr: şakadan çok içtenlik arıyorsun
    - en: like things heartfelt
      tr: içtenliği öne koyuyorsun
    descriptions:
    - en: Sincerity reaches you faster than a joke does, especially when the moment matters.
      tr: Özellikle önemli anlarda içtenlik sana şakadan daha çabuk ulaşıyor.
    - en: You don’t need everything turned into a game. Being taken seriously feels like care to you.
      tr: Her şeyin oyuna dönmesini istemiyorsun. Ciddiye alınmak sana özen gibi geliyor.
    suggestion:
      en: Agree on a friendly signal for “I mean this one”. It saves a joke from landing at the wrong moment.
      tr: “Bu sefer ciddiyim” anlamına gelen tatlı bir işarette anlaşın. Şakanın yanlış ana denk gelmesini önler.
  high:
    headlines:
    - en: keep love playful
      tr: aşka neşe katıyorsun
    - en: love a shared laugh
      tr: birlikte gülmeyi seviyorsun
    descriptions:
    - en: Laughing together is one of your ways of being close.
      tr: Birlikte gülmek senin için yakınlaşmanın yollarından biri.
    - en: You will happily give up a little dignity for a good story and a laugh.
      tr: Güzel bir anı ve bir kahkaha uğruna ciddiyeti seve seve bir kenara bırakıyorsun.
    suggestion:
      en: Ask your partner which subjects are off limits for jokes. Everything else gets funnier once you know.
      tr: Sevgiline hangi konuların şakaya gelmediğini sor. Bunu bilince geri kalan her şey daha eğlenceli olur.
  mixed:
  - en: You enjoy a joke when the moment is right, and you notice when it isn’t.
    tr: Yerinde yapılan şakayı seviyor, yersiz olanı hemen fark ediyorsun.
  - en: You have a playful side and an earnest one, and they take turns.
    tr: Bir muzip, bir de ciddi yanın var; sırayla söz alıyorlar.

spontaneity:
  topic:
    en: plans and surprises
    tr: plan ve sürpriz
  low:
    headlines:
    - en: like to know the plan
      tr: planı bilmek istiyorsun
    - en: prefer a good plan
      tr: önünü görmeyi seviyorsun
    descriptions:
    - en: Knowing what is coming lets you enjoy it. Looking forward is half the fun.
      tr: Ne olacağını bilince tadını çıkarabiliyorsun. Keyfin yarısı iple çekmekte.
    - en: A plan feels like freedom to you, because it takes the guesswork away.
      tr: Plan, belirsizliği ortadan kaldırdığı için sana özgürlük gibi geliyor.
    suggestion:
      en: 'Try a planned surprise: you choose the day and the dress code, and your partner chooses the rest.'
      tr: 'Planlı bir sürpriz deneyin: günü ve ne giyileceğini sen seç, gerisini sevgilin.'
  high:
    headlines:
    - en: love the unexpected
      tr: sürprizlere bayılıyorsun
    - en: follow the moment
      tr: anın peşinden gidiyorsun
    descriptions:
    - en: The unplanned moments are often the ones that make you feel most alive.
      tr: Sana en çok heyecan verenler, çoğu zaman planda olmayan anlar.
    - en: You like a life with blank spaces in the calendar and room for a sudden idea.
      tr: Takviminde boşluk, hayatında ani fikirlere yer olsun istiyorsun.
    suggestion:
      en: Ask your partner how much notice makes a surprise fun. For some people, an hour changes everything.
      tr: Sürprizin keyifli olması için ne kadar önceden haber istediğini sevgiline sor. Bazıları için bir saat her şeyi değiştirir.
  mixed:
  - en: You like a surprise in some corners of life and a plan in others.
    tr: Hayatın bazı köşelerinde sürpriz, bazılarında plan istiyorsun.
  - en: You enjoy the unexpected, as long as some things stay where you put them.
    tr: Bazı şeyler yerli yerinde kaldığı sürece beklenmedik olana açıksın.

gesture_scale:
  topic:
    en: big and small gestures
    tr: büyük ve küçük jestler
  low:
    headlines:
    - en: find love in small things
      tr: sevgiyi küçük şeylerde buluyorsun
    - en: value everyday care
      tr: günlük özene değer veriyorsun
    descriptions:
    - en: Everyday care speaks louder to you than spectacle.
      tr: Günlük özen sana gösterişten daha çok şey anlatıyor.
    - en: You measure love on ordinary days more than on big occasions.
      tr: Sevgiyi özel günlerden çok sıradan günlerde ölçüyorsun.
    suggestion:
      en: Tell your partner about one tiny thing they do that you love. They may have no idea that it counts.
      tr: Sevgilinin yaptığı, çok sevdiğin minicik bir şeyi ona söyle. Bunun ne kadar değerli olduğundan haberi olmayabilir.
  high:
    headlines:
    - en: like love to make an effort
      tr: emek verilmiş jestleri seviyorsun
    - en: have room for grand gestures
      tr: büyük jestlere yer açıyorsun
    descriptions:
    - en: Going all out now and then belongs in your idea of love.
      tr: Arada bir elinden geleni ardına koymamak, senin sevgi anlayışının bir parçası.
    - en: You like effort you can see, the kind that turns a day into a story.
      tr: Gözle görülen, sıradan bir günü anıya çeviren emeği seviyorsun.
    suggestion:
      en: Let your partner know which occasions you would love to be big. A good hint spoils nothing.
      tr: Hangi günlerin görkemli olmasını istediğini sevgiline belli et. İyi bir ipucu hiçbir şeyin tadını kaçırmaz.
  mixed:
  - en: The size of a gesture doesn’t decide it for you. It has to fit.
    tr: Senin için belirleyici olan jestin büyüklüğü değil, yerini bulması.
  - en: You have no standing preference between big moments and small kindnesses.
    tr: Büyük anlarla küçük incelikler arasında değişmez bir tercihin yok.

visibility:
  topic:
    en: love in public
    tr: aşkı göz önünde yaşama
  low:
    headlines:
    - en: keep love out of the spotlight
      tr: aşkı gözden uzak yaşıyorsun
    - en: need no audience
      tr: seyirci aramıyorsun
    descriptions:
    - en: Your relationship doesn’t need an audience to feel real to you.
      tr: İlişkinin sana gerçek gelmesi için seyirciye ihtiyacı yok.
    - en: You are most comfortable when what is between you stays away from the spotlight.
      tr: Aranızdakiler göz önünde olmadığında daha rahat ediyorsun.
    suggestion:
      en: Make sure your partner knows that private doesn’t mean less proud. Say it when it is just the two of you.
      tr: Göz önünde olmak istememenin, onunla gurur duymadığın anlamına gelmediğini sevgilin bilsin. Baş başayken söyle.
  high:
    headlines:
    - en: wear love openly
      tr: sevgini saklamıyorsun
    - en: like love to be seen
      tr: aşk görünsün istiyorsun
    descriptions:
    - en: Being openly claimed as someone’s person warms you.
      tr: Sevildiğinin herkesin önünde belli edilmesi içini ısıtıyor.
    - en: To you, happiness is something to show, and that includes who you are with.
      tr: Sana göre mutluluk saklanacak bir şey değil; kiminle olduğun da buna dâhil.
    suggestion:
      en: Compare comfort levels on photos, posts and affection in company. You will probably find a kind you both enjoy.
      tr: Fotoğraf, paylaşım ve kalabalıkta yakınlık konusunda neyle rahat ettiğinizi konuşun. Büyük ihtimalle ikinizin de sevdiği bir yol çıkar.
  mixed:
  - en: You like love to show in some settings and stay private in others.
    tr: Sevgi bazı ortamlarda görünsün, bazılarında aranızda kalsın istiyorsun.
  - en: How public you like to be depends on who is watching.
    tr: Ne kadar göz önünde olmak istediğin, kimin baktığına bağlı.

allegiance:
  topic:
    en: taking sides
    tr: taraf tutma
  low:
    headlines:
    - en: don’t demand automatic backup
      tr: koşulsuz taraf beklemiyorsun
    - en: put fairness first
      tr: hakkaniyeti öne koyuyorsun
    descriptions:
    - en: You don’t expect a partner to take your side by default. Love and a mind of one’s own can go together.
      tr: Sevgilinin her durumda senin tarafını tutmasını beklemiyorsun. İnsan hem sevip hem kendi fikrini koruyabilir.
    - en: Loyalty, for you, leaves room to be fair to everyone else.
      tr: Senin sadakat anlayışında başkalarına da adil davranmaya yer var.
    suggestion:
      en: When your partner is upset with someone, ask “Do you want backup or my opinion?” before you offer either.
      tr: Sevgilin birine kızdığında önce “Destek mi istersin, fikrimi mi?” diye sor.
  high:
    headlines:
    - en: want a united front
      tr: aynı safta olmak istiyorsun
    - en: see love as a team
      tr: aşkı takım işi sayıyorsun
    descriptions:
    - en: You want to know that someone is in your corner, especially with other people around.
      tr: Özellikle başkalarının yanında, arkanda birinin durduğunu bilmek istiyorsun.
    - en: For you, a couple stands together first and sorts out the details afterwards.
      tr: Sana göre çiftler önce yan yana durur, ayrıntıları sonra konuşur.
    suggestion:
      en: Talk about how to back each other when you disagree. “Together in the room, honest on the way home” suits many couples.
      tr: Aynı fikirde değilken birbirinize nasıl destek olacağınızı konuşun. “Orada yan yana, dönüş yolunda açık açık” kuralı pek çok çifte uyar.
  mixed:
  - en: Sometimes you want backup with no questions asked, and sometimes a fair referee.
    tr: Bazen sorgusuz destek, bazen de adil bir hakem istiyorsun.
  - en: You expect to be a team, though not on every single point.
    tr: Takım olmayı bekliyorsun ama her konuda değil.

sociability:
  topic:
    en: how many people to let in
    tr: sosyal hayat
  low:
    headlines:
    - en: like a small circle
      tr: az ve öz insan seviyorsun
    - en: prefer quiet company
      tr: sakin ortamları seçiyorsun
    descriptions:
    - en: You would take a few people you know well over a full room.
      tr: Kalabalık bir odadansa iyi tanıdığın birkaç kişiyi seçiyorsun.
    - en: You like some say in when the rest of the world joins you.
      tr: Başkalarının size ne zaman katılacağında söz sahibi olmak istiyorsun.
    suggestion:
      en: Before the next gathering, agree on how long you will stay. It is easier to enjoy a crowd when the exit is settled.
      tr: Bir sonraki buluşmadan önce ne kadar kalacağınızı konuşun. Kalkış saati belliyse kalabalığın tadı daha kolay çıkar.
  high:
    headlines:
    - en: keep an open door
      tr: kapını açık tutuyorsun
    - en: like a full table
      tr: kalabalık sofraları seviyorsun
    descriptions:
    - en: Other people add to your life as a couple. There is usually room for one more.
      tr: Başka insanlar ilişkinize renk katıyor. Sofranda çoğu zaman bir kişiye daha yer var.
    - en: You are at ease in a life with plenty of coming and going.
      tr: Geleni gideni bol bir hayatta rahat ediyorsun.
    suggestion:
      en: Put one evening for two in the calendar and guard it like any other invitation.
      tr: Takvime baş başa bir akşam yaz ve onu da diğer davetler kadar ciddiye al.
  mixed:
  - en: You enjoy company up to a point, and you know where that point is.
    tr: Kalabalığı bir yere kadar seviyorsun ve o yerin neresi olduğunu biliyorsun.
  - en: Your door is open on some days and gently closed on others.
    tr: Kapın bazı günler açık, bazı günler usulca kapalı.

ambition:
  topic:
    en: how high to aim
    tr: hedefler
  low:
    headlines:
    - en: know what is enough
      tr: elindekinin kıymetini biliyorsun
    - en: put living before striving
      tr: huzuru hırsın önüne koyuyorsun
    descriptions:
    - en: A good life, for you, doesn’t have to keep getting bigger.
      tr: Sana göre iyi bir hayatın sürekli büyümesi gerekmiyor.
    - en: You count what a goal costs in time and peace as well as what it brings.
      tr: Bir hedefin getirdiği kadar, zamandan ve huzurdan götürdüğünü de hesaplıyorsun.
    suggestion:
      en: Describe your ideal ordinary Tuesday five years from now, and ask for your partner’s. Contentment is a goal too.
      tr: Beş yıl sonraki ideal, sıradan bir salı gününü anlat; sevgilininkini de dinle. Huzur da bir hedeftir.
  high:
    headlines:
    - en: aim high
      tr: yükseği hedefliyorsun
    - en: admire drive
      tr: azme değer veriyorsun
    descriptions:
    - en: Having something to work towards gives you energy, and you like that spark in a partner.
      tr: Uğruna çalışılacak bir hedef sana enerji veriyor; aynı kıvılcımı sevgilinde de seviyorsun.
    - en: You see a relationship as a good place to grow from.
      tr: İlişkiyi, insanın büyüyüp ilerleyebileceği bir yer olarak görüyorsun.
    suggestion:
      en: Choose one thing that no goal is allowed to crowd out, and tell each other what it is.
      tr: Hiçbir hedefe feda edilmeyecek birer şey seçin ve birbirinize söyleyin.
  mixed:
  - en: You will stretch for some goals, but not at any price.
    tr: Bazı hedefler için zorlanmaya varsın ama ne pahasına olursa olsun değil.
  - en: You want to get somewhere, and you also want to enjoy where you are.
    tr: Hem bir yerlere varmak hem de olduğun yerin tadını çıkarmak istiyorsun.

risk_tolerance:
  topic:
    en: taking risks
    tr: risk alma
  low:
    headlines:
    - en: like solid ground
      tr: sağlam zemini seviyorsun
    - en: look before you leap
      tr: adımını tartarak atıyorsun
    descriptions:
    - en: Solid ground is what lets you enjoy the rest of life.
      tr: Hayatın tadını, ayağını sağlam yere bastığında çıkarabiliyorsun.
    - en: You think about what could be lost before you think about what could be won.
      tr: Ne kazanılacağından önce ne kaybedilebileceğini düşünüyorsun.
    suggestion:
      en: Next time a bold idea comes up, say what would make it safe enough for you. That turns a no into a plan.
      tr: Bir dahaki cesur fikirde, içinin rahat etmesi için neyin gerektiğini söyle. Böylece “hayır” bir plana dönüşür.
  high:
    headlines:
    - en: are ready to leap
      tr: riski göze alıyorsun
    - en: can live with uncertainty
      tr: belirsizlikten korkmuyorsun
    descriptions:
    - en: You can live with not knowing how things will turn out.
      tr: Sonunun nereye varacağını bilmeden de yola çıkabiliyorsun.
    - en: A chance never taken bothers you more than one that didn’t work out.
      tr: Hiç denenmemiş bir fırsat, içinde tutmayan bir denemeden daha çok ukde bırakıyor.
    suggestion:
      en: Before the next leap, agree on what you would never put at stake. A shared safety net makes it easier to jump together.
      tr: Bir sonraki büyük adımdan önce neyi asla riske atmayacağınızda anlaşın. Ortak bir güvence, birlikte atlamayı kolaylaştırır.
  mixed:
  - en: You will take some leaps and skip others. You pick your risks.
    tr: Bazı risklere varsın, bazılarına yoksun. Seçerek atlıyorsun.
  - en: You like adventure best with a safety net somewhere underneath.
    tr: Macerayı en çok, altında bir güvenlik ağı varken seviyorsun.

spending:
  topic:
    en: spending and saving
    tr: harcama ve birikim
  low:
    headlines:
    - en: look after tomorrow
      tr: yarını düşünüyorsun
    - en: like something put by
      tr: kenara koymayı seviyorsun
    descriptions:
    - en: Money put by feels like peace of mind to you, and that is a treat in itself.
      tr: Kenarda duran para senin için iç huzuru demek; bu da başlı başına bir keyif.
    - en: You can pass up something nice today for something that matters later.
      tr: İleride önemli olacak bir şey için bugünkü bir keyiften vazgeçebiliyorsun.
    suggestion:
      en: Give your savings a name you both like, and set aside a small sum that needs no justifying.
      tr: Birikiminize ikinizi de heyecanlandıran bir ad verin; hesabı sorulmayacak küçük bir pay da ayırın.
  high:
    headlines:
    - en: spend on living
      tr: bugünün tadını çıkarıyorsun
    - en: enjoy money now
      tr: parayı yaşamak için harcıyorsun
    descriptions:
    - en: To you, money is for turning into good days while you can enjoy them.
      tr: Sana göre para, vakit varken güzel günlere çevrilmek için var.
    - en: You count comfort and memories as value for money.
      tr: Rahatlığa ve anılara giden parayı boşa gitmiş saymıyorsun.
    suggestion:
      en: Agree on what gets saved first each month. Whatever is left is then yours to enjoy without a debate.
      tr: Her ay önce ne kadarının kenara konacağında anlaşın. Kalanın tadını tartışmadan çıkarırsınız.
  mixed:
  - en: You splash out on some things and hold back on others.
    tr: Bazı şeylerde kesenin ağzını açıyor, bazılarında frene basıyorsun.
  - en: You ask whether something is worth it more than whether it is cheap.
    tr: Bir şeyin ucuz olup olmadığından çok, değip değmediğine bakıyorsun.

joint_decisions:
  topic:
    en: making decisions
    tr: karar verme
  low:
    headlines:
    - en: don’t need a vote on everything
      tr: her şeyi oylamaya sunmuyorsun
    - en: leave room to decide alone
      tr: inisiyatife yer bırakıyorsun
    descriptions:
    - en: You don’t need a meeting for every decision. One of you can simply make the call.
      tr: Her karar için toplantıya gerek görmüyorsun. Biriniz pekâlâ tek başına karar verebilir.
    - en: Letting each other decide is one of the ways you show trust.
      tr: Kararı karşındakine bırakabilmek, senin için güvenin bir göstergesi.
    suggestion:
      en: List the few decisions that should always take two. The rest can then stay as easy as you like them.
      tr: Mutlaka birlikte verilmesi gereken birkaç kararı belirleyin. Gerisi sevdiğin gibi rahat kalabilir.
  high:
    headlines:
    - en: like to decide together
      tr: birlikte karar vermek istiyorsun
    - en: want both voices heard
      tr: ortak kararı önemsiyorsun
    descriptions:
    - en: Being asked matters to you, often more than the outcome does.
      tr: Fikrinin sorulması, senin için çoğu zaman sonuçtan daha önemli.
    - en: If it touches both of you, you want it decided by both of you.
      tr: İkinizi de ilgilendiren bir şeye ikiniz karar verin istiyorsun.
    suggestion:
      en: Tell your partner when a quick “Okay with you?” is all you are after. Being included needn’t mean a long discussion.
      tr: Kısa bir “Sana uyar mı?” sorusunun yettiği durumları sevgiline söyle. Karara dâhil olmak, uzun uzun konuşmak demek değil.
  mixed:
  - en: You want a say in some decisions and are glad to skip others.
    tr: Bazı kararlarda söz hakkı istiyor, bazılarını seve seve bırakıyorsun.
  - en: For you, some calls take two people and some take only one.
    tr: Sana göre bazı kararlar iki kişilik, bazıları tek kişilik.

family_closeness:
  topic:
    en: how close family should be
    tr: aileyle yakınlık
  low:
    headlines:
    - en: put the two of you first
      tr: önce ikiniz diyorsun
    - en: like to set your own terms
      tr: kendi düzeninizi koruyorsun
    descriptions:
    - en: You can care about family and still want the two of you to set the terms.
      tr: Aileye değer versen de kuralları ikiniz koyun istiyorsun.
    - en: You see a couple as a household of its own, with its own front door.
      tr: Çifti, kendi kapısı ve kendi düzeni olan ayrı bir yuva olarak görüyorsun.
    suggestion:
      en: Start with the family time you do enjoy, then talk about limits. They sound different after a yes.
      tr: Önce aileyle geçirmekten hoşlandığın zamanları söyle, sınırları sonra konuş. Bir “evet”in ardından kulağa başka gelirler.
  high:
    headlines:
    - en: keep family close
      tr: aileyi yakın tutuyorsun
    - en: make room for family
      tr: aileye yer açıyorsun
    descriptions:
    - en: To you, loving someone includes making room for the people they come with.
      tr: Sana göre birini sevmek, onunla gelen insanlara da yer açmak demek.
    - en: You will put up with some inconvenience to keep family ties warm.
      tr: Aile bağları sıcak kalsın diye biraz zahmete katlanmaya hazırsın.
    suggestion:
      en: Start one tradition that belongs only to the two of you. It makes sharing the other days easier.
      tr: Yalnızca ikinize ait bir gelenek başlatın. Diğer günleri paylaşmak kolaylaşır.
  mixed:
  - en: You welcome family into some parts of your life and keep other parts for yourselves.
    tr: Aileyi hayatınızın bazı alanlarına buyur ediyor, bazılarını kendinize saklıyorsun.
  - en: You like family close, with a little breathing room.
    tr: Aile yakın olsun ama nefes alacak pay da kalsın istiyorsun.

orderliness:
  topic:
    en: mess and order
    tr: düzen
  low:
    headlines:
    - en: don’t fuss about order
      tr: düzene takılmıyorsun
    - en: like life a little loose
      tr: rahatına bakıyorsun
    descriptions:
    - en: You don’t need everything in its place to feel at ease.
      tr: Rahat etmek için her şeyin yerli yerinde olması gerekmiyor.
    - en: A lived-in space suits you better than a perfectly arranged one.
      tr: Kusursuz bir düzendense yaşanmışlık sana daha çok uyuyor.
    suggestion:
      en: Ask your partner which one spot matters most to keep tidy. Looking after that one buys a lot of peace.
      tr: Sevgiline en çok nerenin düzenli kalmasını istediğini sor. Yalnızca oraya özen göstermek bile epey huzur getirir.
  high:
    headlines:
    - en: like things in order
      tr: düzeni seviyorsun
    - en: find calm in order
      tr: huzuru düzende buluyorsun
    descriptions:
    - en: Order around you makes for quiet in your head.
      tr: Etrafın düzenli olunca kafan da rahat ediyor.
    - en: You read looking after things as a way of looking after each other.
      tr: Etrafa gösterilen özeni, birbirinize gösterilen özen olarak görüyorsun.
    suggestion:
      en: Pick your top three standards and say what “done” means for each. Then choose one thing to stop minding.
      tr: En önemsediğin üç işi seç ve her birinde “bitti”nin ne demek olduğunu anlat. Sonra da artık takılmayacağın bir şey belirle.
  mixed:
  - en: You are particular about some things and relaxed about the rest.
    tr: Bazı konularda titiz, gerisinde rahatsın.
  - en: Your sense of order is selective, so a partner may need the map.
    tr: Düzen anlayışın seçici; sevgiline bir harita gerekebilir.

attentiveness:
  topic:
    en: being noticed
    tr: fark edilme
  low:
    headlines:
    - en: don’t expect mind-reading
      tr: aklının okunmasını beklemiyorsun
    - en: ask when you need something
      tr: gerekince kendin söylüyorsun
    descriptions:
    - en: You don’t expect a partner to notice everything. When they do, it is a gift.
      tr: Sevgilinin her şeyi fark etmesini beklemiyorsun. Fark ederse bunu hediye sayıyorsun.
    - en: A missed cue doesn’t mean much to you, since you can always just ask.
      tr: Gözden kaçan bir işarete büyük anlam yüklemiyorsun; nasılsa söyleyebilirsin.
    suggestion:
      en: Your partner may hint where you would ask. Once this week, try answering the hint.
      tr: Senin açıkça isteyeceğin şeyi sevgilin ima ediyor olabilir. Bu hafta bir kez o imaya karşılık vermeyi dene.
  high:
    headlines:
    - en: like to be noticed
      tr: fark edilmek istiyorsun
    - en: count attention as love
      tr: ilgiyi sevgi sayıyorsun
    descriptions:
    - en: Being noticed without having to ask is one of the main ways you feel loved.
      tr: Söylemene gerek kalmadan fark edilmek, sevildiğini en çok hissettiren şeylerden biri.
    - en: Attention is the currency that counts with you, and small details carry a lot of it.
      tr: Senin için asıl değerli olan ilgi; o da en çok küçük ayrıntılarda belli oluyor.
    suggestion:
      en: When your partner notices something, tell them how good it felt. People repeat what they know has landed.
      tr: Sevgilin bir şeyi fark ettiğinde bunun ne kadar iyi geldiğini söyle. İnsan, işe yaradığını bildiği şeyi tekrar eder.
  mixed:
  - en: Some things you want noticed, and others you are happy to ask for.
    tr: Bazı şeyler fark edilsin istiyor, bazılarını rahatça kendin söylüyorsun.
  - en: You don’t expect constant attention, though at certain moments it really counts.
    tr: Sürekli ilgi beklemiyorsun ama bazı anlarda gerçekten önemsiyorsun.

default:
  topic:
    en: “{name}”
    tr: “{name}”
  low:
    headlines:
    - en: lean towards “{low_pole}”
      tr: “{low_pole}” tarafına yakınsın
    - en: are closer to “{low_pole}”
      tr: “{low_pole}” tarafını seçiyorsun
    descriptions:
    - en: On “{name}”, your answers lean towards “{low_pole}”.
      tr: “{name}” konusunda cevapların “{low_pole}” tarafına yakın.
    - en: “{low_pole}” describes your answers better than “{high_pole}”.
      tr: Cevaplarını “{high_pole}” değil, “{low_pole}” daha iyi anlatıyor.
    suggestion:
      en: Ask your partner where they stand between “{low_pole}” and “{high_pole}”.
      tr: Sevgiline “{low_pole}” ile “{high_pole}” arasında nerede durduğunu sor.
  high:
    headlines:
    - en: lean towards “{high_pole}”
      tr: “{high_pole}” tarafına yakınsın
    - en: are closer to “{high_pole}”
      tr: “{high_pole}” tarafını seçiyorsun
    descriptions:
    - en: On “{name}”, your answers lean towards “{high_pole}”.
      tr: “{name}” konusunda cevapların “{high_pole}” tarafına yakın.
    - en: “{high_pole}” describes your answers better than “{low_pole}”.
      tr: Cevaplarını “{low_pole}” değil, “{high_pole}” daha iyi anlatıyor.
    suggestion:
      en: Tell your partner why “{high_pole}” sounds like you.
      tr: Sevgiline “{high_pole}” tarafının sana neden yakın geldiğini anlat.
  mixed:
  - en: On “{name}”, your answers go both ways.
    tr: “{name}” konusunda cevapların iki tarafa da gidiyor.
  - en: You sit somewhere between “{low_pole}” and “{high_pole}”.
    tr: “{low_pole}” ile “{high_pole}” arasında bir yerdesin.
