id: sexual_difficulties
quiz_slugs:
- communication
trait_tags:
- expressiveness
- candor

en:
  name: Difficulties with sex
  keywords:
  - erection
  - erectile
  - orgasm
  - climax
  - premature
  - painful sex
  - sex hurts
  - vaginismus
  - performance anxiety
  - cant finish
  - stay hard
  - impotence
  - dryness
  - ejaculation
  - aroused
  - nervous about sex
  examples:
  - sex is painful
  - erectile dysfunction
  - I can't orgasm
  - performance anxiety
  - my husband can't keep an erection
  - I finish too quickly and I'm embarrassed
  - my gf has never had an orgasm with me
  - I've been faking it for years
  - I have vaginismus and penetration is impossible
  - my boyfriend goes soft halfway through
  - my wife has dryness since menopause and intercourse hurts
  - I get so nervous in bed that nothing works
  - my fiancé takes forever to climax or can't at all
  - premature ejaculation is affecting our relationship
  - we still haven't been able to consummate our marriage
  - I'm a virgin and anxious about our first time
  - I want to but my body doesn't get aroused
  - he won't see a doctor about his ED
  - I can't get hard with my new partner
  - sex has been uncomfortable since I gave birth
  - I'm stuck in my head during sex and can't relax
  - he needs viagra and feels ashamed
  - I don't feel any pleasure during intercourse
  - since his prostate surgery he's impotent
  - I can't last long enough
  - I tense up whenever we try
  - he can't come and I think it's my fault
  - my boyfriend can't get it up
  - I have trouble maintaining an erection
  - it hurts when we have sex
  - I've never had an orgasm
  - my husband ejaculates too early
  - I can't perform in bed
  - my wife can't climax and gets upset
  - I'm anxious about sex and freeze up
  - I have pain during intercourse
  - he has erection problems and avoids the subject
  - I can't finish during sex
  - I'm worried I'm bad in bed
  - I can't get wet even when I want to
  - my fiancé comes in seconds
  - I'm self conscious about my size during sex
  - endometriosis makes sex difficult
  - My boyfriend is 34 and loses his erection most times we try to have sex. He says he wants me and that it is stress, but he is so embarrassed that we never discuss it. How can I help without making it worse?
  - I have been married for a year and intercourse has hurt every single time. I want to enjoy it and my husband is very gentle, but my muscles clamp up and we have to stop. I feel broken.
  - I have never been able to reach orgasm with a partner, though I can by myself. My fiancé tries really hard and takes it personally, so I have started pretending. I don't know how to tell him the truth.
  - I only last about a minute with my girlfriend. She says it is fine, but now I worry about it all day and the anxiety makes it even quicker. I am too ashamed to ask my doctor about it.
  - My wife and I are in our sixties and both still want a sex life, but our bodies are not cooperating. My diabetes causes erection problems and she finds it sore. We end up upset after each failed attempt.
  - I've never had sex and the idea makes me panic, even though I love my boyfriend. What is wrong with me?
  - I lose my erection when I'm with my partner but not alone. How do I get over the nerves?
  - I have never been able to orgasm with anyone and I fake it. How can I enjoy sex?
  - I'm so self conscious about my body that I can't relax during sex.
  - I finish far too quickly and worry that I can't satisfy her.
  - I feel nothing during intercourse, or I tense up and cry afterwards. Is that normal?
  - I'm inexperienced and terrified of being bad in bed the first time.
  - Since his surgery he can't perform and our sex life has stopped.
  - I'm afraid of having sex
  - I'm a virgin and scared of being touched
  - sex makes me anxious
  - I lose my erection as soon as we try to have intercourse, though I am fine alone. Now I dread it. Is it in my head?
  - I have never had an orgasm with a partner and have been faking it for years. What is wrong with me?
  - I am 27, have never had sex and panic whenever things get physical. My girlfriend is patient but I am afraid I won't be able to do it.
  - Sex has been painful since menopause and I tense up before he even touches me. How can we enjoy it again?
  - I finish within a minute and I am so ashamed that I avoid my wife. How do I last longer?
  - After his surgery my husband can't perform and won't talk about it. How do we get our sex life back?
  reflections:
  - This can be hard to say out loud, and it’s fine to share only what you want to.
  - Bodies don’t always do what we’d like, however we feel about someone.
  - A difficulty with sex isn’t a measure of either of you.
  - Worrying about next time can become a weight of its own.
  - It’s easy to feel alone with this, since so few people talk about it.
  questions:
  - text: Is this something new, or has it been there a while?
    quick_replies:
    - text: It’s fairly new
      cues: [recent]
      act: affirm
      response: New difficulties often follow a change in stress, health or medication.
    - text: Quite a while
      cues: [long_ago, from_start]
      act: deny
      response: Over time, worrying about it can become part of it. It’s still very treatable.
  - text: Have the two of you been able to talk about it?
    quick_replies:
    - text: A little
      cues: [partly, spoke_up]
      act: affirm
      response: Even a little takes some of the shame out of it.
    - text: Not yet
      cues: [kept_quiet]
      act: deny
      response: In silence, each of you may be privately blaming yourself.
  - text: Has a doctor been asked about it?
    quick_replies:
    - text: 'Yes'
      cues: [affirmation]
      act: affirm
      response: Good. If it’s still there, it’s fine to go back or ask for a specialist.
    - text: Not so far
      cues: [denial]
      act: deny
      response: It’s worth it. Doctors hear this every day, and causes are often physical.
  - text: When it happens, how are you with each other afterwards?
    quick_replies:
    - text: Gentle
      cues: [reassure]
      response: That gentleness is the best protection you have.
    - text: Quiet and awkward
      cues: [withdrawal, awkward]
      response: That silence can hurt more than the difficulty itself.
  - text: What worries you most about it?
    quick_replies:
    - text: That it won’t change
      response: That fear is understandable, and most of these difficulties do improve with help.
    - text: What it means for us
      cues: [being_left]
      response: It needn’t mean anything about love or attraction.
  steps:
  - Consider an appointment with a doctor or sexual health clinic. Many of these difficulties are treatable, and a written note helps if saying it feels hard.
  - Agree on some time for touch with no goal at all. Either of you can pause, and pain always means stop.
  - Talk about it when you’re dressed and relaxed. Begin with what you each already enjoy.
  - Decide together what you’ll do if it happens again, such as staying close and cuddling. If it keeps weighing on you, a qualified sex therapist can help.
  scripts:
  - I feel shy bringing this up, but I’d like us to face it together.
  - Being close to you matters more to me than everything going perfectly.
  - Could we slow down and just see what feels good, with nothing to achieve?
  explanation: Health, medication, tiredness and nerves can all affect how a body responds. One difficult time can then create worry, which makes the next time harder.
  normality: Sexual difficulties are common at every age, and many respond well to help. Pain or a lasting change is worth taking to a doctor.

tr:
  name: Cinsel sorunlar
  keywords:
  - sertleşme
  - erken boşalma
  - orgazm
  - vajinismus
  - ilişki sırasında ağrı
  - performans kaygısı
  - boşalamıyorum
  - iktidarsızlık
  - ereksiyon
  - kuruluk
  - ilk gece korkusu
  - zevk alamıyorum
  - acıyor
  examples:
  - erken boşalma
  - sertlesme sorunu
  - orgazm olamıyorum
  - vajinismus
  - ilişki sırasında ağrım oluyor
  - kocam sertleşme problemi yaşıyor doktora gitmiyor
  - cok cabuk bosaliyorum utaniyorum
  - kız arkadaşım benimle hiç orgazm olmadı
  - yıllardır orgazm taklidi yapıyorum
  - kasiliyorum bir turlu birlesme olmuyor
  - sevgilim tam ortasında sertliğini kaybediyo
  - karımda menopozdan sonra kuruluk var ilişki acı veriyor
  - yatakta heyecandan yapamiyorum
  - performans kaygısı yaşıyorum
  - nişanlım boşalamıyor çok uzun sürüyor
  - evleneli alti ay oldu hala tam birlesme yasayamadik
  - ilk gece korkum var
  - istiyorum ama vücudum tepki vermiyor uyarılamıyorum
  - manitayla denedik kalkmadi rezil oldum
  - doğumdan sonra birleşme ağrılı oldu
  - sevişirken kafamı susturamıyorum gevşeyemiyorum
  - esim hap kullanmadan yapamiyor
  - cinsel ilişkiden hiç zevk almıyorum bişey hissetmiyorum
  - ameliyattan sonra iktidarsızlık başladı
  - bir dakika bile surmuyor yatakta
  - eşimi tatmin edemiyorum diye kahroluyorum
  - ereksiyon olamıyorum psikolojik mi
  - ilk kez birlikte olucaz cok gerginim beceremezsem
  - erkek arkadaşım erken geliyor nasıl konuşsam
  - ıslanamıyorum yanma oluyor
  - cinsel terapiste gitmeli miyiz birlesemiyoruz
  - her denememiz başarısız oluyor yatakta moralimiz bozuluyo
  - geç boşalma sorunum var
  - sevgilimde sertleşme olmuyor
  - ereksiyonu sürdüremiyorum
  - cinsel iliskide aci hissediyorum
  - hiç orgazm olmadım
  - kocam erken boşalıyor
  - yatakta basarisiz oluyorum
  - karım orgazm olamıyor üzülüyor
  - cinsellikten çekiniyorum kasılıp kalıyorum
  - birlesme sirasinda agri var
  - sertleşme sorununu konuşmaktan kaçıyor
  - ilişki sırasında boşalamıyorum
  - yatakta performansim kotu
  - vajinal kuruluk yaşıyorum
  - vajinismus yüzünden birlikte olamıyoruz
  - boyut konusunda takintim var yatakta
  - manitam erken boşalıyo morali bozuluyor
  reflections:
  - Bunu dile getirmek zor olabilir; istediğin kadarını anlatman yeterli.
  - Ne hissedersek hissedelim, beden her zaman istediğimiz gibi davranmıyor.
  - Cinsellikte zorlanmak ikinizin de değerinden bir şey eksiltmez.
  - “Ya yine olursa” düşüncesi başlı başına bir yüke dönüşebiliyor.
  - Pek konuşulmadığı için insan bunu bir tek kendisi yaşıyor sanabiliyor.
  questions:
  - text: Bu yeni bir durum mu, bir süredir var mı?
    quick_replies:
    - text: Yeni sayılır
      cues: [recent]
      act: affirm
      response: Yeni başlayan zorluklar çoğu zaman stres, sağlık ya da ilaç değişikliğinin ardından gelir.
    - text: Epeydir var
      cues: [long_ago, from_start]
      act: deny
      response: Zamanla kaygı da sorunun parçası olabiliyor. Yine de çoğu zaman çaresi var.
  - text: İkiniz bunu konuşabildiniz mi?
    quick_replies:
    - text: Biraz
      cues: [partly, spoke_up]
      act: affirm
      response: Azıcık konuşmak bile utancı hafifletir.
    - text: Henüz değil
      cues: [kept_quiet]
      act: deny
      response: Konuşulmayınca ikiniz de içten içe kendinizi suçluyor olabilirsiniz.
  - text: Bu konuda hiç doktora danışıldı mı?
    quick_replies:
    - text: Evet
      cues: [affirmation]
      act: affirm
      response: İyi. Sürüyorsa yeniden gitmek ya da bir uzmana başvurmak gayet olağan.
    - text: Henüz değil
      cues: [denial]
      act: deny
      response: Danışmaya değer. Doktorlar bunu her gün duyuyor; nedeni çoğu zaman bedensel.
  - text: Böyle olduğunda sonrasında aranız nasıl oluyor?
    quick_replies:
    - text: Anlayışlıyız
      cues: [reassure]
      response: O anlayış, elinizdeki en iyi koruma.
    - text: Sessiz ve gergin
      cues: [withdrawal, awkward]
      response: O sessizlik, sorunun kendisinden daha çok acıtabilir.
  - text: Seni en çok ne düşündürüyor?
    quick_replies:
    - text: Hiç düzelmemesi
      response: Bu korku anlaşılır; ama bu zorlukların çoğu destekle düzeliyor.
    - text: İlişkimizi etkilemesi
      cues: [being_left]
      response: Bunun sevgiyle ya da çekimle ilgili bir anlamı olmak zorunda değil.
  steps:
  - Bir doktordan randevu almayı düşünün. Bu sorunların birçoğunun tedavisi var; söylemek zor gelirse yazıp götürebilirsiniz.
  - Hiçbir hedef koymadan yalnızca yakınlaşmaya vakit ayırın. İsteyen ara verebilsin, ağrı varsa mutlaka durun.
  - Konuyu yatakta değil, rahat olduğunuz bir anda açın. Zaten hoşunuza giden şeylerden başlayın.
  - Yine olursa ne yapacağınızı önceden konuşun; sarılıp kalmak gibi. Yük olmaya devam ederse eğitimli bir cinsel terapist yardımcı olabilir.
  scripts:
  - Bunu açarken çekiniyorum ama birlikte ele alalım istiyorum.
  - Sana yakın olmak, her şeyin kusursuz gitmesinden daha önemli benim için.
  - Biraz yavaşlayıp hiçbir şeyi başarmaya çalışmadan neyin iyi geldiğine bakalım mı?
  explanation: Sağlık, ilaçlar, yorgunluk ve heyecan bedenin tepkisini etkileyebilir. Bir kez zorlanmak kaygı yaratır, kaygı da bir sonrakini zorlaştırır.
  normality: Cinsel sorunlar her yaşta görülür ve birçoğu destekle düzelir. Ağrı ya da geçmeyen bir değişiklik varsa doktora danışmak gerekir.
