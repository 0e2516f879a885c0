id: lying_secrets
quiz_slugs:
- trust
- loyalty
trait_tags:
- candor
- privacy
- reliability

en:
  name: Lies and secrets
  keywords:
  - lie
  - lies
  - lied
  - lying
  - liar
  - secret
  - secrets
  - hid
  - hiding things
  - dishonest
  - honest
  - truth
  - kept from me
  - caught in a lie
  - behind my back
  - deceive
  examples:
  - he lied to me
  - keeping secrets
  - I lied
  - she's a compulsive liar
  - my husband lies about little things for no reason
  - I found out my wife has been hiding debt from me
  - caught my boyfriend in another lie
  - my gf lied about her age
  - my fiancé never told me he has a child
  - I've been keeping a secret and need to come clean
  - he only admits the truth when I have proof
  - she leaves things out and says that isn't lying
  - my partner pretended to go to work after being fired
  - his story changes every time
  - I told a white lie and it snowballed
  - he said he'd quit smoking but does it in secret
  - she hides things so I won't get upset
  - why can't he just be honest with me
  - I discovered a secret bank account
  - he lied about where he was last night
  - how do I tell my wife the truth after so long
  - my girlfriend makes up stories
  - I keep lying to my boyfriend to avoid conflict
  - everyone knew except me, he covered it up
  - I feel deceived, what else is she hiding
  - he lied to my face
  - dishonesty is ruining our marriage
  - my boyfriend keeps lying to me
  - my wife is hiding something from me
  - I caught my husband in a lie
  - why does she lie about everything
  - he's not honest with me
  - I lied to my girlfriend and she found out
  - my fiancée kept a big secret
  - he went behind my back and hid it
  - I can't stand the lies any more
  - she never tells the whole truth
  - I've been hiding something from my husband
  - he lied about his job
  - should I tell her the truth
  - he denies things I know are true
  - I found out she's been lying for months
  - how do I stop lying to my partner
  - My boyfriend lies about tiny things, like what he had for lunch or whether he posted a letter. When I catch him he says he didn't want a fuss. I don't think he is cheating but I never know what is true.
  - I have just learned that my husband was married before and never told me. We have been together for eight years. He says it was brief and didn't matter, but I can't get over the fact that he concealed it.
  - When we met I told my girlfriend I had finished university, and I never did. It has been three years and the lie has grown. I feel sick whenever it comes up. How do I confess without losing her?
  - My wife secretly lent a large sum to her sister and then lied when I asked about it, even inventing a repair bill. The money bothers me less than the deception. She only owned up when I showed her the statement.
  - My fiancé is very secretive and tells half truths. I find things out from his friends weeks later, and he says I never asked. I have told him honesty is the most important thing to me and it keeps happening.
  - My boyfriend lies about everything, even small stuff, and denies it when he's caught. Why does he do it?
  - I discovered my wife has been hiding something big from me for years. I don't know what's true any more.
  - I lied about my age when we met and now it's serious. How do I come clean?
  - My husband lies about small things all the time, even when the truth would be fine. Now I doubt everything. Why does he do it?
  - I just learned that my fiancée has a child and a previous marriage she never mentioned. What else has she kept from me?
  - I lied to my boyfriend about my age and my past when we met. The guilt is awful. How do I come clean?
  reflections:
  - Being kept from the truth can hurt more than the truth itself.
  - One hidden thing can leave you wondering about others.
  - It’s disorienting to be unsure what to believe from someone so close.
  - Wanting a straight answer is a reasonable thing to want.
  - Even a small untruth can take away the ease of simply believing someone.
  questions:
  - text: Is this one thing, or something that keeps happening?
    quick_replies:
    - text: One thing
      cues: [once]
      response: Even one can make you wonder what else there is.
    - text: It keeps happening
      cues: [often]
      response: Then it’s the pattern that needs talking about, more than the latest one.
  - text: How did it come to light?
    quick_replies:
    - text: They told me
      cues: [was_told]
      response: Coming forward counts for something, even late.
    - text: I found out myself
      cues: [evidence]
      response: That leaves you wondering whether you’d ever have been told.
  - text: How do they respond when you raise it?
    quick_replies:
    - text: They own it
      cues: [sorry]
      response: That’s the starting point for repair.
    - text: They play it down
      cues: [defensive]
      response: Then you’re left defending your right to be upset.
  - text: Which bothers you more?
    quick_replies:
    - text: What was hidden
      response: Then that needs its own conversation, apart from the secrecy.
    - text: That it was hidden
      cues: [lies]
      response: Say exactly that, or you’ll end up debating how big the thing was.
  - text: What would help you believe them again?
    quick_replies:
    - text: The whole story
      cues: [lies]
      response: All at once is far kinder than in instalments.
    - text: Time and consistency
      cues: [change]
      response: That’s how trust really returns, and it can’t be hurried.
  steps:
  - Say plainly what you know, without setting a test. Then give them one calm chance to tell you the rest.
  - Ask what they thought would happen if they told you the truth. You can understand the answer without excusing the lie.
  - Agree on what’s private and what must be shared. Anything that affects you both belongs in the second group.
  - Over the next month, notice whether they tell you awkward things unprompted. That says more than a promise does.
  scripts:
  - I can cope with a hard truth better than with finding out later.
  - If there’s more, please tell me all of it now.
  - I want to believe you again, and I need your help to get there.
  explanation: People often lie to dodge shame, conflict or disappointing someone, and then lie again to cover it. The reason is worth understanding, though the choice is still theirs.
  normality: Small social fibs are common. Repeated lies, or secrets that affect your life, are a fair thing to be upset about.
  role_question:
    text: So I understand, who hasn’t been fully honest?
    self_reply: It was me
    partner_reply: It was my partner
    self_pattern: (i|ive|im) (have |been |keep |kept )?(lied|lie|lying|hid|hiding|a secret|keeping)|my (lie|secret)
    partner_pattern: (they|theyre|partner) (\w+ ){0,2}(lied|lies|lying|liar|hid|kept|keeps)|l(ied|ies|ying) to me|from me|caught them
  self_role:
    reflections:
    - Holding something back takes more energy than it seems to from outside.
    - Admitting it here is a first bit of honesty.
    - The longer something goes unsaid, the harder the opening sentence gets.
    - You can regret a lie and still understand what you were afraid of.
    questions:
    - text: Does your partner know the truth now?
      quick_replies:
      - text: Yes, they do
        cues: [spoke_up]
        act: affirm
        response: Then make sure there’s nothing left to come out later.
      - text: Not yet
        cues: [kept_quiet]
        act: deny
        response: Hearing it from you will hurt less than finding it.
    - text: Was it one thing, or has it become a habit?
      quick_replies:
      - text: One thing
        cues: [once]
        response: Then one honest conversation can cover it.
      - text: More of a habit
        cues: [often]
        response: Habits like that usually start as self-protection, and they can be unlearned.
    - text: What were you trying to avoid?
      quick_replies:
      - text: An argument
        cues: [tense]
        response: It usually only postpones the argument, with interest.
      - text: Disappointing them
        cues: [hurt, guilt]
        response: So it came from caring what they think, and ended up costing closeness.
    - text: What would being honest give you back?
      quick_replies:
      - text: Peace of mind
        cues: [security]
        response: Not having to keep track is a real relief.
      - text: Feeling close again
        response: It’s hard to feel loved while part of you is hidden.
    steps:
    - Write the truth in three plain sentences, with no excuses. Tell all of it at once, at a time when neither of you has to rush off.
    - Let them be upset and ask questions. Save your reasons until they want to hear them.
    - If an untruth slips out, correct it the same day, however small it is.
    scripts:
    - I wasn’t honest with you about something, and I want to put that right.
    - I was afraid to tell you, but you had a right to know, and I’m sorry.

tr:
  name: Yalanlar ve sırlar
  keywords:
  - yalan
  - yalan söylüyor
  - yalancı
  - saklıyor
  - saklamış
  - gizlemiş
  - sır
  - gizli
  - dürüst değil
  - yalanını yakaladım
  - gerçeği
  - kandırdı
  - arkamdan iş
  examples:
  - bana yalan söyledi
  - surekli yalan soyluyor
  - yalan söyledim
  - benden bir şey saklıyor
  - kocam en ufak şeyde bile yalan atıyor
  - karımın benden gizli borcu varmış
  - sevgilimin yine yalanini yakaladim
  - kız arkadaşım yaşını yanlış söylemiş
  - nişanlım daha önce evlendiğini benden gizlemiş
  - bi sirrim var artik itiraf etmem lazim
  - kanıt göstermeden doğruyu söylemiyor
  - eksik anlatıyor sonra sormadın ki diyor
  - isten cikarilmis aylarca ise gidiyorum demis
  - anlattığı hikaye her seferinde değişiyor
  - küçük bi yalan söyledim büyüdükçe büyüdü
  - sigarayi biraktim dedi gizli gizli iciyormus
  - üzülmeyeyim diye saklıyormuş
  - neden bana dürüst olamıyor
  - gizli banka hesabi cikti
  - evdeyim dedi meğer arkadaşlarıyla maçtaymış
  - bunca zaman sonra eşime gerçeği nasıl söylerim
  - manitam ayakustu kirk yalan uyduruyo
  - kavga çıkmasın diye sevgilime yalan söylüyorum
  - herkes biliyormuş bi ben bilmiyormuşum
  - kandirilmis hissediyorum daha neler sakliyor
  - gözümün içine baka baka yalan söyledi
  - yalancı biriyle nasıl yaşanır
  - universite mezunuyum demisti yalanmis
  - arkamdan iş çevirmiş benden habersiz
  - eşimden bir şey gizliyorum içim içimi yiyor
  - erkek arkadasim beni ayakta uyutmus her sey yalan
  - beyaz yalan diyor ama bıktım
  - sır saklıyor her şeyi sonradan öğreniyorum
  - sevgilim bana sürekli yalan söylüyor
  - karım benden bir şeyler gizliyor
  - kocamin yalanini yakaladim
  - neden her konuda yalan söylüyor
  - bana karşı dürüst değil
  - kiz arkadasima yalan soyledim ogrendi
  - nişanlım büyük bir sır saklamış
  - benden habersiz yapıp gizlemiş
  - yalanlarina dayanamiyorum
  - gerçeğin tamamını asla anlatmıyor
  - kocamdan sakladığım bir şey var
  - isi hakkinda yalan soylemis
  - ona doğruyu söylemeli miyim
  - bildiğim şeyi bile inkar ediyor
  - manitam aylardir beni kandiriyomus
  - yalan söylemeyi nasıl bırakırım
  reflections:
  - Bazen gerçeğin saklanması, gerçeğin kendisinden daha çok acıtır.
  - Saklanan tek bir şey bile “başka ne var” diye düşündürür.
  - Bu kadar yakınındaki birinin hangi sözüne inanacağını bilememek sarsıcı.
  - Dürüst bir yanıt beklemen çok doğal.
  - Küçük bir yalan bile düşünmeden inanmanın rahatlığını götürebiliyor.
  questions:
  - text: Bu tek bir olay mı, yoksa tekrarlıyor mu?
    quick_replies:
    - text: Tek bir olay
      cues: [once]
      response: Tek bir tanesi bile insana başka ne var diye düşündürür.
    - text: Tekrarlıyor
      cues: [often]
      response: O zaman konuşulması gereken sonuncusu değil, tekrarın kendisi.
  - text: Nasıl ortaya çıktı?
    quick_replies:
    - text: Kendisi söyledi
      cues: [was_told]
      response: Geç de olsa kendisinin söylemesi bir şeydir.
    - text: Ben öğrendim
      cues: [evidence]
      response: İnsan, öğrenmesem hiç söyler miydi diye düşünüyor.
  - text: Konuyu açınca nasıl karşılıyor?
    quick_replies:
    - text: Kabul ediyor
      cues: [sorry]
      response: Onarım buradan başlar.
    - text: Önemsiz gösteriyor
      cues: [defensive]
      response: O zaman bir de üzülme hakkını savunmak zorunda kalıyorsun.
  - text: Sana hangisi daha çok dokunuyor?
    quick_replies:
    - text: Sakladığı şey
      response: O zaman o konu, saklanmasından ayrı olarak konuşulmalı.
    - text: Saklamış olması
      cues: [lies]
      response: Aynen bunu söyle; yoksa konunun büyüklüğünü tartışırken bulursunuz kendinizi.
  - text: Ona yeniden inanmana ne yardım ederdi?
    quick_replies:
    - text: Her şeyi anlatması
      cues: [lies]
      response: Hepsini bir kerede duymak, parça parça öğrenmekten çok daha iyi.
    - text: Zaman ve tutarlılık
      cues: [change]
      response: Güven gerçekten böyle geri gelir; aceleye de gelmez.
  steps:
  - Onu sınamadan, bildiğini açıkça söyle. Sonra gerisini anlatması için sakin bir fırsat ver.
  - Doğruyu söylese ne olacağını sandığını sor. Yanıtını anlaman, yalanı hoş görmen demek değil.
  - Neyin kişisel kalabileceğini, neyin mutlaka paylaşılacağını konuşun. İkinizi de etkileyen her şey ikinci gruba girer.
  - Önümüzdeki ay, söylemesi zor şeyleri kendiliğinden anlatıp anlatmadığına bak. Bu, verilen sözden daha çok şey söyler.
  scripts:
  - Acı bir gerçeği duymak, sonradan öğrenmekten daha kolay benim için.
  - Dahası varsa lütfen hepsini şimdi anlat.
  - Sana yeniden inanmak istiyorum, bunun için yardımına ihtiyacım var.
  explanation: İnsan çoğu zaman utançtan, kavgadan ya da hayal kırıklığı yaratmaktan kaçmak için yalan söyler, sonra onu örtmek için yenisini ekler. Nedenini anlamak işe yarar ama seçim yine onundur.
  normality: Küçük nezaket yalanları yaygındır. Tekrarlayan yalanlara ya da hayatını etkileyen sırlara üzülmen ise çok yerinde.
  role_question:
    text: Doğru anlayayım, gerçeği saklayan hanginiz?
    self_reply: Ben sakladım
    partner_reply: O sakladı
    self_pattern: soyledim|soyluyorum|sakladim|sakliyorum|gizledim|sirrim|yalanim
    partner_pattern: (soyledi|soyluyor|soylemis|sakliyor|saklamis|gizlemis|kandirdi|yalanci|yalanini)\b|benden
  self_role:
    reflections:
    - Bir şeyi saklamak, dışarıdan göründüğünden çok daha yorucudur.
    - Bunu burada söylemen dürüstlüğe doğru bir ilk adım.
    - Söylenmeyen şey bekledikçe ilk cümleyi kurmak zorlaşır.
    - Hem pişman olup hem de o an neden çekindiğini anlayabilirsin.
    questions:
    - text: Şu an gerçeği biliyor mu?
      quick_replies:
      - text: Evet, biliyor
        cues: [spoke_up]
        act: affirm
        response: O zaman sonradan ortaya çıkacak bir şey kalmadığından emin ol.
      - text: Henüz bilmiyor
        cues: [kept_quiet]
        act: deny
        response: Senden duyması, kendi bulmasından daha az acıtır.
    - text: Tek bir konu muydu, alışkanlığa mı dönüştü?
      quick_replies:
      - text: Tek bir konu
        cues: [once]
        response: O zaman tek bir dürüst konuşma yetebilir.
      - text: Alışkanlık oldu
        cues: [often]
        response: Böyle alışkanlıklar genelde kendini korumak için başlar ve bırakılabilir.
    - text: Neyden kaçınmaya çalışıyordun?
      quick_replies:
      - text: Tartışmadan
        cues: [tense]
        response: Bu genelde tartışmayı yalnızca erteler, üstelik büyüterek.
      - text: Onu üzmekten
        cues: [hurt, guilt]
        response: Demek onu önemsediğin için başladı ama yakınlığınıza mal oldu.
    - text: Dürüst olmak sana neyi geri verirdi?
      quick_replies:
      - text: İç huzurumu
        cues: [security]
        response: Neyi söylediğini takip etmek zorunda kalmamak büyük rahatlık.
      - text: Yakınlığımızı
        response: Bir yanın saklıyken sevildiğini hissetmek zor.
    steps:
    - Gerçeği bahanesiz, üç sade cümleyle yaz. Acelenizin olmadığı bir anda hepsini tek seferde anlat.
    - Üzülmesine ve soru sormasına izin ver. Nedenlerini, o duymak isteyene kadar beklet.
    - Ağzından doğru olmayan bir şey çıkarsa, ne kadar küçük olursa olsun aynı gün düzelt.
    scripts:
    - Bir konuda sana dürüst davranmadım ve bunu düzeltmek istiyorum.
    - Söylemeye çekindim ama bilmeye hakkın vardı, özür dilerim.
