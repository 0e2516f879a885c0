id: separation_divorce
quiz_slugs: []
trait_tags: []

en:
  name: Separation or divorce
  keywords:
  - divorce
  - divorcing
  - divorced
  - separated
  - separation
  - wants a divorce
  - filed
  - papers
  - moved out
  - end of my marriage
  - lawyer
  - mediation
  - trial separation
  - marriage is over
  examples:
  - getting divorced
  - we're separated
  - divorce papers
  - my marriage is ending
  - my husband told me he wants a divorce
  - my wife has filed and I didn't see it coming
  - how do I cope with the divorce process
  - we're doing a trial separation
  - how do we tell the kids we're divorcing
  - separated but still living under the same roof
  - he refuses to sign the papers
  - dividing the house and our things is so painful
  - I have my first meeting with a solicitor tomorrow
  - we want an amicable split after twenty years of marriage
  - the court date is next month and I'm dreading it
  - I've decided to divorce, how do I tell my spouse
  - the custody battle is wearing me down
  - mediation with my soon to be ex wife is going badly
  - I feel like a failure being divorced at 35
  - my husband moved out and wants a legal separation
  - the lawyers are making everything nastier
  - worried about alimony and the settlement
  - my divorce was finalised today
  - starting again after a long marriage ended
  - my partner and I are dissolving our civil partnership
  - how do I tell my family that we're separating
  - she wants a divorce and I don't
  - I'm going through a divorce
  - my wife wants to separate
  - my husband asked for a divorce after 14 years
  - we've agreed to get divorced, what now
  - how do I get through this separation
  - I was served with papers at work
  - we have been separated for six months
  - the divorce is turning ugly
  - I filed for divorce and feel awful
  - who keeps the house when we divorce
  - how do I help my children through our divorce
  - life after divorce feels strange
  - my spouse is dragging out the proceedings
  - can we divorce and stay on good terms
  - our marriage is over and we need to sort out the legal side
  - I'm recently divorced and overwhelmed
  - After eighteen years of marriage my wife sat me down and said she wants a divorce. She has already spoken to a lawyer and wants to sell the house. I am sleeping in the spare room and have no idea what happens next.
  - My husband and I separated in January and he is renting a flat nearby. Neither of us has filed yet. We still share a mortgage and two children, and I don't know what the ground rules of a separation should be.
  - I am in the middle of a messy divorce that has dragged on for two years. Every letter from his attorney ruins my week, and we can't agree on assets or custody. How do people stay sane until it is final?
  - I asked my wife for a divorce last month and I am certain about it. We would like to keep things civil and avoid court. What is the kindest way to handle moving out and breaking the news to our teenagers?
  - I am 58 and my marriage of thirty years has just been legally ended. Our friends have taken sides, the family home is on the market, and I have never lived alone. I don't know who I am as a divorced woman.
  - My wife told me she wants a divorce and I didn't see it coming. I want to save the marriage. What can I do?
  - We have been separated for eight months and I don't know how to start my life over.
  - My husband left me and the children after twenty years. How do I get through this?
  - I've decided to file. How do I tell my spouse and our kids that the marriage is ending?
  - The divorce was final in May and I feel like a failure. How do I move on?
  - We are separated but under the same roof for financial reasons and it is unbearable.
  - He keeps going back and forth about whether he wants to stay married and has moved to his brother's.
  - My wife told me she wants a divorce after eighteen years. I did not see it coming and I don't want it. How do I get through this?
  - We separated four months ago and he keeps changing his mind about filing. I am in limbo. How do I accept that my marriage is ending?
  - I have decided to divorce my husband. How do I tell him and the children, and how do we keep it civil?
  - My divorce was final last month. I was a wife for so long that I don't know how to start over.
  - My husband walked out and is living with his brother. He says he is done with the marriage and has seen a lawyer. I am devastated.
  - We are legally separated but can't afford two homes, so we still share the house. How do we manage until it is over?
  reflections:
  - Separation asks you to be practical just when feelings are at their biggest.
  - Whoever raised it first, untangling a shared life is hard.
  - Grief and relief can both belong in this, sometimes in the same hour.
  - Coming to this point doesn’t erase what was good in your time together.
  - With so much that could change at once, it’s fine to think only as far as this week.
  questions:
  - text: Where do things stand at the moment?
    quick_replies:
    - text: We’re just starting
      cues: [recent]
      response: The start is often the most disorienting part. You only need the next step.
    - text: It’s well under way
      cues: [long_ago]
      response: You’ve already come through a lot, and tiredness is to be expected.
  - text: Who wanted the separation?
    quick_replies:
    - text: Me, or both of us
      cues: [me]
      response: Choosing it doesn’t spare you the grief.
    - text: Mostly my partner
      cues: [partner]
      response: Then they had a head start on accepting it, and you’re allowed to take longer.
  - text: What’s weighing more this week?
    quick_replies:
    - text: The practical side
      cues: [practical_side]
      response: That pile gets smaller once it’s written down and taken one item at a time.
    - text: The feelings
      cues: [hurt, apart]
      response: They rarely come in order. Relief and sorrow can share a day.
  - text: Can the two of you discuss arrangements calmly?
    quick_replies:
    - text: Most of the time
      cues: [affirmation]
      act: affirm
      response: That will spare you both a great deal.
    - text: Hardly ever
      cues: [tense]
      act: deny
      response: Then writing things down, or a mediator, can take some heat out of it.
  - text: What do you most want to protect through all this?
    quick_replies:
    - text: The people I love
      cues: [children]
      response: That’s a good compass for the hard decisions.
    - text: My own peace
      cues: [security]
      response: That’s not selfish. It helps you choose which battles to skip.
  steps:
  - Sort your worries into this week, this month and later. Give your attention only to the first list.
  - Get independent legal advice before you sign or agree to anything big. Write your questions down beforehand.
  - Keep arrangements to short written messages, one subject each. Let an upsetting one wait a few hours before you answer.
  - Ask one person for one specific thing, like company at an appointment or dinner on a hard evening.
  scripts:
  - This is painful, and I’d still like us to get through it with respect.
  - Can we settle just this one practical thing today and leave the rest?
  - We’re separating, and I’m not ready to go into it, but I’d love your company.
  explanation: Separation changes home, money, friendships and your sense of who you are all at once. Each practical decision carries a goodbye, so even small ones can feel huge.
  normality: Yes, it’s common to swing between sadness, anger, fear and relief, even for the person who chose it. The feelings rarely keep to the same timetable as the paperwork.

tr:
  name: Boşanma ve ayrı yaşama
  keywords:
  - boşanma
  - boşanmak
  - boşanıyoruz
  - boşandım
  - dava
  - mahkeme
  - nafaka
  - evleri ayırdık
  - ayrı yaşıyoruz
  - anlaşmalı
  - çekişmeli
  - mal paylaşımı
  - evi terk etti
  - avukat
  examples:
  - boşanıyoruz
  - bosanma sureci
  - evleri ayırdık
  - evliliğim bitiyor
  - kocam boşanmak istediğini söyledi
  - karim bosanma davasi acmis tebligat geldi
  - boşanma sürecini nasıl atlatırım
  - bir süredir eşimle ayrı yaşıyoruz
  - çocuklara boşanacağımızı nasıl söyleriz
  - bosanma karari aldik ama hala ayni evdeyiz
  - eşim protokolü imzalamıyor
  - mal paylaşımı eşyalar derken tükendim
  - yarin avukatla ilk gorusmem var
  - anlaşmalı boşanmak istiyoruz kavgasız bitsin
  - duruşma haftaya çok gerginim
  - boşanmaya karar verdim eşime nasıl açıcam
  - velayet davasi beni bitirdi
  - çekişmeli dava üç yıldır sürüyor
  - 35 yaşında boşanmış olmak ağrıma gidiyor elalem ne der
  - kocam evi terk etti ayri ev tuttu bosanicaz
  - nafaka ve tazminat konusunda anlaşamıyoruz
  - bugün mahkeme bitti resmen boşandım
  - 20 yillik evlilikten sonra sifirdan baslamak
  - karım babasının evine döndü boşanalım diyor
  - boşandığımı aileme nasıl söylicem
  - o bosanmak istiyo ben istemiyorum
  - yuvam dağılıyor dilekçeyi verdi
  - tek celsede bitti on yıllık evlilik
  - boşandıktan sonra hayatımı nasıl kurarım
  - hanimla mahkemelik olduk
  - eşim boşanmaya yanaşmıyor süreci uzatıyo
  - adliyeden çıktım içim bomboş
  - bosanma asamasindayim kafam allak bullak
  - boşanma sürecindeyim
  - karım ayrı yaşamak istiyor
  - kocam 14 yil sonra bosanmak istedi
  - boşanmaya karar verdik şimdi ne olacak
  - eşimden boşanıyorum çok zor
  - dava kagidi isyerime geldi
  - altı aydır eşimden ayrı yaşıyorum
  - boşanma iyice çirkinleşti
  - bosanma davasi actim kotu hissediyorum
  - boşanınca ev kimde kalacak
  - boşanırken çocuklar zarar görmesin istiyorum
  - yeni bosandim her sey tuhaf
  - avukatlar mahkeme derken bittim
  - dostça boşanmak mümkün mü
  - evlilik bitti resmi islemler kaldi
  - boşanmak istiyorum süreç gözümde büyüyor
  reflections:
  - Ayrılık süreci, duyguların en yoğun olduğu anda senden soğukkanlı kararlar bekliyor.
  - İlk kim istemiş olursa olsun, ortak bir hayatı ayırmak zor.
  - Böyle bir dönemde hüzün de rahatlama da aynı saate sığabilir.
  - Bu noktaya gelmeniz, yaşadığınız güzel şeyleri silmez.
  - Bu kadar çok şey belirsizken yalnızca bu haftayı düşünmen de yeter.
  questions:
  - text: Şu an hangi aşamadasınız?
    quick_replies:
    - text: Daha başındayız
      cues: [recent]
      response: En şaşırtıcı dönem çoğu zaman başıdır. Yalnızca bir sonraki adımı bilmen yeter.
    - text: Epey ilerledi
      cues: [long_ago]
      response: Şimdiden çok şey atlattın; yorulman doğal.
  - text: Ayrılmayı kim istedi?
    quick_replies:
    - text: Ben ya da ikimiz
      cues: [me]
      response: Kendi kararın olması yasını azaltmaz.
    - text: Daha çok o
      cues: [partner]
      response: O kabullenmeye senden önce başladı; senin daha çok zamana ihtiyacın olabilir.
  - text: Bu hafta hangisi daha ağır geliyor?
    quick_replies:
    - text: Yapılacak işler
      cues: [practical_side]
      response: Yazıp tek tek ele alınca o yığın küçülür.
    - text: Duygusal tarafı
      cues: [hurt, apart]
      response: Duygular sırayla gelmez. Rahatlama ve üzüntü aynı güne sığabilir.
  - text: Yapılması gerekenleri sakince konuşabiliyor musunuz?
    quick_replies:
    - text: Çoğu zaman
      cues: [affirmation]
      act: affirm
      response: Bu ikinizi de çok şeyden korur.
    - text: Neredeyse hiç
      cues: [tense]
      act: deny
      response: O zaman yazışmak ya da araya tarafsız birini koymak gerilimi azaltabilir.
  - text: Bu süreçte en çok neyi korumak istiyorsun?
    quick_replies:
    - text: Sevdiklerimi
      cues: [children]
      response: Zor kararlarda bu iyi bir pusula.
    - text: Kendi huzurumu
      cues: [security]
      response: Bu bencillik değil. Hangi tartışmaya girmeyeceğini seçmeni sağlar.
  steps:
  - Aklındakileri bu hafta, bu ay ve daha sonra diye üçe ayır. Şimdilik yalnızca ilk listeyle ilgilen.
  - Önemli bir şeyi imzalamadan önce kendi avukatına danış. Sorularını önceden yaz.
  - Pratik işleri kısa ve tek konulu mesajlarla yürüt. Canını sıkan bir mesajı yanıtlamadan önce birkaç saat bekle.
  - 'Bir yakınından somut bir şey iste: bir randevuya seninle gelmesini ya da zor bir akşamda birlikte yemek yemeyi.'
  scripts:
  - Bu çok zor ama yine de birbirimize saygımızı koruyarak ilerleyelim istiyorum.
  - Bugün yalnızca bu konuyu netleştirip gerisini sonraya bırakabilir miyiz?
  - Ayrılıyoruz; ayrıntıları konuşmaya hazır değilim ama yanımda olman iyi gelir.
  explanation: Ayrılıkla birlikte ev, para, çevre ve kendine bakışın aynı anda değişir. Her pratik karar bir veda da taşıdığı için küçük işler bile ağır gelir.
  normality: Evet, kararı veren kişi bile üzüntü, öfke, kaygı ve rahatlama arasında gidip gelir. Duygular resmî işlemlerle aynı hızda ilerlemez.
