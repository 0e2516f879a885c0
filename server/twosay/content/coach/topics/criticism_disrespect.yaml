id: criticism_disrespect
quiz_slugs:
- conflict_management
- communication
trait_tags:
- candor
- allegiance
- playfulness

en:
  name: Criticism and respect
  keywords:
  - criticise
  - criticize
  - criticism
  - critical
  - puts me down
  - belittle
  - disrespect
  - insult
  - calls me names
  - mocks
  - sarcastic
  - nitpick
  - condescending
  - rude
  - makes fun of me
  - nothing i do is right
  - comments on my weight
  - humiliate
  examples:
  - constant criticism
  - he puts me down
  - I feel disrespected
  - she nags nonstop
  - nothing I do is ever good enough for my wife
  - my boyfriend makes fun of me in front of his friends
  - my husband talks to me like I'm a child
  - my gf rolls her eyes at everything I say
  - he makes comments about my weight
  - my fiancé corrects me all the time
  - she's sarcastic and condescending
  - he says I'm too sensitive when his jokes hurt
  - my partner belittles my job
  - she compares me to her friends' husbands
  - I'm too critical of my boyfriend and want to stop
  - he finds fault with my cooking, my driving, everything
  - I keep nitpicking my wife
  - she's rude to me in public
  - he dismisses my opinions as silly
  - I said something mean and mocked him again
  - he never has a nice word, only complaints
  - my girlfriend acts like she's smarter than me
  - snide remarks and little digs every day
  - how do I ask to be treated with respect
  - he embarrassed me at dinner with an insult
  - I feel judged all the time at home
  - she points out all my flaws
  - my husband criticises everything I do
  - my girlfriend is always putting me down
  - he has no respect for me
  - my wife talks down to me
  - she criticizes how I look and dress
  - he mocks me and calls it banter
  - I'm tired of being belittled
  - my boyfriend says hurtful things about me
  - she's so disrespectful in front of other people
  - he makes me feel stupid
  - I nag and criticise him too much
  - my fiancée complains about everything I do
  - his comments are chipping away at me
  - she's always telling me what I do wrong
  - he's patronising and dismissive
  - I want to stop making cutting remarks to my partner
  - My husband has something negative to say about everything I do, from how I load the car to how I tell a story. He calls it being helpful. After nine years of being corrected I have started to doubt myself. How do I make him see it?
  - Whenever we are out with friends my girlfriend turns me into the punchline. She teases me about my salary and my hair, and when I say it is embarrassing she tells me to learn to take a joke.
  - I have noticed that I criticise my fiancé all day long, just as my mother did with my dad. Yesterday he said he feels he can't do anything right. I hate that I have become so judgemental and I want to change.
  - My wife speaks to me in a tone she would never use with anyone else. She sighs, rolls her eyes and explains things slowly as if I were stupid. I don't think she respects me any more.
  - My boyfriend has a degree and I don't, and he brings it up a lot. He corrects my grammar, laughs at the shows I like and talks down to me. He is sweet otherwise but I end up feeling small.
  - My husband talks to me like I'm stupid and blames me for everything that goes wrong. How do I get him to respect me?
  - She treats me badly, orders me around and is nice to everybody else.
  - He says mean, hurtful things and then tells me I can't take a joke.
  - My boyfriend swears at me and calls me lazy and fat. Is it okay for him to treat me like this?
  - My husband finds fault with everything I do, from my cooking to my weight. He says he is only joking. I feel small.
  - My girlfriend calls me names when she is annoyed and mocks me in front of her friends. How do I get some respect?
  - He talks down to me as if I were stupid and orders me around. When I object he says I am too sensitive.
  - Nothing I do is ever right for my wife. She is rude and belittling, and compares me to other men.
  reflections:
  - Words land harder when they come from the person closest to you.
  - Even small remarks can add up to something heavy.
  - Wanting to be spoken to with respect isn’t being oversensitive.
  - It’s hard to feel at ease when you’re half expecting a comment.
  - Someone can be unhappy about a thing and still say it kindly.
  questions:
  - text: Does it happen mostly in private, or around other people too?
    quick_replies:
    - text: Mostly in private
      cues: [in_private]
      response: That can be isolating, because nobody else sees it.
    - text: Around others too
      cues: [in_public]
      response: An audience adds embarrassment to the hurt, and makes it hard to answer.
  - text: Is it about things you do, or more about who you are?
    quick_replies:
    - text: Things I do
      cues: [what_i_do]
      response: Even then, a steady drip can feel like never getting anything right.
    - text: Who I am
      cues: [who_i_am]
      response: That goes beyond a complaint, and you’re right to mind it.
  - text: What happens if you say that it hurt?
    quick_replies:
    - text: They take it in
      cues: [sorry]
      response: That’s a good sign. It may be a habit more than an attitude.
    - text: They brush it off
      cues: [defensive, tense]
      response: Then you’re hurt twice, and the second time is harder to excuse.
  - text: Is there still warmth and appreciation in between?
    quick_replies:
    - text: Yes, often
      cues: [often, partly]
      act: affirm
      response: That’s something to build on, though it doesn’t cancel the sharp words.
    - text: Less and less
      cues: [changed]
      act: deny
      response: Without warmth around it, each remark cuts deeper.
  - text: Has it changed how you see yourself?
    quick_replies:
    - text: A little, yes
      cues: [affirmation]
      act: affirm
      response: That matters. Hearing something often doesn’t make it true.
    - text: Not so far
      cues: [denial]
      act: deny
      response: Hold on to that. Your own view of yourself is worth guarding.
  steps:
  - Pick one recent remark and raise it when you’re both calm. Say what you heard, how it felt and what you’d like instead.
  - Have one short sentence ready for the moment it happens. If the tone carries on, you can leave the conversation.
  - Note the remarks for a week, along with how you felt. If you see a pattern of humiliation, show it to someone you trust.
  - Spend time this week with someone who likes you as you are. It helps you keep your own measure of yourself.
  scripts:
  - I’m willing to hear what’s bothering you, but not in that tone.
  - You may have meant it lightly, but it hurt, and I’d like it to stop.
  - Could you tell me what you’d like, instead of what’s wrong with me?
  explanation: Criticism is often a wish or a frustration that comes out as an attack, sometimes in a style learned long ago. That can explain it without making it yours to put up with.
  normality: Everyone says something sharp now and then. Being regularly mocked, humiliated or made to feel small is different, and you don’t have to get used to it.
  role_question:
    text: So I have it the right way round, who tends to do the criticising?
    self_reply: Mostly me
    partner_reply: Mostly my partner
    self_pattern: (i|im) (\w+ ){0,2}(critici[sz]|critical|nitpick|put them down|nag|harsh|mean to)(?!ed)
    partner_pattern: (they|theyre|partner) (\w+ ){0,3}(critic|nitpick|rude|disrespect|comments|mean)|(puts?|putting) me down|(belittl|mock|insult|call|humiliat)\w+ me|fun of me
  self_role:
    reflections:
    - Noticing your own sharp edges is uncomfortable, and it’s where change starts.
    - There’s often a fair wish underneath a remark that comes out badly.
    - A way of speaking can become a habit before you ever choose it.
    - You can keep your standards and still change how you voice them.
    questions:
    - text: When are you most likely to be critical?
      quick_replies:
      - text: When I’m stressed
        cues: [tired]
        response: Then the sharpness says more about your load than about them.
      - text: When I feel unheard
        cues: [heard]
        response: So you sharpen it to get through, and it gets heard even less.
    - text: How does your partner usually react?
      quick_replies:
      - text: Goes quiet
        cues: [withdrawal]
        response: Quiet can look like not caring, when it’s often hurt.
      - text: Snaps back
        cues: [tense]
        response: Then you’re both defending, and nobody is listening.
    - text: What are you really asking for in those moments?
      quick_replies:
      - text: More help
        cues: [practical_help]
        response: That’s a fair request, and it works better as one.
      - text: To feel I matter
        cues: [wanted]
        response: That’s much easier to say yes to than a complaint.
    - text: Do you talk to yourself in that same voice?
      quick_replies:
      - text: Yes, often
        cues: [often]
        act: affirm
        response: Then softening it would be a kindness to two people.
      - text: Not really
        cues: [denial]
        act: deny
        response: So you know a gentler voice, and can lend it to them.
    steps:
    - Turn your next complaint into one specific request. Leave out always and never.
    - Tell your partner one thing you appreciated each day this week, with no but after it.
    - When a sharp remark slips out, stop and ask to say it again. Then say the kinder version.
    scripts:
    - That came out harshly, and you didn’t deserve it, so let me try again.
    - I’ve been picking at you lately, and I’d like to hear how that’s been for you.

tr:
  name: Eleştiri ve saygı
  keywords:
  - eleştiri
  - eleştiriyor
  - aşağılıyor
  - küçümsüyor
  - saygısız
  - saygısızlık
  - hakaret
  - laf sokuyor
  - dalga geçiyor
  - küçük düşürüyor
  - beğenmiyor
  - kusur buluyor
  - rezil ediyor
  - kiloma laf
  - azarlıyor
  - alay
  examples:
  - sürekli eleştiriyor
  - beni kucumsuyor
  - bana saygısı yok
  - laf sokup duruyor
  - karıma ne yapsam yaranamıyorum hep kusur buluyor
  - sevgilim arkadaşlarının yanında benimle dalga geçiyor
  - kocam cocuk azarlar gibi konusuyor benimle
  - ne desem göz deviriyor
  - kilomla ilgili yorum yapıp duruyo
  - nisanlim her lafimi duzeltiyor
  - alaycı ve üstten konuşuyor
  - şakaları kırıyor söyleyince çok alıngansın diyor
  - esim isimi hor goruyor
  - beni elalemin kocasıyla kıyaslıyor
  - sevgilimi çok eleştiriyorum bırakmak istiyorum
  - yemegime araba kullanisima her seyime bi kulp takiyor
  - karıma sürekli söyleniyorum kusur arıyorum
  - milletin içinde beni bozuyor
  - sen ne anlarsin deyip fikrimi ciddiye almiyor
  - dilim çok sivri yine onu küçümsedim
  - ağzından bir güzel söz çıkmaz hep şikayet
  - manitam kendini benden ustun goruyo
  - her gün iğneleyici laflar
  - saygı görmek istiyorum nasıl söylerim
  - misafirlerin yaninda beni rezil etti
  - hep yargılanıyor gibi hissediyorum
  - kız arkadaşım hiçbir şeyimi beğenmiyor
  - dırdırından bıktım
  - erkek arkadasim cok kaba ve saygisiz konusuyor
  - eksiklerimi yüzüme vurup duruyor
  - şivemle alay ediyor
  - beni ezikliyo sürekli
  - esimin uslubu cok kirici tersliyor hep
  - kocam yaptığım her şeyi eleştiriyor
  - kız arkadaşım beni hep küçük görüyor
  - bana hic saygi duymuyor
  - karım bana tepeden bakıyor
  - görünüşümü giyimimi eleştirip duruyor
  - benimle alay edip saka diyor
  - küçümsenmekten bıktım
  - sevgilim kırıcı laflar ediyor
  - baskalarinin yaninda saygisizlik yapiyor
  - kendimi beceriksiz hissettiriyor
  - onu fazla eleştirdiğimin farkındayım
  - nisanlim her seyimde kusur buluyor
  - lafları beni çok incitiyor hep iğneliyor
  - sürekli hatalarımı söylüyor
  - manitam beni surekli gomuyo
  - eşime laf sokmayı bırakmak istiyorum
  reflections:
  - Söz en yakınından gelince daha derine işliyor.
  - Küçük laflar bile birikince ağırlaşır.
  - Seninle saygılı konuşulmasını istemek alınganlık değil.
  - Her an bir laf gelebilir diye beklerken rahat olmak zor.
  - İnsan rahatsız olduğu şeyi kırmadan da söyleyebilir.
  questions:
  - text: Bu daha çok baş başayken mi oluyor, başkalarının yanında da mı?
    quick_replies:
    - text: Baş başayken
      cues: [in_private]
      response: Başka kimse görmediği için bu insanı yalnızlaştırır.
    - text: Başkalarının yanında da
      cues: [in_public]
      response: Başkaları varken acıya utanç da ekleniyor, cevap vermek de zorlaşıyor.
  - text: Sözleri yaptıklarına mı yönelik, kişiliğine mi?
    quick_replies:
    - text: Yaptıklarıma
      cues: [what_i_do]
      response: Öyle bile olsa sürekli olunca hiçbir şeyi doğru yapamıyormuşsun gibi gelir.
    - text: Kişiliğime
      cues: [who_i_am]
      response: Bu bir şikâyetin ötesinde; rahatsız olmakta haklısın.
  - text: Kırıldığını söyleyince ne oluyor?
    quick_replies:
    - text: Dikkate alıyor
      cues: [sorry]
      response: Bu iyi işaret. Bir tavırdan çok alışkanlık olabilir.
    - text: Geçiştiriyor
      cues: [defensive, tense]
      response: O zaman iki kez kırılıyorsun; ikincisini hoş görmek daha zor.
  - text: Arada sıcaklık ve takdir de görüyor musun?
    quick_replies:
    - text: Evet, sık sık
      cues: [often, partly]
      act: affirm
      response: Sert sözleri silmez ama üzerine bir şey kurulabilir.
    - text: Gitgide daha az
      cues: [changed]
      act: deny
      response: Sıcaklık azalınca her söz daha derine iniyor.
  - text: Bu, kendine bakışını değiştirdi mi?
    quick_replies:
    - text: Biraz değiştirdi
      cues: [affirmation]
      act: affirm
      response: Bu önemli. Bir şeyi sık duyman onu doğru yapmaz.
    - text: Şimdilik hayır
      cues: [denial]
      act: deny
      response: Buna tutun. Kendine bakışın korumaya değer.
  steps:
  - Yakın zamanda söylediği tek bir sözü seç ve sakin bir anda aç. Ne duyduğunu, ne hissettiğini ve ne istediğini söyle.
  - O an için kısa bir cümlen hazır olsun. Üslubu değişmezse konuşmayı orada bırakabilirsin.
  - Bir hafta boyunca söylenenleri ve ne hissettiğini not et. Sürekli bir aşağılama görüyorsan güvendiğin biriyle paylaş.
  - Bu hafta seni olduğun gibi seven biriyle vakit geçir. Kendine kendi gözünle bakmanı kolaylaştırır.
  scripts:
  - Seni rahatsız eden şeyi dinlemeye hazırım ama bu üslupla değil.
  - Şaka olsun diye söylemiş olabilirsin ama kırıldım ve tekrarlanmasını istemiyorum.
  - Bende neyin yanlış olduğunu değil, benden ne istediğini söyler misin?
  explanation: Eleştiri çoğu zaman saldırı gibi çıkan bir istek ya da sıkıntıdır; bazen de çok eskiden öğrenilmiş bir dildir. Nedeninin olması, katlanman gerektiği anlamına gelmez.
  normality: Herkesin ağzından ara sıra sert bir söz çıkar. Sürekli alaya alınmak ya da küçük düşürülmek ise başka bir şeydir ve buna alışmak zorunda değilsin.
  role_question:
    text: Doğru anlayayım, eleştiren daha çok hanginiz?
    self_reply: Daha çok ben
    partner_reply: Daha çok o
    self_pattern: elestiriyorum|laf sokuyorum|kusur buluyorum|kiriciyim|kucumsuyorum
    partner_pattern: (elestiriyor|asagiliyor|kucumsuyor|sokuyor|geciyor|dusuruyor|begenmiyor|buluyor|ediyor|azarliyor|saygisiz)\b
  self_role:
    reflections:
    - İnsanın kendi sert yanını görmesi rahatsız eder ama değişim de orada başlar.
    - Kırıcı çıkan bir sözün altında çoğu zaman haklı bir istek yatar.
    - Bir konuşma tarzı, sen seçmeden alışkanlığa dönüşebilir.
    - Beklentilerinden vazgeçmeden de söyleyiş biçimini değiştirebilirsin.
    questions:
    - text: En çok ne zaman eleştirirken buluyorsun kendini?
      quick_replies:
      - text: Stresliyken
        cues: [tired]
        response: O zaman sertliğin ondan çok senin yükünü anlatıyor.
      - text: Duyulmadığımda
        cues: [heard]
        response: Duyulmak için sertleşiyorsun, sertleştikçe daha az duyuluyorsun.
    - text: O genelde nasıl tepki veriyor?
      quick_replies:
      - text: Susuyor
        cues: [withdrawal]
        response: Susmak umursamazlık gibi görünür ama çoğu zaman kırgınlıktır.
      - text: Karşılık veriyor
        cues: [tense]
        response: O zaman ikiniz de savunmadasınız, dinleyen yok.
    - text: O anlarda aslında ne istiyorsun?
      quick_replies:
      - text: Daha çok destek
        cues: [practical_help]
        response: Bu haklı bir istek; istek olarak söylenince daha çok işe yarar.
      - text: Önemsenmek
        cues: [wanted]
        response: Buna karşılık vermek, bir şikâyete karşılık vermekten çok daha kolay.
    - text: Kendinle de aynı sertlikte konuşur musun?
      quick_replies:
      - text: Evet, sık sık
        cues: [often]
        act: affirm
        response: O zaman o sesi yumuşatmak iki kişiye birden iyi gelir.
      - text: Pek değil
        cues: [denial]
        act: deny
        response: Demek daha yumuşak bir sesin var; onu ona da kullanabilirsin.
    steps:
    - Sıradaki şikâyetini tek ve somut bir ricaya çevir. İçinde “hep” ve “hiç” geçmesin.
    - Bu hafta her gün takdir ettiğin bir şeyi söyle, arkasına “ama” ekleme.
    - Ağzından sert bir söz kaçınca dur ve baştan söylemek istediğini belirt. Sonra daha yumuşak hâlini söyle.
    scripts:
    - Sert konuştum, bunu hak etmedin; baştan söyleyeyim.
    - Son zamanlarda sana çok yüklendim, bunun sana nasıl geldiğini duymak istiyorum.
