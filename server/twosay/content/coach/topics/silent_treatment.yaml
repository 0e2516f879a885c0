id: silent_treatment
quiz_slugs:
- conflict_management
- communication
trait_tags:
- conflict_pace
- expressiveness

en:
  name: The silent treatment
  keywords:
  - silent treatment
  - ignores me
  - stops talking
  - wont speak
  - sulk
  - stonewall
  - cold shoulder
  - shuts down
  - not speaking
  - freezes me out
  - goes quiet for days
  - blocks me after a fight
  examples:
  - the silent treatment
  - he's ignoring me
  - she won't speak to me
  - stonewalling
  - my husband goes silent for days after an argument
  - my wife gives me the cold shoulder and won't say why
  - my boyfriend hasn't talked to me since our fight
  - my gf blocks me whenever she's upset
  - he sulks until I give in
  - I shut down and stop talking when I'm hurt
  - my fiancé walks off and refuses to discuss it
  - she acts like I don't exist when she's annoyed
  - we haven't spoken in three days
  - he won't answer my calls or texts since we argued
  - how do I break the silence
  - I give my partner the silent treatment and want to stop
  - she freezes me out
  - he ignores me as a punishment
  - should I keep messaging or wait until he talks
  - my wife sleeps in the spare room and says nothing for a week
  - he goes quiet then acts as if nothing happened
  - I go mute after a row and can't snap out of it
  - being blanked in my own home is horrible
  - my girlfriend pouts and won't respond
  - is it needing space or is it the silent treatment
  - neither of us will speak first
  - he shuts me out every time we disagree
  - my boyfriend is giving me the silent treatment
  - my wife stops talking to me when she's mad
  - he ignores me for days
  - my girlfriend isn't speaking to me
  - he refuses to talk after a fight
  - she's been silent since yesterday
  - my husband stonewalls me
  - I go silent when I'm angry
  - how do I get him to stop ignoring me
  - she's sulking again and won't reply
  - we're not on speaking terms
  - he shuts down and won't say a word
  - my fiancée gives me the cold shoulder
  - I ignore my partner when I'm upset
  - it's been a week of silence
  - he blanks me whenever I upset him
  - Whenever my husband is unhappy with me he stops speaking. It can last a week, and he will chat to the kids and the dog while looking straight through me. I end up apologising without knowing what I did, just to end it.
  - My girlfriend and I had a small disagreement on Sunday and she has ignored every message since. She has done this before and always comes back eventually. I can't concentrate on anything. Do I reach out again or leave her alone?
  - When I am upset I completely shut down. My wife begs me to say something and I just can't, sometimes for two days. I am not trying to punish her but I know my silence hurts. How do I change this?
  - My fiancé deals with conflict by leaving the room, turning off his phone and refusing to acknowledge me. A few days later he behaves normally and will not discuss it. I find the stonewalling worse than any argument.
  - My boyfriend sulks. If he doesn't get his way I get shrugs and silence for the rest of the weekend, and he insists that he is not ignoring me. I am tired of coaxing him to talk to me again.
  - After a disagreement my husband will not speak to me for a week. He acts as if I am not in the room. How do I get through to him?
  - We had a row on Sunday and neither of us has said a word since. How do I break the silence?
  reflections:
  - Silence from someone you love can feel louder than an argument.
  - It’s hard to mend something when you can’t talk about it.
  - Being left to guess can send your mind in every direction.
  - Needing space is fair, and so is needing to know when it will end.
  - Waiting for someone to speak again can take over the whole day.
  questions:
  - text: Is it happening right now, or is it a pattern you’ve noticed?
    quick_replies:
    - text: Right now
      cues: [right_now]
      response: That’s an uncomfortable place to be sitting. You don’t have to fix it this hour.
    - text: It’s a pattern
      cues: [often]
      response: Then the time to talk about it is between silences.
  - text: How long does the silence tend to last?
    quick_replies:
    - text: A few hours
      cues: [hours]
      response: That may be cooling off. It’s easier to bear when it’s announced.
    - text: Days or more
      cues: [days]
      response: That’s a long time to be shut out, and more than cooling off needs.
  - text: What do you usually do in the meantime?
    quick_replies:
    - text: Keep trying to talk
      cues: [pursuit]
      response: That’s natural, though knocking harder often keeps the door shut.
    - text: Go quiet as well
      cues: [withdrawal]
      response: Then it becomes a contest that you both lose.
  - text: Does it feel more like they’re overwhelmed, or making a point?
    quick_replies:
    - text: Overwhelmed
      cues: [overwhelmed]
      response: Then an agreed way to pause could replace the silence.
    - text: Making a point
      cues: [punishing]
      response: Silence used as a penalty isn’t fair, whatever started it.
  - text: Once it’s over, do you talk about what started it?
    quick_replies:
    - text: Sometimes
      cues: [partly]
      act: affirm
      response: Those are the times it’s least likely to return.
    - text: Never
      cues: [as_if_nothing]
      act: deny
      response: Then the cause is still there for next time.
  steps:
  - Send one calm message saying you’re ready to talk when they are. Then stop chasing and get on with your day.
  - 'When things are good, agree on how to take space: say so, and name a time within a day to come back.'
  - Apologise only for what you really regret. Saying sorry just to end the silence tends to keep the pattern going.
  - Keep your plans and stay in touch with friends while it lasts. If silence is regularly used to make you give in, tell someone you trust.
  scripts:
  - I can see you’re not ready to talk, and I’m here when you are.
  - It’s fine to need time, but please tell me when we can come back to this.
  - When we go without speaking I feel shut out, and I’d like us to find another way.
  explanation: Some people go silent because they’re overwhelmed, and others learned it as the way to show hurt or get their way. Either way, chasing tends to deepen it.
  normality: Needing a few hours to cool off is common. Being ignored for days, or as a punishment, is hurtful and isn’t something you have to accept.
  role_question:
    text: Who tends to go quiet?
    self_reply: I do
    partner_reply: My partner does
    self_pattern: i (\w+ ){0,2}(shut down|go (quiet|silent)|sulk|stonewall|stop talking|give (them|my))
    partner_pattern: (they|theyre|partner) (\w+ ){0,2}(ignor|shuts|goes|sulk|stonewall|stop|wont|giv|isnt|hasnt|not|refus|freez)|me the silent
  self_role:
    reflections:
    - Sometimes the words just won’t come, even when you know silence isn’t helping.
    - Going quiet can feel like protection inside and look like rejection from outside.
    - The longer a silence runs, the harder it is to be the one who ends it.
    - Seeing this in yourself gives you somewhere to start.
    questions:
    - text: What’s going on inside when you go quiet?
      quick_replies:
      - text: I’m overwhelmed
        cues: [overwhelmed]
        response: Then you need a pause, and one sentence can tell them that’s what it is.
      - text: I’m hurt or cross
        cues: [hurt, tense]
        response: So the silence is carrying a message they may not be able to read.
    - text: How long does it usually last?
      quick_replies:
      - text: A few hours
        cues: [hours]
        response: That’s a reasonable break, if they know you’re coming back.
      - text: A day or more
        cues: [days]
        response: From their side, that can feel very long.
    - text: What are you hoping your partner will do?
      quick_replies:
      - text: Give me time
        cues: [limits]
        response: They’re more likely to give it if you say how much.
      - text: See that I’m hurt
        cues: [hurt, sorry]
        response: That’s a very human hope, and words will get you there faster.
    - text: What makes it hard to start talking again?
      quick_replies:
      - text: Pride
        response: Speaking first isn’t admitting you were wrong.
      - text: Not knowing what to say
        cues: [starting]
        response: It can be as small as sitting down beside them.
    steps:
    - Prepare one sentence for those moments that says you need time and when you’ll be back. Text it if you can’t say it.
    - Use the quiet to write down what hurt, in two lines. Start with those when you return.
    - Keep up small courtesies while you cool off, like good morning and goodnight. They show that the relationship is still there.
    scripts:
    - I can’t talk well right now, but I’ll come back to this by tonight.
    - I’m sorry I went silent, I was hurt and didn’t know how to say it.

tr:
  name: Küslük ve sessizlik
  keywords:
  - küs
  - küsüyor
  - küstü
  - trip
  - trip atıyor
  - konuşmuyor
  - surat asıyor
  - susuyor
  - sessizlik
  - günlerce konuşmuyor
  - yok sayıyor
  - tavır yapıyor
  - engelliyor
  - küsüyorum
  examples:
  - bana küstü
  - benimle konusmuyor
  - trip atıyor
  - günlerdir küsüz
  - kocam tartışmadan sonra günlerce konuşmuyor
  - karım surat asıyor nedenini de söylemiyor
  - sevgilim kavgadan beri tek kelime etmedi
  - kız arkadaşım her bozulduğunda beni engelliyor
  - ben pes edene kadar somurtuyor
  - kirilinca susuyorum kimseyle konusmuyorum
  - nişanlım küsüp odaya kapanıyor
  - kızınca ben yokmuşum gibi davranıyor
  - uc gundur konusmuyoruz
  - tartıştığımızdan beri telefonlarımı açmıyor
  - küslüğü nasıl bitiririm
  - cok cabuk kusuyorum birakmak istiyorum
  - beni görmezden geliyor yüzüme bakmıyor
  - susarak cezalandırıyor
  - yazmaya devam mi etsem konusana kadar beklesem mi
  - eşim küsünce bir hafta salonda yatıyor
  - günlerce susup sonra hiçbir şey olmamış gibi davranıyor
  - kavgadan sonra agzimi bicak acmiyor
  - aynı evde küs gezmek çok kötü
  - manitam yine tripte cevap vermiyo
  - sessiz muamele yapiyor
  - ikimiz de ilk konuşan olmak istemiyoruz
  - her anlaşmazlıkta sessizliğe gömülüyor
  - cocuk gibi kusuyor her seye
  - erkek arkadaşım darıldı mesajlarıma dönmüyor
  - eşime küsünce günlerce konuşmuyorum
  - trip cekmekten yoruldum
  - evde soğuk savaş var çıt çıkmıyor
  - küsme huyu beni bitiriyor
  - sevgilim küstü konuşmuyor
  - karım kızınca benimle konuşmayı kesiyor
  - gunlerce beni yok sayiyor
  - kız arkadaşım bana küs
  - kavgadan sonra konuşmayı reddediyor
  - dunden beri susuyor
  - kocam küsünce ağzını açmıyor
  - kızınca küsüp susuyorum
  - kusen sevgiliyle nasil barisilir
  - yine trip atıyor cevap yazmıyor
  - şu an küsüz
  - susup surat asiyor tek kelime etmiyor
  - nişanlım tavır yapıyor konuşmuyor
  - bozulunca eşime trip atıyorum
  - bir haftadir kus geziyo
  - her kırıldığında sessizliğe bürünüyor
  reflections:
  - Sevdiğin insanın sessizliği bazen kavgadan daha ağır gelir.
  - Konuşamadığın bir şeyi onarmak çok zor.
  - Tahmin etmek zorunda kalınca insanın aklına her şey geliyor.
  - Onun zamana ihtiyacı olabilir, senin de bunun ne zaman biteceğini bilmeye.
  - Birinin yeniden konuşmasını beklemek bütün günü kaplayabiliyor.
  questions:
  - text: Şu an mı küs, yoksa bu sık yaşanan bir şey mi?
    quick_replies:
    - text: Şu an küs
      cues: [right_now]
      response: Bu, içinde durması zor bir hâl. Hemen şimdi çözmek zorunda değilsin.
    - text: Sık yaşanıyor
      cues: [often]
      response: O zaman bunu konuşmanın zamanı, aranızın iyi olduğu günler.
  - text: Sessizlik genelde ne kadar sürüyor?
    quick_replies:
    - text: Birkaç saat
      cues: [hours]
      response: Bu bir sakinleşme molası olabilir. Haber verilince katlanması kolaylaşır.
    - text: Günlerce
      cues: [days]
      response: Dışarıda bırakılmak için uzun bir süre; sakinleşmek bu kadar sürmez.
  - text: O sırada sen ne yapıyorsun?
    quick_replies:
    - text: Konuşmaya çalışıyorum
      cues: [pursuit]
      response: Çok doğal; ama kapıyı zorladıkça çoğu zaman daha sıkı kapanıyor.
    - text: Ben de susuyorum
      cues: [withdrawal]
      response: O zaman iş, ikinizin de kaybettiği bir inada dönüyor.
  - text: Sence bunaldığı için mi susuyor, tavır koymak için mi?
    quick_replies:
    - text: Bunaldığı için
      cues: [overwhelmed]
      response: O zaman üzerinde anlaştığınız bir mola, küslüğün yerini alabilir.
    - text: Tavır koymak için
      cues: [punishing]
      response: Nedeni ne olursa olsun, ceza olarak susmak adil değil.
  - text: Barışınca asıl meseleyi konuşuyor musunuz?
    quick_replies:
    - text: Bazen
      cues: [partly]
      act: affirm
      response: Konuştuğunuz meselelerin geri gelme ihtimali daha az.
    - text: Hiç konuşmuyoruz
      cues: [as_if_nothing]
      act: deny
      response: O zaman neden, bir sonraki sefer için yerinde duruyor.
  steps:
  - Hazır olduğunda konuşmak istediğini söyleyen tek bir sakin mesaj gönder. Sonra üstelemeden gününe devam et.
  - 'Aranız iyiyken mola kuralınızı belirleyin: isteyen bunu söylesin ve bir gün içinde konuşacağınız saati versin.'
  - Yalnızca gerçekten pişman olduğun şey için özür dile. Sırf küslük bitsin diye dilenen özür döngüyü sürdürür.
  - Küslük sürerken planlarını bozma, arkadaşlarınla görüş. Sessizlik hep sana boyun eğdirmek için kullanılıyorsa güvendiğin birine anlat.
  scripts:
  - Konuşmaya hazır olmadığını görüyorum, hazır olduğunda buradayım.
  - Zamana ihtiyacın olabilir ama ne zaman konuşabileceğimizi söyler misin?
  - Konuşmadığımızda dışarıda bırakılmış hissediyorum, başka bir yol bulalım istiyorum.
  explanation: Kimi bunaldığı için susar, kimi de kırgınlığını göstermenin ya da istediğini almanın yolunu böyle öğrenmiştir. İki durumda da üstelemek sessizliği çoğu zaman uzatır.
  normality: Sakinleşmek için birkaç saat istemek olağan. Günlerce ya da ceza olsun diye yok sayılmak ise incitir ve bunu kabullenmek zorunda değilsin.
  role_question:
    text: Küsüp susan daha çok hanginiz?
    self_reply: Ben susuyorum
    partner_reply: O susuyor
    self_pattern: kusuyorum|susuyorum|atiyorum|konusmuyorum|kapaniyorum|kustum
    partner_pattern: (kusuyor|kustu|susuyor|atiyor|konusmuyor|asiyor|yapiyor|sayiyor|vermiyor|engelliyor)\b
  self_role:
    reflections:
    - Susmanın işe yaramadığını bilsen de bazen sözcükler çıkmıyor.
    - Susmak içeriden korunmak gibi gelir, dışarıdan ise reddedilmek gibi görünebilir.
    - Sessizlik uzadıkça onu bozan taraf olmak zorlaşır.
    - Bunu kendinde görmen iyi bir başlangıç noktası.
    questions:
    - text: Sustuğunda içinde neler oluyor?
      quick_replies:
      - text: Bunalıyorum
        cues: [overwhelmed]
        response: O zaman molaya ihtiyacın var; tek bir cümleyle bunu ona söyleyebilirsin.
      - text: Kırgın ya da kızgınım
        cues: [hurt, tense]
        response: Demek sessizliğin, onun okuyamayabileceği bir mesaj taşıyor.
    - text: Genelde ne kadar sürüyor?
      quick_replies:
      - text: Birkaç saat
        cues: [hours]
        response: Döneceğini biliyorsa bu makul bir ara.
      - text: Bir gün ya da fazlası
        cues: [days]
        response: Onun tarafından bakınca bu çok uzun gelebilir.
    - text: O sırada ondan ne bekliyorsun?
      quick_replies:
      - text: Zaman tanımasını
        cues: [limits]
        response: Ne kadar süre istediğini söylersen vermesi kolaylaşır.
      - text: Kırıldığımı anlamasını
        cues: [hurt, sorry]
        response: Çok insanca bir beklenti; ama söylersen daha çabuk anlar.
    - text: Yeniden konuşmayı zorlaştıran ne?
      quick_replies:
      - text: Gururum
        response: İlk konuşan olmak, haksız olduğunu kabul etmek değil.
      - text: Ne diyeceğimi bilememek
        cues: [starting]
        response: Gidip yanına oturmak kadar küçük bir şey de olur.
    steps:
    - O anlar için, zamana ihtiyacın olduğunu ve ne zaman döneceğini söyleyen bir cümle hazırla. Söyleyemezsen yaz.
    - Sessiz kaldığın sürede neye kırıldığını iki satırla yaz. Konuşmaya bunlarla başla.
    - Sakinleşirken de günaydın ve iyi geceler demeyi sürdür. Bunlar bağın yerinde durduğunu gösterir.
    scripts:
    - Şu an sağlıklı konuşamıyorum ama akşama bu konuya döneceğim.
    - Sustuğum için özür dilerim; kırılmıştım ve nasıl söyleyeceğimi bilemedim.
