id: coparenting_stepfamily
quiz_slugs:
- family
trait_tags:
- family_closeness
- allegiance
- joint_decisions

en:
  name: Co-parenting and stepfamilies
  keywords:
  - stepson
  - stepdaughter
  - stepchildren
  - stepmother
  - stepfather
  - stepparent
  - coparent
  - co parenting
  - blended family
  - custody
  - childs father
  - childs mother
  - baby mama
  - previous marriage
  - children from a previous relationship
  - visitation
  - child support
  examples:
  - blended family problems
  - my stepkids hate me
  - co-parenting with my ex
  - being a stepmum
  - my husband's daughter won't accept me
  - my wife's son says I'm not his real dad
  - my boyfriend has kids and I don't know my role
  - when should I introduce my children to my new gf
  - my ex keeps changing the custody schedule
  - the mother of his child makes every handover difficult
  - my fiancé treats his own kids better than mine
  - am I allowed to discipline my stepson
  - my son doesn't get on with my new husband
  - her ex badmouths me to the children
  - our kids from previous marriages fight all the time
  - he spoils his daughter on his weekends out of guilt
  - different rules at their dad's house and ours
  - my child's father never turns up for visits
  - I feel like an outsider when his children stay
  - baby mama drama
  - I'm struggling to bond with my stepdaughter
  - dating a single dad is harder than I expected
  - my ex wife and I can't agree on school holidays
  - he's late with child support again
  - my girlfriend resents the time I spend with my kids from my first marriage
  - the children are caught between two homes
  - how do I be a good stepfather
  - I don't get along with my stepchildren
  - my boyfriend's kids don't like me
  - co parenting with my ex husband is a nightmare
  - my daughter resents her stepdad
  - how do I handle being a step parent
  - my wife's children disrespect me
  - my ex undermines my parenting
  - we're blending our families and it's chaos
  - his child's mother controls our weekends
  - my girlfriend has a son from a previous relationship
  - shared custody handovers are tense
  - my stepson ignores me
  - my kids won't accept my fiancée's children
  - my ex won't stick to visitation
  - I feel second to his daughter
  - how do I coparent with someone I can't stand
  - I married a man with two teenagers who live with us every other week. They ignore me, and when I ask them to do anything they say I am not their mother. My husband stays out of it. What is a stepparent supposed to do?
  - My ex and I share custody of our six year old. He cancels at the last minute, ignores bedtimes and sends messages through her. I want us to co-parent properly for her sake but every pickup is tense.
  - My girlfriend and I are moving in together with my two boys and her daughter. We have very different rules and each of us defends our own children. How do we blend two families without everyone being miserable?
  - My fiancé's ex wife changes the arrangements for their son whenever she likes and he never objects, because he is afraid of losing contact. Our plans always come second and I have no say.
  - I have helped raise my wife's son since he was four. Now his biological father has reappeared and I have been pushed aside. I love that boy and I don't know where I fit any more.
  - My boyfriend's teenage daughter is hostile to me and he lets it go. I don't know what my role is.
  - My son's father cancels visits and badmouths me to him. How do we raise a child together when we can't be civil?
  - My new husband is much harder on my kids than on his own. It is splitting the household.
  reflections:
  - Family life across more than one household has a lot of moving parts and feelings.
  - There’s no ready-made script for who does what in a family like this.
  - It’s hard when decisions that shape your home aren’t all yours to make.
  - You can want the best for the children and still find this difficult.
  - Everyone may be adjusting at a different speed, including you.
  questions:
  - text: Are you the parent here, or the parent’s partner?
    quick_replies:
    - text: I’m the parent
      response: That often means feeling pulled between people you love.
    - text: I’m the partner
      response: That can mean plenty of responsibility with very little say.
  - text: Where is most of the strain?
    quick_replies:
    - text: With the children
      cues: [children]
      response: Children often push back from divided loyalty more than from dislike.
    - text: Between the adults
      cues: [ex_partner]
      response: That’s the part the adults can change, and the children will feel it when they do.
  - text: How long has the current arrangement been in place?
    quick_replies:
    - text: It’s fairly new
      cues: [recent]
      response: Then everyone is still finding their place. This usually takes years, not months.
    - text: A few years
      cues: [long_ago]
      response: What suited everyone at the start may simply have been outgrown.
  - text: Have the adults agreed on who decides what?
    quick_replies:
    - text: Roughly
      cues: [partly]
      act: affirm
      response: The friction usually lives in the bits left rough.
    - text: Not at all
      cues: [kept_quiet]
      act: deny
      response: Then every small decision has to be fought from scratch.
  - text: What would make the biggest difference to you?
    quick_replies:
    - text: Clearer roles
      cues: [limits]
      response: Clear roles make it less personal for everyone.
    - text: Feeling appreciated
      cues: [wanted]
      response: So much of this work goes unthanked. It’s fair to want it seen.
  steps:
  - Agree on three house rules away from the children. Let their own parent take the lead on enforcing them for now.
  - Keep messages between households short, polite and about the children. Use a shared calendar so they never carry the news.
  - Make room for a little one-to-one time with each child, doing something they choose. Don’t ask it to produce closeness straight away.
  - Set a short weekly check-in for the adults at home. Cover one thing that worked and one to adjust.
  scripts:
  - Can we agree on what each of our roles is with the children?
  - I don’t want the children to feel they have to choose between any of us.
  - When plans change, I’d like us to talk before anything is agreed.
  explanation: The adults chose the new arrangement and the children didn’t, so liking someone new can feel disloyal to them. Roles that other families grow into slowly have to be worked out aloud.
  normality: Yes, co-parenting and stepfamilies often take years to settle. Politeness and predictability are a good start, and affection can come later.

tr:
  name: Üvey aile ve ortak ebeveynlik
  keywords:
  - üvey
  - üvey anne
  - üvey baba
  - üvey çocuk
  - ilk evliliğinden
  - önceki evliliğinden
  - velayet
  - çocuğumun babası
  - çocuğunun annesi
  - çocuklu biri
  - görüş günü
  - onun çocuğu
  - kızı beni istemiyor
  examples:
  - üvey annelik zor
  - uvey cocugum beni istemiyor
  - eski eşimle çocuk konusu
  - sevgilimin çocuğu var
  - kocamın ilk evliliğinden olan kızı beni kabullenmiyor
  - karımın oğlu sen benim babam değilsin diyor
  - cocuklu biriyle birlikteyim rolumu bilmiyorum
  - çocuğumu yeni sevgilimle ne zaman tanıştırmalıyım
  - eski eşim görüş günlerini sürekli değiştiriyor
  - cocugun annesi her teslimde sorun cikariyor
  - nişanlım kendi çocuğunu benimkinden ayırıyor
  - üvey oğluma kural koyabilir miyim
  - oglum yeni esimle anlasamiyor
  - eski karısı çocukları bana karşı dolduruyor
  - önceki evliliklerimizden olan çocuklar geçinemiyor
  - hafta sonu kizini alinca vicdandan simartiyor
  - babasının evinde başka kural bizde başka
  - çocuğumun babası görüş gününe gelmiyor
  - esimin cocuklari gelince evde yabanci gibiyim
  - üvey kızımla bağ kuramıyorum
  - boşanmış çocuklu bir adamla ilişki sandığımdan zormuş
  - eski karimla cocugun tatili konusunda anlasamiyoruz
  - çocuğun nafakasını yine yatırmadı
  - kız arkadaşım ilk evliliğimden olan çocuğuma vakit ayırmama bozuluyor
  - cocuk iki ev arasinda kaldi
  - nasıl iyi bir üvey baba olurum
  - boşandık ama çocuğu birlikte büyütmemiz lazım
  - manitamin oglu bana isinamadi
  - ikinci evliliğim onun çocukları benim çocuklarım karıştı
  - ortak velayette iletişimi nasıl yürütürüz
  - uvey kardesler surekli kavga ediyo
  - yeni eşim kızımı istemiyor gibi
  - cici anne olmak istemiyorum ama çocuk bizde kalıyor
  - üvey çocuklarımla anlaşamıyorum
  - sevgilimin çocukları beni sevmiyor
  - eski kocamla cocuk yuzunden surekli sorun yasiyoruz
  - kızım üvey babasını istemiyor
  - üvey ebeveyn olmak nasıl yürür
  - karimin ilk esinden olan cocuklari beni saymiyor
  - eski eşim çocuğa koyduğum kuralları bozuyor
  - iki aileyi birleştirdik ev karıştı
  - cocugunun annesi hafta sonlarimizi belirliyor
  - kız arkadaşımın önceki evliliğinden oğlu var
  - çocuğu babasına teslim ederken hep gerginlik çıkıyor
  - uvey oglum beni yok sayiyor
  - çocuklarım nişanlımın çocuklarını kabullenmedi
  - eski eşim çocuğu göstermiyor
  - esimin ilk evliliginden kizi hep once geliyo
  - boşandığım eşimle nasıl ortak ebeveynlik yaparım
  reflections:
  - Aile hayatı birden fazla eve yayılınca düşünecek şey de duygu da çoğalıyor.
  - Böyle bir ailede kimin ne yapacağının hazır bir tarifi yok.
  - Evini etkileyen kararların hepsinin sende olmaması zor.
  - Çocukların iyiliğini isteyip yine de zorlanabilirsin.
  - Sen de dâhil herkes bu düzene farklı hızda alışıyor olabilir.
  questions:
  - text: Sen çocuğun ebeveyni misin, yoksa ebeveyniyle mi birliktesin?
    quick_replies:
    - text: Ebeveyniyim
      response: Bu çoğu zaman sevdiğin insanların arasında kalmak demek.
    - text: Ebeveyniyle birlikteyim
      response: Bu, çok sorumluluk ama az söz hakkı demek olabiliyor.
  - text: Zorluk en çok nerede yaşanıyor?
    quick_replies:
    - text: Çocuklarla
      cues: [children]
      response: Çocuklar çoğu zaman sevmedikleri için değil, arada kaldıkları için direnir.
    - text: Yetişkinler arasında
      cues: [ex_partner]
      response: Yetişkinlerin değiştirebileceği kısım bu; değişince çocuklar da hisseder.
  - text: Şu anki düzen ne zamandır var?
    quick_replies:
    - text: Yeni sayılır
      cues: [recent]
      response: O zaman herkes hâlâ yerini arıyor. Bu genelde aylar değil, yıllar alır.
    - text: Birkaç yıldır
      cues: [long_ago]
      response: Başta herkese uyan düzen artık dar geliyor olabilir.
  - text: Kimin neye karar vereceği konuşuldu mu?
    quick_replies:
    - text: Kabaca
      cues: [partly]
      act: affirm
      response: Sürtüşme genelde netleşmemiş kısımlardan çıkar.
    - text: Hiç konuşulmadı
      cues: [kept_quiet]
      act: deny
      response: O zaman her küçük karar baştan tartışılıyor.
  - text: Senin için en büyük farkı ne yaratırdı?
    quick_replies:
    - text: Rollerin netleşmesi
      cues: [limits]
      response: Roller netleşince kimse üstüne o kadar alınmaz.
    - text: Emeğimin görülmesi
      cues: [wanted]
      response: Bu emeğin çoğuna teşekkür edilmez. Görülmesini istemen çok doğal.
  steps:
  - Çocuklar yokken üç ev kuralında anlaşın. Uygulamada şimdilik çocuğun kendi ebeveyni önde olsun.
  - İki ev arasındaki mesajlar kısa, nazik ve çocukla ilgili olsun. Ortak bir takvim tutun ki haberi çocuk taşımasın.
  - Her çocukla, onun seçtiği bir şeyi yaparak biraz baş başa vakit geçirin. Hemen yakınlık doğmasını beklemeyin.
  - Evdeki yetişkinler olarak haftada bir kısa konuşun. İyi giden bir şeyi ve değişecek bir şeyi ele alın.
  scripts:
  - Çocuklar konusunda kimin rolünün ne olduğunu netleştirelim mi?
  - Çocukların aramızda seçim yapmak zorunda hissetmesini istemiyorum.
  - Plan değişeceği zaman, söz verilmeden önce konuşalım istiyorum.
  explanation: Yeni düzeni yetişkinler seçer, çocuklar değil; yeni birini sevmek onlara anne ya da babasına haksızlık gibi gelebilir. Başka ailelerde kendiliğinden oturan rolleri burada konuşmak gerekir.
  normality: Evet, böyle ailelerde düzenin oturması çoğu zaman yıllar alır. Nezaket ve tutarlılık iyi bir başlangıçtır, sevgi sonradan gelebilir.
