id: communication_problems
quiz_slugs:
- communication
- conflict_management
trait_tags:
- expressiveness
- candor
- attentiveness

en:
  name: Communication
  keywords:
  - communicate
  - communication
  - doesnt listen
  - never listens
  - misunderstand
  - misunderstanding
  - cant talk
  - express my feelings
  - interrupts
  - talk past each other
  - get through
  - conversation
  - feel heard
  - twist my words
  - understand me
  examples:
  - we can't communicate
  - he never listens
  - constant misunderstandings
  - poor communication
  - my wife takes everything I say the wrong way
  - I don't know how to express my feelings to my boyfriend
  - my husband interrupts before I finish a sentence
  - my gf expects me to read her mind
  - he gets defensive whenever I bring something up
  - how can we communicate better
  - I never feel heard or understood
  - my fiancé changes the subject when it gets serious
  - she says she's fine when she obviously isn't
  - I bottle things up instead of speaking
  - we talk past each other
  - he jumps to solutions when I just want him to listen
  - my tone always gets misread over text
  - I freeze or cry when I try to explain myself
  - my partner turns every serious talk into a joke
  - she twists my words
  - how do I start a difficult conversation
  - all I get is one word answers
  - we avoid discussing problems and sweep them under the rug
  - he forgets what I told him five minutes later
  - I'm direct and she drops hints
  - I can't find the right words to say what I need
  - talking to him is like talking to a brick wall
  - we have trouble communicating
  - my husband doesn't listen when I talk
  - I can't talk to my wife about how I feel
  - we keep misunderstanding each other
  - my boyfriend doesn't understand me
  - there's a lack of communication in our marriage
  - how do I get her to really hear me
  - he won't talk about our problems
  - I struggle to express myself
  - she talks over me and misses my point
  - our conversations go nowhere
  - how do I tell him something is bothering me
  - my gf never tells me what she's thinking
  - I want to be a better listener
  - everything I say comes out wrong
  - my fiancée and I have different communication styles
  - My husband and I love each other but we are terrible at talking. When I try to explain how I feel he hears an attack and starts justifying himself, so I give up. How can I get my point across so that he understands?
  - I have always found it hard to put emotions into words. My girlfriend asks what I am thinking and my mind goes blank, so she assumes I don't care. I would really like to become a better communicator.
  - My wife says I don't listen, and I honestly think I do. She tells me about a problem, I suggest a fix, and she ends up frustrated. It is as though we speak two different languages. What am I missing?
  - We have been together for three years and have never had a proper conversation about anything difficult. My boyfriend says he doesn't know or let's talk later, and later never comes. I have a pile of things I've never said.
  - My fiancée rarely says what she wants directly. She hints, I miss it, and then it turns out I have misunderstood the whole plan. There is so much miscommunication and I would like us to be clearer with each other.
  - Every time I tell my husband something is bothering me he takes it as an attack and nothing gets resolved. How can I get him to hear me?
  - She assumes the worst meaning in whatever I say. How do we stop misreading each other?
  - I find it hard to put my feelings into words and my partner gets frustrated. How can I express myself better?
  - He doesn't understand why I get upset however I explain it. How do I get my point across?
  - I have to repeat everything five times and he just says okay without taking it in.
  - We only ever talk about logistics and any real discussion goes nowhere. How do we talk to each other?
  - how can I get my husband to listen to me
  - he takes everything the wrong way
  - how do I tell my partner what I need
  - Whenever I try to tell my husband that something bothers me he cuts me off or says I am nagging. How can I get him to listen?
  - My wife and I can't discuss anything serious. She hears criticism in whatever I say and I end up saying nothing. How can we talk to each other better?
  - I find it very hard to put my feelings into words, and my boyfriend thinks that means I don't care. How do I express myself?
  - My fiancé never tells me what he is thinking. I ask and get one word. I feel that he doesn't understand me and doesn't try to.
  - I point out something small and he gets defensive and ends the conversation. Nothing ever gets resolved. How do I get my point across?
  - We keep misunderstanding each other. I say one thing and she takes it to mean another. I just want to be heard.
  reflections:
  - It’s frustrating when what’s meant and what’s heard come out so different.
  - Being understood matters most with the person closest to you.
  - After a few talks that go nowhere, even starting one takes effort.
  - Two people can both mean well and still keep missing each other.
  - The things that matter most are often the hardest to put into words.
  questions:
  - text: Where does it usually get stuck?
    quick_replies:
    - text: Getting started
      cues: [starting]
      response: The first sentence is often the hardest, and it can be prepared.
    - text: Feeling heard
      cues: [heard]
      response: So the words get said but don’t seem to arrive.
  - text: Is it most conversations, or only certain subjects?
    quick_replies:
    - text: Most of them
      cues: [anything, often]
      response: Then it’s more about the way you talk than any one subject, and that can be practised.
    - text: Certain subjects
      response: So you can talk well. Those subjects probably touch something tender.
  - text: How do the important talks tend to happen?
    quick_replies:
    - text: Face to face
      cues: [in_person]
      response: That gives you tone and touch to work with.
    - text: Over text
      cues: [texting]
      response: Text strips out tone, and a worried reader fills in the worst one.
  - text: When a talk starts going wrong, what do you do?
    quick_replies:
    - text: I push harder
      cues: [pursuit]
      response: That comes from wanting to get through, though it can make the other person dig in.
    - text: I give up
      cues: [withdrawal]
      response: That ends the moment, but the thing stays unsaid.
  - text: What would you most like from a good conversation?
    quick_replies:
    - text: To feel understood
      cues: [heard]
      response: It helps to say so at the start, or you may be handed solutions.
    - text: To reach a solution
      cues: [change]
      response: Solutions come faster once both people feel heard.
  steps:
  - Before your next talk, say whether you want listening or ideas. Ask them the same when it’s their turn.
  - Take turns speaking for two minutes each. The listener says back what they heard before replying.
  - 'Boil what you want to say down to three parts: what happened, how you felt and what you’d like. Lead with that.'
  - Ask for a time instead of launching in. Many people find it easier side by side, on a walk or a drive.
  scripts:
  - I don’t need you to fix this, I’d just love you to hear me out.
  - That may not have come out right, so what did you hear me say?
  - There’s something I’d like to talk about, so when would be a good time?
  explanation: People grow up with different rules about how directly to speak and what listening looks like. Under stress we also start preparing a reply before the other person has finished.
  normality: Yes, even close couples misread each other often. Talking well is a skill, and it tends to improve with small changes and practice.

tr:
  name: İletişim
  keywords:
  - iletişim
  - iletişim kuramıyoruz
  - dinlemiyor
  - anlamıyor
  - yanlış anlıyor
  - konuşamıyoruz
  - kendimi ifade edemiyorum
  - sözümü kesiyor
  - derdimi anlatamıyorum
  - anlaşamıyoruz
  - lafımı çarpıtıyor
  examples:
  - iletişim kuramıyoruz
  - beni dinlemiyor
  - beni hic anlamiyo
  - iletişim sorunu
  - karım ne desem yanlış anlıyor
  - sevgilime duygularımı ifade edemiyorum
  - kocam surekli sozumu kesiyor
  - kız arkadaşım söylemeden anlamamı bekliyor müneccim miyim ben
  - bi konu açsam hemen savunmaya geçiyo
  - nasil daha iyi iletisim kurariz
  - derdimi bir türlü anlatamıyorum
  - nişanlım ciddi bişey konuşunca konuyu değiştiriyor
  - neyin var diyorum yok bisey diyo
  - söyleyemeyip hep içime atıyorum
  - ayrı dilleri konuşuyoruz sanki
  - ben dinlesin istiyorum o akil veriyor
  - mesajda yazdıklarım hep yanlış anlaşılıyor
  - konuşmaya çalışınca tıkanıyorum ağlamaya başlıyorum
  - manitam her ciddi konuyu sakaya vuruyo
  - lafımı başka yerlere çekiyor
  - zor bir konuyu nasıl açarım
  - ne sorsam tek kelimelik cevap aliyorum
  - sorunları konuşmuyoruz halının altına süpürüyoruz
  - anlattığım bi kulağından girip öbüründen çıkıyor
  - açık açık söylemiyor hep ima ediyor
  - esimle konusmak duvara konusmak gibi
  - oturup düzgünce konuşmayı beceremiyoruz
  - erkek arkadaşım sonra konuşuruz deyip geçiştiriyor
  - dogru kelimeleri bulamiyorum kendimi anlatirken
  - ben ne diyorum o ne anlıyor
  - eşim dinlemediğimi söylüyor nasıl iyi dinlenir
  - iletisimsizlik bitiricek bizi
  - hep bi yanlış anlaşılma oluyo aramızda
  - aramızda iletişim yok
  - kocam konuşurken beni dinlemiyor
  - karima ne hissettigimi anlatamiyorum
  - birbirimizi sürekli yanlış anlıyoruz
  - sevgilim beni anlamıyor
  - evliligimizde iletisim kopuklugu var
  - beni gerçekten dinlemesini nasıl sağlarım
  - sorunlarımızı konuşmaktan kaçıyor
  - kendimi ifade edemiyorum
  - lafımı ağzıma tıkıyor anlamaya çalışmıyor
  - konuşamıyoruz biz
  - beni rahatsiz eden seyi nasil soylerim
  - manitam ne düşündüğünü hiç söylemiyo
  - daha iyi bir dinleyici olmak istiyorum
  - ne desem ters anlasiliyor
  - nişanlımla konuşma tarzımız çok farklı
  reflections:
  - Söylenenle anlaşılan birbirini tutmayınca insanın hevesi kırılıyor.
  - İnsan en çok, en yakınındaki tarafından anlaşılmak istiyor.
  - Birkaç konuşma sonuçsuz kalınca yenisine başlamak bile zor gelir.
  - İki taraf da iyi niyetliyken birbirini yanlış anlayabiliyor.
  - En önemli şeyler çoğu zaman söze en zor dökülenler oluyor.
  questions:
  - text: Genelde nerede tıkanıyorsunuz?
    quick_replies:
    - text: Konuyu açarken
      cues: [starting]
      response: En zoru çoğu zaman ilk cümle; o da önceden hazırlanabilir.
    - text: Birbirimizi anlarken
      cues: [heard]
      response: Demek sözler söyleniyor ama yerine ulaşmıyor.
  - text: Her konuda mı böyle, yoksa belli konularda mı?
    quick_replies:
    - text: Çoğu konuda
      cues: [anything, often]
      response: O zaman mesele konudan çok konuşma biçimi; bu da çalışılabilir.
    - text: Belli konularda
      response: Demek konuşabiliyorsunuz. O konular hassas bir yere dokunuyor olmalı.
  - text: Önemli şeyleri daha çok nasıl konuşuyorsunuz?
    quick_replies:
    - text: Yüz yüze
      cues: [in_person]
      response: O zaman ses tonu ve temas sizden yana.
    - text: Mesajla
      cues: [texting]
      response: Mesajda ses tonu kaybolur; kaygılı okuyan da en kötüsünü varsayar.
  - text: Konuşma ters gitmeye başlayınca sen ne yapıyorsun?
    quick_replies:
    - text: Üsteliyorum
      cues: [pursuit]
      response: Bu, derdini anlatma isteğinden; ama karşındakini daha çok kapatabiliyor.
    - text: Vazgeçiyorum
      cues: [withdrawal]
      response: O an bitiyor ama söylenecek şey içinde kalıyor.
  - text: İyi bir konuşmadan en çok ne beklersin?
    quick_replies:
    - text: Anlaşılmayı
      cues: [heard]
      response: Bunu baştan söylemek iyi olur; yoksa eline çözüm tutuşturulabilir.
    - text: Çözüm bulmayı
      cues: [change]
      response: İki taraf da duyulduğunu hissedince çözüm daha çabuk geliyor.
  steps:
  - Konuşmaya başlamadan önce dinlenmek mi, fikir almak mı istediğini söyle. Sıra ona gelince sen de sor.
  - Sırayla ikişer dakika konuşun. Dinleyen, yanıt vermeden önce ne anladığını söylesin.
  - 'Söyleyeceğini üç parçaya indir: ne oldu, ne hissettin, ne istiyorsun. Söze bununla başla.'
  - Konuya birden girmek yerine uygun bir zaman sor. Yürürken, yan yana konuşmak çoğu kişiye daha kolay gelir.
  scripts:
  - Çözüm bulmanı beklemiyorum, sonuna kadar dinlemen bana yeter.
  - Belki iyi anlatamadım, sen söylediğimden ne anladın?
  - Seninle konuşmak istediğim bir şey var, ne zaman uygun olursun?
  explanation: Herkes ne kadar açık konuşulacağını ve nasıl dinleneceğini kendi evinde öğrenir. Gerilince de karşımızdaki bitirmeden yanıt hazırlamaya başlarız.
  normality: Evet, çok yakın çiftler bile birbirini sık sık yanlış anlar. İyi konuşmak bir beceridir; küçük değişikliklerle, denedikçe gelişir.
