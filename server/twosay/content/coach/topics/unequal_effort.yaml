id: unequal_effort
quiz_slugs:
- effort
- romance
trait_tags:
- attentiveness
- reliability
- gesture_scale

en:
  name: One-sided effort
  keywords:
  - one sided
  - effort
  - only one trying
  - taken for granted
  - always me who
  - give more than i get
  - never initiates
  - text first
  - bare minimum
  - unappreciated
  - not a priority
  - do everything for
  - reciprocate
  examples:
  - one sided relationship
  - he makes no effort
  - taken for granted
  - bare minimum
  - I'm the only one trying in this relationship
  - I always text first and plan everything
  - my wife never appreciates what I do for her
  - my boyfriend stopped trying once he had me
  - I give and give and get nothing back
  - my gf expects everything and offers nothing
  - if I stopped making the effort we'd never see each other
  - my husband takes me for granted
  - I'm always the one who compromises
  - my fiancé leaves all the emotional work to me
  - I go all out for his birthday and he does nothing for mine
  - it feels like I care more than she does
  - he improves for a week then gets lazy again
  - I'm tired of carrying the relationship
  - everything is on his terms
  - I make all the sacrifices
  - my partner is selfish and never reciprocates
  - I'm always there for her but she's never there for me
  - how do I get him to meet me halfway
  - she says I don't put in enough effort
  - I feel unappreciated
  - I shouldn't have to beg for a bit of effort
  - I'm the only one who ever tries to fix things
  - I put in all the effort
  - my boyfriend doesn't try any more
  - our relationship feels one-sided
  - I do everything for her and get nothing in return
  - my husband doesn't appreciate me
  - I'm always the one reaching out
  - he never plans anything, it's always me
  - I give more than I get
  - my girlfriend puts in zero effort
  - why am I the only one who cares about us
  - she takes and never gives
  - my wife assumes I will keep giving however little she gives back
  - he only does the minimum
  - I'm tired of trying for both of us
  - it's never fifty fifty in effort
  - my fiancé never goes out of his way for me
  - I organise every date, start every conversation and drive to his place every weekend. Last month I stopped to see what would happen and he did not suggest a single thing. He says he loves me, but it feels completely one sided.
  - I have moved house for my wife, changed jobs for her and I put her first every day. I can't remember the last time she went out of her way for me or even said thank you. I am starting to feel used.
  - My husband is content to coast. I read the books, suggest the talks and think about how we are doing, and he just goes along with it. I want a partner who invests as much in this marriage as I do.
  - When we started dating my girlfriend was so thoughtful. Two years on I do all the giving and she does all the taking. If I mention it she promises to try harder and nothing changes.
  - My fiancé told me that he feels he does all the work in our relationship and that I never take the initiative. I was shocked, but I think he may have a point. How do we make things more balanced?
  - I plan every date, start every conversation and make every sacrifice. He is nice but just goes along. I feel that I am in this by myself.
  - I give and give and get nothing back from my girlfriend. Why am I the only one trying?
  reflections:
  - When effort feels uneven, even small things start to get counted.
  - Care is much easier to give when it flows both ways.
  - Wanting effort to be noticed and returned is a fair thing to want.
  - Something offered freely feels different from something that had to be asked for.
  - An imbalance can build quietly for a long time before anyone names it.
  questions:
  - text: Where does the imbalance show most?
    quick_replies:
    - text: Plans and getting in touch
      cues: [gestures, texting]
      response: Always going first leaves you wondering what would happen if you stopped.
    - text: Emotional support
      cues: [heard]
      response: Giving comfort and not getting it back is a lonely kind of tired.
  - text: Has it always been like this?
    quick_replies:
    - text: From the start
      cues: [from_start]
      act: affirm
      response: Then it may look like the normal arrangement to them.
    - text: It used to be more even
      cues: [changed]
      act: deny
      response: So they’re capable of it, and something has shifted.
  - text: Do you two see it the same way?
    quick_replies:
    - text: More or less
      cues: [partly]
      act: affirm
      response: Then you can skip the debate and go to what changes.
    - text: Not at all
      cues: [defensive]
      act: deny
      response: We all see our own effort best, so examples will help more than totals.
  - text: Could some of the care between you be going unnoticed?
    quick_replies:
    - text: Possibly
      cues: [partly]
      act: affirm
      response: That’s generous of you, and it doesn’t cancel what you’re missing.
    - text: I don’t think so
      cues: [denial]
      act: deny
      response: Then trust your reading. Wanting it to be mutual is reasonable.
  - text: What would feel most like being met halfway?
    quick_replies:
    - text: More initiative
      cues: [gestures]
      response: Then you’ll need to leave a gap for them to step into, which takes nerve.
    - text: More appreciation
      cues: [wanted]
      response: Being thanked changes how the same load feels.
  steps:
  - Choose one specific thing that would even it out, like taking turns to plan the weekend. Agree on it in plain words.
  - Each list what you do for the relationship and what you see the other doing. Compare the surprises.
  - Let whoever usually follows take charge of one plan, with no reminders and no rescuing.
  - Give any change a month, and judge it by the ordinary weeks. Then talk about how it felt for you both.
  scripts:
  - I’d like this to feel like something we’re both looking after.
  - It means a lot when something happens without my having to ask.
  - What do you do for us that you think I don’t notice?
  explanation: 'Couples slip into roles: the more one takes the lead, the less the other needs to. People also see all of their own effort and only part of their partner’s.'
  normality: Effort is rarely equal week by week, and it tilts in hard times. It’s worth addressing when it always tilts the same way.

tr:
  name: Tek taraflı çaba
  keywords:
  - tek taraflı
  - çaba
  - çabalayan
  - emek
  - hep ben
  - fedakarlık
  - ilk ben yazıyorum
  - karşılık
  - kıymet bilmiyor
  - değer vermiyor
  - uğraşmıyor
  - hep ben arıyorum
  - kılını kıpırdatmıyor
  examples:
  - tek taraflı ilişki
  - hic caba gostermiyor
  - kıymetimi bilmiyor
  - hep ben çabalıyorum
  - bu ilişkide uğraşan bir tek benim
  - hep ilk ben yazıyorum her planı ben yapıyorum
  - karim onun icin yaptiklarimi hic takdir etmiyor
  - sevgilim beni elde edince çabalamayı bıraktı
  - hep veren taraf benim karşılık yok
  - kiz arkadasim her seyi bekliyor kendisi hicbir sey yapmiyor
  - ben aramasam aramaz sormaz
  - kocam beni çantada keklik görüyor
  - hep ben alttan aliyorum hep ben taviz veriyorum
  - nişanlım ilişkinin bütün yükünü bana bıraktı
  - ben doğum gününde neler yaptım o kılını kıpırdatmadı
  - ben daha cok deger veriyorum gibi
  - bi hafta düzeliyor sonra yine salıyor
  - ilişkiyi tek başıma sırtlamaktan yoruldum
  - her sey onun keyfine gore
  - bütün fedakarlığı ben yapıyorum
  - eşim çok bencil hep kendini düşünüyor
  - ben hep yanindayim o benim hic yanimda degil
  - biraz da o adım atsın istiyorum
  - manitam yeterince emek vermediğimi söylüyo
  - emeklerim gorulmuyor
  - azıcık çaba için yalvarmak zorunda mıyım
  - düzeltmeye çalışan hep ben oluyorum
  - sacimi supurge ettim bi tesekkur yok
  - tek başıma kürek çekiyorum
  - erkek arkadaşım nasılsa gitmez diye rahat
  - ben on adim atiyorum o bir adim atmiyo
  - verdiğim değerin yarısını görmüyorum
  - eşim için her şeyi yapıyorum o parmağını oynatmıyor
  - bütün çabayı ben gösteriyorum
  - sevgilim artık hiç uğraşmıyor
  - iliskimiz tek tarafli gibi
  - onun için her şeyi yapıyorum karşılığı yok
  - kocam değerimi bilmiyor
  - hep arayan soran benim
  - hiç plan yapmıyor hep ben ayarlıyorum
  - aldığımdan fazlasını veriyorum
  - kiz arkadasim sifir emek veriyor
  - neden bu ilişkiyi bi tek ben önemsiyorum
  - hep alıyor hiç vermiyor
  - karim fedakarliklarimi gormuyor
  - en azıyla idare ediyor çabası yok
  - ikimizin yerine çabalamaktan yoruldum
  - emek hic karsilikli degil
  - manitam benim için hiç zahmete girmiyo
  reflections:
  - Çaba dengesiz gelince insan küçük şeyleri bile saymaya başlıyor.
  - Emek karşılıklı olunca vermek çok daha kolay.
  - Çabanın görülmesini ve karşılık bulmasını istemek çok doğal.
  - İçten gelerek yapılanla istenince yapılan aynı hissettirmiyor.
  - Dengesizlik, adı konmadan uzun süre sessizce birikebilir.
  questions:
  - text: Dengesizlik en çok nerede belli oluyor?
    quick_replies:
    - text: Arayıp plan yapmakta
      cues: [gestures, texting]
      response: Hep ilk adımı atınca insan, bıraksam ne olur diye düşünüyor.
    - text: Duygusal destekte
      cues: [heard]
      response: Destek verip karşılığını görememek, yalnız bir yorgunluk.
  - text: Hep böyle miydi?
    quick_replies:
    - text: Baştan beri böyle
      cues: [from_start]
      act: affirm
      response: O zaman bu ona olağan düzen gibi görünüyor olabilir.
    - text: Eskiden dengeliydi
      cues: [changed]
      act: deny
      response: Demek yapabiliyor; bir şey değişmiş.
  - text: İkiniz bu durumu aynı şekilde görüyor musunuz?
    quick_replies:
    - text: Aşağı yukarı
      cues: [partly]
      act: affirm
      response: O zaman tartışmayı atlayıp neyin değişeceğine geçebilirsiniz.
    - text: Hiç görmüyoruz
      cues: [defensive]
      act: deny
      response: Herkes en çok kendi emeğini görür; hesap yerine örnek vermek daha iyi olur.
  - text: Aranızda gözden kaçan bir emek olabilir mi?
    quick_replies:
    - text: Olabilir
      cues: [partly]
      act: affirm
      response: Bu adil bir bakış; eksikliğini duyduğun şeyi de geçersiz kılmaz.
    - text: Sanmıyorum
      cues: [denial]
      act: deny
      response: O zaman gördüğüne güven. Karşılıklı olmasını istemek çok makul.
  - text: Ortada buluştuğunuzu sana ne hissettirirdi?
    quick_replies:
    - text: Kendiliğinden bir adım
      cues: [gestures]
      response: O zaman adım atabileceği bir boşluk bırakman gerekecek; bu da sabır ister.
    - text: Takdir görmek
      cues: [wanted]
      response: Teşekkür duymak, aynı yükü hafifletiyor.
  steps:
  - 'Dengeyi sağlayacak somut bir şey seçin: hafta sonunu sırayla planlamak gibi. Açıkça sözleşin.'
  - İlişki için kendi yaptıklarınızı ve ötekinde gördüklerinizi ayrı ayrı yazın. Sizi şaşırtanları konuşun.
  - Genelde uyan taraf bu kez bir planı baştan sona üstlensin. Hatırlatma da yardıma koşma da olmasın.
  - Değişime bir ay tanıyın ve sıradan haftalara bakın. Sonra ikinize de nasıl geldiğini konuşun.
  scripts:
  - Bu ilişkiye ikimizin de emek verdiğini hissetmek istiyorum.
  - Bir şey ben istemeden yapıldığında benim için çok değerli oluyor.
  - Bizim için yaptığın ama benim fark etmediğimi düşündüğün ne var?
  explanation: 'Çiftler zamanla rollere yerleşir: biri üstlendikçe ötekine gerek kalmaz. Üstelik insan kendi emeğinin tamamını, karşısındakinin ise bir kısmını görür.'
  normality: Çaba her hafta eşit olmaz, zor dönemlerde bir yana kayar. Hep aynı yana kayıyorsa konuşmaya değer.
