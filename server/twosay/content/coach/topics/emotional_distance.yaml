id: emotional_distance
quiz_slugs:
- communication
- romance
trait_tags:
- expressiveness
- attentiveness
- contact_frequency

en:
  name: Feeling distant
  keywords:
  - distant
  - distance between us
  - drifting apart
  - grown apart
  - disconnected
  - roommates
  - cold
  - withdrawn
  - lonely in my marriage
  - strangers
  - no connection
  - pulling away
  - emotionally unavailable
  - checked out
  - not close anymore
  examples:
  - something feels off between us
  - we've grown apart
  - he's so distant
  - feeling disconnected
  - we're like roommates
  - I feel lonely in my marriage
  - my wife has become cold and withdrawn
  - my boyfriend doesn't seem interested in me any more
  - we're drifting and I don't know why
  - my gf has been pulling away lately
  - we sit in the same room like strangers
  - I miss how close we used to be
  - my husband seems emotionally checked out
  - I feel invisible to my partner
  - we have nothing to say to each other these days
  - my fiancé has changed, he's just not there
  - how do we reconnect
  - there's a wall between us
  - she never asks about my day any more
  - we only talk about logistics, nothing deep
  - I feel alone even when he's right next to me
  - our emotional connection has gone
  - he says he feels numb about us
  - we live parallel lives
  - she's indifferent to everything I do
  - I feel unloved and neglected
  - something shifted and the warmth is gone
  - he used to tell me everything and now he's a closed book
  - I feel so distant from my husband
  - my girlfriend has been cold and distant lately
  - we've drifted apart over the years
  - I don't feel close to my wife any more
  - there's no connection between us now
  - he's withdrawn and I feel alone in this relationship
  - it feels like we're growing apart
  - we're more like flatmates than a couple
  - my boyfriend isn't the same with me, he seems far away
  - I feel emotionally disconnected from my fiancée
  - she doesn't seem to care about me like she used to
  - how do we feel close again
  - I'm lonely even though I'm married
  - the distance between us keeps growing though we share a bed
  - he's lost interest in me and my life
  - my partner feels like a stranger
  - My husband and I have been married for eleven years. We don't fight, but we don't really share anything either. He comes home, eats and watches television, and I feel more like a housemate than a wife. How do we get close again?
  - Over the last few months my girlfriend has gone flat with me. She says nothing is wrong, but she no longer lights up when I come in or tells me what she is thinking. I can feel her slipping away.
  - Since our youngest left home I have realised that my wife and I barely know each other. We are polite and we run the house well, but the bond has faded. I have never felt so lonely in my life.
  - My boyfriend used to be my best friend and we would talk until two in the morning. Three years in, he is detached and somewhere else in his head. I don't think there is anyone else, we have just drifted apart.
  - I am engaged to a man I love, but lately there is a gap between us that I can't explain. We go through the motions and it all feels hollow. I want to feel that we are a couple again.
  - My husband comes home, eats and goes to bed. There is no closeness and I feel completely alone. How do we reconnect?
  - She says her feelings have faded and she doesn't know why. How do I get back what we had?
  - He has changed so much lately. He barely talks to me and seems like a stranger. Does he still care?
  - My wife says she has fallen out of love with me. Can those feelings come back?
  - We've been married fifteen years and live separate lives. There is no emotional intimacy left.
  - He used to be so attentive and now he shows no interest in me or my day. I feel neglected and unloved.
  - I feel my partner slipping away from me and nothing I do brings her closer.
  - we've lost the connection and I feel numb towards him
  - he loves me but says he's not in love with me
  - my partner is losing feelings for me
  - my wife has shut me out
  - we have no intimacy or closeness anymore
  - I feel alone even when he's here
  - my husband seems like a different person
  - I don't feel loved anymore
  - how do I get the closeness back in my marriage
  - she doesn't seem to want me around
  - My husband told me he cares about me but has fallen out of love. He doesn't know why. Can those feelings come back?
  - After twenty years we are polite strangers. We sleep in separate rooms and talk only about the kids. I feel alone in my own marriage.
  - My girlfriend has become cold over the last few months. She says her feelings are fading and nothing I do reaches her. How do I get us back?
  - He is everything I asked for, yet I don't feel the spark or the attraction I once did. Am I still in love with him?
  - My wife has changed since she started her new job. She seems like someone else and shows no interest in me. We are growing apart.
  - Since our daughter was born my fiancé has withdrawn. There is no connection, no warmth, he is just there. How do we reconnect?
  - I don't feel anything when my husband comes home. I am not angry, only empty. How do I fall back in love?
  - He says he loves me but is no longer sure he is in love with me. I feel him slipping further away every week.
  - we eat in silence, each staring at a phone
  - we sit on the same sofa and don't say a word to each other all evening
  reflections:
  - Feeling far from someone so close to you is its own kind of lonely.
  - Distance is hard to bring up, because there’s often no single thing to point to.
  - Noticing the gap says something about how much closeness matters to you.
  - Everyday life can keep running smoothly while you quietly miss each other.
  - Reaching out feels riskier when you aren’t sure what you’ll get back.
  questions:
  - text: Did the distance creep in, or arrive quite suddenly?
    quick_replies:
    - text: It crept in
      cues: [gradual]
      response: Slow drift usually comes from small missed moments, and small moments can reverse it.
    - text: Quite suddenly
      cues: [sudden]
      response: A sudden change usually has a cause, and it isn’t always the relationship.
  - text: Do you think your partner feels it too?
    quick_replies:
    - text: I think so
      cues: [affirmation]
      act: affirm
      response: Then you may both be waiting for the other to go first.
    - text: They don’t seem to
      cues: [denial, defensive]
      act: deny
      response: Noticing it alone makes it lonelier. They may need telling, gently.
  - text: Was anything else changing in your lives around then?
    quick_replies:
    - text: Yes, a lot of stress
      cues: [work, tired]
      act: affirm
      response: Stress turns people inward, and that’s easy to mistake for lost love.
    - text: Nothing obvious
      cues: [denial]
      act: deny
      response: Sometimes routine alone does it, with nobody at fault.
  - text: When you reach out in a small way, what comes back?
    quick_replies:
    - text: A little warmth
      cues: [partly]
      response: That little warmth matters. There’s still someone answering.
    - text: Not much
      cues: [withdrawal, screens]
      response: Reaching out and getting little back hurts. Hints may be too quiet for this.
  - text: What do you miss most about being close?
    quick_replies:
    - text: Really talking
      cues: [talking]
      response: Logistics can crowd out every other kind of talk without anyone deciding it.
    - text: Laughing together
      cues: [fun]
      response: Fun is often the first thing to go, and the easiest way back.
  steps:
  - Take ten minutes tonight with no screens and no logistics. Ask what’s been on their mind lately, and share one thing of your own.
  - Think of something you did together when you felt closest. Suggest a small version of it this week.
  - For three days, stop and respond whenever they share something, however trivial. See whether anything softens.
  - Tell them one specific memory of the two of you that you still think about. Ask which one they’d pick.
  scripts:
  - I miss you, even though you’re right here.
  - I’ve felt some distance between us, and I’m wondering how it’s been for you.
  - I’d love to know what life is like for you at the moment, so could we go for a walk?
  explanation: Closeness is made of many small moments of attention, and stress or an unspoken hurt can crowd them out. Then each person waits for the other to reach out first.
  normality: Most long relationships have closer and more distant seasons. It’s worth naming when it lasts, because distance seldom closes on its own.

tr:
  name: Uzaklaşmak
  keywords:
  - uzaklaştık
  - soğuk
  - soğudu
  - mesafeli
  - ev arkadaşı gibi
  - iki yabancı
  - koptuk
  - eskisi gibi değil
  - aramızda duvar
  - bağımız
  - ilişkide yalnız
  - soğukluk
  - ilgisiz
  - paylaşmıyoruz
  examples:
  - bana karşı eskisi gibi değil, iki kelime konuşmuyo
  - eşim eskisi gibi değil artık bişey anlatmıyo
  - birbirimizden uzaklaştık
  - bana soguk davraniyor
  - aramız soğudu
  - ev arkadaşı gibiyiz
  - evliyim ama yapayalnız hissediyorum
  - karım son zamanlarda buz gibi içine kapandı
  - sevgilim eskisi gibi degil cok ilgisiz
  - yavaş yavaş kopuyoruz nedenini bilmiyorum
  - manitam benden uzaklaşıyo hissediyorum
  - ayni evde iki yabanci olduk
  - eski yakınlığımızı özlüyorum
  - kocam yanımda ama aklı başka yerde ruh gibi
  - eşim için görünmez oldum sanki
  - konusacak bisey bulamiyoruz artik
  - nişanlım çok değişti mesafeli davranıyor
  - yeniden nasıl yakınlaşırız
  - aramizda duvar var sanki
  - günün nasıl geçti diye bile sormuyor artık
  - fatura market dışında hiçbir şey paylaşmıyoruz
  - yanindayken bile yalnizim
  - duygusal bağımız koptu
  - benden soğudu galiba eski sıcaklığı yok
  - herkes kendi köşesinde kendi hayatını yaşıyo
  - varligimla yoklugum bir onun icin
  - kız arkadaşımın ilgisi azaldı umursamaz oldu
  - kavga bile etmiyoruz öyle bi kopukluk var
  - erkek arkadasim eskiden her seyini anlatirdi simdi kapali kutu
  - eşimle yabancılaştık
  - aramıza bi soğukluk girdi
  - kocam beni ihmal ediyor sevilmiyor gibiyim
  - gozlerindeki o isik yok artik bana bakarken
  - muhabbetimiz bitti öylece oturuyoruz
  - karımla aramızda uçurum oluştu
  - kocamdan çok uzaklaştım
  - kız arkadaşım son zamanlarda soğuk ve mesafeli
  - yillar icinde birbirimizden koptuk
  - karıma artık yakın hissetmiyorum
  - aramızda bağ kalmadı
  - iliskide kendimi yalniz hissediyorum
  - gitgide uzaklaşıyoruz
  - karı koca değil ev arkadaşı olduk
  - sevgilim bana karsi degisti eskisi gibi davranmiyor
  - nişanlımla aramızda kopukluk var
  - benimle eskisi kadar ilgilenmiyor
  - eskisi gibi yakin olmak istiyorum
  - eşim çok ilgisiz
  - aynı yatakta ama çok uzağız
  - manitam soguk yapiyo son zamanlarda
  - eşim bana yabancı gibi geliyor
  - seviyorum ama aşık değilim dedi
  - bana karşı hisleri azalmış
  - artık sevildiğimi hissetmiyorum
  - akşam sofrada hiç konuşmadan oturuyoruz herkes kendi ekranında
  - aynı koltukta oturup birbirimize söyleyecek laf bulamıyoruz
  reflections:
  - En yakınındaki insana uzak hissetmek bambaşka bir yalnızlık.
  - Ortada gösterilecek tek bir olay olmayınca uzaklığı dile getirmek de zorlaşır.
  - Bu mesafeyi fark etmen, yakınlığı ne kadar önemsediğini gösteriyor.
  - Hayat her zamanki gibi akarken insan yanındakini özleyebiliyor.
  - Nasıl karşılanacağını bilmeyince ilk adımı atmak zor gelir.
  questions:
  - text: Bu uzaklık yavaş yavaş mı oluştu, birden mi?
    quick_replies:
    - text: Yavaş yavaş
      cues: [gradual]
      response: Yavaş uzaklaşma kaçan küçük anlardan doğar; yine küçük anlarla geri döner.
    - text: Birden oldu
      cues: [sudden]
      response: Ani değişimin genelde bir nedeni olur; bu her zaman ilişki değildir.
  - text: Sence o da bunu hissediyor mu?
    quick_replies:
    - text: Bence hissediyor
      cues: [affirmation]
      act: affirm
      response: O zaman ikiniz de ilk adımı ötekinden bekliyor olabilirsiniz.
    - text: Farkında değil gibi
      cues: [denial, defensive]
      act: deny
      response: Tek başına fark etmek daha da yalnız hissettirir. Yumuşakça söylemen gerekebilir.
  - text: O sıralar hayatınızda değişen başka bir şey var mıydı?
    quick_replies:
    - text: Stresli bir dönemdi
      cues: [work, tired]
      act: affirm
      response: Stres insanı içine döndürür; bu da kolayca sevgisizlik sanılır.
    - text: Belirgin bir şey yok
      cues: [denial]
      act: deny
      response: Bazen kimsenin suçu olmadan, yalnızca rutin buna yeter.
  - text: Küçük bir adım attığında nasıl karşılık veriyor?
    quick_replies:
    - text: Biraz yumuşuyor
      cues: [partly]
      response: O küçük yumuşama önemli. Karşıda hâlâ cevap veren biri var.
    - text: Pek karşılık yok
      cues: [withdrawal, screens]
      response: Adım atıp karşılık alamamak acıtır. İmalar bunun için fazla sessiz kalıyor olabilir.
  - text: Yakın olduğunuz günlerden en çok neyi özlüyorsun?
    quick_replies:
    - text: Uzun sohbetleri
      cues: [talking]
      response: Kimse istemeden, gündelik işler bütün sohbetin yerini alabiliyor.
    - text: Birlikte gülmeyi
      cues: [fun]
      response: İlk kaybolan çoğu zaman neşedir; en kolay dönüş yolu da odur.
  steps:
  - Bu akşam ekransız, iş güç konuşmadan on dakika ayırın. Bu aralar aklında ne olduğunu sor, sen de bir şey anlat.
  - En yakın olduğunuz dönemde birlikte yaptığınız bir şeyi hatırla. Bu hafta küçük bir benzerini öner.
  - Üç gün boyunca, ne kadar önemsiz olursa olsun bir şey anlattığında durup karşılık ver. Bir şey değişiyor mu, bak.
  - Hâlâ aklına gelen bir anınızı ona anlat. Onun hangisini seçeceğini sor.
  scripts:
  - Hayatımdasın ama seni özlüyorum.
  - Aramızda bir mesafe hissediyorum, sana da öyle geliyor mu?
  - Bu aralar neler yaşadığını merak ediyorum, biraz yürüyelim mi?
  explanation: Yakınlık küçük ilgi anlarıyla beslenir; stres ya da konuşulmamış bir kırgınlık bunları azaltır. Sonra iki taraf da ilk adımı ötekinden bekler.
  normality: Uzun ilişkilerin çoğunda yakın ve uzak dönemler olur. Uzun sürüyorsa konuşmaya değer, çünkü mesafe kendiliğinden pek kapanmaz.
