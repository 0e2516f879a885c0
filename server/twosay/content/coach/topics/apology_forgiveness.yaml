id: apology_forgiveness
quiz_slugs:
- conflict_management
trait_tags:
- forgiveness
- conflict_pace

en:
  name: Apologies and forgiveness
  keywords:
  - apologise
  - apologize
  - apology
  - say sorry
  - forgive
  - forgiveness
  - grudge
  - resentment
  - make amends
  - make it up
  - make it right
  - messed up
  - my mistake
  - let it go
  - regret what i said
  examples:
  - he never apologises
  - how do I apologise
  - I can't forgive her
  - holding a grudge
  - my wife never says sorry even when she's wrong
  - I hurt my girlfriend's feelings and want to make it right
  - my husband said sorry but it didn't feel sincere
  - I still resent my boyfriend for missing my graduation
  - my gf won't accept my apology
  - how do I let go of resentment
  - my fiancé apologizes and then does the same thing again
  - I forgot her birthday, how do I make it up to her
  - he says sorry you feel that way
  - I'm always the one who has to apologize first
  - I can't get past what he said last year
  - I messed up and need him to forgive me
  - she keeps bringing up a mistake I already said sorry for
  - he won't admit he was wrong or take responsibility
  - I want to forgive but I'm still hurt
  - how do I make amends with my wife
  - he thinks flowers count as an apology
  - I feel terrible about how I treated my partner
  - does forgiving mean forgetting
  - she expects me to just get over it
  - I let my husband down and he's still upset
  - I need him to acknowledge that he hurt my feelings
  - I can't forgive myself for what I said to her
  - how do I say sorry properly
  - my boyfriend refuses to apologize
  - I want to forgive my wife but can't
  - how do I get her to forgive me
  - his apology felt empty
  - I owe my husband an apology
  - I'm still resentful about what he did
  - she won't forgive me no matter what I say
  - I made a mistake and hurt my girlfriend
  - how do I stop holding it against him
  - he never admits his mistakes
  - I said sorry but she's still hurt
  - I'm waiting for an apology that never comes
  - should I forgive my fiancé
  - I regret what I said and want to fix it
  - sorry means nothing when he keeps doing it
  - When my father was dying my husband went on a work trip that he could have cancelled. It was three years ago and he has said sorry, but I am still bitter. I want to forgive him and I don't know how.
  - I said something really thoughtless about my girlfriend at a family dinner. I have apologised several times and she says it is not enough because I don't understand why it hurt. How do I give a proper apology?
  - In eight years my wife has never once admitted fault. After she upsets me she just acts extra nice and expects it to be forgotten. I don't need grovelling, I would only like to hear the words I'm sorry.
  - My boyfriend is quick to say sorry, but it is always followed by a but and an excuse. Then he gets impatient if I am not immediately fine. I am finding it harder to forgive each time.
  - I missed my fiancée's big performance because I lost track of time, after promising to be there. She is deeply hurt and I am full of regret. What can I do to show remorse and earn her forgiveness?
  - I treated her badly for a long time and she has had enough. How do I show that I'm sorry and have changed?
  - I made a lot of mistakes and he keeps holding them over me. How do I fix the damage I did?
  - I took him for granted and now he's giving up, how do I make it right
  - I treated my boyfriend badly for a long time and did not appreciate him. Now he has had enough. How do I make it up to him and show that I am sorry?
  - My wife said something cruel last year and has apologised, but I still resent it. How do I let go of a grudge?
  - I messed up and hurt the person I love. Saying sorry has not been enough. How do I make things right?
  reflections:
  - A hurt tends to stay open until it feels properly understood.
  - Forgiveness doesn’t arrive just because time has passed.
  - You can want to move on and find that part of you isn’t ready.
  - Hearing sorry and feeling that someone gets it are different things.
  - It’s tiring to carry something that hasn’t been put right.
  questions:
  - text: Have they acknowledged what happened?
    quick_replies:
    - text: In a way
      cues: [partly, sorry]
      act: affirm
      response: A half-acknowledgement can leave you feeling you should be over it when you aren’t.
    - text: Not at all
      cues: [denial, defensive]
      act: deny
      response: It’s very hard to forgive something that hasn’t been admitted.
  - text: Was it one event, or something that keeps happening?
    quick_replies:
    - text: One event
      cues: [once]
      response: One event can go deep, but it does give you one clear thing to repair.
    - text: It keeps happening
      cues: [often]
      response: Then it needs to stop before it can be forgiven.
  - text: Do you think they understand why it hurt?
    quick_replies:
    - text: Partly
      cues: [partly]
      act: affirm
      response: The part they’ve missed is probably the part that still aches.
    - text: I don’t think so
      cues: [denial, defensive]
      act: deny
      response: Then any sorry is landing beside the hurt, not on it.
  - text: What’s missing most for you?
    quick_replies:
    - text: Hearing they mean it
      cues: [sorry]
      response: You want to see that it reached them. That’s a fair thing to ask.
    - text: Seeing a change
      cues: [change]
      response: Then more words won’t do it, and it’s fine to say so.
  - text: If you let it go, what would you worry about?
    quick_replies:
    - text: It happening again
      cues: [often]
      response: So the hurt is standing guard. It may ease once something else protects you.
    - text: It seeming not to matter
      response: Forgiving doesn’t mean it was small. You can say both.
  steps:
  - Write the apology you wish you could hear. Its most important line tells you what to ask for.
  - Tell them what it meant to you as well as what happened. Ask them to say it back before they explain.
  - Name one action that would help repair things, so they aren’t left guessing.
  - Take the deadline off forgiving. For now, just notice each week whether it feels lighter and what helped.
  scripts:
  - I’m not trying to punish you, I need to know you understand why it hurt.
  - I want to get past this, and I’m not there yet.
  - What would help most is hearing what you’ll do differently next time.
  explanation: Admitting harm can stir up shame, so people explain or minimise instead. The hurt person then keeps returning to it, because it hasn’t yet been heard.
  normality: Yes, forgiveness is often slow and uneven. It doesn’t require forgetting, and it’s yours to give when and if you’re ready.
  role_question:
    text: Are you the one hoping to make amends, or the one who was hurt?
    self_reply: I want to make amends
    partner_reply: I was hurt
    self_pattern: (forgives?|forgiven) me|i (\w+ ){0,2}(apologi[sz]e|messed up|screwed up|hurt (them|my)|said something|forgot|make (it up|amends))|how to apologi
    partner_pattern: i (\w+ ){0,2}forgive|(they|partner) (\w+ ){0,2}(apologi|says? sorry|said sorry|hurt me|forgot)|how to forgive
  self_role:
    reflections:
    - Wanting to put it right shows that their hurt matters to you.
    - It’s uncomfortable to know you’ve hurt someone you care about.
    - You can offer a good apology, though you can’t choose when it lands.
    - Regret is most useful when it turns into something they can see.
    questions:
    - text: Have you apologised yet?
      quick_replies:
      - text: Yes, I’ve tried
        cues: [spoke_up]
        act: affirm
        response: If it hasn’t landed, they may need to feel understood more than to hear sorry again.
      - text: Not yet
        cues: [kept_quiet]
        act: deny
        response: Then you have the chance to do it properly the first time.
    - text: Do you know which part hurt them most?
      quick_replies:
      - text: I think so
        cues: [affirmation]
        act: affirm
        response: Name that exact part. It’s what makes an apology believable.
      - text: I haven’t asked
        cues: [kept_quiet, unsure]
        act: deny
        response: It may not be the part you’d guess, so asking is part of the apology.
    - text: Is this the first time, or has it come up before?
      quick_replies:
      - text: The first time
        cues: [once]
        response: That makes repair easier, as long as it isn’t rushed.
      - text: It’s happened before
        cues: [often]
        response: Then they’ll be listening for what will be different this time.
    - text: What’s hardest for you about it?
      quick_replies:
      - text: Not defending myself
        response: The urge to explain is strong. Your reasons will be heard better on another day.
      - text: Waiting to be forgiven
        response: That wait is uncomfortable, and letting them take it is part of making amends.
    steps:
    - Say what you did, how you think it affected them and what you’ll do differently. Stop before the word but.
    - Ask whether there’s any part you’ve missed, and listen without correcting the details.
    - Choose one change they’ll be able to see, and keep it up without asking whether you’re forgiven yet.
    scripts:
    - I’m sorry I hurt you, and I’m not going to make excuses for it.
    - You don’t have to be okay yet, but I’d like to know what would help.

tr:
  name: Özür ve affetmek
  keywords:
  - özür
  - özür dilemek
  - affetmek
  - affetmiyor
  - affedemiyorum
  - affettirmek
  - gönlünü almak
  - kin
  - telafi
  - hata yaptım
  - kalbini kırdım
  - kırgınlık
  - pişmanım
  - bağışlamak
  examples:
  - hiç özür dilemiyor
  - nasil ozur dilerim
  - affedemiyorum
  - kendimi nasıl affettiririm
  - karım haksız olsa da özür dilemez
  - kız arkadaşımın kalbini kırdım gönlünü almak istiyorum
  - kocam ozur diledi ama samimi gelmedi
  - mezuniyetime gelmediği için hâlâ kırgınım
  - sevgilim özrümü kabul etmiyor
  - icimdeki kirginligi nasil atarim
  - nişanlım özür dileyip yine aynısını yapıyor
  - doğum gününü unuttum nasıl telafi ederim
  - kirildiysan kusura bakma deyip geciyor
  - hep ilk özür dileyen ben oluyorum
  - geçen yıl söylediği lafı unutamıyorum affetmek istiyorum
  - buyuk esseklik ettim beni affetsin istiyorum
  - özür dilediğim hatayı hala başıma kakıyor
  - hatasını asla kabul etmiyor
  - affetmek istiyorum ama icim sogumuyor
  - eşimin gönlünü nasıl alırım
  - çiçek alınca özür dilemiş sayıyor kendini
  - manitama haksizlik ettim cok pismanim
  - affetmek unutmak mı demek
  - uzatma artık unut gitsin diyor ama kırgınım
  - kocami hayal kirikligina ugrattim beni affetmiyor
  - beni kırdığını kabul etsin yeter
  - söylediklerim için kendimi affedemiyorum
  - kin tutuyorum elimde degil
  - gururundan bi pardon bile demiyo
  - erkek arkadaşıma özür mesajı yazmak istiyorum
  - en zor gunumde yanimda olmadi bunu affedemiyom
  - hata yaptım nasıl düzeltirim
  - eşim bi özrü çok görüyor
  - düzgünce nasıl özür dilenir
  - sevgilim özür dilemeyi reddediyor
  - karimi affetmek istiyorum ama olmuyor
  - beni affetmesi için ne yapayım
  - özrü çok kuru geldi
  - kocama bi ozur borcum var
  - yaptığı şeye hala kırgınım
  - ne desem beni affetmiyor
  - hata yaptim sevgilimi kirdim
  - ona kin tutmayı nasıl bırakırım
  - hatalı olduğunu hiç kabullenmez
  - ozur diledim ama hala kirgin
  - gelmeyen bir özrü bekliyorum
  - nişanlımı affetmeli miyim
  - manitamin gonlunu almam lazim
  - aynısını yapınca özrün anlamı kalmıyor
  reflections:
  - Bir kırgınlık, gerçekten anlaşılana kadar kolay kapanmıyor.
  - Yalnızca zaman geçti diye affetmek mümkün olmuyor.
  - Geride bırakmak istesen de bir yanın hazır olmayabilir.
  - Özür duymak başka, anlaşıldığını hissetmek başka.
  - Onarılmamış bir şeyi içinde taşımak yorucu.
  questions:
  - text: Olanı kabul etti mi?
    quick_replies:
    - text: Bir bakıma
      cues: [partly, sorry]
      act: affirm
      response: Yarım bir kabul, geçmediği hâlde geçmiş olması gerekiyormuş gibi hissettirir.
    - text: Hiç etmedi
      cues: [denial, defensive]
      act: deny
      response: Kabul edilmemiş bir şeyi affetmek çok zor.
  - text: Tek bir olay mıydı, yoksa tekrarlıyor mu?
    quick_replies:
    - text: Tek bir olay
      cues: [once]
      response: Tek bir olay da derine işleyebilir ama onarılacak şey bellidir.
    - text: Tekrarlıyor
      cues: [often]
      response: O zaman affedilmesi için önce bitmesi gerekiyor.
  - text: Sence neden kırıldığını anlıyor mu?
    quick_replies:
    - text: Kısmen
      cues: [partly]
      act: affirm
      response: Hâlâ sızlayan yer, büyük ihtimalle anlamadığı kısım.
    - text: Sanmıyorum
      cues: [denial, defensive]
      act: deny
      response: O zaman özür dilese de yaranın üstüne değil, yanına düşüyor.
  - text: Senin için en çok ne eksik kaldı?
    quick_replies:
    - text: İçten bir özür
      cues: [sorry]
      response: İçine işlediğini görmek istiyorsun. Bu haklı bir istek.
    - text: Değişim görmek
      cues: [change]
      response: O zaman daha fazla söz yetmeyecek; bunu söyleyebilirsin.
  - text: Affedersen ne olmasından çekinirsin?
    quick_replies:
    - text: Tekrarlanmasından
      cues: [often]
      response: Demek kırgınlığın nöbet tutuyor. Seni başka bir şey koruyunca hafifleyebilir.
    - text: Önemsiz sanılmasından
      response: Affetmek, olanın küçük olduğu anlamına gelmez. İkisini birden söyleyebilirsin.
  steps:
  - Duymak istediğin özrü kendin yaz. En önemli cümlesi, ondan ne isteyeceğini gösterir.
  - Yalnızca ne olduğunu değil, senin için ne anlama geldiğini de anlat. Açıklamaya geçmeden önce ne anladığını söylemesini iste.
  - Gönlünü almasına yardım edecek bir davranışı açıkça söyle ki tahmin etmek zorunda kalmasın.
  - Affetmek için kendine süre koyma. Şimdilik her hafta biraz hafifleyip hafiflemediğine ve neyin iyi geldiğine bak.
  scripts:
  - Seni cezalandırmaya çalışmıyorum, neden kırıldığımı anladığını bilmek istiyorum.
  - Bunu geride bırakmak istiyorum ama henüz orada değilim.
  - Bana en iyi gelecek şey, bir dahaki sefere neyi farklı yapacağını duymak.
  explanation: Hatayı kabul etmek utanç uyandırabildiği için insanlar açıklamaya ya da küçültmeye sığınır. Kırılan taraf da duyulmadığı için aynı yere dönüp durur.
  normality: Evet, affetmek çoğu zaman yavaş ve inişli çıkışlıdır. Unutmayı gerektirmez; affedip affetmemek de zamanı da sana kalmış.
  role_question:
    text: Gönül almak isteyen sen misin, yoksa kırılan mı?
    self_reply: Gönül almak istiyorum
    partner_reply: Kırılan benim
    self_pattern: affetmiyor\b|affettir|kirdim|hata yaptim|ozur dile(dim|rim|meliyim|mek ist|sem)|gonlunu|unuttum|uzdum
    partner_pattern: affedemiyorum|ozur dile(miyor|medi|mez|di)\b|kirdi\b|affetmeli|unuttu\b
  self_role:
    reflections:
    - Düzeltmek istemen, onun kırgınlığını önemsediğini gösteriyor.
    - Değer verdiğin birini kırdığını bilmek insanın içine oturur.
    - İçten bir özür dileyebilirsin ama ne zaman karşılık bulacağını seçemezsin.
    - Pişmanlık, onun görebileceği bir davranışa dönüşünce işe yarar.
    questions:
    - text: Özür diledin mi?
      quick_replies:
      - text: Evet, denedim
        cues: [spoke_up]
        act: affirm
        response: Yerini bulmadıysa yeni bir özürden çok anlaşılmaya ihtiyacı olabilir.
      - text: Henüz dilemedim
        cues: [kept_quiet]
        act: deny
        response: O zaman ilk seferde hakkını verme şansın var.
    - text: Onu en çok neyin kırdığını biliyor musun?
      quick_replies:
      - text: Sanırım biliyorum
        cues: [affirmation]
        act: affirm
        response: Tam o kısmı söyle. Özrü inandırıcı yapan budur.
      - text: Sormadım
        cues: [kept_quiet, unsure]
        act: deny
        response: Sandığın kısım olmayabilir; sormak da özrün bir parçası.
    - text: Bu ilk kez mi oluyor?
      quick_replies:
      - text: İlk kez
        cues: [once]
        response: Aceleye getirmezsen bu, onarmayı kolaylaştırır.
      - text: Daha önce de oldu
        cues: [often]
        response: O zaman bu sefer neyin farklı olacağını duymak isteyecek.
    - text: Senin için en zor tarafı ne?
      quick_replies:
      - text: Kendimi savunmamak
        response: Açıklama isteği güçlüdür. Nedenlerin başka bir gün daha iyi duyulur.
      - text: Affetmesini beklemek
        response: Beklemek zor; ona bu zamanı tanımak da telafinin parçası.
    steps:
    - Ne yaptığını, onu nasıl etkilediğini ve neyi değiştireceğini söyle. “Ama” demeden bitir.
    - Gözden kaçırdığın bir şey olup olmadığını sor ve ayrıntıları düzeltmeden dinle.
    - Görebileceği tek bir değişiklik seç. Affedip affetmediğini sormadan sürdür.
    scripts:
    - Seni kırdığım için özür dilerim, buna bahane bulmayacağım.
    - Hemen affetmek zorunda değilsin ama sana neyin iyi geleceğini bilmek isterim.
