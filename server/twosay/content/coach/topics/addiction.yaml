id: addiction
quiz_slugs: []
trait_tags:
- reliability
- candor

en:
  name: Drinking, drugs or gambling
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
  reflections:
  - It’s painful to feel you’re sharing someone with a habit.
  - Going back and forth between hope and worry is exhausting.
  - You didn’t cause this, and it isn’t something you can control for them.
  - You don’t need a label for it before its effect on you counts.
  - When so much attention goes to how they’re doing, your own needs can slip from view.
  questions:
  - text: Do they see it as a problem?
    quick_replies:
    - Sometimes they do
    - Not at all
  - text: Has it been changing lately?
    quick_replies:
    - It’s getting worse
    - About the same
  - text: Does it ever put you or anyone else at risk?
    quick_replies:
    - text: Sometimes it does
      risk: abuse
    - No, not that
  - text: Do you find yourself covering for them or clearing up after it?
    quick_replies:
    - Quite often
    - Not really
  - text: Who knows what this is like for you?
    quick_replies:
    - One or two people
    - Nobody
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
  self_role:
    reflections:
    - Saying that it’s a concern is a real step, and not an easy one.
    - You can badly want to change something and still feel its pull.
    - Shame tends to make this lonelier without making it any easier to stop.
    - Struggling with a habit doesn’t mean you don’t care about the people around you.
    questions:
    - text: Where are you with it at the moment?
      quick_replies:
      - Thinking about changing
      - Already trying
    - text: When is the pull strongest?
      quick_replies:
      - When I’m stressed or low
      - In certain company
    - text: How much does your partner know?
      quick_replies:
      - Most of it
      - Only part of it
    - text: Have you had any outside support with it?
      quick_replies:
      - Yes, some
      - Not yet
    steps:
    - Contact a doctor or addiction service this week. If it’s heavy drinking or regular drug use, get their advice before stopping suddenly.
    - Put one barrier between you and the habit today, and choose someone to ring when the urge comes.
    - Tell your partner one concrete thing you’re doing this week. That’s easier to believe, and to keep, than never again.
    scripts:
    - I think this has become a problem, and I want to get help with it.
    - I know this has affected you too, and I’m ready to hear how.

tr:
  name: Alkol, madde ya da kumar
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
    - Bazen görüyor
    - Hiç görmüyor
  - text: Son zamanlarda bir değişiklik var mı?
    quick_replies:
    - Kötüye gidiyor
    - Aşağı yukarı aynı
  - text: Bu durumun seni ya da başkasını riske attığı oluyor mu?
    quick_replies:
    - text: Bazen oluyor
      risk: abuse
    - Hayır, olmuyor
  - text: Durumu örttüğün ya da arkasını topladığın oluyor mu?
    quick_replies:
    - Sık sık
    - Pek olmuyor
  - text: Senin neler yaşadığını bilen var mı?
    quick_replies:
    - Bir iki kişi
    - Kimse yok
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
  self_role:
    reflections:
    - Bunu dert ettiğini söylemen gerçek bir adım, üstelik kolay da değil.
    - Bir şeyi değiştirmeyi çok isteyip yine de ona çekilebilirsin.
    - Utanç, bırakmayı kolaylaştırmaz; insanı yalnızlaştırır.
    - Bir alışkanlıkla boğuşman, sevdiklerini önemsemediğin anlamına gelmez.
    questions:
    - text: Şu an hangi noktadasın?
      quick_replies:
      - Bırakmayı düşünüyorum
      - Uğraşıyorum
    - text: İstek en çok ne zaman bastırıyor?
      quick_replies:
      - Stresli ya da üzgünken
      - Belli ortamlarda
    - text: O, durumun ne kadarını biliyor?
      quick_replies:
      - Çoğunu
      - Bir kısmını
    - text: Bu konuda hiç dışarıdan destek aldın mı?
      quick_replies:
      - Evet, aldım
      - Henüz almadım
    steps:
    - Bu hafta bir doktora ya da bağımlılık danışma merkezine ulaş. Yoğun alkol ya da düzenli madde kullanımı varsa birden kesmeden önce onlara danış.
    - Bugün alışkanlığınla arana bir engel koy ve istek geldiğinde arayacağın birini seç.
    - Ona bu hafta atacağın somut bir adımı söyle. Buna inanmak da bunu tutmak da “bir daha asla” sözünden kolaydır.
    scripts:
    - Bunun bir soruna dönüştüğünü düşünüyorum ve yardım almak istiyorum.
    - Bunun seni de etkilediğini biliyorum, nasıl etkilediğini dinlemeye hazırım.
