id: past_trauma
quiz_slugs:
- communication
trait_tags:
- reassurance
- expressiveness

en:
  name: Old wounds
  keywords:
  - trauma
  - ptsd
  - childhood
  - abused as a child
  - abusive ex
  - flashbacks
  - triggered
  - past abuse
  - nightmares
  - previous relationship was toxic
  - old wounds
  - molested
  - grew up
  - haunts me
  - baggage
  examples:
  - past trauma
  - childhood wounds
  - I get triggered
  - emotional baggage
  - my last relationship was toxic and it affects this one
  - my wife had a traumatic childhood
  - my ptsd is affecting my marriage
  - my boyfriend is still scarred by what his ex did
  - I grew up with parents who screamed and now I freeze at raised voices
  - my gf has flashbacks and nightmares from years ago
  - I keep making my husband pay for what my ex did
  - my dad left when I was small and it still shapes how I love
  - how do I tell my fiancé about what happened to me as a child
  - my partner is a survivor and some things trigger her
  - I'm safe now but my body doesn't believe it
  - I was neglected growing up and it shows in my relationships
  - old memories come back when we get close
  - my parents' divorce damaged my view of love
  - he grew up in care and carries a lot of pain
  - how do I stop my past from ruining a good relationship
  - I'm still healing from a narcissistic ex years later
  - I'm repeating patterns from my childhood
  - her previous relationship left deep scars
  - I overreact because of things that happened long ago
  - my husband came back from the army with trauma
  - unresolved trauma keeps coming between us
  - I apologise for everything because of how I was raised
  - my past is affecting my relationship
  - I have trauma from my childhood
  - my girlfriend has been through a lot of trauma
  - I was badly hurt before and I carry it with me
  - my husband has ptsd
  - things he does innocently trigger old memories
  - my upbringing left me with scars
  - how do I heal from a toxic relationship I left years ago
  - her painful past keeps coming up between us
  - I get flashbacks when my boyfriend raises his voice at the tv
  - my wife's childhood still haunts her
  - I bring baggage from my ex into this relationship
  - I never dealt with what happened when I was young
  - his trauma responses are hard to understand
  - I have old abandonment wounds from my mother
  - my fiancé doesn't know about my traumatic past
  - I spent four years in a very unhealthy relationship in my twenties. I am now with a gentle man, but when he sighs or shuts a door I brace myself as if I were back there. How do I stop reacting to the past?
  - My wife went through some terrible things as a child that she has only recently told me about. Certain situations trigger her and she seems to go somewhere else. I want to understand how trauma affects her and our marriage.
  - I grew up with an alcoholic father and never knew what I was coming home to. At 36 I am still hypervigilant, and my girlfriend says she feels she is being blamed for things other people did.
  - My boyfriend was treated badly by his previous partner and it has left him with real wounds. He expects to be punished for small mistakes and panics when I am quiet. How can I show him that it is different now?
  - Something happened to me at university ten years ago that I never dealt with. Since getting engaged the memories and nightmares have come back. My fiancé is kind but has no idea, and I think I need to start healing.
  - I was assaulted years ago and it still affects every relationship I have. How do I move past it?
  - My previous partner was abusive and now I flinch and apologise with someone who is kind.
  - I grew up watching my parents hurt each other and I'm afraid I'm repeating it.
  - I was assaulted in college and I still freeze when my husband touches me unexpectedly. How do I keep the past out of my marriage?
  - My last relationship was abusive. My new partner is gentle but I keep bracing for him to turn. How do I heal?
  - I grew up with violent parents and was neglected. I think it is why I sabotage every relationship.
  - My girlfriend was molested as a child and has flashbacks. I don't want to trigger her.
  reflections:
  - It’s painful to see something from long ago still hurting someone you love.
  - A reaction can happen with you without being about you.
  - You can be a steady presence without having to be their therapist.
  - It takes care to love someone around sore places you can’t always see.
  - Their history matters, and so does how things feel for you now.
  questions:
  - text: Is it something they’re able to talk about?
    quick_replies:
    - text: A little
      cues: [partly]
      act: affirm
      response: That they tell you anything is a sign of real trust.
    - text: Hardly at all
      cues: [withdrawal]
      act: deny
      response: You don’t need the story to be a safe person for them.
  - text: Have you noticed what tends to bring it up?
    quick_replies:
    - text: Yes, some things
      cues: [affirmation]
      act: affirm
      response: Knowing those helps you take the reaction less personally.
    - text: It’s hard to predict
      cues: [anything]
      act: deny
      response: That’s unsettling for you both. They may not see it coming either.
  - text: What do you usually do in those moments?
    quick_replies:
    - text: Try to comfort them
      cues: [reassure]
      response: That’s loving. It’s worth asking on a calm day which kind of comfort gets through.
    - text: Give them space
      cues: [limits]
      response: Space helps most when they know you’re still nearby.
  - text: Do they have any support with it besides you?
    quick_replies:
    - text: Yes, they do
      cues: [support]
      act: affirm
      response: Good. Then you can be their partner and not their therapist.
    - text: Not at the moment
      cues: [nobody]
      act: deny
      response: That’s a lot resting on you. You can encourage help without pushing it.
  - text: How is it affecting you?
    quick_replies:
    - text: I’m mostly okay
      cues: [fine]
      response: I’m glad. Keep checking that now and then.
    - text: I’m always careful
      cues: [anxious]
      response: Constant care is tiring, and your needs belong in this too.
  steps:
  - On a calm day, ask what helps and what doesn’t when the past comes up. You don’t need the story to learn that.
  - In a hard moment, slow down, soften your voice and ask before touching. Leave the talking for later.
  - Mention once that a trauma-informed therapist could help, and offer to look together. Let the timing be theirs.
  - Find some support of your own, without passing on details that are theirs to tell.
  scripts:
  - You never have to tell me more than you want to.
  - When it all comes back, would you like me close or would you like some room?
  - I know this comes from somewhere painful, and I’d like us to find what works for us both.
  explanation: After something painful, the body learns to react quickly to anything similar. That alarm can go off in a safe relationship, before thinking has time to catch up.
  normality: Yes, old hurts often surface in close relationships, sometimes just when life feels safer. With time and the right support, they can ease.
  role_question:
    text: Is it your past that’s weighing on things, or your partner’s?
    self_reply: My own past
    partner_reply: My partner’s past
    self_pattern: my (own |last |previous |abusive )?(past|trauma|childhood|ptsd|ex|relationship was|parents)|i (was|have|had|grew|get)
    partner_pattern: (them|partners) (past|trauma|childhood|ptsd|ex)|partner (was|has|had|grew|went)
  self_role:
    reflections:
    - Old hurts can turn up in the present without asking.
    - Reactions that trouble you now may once have been how you got through.
    - You don’t have to go into what happened for it to be taken seriously.
    - Still being affected doesn’t mean you’re broken or hard to love.
    questions:
    - text: How does it tend to show up now?
      quick_replies:
      - text: I get very anxious
        cues: [anxious]
        response: That’s an old alarm doing its job too well.
      - text: I shut down
        cues: [withdrawal]
        response: Shutting down may once have been the safest thing you could do.
    - text: Do you feel safe in your life these days?
      quick_replies:
      - text: Yes, I do
        act: affirm
        response: I’m glad. It can take the body a long time to believe it.
      - text: Not always
        act: deny
        response: I’m glad you said so.
        risk: abuse
    - text: Does anyone close to you know a little about it?
      quick_replies:
      - text: Yes, a little
        cues: [support]
        act: affirm
        response: That took courage, and a little is enough.
      - text: No one does
        cues: [nobody]
        act: deny
        response: That’s a lot to carry alone. Whether to tell anyone is entirely up to you.
    - text: What helps you come back to the present?
      quick_replies:
      - text: Someone being near
        cues: [touch]
        response: That’s simple to ask for, and most people are glad to be told.
      - text: A bit of quiet
        cues: [withdrawal]
        response: Then asking for quiet is looking after yourself, and it helps to say so in advance.
    steps:
    - When the past rushes in, press your feet into the floor and name five things you can see. Remind yourself where you are and what day it is.
    - Tell someone close one thing that sets it off and one thing that helps. You can leave out the story.
    - Consider a first conversation with a therapist who works with trauma. You set the pace, including what you leave unsaid.
    scripts:
    - Something old has been stirred up, and I need a few minutes to settle.
    - There are things in my past I’m not ready to describe, but I can tell you what helps.

tr:
  name: Geçmişin yaraları
  keywords:
  - travma
  - çocukluk
  - çocukken
  - çocukluğumda
  - geçmişte yaşadıklarım
  - tetikleniyorum
  - kabus
  - eski yaralar
  - toksik ilişkiden sonra
  - küçükken
  - istismar
  - izleri
  - önceki ilişkimde
  examples:
  - geçmiş travmalarım
  - cocukluk travmasi
  - tetikleniyorum
  - eski yaralarım
  - önceki ilişkim toksikti şimdikine yansıtıyorum
  - karım çok zor bir çocukluk geçirmiş
  - travma sonrasi stres evliligimi etkiliyor
  - sevgilim eski ilişkisinin izlerini hala taşıyor
  - kavgalı bir evde büyüdüm ses yükselince donup kalıyorum
  - kiz arkadasim yillar onceki olay yuzunden kabus goruyor
  - eskisinin yaptıklarının faturasını kocama kesiyorum
  - babam küçükken bizi bıraktı hala etkisindeyim
  - cocukken yasadiklarimi nisanlima nasil anlatirim
  - eşimin geçmişte yaşadığı kötü şeyler onu tetikliyor
  - şimdi güvendeyim ama bedenim inanmıyor
  - sevgisiz buyudum iliskilerime yansiyor
  - yakınlaşınca kötü anılar canlanıyor
  - annemle babamın boşanması bende iz bıraktı
  - yurtta buyumus icinde cok yara var
  - geçmişim güzel ilişkimi bozmasın istiyorum
  - narsist eski sevgilimin etkisinden yıllardır çıkamadım
  - ailemde gordugum kaliplari tekrarliyorum
  - manitamın travmaları var nasıl davranmalıyım
  - çok eskiden olanlar yüzünden aşırı tepki veriyorum
  - kocam depremden beri travmasini atlatamadi bize de yansiyor
  - çözülmemiş travmalar aramıza giriyor
  - yetiştirilme tarzım yüzünden hep tetikteyim
  - gecmiste cok yara aldim hala tasiyorum
  - erkek arkadaşımın babasıyla ilgili derin yaraları var
  - çocukluğumda ihmal edildim
  - gecmisin golgesi pesimi birakmiyor
  - bazı sözler beni o eski günlere götürüyor
  - travmam yüzünden eşime haksızlık ediyorum
  - geçmişte yaşadıklarım ilişkimi etkiliyor
  - çocukluğumdan kalma travmalarım var
  - kiz arkadasim cok travma yasamis
  - önceden çok yaralandım izi duruyor
  - kocamda travma sonrası stres bozukluğu var
  - masum hareketleri bile eski anilarimi tetikliyor
  - ailem bende derin yaralar bıraktı
  - yıllar önce biten toksik ilişkinin izini nasıl silerim
  - aci gecmisi surekli aramiza giriyor
  - yüksek ses duyunca çocukluğuma dönüyorum
  - karımın çocukluğu hala peşinde
  - onceki iliskimin travmasini bu iliskiye tasiyorum
  - küçükken olanlarla hiç yüzleşmedim
  - travma tepkilerini anlamakta zorlanıyorum
  - annemin bizi birakmasinin yarasi kapanmadi
  - nişanlım travmamı bilmiyor
  reflections:
  - Eski bir yaranın sevdiğin insanı hâlâ acıttığını görmek zor.
  - Bir tepkinin senin yanında ortaya çıkması, seninle ilgili olduğunu göstermez.
  - Terapisti olmak zorunda kalmadan da yanında durabilirsin.
  - Göremediğin yaralara dokunmamaya çalışmak özen ister.
  - Onun yaşadıkları önemli, senin bugün ne hissettiğin de öyle.
  questions:
  - text: Bu, konuşabildiği bir konu mu?
    quick_replies:
    - text: Biraz
      cues: [partly]
      act: affirm
      response: Sana az da olsa anlatması gerçek bir güven işareti.
    - text: Neredeyse hiç
      cues: [withdrawal]
      act: deny
      response: Onun için güvenli biri olman için hikâyeyi bilmen gerekmiyor.
  - text: Neyin tetiklediğini fark ettin mi?
    quick_replies:
    - text: Bazılarını biliyorum
      cues: [affirmation]
      act: affirm
      response: Bunları bilmek, tepkisini üstüne alınmamanı kolaylaştırır.
    - text: Kestirmek zor
      cues: [anything]
      act: deny
      response: Bu ikiniz için de sarsıcı. Geleceğini o da bilmiyor olabilir.
  - text: O anlarda genelde ne yapıyorsun?
    quick_replies:
    - text: Sakinleştirmeye çalışıyorum
      cues: [reassure]
      response: Bu sevgi dolu. Neyin iyi geldiğini sakin bir günde sormaya değer.
    - text: Yalnız bırakıyorum
      cues: [limits]
      response: Alan tanımak, yakında olduğunu bildiğinde daha iyi gelir.
  - text: Bu konuda senden başka bir desteği var mı?
    quick_replies:
    - text: Evet, var
      cues: [support]
      act: affirm
      response: İyi. O zaman terapisti değil, sevgilisi olabilirsin.
    - text: Şu an yok
      cues: [nobody]
      act: deny
      response: Üzerinde çok yük var. Zorlamadan destek almasını önerebilirsin.
  - text: Bu durum seni nasıl etkiliyor?
    quick_replies:
    - text: Genelde iyiyim
      cues: [fine]
      response: Buna sevindim. Arada kendini yoklamayı sürdür.
    - text: Hep dikkat ediyorum
      cues: [anxious]
      response: Sürekli dikkat etmek yorar; senin ihtiyaçlarının da burada yeri var.
  steps:
  - Sakin bir günde, geçmiş canlandığında neyin iyi gelip neyin gelmediğini sor. Bunun için hikâyeyi bilmen gerekmez.
  - Zor bir anda yavaşla, sesini yumuşat ve dokunmadan önce sor. Konuşmayı sonraya bırak.
  - Travma alanında çalışan bir terapistin iyi gelebileceğini bir kez söyle, birlikte aramayı öner. Zamanını o seçsin.
  - Ona ait ayrıntıları paylaşmadan kendine de bir destek bul.
  scripts:
  - İstediğinden fazlasını anlatmak zorunda değilsin.
  - O anlar geldiğinde yanında mı olayım, biraz alan mı bırakayım?
  - Bunun acı bir yerden geldiğini biliyorum; ikimize de iyi gelecek bir yol bulalım istiyorum.
  explanation: Acı bir deneyimden sonra beden, ona benzeyen her şeye hızla tepki vermeyi öğrenir. Bu alarm güvenli bir ilişkide de, düşünmeye fırsat kalmadan çalabilir.
  normality: Evet, eski yaralar yakın ilişkilerde sık sık yüzeye çıkar; bazen tam da her şey yoluna girmişken. Zamanla ve doğru destekle hafifleyebilir.
  role_question:
    text: Ağır gelen senin geçmişin mi, onunki mi?
    self_reply: Benim geçmişim
    partner_reply: Onun geçmişi
    self_pattern: travmam|travmalarim|cocuklugum|yasadiklarim|yasadim|iliskimde|tetikleniyorum|buyudum|gecmisim
    partner_pattern: travmasi|travmalari\b|cocuklugu(nda)?\b|yasadiklari\b|yasamis|iliskisinde|buyumus
  self_role:
    reflections:
    - Eski yaralar bugüne habersiz çıkıp gelebiliyor.
    - Bugün seni zorlayan tepkiler bir zamanlar seni ayakta tutmuş olabilir.
    - Ciddiye alınması için yaşadıklarını anlatmak zorunda değilsin.
    - Hâlâ etkileniyor olman seni eksik ya da sevilmesi zor biri yapmaz.
    questions:
    - text: Bugün kendini en çok nasıl gösteriyor?
      quick_replies:
      - text: Çok kaygılanıyorum
        cues: [anxious]
        response: Bu, işini fazla iyi yapan eski bir alarm.
      - text: İçime kapanıyorum
        cues: [withdrawal]
        response: İçine kapanmak bir zamanlar yapabileceğin en güvenli şey olmuş olabilir.
    - text: Şu anki hayatında kendini güvende hissediyor musun?
      quick_replies:
      - text: Evet, güvendeyim
        act: affirm
        response: Buna sevindim. Bedenin buna inanması uzun sürebiliyor.
      - text: Her zaman değil
        act: deny
        response: İyi ki söyledin.
        risk: abuse
    - text: Yakınlarından bunu biraz olsun bilen var mı?
      quick_replies:
      - text: Evet, var
        cues: [support]
        act: affirm
        response: Bu cesaret ister; birazı da yeter.
      - text: Kimse bilmiyor
        cues: [nobody]
        act: deny
        response: Tek başına taşımak için ağır. Anlatıp anlatmamak tamamen sana kalmış.
    - text: Bugüne dönmene ne yardım ediyor?
      quick_replies:
      - text: Birinin yanımda olması
        cues: [touch]
        response: Bunu istemek kolay; çoğu insan da bunu bilmekten memnun olur.
      - text: Biraz sessizlik
        cues: [withdrawal]
        response: O zaman sessizlik istemek kendine bakmaktır; bunu önceden söylemek iyi olur.
    steps:
    - Geçmiş üstüne geldiğinde ayaklarını yere bastır ve gördüğün beş şeyi say. Nerede ve hangi günde olduğunu kendine hatırlat.
    - Yakın olduğun birine seni tetikleyen bir şeyi ve iyi gelen bir şeyi söyle. Hikâyeyi anlatman gerekmez.
    - Travma alanında çalışan bir terapistle ilk görüşmeyi düşün. Hızı da neyi anlatacağını da sen belirlersin.
    scripts:
    - Eski bir şey canlandı, toparlanmak için birkaç dakikaya ihtiyacım var.
    - Geçmişimde anlatmaya hazır olmadığım şeyler var ama neyin iyi geldiğini söyleyebilirim.
