id: sexual_preferences
quiz_slugs:
- communication
- attraction
trait_tags:
- candor
- expressiveness
- exclusivity

en:
  name: Sexual likes and limits
  keywords:
  - fantasy
  - fantasies
  - kink
  - fetish
  - threesome
  - bdsm
  - toys
  - role play
  - oral
  - anal
  - try new things in bed
  - open relationship
  - porn
  - vanilla
  - positions
  - experiment
  - swinging
  examples:
  - different kinks
  - sharing a fantasy
  - he wants a threesome
  - open relationship
  - how do I tell my wife what I like in bed
  - my boyfriend has a fetish I'm not into
  - my gf wants to try bdsm and I'm more vanilla
  - our sex is always the same routine and I want to experiment
  - my husband watches porn and I don't know how I feel about it
  - I'd like to bring toys into the bedroom
  - my fiancé doesn't like oral sex
  - I need more foreplay
  - she suggested swinging
  - I'm embarrassed about my sexual fantasies
  - he likes dirty talk and it makes me cringe
  - my partner wants to be polyamorous and I'm monogamous
  - we like completely different things sexually
  - he asked about anal and I'm not keen
  - I want her to be more dominant in bed
  - how do we spice things up in the bedroom
  - she wants role play and I feel silly
  - is it ok that he masturbates
  - I'm kinky and worried he'll judge me
  - we can't agree on lights on or off and positions
  - he'd like us to sext but it's not my thing
  - are we sexually incompatible if our turn ons differ
  - my wife wants to open our marriage
  - I want to try new things sexually
  - my husband has a fantasy I'm unsure about
  - how do I ask for what I want in bed
  - my girlfriend is kinkier than me
  - he'd like a threesome and I wouldn't
  - sex has become boring and predictable
  - we're curious about non monogamy
  - I have a fetish and haven't told my wife
  - she won't try anything different in the bedroom
  - I don't enjoy the things he likes sexually
  - does watching porn mean I'm not enough
  - we want to explore bondage safely
  - my fiancé asked to use a vibrator together
  - how do we talk about sexual limits
  - I like it slow and he doesn't
  - what turns her on does nothing for me
  - My husband recently told me about a fantasy of watching me with someone else. He says it is fine if I am not interested, but I can't stop thinking that ordinary sex bores him. How do we talk about what we each want?
  - I have had a particular kink since I was young and have never told anyone. My girlfriend and I have been together two years and I would love to share it, but I am terrified she will think I am weird.
  - My wife and I have a regular sex life but it has been the same two positions for a decade. I would like to be more adventurous and try toys or role play. She is shy about it. How do I suggest it kindly?
  - My boyfriend has asked whether we could try an open relationship, with rules. I am curious but I have always been monogamous and I am not sure where my limits are. I don't want to agree just to please him.
  - I know my fiancé looks at pornography a couple of times a week and he is open about it. The things he watches are nothing like what we do together. Does it mean he wants those things from me?
  - There are things I'd like to do in the bedroom that my wife isn't comfortable with. How do I raise it without pressure?
  - My boyfriend wants to bring another person into our sex life and I don't.
  - I get turned on by something unusual and I'm ashamed to tell my partner. Is it normal?
  - My husband watches a lot of porn and wants me to act it out.
  - My husband has told me about a fantasy of watching me with another man. I am not sure how I feel. Is this normal?
  - I have a fetish that I have never shared with anyone. How do I tell my fiancée without disgusting her?
  - My wife used to be adventurous in bed and now refuses anything but the basics. I miss oral sex and trying things. How do I ask?
  - My boyfriend wants an open relationship or at least a threesome. I only want him. Can we compromise?
  - I enjoy wearing lingerie during sex and my partner finds it strange. Should I give it up?
  reflections:
  - Talking about what you do and don’t want sexually takes real trust.
  - Two people can be well matched and still be curious about different things.
  - A wish can be heard kindly without having to be acted on.
  - Your curiosity and your limits both deserve room here.
  - It’s easy to hear a difference in taste as a comment on you, even when it isn’t.
  questions:
  - text: Is this about something you’d like, or something your partner would?
    quick_replies:
    - text: Something I’d like
      cues: [me]
      response: Sharing a wish is vulnerable. It goes best as an invitation that’s easy to decline.
    - text: Something they’d like
      cues: [partner]
      response: You can hear a wish kindly without having to say yes to it.
  - text: Have you talked about it openly yet?
    quick_replies:
    - text: Yes, a bit
      cues: [spoke_up]
      act: affirm
      response: Then the hardest part is behind you.
    - text: Not yet
      cues: [kept_quiet]
      act: deny
      response: It’s an easier talk fully dressed, with no expectation attached.
  - text: How do you feel when you think about it?
    quick_replies:
    - text: Curious
      response: Curiosity isn’t a commitment. You can go slowly and stop at any point.
    - text: Uneasy
      cues: [anxious]
      response: Listen to that. Unease is reason enough to wait or say no.
  - text: Would a no be easy to say and to hear between you?
    quick_replies:
    - text: I think so
      act: affirm
      response: That’s what makes exploring safe.
    - text: Not really
      act: deny
      response: Then that matters more than the wish itself.
      risk: abuse
  - text: How much does it seem to matter to the relationship?
    quick_replies:
    - text: It’s a nice extra
      response: Then you can keep it light.
    - text: It feels important
      response: Then it helps to find out what it stands for, since there may be other ways there.
  steps:
  - Separately, write a yes, a maybe and a no list. Compare them and start only where you both said yes.
  - Bring it up outside the bedroom, and agree first that talking about something isn’t agreeing to it.
  - Talk about what the appeal is, such as novelty or feeling desired. There may be a way to that feeling that you both like.
  - If you both want to try something, start small and agree on a word that stops it at once. Check in the next day.
  scripts:
  - Could we swap some things we’re curious about, with no pressure to do any of them?
  - I’m glad we can talk about this, and I want us to do only what we both really want.
  - I’d like to tell you what I enjoy and where my limits are, and hear yours too.
  explanation: Sexual tastes are shaped by temperament, experience and upbringing, so no two people match exactly. Fear of being judged often keeps the differences unspoken for a long time.
  normality: Yes, having different tastes and fantasies is very common. What counts is that anything you do is wanted by both of you, and that either can change their mind.

tr:
  name: Cinsel tercihler ve sınırlar
  keywords:
  - fantezi
  - fetiş
  - üçlü
  - yatakta farklı şeyler
  - oyuncak
  - oral
  - anal
  - pozisyon
  - açık ilişki
  - porno
  - yatakta denemek
  - rol yapma
  - yatakta ne istediğimi
  examples:
  - fantezilerimiz farklı
  - fetisi var
  - açık ilişki istiyor
  - üçlü teklif etti
  - yatakta nelerden hoşlandığımı karıma nasıl söylerim
  - sevgilimin ayak fetişi var bana göre değil
  - kiz arkadasim bdsm denemek istiyo
  - yatakta hep aynı şeyler yeni bişeyler denemek istiyorum
  - kocam porno izliyor ne hissedeceğimi bilmiyorum
  - seks oyuncagi almayi teklif etsem mi
  - nişanlım oral seksten hoşlanmıyor
  - ön sevişme daha uzun olsun istiyorum
  - fantezimi anlatmaya utaniyorum
  - sevişirken açık saçık konuşmayı seviyor ben sevmiyorum
  - o çok eşlilik istiyor ben tek eşliyim
  - cinsel zevklerimiz hic uyusmuyor
  - anal denemek istiyor ben sıcak bakmıyorum
  - yatakta daha dominant olmasını isterdim
  - cinsel hayatimizi nasil renklendiririz
  - eşim rol yapma kostüm falan istiyor komik geliyo
  - eşimin mastürbasyon yapması normal mi
  - fantezilerimi soylesem beni yadirgar mi
  - ışık açık mı kapalı mı hangi pozisyon anlaşamıyoruz
  - manitam sexting seviyor benim tarzım değil
  - ten uyumu var ama yatakta tarzlarimiz farkli
  - karım yatakta çok çekingen yeniliğe kapalı
  - erkek arkadaşım değişik pozisyonlar denemek istiyo
  - swinger merakı olduğunu söyledi şaşırdım
  - birlikte erotik film izlemeyi onerdi
  - yatakta neyi isteyip neyi istemediğimi konuşmak istiyorum
  - kocamin fantezileri bana tuhaf geliyor
  - evliliği açmayı konuşuyoruz poliamori
  - beni tahrik eden şeyler onun ilgisini çekmiyor
  - cinsellikte yeni şeyler denemek istiyorum
  - kocamın bir fantezisi var emin değilim
  - yatakta ne istedigimi nasil soylerim
  - kız arkadaşım yatakta benden daha cesur
  - üçlü istiyor ben istemiyorum
  - seks cok sikici ve tekduze oldu
  - açık ilişkiyi merak ediyoruz
  - bir fetişim var karıma söylemedim
  - yatakta farkli hicbir sey denemiyor
  - onun cinsel tercihleri bana uymuyor
  - porno izlemesi ona yetmediğim anlamına mı gelir
  - fantezi denemek istiyoruz nasil baslariz
  - nişanlım birlikte vibratör kullanalım dedi
  - cinsel sınırlarımızı nasıl konuşuruz
  - ben yavas sevismeyi seviyorum o sevmiyor
  - manitamın yatak zevkleri çok farklı
  reflections:
  - Cinsellikte ne isteyip ne istemediğini konuşmak güven ister.
  - Birbirine çok uyan iki insan da farklı şeyleri merak edebilir.
  - Bir isteği anlayışla dinlemek, onu yapmak zorunda olmak demek değil.
  - Merakına da sınırlarına da burada yer var.
  - Zevk farkını, öyle olmasa bile, insan kolayca üstüne alınabiliyor.
  questions:
  - text: Bu senin istediğin bir şey mi, onun istediği mi?
    quick_replies:
    - text: Benim istediğim
      cues: [me]
      response: Bir isteği paylaşmak cesaret ister. Reddetmesi kolay bir davet olarak sunmak en iyisi.
    - text: Onun istediği
      cues: [partner]
      response: Bir isteği anlayışla dinleyebilirsin; evet demek zorunda değilsin.
  - text: Bunu açıkça konuştunuz mu?
    quick_replies:
    - text: Biraz konuştuk
      cues: [spoke_up]
      act: affirm
      response: O zaman en zor kısmı geride kalmış.
    - text: Henüz değil
      cues: [kept_quiet]
      act: deny
      response: Bunu gündelik bir anda, beklenti yokken konuşmak daha kolay.
  - text: Düşününce sende nasıl bir his uyanıyor?
    quick_replies:
    - text: Merak
      response: Merak etmek söz vermek değil. Yavaş gidebilir, istediğin an durabilirsin.
    - text: Huzursuzluk
      cues: [anxious]
      response: O hisse kulak ver. Huzursuzluk, beklemek ya da hayır demek için yeterli.
  - text: Aranızda hayır demek de hayırı duymak da kolay mı?
    quick_replies:
    - text: Bence kolay
      act: affirm
      response: Denemeyi güvenli kılan tam da bu.
    - text: Pek değil
      act: deny
      response: O zaman bu, isteğin kendisinden daha önemli.
      risk: abuse
  - text: Bu konu ilişkiniz için ne kadar önemli görünüyor?
    quick_replies:
    - text: Olmasa da olur
      response: O zaman konuyu hafif tutabilirsiniz.
    - text: Epey önemli
      response: O zaman neyi temsil ettiğini anlamak iyi olur; oraya başka yollar da çıkabilir.
  steps:
  - Ayrı ayrı evet, belki ve hayır listeleri yazın. Karşılaştırıp yalnızca ikinizin de evet dediklerinden başlayın.
  - Konuyu yatak odasının dışında açın. Konuşmanın kabul etmek anlamına gelmediğinde baştan anlaşın.
  - 'Çekici gelenin ne olduğunu konuşun: yenilik mi, arzulanmak mı? Aynı hisse ikinizin de seveceği bir yoldan varabilirsiniz.'
  - İkiniz de denemek istiyorsanız küçük başlayın ve hemen durduracak bir sözcük seçin. Ertesi gün nasıl hissettiğinizi konuşun.
  scripts:
  - Yapmak zorunda hissetmeden, merak ettiklerimizi birbirimize anlatalım mı?
  - Bunu konuşabilmemize seviniyorum; yalnızca ikimizin de gerçekten istediği şeyleri yapalım.
  - Nelerden hoşlandığımı ve sınırlarımı anlatmak, seninkileri de duymak isterim.
  explanation: Cinsel zevkleri mizaç, deneyim ve yetişme biçimi şekillendirir; kimse kimseyle bire bir örtüşmez. Yadırganma korkusu da farkların uzun süre konuşulmamasına yol açar.
  normality: Evet, zevklerin ve fantezilerin farklı olması çok yaygın. Önemli olan, yaşanan her şeyi ikinizin de istemesi ve isteyenin vazgeçebilmesi.
