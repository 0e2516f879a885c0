id: anger_management
quiz_slugs:
- conflict_management
trait_tags:
- conflict_pace
- expressiveness

en:
  name: Anger and temper
  keywords:
  - anger
  - angry
  - temper
  - rage
  - outburst
  - yelling
  - yells
  - shouting
  - screams
  - explode
  - short fuse
  - snap
  - irritable
  - lash out
  - blow up
  - furious
  - lose my cool
  - mood swings
  examples:
  - anger issues
  - he has a temper
  - I keep snapping
  - short fuse
  - my husband loses his temper over tiny things
  - I yell at my girlfriend and regret it straight away
  - my wife is irritable and snaps at everything
  - how do I control my anger
  - my boyfriend gets road rage and stays furious for hours
  - I say things I don't mean when I'm mad
  - my gf goes from calm to exploding in seconds
  - my fiancé shouts when he's frustrated
  - I blow up and then feel ashamed
  - he rages at video games
  - I can't calm down once I'm wound up
  - her outbursts come out of nowhere
  - I take my work stress out on my wife
  - he storms off and slams the door
  - my partner is so hot headed
  - I need to stop raising my voice
  - she has angry mood swings
  - should he go to anger management
  - I see red and lose it
  - he's always grumpy and quick to anger
  - I get annoyed so easily with my husband lately
  - she flies off the handle when plans change
  - I lash out verbally when I'm tired
  - my husband gets angry so easily
  - I have a bad temper
  - my girlfriend yells when she's annoyed
  - how do I stop getting so angry at my wife
  - he loses it over small things
  - I lost my temper again today
  - my boyfriend has anger problems
  - she explodes and then calms down like nothing happened
  - I'm always irritable with my partner
  - I shout before I can stop myself
  - his rage is over the top
  - how do I stay calm when I'm furious
  - my fiancée has a fiery temper
  - my anger is hurting our relationship
  - he gets mad at the slightest thing
  - I overreact and snap at him
  - I have always had a quick temper, and it is starting to damage my marriage. Something small goes wrong, I feel the heat rise and I am shouting before I know it. Ten minutes later I am sorry. How do I stop exploding?
  - My boyfriend is lovely most of the time but gets disproportionately angry at traffic, slow wifi or losing his keys. It is not aimed at me and I feel safe, but the ranting and swearing ruins the whole day.
  - Since starting her new job my wife has had no patience at all. She snaps at me over nothing and has a meltdown about once a week, then apologises. I would like to talk about her anger without setting it off.
  - I bottle up irritation for weeks and then erupt at my fiancé over something trivial. I scream and cry and he just stands there. I don't want to be an angry wife. What can I do to manage it better?
  - My husband's father was a shouter and he is turning into one too. He admits he has a problem with his temper and says he wants to change, but in the moment he can't seem to cool down.
  - I blow up at my girlfriend over tiny things and say terrible stuff that I regret. How do I control my temper?
  - My husband has a very short fuse. He rants at traffic, the kids, the television. He has never been violent but it is exhausting.
  - I get so irritable and angry with the people I love, and it comes on in seconds. I am going to lose my wife if I can't stop.
  reflections:
  - One person’s anger can change the feel of a whole day.
  - It’s hard to say what you think when you’re unsure how it will land.
  - Their anger is theirs to manage, whatever set it off.
  - An outburst can stay with you long after the other person has moved on.
  - You can understand their stress and still mind how it comes out.
  questions:
  - text: When they get angry, do you ever feel afraid?
    quick_replies:
    - text: No, just worn down
      act: deny
      response: Being worn down is reason enough to want it to change.
    - text: Yes, I feel afraid
      act: affirm
      response: Fear matters more than anything else here.
      risk: abuse
  - text: Is the anger usually aimed at you, or at other things?
    quick_replies:
    - text: Often at me
      cues: [me]
      response: That’s hard to be on the end of. How they handle anger is their responsibility.
    - text: Mostly other things
      cues: [work, screens, anything]
      response: Even when it isn’t aimed at you, you still live in its weather.
  - text: How are they afterwards?
    quick_replies:
    - text: Sorry about it
      cues: [sorry]
      response: Regret is a start. It counts once it becomes a plan for next time.
    - text: As if nothing happened
      cues: [as_if_nothing]
      response: So it’s over for them while you’re still shaken.
  - text: Do you find yourself holding things back to keep them calm?
    quick_replies:
    - text: Quite often
      cues: [often, affirmation]
      act: affirm
      response: Then the calm is being paid for with your voice.
    - text: Not really
      cues: [denial]
      act: deny
      response: Good. Being able to speak freely is worth protecting.
  - text: Do they see it as something to work on?
    quick_replies:
    - text: They say so
      cues: [affirmation, sorry]
      act: affirm
      response: Then it’s fair to ask what working on it will look like.
    - text: Not at all
      cues: [denial, defensive]
      act: deny
      response: Then your own limits matter all the more, since you can’t do this for them.
  steps:
  - If you feel safe doing so, say on a calm day that you’ll step away when voices rise and talk later. Then do just that.
  - Don’t try to settle anything in the middle of an outburst. Give it at least half an hour.
  - When things are calm, ask what they plan to do about their temper. The plan needs to be theirs, and a counsellor can help with it.
  - Tell one person you trust what it’s like. If there are threats, broken things or fear, contact a domestic abuse helpline before raising it at home.
  scripts:
  - I want to hear what’s wrong, and I can’t while you’re shouting.
  - I’m going to step away now, and we can talk when it’s calmer.
  - Your anger stays with me afterwards, and I need that to change.
  explanation: Anger often sits on top of stress, shame or hurt, and once the body is worked up it’s hard to think. That explains the feeling, but how it’s expressed is still a choice.
  normality: Everyone gets angry. Frequent outbursts aren’t something you have to get used to, and feeling afraid of a partner is a reason to get support.
  role_question:
    text: Whose temper are we talking about?
    self_reply: Mine
    partner_reply: My partner’s
    self_pattern: my (own |bad )?(anger|temper|rage)|(i|im) (\w+ ){0,2}(angry|anger|temper|yell|shout|snap|scream|explode|lash|blow up|lose (it|my))
    partner_pattern: (them|partners) (anger|temper|rage)|(they|theyre|partner) (\w+ ){0,4}(angry|anger|temper|mad|yell|shout|snap|scream|explode|lash|blows up|loses)
  self_role:
    reflections:
    - Looking honestly at your own temper isn’t comfortable, and it matters.
    - Anger can arrive faster than your better judgement does.
    - The feeling itself is allowed, and what you do with it can change.
    - A few heated seconds can leave a long stretch of regret.
    questions:
    - text: Can you feel it building, or does it seem to come from nowhere?
      quick_replies:
      - text: I feel it building
        cues: [gradual]
        response: That build-up is your window. It’s much easier to stop at four than at nine.
      - text: It’s very sudden
        cues: [sudden]
        response: It can feel that way. The body often knows first, in the jaw, chest or voice.
    - text: What do you tend to do when it peaks?
      quick_replies:
      - text: Raise my voice
        cues: [tense]
        response: Then the volume gets heard and your point doesn’t.
      - text: Say harsh things
        response: Those words tend to stay long after the anger has gone.
    - text: How do you think it feels for your partner?
      quick_replies:
      - text: Hurtful
        cues: [hurt]
        response: Seeing that clearly is painful, and it’s also your best reason to change.
      - text: Maybe frightening
        response: That’s a brave thing to admit, and it needs taking seriously.
        risk: third_party_risk
    - text: What’s usually underneath it?
      quick_replies:
      - text: Stress or tiredness
        cues: [tired]
        response: So your partner gets the bill for the whole day.
      - text: Feeling unheard
        cues: [heard]
        response: Then the need is a fair one, and the anger is getting in its way.
    steps:
    - Learn your earliest sign, such as a tight jaw or a hot face. When it comes, say you need 30 minutes and walk without rehearsing the argument.
    - Note each flare-up for a week, along with sleep, hunger, stress and any alcohol. Change the one that appears most.
    - Ask a doctor or counsellor about help with anger. Make it this week if anyone has ever been frightened by it.
    scripts:
    - I’m getting too angry to talk well, so I’m taking half an hour and then I’ll come back.
    - I’m sorry I lost my temper, that was mine to handle and not your fault.

tr:
  name: Öfke
  keywords:
  - öfke
  - öfke kontrolü
  - sinir
  - sinirli
  - asabi
  - bağırıyor
  - bağırıyorum
  - parlıyor
  - patlıyorum
  - agresif
  - çabuk sinirleniyor
  - gözü dönüyor
  - sinir krizi
  - fevri
  - köpürüyor
  examples:
  - öfke kontrolü
  - cok sinirli biri
  - çabuk parlıyorum
  - öfke problemi var
  - kocam ufacık şeye sinirleniyor
  - kız arkadaşıma bağırıp sonra pişman oluyorum
  - karim cok asabi her seye patliyor
  - öfkemi nasıl kontrol ederim
  - sevgilim trafikte deliriyor saatlerce siniri geçmiyor
  - sinirlenince agzima geleni soyluyorum
  - manitam bi anda sıfırdan yüze çıkıyo
  - nişanlım gerilince sesini yükseltiyor
  - patliyorum sonra utaniyorum
  - oyunda kaybedince küplere biniyor
  - bi kere sinirlendim mi sakinleşemiyorum
  - ofke patlamalari durup dururken geliyor
  - işin stresini eşimden çıkarıyorum
  - kızınca kapıyı çarpıp çıkıyor
  - esim cok fevri barut gibi
  - bağırmayı bırakmak istiyorum
  - sinir krizleri geçiriyor sonra özür diliyor
  - ofke terapisine gitmeli mi
  - tepem atınca kendimi tutamıyorum bağırıyorum
  - hep gergin hep burnundan soluyor
  - son zamanlarda kocama hic tahammulum yok hemen cikisiyorum
  - plan değişince çileden çıkıyor
  - saman alevi gibi parlayıp sönüyor
  - erkek arkadasim sinirine hakim olamiyor
  - çok agresifim sevgilimi kırıyorum
  - her şeye atar yapıyo
  - sinirlerime hakim olamiyom
  - eşimin öfkesi evin havasını bozuyor
  - çabuk öfkelenen biriyle nasıl konuşulur
  - kocam çok çabuk sinirleniyor
  - çok sinirli biriyim
  - kiz arkadasim sinirlenince bagiriyor
  - karıma bu kadar öfkelenmeyi nasıl bırakırım
  - küçük şeylere parlıyor
  - bugun yine sinirime yenildim
  - sevgilimin öfke sorunu var
  - bir anda patlayıp sonra sakinleşiyor
  - esime karsi hep gerginim tersliyorum
  - kendimi tutamadan bağırıyorum
  - öfkesi çok abartılı
  - sinirliyken nasil sakin kalirim
  - nişanlım çok asabi
  - öfkem ilişkimize zarar veriyor
  - manitam en ufak seye sinirleniyo
  - aşırı tepki verip çıkışıyorum
  reflections:
  - Bir kişinin öfkesi bütün günün havasını değiştirebiliyor.
  - Nasıl karşılanacağını bilmeyince aklındakini söylemek zorlaşır.
  - Sebebi ne olursa olsun, öfkesini yönetmek onun sorumluluğu.
  - Onun siniri geçse de etkisi sende uzun süre kalabilir.
  - Stresini anlayıp yine de bunu gösterme biçiminden rahatsız olabilirsin.
  questions:
  - text: Öfkelendiğinde korktuğun oluyor mu?
    quick_replies:
    - text: Hayır, yalnızca yoruluyorum
      act: deny
      response: Yorulmuş olman bile değişmesini istemen için yeterli.
    - text: Evet, ondan korkuyorum
      act: affirm
      response: Burada en önemli şey korkuyor olman.
      risk: abuse
  - text: Öfkesi genelde sana mı yöneliyor, başka şeylere mi?
    quick_replies:
    - text: Çoğu zaman bana
      cues: [me]
      response: Bunun hedefi olmak zor. Öfkesini nasıl yönettiği onun sorumluluğu.
    - text: Başka şeylere
      cues: [work, screens, anything]
      response: Sana yönelmese de o havayı sen de soluyorsun.
  - text: Sonrasında nasıl davranıyor?
    quick_replies:
    - text: Pişman oluyor
      cues: [sorry]
      response: Pişmanlık bir başlangıç. Bir dahaki sefer için plana dönüşürse anlam kazanır.
    - text: Bir şey olmamış gibi
      cues: [as_if_nothing]
      response: Yani onun için bitiyor, sen ise hâlâ etkisindesin.
  - text: Sinirlenmesin diye sustuğun oluyor mu?
    quick_replies:
    - text: Sık sık
      cues: [often, affirmation]
      act: affirm
      response: O zaman huzurun bedelini sen susarak ödüyorsun.
    - text: Pek olmuyor
      cues: [denial]
      act: deny
      response: İyi. Rahatça konuşabilmek korumaya değer.
  - text: Bunu değiştirmesi gereken bir şey olarak görüyor mu?
    quick_replies:
    - text: Öyle söylüyor
      cues: [affirmation, sorry]
      act: affirm
      response: O zaman bunun için ne yapacağını sormak hakkın.
    - text: Hiç görmüyor
      cues: [denial, defensive]
      act: deny
      response: Bunu onun yerine yapamayacağına göre kendi sınırların daha da önemli.
  steps:
  - Kendini güvende hissediyorsan, sakin bir günde ses yükselince uzaklaşacağını ve sonra konuşacağını söyle. Sonra da öyle yap.
  - Öfkenin ortasında hiçbir şeyi çözmeye çalışma. En az yarım saat geçsin.
  - Ortalık sakinken öfkesi için ne yapmayı düşündüğünü sor. Plan onun olmalı; bir terapist de yardım edebilir.
  - Yaşadığını güvendiğin birine anlat. Tehdit, eşya kırma ya da korku varsa konuyu evde açmadan önce bir şiddet destek hattını ara.
  scripts:
  - Derdini duymak istiyorum ama sen bağırırken dinleyemiyorum.
  - Şimdi biraz uzaklaşıyorum, sakinleşince konuşabiliriz.
  - Öfken geçtikten sonra da etkisi bende kalıyor ve bunun değişmesine ihtiyacım var.
  explanation: Öfkenin altında çoğu zaman stres, utanç ya da kırgınlık vardır; beden gerilince düşünmek zorlaşır. Bu, duyguyu açıklar ama nasıl gösterileceği yine bir seçimdir.
  normality: Herkes öfkelenir. Ama sık patlamalara alışmak zorunda değilsin; birlikte olduğun kişiden korkuyorsan destek almanın vaktidir.
  role_question:
    text: Kimin öfkesinden söz ediyoruz?
    self_reply: Benim öfkem
    partner_reply: Onun öfkesi
    self_pattern: ofkem|sinirim|sinirleniyorum|bagiriyorum|patliyorum|parliyorum|sinirliyim|asabiyim|ofkeleniyorum
    partner_pattern: ofkesi|siniri\b|(sinirleniyor|bagiriyor|patliyor|parliyor|sinirli|asabi|ofkeli|ofkeleniyor|kiziyor)\b
  self_role:
    reflections:
    - Kendi öfkene dürüstçe bakmak kolay değil ama çok değerli.
    - Öfke bazen sağduyudan önce yetişiyor.
    - Öfkelenmek yasak değil; onunla ne yaptığını ise değiştirebilirsin.
    - Birkaç saniyelik bir parlama uzun bir pişmanlık bırakabiliyor.
    questions:
    - text: Yükseldiğini hissediyor musun, yoksa birden mi geliyor?
      quick_replies:
      - text: Hissediyorum
        cues: [gradual]
        response: O yükseliş senin fırsatın. Başındayken durmak çok daha kolay.
      - text: Birden geliyor
        cues: [sudden]
        response: 'Öyle gelebilir. Çoğu zaman önce beden anlar: çene, göğüs ya da ses.'
    - text: En yükseldiği anda ne yapıyorsun?
      quick_replies:
      - text: Sesimi yükseltiyorum
        cues: [tense]
        response: O zaman sesin duyuluyor ama derdin duyulmuyor.
      - text: Ağır konuşuyorum
        response: Öfke geçiyor ama o sözler uzun süre kalıyor.
    - text: Sence o an karşındaki ne hissediyor?
      quick_replies:
      - text: Kırılıyor
        cues: [hurt]
        response: Bunu görmek acıtır ama değişmek için en güçlü nedenin de bu.
      - text: Belki ürküyor
        response: Bunu kabul etmek cesaret ister ve ciddiye almak gerekir.
        risk: third_party_risk
    - text: Altında genelde ne oluyor?
      quick_replies:
      - text: Stres, yorgunluk
        cues: [tired]
        response: Yani bütün günün faturası ona çıkıyor.
      - text: Anlaşılmamak
        cues: [heard]
        response: İhtiyacın haklı; öfke ise onun önüne geçiyor.
    steps:
    - Çenenin kasılması ya da yüzünün ısınması gibi ilk işaretini tanı. O an yarım saat iste ve kavgayı kafanda sürdürmeden yürü.
    - Bir hafta boyunca her parlamayı uyku, açlık, stres ve varsa alkolle birlikte not et. En sık çıkanı değiştir.
    - Öfke için bir doktora ya da psikoloğa danış. Öfkenden korkan biri olduysa bunu bu hafta yap.
    scripts:
    - Düzgün konuşamayacak kadar sinirlendim; yarım saat ara verip döneceğim.
    - Parladığım için özür dilerim, bu senin suçun değil, benim sorumluluğum.
