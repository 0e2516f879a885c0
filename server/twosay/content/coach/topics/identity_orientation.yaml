id: identity_orientation
quiz_slugs: []
trait_tags:
- expressiveness
- visibility

en:
  name: Identity and orientation
  keywords:
  - gay
  - lesbian
  - bisexual
  - bi
  - transgender
  - trans
  - queer
  - asexual
  - nonbinary
  - sexuality
  - orientation
  - come out
  - coming out
  - gender
  - same sex
  - closet
  - questioning
  - crossdress
  examples:
  - am I gay
  - I think I'm bisexual
  - coming out
  - questioning my gender
  - my husband told me he's bi
  - I'm married to a man and think I might be a lesbian
  - my partner came out as trans
  - how do I tell my girlfriend I'm also attracted to men
  - my wife is questioning her sexuality
  - I think I'm asexual
  - my boyfriend is still in the closet and I'm out
  - I'm nonbinary and my fiancé doesn't know
  - my gf wants to transition and I'm not sure what it means for us
  - I'm confused about my sexual orientation
  - my partner keeps getting my pronouns wrong
  - I've only dated guys but I have feelings for women
  - my husband likes to cross dress
  - I wonder whether my boyfriend is gay
  - this is my first same sex relationship and I'm not out yet
  - I feel like my queer identity is invisible in a straight relationship
  - how do I come out to my spouse
  - I don't feel like the gender I was born as
  - she doesn't take my bisexuality seriously
  - I don't know what label fits me
  - my partner is starting hormones
  - could I be aromantic or pansexual
  - I realised late in life that I'm not straight
  - I'm questioning my sexuality
  - I think I might be transgender
  - my wife came out as a lesbian
  - my boyfriend told me he's bisexual
  - how do I tell my family I'm gay
  - I'm attracted to the same sex
  - I'm not sure if I'm straight
  - my husband says he's a woman inside
  - I like both men and women
  - my girlfriend came out as non binary
  - I'm afraid to come out
  - I have gender dysphoria and my partner doesn't know
  - I'm gay and married to a woman
  - my fiancée identifies as ace
  - how do I support my partner's transition
  - am I a lesbian or just curious
  - I am 38, married with two children, and over the last year I have realised that I am attracted to women and perhaps always have been. I love my husband. I don't know whether I am bisexual or gay, or how to tell him.
  - My partner of six years has come out as a transgender woman. I want to be supportive and I am proud of her, but I have always thought of myself as straight and I am confused about where that leaves us.
  - My boyfriend and I have been together for two years but he is not out to anyone, so in public I am his flatmate. I understand his reasons, yet it is hard to go back into the closet for him.
  - I have felt uncomfortable being seen as a man for most of my life and I have started to explore my gender identity in private. My fiancée has no idea. I am afraid that being myself will mean losing her.
  - My girlfriend recently told me she thinks she is on the asexual spectrum. She says it is who she is and nothing to do with me. I would like to understand her orientation and what it could mean for our relationship.
  - My boyfriend told his friends that I'm bi without asking. I feel outed and exposed.
  - My husband likes wearing women's clothes and I don't know what it means for us.
  - I was born a girl but feel like a boy and I don't know how to tell my partner or family.
  - my partner outed me
  - how do I come out to my wife
  - am I gay or just curious
  - I am married to a man but I think I might be a lesbian. I have never said it aloud. How do I work out who I am?
  - My husband has told me he is transgender. I love him and I don't know what it means for us.
  - I told my girlfriend in confidence that I am bisexual and she told her family. I was not ready to be out.
  reflections:
  - Questions about who someone is can touch a lot at once, and they deserve time.
  - Nobody has to settle on a label for their feelings to be real.
  - Relief, fear and love can all be present in something like this.
  - Understanding an identity and deciding about a relationship can be separate steps.
  - This is very personal, and you can go at whatever pace suits you here.
  questions:
  - text: Is this about your own identity or your partner’s?
    quick_replies:
    - text: My own
      cues: [me]
      response: Thank you for trusting me with it. You set the pace, and no label is required.
    - text: My partner’s
      cues: [partner]
      response: You can support them and have feelings of your own about it.
  - text: Is it a new question, or one that’s been there a while?
    quick_replies:
    - text: Fairly new
      cues: [recent]
      response: Then nothing needs deciding yet.
    - text: A long while
      cues: [long_ago, from_start]
      response: That’s a long time to hold something so personal.
  - text: Is there anyone you can safely talk to about it?
    quick_replies:
    - text: Yes, someone
      cues: [support]
      act: affirm
      response: I’m glad. One safe person makes a great difference.
    - text: Not yet
      cues: [nobody]
      act: deny
      response: It’s wise to choose carefully. Safety comes before telling anyone.
  - text: What feels biggest at the moment?
    quick_replies:
    - text: Understanding it
      cues: [unsure]
      response: Understanding tends to come gradually, and it’s fine to be unsure meanwhile.
    - text: How others will react
      cues: [my_people]
      response: That worry is real, and nobody is owed this before the time is right.
  - text: What do you most hope to hold on to?
    quick_replies:
    - text: Being true to myself
      cues: [freedom]
      response: That’s a sound thing to steer by.
    - text: The bond we have
      cues: [love, relationship]
      response: Care for each other can last through a lot of change.
  steps:
  - Write down what you know, what you’re unsure of and what needn’t be decided yet. Keep it somewhere private.
  - Look for an LGBTQ+ support service or an affirming counsellor. Many welcome partners and people who are still questioning.
  - Let the person whose identity it is choose who hears and when. Safety comes first, and waiting is a valid choice.
  - If it feels safe to talk together, make the first conversation only about understanding. Leave decisions for later ones.
  scripts:
  - There’s something personal I’d like us to talk about, and we don’t need answers today.
  - I care about you, and I want us both to be able to be ourselves.
  - Can we keep this between us until we both feel ready?
  explanation: People come to understand their orientation or gender at different ages, often when life finally leaves room for it. Nobody causes it, and it doesn’t make earlier love untrue.
  normality: Yes, sexual orientation and gender vary naturally, and people ask these questions at every age. Mixed feelings are common for both people in a couple.

tr:
  name: Kimlik ve yönelim
  keywords:
  - eşcinsel
  - gey
  - gay
  - lezbiyen
  - biseksüel
  - trans
  - aseksüel
  - cinsel yönelim
  - yönelimim
  - cinsiyet kimliği
  - hemcins
  - kuir
  - lgbt
  - kimliğimi
  examples:
  - eşcinsel miyim
  - biseksuel olabilirim
  - cinsel yönelimim
  - cinsiyet kimliğimi sorguluyorum
  - kocam biseksüel olduğunu söyledi
  - bir erkekle evliyim ama lezbiyen olabilirim
  - sevgilim trans oldugunu acikladi
  - kız arkadaşıma erkeklerden de hoşlandığımı nasıl söylerim
  - karım yönelimini sorguluyor
  - aseksuel oldugumu dusunuyorum
  - ben açık bir geyim erkek arkadaşım hâlâ gizli
  - nonbinaryim nişanlım bilmiyor
  - partnerim gecis surecine baslamak istiyor
  - yönelimim konusunda kafam çok karışık
  - hemcinsime ilgi duyuyorum
  - hep erkeklerle ciktim ama kadinlardan hoslaniyorum
  - eşim kadın kıyafetleri giymeyi seviyor
  - sevgilim gay olabilir mi
  - ilk kez hemcinsimle iliskim var kimse bilmiyor
  - kuir kimliğim ilişkimde görünmez oldu
  - eşime gey olduğumu nasıl açıklarım
  - dogdugum cinsiyete ait hissetmiyorum
  - manitam biseksüelliğimi ciddiye almıyor
  - kendimi hangi kimlikle tanımlayacağımı bilmiyorum
  - sevgilim hormon tedavisine basliyor uyum sureci
  - panseksüel miyim aromantik mi çözemedim
  - bu yaşta hetero olmadığımı fark ettim
  - lgbt bireyim acilmaya cekiniyorum
  - kızlardan mı erkeklerden mi hoşlanıyorum bilmiyom
  - lezbiyen olduğumu aileme söylemeli miyim
  - esimin escinsel oldugunu ogrendim
  - iki cinse de ilgi duyuyorum
  - kimliğimi saklamaktan yoruldum geyim
  - cinsel yönelimimi sorguluyorum
  - trans olabileceğimi düşünüyorum
  - karim lezbiyen oldugunu soyledi
  - sevgilim biseksüelmiş
  - aileme eşcinsel olduğumu nasıl söylerim
  - kendi cinsimden hoslaniyorum
  - hetero olduğumdan emin değilim
  - kocam kendini kadın gibi hissettiğini söyledi
  - hem kadinlardan hem erkeklerden hoslaniyorum
  - partnerim ikili cinsiyete uymadığını açıkladı
  - yönelimimi açıklamaya çekiniyorum
  - cinsiyet disforisi yasiyorum
  - geyim ama bir kadınla evliyim
  - nişanlım aseksüelmiş
  - trans sevgilime nasil destek olurum
  - lezbiyen miyim merak mı
  reflections:
  - İnsanın kim olduğuna dair sorular pek çok şeye dokunur ve zaman ister.
  - Duyguların gerçek olması için bir ad konması gerekmiyor.
  - Böyle bir konuda rahatlama, kaygı ve sevgi bir arada olabilir.
  - Bir kimliği anlamak ile ilişki hakkında karar vermek ayrı adımlar olabilir.
  - Bu çok kişisel bir konu; burada istediğin hızda ilerleyebilirsin.
  questions:
  - text: Konu senin kimliğin mi, onunki mi?
    quick_replies:
    - text: Benim kimliğim
      cues: [me]
      response: Paylaştığın için sağ ol. Hızı sen belirlersin; bir ad koyman da gerekmiyor.
    - text: Onun kimliği
      cues: [partner]
      response: Hem ona destek olabilir hem de kendi duygularını yaşayabilirsin.
  - text: Bu yeni bir soru mu, bir süredir var mı?
    quick_replies:
    - text: Yeni sayılır
      cues: [recent]
      response: O zaman henüz hiçbir şeye karar vermek gerekmiyor.
    - text: Uzun zamandır var
      cues: [long_ago, from_start]
      response: Bu kadar kişisel bir şeyi taşımak için uzun bir süre.
  - text: Bunu güvenle konuşabileceğin biri var mı?
    quick_replies:
    - text: Evet, var
      cues: [support]
      act: affirm
      response: Buna sevindim. Güvenli tek bir kişi çok şey değiştirir.
    - text: Henüz yok
      cues: [nobody]
      act: deny
      response: Dikkatli seçmen doğru. Güvenlik, anlatmaktan önce gelir.
  - text: Şu an en büyük gelen hangisi?
    quick_replies:
    - text: Anlamaya çalışmak
      cues: [unsure]
      response: Anlamak zamanla olur; o arada emin olmamak da olağan.
    - text: Çevrenin tepkisi
      cues: [my_people]
      response: Bu kaygı gerçek; zamanı gelmeden kimseye açıklama borcu yok.
  - text: En çok neyi korumak istiyorsun?
    quick_replies:
    - text: Kendim olabilmeyi
      cues: [freedom]
      response: Bu, yol gösterecek sağlam bir şey.
    - text: Aramızdaki bağı
      cues: [love, relationship]
      response: Birbirinize verdiğiniz değer pek çok değişime dayanabilir.
  steps:
  - Bildiklerini, emin olmadıklarını ve henüz karar gerektirmeyenleri yaz. Kimsenin görmeyeceği bir yerde sakla.
  - LGBTİ+ alanında deneyimli, yargılamayan bir danışman ara. Çoğu, sorgulayanlarla ve partnerleriyle de çalışır.
  - Kimin ne zaman öğreneceğine kimliğin sahibi karar versin. Önce güvenlik gelir; beklemek de bir seçenektir.
  - Konuşmak güvenliyse ilk konuşmayı yalnızca birbirinizi anlamaya ayırın. Kararları sonraya bırakın.
  scripts:
  - Seninle kişisel bir konuyu konuşmak istiyorum, bugün yanıt bulmamız gerekmiyor.
  - Sana değer veriyorum ve ikimiz de kendimiz olabilelim istiyorum.
  - İkimiz de hazır olana kadar bu aramızda kalabilir mi?
  explanation: İnsanlar yönelimlerini ya da cinsiyet kimliklerini farklı yaşlarda, çoğu zaman hayat buna yer açınca anlar. Buna kimse sebep olmaz ve bu, yaşanmış sevgiyi yalan yapmaz.
  normality: Evet, yönelim ve cinsiyet kimliği insandan insana doğal olarak değişir; bu sorular her yaşta sorulur. İki tarafın da karışık duygular yaşaması olağandır.
