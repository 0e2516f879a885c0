id: emotional_dependency
quiz_slugs:
- social_boundaries
- communication
trait_tags:
- independence
- contact_frequency
- reassurance

en:
  name: Emotional dependence
  keywords:
  - clingy
  - needy
  - codependent
  - dependent
  - too attached
  - cant be alone
  - cant function without
  - my whole world
  - obsessed
  - lost myself
  - separation anxiety
  - rely on
  - cant live without
  - revolves around
  - constant attention
  examples:
  - I'm too clingy
  - codependent relationship
  - she's so needy
  - too attached
  - I can't function when my boyfriend is away
  - my whole life revolves around my wife
  - my mood depends entirely on him
  - I've lost myself in this relationship
  - my gf relies on me for all her happiness
  - my husband has no friends or hobbies apart from me
  - I don't know who I am without her
  - I can't stand being alone even for one evening
  - I sit by the phone waiting for him all day
  - my fiancé can't make any decision without me
  - how do I become less emotionally dependent
  - I dropped all my interests to be with him constantly
  - I'm her only support and it's draining
  - I get separation anxiety when my partner leaves
  - I'm obsessed with my girlfriend and think of nothing else
  - he falls apart if I go away for a weekend
  - I call him twenty times a day because I miss him
  - I need her to feel okay
  - how can I be more independent in my relationship
  - we do everything together and I have no identity of my own
  - my partner clings to me
  - he's my entire world and that can't be healthy
  - I feel responsible for keeping her happy
  - I'm too dependent on my boyfriend
  - my girlfriend is very clingy
  - I can't be happy unless I'm with him
  - I rely on my wife for everything
  - how do I stop being so needy
  - he depends on me too much emotionally
  - I have no life outside my relationship
  - I feel lost whenever she's not around
  - we're codependent and I know it
  - my husband needs me with him all the time
  - I want his attention every minute
  - I'm way too attached to my fiancé
  - she can't do anything without me
  - I don't know how to be on my own for a day
  - I've made him the centre of everything
  - I'm his only friend and he leans on me nonstop
  - Since I met my boyfriend I have stopped seeing friends and given up my hobbies. When he goes out I just wait for him to come back and feel empty. I know I depend on him too much. How do I get my own life again?
  - My wife says I am all she needs, and she means it. She has no friends, rings me throughout the working day and cries if I plan anything alone. I love her but being somebody's everything is exhausting.
  - I think I am codependent. If my husband is happy I am happy, and if he is low I can't do anything. I ask him before making the smallest choice. I used to be such an independent person.
  - My girlfriend is going travelling for two weeks and I am dreading it far more than seems reasonable. I can't sleep without her and I need to be in contact all the time. I don't want to be this needy.
  - My fiancé moved to my city and has leaned on me for everything since. He follows me from room to room and says he can't cope when I am out. How do I encourage him to stand on his own feet?
  - I jump from one relationship to the next because I can't bear being single. Why do I always need someone?
  - My happiness depends completely on how he treats me that day. How do I become my own person?
  - I get attached to people far too quickly and feel empty when they aren't around.
  - I keep going back to him although I know better. It's like I'm addicted to him.
  - I panic and cry whenever she leaves, even for a weekend. How can I be less attached?
  - I have gone from one relationship straight into the next since I was fifteen. Being single makes me feel hollow. Why can't I be alone?
  - My mood depends completely on my boyfriend. If he is busy I fall apart. How do I stop being so clingy?
  - I get attached to people very quickly and make them my whole world. I need someone in order to feel complete.
  - My girlfriend has no friends or interests apart from me and needs me every minute. I feel responsible for her happiness.
  reflections:
  - Being someone’s main source of comfort is a lot to carry, even with love.
  - You can be devoted to someone and still need a life of your own.
  - It’s hard to enjoy time to yourself if you’re wondering how they’re coping.
  - Being needed can feel warm and heavy at the same time.
  - No one person can be everything for another, however much they care.
  questions:
  - text: When do you feel their need for you most?
    quick_replies:
    - text: When we’re apart
      cues: [apart]
      response: So time apart never feels fully your own.
    - text: Nearly all the time
      cues: [often]
      response: Being needed without a break would wear anyone down.
  - text: Do they have other people to turn to?
    quick_replies:
    - text: A few
      cues: [support]
      act: affirm
      response: Good. Encouraging those ties helps you both.
    - text: Really only me
      cues: [nobody]
      act: deny
      response: That’s more than one person can be, however loving.
  - text: What happens when you take time for yourself?
    quick_replies:
    - text: They struggle
      cues: [texting, tense]
      response: They can find it hard and still be all right. It doesn’t mean you did wrong.
    - text: I feel guilty
      cues: [guilt]
      response: Guilt isn’t proof that you’ve done anything wrong.
  - text: What have you had less room for lately?
    quick_replies:
    - text: Friends and interests
      cues: [support]
      response: Those are part of who they fell for, and worth getting back.
    - text: Just resting
      cues: [tired]
      response: If even rest has gone, you’re giving more than you have.
  - text: What would a better balance give you?
    quick_replies:
    - text: Room to breathe
      cues: [limits]
      response: Needing room is not the same as wanting out.
    - text: A chance to miss them
      response: That’s a lovely way to put it, and they might like to hear it.
  steps:
  - Put one regular slot for yourself in the week. Say when you’ll be back, and keep to both parts.
  - Agree on a rhythm of contact that you can happily keep up, such as one message at lunchtime.
  - When they bring you a worry, ask what they think might help before you step in.
  - Encourage one connection that isn’t you, such as an old friend, a class or a counsellor. Let them make the arrangements.
  scripts:
  - I love being with you, and I also need some time that’s just mine.
  - I want to be one of the people you lean on, but I can’t be the only one.
  - I’m going out for a few hours, and I’m looking forward to seeing you afterwards.
  explanation: When one person becomes the quickest way to feel calm, other ways get less practice. The more their world narrows, the bigger each small separation feels.
  normality: Leaning on each other is a healthy part of love. It’s worth rebalancing when one of you can’t feel okay alone or the other can’t step away without guilt.
  role_question:
    text: Which of you tends to lean on the other more?
    self_reply: Mostly me
    partner_reply: Mostly my partner
    self_pattern: (i|im) (\w+ ){0,2}(clingy|needy|\w*dependent|attached|obsessed|cant (be|function|live|cope))|without them|my (whole )?(world|life|mood)
    partner_pattern: (theyre|partner is) (\w+ ){0,2}(clingy|needy|\w*dependent|attached)|without me|(relies|depends) on me|needs me
  self_role:
    reflections:
    - It’s unsettling when so much of how you feel rests on one person.
    - Needing someone isn’t a flaw, even if you’d like more ground of your own.
    - Time apart can feel very long when one person is your main comfort.
    - Making more room for yourself doesn’t mean loving them any less.
    questions:
    - text: When do you feel it most?
      quick_replies:
      - text: When we’re apart
        cues: [apart]
        response: So being apart feels less like a pause and more like a loss.
      - text: When they don’t reply
        cues: [no_reply]
        response: A silent phone leaves a gap, and worry is quick to fill it.
    - text: What do you usually do with that feeling?
      quick_replies:
      - text: Reach for my phone
        cues: [texting]
        response: That soothes it for a minute, and teaches it to come back.
      - text: Wait and worry
        cues: [anxious]
        response: Then your day goes on hold until they reappear.
    - text: Who else can you turn to these days?
      quick_replies:
      - text: A friend or family
        cues: [support]
        response: Good. Spreading the weight makes every bond steadier.
      - text: Hardly anyone
        cues: [nobody]
        response: No wonder so much rides on this one person.
    - text: What did you enjoy that has slipped away?
      quick_replies:
      - text: Seeing my friends
        cues: [support]
        response: They’d probably be glad to hear from you, even after a gap.
      - text: My own interests
        cues: [screens]
        response: Those are still yours, and they come back faster than you’d think.
    steps:
    - Plan one hour this week for something you used to enjoy alone. Go even if you don’t feel like it at first.
    - When the urge to message comes, give it 15 minutes and do something with your hands. Notice whether it rises and then eases.
    - Get back in touch with one person you’ve seen less of, and suggest a day to meet.
    scripts:
    - I’ve been leaning on you a lot, and I’m working on having more of my own life too.
    - It helps me to know when we’ll next talk, so could we pick a time?

tr:
  name: Duygusal bağımlılık
  keywords:
  - ona bağımlıyım
  - duygusal bağımlılık
  - onsuz yapamıyorum
  - yapışık
  - yapışkan
  - aşırı bağlı
  - hayatımın merkezi
  - takıntılı
  - onsuz duramıyorum
  - bensiz hiçbir şey yapamıyor
  - muhtaç
  - sürekli ilgi istiyor
  examples:
  - ona çok bağımlıyım
  - onsuz yapamiyorum
  - sevgilim çok yapışkan
  - aşırı bağlandım
  - erkek arkadaşım yokken hiçbir şey yapamıyorum
  - bütün hayatım karımın etrafında dönüyor
  - modum tamamen ona bagli
  - bu ilişkide kendimi kaybettim
  - kız arkadaşımın tek mutluluk kaynağı benim
  - kocamin benden baska ne arkadasi ne hobisi var
  - o olmadan kim olduğumu bilmiyorum
  - bir akşam bile yalnız kalamıyorum
  - butun gun telefon basinda yazmasini bekliyorum
  - nişanlım bensiz hiçbir karar alamıyor
  - duygusal bağımlılıktan nasıl kurtulurum
  - onun icin herkesi her seyi biraktim tek dunyam o
  - tek dayanağı benim bu beni tüketiyor
  - evden çıkınca boşluğa düşüyorum dönene kadar bekliyorum
  - manitama takintili oldum baska bisey dusunemiyom
  - hafta sonu bi yere gitsem dağılıyor
  - özlediğim için günde yirmi kere arıyorum
  - iyi hissetmek icin ona muhtacim
  - ilişkide nasıl daha bağımsız olurum
  - kendime ait bi hayatım kalmadı her şeyim o
  - esim bana fazla duskun dibimden ayrilmiyor
  - onu hayatımın merkezine koydum
  - onu mutlu etmek benim görevimmiş gibi bana yaslanıyor
  - surekli ilgi bekliyorum ilgi delisi oldum
  - yanımda olmayınca uyuyamıyorum bile
  - sevgilim bensiz markete bile gidemiyo
  - bagimli iliski yasiyoruz galiba
  - kendi ayaklarım üstünde durmak istiyorum eşime çok yaslandım
  - sülük gibi yapıştım çocuğa farkındayım
  - sevgilime fazla bağımlıyım
  - kız arkadaşım bana çok bağımlı
  - o yanimda olmadan mutlu olamiyorum
  - her konuda karıma muhtacım
  - bu kadar düşkün olmayı nasıl bırakırım
  - duygusal olarak bana cok yaslaniyor
  - ilişkim dışında bir hayatım yok
  - o yokken ne yapacağımı bilemiyorum
  - birbirimize bagimli olduk
  - kocam her an yanında olmamı istiyor bensiz duramıyor
  - her dakika ilgisini istiyorum
  - nisanlima asiri bagliyim
  - bensiz hiçbir şey yapamıyor
  - onsuz bir gün bile geçiremiyorum
  - butun dunyam manitam oldu
  - tek arkadaşı benim hep bana tutunuyor
  reflections:
  - Sevsen de birinin tek dayanağı olmak ağır bir yük.
  - Birine çok bağlı olup yine de kendine ait bir hayat isteyebilirsin.
  - Aklın onda kalınca kendine ayırdığın vaktin tadı çıkmıyor.
  - Sana ihtiyaç duyulması hem iyi gelebilir hem yorabilir.
  - Ne kadar severse sevsin, kimse bir başkasının her şeyi olamaz.
  questions:
  - text: Sana ihtiyacını en çok ne zaman hissediyorsun?
    quick_replies:
    - text: Ayrıyken
      cues: [apart]
      response: Demek ayrı geçen zaman bile tam senin olmuyor.
    - text: Neredeyse her an
      cues: [often]
      response: Aralıksız ihtiyaç duyulmak herkesi yorar.
  - text: Senden başka dertleşebildiği kimse var mı?
    quick_replies:
    - text: Birkaç kişi var
      cues: [support]
      act: affirm
      response: İyi. O bağları desteklemek ikinize de iyi gelir.
    - text: Bir tek ben varım
      cues: [nobody]
      act: deny
      response: Ne kadar severse sevsin, bu tek kişi için fazla.
  - text: Kendine vakit ayırınca ne oluyor?
    quick_replies:
    - text: O zorlanıyor
      cues: [texting, tense]
      response: Zorlansa da üstesinden gelebilir. Bu, yanlış yaptığını göstermez.
    - text: Ben suçlu hissediyorum
      cues: [guilt]
      response: Suçluluk duyman yanlış bir şey yaptığının kanıtı değil.
  - text: Son zamanlarda neye daha az yer kaldı?
    quick_replies:
    - text: Arkadaşlarıma, uğraşlarıma
      cues: [support]
      response: Onlar seni sen yapan şeyler; geri almaya değer.
    - text: Dinlenmeye
      cues: [tired]
      response: Dinlenmeye bile yer kalmadıysa elindekinden fazlasını veriyorsun.
  - text: Daha iyi bir denge sana ne kazandırırdı?
    quick_replies:
    - text: Biraz nefes
      cues: [limits]
      response: Nefes almak istemek, gitmek istemek değil.
    - text: Onu özleme fırsatı
      response: Çok güzel söyledin; bunu duymak ona da iyi gelebilir.
  steps:
  - Haftada bir vakti düzenli olarak kendine ayır. Ne zaman döneceğini söyle; planından da dönüş saatinden de şaşma.
  - Öğlen bir mesaj gibi, zorlanmadan sürdürebileceğin bir haberleşme düzeni kurun.
  - Sana bir dertle geldiğinde, çözmeye girişmeden önce onun ne düşündüğünü sor.
  - 'Senin dışında bir bağ kurmasını destekle: eski bir arkadaş, bir kurs ya da bir terapist. Ayarlamayı ona bırak.'
  scripts:
  - Seninle olmayı seviyorum, yalnızca bana ait biraz zamana da ihtiyacım var.
  - Dayandığın insanlardan biri olmak isterim ama tek kişi olamam.
  - Birkaç saatliğine çıkıyorum, sonra seni görmek çok iyi gelecek.
  explanation: Rahatlamanın en kısa yolu tek bir kişi olunca öteki yollar körelir. İnsanın dünyası daraldıkça her küçük ayrılık daha büyük gelir.
  normality: Birbirine yaslanmak sevginin doğal bir parçası. Biriniz yalnızken iyi olamıyor, öteki de suçluluk duymadan uzaklaşamıyorsa dengeye bakmak gerekir.
  role_question:
    text: Hanginiz ötekine daha çok yaslanıyor?
    self_reply: Daha çok ben
    partner_reply: Daha çok o
    self_pattern: bagimliyim|onsuz|bagliyim|hayatimin|takintiliyim
    partner_pattern: bensiz|bana (\w+ )?(bagimli|bagli|yapis)|ilgi istiyor\b
  self_role:
    reflections:
    - Nasıl hissettiğinin bu kadar tek kişiye bağlı olması insanı tedirgin eder.
    - Kendi ayaklarına daha sağlam basmak istesen de birine ihtiyaç duymak kusur değil.
    - Huzuru en çok bir kişide bulunca ayrı geçen saatler uzuyor.
    - Kendine yer açman, onu daha az sevdiğin anlamına gelmez.
    questions:
    - text: Bunu en çok ne zaman hissediyorsun?
      quick_replies:
      - text: Ayrıyken
        cues: [apart]
        response: Demek ayrı kalmak bir ara gibi değil, kayıp gibi geliyor.
      - text: Yanıt gelmeyince
        cues: [no_reply]
        response: Sessiz telefon bir boşluk bırakıyor; kaygı da orayı hemen dolduruyor.
    - text: O his gelince genelde ne yapıyorsun?
      quick_replies:
      - text: Telefona sarılıyorum
        cues: [texting]
        response: Bir dakikalığına rahatlatıyor ama o his geri gelmeyi öğreniyor.
      - text: Bekleyip kuruyorum
        cues: [anxious]
        response: O zaman o dönene kadar günün askıda kalıyor.
    - text: Bu aralar başka kiminle dertleşebiliyorsun?
      quick_replies:
      - text: Arkadaşım ya da ailemle
        cues: [support]
        response: Güzel. Yük dağılınca her bağ daha sağlam olur.
      - text: Pek kimseyle
        cues: [nobody]
        response: Her şeyin tek kişiye bağlanmasına şaşmamalı.
    - text: Eskiden sevip de uzaklaştığın ne var?
      quick_replies:
      - text: Arkadaşlarım
        cues: [support]
        response: Ara açılmış olsa da senden haber almak onları sevindirir.
      - text: Kendi uğraşlarım
        cues: [screens]
        response: Onlar hâlâ senin; sandığından çabuk geri gelirler.
    steps:
    - Bu hafta bir saatini eskiden tek başına yapmayı sevdiğin bir şeye ayır. Başta canın istemese de dene.
    - Yazma isteği gelince 15 dakika bekle, elini bir işle oyala. Hissin yükselip sonra hafifleyip hafiflemediğine bak.
    - Az görüşür olduğun birine yaz ve buluşmak için bir gün öner.
    scripts:
    - Sana çok yaslandığımın farkındayım, kendi hayatıma da yer açmaya çalışıyorum.
    - Ne zaman konuşacağımızı bilmek beni rahatlatıyor, bir saat belirleyelim mi?
