id: family_disapproval
quiz_slugs:
- family
- loyalty
trait_tags:
- family_closeness
- allegiance

en:
  name: Family disapproval
  keywords:
  - disapprove
  - dont approve
  - parents dont like my partner
  - wont accept
  - against our relationship
  - blessing
  - parents hate my partner
  - disown
  - forbid
  - family is against
  - secret from my parents
  - choose between family
  examples:
  - my parents disapprove
  - they won't accept him
  - family against us
  - secret relationship
  - my mum hates my boyfriend and wants us to break up
  - her parents think I'm not good enough for their daughter
  - my dad refuses to meet my girlfriend
  - his family won't accept me because of my religion
  - my parents won't give their blessing for the marriage
  - I'm hiding my relationship from my strict parents
  - they say they'll cut me off if I marry her
  - my family objects to our age gap
  - do I have to choose between my family and my fiancé
  - his parents want him to marry someone from their culture
  - my parents don't approve because he has no degree
  - how do I tell my parents about a partner they won't like
  - my family is boycotting our wedding
  - her father has forbidden her from dating me
  - we're an interracial couple and my relatives are against it
  - my grown up children don't accept my new partner
  - how can I win over his disapproving parents
  - everyone in my family says I should leave her
  - my mother still won't acknowledge my husband
  - they want an arranged marriage but I love someone
  - my wife has never been welcome in my parents' home
  - my brother and sister can't stand my gf
  - my parents rejected him over his background
  - my parents don't like my boyfriend
  - her family doesn't approve of me
  - my family wants me to leave him
  - his parents are against our marriage
  - my mom won't accept my girlfriend
  - how do I get my parents to accept my partner
  - we're dating in secret because our families would object
  - my dad says he'll never approve
  - her parents have told her to break up with me
  - my family disapproves of my fiancée
  - should I marry without my parents' blessing
  - they reject him because of his race
  - his mother says I'm not right for her son
  - my parents are making me choose
  - both families oppose the engagement
  - my relatives refuse to accept my husband
  - I have been with my boyfriend for three years and my parents still refuse to have him in the house. They think he is beneath me because of his job. We want to get engaged, and I am heartbroken at the thought of doing it without their approval.
  - My girlfriend comes from a traditional family who expect her to marry within their community. They found out about me last month and told her to end it or be disowned. She is torn and I don't know what to do.
  - I am 24 and have been secretly dating a man for a year. My parents are very religious and would never approve of him. I am tired of hiding, but I am dreading their reaction. How do I break the news?
  - My fiancé's mother has told him that I am the wrong woman because I am divorced with a child. She says she will not come to the wedding. He stands by me but I can see that their opposition hurts him.
  - My family took against my partner from the first meeting and keep trying to set me up with other people. They say she is too old for me. I love them and I love her. Will they ever come round?
  - Our families don't want us together because of the age gap and everyone is judging us. Should we listen?
  - My mother says she'll never speak to me again if I marry him. How do I get her to accept him?
  - My parents refuse to accept my boyfriend because of his race and say I must choose. I love them both.
  - His family thinks I am not good enough and keeps urging him to leave me. How do I get them to like me?
  - There are nineteen years between us and everybody has an opinion. Relatives and friends say it is wrong for us to be together. Should we care?
  - I am hiding my relationship because my mom and dad would never approve. How do I tell them?
  reflections:
  - It hurts when people who matter can’t be glad about who you love.
  - Feeling pulled between family and a partner is a lonely place to stand.
  - You can want a family’s blessing and still want to choose for yourself.
  - Disapproval can cast a shadow over moments that should feel happy.
  - Pressure from outside can be tiring for you both, even when you agree.
  questions:
  - text: Whose family is against it?
    quick_replies:
    - text: Mine
      cues: [my_people]
      response: That puts you in the middle, between people you love.
    - text: My partner’s
      cues: [their_people]
      response: It’s painful to be judged by people who may barely know you.
  - text: Is their objection about behaviour, or about things like background?
    quick_replies:
    - text: About behaviour
      response: That’s worth hearing out once, calmly, even if you end up disagreeing.
    - text: Background or beliefs
      cues: [background]
      response: That isn’t something anyone can fix, or should have to.
  - text: Have they had a real chance to see you together?
    quick_replies:
    - text: Yes, they have
      cues: [affirmation]
      act: affirm
      response: Then more proving probably isn’t the answer.
    - text: Not really
      cues: [denial]
      act: deny
      response: Then they’re objecting to an idea more than to a person.
  - text: How are the two of you holding up under it?
    quick_replies:
    - text: We’re a team
      cues: [backing, fine]
      response: That’s your biggest asset here.
    - text: It’s straining us
      cues: [tense]
      response: That’s understandable. Try to keep it as you two facing the problem.
  - text: If they never came round, what would that mean for you?
    quick_replies:
    - text: I’d still choose this
      cues: [love, repair]
      response: Knowing that lets you be patient without pleading.
    - text: I honestly don’t know
      cues: [unsure]
      act: unsure
      response: That’s an honest answer to a painful question. It can take time.
  steps:
  - If it’s safe to, ask the family for their single biggest worry and just listen. Afterwards, sort real concerns from expectations.
  - Find the relative who is most open, and begin with a short, relaxed meeting.
  - Agree as a couple what you’ll share with the family and which remarks you won’t sit through. Spare each other the word-for-word reports.
  - Ask a friend who knows you both what they honestly see. It helps to have a view from outside the tug of war.
  scripts:
  - I know you want the best for me, and I’m asking you to get to know us before you decide.
  - You don’t have to agree with our choice, but I do need you to be respectful.
  - Whatever the family says, I want us to work out our next step together.
  explanation: Families often carry a picture of the future, and object out of fear when it changes. Sometimes they’ve seen something real, and sometimes it’s about their own expectations.
  normality: Many couples face this, and some families soften with time while others don’t. If disapproval ever turns into threats, put safety first and get outside help.

tr:
  name: Ailenin onaylamaması
  keywords:
  - ailem karşı
  - ailem istemiyor
  - ailesi beni istemiyor
  - onaylamıyor
  - razı değil
  - babam vermiyor
  - kabul etmiyor
  - rıza
  - evlatlıktan
  - karşı çıkıyor
  - hakkımı helal etmem
  - ailemi ikna
  examples:
  - ailem istemiyor
  - ailem karsi cikiyor
  - kızı vermiyorlar
  - ailemden gizli ilişki
  - annem sevgilimi istemiyor ayrıl diyor
  - ailesi beni kızlarına layık görmüyor
  - babam erkek arkadasimla tanismayi reddediyor
  - mezhep farkı yüzünden ailesi beni kabul etmiyor
  - ailem evlenmemize razı değil
  - ailem cok kati iliskimi soyleyemiyorum
  - onunla evlenirsen hakkımı helal etmem diyor annem
  - yaş farkı yüzünden bizimkiler onay vermiyor
  - ailemle nisanlim arasinda secim yapmak zorunda miyim
  - ailesi kendi memleketlerinden gelin istiyor
  - işi yok diye babam onaylamıyor
  - begenmeyeceklerini bildigim birini aileme nasil soylerim
  - ailem düğüne gelmeyeceğini söyledi
  - babası benimle görüşmesini istemiyor
  - yabanci oldugu icin ailem karsi
  - çocuklarım yeniden evlenmeme karşı çıkıyor
  - ailesini nasıl ikna ederiz
  - butun sulale ayrilmamizi istiyor
  - annem kocamı hâlâ damat olarak kabul etmedi
  - görücü usulü istiyorlar ama benim sevdiğim var
  - karimi ailem hic kabullenmedi rizasiz evlendik
  - abim manitamı hiç onaylamıyor
  - boşanmış olduğum için annesi beni istemiyor
  - istemeye gittik babasi olmaz dedi
  - evlatlıktan reddederiz diyorlar
  - aileler evliliğimize izin vermiyo
  - annesi ogluna baska kiz bakiyor beni begenmedi
  - ailemin rızası olmadan evlensem mi
  - bizimkiler kız arkadaşımı bana yakıştıramıyor
  - ailem sevgilimi onaylamıyor
  - onun ailesi beni istemiyor
  - ailem ondan ayrilmami istiyor
  - ailesi evlenmemize karşı
  - annem kız arkadaşımı kabul etmiyor
  - aileme sevgilimi nasil kabul ettiririm
  - aileler karşı diye gizli görüşüyoruz
  - babam asla razı olmam diyor
  - ailesi benden ayrilmasini soylemis
  - ailem nişanlımı istemiyor
  - ailemin onayı olmadan evlenilir mi
  - memleketi yuzunden istemiyorlar
  - annesi beni oğluna uygun görmüyor
  - ailem ya o ya biz diyor
  - iki aile de nisana karsi
  - bizimkiler manitama onay vermiyo
  reflections:
  - Önemsediğin insanların sevgine sevinememesi can yakar.
  - Aileyle sevdiğin arasında kalmak insanı yalnızlaştırır.
  - Hem ailenin rızasını isteyip hem de kendi seçimini yapmak isteyebilirsin.
  - Onay görmemek, mutlu olunacak anlara bile gölge düşürebiliyor.
  - Aynı fikirde olsanız bile dışarıdan gelen baskı ikinizi de yorabilir.
  questions:
  - text: Karşı çıkan kimin ailesi?
    quick_replies:
    - text: Benim ailem
      cues: [my_people]
      response: Bu seni sevdiğin insanların arasında bırakıyor.
    - text: Onun ailesi
      cues: [their_people]
      response: Seni belki de pek tanımayan insanların yargılaması acıtır.
  - text: İtirazları davranışlarla mı ilgili, köken ya da koşullarla mı?
    quick_replies:
    - text: Davranışlarla
      response: Sonunda katılmasan da bunu bir kez sakince dinlemeye değer.
    - text: Köken ya da koşullarla
      cues: [background]
      response: Bu, kimsenin düzeltebileceği ya da düzeltmek zorunda olduğu bir şey değil.
  - text: Sizi birlikte tanıma fırsatları oldu mu?
    quick_replies:
    - text: Evet, oldu
      cues: [affirmation]
      act: affirm
      response: O zaman çare kendinizi daha çok kanıtlamak değil.
    - text: Pek olmadı
      cues: [denial]
      act: deny
      response: O zaman bir insana değil, kafalarındaki bir fikre karşı çıkıyorlar.
  - text: Bu durum ikinizin arasını nasıl etkiliyor?
    quick_replies:
    - text: Kenetlendik
      cues: [backing, fine]
      response: Buradaki en büyük gücünüz bu.
    - text: Bizi yıpratıyor
      cues: [tense]
      response: Çok anlaşılır. Sorunun karşısında yan yana durmaya çalışın.
  - text: Hiç razı olmasalar bu senin için ne demek olurdu?
    quick_replies:
    - text: Yine onu seçerdim
      cues: [love, repair]
      response: Bunu bilmek, yalvarmadan sabretmeni sağlar.
    - text: Gerçekten bilmiyorum
      cues: [unsure]
      act: unsure
      response: Zor bir soruya dürüst bir cevap. Zaman alabilir.
  steps:
  - Güvenliyse aileye en büyük kaygılarını sor ve yalnızca dinle. Sonra gerçek endişeleri beklentilerden ayır.
  - Ailede en ılımlı kişiyi bulun ve kısa, rahat bir tanışmayla başlayın.
  - Aileye neyi anlatacağınızı, hangi sözlere sessiz kalmayacağınızı birlikte belirleyin. Söylenen her lafı birbirinize taşımayın.
  - İkinizi de tanıyan bir arkadaşına dürüstçe ne gördüğünü sor. Çekişmenin dışından bir göz iyi gelir.
  scripts:
  - İyiliğimi istediğinizi biliyorum; karar vermeden önce bizi tanımanızı rica ediyorum.
  - Seçimimize katılmak zorunda değilsiniz ama saygı göstermenizi bekliyorum.
  - Aileler ne derse desin, sonraki adıma ikimiz birlikte karar verelim istiyorum.
  explanation: Ailelerin kafasında çoğu zaman bir gelecek resmi vardır; o değişince kaygıyla karşı çıkarlar. Bazen gerçekten bir şey görmüşlerdir, bazen de mesele kendi beklentileridir.
  normality: Pek çok çift bunu yaşar; kimi aile zamanla yumuşar, kimi yumuşamaz. İtiraz tehdide dönüşürse önce güvenliğini düşün ve dışarıdan yardım al.
