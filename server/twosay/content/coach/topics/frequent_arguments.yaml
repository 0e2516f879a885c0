id: frequent_arguments
quiz_slugs:
- conflict_management
- communication
trait_tags:
- conflict_pace
- forgiveness

en:
  name: Arguing a lot
  keywords:
  - argue
  - arguing
  - arguments
  - fight
  - fighting
  - fights
  - bicker
  - rows
  - quarrel
  - same fight
  - over little things
  - constantly fighting
  - disagree
  - conflict
  - at each others throats
  examples:
  - we argue constantly
  - always fighting
  - endless bickering
  - another huge row
  - my husband and I fight over the smallest things
  - we have the same argument over and over
  - every conversation with my wife turns into a fight
  - me and my gf can't go one day without arguing
  - how do we stop fighting all the time
  - my boyfriend picks fights over nothing
  - little disagreements escalate so fast
  - we both need to have the last word
  - my fiancé and I have been at each other's throats lately
  - we fight, make up, then fight again
  - old stuff gets dragged into every quarrel
  - we had a massive fight last night about something stupid
  - we're both stubborn and nobody backs down
  - our arguments go round in circles and nothing gets resolved
  - I'm exhausted by all the conflict
  - we even squabbled the whole holiday
  - how can we disagree without it becoming a shouting match
  - she always has to be right so we clash daily
  - we keep falling out
  - every weekend ends in a blazing row
  - how do couples fight fair
  - we butt heads about absolutely everything
  - so much petty drama between us lately
  - me and my boyfriend fight a lot
  - we argue about everything and nothing
  - why do we keep having fights
  - my wife and I had another argument this morning
  - the constant arguing is wearing me down
  - we fight nearly every day and then regret it
  - small things turn into big arguments with my husband
  - we end up screaming at each other over silly stuff
  - we love each other but can't stop arguing
  - my girlfriend starts an argument whenever things are calm
  - we just can't get along lately
  - how do we resolve conflict without a fight
  - our fights are getting more frequent
  - it's one disagreement after another with my fiancé
  - we blame each other and the row goes on for hours
  - I'm sick of fighting
  - My boyfriend and I have been together for two years and for the last six months we have argued almost daily. It starts with something tiny like which route to drive and ends with us both yelling. We love each other but we're worn out.
  - My wife and I used to be a great team. Now we bicker from breakfast until bedtime, and afterwards neither of us can remember what started it. Our friends have begun to comment. How do we break this cycle?
  - I am getting married in the spring and my fiancée and I cannot stop fighting. We have a few good days, then one comment sets it off and we bring up every grievance from the last four years. Nothing is ever settled.
  - After twelve years, my husband and I have the same three arguments on a loop. I know what he will say, he knows what I will say, and we both blame each other anyway. I would love one peaceful week.
  - My girlfriend and I are both strong willed and competitive, so any difference of opinion becomes a battle to win. Last night we were up until three fighting about a film. Is this much conflict going to wreck us?
  - My husband and I fight almost daily, about the kids, his family, anything. We love each other but it's exhausting. How do we stop?
  - We can't agree on anything and every disagreement blows up. How can we get along?
  - Since we got engaged we have been arguing nonstop and I'm scared it's ruining us.
  - We have the same row over and over, say horrible things, then make up. How do we break the cycle?
  - My girlfriend picks fights over nothing and brings up old stuff. Why do we argue so much?
  - all we do is fight
  - we argue every night about the same thing
  - we never see eye to eye
  - My husband and I can't get through a single day without a fight. It starts over something trivial and ends with both of us dragging up the past. How do we fix our marriage?
  - We got married last year and have argued ever since. We disagree about everything. Can this relationship be saved?
  - My girlfriend and I love each other but we fight constantly, and the fights are getting nastier. I am not myself anymore. How do we stop?
  - Every little thing turns into a huge argument with my fiancé. We scream, we make up, and two days later it repeats. Is there hope for us?
  - Since I got pregnant we have been bickering nonstop. He picks at me, I pick back. I hate that our son hears it.
  - My wife always has to be right and so do I. Neither of us backs down, so the quarrels last all night. What are we doing wrong?
  - Why do I keep starting fights with my boyfriend over nothing? We used to get along so well.
  reflections:
  - Arguments take a lot out of you, even the ones that start small.
  - When rows come close together, it’s hard to relax in the calm between them.
  - It’s possible to love someone and be thoroughly tired of arguing with them.
  - In most rows, two people are trying hard to be heard at the same moment.
  - The subject of an argument often fades long before the feeling does.
  questions:
  - text: Is it usually the same argument, or something new each time?
    quick_replies:
    - text: The same one
      cues: [same]
      response: An argument that keeps returning usually has something underneath that hasn’t been heard.
    - text: Always something new
      cues: [anything]
      response: When anything can start it, the tension is usually there before the subject is.
  - text: When are you two most likely to clash?
    quick_replies:
    - text: When we’re tired
      cues: [tired, evening]
      response: Then some of these are about energy, and could simply be postponed.
    - text: It can be any time
      cues: [anything]
      response: That unpredictability makes it hard to relax even on good days.
  - text: How do your arguments tend to end?
    quick_replies:
    - text: One of us walks off
      cues: [withdrawal]
      response: So they stop without finishing, and the next one starts half full.
    - text: We make up eventually
      cues: [make_up]
      response: Finding your way back is a real strength. The aim is to get there sooner.
  - text: Once things are calm, do you go back over what happened?
    quick_replies:
    - text: Sometimes
      cues: [partly]
      act: affirm
      response: Those calmer talks are where things really change.
    - text: We just move on
      cues: [as_if_nothing]
      act: deny
      response: That brings relief, but leaves the cause in place.
  - text: In the middle of it, what do you most want them to understand?
    quick_replies:
    - text: That I’m hurt
      cues: [hurt]
      response: Hurt often comes out sounding like anger, so that’s the part they answer.
    - text: That I’m trying
      cues: [trying]
      response: It’s painful when effort goes unseen. They may be feeling the same.
  steps:
  - On a calm day, agree on a word that pauses any argument for 30 minutes. Whoever uses it says when you’ll pick things up again.
  - Next time, sum up their point until they agree you’ve got it. Only then make yours.
  - Jot down how your last three arguments began, including the time and the first sentence. Look for what they share.
  - Keep the next disagreement to one subject. If an old one comes up, write it down for another day.
  scripts:
  - I don’t want to win this, I want us to be okay.
  - We’re getting heated, so can we take half an hour and come back to it?
  - I think we keep missing each other, so tell me the one thing you most want me to hear.
  explanation: Repeated rows often carry a bigger question, like whether I matter to you. Each person’s way of defending themselves sets off the other’s, so the pattern returns whatever the subject.
  normality: All couples disagree, and many go through stretches of arguing more. What counts most is whether you stay respectful, both feel safe and find your way back afterwards.

tr:
  name: Sık tartışmak
  keywords:
  - kavga
  - kavga ediyoruz
  - tartışma
  - tartışıyoruz
  - didişiyoruz
  - atışıyoruz
  - sürekli kavga
  - kedi köpek
  - ufak şeylerden
  - birbirimize giriyoruz
  - kapışıyoruz
  - hır gür
  - incir çekirdeği
  examples:
  - sürekli kavga ediyoruz
  - her gun tartisiyoruz
  - yine kapıştık
  - kavgasız günümüz yok
  - kocamla incir çekirdeğini doldurmayan şeylerden kavga çıkıyor
  - ayni konuyu donup dolasip tartisiyoruz
  - karımla iki laf etsek kavgaya dönüyor
  - manitayla kedi köpek gibiyiz
  - kavgaları nasıl azaltırız
  - sevgilim durduk yere kavga cikariyo
  - ufacık şey büyüyor büyüyor olay oluyor
  - ikimiz de inatçıyız kimse alttan almıyo
  - nişanlımla son zamanlarda çok didişiyoruz
  - bi barisiyoruz bi kavga ediyoruz yoruldum
  - her tartışmada eski defterler açılıyor
  - dün gece saçma sapan bi sebepten birbirimize girdik
  - son sözü söylemeden ikimiz de duramıyoruz
  - tartismalarimiz hic bi yere varmiyor
  - evde hır gür bitmiyor huzur kalmadı
  - tatilde bile atıştık durduk
  - eşimle karşılıklı bağrışmadan tartışamıyoruz
  - hep o hakli olacak yoksa kavga bitmiyo
  - kız arkadaşımla her şeye zıtlaşıyoruz
  - her hafta sonu bi tatsızlık bi gerginlik
  - birbirimizi yiyoruz resmen
  - erkek arkadasimla cok kotu kavga ettik
  - pireyi deve yapıp sabaha kadar tartışıyoz
  - kavga etmekten bıktım usandım
  - esimle surekli bi surtusme halindeyiz
  - üç gün iyiyiz dördüncü gün kıyamet kopuyor
  - ağız dalaşı hiç eksik olmuyo bizde
  - yine papaz olduk sebebini bile hatırlamıyorum
  - cok sık kavga etmek iliskiyi bitirir mi
  - sevgilimle çok kavga ediyoruz
  - her şeyden tartışma çıkıyor
  - neden surekli kavga ediyoruz
  - karımla bu sabah yine tartıştık
  - bitmeyen kavgalar beni yıprattı
  - gun asiri kavga edip pisman oluyoruz
  - kocamla küçük şeyler büyük kavgaya dönüşüyor
  - saçma şeyler için birbirimize bağırıyoruz
  - birbirimizi seviyoruz ama tartismadan duramiyoruz
  - manitam tartışmak için bahane arıyo
  - son zamanlarda hiç geçinemiyoruz
  - kavga etmeden sorun nasil cozulur
  - tartışmalarımız iyice sıklaştı
  - nişanlımla kavga üstüne kavga
  - birbirimizi sucluyoruz kavga saatlerce suruyor
  - yine kavga ettik ya
  reflections:
  - Küçük bir şeyden çıksa bile tartışmak insanı çok yoruyor.
  - Kavgalar sıklaşınca aradaki sakin günlerin de tadı kaçıyor.
  - İnsan hem çok sevip hem de tartışmaktan bıkmış olabilir.
  - Çoğu kavgada iki kişi aynı anda sesini duyurmaya çalışır.
  - Tartışmanın konusu unutuluyor da bıraktığı his kolay geçmiyor.
  questions:
  - text: Hep aynı konu mu, yoksa her seferinde başka bir şey mi?
    quick_replies:
    - text: Hep aynı konu
      cues: [same]
      response: Dönüp duran bir tartışmanın altında genelde duyulmamış bir şey olur.
    - text: Her seferinde başka
      cues: [anything]
      response: Her şey kavga çıkarabiliyorsa gerginlik konudan önce oradadır.
  - text: En çok hangi zamanlarda ters düşüyorsunuz?
    quick_replies:
    - text: Yorgunken
      cues: [tired, evening]
      response: O zaman bir kısmı yorgunluktan; yalnızca ertelemek bile işe yarayabilir.
    - text: Hiç belli olmuyor
      cues: [anything]
      response: Bu belirsizlik, iyi günlerde bile rahatlamayı zorlaştırır.
  - text: Tartışmalarınız genelde nasıl bitiyor?
    quick_replies:
    - text: Birimiz çekip gidiyor
      cues: [withdrawal]
      response: Yani bitmeden kesiliyor; bir sonraki de yarı dolu başlıyor.
    - text: Sonunda barışıyoruz
      cues: [make_up]
      response: Birbirinize dönebilmeniz gerçek bir güç. Hedef, oraya daha erken varmak.
  - text: Ortalık yatışınca olanları konuşuyor musunuz?
    quick_replies:
    - text: Bazen
      cues: [partly]
      act: affirm
      response: Asıl değişim o sakin konuşmalarda olur.
    - text: Üstünü kapatıyoruz
      cues: [as_if_nothing]
      act: deny
      response: Bu rahatlatır ama nedeni yerinde bırakır.
  - text: O anda en çok neyi anlamasını istiyorsun?
    quick_replies:
    - text: Kırıldığımı
      cues: [hurt]
      response: Kırgınlık çoğu zaman öfke gibi çıkar; o da öfkeye cevap verir.
    - text: Çabaladığımı
      cues: [trying]
      response: Çabanın görülmemesi acıtır. O da aynısını hissediyor olabilir.
  steps:
  - Sakin bir günde, tartışmayı yarım saat durduracak bir mola sözcüğü seçin. Molayı isteyen, ne zaman devam edeceğinizi de söylesin.
  - Bir dahaki sefere önce onun ne dediğini kendi sözlerinle özetle. Doğru anladığını söyleyince sıra sana gelsin.
  - Son üç tartışmanın ne zaman ve hangi cümleyle başladığını yaz. Ortak noktalarına bak.
  - Sıradaki tartışmada tek konuda kalın. Eski bir mesele açılırsa not edip başka güne bırakın.
  scripts:
  - Derdim haklı çıkmak değil, aramızın iyi olması.
  - İkimiz de gerildik; yarım saat ara verip sonra devam edelim mi?
  - Galiba birbirimizi duyamıyoruz, en çok neyi anlamamı istiyorsun?
  explanation: Tekrarlayan kavgaların altında çoğu zaman “Senin için önemli miyim?” sorusu yatar. Birinin savunması ötekininkini tetikler; konu değişse de döngü aynı kalır.
  normality: Her çift tartışır, bazı dönemlerde daha da sık. Asıl önemli olan saygının korunması, ikinizin de güvende hissetmesi ve sonrasında barışabilmeniz.
