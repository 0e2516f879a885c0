id: quality_time
quiz_slugs:
- romance
- effort
trait_tags:
- independence
- attentiveness
- spontaneity

en:
  name: Time together
  keywords:
  - quality time
  - time together
  - no time
  - too busy
  - date night
  - always working
  - never see each other
  - schedules
  - gaming all evening
  - workaholic
  - make time
  - opposite shifts
  - spend time
  examples:
  - no time together
  - he's always working
  - we never go out
  - too busy for us
  - my wife and I work opposite shifts and barely see each other
  - my boyfriend plays video games all evening instead of spending time with me
  - we haven't had a date night in months
  - my gf never makes time for me
  - my husband is a workaholic
  - all we do is sit in front of the tv
  - my fiancé's schedule is so packed that I get the leftovers
  - she scrolls through dinner when I want her attention
  - how can we spend more quality time together
  - we never get a moment alone as a couple
  - his golf takes up the whole weekend
  - I only see my girlfriend once a week and want more
  - we have no shared hobbies or things to do together
  - she keeps cancelling our plans for work
  - we're like ships in the night
  - by evening we're both too tired to do anything
  - I don't feel like a priority in his diary
  - between uni and my job I have no time for my partner
  - I'd love a weekend away just the two of us
  - he answers work emails on our days off
  - my wife says I'm never home
  - our weekends are all errands and no fun
  - what can we do together in the evenings
  - we don't spend enough time together
  - my husband works all the time and I hardly see him
  - my girlfriend is always too busy for me
  - we never do anything together
  - he spends all his free time gaming
  - I want more time with my wife
  - our schedules never line up
  - we never go on dates
  - how do we make time for each other
  - he's on his phone whenever we're together
  - I miss hanging out with my boyfriend
  - work leaves no time for our relationship
  - my fiancée is never free
  - we barely see each other during the week
  - he'd rather watch football than spend an evening with me
  - we need some couple time
  - My husband leaves at seven and gets home after nine, and he often works on Saturdays too. I know he is doing it for us, but I eat dinner alone most nights. How do I ask for more of his time without adding pressure?
  - My girlfriend is a nurse on nights and I work days, so we overlap for about an hour. When we do get a day off together we spend it catching up on sleep. We get on brilliantly, we just never see each other.
  - As soon as my boyfriend gets in he puts on his headset and games until midnight. I don't mind him having a hobby, but I would like one or two evenings a week when we actually do something together.
  - Between two careers, the school run and the dog, my wife and I have not been out alone in over a year. We keep saying we will book something and never do. How do busy couples make time for each other?
  - My fiancée is training for a marathon and studying for a masters, and I seem to come last on the list. She thinks being in the same room counts as time together. I want her undivided attention now and then.
  - he's glued to his phone all evening and I have to ask for attention
  - she scrolls through dinner instead of talking to me
  - he'd rather play video games than spend time with me
  - My husband works seventy hours a week and spends the rest gaming. We have not had an evening together in months. How do I get him to make time for me?
  - Between opposite shifts and three kids we only pass in the hallway. I miss doing things as a couple.
  reflections:
  - Time together is often the first thing to go, because it never has a deadline.
  - Being in the same place isn’t always the same as having time together.
  - Wanting more time with someone is a pretty loving thing to want.
  - When shared time is scarce, a lot ends up riding on the little you get.
  - How much time feels like enough can differ a great deal between two people.
  questions:
  - text: Is there too little time, or does the time you have not feel like much?
    quick_replies:
    - text: Too little time
      cues: [work]
      response: Then it has to be booked, unromantic as that sounds.
    - text: It doesn’t feel like much
      cues: [screens]
      response: Being in the same room isn’t the same as having each other’s attention.
  - text: What takes up most of the space?
    quick_replies:
    - text: Work and duties
      cues: [work]
      response: So the two of you get what’s left over, and nobody is to blame.
    - text: Screens or hobbies
      cues: [screens]
      response: Those are easy defaults when you’re tired, and easy to take personally.
  - text: Does your partner want more time together too?
    quick_replies:
    - text: I think so
      cues: [affirmation]
      act: affirm
      response: Then you have a shared problem, which is the easy kind.
    - text: They seem content
      cues: [fine, defensive]
      act: deny
      response: They may not know you’re missing them. Try it as an invitation.
  - text: When did you last really enjoy an hour together?
    quick_replies:
    - text: Fairly recently
      cues: [recent]
      response: So it’s still there when it gets the chance.
    - text: I can’t remember
      cues: [long_ago]
      response: Then start very small. Twenty good minutes would count.
  - text: What makes time together count for you?
    quick_replies:
    - text: Talking properly
      cues: [talking]
      response: That needs no money, only a stretch without interruptions.
    - text: Doing something fun
      cues: [fun]
      response: Then plan around an activity, and the talking will follow.
  steps:
  - Look at next week together and book one hour for the two of you. If it has to move, choose the new time straight away.
  - Attach 15 phone-free minutes to something you already do, like morning coffee or an evening call.
  - Each write down three simple things you’d enjoy doing together. Take turns picking one from the other’s list.
  - Turn one errand into time together this week. Walk there, or stop for a drink on the way back.
  scripts:
  - I miss having time that’s just ours, so which evening could we keep free?
  - I know life is full, and even half an hour of just us would mean a lot.
  - Shall we put our phones away tonight and do something together?
  explanation: 'Work and chores demand attention, while a relationship waits politely. People also count time differently: for one, being nearby is enough, and the other needs full attention.'
  normality: Very much so, especially in busy stretches of life. Small, regular moments usually help more than waiting for a free weekend.

tr:
  name: Birlikte vakit
  keywords:
  - vakit
  - vakit ayırmıyor
  - zaman ayırmıyor
  - vakit geçiremiyoruz
  - baş başa
  - çok yoğun
  - işkolik
  - görüşemiyoruz
  - sürekli oyun oynuyor
  - vardiya
  - kaliteli zaman
  - mesai
  examples:
  - bana vakit ayırmıyor
  - hic gorusemiyoruz
  - sürekli çalışıyor
  - baş başa kalamıyoruz
  - karımla vardiyalarımız ters birbirimizi göremiyoruz
  - sevgilim bütün akşam oyun oynuyor benimle vakit geçirmiyor
  - aylardir birlikte disari cikmadik
  - kız arkadaşımın bana hiç zamanı yok
  - kocam işkolik eve gece geliyor
  - tek yaptigimiz tv karsisinda oturmak
  - nişanlım o kadar yoğun ki bana sıra gelmiyor
  - yemekte bile telefona gömülüyor iki dakika beraber olalım istiyorum
  - nasil daha kaliteli zaman geciririz
  - ikimize ait bir saatimiz bile yok
  - bütün hafta sonu maçta balıkta
  - manitami haftada bir anca goruyorum yetmiyo
  - ortak hobimiz yok birlikte bişey yapmıyoruz
  - iş yüzünden planlarımızı hep iptal ediyor
  - evi otel gibi kullaniyor yuzunu goremiyorum
  - akşam ikimiz de yorgun oluyoruz bi şey yapamıyoruz
  - her şeye vakti var bir bana yok
  - okul is derken sevgilime zaman ayiramiyorum
  - ikimiz bi hafta sonu kaçamağı yapsak keşke
  - izin gününde bile bilgisayar başında
  - esim hic evde olmadigimdan sikayetci
  - hafta sonlarımız koşturmacayla geçiyor
  - akşamları birlikte ne yapabiliriz
  - kocam beni hic gezmeye goturmuyor
  - playstationdan kafasını kaldırmıyor
  - aynı şehirdeyiz ama buluşmaya fırsat bulamıyoruz
  - erkek arkadasim hep mesgul
  - eşimle daha çok vakit geçirmek istiyorum
  - yoğunluktan birbirimize zaman kalmıyo
  - birlikte yeterince vakit geçirmiyoruz
  - kocam hep işte yüzünü zor görüyorum
  - kiz arkadasim hep yogun bana zaman ayirmiyor
  - beraber hiçbir şey yapmıyoruz
  - bütün boş vaktini oyunda geçiriyor
  - karimla daha cok zaman gecirmek istiyorum
  - çalışma saatlerimiz hiç uymuyor
  - hiç baş başa dışarı çıkmıyoruz
  - birbirimize nasil vakit ayiririz
  - beraberken hep telefonda
  - sevgilimle gezmeyi özledim
  - isten iliskiye vakit kalmiyor
  - nişanlım hiç müsait değil
  - hafta içi neredeyse hiç görüşmüyoruz
  - manitam benimle olmak yerine mac izliyo
  - baş başa zamana ihtiyacımız var
  - bütün akşam elinde telefon yüzüme bakmıyor ilgi istemekten yoruldum
  - yemekte bile telefonda benimle ilgilenmiyo
  - oyun oynamaktan bana vakit kalmıyor
  reflections:
  - Acelesi yok gibi göründüğü için ilk vazgeçilen çoğu zaman birlikte geçen vakit oluyor.
  - Aynı yerde olmak her zaman birlikte vakit geçirmek demek değil.
  - Biriyle daha çok vakit istemek aslında sevgi dolu bir istek.
  - Ortak zaman az olunca o kısacık vakitten beklenti de büyüyor.
  - Ne kadar zamanın yeteceği kişiden kişiye çok değişiyor.
  questions:
  - text: Vaktiniz mi az, yoksa olan vakit mi dolu geçmiyor?
    quick_replies:
    - text: Vaktimiz az
      cues: [work]
      response: O zaman romantik gelmese de takvime yazmak gerekiyor.
    - text: Dolu geçmiyor
      cues: [screens]
      response: Aynı odada olmak, birbirinin ilgisini görmekle aynı şey değil.
  - text: Zamanı en çok ne alıyor?
    quick_replies:
    - text: İş ve sorumluluklar
      cues: [work]
      response: Yani size artan zaman kalıyor; kimsenin suçu değil.
    - text: Ekranlar ya da hobiler
      cues: [screens]
      response: Yorgunken en kolay kaçış onlar; insan da kolayca üstüne alınıyor.
  - text: O da daha çok birlikte olmak istiyor mu?
    quick_replies:
    - text: Bence istiyor
      cues: [affirmation]
      act: affirm
      response: O zaman ortak bir derdiniz var; bu, kolay olanı.
    - text: Hâlinden memnun gibi
      cues: [fine, defensive]
      act: deny
      response: Onu özlediğini bilmiyor olabilir. Bunu bir davet gibi söylemeyi dene.
  - text: En son ne zaman birlikte keyifli bir saat geçirdiniz?
    quick_replies:
    - text: Yakın zamanda
      cues: [recent]
      response: Demek fırsat bulunca hâlâ oluyor.
    - text: Hatırlamıyorum
      cues: [long_ago]
      response: O zaman çok küçükten başla. İyi geçen yirmi dakika bile sayılır.
  - text: Birlikte geçen vakti senin için ne değerli kılıyor?
    quick_replies:
    - text: Güzel bir sohbet
      cues: [talking]
      response: Bunun için para değil, bölünmeyen biraz zaman gerekiyor.
    - text: Birlikte eğlenmek
      cues: [fun]
      response: O zaman bir etkinlik planla; sohbet arkasından gelir.
  steps:
  - Gelecek haftaya birlikte bakıp ikinize bir saat ayırın. Ertelemek gerekirse yeni zamanı hemen belirleyin.
  - Sabah kahvesi ya da akşam yemeği gibi zaten yaptığınız bir şeye ekransız 15 dakika ekleyin.
  - Birlikte yapmak istediğiniz üçer basit şey yazın. Sırayla birbirinizin listesinden seçin.
  - Bu hafta sıradan bir işi birlikte vakte çevirin. Yürüyerek gidin ya da dönüşte bir çay için.
  scripts:
  - Baş başa olmayı özledim, hangi akşamı kendimize ayırabiliriz?
  - Yoğun olduğumuzu biliyorum ama yalnızca bize ait yarım saat bile çok iyi gelir.
  - Bu akşam telefonları kaldırıp birlikte bir şey yapalım mı?
  explanation: İş güç kendini dayatır, ilişki ise sessizce sırasını bekler. Üstelik kimine yan yana olmak yeter, kimi tam ilgi bekler.
  normality: Evet, özellikle yoğun dönemlerde çok yaygın. Boş bir hafta sonunu beklemek yerine küçük ve düzenli anlar yaratmak genelde daha çok işe yarar.
