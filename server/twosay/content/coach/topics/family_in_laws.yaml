id: family_in_laws
quiz_slugs:
- family
- loyalty
trait_tags:
- family_closeness
- allegiance
- joint_decisions

en:
  name: Family and in-laws
  keywords:
  - in laws
  - mother in law
  - father in law
  - sister in law
  - their mother
  - their parents
  - their family
  - interfering
  - meddling
  - mamas boy
  - family visits
  - holidays with family
  - takes their side
  - relatives
  - overbearing
  examples:
  - my mother in law
  - in-laws interfering
  - he's a mummy's boy
  - overbearing MIL
  - my husband always takes his mother's side
  - my wife's parents turn up unannounced
  - we can't agree whose family to visit at Christmas
  - my boyfriend tells his mom everything about us
  - my father in law criticises how we run our home
  - my sister in law keeps stirring up drama
  - living with my in laws is driving me mad
  - my gf's family expects us every Sunday
  - my fiancé's mum has taken over the wedding planning
  - he won't stand up to his parents
  - I'm caught between my wife and my mother
  - her dad has an opinion on every decision we make
  - his mother has a key and lets herself in
  - my partner wants his elderly mother to move in
  - the grandparents ignore our rules
  - I feel like an outsider at their family gatherings
  - she's on the phone to her mum five times a day
  - how do we set limits with the in-laws
  - his brother has been staying with us for months
  - my husband doesn't want to visit my parents
  - her relatives meddle in our marriage
  - he puts his family before me
  - thanksgiving with my inlaws is always a nightmare
  - I don't get along with my in laws
  - my mother-in-law is always interfering
  - my husband lets his mom run our life
  - my wife's family is too involved
  - his parents visit far too often
  - her sister is rude to me and she says nothing
  - we argue about how much time to spend with his family
  - my mother and my wife don't get on
  - my boyfriend's mum treats him like a baby
  - I dread staying with her parents
  - my father-in-law oversteps
  - he never defends me to his mother
  - my fiancée can't say no to her mom
  - his family expects us to do everything for them
  - my brother in law causes trouble between us
  - my parents keep giving us unwanted advice
  - My mother in law lives ten minutes away and drops in most days. She rearranges my kitchen and tells me how her son likes things done. My husband says that is just how she is. How do I get him to back me up?
  - My wife is very close to her parents and consults them before me on everything, from cars to holidays. We spend every weekend at their house. I like them, but I feel I married the whole family.
  - Since our baby arrived my own mum and my husband have been at odds. She gives advice, he feels undermined, and they both complain to me. I am stuck in the middle and dread every visit.
  - We moved in with my fiancé's parents to save for a deposit. They are generous but they comment on when we get up, what we eat and where we go. He turns back into a teenager around them and says nothing.
  - Every year my girlfriend's family assumes we will spend all the holidays with them, and her mother guilt trips her if we suggest seeing mine. My parents have not had us for Christmas in four years.
  - My own mother guilt trips me for spending time with my fiancé and wants a say in everything. How do I handle her?
  - My wife and my sister can't stand each other and I'm stuck in the middle of the family drama.
  - His parents treat me like an outsider and he never stands up for me.
  - We live with my father and it's putting a strain on our marriage.
  - My mother-in-law lets herself into our home and tells me how to raise my children. My husband won't stand up to her.
  - My mother relies on me for everything and makes me feel guilty for spending time with my fiancé. How do I build my own life?
  - My wife's parents and sister are involved in every decision we make. I feel like an outsider in my marriage.
  - My husband and my father can't stand each other and I am caught in the middle at every holiday.
  - We live with my boyfriend's mom and she treats me like a maid. He says that is just how she is.
  reflections:
  - Family matters are delicate, because love and loyalty pull in more than one direction.
  - What feels ordinary in one family can feel like a lot in another.
  - You can respect a family and still want some things to be just for the two of you.
  - It’s hard to raise this without it sounding like an attack on people someone loves.
  - Relatives are much easier to handle when you feel like a team.
  questions:
  - text: Is this mostly about your partner’s family or your own?
    quick_replies:
    - text: My partner’s family
      cues: [their_people, partner]
      response: That’s delicate, because any complaint can sound like an attack on people they love.
    - text: My own family
      cues: [my_people, me]
      response: Old roles are strong. It’s hard to be a partner and someone’s child at once.
  - text: Is it more about their time with you, or their say in things?
    quick_replies:
    - text: Time and visits
      cues: [visits]
      response: That’s at least something you can count and agree on.
    - text: Opinions and interfering
      cues: [interference]
      response: Then it’s about who gets to decide things in your life together.
  - text: Do you and your partner see it the same way?
    quick_replies:
    - text: Mostly
      cues: [affirmation]
      act: affirm
      response: That’s half the work done already.
    - text: Not at all
      cues: [sides_with_family, defensive]
      act: deny
      response: Then the first conversation is between you two, before any relative.
  - text: What happens when one of you tells the family no?
    quick_replies:
    - text: It causes upset
      cues: [tense, guilt]
      response: Upset doesn’t mean the no was wrong. New limits usually get tested.
    - text: We never really do
      cues: [kept_quiet]
      response: Then they may have no idea there’s a line at all.
  - text: What would help you most?
    quick_replies:
    - text: Feeling backed up
      cues: [backing]
      response: Much is bearable when you know your partner is beside you.
    - text: Clearer limits
      cues: [limits]
      response: Limits hold best when each of you explains them to your own side.
  steps:
  - Choose one situation you’d like to change and agree on it as a couple first. Whoever’s family it is passes it on, saying we.
  - Before the next visit, agree how long it will last and on a quiet signal for when one of you needs backing.
  - Talk about one specific moment and how it affected you. Leave the relative’s character out of it.
  - Make a habit of saying you’ll check with each other before accepting any family plan.
  scripts:
  - I’m not asking anyone to choose sides, I’d just like us to decide things together first.
  - It would mean a lot to feel we’re a team when family is around.
  - Thank you for thinking of us, we’ll talk it over and let you know.
  explanation: Every family has unwritten rules about closeness, advice and duty. Becoming a couple shifts those, and the person in the middle can feel disloyal whichever way they turn.
  normality: Yes, friction with family is very common, especially around weddings, babies and holidays. It usually eases once the couple agrees where their own limits are.

tr:
  name: Aileler ve kayınlar
  keywords:
  - kaynana
  - kaynanam
  - kayınvalide
  - kayınpeder
  - görümce
  - elti
  - annesi karışıyor
  - ana kuzusu
  - annesinin sözünden
  - ailesi karışıyor
  - bayramda
  - akraba
  - annesinin tarafını
  - kayın
  examples:
  - kaynanam her şeye karışıyor
  - kayinvalide sorunu
  - kocam ana kuzusu
  - görümcem çıldırtıyor
  - eşim hep annesinin tarafını tutuyor
  - karımın ailesi çat kapı geliyor
  - bayramda once kimin ailesine gidicez kavgasi
  - sevgilim her şeyimizi annesine anlatıyor
  - kayınpederim evimizin düzenine laf ediyor
  - eltim surekli ortaligi karistiriyo
  - aile apartmanında oturuyoruz nefes alamıyorum
  - her pazar kayınvalidemlere gitmek zorundayız
  - nisanlimin annesi dugunu mobilyayi her seyi kendi seciyor
  - ailesine karşı beni hiç savunmuyor
  - annemle karım arasında kaldım
  - kayinbabam her kararimiza burnunu sokuyor
  - kaynanamda anahtar var istediği zaman giriyor
  - eşim annesini yanımıza almak istiyor
  - babaanne torun konusunda bizi dinlemiyor
  - onların sülalesinde hep el kızıyım
  - hanim gunde bes kere annesiyle konusuyor dolduruyorlar
  - eşimin ailesine nasıl sınır koyarız
  - kaynım aylardır bizde kalıyor
  - kocam benim aileme gitmek istemiyor
  - akrabalari evliligimize mudahale ediyor
  - ailesi hep benden önce geliyor
  - gelin kaynana kavgasından bıktım
  - baldızım bacanağım sürekli bizde
  - manitamin ablasi her isimize karisiyo
  - kayınvalidemle aynı evde yaşıyoruz
  - kaynanam laf sokuyor eşim susuyor
  - annesinin sozunden cikmiyor
  - dünürler birbirine girdi arada biz kaldık
  - kaynanamla anlaşamıyorum
  - kayınvalidem sürekli müdahale ediyor
  - kocam annesinin hayatimizi yonetmesine izin veriyor
  - karımın ailesi fazla içimizde
  - eşimin anne babası çok sık geliyor
  - gorumcem bana kotu davraniyor esim ses cikarmiyor
  - ailesine ne sıklıkla gideceğimiz sorun oluyor
  - annemle eşim geçinemiyor
  - sevgilim cok anneci
  - kayınpederlerde kalmak istemiyorum
  - eşimin ailesi her şeyimize karışıyor
  - annesine karsi arkamda durmuyor
  - nişanlım annesine hayır diyemiyor
  - ailesi benden sürekli hizmet bekliyor
  - kayinbiraderim aramizi bozuyo
  - kaynanam yüzünden kavga ediyoruz
  reflections:
  - Aile konuları hassastır, çünkü insanın gönlü birden fazla yöne çekilir.
  - Bir ailede sıradan olan şey ötekine fazla gelebiliyor.
  - Hem ailelere saygı duyup hem de bazı şeylerin ikinize kalmasını isteyebilirsin.
  - Bu konuyu, kimsenin sevdiklerine laf ediyor gibi olmadan açmak zor.
  - İkiniz aynı tarafta hissedince ailelerle baş etmek çok kolaylaşır.
  questions:
  - text: Konu daha çok onun ailesi mi, seninki mi?
    quick_replies:
    - text: Onun ailesi
      cues: [their_people, partner]
      response: Bu hassas; çünkü her şikâyet, sevdiklerine saldırı gibi duyulabiliyor.
    - text: Benim ailem
      cues: [my_people, me]
      response: Eski roller güçlüdür. Aynı anda hem eş hem evlat olmak zor.
  - text: Zorlayan şey görüşme sıklığı mı, kararlara karışılması mı?
    quick_replies:
    - text: Görüşme sıklığı
      cues: [visits]
      response: Bu en azından sayılabilen, üzerinde anlaşılabilen bir şey.
    - text: Karışılması
      cues: [interference]
      response: O zaman mesele, ortak hayatınızda kararları kimin verdiği.
  - text: İkiniz bu duruma aynı gözle bakıyor musunuz?
    quick_replies:
    - text: Çoğunlukla
      cues: [affirmation]
      act: affirm
      response: O zaman işin yarısı tamam.
    - text: Hiç bakmıyoruz
      cues: [sides_with_family, defensive]
      act: deny
      response: O zaman ilk konuşma aileyle değil, ikinizin arasında olmalı.
  - text: Biriniz aileye hayır deyince ne oluyor?
    quick_replies:
    - text: Kırgınlık çıkıyor
      cues: [tense, guilt]
      response: Kırgınlık çıkması hayırın yanlış olduğunu göstermez. Yeni sınırlar hep sınanır.
    - text: Pek diyemiyoruz
      cues: [kept_quiet]
      response: O zaman ortada bir sınır olduğunu bilmiyor olabilirler.
  - text: Sana en çok ne iyi gelirdi?
    quick_replies:
    - text: Arkamda durması
      cues: [backing]
      response: Yanında durduğunu bilince pek çok şey daha kolay çekilir.
    - text: Daha net sınırlar
      cues: [limits]
      response: Sınırlar, herkes kendi ailesine anlatınca daha iyi tutar.
  steps:
  - Değişmesini istediğin tek bir durumu seç ve önce aranızda anlaşın. Herkes kendi ailesiyle, “biz” diyerek konuşsun.
  - Sıradaki ziyaretten önce ne kadar süreceğini konuşun. Destek isteyen için aranızda küçük bir işaret belirleyin.
  - Tek bir olayı ve sana ne hissettirdiğini anlat. O kişinin huyunu konuya katma.
  - Aileden gelen bir plana evet demeden önce birbirinize danışmayı alışkanlık edinin.
  scripts:
  - Kimse taraf seçsin demiyorum, yalnızca kararları önce ikimiz konuşalım istiyorum.
  - Ailelerin yanında birbirimizin arkasında durmamız benim için çok önemli.
  - Bizi düşündüğünüz için sağ olun, aramızda konuşup size haber verelim.
  explanation: Her ailenin yakınlık, öğüt ve görev konusunda yazısız kuralları vardır. Yeni bir çift bu düzeni değiştirir; arada kalan da ne yapsa birine haksızlık ediyor gibi hisseder.
  normality: Evet, özellikle düğün, bebek ve bayram zamanlarında ailelerle sürtüşme çok yaygın. Çift kendi sınırlarında anlaşınca çoğu zaman hafifler.
