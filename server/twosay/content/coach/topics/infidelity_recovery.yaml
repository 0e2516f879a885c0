id: infidelity_recovery
quiz_slugs:
- trust
- loyalty
trait_tags:
- forgiveness
- candor
- reassurance

en:
  name: After cheating
  keywords:
  - cheated
  - cheated on me
  - affair
  - unfaithful
  - infidelity
  - slept with someone else
  - betrayal
  - caught them cheating
  - after the affair
  - one night stand
  - kissed someone else
  - mistress
  - i cheated
  - trust after cheating
  examples:
  - he cheated on me
  - I cheated
  - her affair
  - I was unfaithful
  - my husband had an affair and I can't get past it
  - my wife admitted she slept with a coworker
  - I caught my boyfriend in bed with another woman
  - can a relationship survive infidelity
  - my gf kissed another guy and confessed
  - I had a drunken one night stand and the guilt is awful
  - my fiancé was sexting someone for months and owned up
  - how do I trust him again after he cheated
  - I keep picturing the two of them together
  - I cheated on my wife and want to earn her trust back
  - should I confess that I slept with someone else
  - he ended it with his mistress but I'm still furious
  - I keep comparing myself to the other woman
  - she's cheated twice and swears it won't happen again
  - we're trying to rebuild after the betrayal
  - I want every detail about the affair and he won't give them
  - she still works with her affair partner
  - he got another girl pregnant while we were together
  - I forgave the cheating but I still get triggered
  - just found out my partner has been seeing someone for a year
  - my boyfriend found out about my fling
  - being cheated on has destroyed my confidence
  - he confessed to paying escorts on work trips
  - my husband cheated on me and I don't know how to forgive him
  - I found out my girlfriend cheated
  - my wife had an affair, can we save our marriage
  - I cheated on my boyfriend and I regret it
  - he has cheated multiple times and I keep staying
  - how do I get over being cheated on
  - she slept with my best friend
  - I can't stop bringing up his affair
  - my fiancée cheated and I can't look at her the same
  - I'm having an affair and want to end it
  - he was unfaithful years ago and it still hurts
  - should I stay after she cheated
  - I had an affair and my husband knows
  - my partner betrayed me with another man
  - we both cheated and want a fresh start
  - I caught him cheating and he says it meant nothing
  - Six months ago I discovered that my husband of fifteen years had been having an affair with a woman from his office. He has ended it and says he is sorry. I want to save our marriage but I can't stop thinking about it.
  - I made the worst mistake of my life and slept with someone at a conference. I told my girlfriend straight away. She has decided to stay but she is in so much pain. What can I do to repair the damage?
  - My wife had an emotional affair that turned physical last summer. We have two kids and agreed to work on things. She thinks I should be over it by now, but some days it feels like I only just found out.
  - My boyfriend cheated on me several times while I was pregnant with our daughter. I took him back and he has been faithful since, as far as I know. I still feel betrayed and angry. Will I ever heal?
  - A woman contacted me last week with proof that she has been sleeping with my fiancé. When I confronted him he admitted everything and begged for another chance. I am in shock and I don't know how couples come back from this.
  - My husband had an affair two years ago. We stayed together but I am still angry and bring it up constantly. How do I get past it?
  - I found out she has been seeing another man for months. She says it's over and wants to fix our marriage. Can I ever trust her again?
  - He has cheated several times and I keep forgiving him. Will he ever be faithful?
  - I was unfaithful once and my wife found out. How do I show her it will never happen again?
  - I caught him sexting other women. He says it doesn't count as cheating but I feel betrayed.
  - My boyfriend got another girl pregnant while we were together. I still love him. How do I deal with this?
  - Since the affair I compare myself to the other woman all the time. How do I stop the images?
  - He cheated while I was pregnant and I can't forgive him. Can a marriage survive that?
  - My husband had an affair three years ago. We stayed together, but I still picture them and get angry out of nowhere. How do I trust him again?
  - I found out that my boyfriend was sleeping with another woman while I was pregnant. He begs for another chance. Can we get past this?
  - I was unfaithful to my wife once, on a work trip, and confessed. She can't look at me. How do I earn back her trust?
  - My girlfriend admitted to months of sexting with another man. She says it never got physical. I want to forgive her but the betrayal is all I think about.
  - He has cheated on me several times and always swears it is the last. I love him and we have children. How do I heal from this?
  - I caught my wife with my friend. She has ended it and we are in the same house, trying. Will the hurt ever go?
  - We both cheated at different times and now neither believes the other. Can a marriage recover from infidelity?
  reflections:
  - Being cheated on can shake your picture of the past as well as the future.
  - Love and anger can sit side by side after something like this.
  - Whatever else was going on between you, their choice wasn’t your doing.
  - You don’t have to know yet what this means for the relationship.
  - A hurt like this tends to come in waves, often without warning.
  questions:
  - text: When did you find out?
    quick_replies:
    - text: Very recently
      cues: [recent]
      response: Then you may still be in shock. No big decision has to be made this week.
    - text: Some time ago
      cues: [long_ago]
      response: It’s normal for it to still hurt. This doesn’t heal on a schedule.
  - text: How have they been since it came out?
    quick_replies:
    - text: Truly sorry
      cues: [sorry]
      response: Remorse makes repair possible. It doesn’t oblige you to anything.
    - text: Defensive
      cues: [defensive]
      response: That makes it much harder. Healing needs them to own it without excuses.
  - text: As far as you know, has it completely ended?
    quick_replies:
    - text: Yes, it has
      cues: [over]
      act: affirm
      response: That’s the ground anything else would have to stand on.
    - text: I can’t be sure
      cues: [unsure, in_contact]
      act: deny
      response: It’s hard to heal from something you can’t be sure is over.
  - text: Which part hurts most right now?
    quick_replies:
    - text: That it happened
      cues: [the_act]
      response: That was their choice, and it isn’t a measure of you.
    - text: Being deceived
      cues: [lies]
      response: The lying often goes deepest, because it makes you doubt your own memory.
  - text: If nobody were rushing you, what would you want?
    quick_replies:
    - text: To try to rebuild
      cues: [repair]
      response: Wanting that isn’t weakness, and you can change your mind along the way.
    - text: Time to think
      cues: [unsure]
      response: You can have that. Not deciding yet is a real choice.
  steps:
  - Give yourself a few weeks in which you don’t have to decide anything. Tell one steady person who won’t push you either way.
  - Write down your questions and wait a day. Ask the ones that would help you understand, and think twice about details you can’t unhear.
  - Name three things you’d need to see from them to feel steadier. Watch what they do with those over the next month.
  - Agree on a regular half hour to talk about it, away from bedtime. If those talks keep stalling, a couples counsellor can help.
  scripts:
  - I don’t know yet what I want, and I need you not to hurry me.
  - If there’s anything I still don’t know, I need to hear it from you now.
  - When the hurt comes back, I need you to stay and listen without defending yourself.
  explanation: People cheat for many reasons, and none makes it the other person’s fault. Your mind replays it because it’s trying to make sense of a story that suddenly changed.
  normality: Shock, anger, numbness and changing your mind daily are all common after cheating. Some couples rebuild and some part, and neither choice is weak.
  role_question:
    text: So I respond to the right thing, who was unfaithful?
    self_reply: It was me
    partner_reply: It was my partner
    self_pattern: (i|ive) (have )?(cheated|had an affair|slept with|kissed|was unfaithful|been cheating)|my affair
    partner_pattern: (they|partner) (\w+ ){0,2}(cheated|cheating|affair|slept with|kissed|unfaithful)|cheat\w+ on me|(was|been|got) cheated|them (affair|cheating)|caught (them|my)
  self_role:
    reflections:
    - It takes something to say that plainly.
    - You can take full responsibility without deciding this is all you are.
    - Facing the effect of your own choice on someone close is heavy.
    - What happened can’t be undone, but what you do next is still open.
    questions:
    - text: Does your partner know?
      quick_replies:
      - text: Yes, they know
        cues: [spoke_up]
        act: affirm
        response: Then what counts now is staying steady while they hurt.
      - text: Not yet
        cues: [kept_quiet]
        act: deny
        response: That’s a heavy thing to hold, and finding out another way usually hurts more.
    - text: Has it completely ended with the other person?
      quick_replies:
      - text: Yes, completely
        cues: [over]
        act: affirm
        response: That’s the necessary first step.
      - text: Not entirely
        cues: [in_contact]
        act: deny
        response: Then that comes first. Nothing can mend while it’s still open.
    - text: Looking back, what were you reaching for?
      quick_replies:
      - text: Feeling wanted
        cues: [wanted]
        response: That’s worth understanding, as an explanation and not an excuse.
      - text: An escape
        cues: [tired]
        response: Then whatever you were escaping is still there to be faced.
    - text: Setting guilt aside, what do you want now?
      quick_replies:
      - text: To repair things
        cues: [repair]
        response: Then it will be at their pace, through many small proofs.
      - text: I’m still working it out
        cues: [unsure]
        act: unsure
        response: Be honest about that, and promise only what you’re sure of.
    steps:
    - Write an honest account of what happened with no sentence that blames your partner. Truth that comes out in pieces tends to hurt afresh each time.
    - If you want to repair things, end the other involvement clearly. If there was any sexual health risk, get tested and make sure your partner can too.
    - When it’s in the open, ask what would help them feel steadier. Keep to what you agree without asking when they’ll be over it.
    scripts:
    - I broke your trust, and that was my choice and not your fault.
    - I’ll answer your questions honestly, and I won’t rush you to forgive me.

tr:
  name: Aldatma sonrası
  keywords:
  - aldattı
  - aldatıldım
  - aldattım
  - ihanet
  - aldatmış
  - yakaladım
  - başkasıyla yatmış
  - aldatma sonrası
  - itiraf etti
  - boynuz
  - kaçamak
  - metres
  - aldattığını öğrendim
  - sadakatsizlik
  examples:
  - aldatıldım
  - beni aldatti
  - eşimi aldattım
  - ihanete uğradım
  - kocamın başka bir kadınla ilişkisi varmış itiraf etti
  - karim is arkadasiyla beni aldatmis
  - sevgilimi başkasıyla yakaladım gözümle gördüm
  - aldatmadan sonra ilişki düzelir mi
  - kız arkadaşım başka çocukla öpüşmüş kendisi söyledi
  - sarhosken tek gecelik bisey yasadim vicdan azabi cekiyorum
  - nişanlım aylarca ikimizi birden idare etmiş
  - aldatan birine tekrar nasıl güvenilir
  - ikisini birlikte hayal etmekten kafayı yicem
  - karımı aldattım çok pişmanım nasıl telafi ederim
  - baskasiyla yattigimi itiraf etmeli miyim
  - metresinden ayrıldı ama öfkem geçmiyor
  - kendimi sürekli beni aldattığı kadınla kıyaslıyorum
  - ikinci kez aldatti yine yemin ediyo
  - ihanetten sonra evliliğimizi toparlamaya çalışıyoruz
  - boynuzu yedik iyi mi
  - beni aldattığı adamla hala aynı yerde çalışıyor
  - hamileyken aldatildim sindiremiyorum
  - aldatmasını affettim ama unutamıyorum
  - eşimin iki yıldır sevgilisi varmış yeni öğrendim
  - manitam kaçamağımı öğrendi
  - bir kere aldatan yine aldatir mi
  - en yakın arkadaşımla aldatmış beni
  - erkek arkadaşım başka kızla birlikte olmuş kabul etti
  - kocami aldattim yuzune bakamiyorum
  - yasak ilişkisi ortaya çıktı dünyam başıma yıkıldı
  - sadakatsizliğini hazmedemiyorum her gün yüzüne vuruyorum
  - sevgilimi aldattım kendimden utanıyom
  - ihanetin acisi gecmiyor aylar oldu
  - kocam beni aldattı nasıl affederim
  - sevgilimin aldattığını öğrendim
  - karim aldatti evliligimiz kurtulur mu
  - erkek arkadaşımı aldattım pişmanım
  - defalarca aldattı hala yanındayım
  - aldatilmayi nasil atlatirim
  - başkasıyla yatmış kendi ağzıyla söyledi
  - ihanetini aklımdan çıkaramıyorum
  - nisanlim aldatti ona eskisi gibi bakamiyorum
  - evliyim ve gizli bir ilişkim var bitirmek istiyorum
  - yıllar önce aldatmıştı acısı hala taze
  - aldatan es affedilir mi
  - aldattığımı eşim öğrendi
  - manitam beni boynuzlamış
  - ikimiz de aldattik sifirdan baslamak istiyoruz
  - aldatırken yakaladım bi anlık hataydı diyor
  reflections:
  - Aldatılmak yalnızca geleceği değil, geçmişe bakışını da sarsabiliyor.
  - Böyle bir şeyden sonra sevgiyle öfke yan yana durabilir.
  - Aranızda ne yaşanmış olursa olsun, bu seçimi sen yapmadın.
  - İlişkinin ne olacağını hemen bilmek zorunda değilsin.
  - Böyle bir acı dalga dalga, çoğu zaman da habersiz gelir.
  questions:
  - text: Ne zaman öğrendin?
    quick_replies:
    - text: Daha çok yeni
      cues: [recent]
      response: O zaman hâlâ şokta olabilirsin. Bu hafta büyük bir karar vermen gerekmiyor.
    - text: Bir süre oldu
      cues: [long_ago]
      response: Hâlâ acıması normal. Bu, takvime göre iyileşmiyor.
  - text: Ortaya çıktığından beri nasıl davranıyor?
    quick_replies:
    - text: Gerçekten pişman
      cues: [sorry]
      response: Pişmanlık onarımı mümkün kılar ama seni hiçbir şeye mecbur etmez.
    - text: Kendini savunuyor
      cues: [defensive]
      response: Bu işi çok zorlaştırır. İyileşmek için bahanesiz sahiplenmesi gerekir.
  - text: Bildiğin kadarıyla o kişiyle tamamen bitti mi?
    quick_replies:
    - text: Evet, bitti
      cues: [over]
      act: affirm
      response: Başka her şey ancak bu zeminin üstüne kurulabilir.
    - text: Emin olamıyorum
      cues: [unsure, in_contact]
      act: deny
      response: Bittiğinden emin olamadığın bir şeyin yarası zor kapanır.
  - text: Şu an canını en çok hangisi yakıyor?
    quick_replies:
    - text: Bunu yapmış olması
      cues: [the_act]
      response: Bu onun seçimiydi; senin değerinin ölçüsü değil.
    - text: Kandırılmış olmak
      cues: [lies]
      response: En derine çoğu zaman yalan işler; çünkü insanı kendi anılarından şüphe ettirir.
  - text: Kimse seni acele ettirmese ne isterdin?
    quick_replies:
    - text: Yeniden denemek
      cues: [repair]
      response: Bunu istemek zayıflık değil; yolda fikrini de değiştirebilirsin.
    - text: Düşünmek için zaman
      cues: [unsure]
      response: Bu senin hakkın. Şimdilik karar vermemek de bir karar.
  steps:
  - Kendine hiçbir karar vermek zorunda olmadığın birkaç hafta tanı. Olanları, seni bir yöne itmeyecek birine anlat.
  - Sorularını yaz ve bir gün beklet. Anlamana yardım edecek olanları sor; aklından çıkmayacak ayrıntılar için iki kez düşün.
  - Biraz olsun rahatlamak için ondan görmen gereken üç şeyi söyle. Bir ay boyunca ne yaptığına bak.
  - Bu konuyu konuşmak için uyku saatinden uzak, düzenli bir yarım saat belirleyin. Hep tıkanıyorsanız bir çift terapisti yardımcı olabilir.
  scripts:
  - Ne istediğimi henüz bilmiyorum, lütfen beni acele ettirme.
  - Bilmediğim başka bir şey varsa şimdi ve senden duymak istiyorum.
  - Acım tazelendiğinde kendini savunmadan beni dinlemene ihtiyacım var.
  explanation: Aldatmanın pek çok nedeni olabilir ama hiçbiri suçu aldatılana yüklemez. Zihnin, bir anda değişen hikâyeyi anlamaya çalıştığı için olanları başa sarıp durur.
  normality: Şok, öfke, hissizlik, her gün fikir değiştirmek; hepsi sık görülür. Kimi çift yeniden başlar, kimi ayrılır; ikisi de zayıflık değildir.
  role_question:
    text: Doğru anlamak için soruyorum, aldatan hanginizdi?
    self_reply: Bendim
    partner_reply: Oydu
    self_pattern: aldattim|ihanet ettim|yattim|opustum|birlikte oldum
    partner_pattern: aldatti\b|aldatildi|aldatmis|yakaladim|ihanet etti\b|aldattigini|yatmis|aldatiyormus
  self_role:
    reflections:
    - Bunu açıkça söylemek kolay değil.
    - Kendini bundan ibaret görmeden de sorumluluğunu alabilirsin.
    - Kendi seçiminin yakınındaki birine ne yapabileceğiyle yüzleşmek ağırdır.
    - Olanı geri alamazsın ama bundan sonra ne yapacağın senin elinde.
    questions:
    - text: Onun bundan haberi var mı?
      quick_replies:
      - text: Evet, biliyor
        cues: [spoke_up]
        act: affirm
        response: O zaman şimdi önemli olan, o acı çekerken kaçmadan durabilmen.
      - text: Henüz yok
        cues: [kept_quiet]
        act: deny
        response: Bunu taşımak ağır; başka yoldan öğrenmek de genelde daha çok acıtır.
    - text: Diğer kişiyle tamamen bitti mi?
      quick_replies:
      - text: Evet, tamamen
        cues: [over]
        act: affirm
        response: Gereken ilk adım buydu.
      - text: Tam sayılmaz
        cues: [in_contact]
        act: deny
        response: O zaman önce bu geliyor. O kapı açıkken hiçbir şey onarılmaz.
    - text: Geriye bakınca, aradığın neydi sence?
      quick_replies:
      - text: İstendiğimi hissetmek
        cues: [wanted]
        response: Bunu bahane olarak değil, açıklama olarak anlamaya değer.
      - text: Bir kaçış
        cues: [tired]
        response: O zaman kaçtığın şey hâlâ orada, yüzleşilmeyi bekliyor.
    - text: Suçluluğu bir an kenara koysan, şimdi ne istiyorsun?
      quick_replies:
      - text: İlişkimi onarmak
        cues: [repair]
        response: O zaman bu onun hızında, pek çok küçük kanıtla olacak.
      - text: Henüz çözemedim
        cues: [unsure]
        act: unsure
        response: Bu konuda dürüst ol; yalnızca emin olduğun şeye söz ver.
    steps:
    - Olanları, onu suçlayan tek bir cümle kurmadan dürüstçe yaz. Parça parça ortaya çıkan gerçek her seferinde yeniden yaralar.
    - Onarmak istiyorsan diğer kişiyle bağını açıkça bitir. Cinsel sağlık riski olduysa test yaptır, onun da yaptırabilmesini sağla.
    - Konu açığa çıktığında ona neyin iyi geleceğini sor. Ne zaman unutacağını sormadan, verdiğin sözleri tut.
    scripts:
    - Güvenini kırdım; bu benim seçimimdi, senin suçun değil.
    - Sorularını dürüstçe yanıtlayacağım ve affetmen için seni sıkıştırmayacağım.
