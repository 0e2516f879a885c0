id: anger_management
quiz_slugs:
- conflict_management
trait_tags:
- conflict_pace
- expressiveness

en:
  name: Anger and temper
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
  reflections:
  - One person’s anger can change the feel of a whole day.
  - It’s hard to say what you think when you’re unsure how it will land.
  - Their anger is theirs to manage, whatever set it off.
  - An outburst can stay with you long after the other person has moved on.
  - You can understand their stress and still mind how it comes out.
  questions:
  - text: When they get angry, do you ever feel afraid?
    quick_replies:
    - No, just worn down
    - text: Yes, I feel afraid
      risk: abuse
  - text: Is the anger usually aimed at you, or at other things?
    quick_replies:
    - Often at me
    - Mostly other things
  - text: How are they afterwards?
    quick_replies:
    - Sorry about it
    - As if nothing happened
  - text: Do you find yourself holding things back to keep them calm?
    quick_replies:
    - Quite often
    - Not really
  - text: Do they see it as something to work on?
    quick_replies:
    - They say so
    - Not at all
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
  self_role:
    reflections:
    - Looking honestly at your own temper isn’t comfortable, and it matters.
    - Anger can arrive faster than your better judgement does.
    - The feeling itself is allowed, and what you do with it can change.
    - A few heated seconds can leave a long stretch of regret.
    questions:
    - text: Can you feel it building, or does it seem to come from nowhere?
      quick_replies:
      - I feel it building
      - It’s very sudden
    - text: What do you tend to do when it peaks?
      quick_replies:
      - Raise my voice
      - Say harsh things
    - text: How do you think it feels for your partner?
      quick_replies:
      - Hurtful
      - Maybe frightening
    - text: What’s usually underneath it?
      quick_replies:
      - Stress or tiredness
      - Feeling unheard
    steps:
    - Learn your earliest sign, such as a tight jaw or a hot face. When it comes, say you need 30 minutes and walk without rehearsing the argument.
    - Note each flare-up for a week, along with sleep, hunger, stress and any alcohol. Change the one that appears most.
    - Ask a doctor or counsellor about help with anger. Make it this week if anyone has ever been frightened by it.
    scripts:
    - I’m getting too angry to talk well, so I’m taking half an hour and then I’ll come back.
    - I’m sorry I lost my temper, that was mine to handle and not your fault.

tr:
  name: Öfke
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
    - Hayır, yalnızca yoruluyorum
    - text: Evet, ondan korkuyorum
      risk: abuse
  - text: Öfkesi genelde sana mı yöneliyor, başka şeylere mi?
    quick_replies:
    - Çoğu zaman bana
    - Başka şeylere
  - text: Sonrasında nasıl davranıyor?
    quick_replies:
    - Pişman oluyor
    - Bir şey olmamış gibi
  - text: Sinirlenmesin diye sustuğun oluyor mu?
    quick_replies:
    - Sık sık
    - Pek olmuyor
  - text: Bunu değiştirmesi gereken bir şey olarak görüyor mu?
    quick_replies:
    - Öyle söylüyor
    - Hiç görmüyor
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
  self_role:
    reflections:
    - Kendi öfkene dürüstçe bakmak kolay değil ama çok değerli.
    - Öfke bazen sağduyudan önce yetişiyor.
    - Öfkelenmek yasak değil; onunla ne yaptığını ise değiştirebilirsin.
    - Birkaç saniyelik bir parlama uzun bir pişmanlık bırakabiliyor.
    questions:
    - text: Yükseldiğini hissediyor musun, yoksa birden mi geliyor?
      quick_replies:
      - Hissediyorum
      - Birden geliyor
    - text: En yükseldiği anda ne yapıyorsun?
      quick_replies:
      - Sesimi yükseltiyorum
      - Ağır konuşuyorum
    - text: Sence o an karşındaki ne hissediyor?
      quick_replies:
      - Kırılıyor
      - Belki ürküyor
    - text: Altında genelde ne oluyor?
      quick_replies:
      - Stres, yorgunluk
      - Anlaşılmamak
    steps:
    - Çenenin kasılması ya da yüzünün ısınması gibi ilk işaretini tanı. O an yarım saat iste ve kavgayı kafanda sürdürmeden yürü.
    - Bir hafta boyunca her parlamayı uyku, açlık, stres ve varsa alkolle birlikte not et. En sık çıkanı değiştir.
    - Öfke için bir doktora ya da psikoloğa danış. Öfkenden korkan biri olduysa bunu bu hafta yap.
    scripts:
    - Düzgün konuşamayacak kadar sinirlendim; yarım saat ara verip döneceğim.
    - Parladığım için özür dilerim, bu senin suçun değil, benim sorumluluğum.
