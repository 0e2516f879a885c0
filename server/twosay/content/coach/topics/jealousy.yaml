id: jealousy
quiz_slugs:
- jealousy
- social_boundaries
trait_tags:
- exclusivity
- reassurance
- benefit_of_doubt

en:
  name: Jealousy
  keywords:
  - jealous
  - jealousy
  - possessive
  - envy
  - envious
  - accuses me of flirting
  - looks at other women
  - other guys
  - other girls
  - territorial
  - threatened by
  examples:
  - I'm so jealous
  - jealous boyfriend
  - jealousy is ruining us
  - she's really possessive
  - my husband gets jealous whenever I talk to another man
  - I hate it when other girls flirt with him
  - my gf sulks if a waitress smiles at me
  - how do I stop being the jealous type
  - my wife accuses me of flirting with everyone
  - I get a knot in my stomach when guys give her attention
  - he checks out other women in front of me and it drives me mad
  - my fiancé is jealous of my colleagues
  - I made a scene at a party because she danced with someone
  - he asks who was there every time I go out
  - I can't stand seeing my partner laugh with somebody attractive
  - is a bit of jealousy a sign of love
  - she tries to make me jealous on purpose
  - I'm envious of anyone who gets his attention
  - my partner never gets jealous and I wonder why
  - he thinks every guy is hitting on me
  - I keep getting accused when I've done nothing wrong
  - my girlfriend is even jealous of actresses on tv
  - I turn into a green eyed monster on his nights out
  - I feel threatened by the pretty new girl at his work
  - I'm too possessive and territorial about my wife
  - he got moody because my personal trainer is male
  - someone complimented me and my bf was annoyed all evening
  - how do I deal with a jealous partner
  - I get jealous over every little thing
  - my wife is extremely jealous and thinks I look at other women
  - I feel jealous when my boyfriend talks to other girls
  - his jealousy starts a fight whenever we go out
  - she gets mad if I even mention a female coworker
  - I hate other men looking at my girlfriend
  - why do I get so jealous when nothing is going on
  - my fiancée is overly possessive
  - he flirts with everyone and I can't bear watching
  - my husband doesn't like me speaking to guys
  - I got jealous again last night and picked at her
  - he accused me of eyeing up the barman
  - I can't control my jealousy
  - it bugs me when she calls another guy hot
  - we both get jealous very easily
  - My girlfriend works in a bar and gets chatted up constantly. She always turns them down and tells me about it, but I still burn with jealousy and ask a hundred questions when she gets home. I don't want to be like this.
  - I have been married for nine years and have never looked at anyone else. Even so, my husband gets jealous of other dads at school, my boss, even the neighbour. I am tired of explaining every innocent conversation I have.
  - We went to a wedding last weekend and my fiancé spent ten minutes talking to a bridesmaid. I knew it was harmless but I got so jealous that I ruined the night. This happens at nearly every event we go to.
  - My wife is wonderful in most ways, but if a woman so much as says hello to me she wants to know who she is and whether I find her attractive. Her jealousy has got worse since I started a new job.
  - I (22F) have been with my boyfriend for a year. He is naturally charming and a bit of a flirt, and women love him. Watching them crowd around him makes me feel possessive and sick. How do I handle the envy?
  - I feel sick when my boyfriend so much as talks to another girl. I know it is irrational. How do I stop being so jealous?
  - My wife gets possessive if a waitress smiles at me and sulks for the evening.
  - he acts off with me every time I go out without him
  - my bf gets moody when I have a night out with the girls
  reflections:
  - Jealousy can turn an ordinary moment into something you feel you have to explain.
  - You can care about your partner’s worry and still want to be trusted.
  - It’s tiring when reassurance only seems to last until the next time.
  - Their feeling can be real without meaning you did something wrong.
  - Jealousy takes up room that you’d probably both rather give to enjoying each other.
  questions:
  - text: When does their jealousy tend to show up?
    quick_replies:
    - text: Around one person
      cues: [one_person]
      response: Then there’s one specific worry, and those are easier to talk through.
    - text: In all sorts of situations
      cues: [anything, apart]
      response: Then it’s probably about their own fear more than anything you do.
  - text: How do you usually respond when it does?
    quick_replies:
    - text: I explain and reassure
      cues: [reassure]
      response: That’s kind, but if it never lasts, more explaining won’t be the cure.
    - text: I get annoyed
      cues: [tense]
      response: Being doubted is irritating, though they may read the irritation as a sign.
  - text: Have you started giving things up to keep the peace?
    quick_replies:
    - text: Yes, a few things
      cues: [affirmation]
      act: affirm
      response: Notice that. Shrinking your life calms jealousy only briefly.
    - text: No, not really
      cues: [denial]
      act: deny
      response: Good. Keeping your own life is healthy for you both.
  - text: On a calm day, can they talk about the worry underneath?
    quick_replies:
    - text: Sometimes
      cues: [partly]
      act: affirm
      response: Those are the conversations that can change it.
    - text: They say it’s my fault
      cues: [defensive]
      act: deny
      response: Their feeling is theirs to work on. You can help without taking the blame.
  - text: What would being trusted look like in an ordinary week?
    quick_replies:
    - text: Fewer questions
      response: You’d like to share your day, not account for it.
    - text: Going out without guilt
      cues: [guilt, freedom]
      response: That’s an ordinary thing to want, and fair to ask for.
  steps:
  - Pick a calm moment and ask what they fear when the jealousy hits. Hear the whole answer before explaining your side.
  - Choose one reassurance you’re glad to give and one thing you won’t give up. Tell them both in the same conversation.
  - Write down anything you’ve stopped doing to avoid a reaction. If the list is growing, show it to someone you trust.
  - Next time, answer the question once, kindly and honestly. If it comes round again, talk about the worry instead of offering more proof.
  scripts:
  - I choose you, and I need to be able to talk to other people without defending it.
  - When you feel jealous, could you tell me what you’re worried about instead of asking for proof?
  - I’m happy to reassure you, but I’m not going to make my life smaller.
  explanation: Jealousy is usually a fear of losing someone, dressed as suspicion or irritation. Questioning brings a moment of relief, which is why it can become a habit.
  normality: A pang of jealousy is very common. It’s a different matter if it starts deciding who you see, what you wear or where you go.
  role_question:
    text: So I don’t get this backwards, who tends to feel the jealousy?
    self_reply: Mostly me
    partner_reply: Mostly my partner
    self_pattern: (i|im) (?!think|hate|know)(\w+ ){0,3}(jealous|possessive|envious)|my (own )?jealousy|makes me (\w+ )?jealous|stop being (\w+ )?jealous
    partner_pattern: (they|theyre|partner) (?!makes)(\w+ ){0,2}(jealous|possessive)|(them|partners) jealousy|jealous partner|accuses me
  self_role:
    reflections:
    - Jealousy can hit hard even when part of you sees things quite calmly.
    - It isn’t an easy feeling to own up to, and you just have.
    - That sting often points to something you’d hate to lose.
    - You can’t always choose the feeling, but you do get a say in what follows it.
    questions:
    - text: What tends to set it off?
      quick_replies:
      - text: One particular person
        cues: [one_person]
        response: It may help to ask what you imagine they have that you don’t.
      - text: All sorts of things
        cues: [anything, social_media]
        response: Then it’s likely coming from inside more than from any one situation.
    - text: What do you usually do when it hits?
      quick_replies:
      - text: Ask lots of questions
        cues: [pursuit, texting]
        response: Answers soothe it briefly, and then it wants more.
      - text: Go quiet and stew
        cues: [withdrawal]
        response: They probably feel the chill without knowing the cause.
    - text: Once it passes, does the worry still seem to fit the facts?
      quick_replies:
      - text: Usually not
        cues: [denial]
        act: deny
        response: 'That’s useful to remember in the moment: it passes, and looks different afterwards.'
      - text: Sometimes it does
        cues: [partly]
        act: affirm
        response: Then that part deserves a calm conversation of its own.
    - text: What’s the fear underneath, if you had to name it?
      quick_replies:
      - text: Being replaced
        cues: [being_left]
        response: That fear is much easier for a partner to comfort than an accusation.
      - text: Not being enough
        cues: [not_enough]
        response: That’s a tender one, and no amount of checking can answer it.
    steps:
    - When it next hits, wait 20 minutes before you ask or text. Write down what you saw and, separately, what you imagined.
    - Ask for something that brings you closer, like a hug or an evening together, in place of an account of who was there.
    - For a week, note each pang and how your day had been before it. Look for what makes you more vulnerable to it.
    scripts:
    - I felt jealous earlier, and I’m telling you so it doesn’t come out sideways.
    - I’m not accusing you of anything, I could just use a little reassurance tonight.

tr:
  name: Kıskançlık
  keywords:
  - kıskanç
  - kıskançlık
  - kıskanıyorum
  - kıskanıyor
  - kıskandırmak
  - sahiplenici
  - başka kızlara bakıyor
  - paylaşamıyorum
  - kıskançlık krizi
  examples:
  - çok kıskancım
  - sevgilim asiri kiskanc
  - kıskançlık krizi
  - deli gibi kıskanıyorum
  - kocam bi erkekle konuşsam hemen surat yapıyor
  - kızlar ona yazınca yürüyünce kuduruyorum
  - karim garsona tesekkur etsem kiskaniyor
  - kıskançlığımı nasıl yenerim
  - manitam beni uçan kuştan kıskanıyo
  - esim is arkadaslarimi kiskaniyor
  - yanımda başka kızlara bakıyor sinir oluyorum
  - nişanlım düğünde başkasıyla oynadı diye olay çıkardım
  - her çıktığımda kim vardı erkek var mıydı diye soruyo
  - baskasiyla gulerken gorunce icim icimi yiyor
  - seven kıskanır mı gerçekten
  - beni bilerek kıskandırmaya çalışıyor
  - onu kimseyle paylaşamıyorum
  - sevgilim beni hic kiskanmiyo
  - herkesin bana asıldığını sanıyor
  - o kıza niye baktın diye trip yiyorum sürekli
  - kız arkadaşım dizideki oyuncuyu bile kıskanıyor
  - ofise yeni gelen guzel kizi cok kiskaniyorum
  - fazla sahipleniciyim biliyorum ama elimde değil
  - spor hocam erkek diye bozuldu
  - biri bana iltifat etti diye bütün gece burnumdan getirdi
  - kiskancligi yuzunden bunaldim artik
  - eşimi herkesten kıskanıyorum kendimi tutamıyom
  - erkek arkadaşım kuzenimden bile kıskanıyo yok artık
  - karıma biri bakınca kan beynime sıçrıyor
  - bosu bosuna kiskanclik yapip geceyi mahvettim
  - kocamın etrafında kadınlar olunca çatlıyorum
  - hiçbir şey yapmadığım halde millete pas veriyosun diyor
  - kıskanç biriyle nasıl baş edilir
  - kıskançlık yüzünden sürekli sorun çıkıyor
  - her şeyi kıskanıyorum elimde değil
  - karim cok kiskanc baska kadinlara baktigimi saniyor
  - sevgilim başka kızlarla konuşunca kıskanıyorum
  - dışarı çıkınca hep kıskançlık yapıyor
  - isyerindeki bi kadindan bahsetsem bozuluyor
  - erkekler sevgilime bakınca deliriyorum
  - ortada bişey yokken neden bu kadar kıskanıyorum
  - nişanlım aşırı sahipleniyor
  - herkese mavi boncuk dagitiyor kiskaniyorum
  - kocam erkeklerle konuşmamdan hoşlanmıyor
  - dün yine kıskançlık krizine girdim
  - garsona baktın diye olay çıkardı
  - kiskancligimi kontrol edemiyom
  - başka birine yakışıklı deyince içim yanıyor
  - ikimiz de çok kıskancız
  - kızlarla dışarı çıkınca surat asıyor
  - ne zaman onsuz bi yere gitsem sevgilim trip atıyor
  reflections:
  - Kıskançlık, sıradan bir anı bile açıklaman gereken bir şeye çevirebiliyor.
  - Hem onun kaygısını önemseyip hem de sana güvenmesini isteyebilirsin.
  - İçini rahatlatıp bir süre sonra yine başa dönmek insanı yorar.
  - Onun böyle hissetmesi, senin yanlış bir şey yaptığın anlamına gelmez.
  - Kıskançlık araya girince birlikte keyif almaya daha az yer kalıyor.
  questions:
  - text: Kıskançlığı en çok ne zaman ortaya çıkıyor?
    quick_replies:
    - text: Belli biri olunca
      cues: [one_person]
      response: O zaman belli bir kaygı var; böylesini konuşmak daha kolay.
    - text: Hemen her durumda
      cues: [anything, apart]
      response: O zaman mesele senin yaptıklarından çok onun korkusu olabilir.
  - text: O anlarda sen genelde ne yapıyorsun?
    quick_replies:
    - text: Açıklama yapıyorum
      cues: [reassure]
      response: İyi niyetlisin; ama etkisi sürmüyorsa çare daha çok açıklamak değil.
    - text: Sinirleniyorum
      cues: [tense]
      response: Şüphe edilmek sinir bozar; yalnız o, sinirini bir işaret sanabilir.
  - text: Tatsızlık çıkmasın diye vazgeçtiğin şeyler oldu mu?
    quick_replies:
    - text: Evet, oldu
      cues: [affirmation]
      act: affirm
      response: Buna dikkat et. Hayatını daraltmak kıskançlığı ancak kısa süre yatıştırır.
    - text: Pek olmadı
      cues: [denial]
      act: deny
      response: İyi. Kendi hayatını koruman ikinize de iyi gelir.
  - text: Sakin bir gününde asıl kaygısını konuşabiliyor mu?
    quick_replies:
    - text: Bazen
      cues: [partly]
      act: affirm
      response: Bunu değiştirebilecek olan o konuşmalar.
    - text: Suçu bende buluyor
      cues: [defensive]
      act: deny
      response: Duygusu onun sorumluluğu. Suçu üstlenmeden de destek olabilirsin.
  - text: Sana güvendiğini günlük hayatta nereden anlardın?
    quick_replies:
    - text: Daha az soru sorardı
      response: Gününün hesabını vermek değil, gününü paylaşmak istiyorsun.
    - text: Rahatça dışarı çıkardım
      cues: [guilt, freedom]
      response: Bu çok olağan bir istek; istemek de hakkın.
  steps:
  - Sakin bir anda, kıskandığında aklından ne geçtiğini sor. Kendini anlatmadan önce sonuna kadar dinle.
  - İçini rahatlatmak için seve seve yapacağın bir şeyi ve vazgeçmeyeceğin bir şeyi seç. İkisini aynı konuşmada söyle.
  - Tepki görmemek için bıraktığın şeyleri yaz. Liste uzuyorsa güvendiğin biriyle paylaş.
  - Bir dahaki sefere sorusunu bir kez, dürüstçe yanıtla. Yine sorarsa kanıt sunmak yerine kaygısını konuşmayı öner.
  scripts:
  - Ben seni seçtim; başkalarıyla konuşurken kendimi savunmak zorunda kalmak istemiyorum.
  - Kıskandığında beni sorgulamak yerine neden kaygılandığını söyler misin?
  - İçini rahatlatmaya varım ama hayatımı daraltmak istemiyorum.
  explanation: Kıskançlığın altında çoğu zaman kaybetme korkusu yatar. Sorup öğrenmek kısa bir süre rahatlattığı için kolayca alışkanlığa dönüşür.
  normality: Ara sıra kıskanmak çok yaygın. Ama kiminle görüşeceğini, ne giyeceğini, nereye gideceğini belirlemeye başladıysa durum başkadır.
  role_question:
    text: Yanlış anlamayayım, kıskanan daha çok hanginiz?
    self_reply: Daha çok ben
    partner_reply: Daha çok o
    self_pattern: kiskaniyorum|kiskancim|kiskancligim|kiskandim
    partner_pattern: kiskaniyor\b|sevgilim (\w+ ){0,2}kiskanc\b|kiskancligi(ndan)?\b|kiskandi\b
  self_role:
    reflections:
    - Mantığın başka şey söylese de kıskançlık insanı bir anda sarabiliyor.
    - Kıskandığını kabul etmek kolay değil, sen bunu açıkça söyledin.
    - O sızı çoğu zaman kaybetmek istemediğin bir şeyi gösterir.
    - Duyguyu seçemesen de ardından ne yapacağını seçebilirsin.
    questions:
    - text: Seni en çok ne tetikliyor?
      quick_replies:
      - text: Belli bir kişi
        cues: [one_person]
        response: O kişide olup sende olmadığını sandığın şeye bakmak işe yarayabilir.
      - text: Pek çok şey
        cues: [anything, social_media]
        response: O zaman tek bir durumdan çok içeriden geliyor olabilir.
    - text: O an genelde ne yapıyorsun?
      quick_replies:
      - text: Soru yağdırıyorum
        cues: [pursuit, texting]
        response: Cevaplar kısa süre rahatlatır, sonra o his daha fazlasını ister.
      - text: İçime atıyorum
        cues: [withdrawal]
        response: O büyük ihtimalle soğukluğu hissediyor ama nedenini bilmiyor.
    - text: Sakinleşince kaygın hâlâ yerinde görünüyor mu?
      quick_replies:
      - text: Genelde hayır
        cues: [denial]
        act: deny
        response: 'Bunu o an hatırlamak işe yarar: geçiyor ve sonra başka görünüyor.'
      - text: Bazen evet
        cues: [partly]
        act: affirm
        response: O zaman o kısım, ayrı ve sakin bir konuşmayı hak ediyor.
    - text: Altındaki korkuya bir ad versen ne derdin?
      quick_replies:
      - text: Yerimin dolması
        cues: [being_left]
        response: Bu korkuyu teselli etmek, bir suçlamaya cevap vermekten çok daha kolay.
      - text: Yetememek
        cues: [not_enough]
        response: Bu hassas bir yer; ne kadar kontrol etsen de cevabı orada bulamazsın.
    steps:
    - Bir dahaki sefere sormadan ya da yazmadan önce 20 dakika bekle. Gördüğünü ve kafanda kurduğunu ayrı ayrı yaz.
    - 'Kim vardı diye sormak yerine sizi yakınlaştıracak bir şey iste: bir sarılma ya da baş başa bir akşam.'
    - Bir hafta boyunca kıskandığın anları ve o günün nasıl geçtiğini not et. Hangi günlerde daha hassas olduğuna bak.
    scripts:
    - Az önce kıskandım; tribe dönüşmesin diye açıkça söylemek istedim.
    - Seni suçlamıyorum, sadece bu akşam içimi rahatlatmana ihtiyacım var.
