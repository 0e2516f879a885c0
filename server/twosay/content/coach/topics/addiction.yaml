id: addiction
quiz_slugs: []
trait_tags:
- reliability
- candor

en:
  name: Drinking, drugs or gambling
  keywords:
  - addict
  - addicted
  - addiction
  - alcohol
  - alcoholic
  - drinking
  - drinks
  - drunk
  - drugs
  - weed
  - cocaine
  - meth
  - heroin
  - gambling
  - betting
  - sober
  - sobriety
  - relapse
  - rehab
  - smoking
  - porn addiction
  - booze
  - gets high
  - substance
  - hangover
  examples:
  - he drinks too much
  - gambling problem
  - I'm an addict
  - she relapsed
  - my husband is an alcoholic
  - my wife gets through a bottle of wine every night
  - my boyfriend smokes weed all day
  - I found cocaine in my fiancé's jacket
  - my gf is hooked on painkillers
  - he lost our rent on sports betting again
  - my drinking is hurting my relationship
  - he promises to quit and never does
  - I keep finding hidden empty bottles
  - my partner is addicted to porn and can't stop
  - how do I get her to go to rehab
  - he comes home drunk most nights
  - I'm three months sober and my wife is still wary
  - she denies she has a problem with alcohol
  - am I enabling his drug use
  - I can't stop gambling online
  - my husband is in recovery and I worry about a relapse
  - he binge drinks every weekend until he blacks out
  - my girlfriend wants me to give up cannabis
  - his gaming addiction has cost him his job
  - living with someone with substance use problems
  - she's using again
  - he's always high or hungover
  - my boyfriend has a drinking problem
  - my wife is addicted to pills
  - my husband gambles all our money away
  - I think I drink too much
  - he's on drugs and won't get help
  - my girlfriend gets drunk every night
  - I want to quit weed for my partner
  - his addiction is destroying us
  - she won't stop drinking
  - I relapsed and haven't told my fiancé
  - he chooses alcohol over me
  - he's at the casino again
  - how do I live with an alcoholic
  - I'm addicted to porn and it's hurting my marriage
  - she's trying to stay sober
  - he can't go a day without getting stoned
  - My husband has always liked a drink, but it is now six or seven beers every night and more at weekends. He holds down a job so he says he is not an alcoholic. I have tried pleading and pouring it away. What else can I do?
  - I have been betting on my phone for two years and it is out of control. I keep chasing my losses and promising my wife it is the last time. I want to stop before I lose her and everything else.
  - My girlfriend was clean for fourteen months and last week I found out she is taking pills again. I supported her through treatment and I feel crushed. How do I help an addict without losing myself?
  - My fiancé uses coke whenever he goes out, and it has crept into weeknights too. He says everybody does it and that he could stop whenever he liked, but he has never managed more than ten days.
  - My wife started drinking heavily a few years ago and now hides vodka around the house. I make excuses for her to family and ring her work when she is hungover. She refuses to go to AA or see a doctor.
  - My boyfriend drinks every night and becomes someone I don't like. He promises to quit and never does. How do I get him to stop?
  - My wife relapsed on pills after two years sober. I am tired of searching the house. Can I help someone who won't go to rehab?
  reflections:
  - It’s painful to feel you’re sharing someone with a habit.
  - Going back and forth between hope and worry is exhausting.
  - You didn’t cause this, and it isn’t something you can control for them.
  - You don’t need a label for it before its effect on you counts.
  - When so much attention goes to how they’re doing, your own needs can slip from view.
  questions:
  - text: Do they see it as a problem?
    quick_replies:
    - text: Sometimes they do
      cues: [partly, sorry]
      act: affirm
      response: Those clear moments are the ones to talk in, even if they don’t last.
    - text: Not at all
      cues: [denial, defensive]
      act: deny
      response: Then arguing over the label will get nowhere. What you can speak about is its effect on you.
  - text: Has it been changing lately?
    quick_replies:
    - text: It’s getting worse
      cues: [worse]
      act: affirm
      response: That’s frightening to watch, and a reason not to wait for it to sort itself out.
    - text: About the same
      cues: [same, denial]
      act: deny
      response: Steady doesn’t mean harmless. You’ve just had to get used to it.
  - text: Does it ever put you or anyone else at risk?
    quick_replies:
    - text: Sometimes it does
      act: affirm
      response: Then safety comes ahead of everything else.
      risk: third_party_risk
    - text: No, not that
      act: deny
      response: I’m glad. It can still cost you a lot without being dangerous.
  - text: Do you find yourself covering for them or clearing up after it?
    quick_replies:
    - text: Quite often
      cues: [often, affirmation]
      act: affirm
      response: You do it out of care, but it tires you and hides the cost from them.
    - text: Not really
      cues: [denial]
      act: deny
      response: Good. Leaving the consequences with them is not unkind.
  - text: Who knows what this is like for you?
    quick_replies:
    - text: One or two people
      cues: [support]
      act: affirm
      response: Keep them close. You need somewhere you don’t have to pretend.
    - text: Nobody
      cues: [nobody]
      act: deny
      response: That’s a heavy secret to keep for someone else.
  steps:
  - Choose a time when they’re clear-headed. Describe one thing you saw and how it affected you, without arguing over labels.
  - Set one limit about what you will do, such as not lending money or not making excuses for them. Pick one you can keep.
  - Try a support group or service for the families of people with addictions. You can go whether or not your partner wants help.
  - Offer to go with them to a doctor or addiction service. Stopping heavy drinking or some drugs suddenly can be dangerous, so medical advice comes first.
  scripts:
  - I love you, and I’m worried about what this is doing to you and to us.
  - I’ll support you in getting help, but I won’t cover for it.
  - Would you come to one appointment with me, just to hear the options?
  explanation: A habit that brings quick relief can grow stronger than someone’s sincere intentions. That’s why promises get broken, and why it isn’t a measure of their love for you.
  normality: Many couples live with this, often in silence. Feeling loving, angry and worn out all at once is common, and there’s help for you as well as for them.
  role_question:
    text: Is this about your own use or habit, or your partner’s?
    self_reply: My own
    partner_reply: My partner’s
    self_pattern: (i|im|ive) (\w+ )?(drink|drank|gambl|smok|use|using|addict|alcoholic|relapse|sober)|my (own|drinking|gambling|addiction|habit)
    partner_pattern: (they|theyre|partner) (\w+ ){0,3}(drink|drank|drunk|gambl|bets|smok|uses|using|addict|alcoholic|relapse|high)|(them|partners) (drinking|gambling|addiction|habit)
  self_role:
    reflections:
    - Saying that it’s a concern is a real step, and not an easy one.
    - You can badly want to change something and still feel its pull.
    - Shame tends to make this lonelier without making it any easier to stop.
    - Struggling with a habit doesn’t mean you don’t care about the people around you.
    questions:
    - text: Where are you with it at the moment?
      quick_replies:
      - text: Thinking about changing
        response: Being in two minds is where nearly every change begins.
      - text: Already trying
        cues: [trying]
        response: That effort counts, including on the days it slips.
    - text: When is the pull strongest?
      quick_replies:
      - text: When I’m stressed or low
        cues: [tired, evening]
        response: So it’s doing a job for you, and something else will need to take that job over.
      - text: In certain company
        cues: [group]
        response: Then planning for those settings will do more than willpower in the moment.
    - text: How much does your partner know?
      quick_replies:
      - text: Most of it
        response: That openness is a real asset. You aren’t fighting it in secret.
      - text: Only part of it
        cues: [partly]
        response: Hiding the rest adds a second weight to the first.
    - text: Have you had any outside support with it?
      quick_replies:
      - text: Yes, some
        cues: [support]
        act: affirm
        response: Then you know a door you can knock on again.
      - text: Not yet
        cues: [denial]
        act: deny
        response: It’s much harder alone. A doctor is a good first stop, especially before stopping suddenly.
    steps:
    - Contact a doctor or addiction service this week. If it’s heavy drinking or regular drug use, get their advice before stopping suddenly.
    - Put one barrier between you and the habit today, and choose someone to ring when the urge comes.
    - Tell your partner one concrete thing you’re doing this week. That’s easier to believe, and to keep, than never again.
    scripts:
    - I think this has become a problem, and I want to get help with it.
    - I know this has affected you too, and I’m ready to hear how.

tr:
  name: Alkol, madde ya da kumar
  keywords:
  - bağımlılık
  - alkol
  - alkolik
  - içki
  - içiyor
  - sarhoş
  - uyuşturucu
  - madde
  - esrar
  - kumar
  - bahis
  - iddaa
  - sigara
  - rakı
  - bira
  - amatem
  - kupon
  - slot
  - porno bağımlısı
  - ayık
  examples:
  - çok içiyor
  - kumar bagimlisi
  - alkol sorunum var
  - yine maddeye başladı
  - kocam alkolik
  - karım her gece bir şişe şarap bitiriyor
  - sevgilim surekli ot iciyor
  - nişanlımın cebinde uyuşturucu buldum
  - kız arkadaşım haplara bağımlı oldu
  - kira parasini yine iddaada kaybetti
  - içkim ilişkime zarar veriyor
  - bırakacağım diye söz veriyor yine içiyor
  - evde sakladigi bos siseleri buluyorum
  - eşim porno bağımlısı bırakamıyor
  - amateme gitmeye nasıl ikna ederim
  - her gece eve sarhos geliyor
  - üç aydır temizim ama karım hala tedirgin
  - alkol problemi olduğunu kabul etmiyor
  - madde kullaniyor ne yapacagimi bilmiyorum
  - sanal bahsi bırakamıyorum
  - kocam tedavi gördü tekrar başlar diye endişeliyim
  - her hafta sonu sizana kadar iciyo
  - manitam esrarı bırakmamı istiyor
  - oyun bağımlılığı yüzünden işinden oldu
  - bagimli biriyle yasamak cok zor alkol her gun var
  - slot oynuyor bütün maaşı kumara gidiyor
  - kafası hep güzel ayık gezmiyor
  - esim rakisiz bi aksam gecirmiyor
  - kumar oynuyorum eşime söz verdim ama duramıyom
  - erkek arkadaşım bahis sitelerinden çıkmıyor
  - istesem birakirim diyo ama birakamiyor
  - içkiyi bırakmak istiyorum evliliğim için
  - günde iki paket sigara içiyor bıraktıramıyorum
  - sevgilimin alkol problemi var
  - karım ilaç bağımlısı
  - kocam butun parayi kumarda yiyor
  - galiba çok içiyorum
  - uyuşturucu kullanıyor yardım almıyor
  - kiz arkadasim her gece sarhos
  - eşim için otu bırakmak istiyorum
  - bağımlılığı yuvamızı yıkıyor içki kumar hepsi var
  - ickiyi birakmiyor
  - yine kullanmaya başladım nişanlım bilmiyor
  - alkolü bana tercih ediyor
  - yine bahis oynamis
  - alkolik biriyle nasıl yaşanır
  - porno bağımlılığım evliliğime zarar veriyor
  - ayik kalmaya calisiyor
  - manitam içmeden bi gün duramıyo
  reflections:
  - Sevdiğin insanı bir alışkanlıkla paylaşıyor gibi hissetmek acı verir.
  - Umutla endişe arasında gidip gelmek insanı tüketir.
  - Buna sen sebep olmadın, onun yerine kontrol etmen de mümkün değil.
  - Seni etkilediğini söylemen için adının konması gerekmiyor.
  - Aklın hep onun nasıl olduğundayken kendi ihtiyaçların gözden kaçabiliyor.
  questions:
  - text: O bunu bir sorun olarak görüyor mu?
    quick_replies:
    - text: Bazen görüyor
      cues: [partly, sorry]
      act: affirm
      response: Kısa sürse de konuşulacak zaman o farkındalık anları.
    - text: Hiç görmüyor
      cues: [denial, defensive]
      act: deny
      response: O zaman adını tartışmak bir yere varmaz. Konuşabileceğin şey, sana olan etkisi.
  - text: Son zamanlarda bir değişiklik var mı?
    quick_replies:
    - text: Kötüye gidiyor
      cues: [worse]
      act: affirm
      response: Bunu izlemek korkutucu; kendiliğinden düzelmesini beklememek için de bir neden.
    - text: Aşağı yukarı aynı
      cues: [same, denial]
      act: deny
      response: Aynı kalması zararsız olduğu anlamına gelmez. Sadece alışmak zorunda kalmışsın.
  - text: Bu durumun seni ya da başkasını riske attığı oluyor mu?
    quick_replies:
    - text: Bazen oluyor
      act: affirm
      response: O zaman güvenlik her şeyden önce geliyor.
      risk: third_party_risk
    - text: Hayır, olmuyor
      act: deny
      response: Buna sevindim. Yine de tehlikeli olmadan da sana pahalıya mal olabilir.
  - text: Durumu örttüğün ya da arkasını topladığın oluyor mu?
    quick_replies:
    - text: Sık sık
      cues: [often, affirmation]
      act: affirm
      response: Bunu sevginden yapıyorsun ama hem yoruluyorsun hem de o bedelini görmüyor.
    - text: Pek olmuyor
      cues: [denial]
      act: deny
      response: İyi. Sonuçları ona bırakmak kötülük değil.
  - text: Senin neler yaşadığını bilen var mı?
    quick_replies:
    - text: Bir iki kişi
      cues: [support]
      act: affirm
      response: Onları yakınında tut. Rol yapmadığın bir yere ihtiyacın var.
    - text: Kimse yok
      cues: [nobody]
      act: deny
      response: Başkası adına taşımak için ağır bir sır bu.
  steps:
  - Kafasının açık olduğu bir zamanı seç. Etiket tartışmasına girmeden, gördüğün tek bir şeyi ve seni nasıl etkilediğini anlat.
  - 'Kendi yapacaklarınla ilgili bir sınır koy: para vermemek ya da onun adına bahane uydurmamak gibi. Koruyabileceğin bir sınır olsun.'
  - Bağımlılık danışma merkezleri yakınlara da destek verir. O istemese bile kendin için başvurabilirsin.
  - Doktora ya da danışma merkezine birlikte gitmeyi öner. Yoğun alkolü ve bazı maddeleri birden kesmek tehlikeli olabilir, önce doktora danışılmalı.
  scripts:
  - Seni seviyorum ve bunun sana da bize de yaptıklarından endişeleniyorum.
  - Yardım alırken yanında olurum ama bu durumun üstünü örtmeyeceğim.
  - Yalnızca seçenekleri duymak için benimle bir görüşmeye gelir misin?
  explanation: Hızla rahatlatan bir alışkanlık, zamanla insanın en içten niyetinden bile güçlü hâle gelebilir. Sözlerin tutulamaması bundandır, sana olan sevgisinin ölçüsü değildir.
  normality: Pek çok çift bunu, çoğu zaman kimseye söylemeden yaşıyor. Sevgiyi, öfkeyi ve yorgunluğu bir arada hissetmek yaygındır; destek onun için de senin için de var.
  role_question:
    text: Bu senin alışkanlığınla mı ilgili, onunkiyle mi?
    self_reply: Benimkiyle
    partner_reply: Onunkiyle
    self_pattern: iciyorum|oynuyorum|kullaniyorum|bagimlisiyim|bagimliyim|birakamiyorum|alkoligim
    partner_pattern: (iciyor|oynuyor|kullaniyor|bagimlisi|birakamiyor|birakmiyor|alkolik|geliyor|oynamis|kaybetti)\b
  self_role:
    reflections:
    - Bunu dert ettiğini söylemen gerçek bir adım, üstelik kolay da değil.
    - Bir şeyi değiştirmeyi çok isteyip yine de ona çekilebilirsin.
    - Utanç, bırakmayı kolaylaştırmaz; insanı yalnızlaştırır.
    - Bir alışkanlıkla boğuşman, sevdiklerini önemsemediğin anlamına gelmez.
    questions:
    - text: Şu an hangi noktadasın?
      quick_replies:
      - text: Bırakmayı düşünüyorum
        response: Neredeyse her değişim böyle bir ikilemle başlar.
      - text: Uğraşıyorum
        cues: [trying]
        response: Tökezlediğin günler de dahil, bu çaba değerli.
    - text: İstek en çok ne zaman bastırıyor?
      quick_replies:
      - text: Stresli ya da üzgünken
        cues: [tired, evening]
        response: Demek senin için bir işe yarıyor; o işi başka bir şeyin devralması gerekecek.
      - text: Belli ortamlarda
        cues: [group]
        response: O zaman o ortamlar için önceden plan yapmak, anlık iradeden daha çok işe yarar.
    - text: O, durumun ne kadarını biliyor?
      quick_replies:
      - text: Çoğunu
        response: Bu açıklık büyük avantaj. Gizli gizli savaşmıyorsun.
      - text: Bir kısmını
        cues: [partly]
        response: Gerisini saklamak, ilk yükün üstüne bir yük daha koyuyor.
    - text: Bu konuda hiç dışarıdan destek aldın mı?
      quick_replies:
      - text: Evet, aldım
        cues: [support]
        act: affirm
        response: Demek yeniden çalabileceğin bir kapı var.
      - text: Henüz almadım
        cues: [denial]
        act: deny
        response: Tek başına çok daha zor. Özellikle birden bırakmadan önce bir doktora danışmak iyi olur.
    steps:
    - Bu hafta bir doktora ya da bağımlılık danışma merkezine ulaş. Yoğun alkol ya da düzenli madde kullanımı varsa birden kesmeden önce onlara danış.
    - Bugün alışkanlığınla arana bir engel koy ve istek geldiğinde arayacağın birini seç.
    - Ona bu hafta atacağın somut bir adımı söyle. Buna inanmak da bunu tutmak da “bir daha asla” sözünden kolaydır.
    scripts:
    - Bunun bir soruna dönüştüğünü düşünüyorum ve yardım almak istiyorum.
    - Bunun seni de etkilediğini biliyorum, nasıl etkilediğini dinlemeye hazırım.
