id: relationship_history
quiz_slugs:
- jealousy
- trust
trait_tags:
- past_ties
- reassurance
- privacy

en:
  name: A partner’s past
  keywords:
  - their past
  - sexual past
  - body count
  - previous partners
  - retroactive jealousy
  - slept with before me
  - number of partners
  - past relationships
  - before we met
  - more experienced
  - virgin
  - compare myself to exes
  - my past
  examples:
  - retroactive jealousy
  - her body count
  - his past bothers me
  - her sexual history
  - I can't stop thinking about my girlfriend's previous partners
  - my boyfriend has slept with a lot more people than me
  - I compare myself to my husband's exes
  - my wife was married before and I feel second best
  - he's my first but I'm not his
  - should I ask how many people she's been with
  - my fiancé cheated in a past relationship and it worries me
  - I keep picturing her with the guys before me
  - he was engaged once before we met
  - my gf had a wild phase at uni and I can't let it go
  - my partner judges me for my dating history
  - I found old love letters from before my time
  - he's a widower and I feel I can't live up to his late wife
  - she once hooked up with someone I know, years before us
  - I'm much less experienced than my partner
  - how much should we share about past relationships
  - I wish I'd never asked about his past
  - he's already done everything with someone else
  - I keep asking her for details about former lovers
  - did he love his first girlfriend more than me
  - she's been divorced twice, is that a red flag
  - how do I accept my wife's past
  - he still has photos from old relationships in a box
  - I can't get over my girlfriend's past
  - my boyfriend's past relationships bother me
  - I'm jealous of the people she was with before me
  - he has had so many sexual partners
  - I obsess over my wife's sexual past
  - she wasn't a virgin when we met and it bugs me
  - my husband holds my past against me
  - I keep asking about his previous girlfriends
  - her number is much higher than mine
  - he used to sleep around before we met
  - I feel like I'm competing with his past
  - should I tell my fiancé how many partners I've had
  - I hate thinking about who he dated before
  - she talks about her old relationships and it stings
  - his dating history makes me uneasy
  - it was before me but I can't stop imagining it
  - My girlfriend told me early on how many people she had slept with and it was more than I expected. It was all before we met and she has done nothing wrong, but I get intrusive images daily. How do I get over her past?
  - My husband was with his first wife for twelve years. They have no contact at all, yet I obsess about their wedding, their holidays and whether he was happier then. I hate that I will never be his first anything.
  - I waited a long time before having a relationship, and my fiancé had dozens of casual flings in his twenties. He says they meant nothing. I feel inexperienced and keep wondering how I measure up to them.
  - I was honest with my boyfriend about my romantic history and now he keeps bringing it up and asking for more details. I can't change what I did before I knew him and I don't think I should be ashamed.
  - After ten years of marriage I learned that my wife once had a serious relationship with a much older man, long before me. I know it is ancient history, so I don't understand why it is bothering me so much.
  - My girlfriend has had many more sexual partners than I have and I can't stop picturing it. How do I get over her past?
  - My husband keeps asking about men I was with before we met and holds it against me.
  reflections:
  - The past can feel oddly present when it belongs to someone you love.
  - It’s hard to be troubled by something that neither of you can change.
  - Knowing it came before you two doesn’t always quiet the feeling.
  - Imagination tends to make an earlier chapter more vivid than it ever was.
  - Questions about the past are often really about feeling special now.
  questions:
  - text: Whose past is causing the strain?
    quick_replies:
    - text: My partner’s
      cues: [their_people, partner]
      response: It’s hard to compete with something you can only imagine.
    - text: Mine
      cues: [my_people, me]
      response: It’s wearing to answer for a time before you were together.
  - text: How often does it come up?
    quick_replies:
    - text: Now and then
      cues: [partly]
      response: It’s worth noticing what kind of day it tends to come up on.
    - text: Nearly every day
      cues: [often]
      response: Then the past is taking a lot of your present.
  - text: Does going over the details help, or make it worse?
    quick_replies:
    - text: It helps briefly
      cues: [short_lived]
      response: That brief relief is what keeps the questions coming.
    - text: It makes it worse
      cues: [worse]
      response: Then more details aren’t the cure, however much they beckon.
  - text: Is it more about comparison, or about values?
    quick_replies:
    - text: Comparison
      cues: [not_enough]
      response: Then the real question is about being enough now.
    - text: Values
      cues: [background]
      response: Then who each of you is today is the better evidence.
  - text: Leaving the past aside, how are things between you today?
    quick_replies:
    - text: Really good
      cues: [fine]
      response: That’s worth protecting from something that’s already over.
    - text: A bit shaky
      cues: [tense]
      response: Then the past may be standing in for something current.
  steps:
  - Agree on two weeks with no questions about the past and no looking anyone up. Notice whether it gets quieter.
  - When the past comes up, name the present worry behind it. Talk about that one instead.
  - Decide together what’s useful to know, such as sexual health, and what each of you may keep private.
  - Plan something neither of you has done before. It gives your attention a story that’s only yours.
  scripts:
  - Neither of us owes an apology for life before we met, and I’d like to focus on us.
  - When the past comes up, could we talk about the feeling instead of the details?
  - Can we tell each other what feels different and special about this?
  explanation: The mind treats an old relationship like a current rival and looks for certainty in details. Each detail gives it more to picture, so asking seldom settles it.
  normality: A twinge about a partner’s past is common. If it turns into daily thoughts, repeated questioning or shaming, it’s worth getting help with it.

tr:
  name: Geçmiş ilişkiler
  keywords:
  - geçmişi
  - geçmişini
  - benden önce
  - eski ilişkileri
  - geçmişini kafama takıyorum
  - kaç kişiyle
  - ilki değilim
  - bakire
  - geçmişimi sorguluyor
  - daha önce nişanlanmış
  - tecrübeli
  - geçmiş kıskançlığı
  examples:
  - geçmişini kafama takıyorum
  - gecmisini kiskaniyorum
  - benden öncekiler
  - ilki ben değilim
  - kız arkadaşımın önceki ilişkilerini düşünmeden duramıyorum
  - sevgilim benden önce çok kişiyle birlikte olmuş
  - kendimi kocamin eski sevgilileriyle kiyasliyorum
  - karım daha önce evlenmiş kendimi ikinci hissediyorum
  - o benim ilkim ama ben onun ilki değilim
  - kac kisiyle birlikte oldugunu sorsam mi
  - nişanlım önceki ilişkisinde aldatmış bu beni düşündürüyor
  - benden önceki adamlarla hayal edip duruyorum
  - benden once nisanlanip ayrilmis
  - manitamın üniversitede hızlı bi geçmişi varmış
  - eşim beni geçmiş ilişkilerim yüzünden yargılıyor
  - tanismadan onceki ask mektuplarini buldum
  - rahmetli eşinin yerini tutamam gibi geliyor
  - yıllar önce tanıdığım biriyle çıkmış
  - ondan cok daha tecrubesizim
  - geçmiş ilişkileri ne kadar anlatmalı
  - keşke geçmişini hiç sormasaydım
  - her seyi daha once baskasiyla yasamis
  - eski ilişkilerinin detaylarını sorup duruyorum
  - ilk aşkını benden çok mu sevdi
  - iki kere bosanmis bu kotu isaret mi
  - karımın geçmişini nasıl kabullenirim
  - bakire olmaması kafama takılıyor
  - cinsel gecmisi beni rahatsiz ediyo
  - erkek arkadaşım eskiden çok çapkınmış
  - mazisini sindiremiyorum
  - benden once 7 yillik iliskisi olmus aklimdan cikmiyo
  - geçmişimi öğrenince bana bakışı değişti
  - kocamın bekarlık dönemindeki ilişkileri içime dert
  - sevgilimin geçmişini aşamıyorum
  - erkek arkadaşımın geçmiş ilişkileri beni rahatsız ediyor
  - benden once birlikte olduklarini kiskaniyorum
  - geçmişte çok fazla partneri olmuş
  - karımın cinsel geçmişine takıldım
  - benden once baskasiyla birlikte olmus kabullenemiyorum
  - kocam geçmişimi yüzüme vuruyor
  - önceki sevgililerini sorup duruyorum
  - benden cok daha fazla iliskisi olmus
  - tanışmadan önce çok takılmış
  - geçmişiyle yarışıyor gibiyim
  - nisanlima kac iliskim oldugunu soylesem mi
  - benden önce kimlerle çıktığını düşünmek canımı sıkıyor
  - eski ilişkilerini anlatınca bozuluyorum
  - manitamin gecmisi icime sinmiyo
  - benden önceydi ama gözümün önünden gitmiyor
  reflections:
  - Sevdiğin insanın geçmişi bazen bugün yaşanıyormuş gibi yakın gelir.
  - İkinizin de değiştiremeyeceği bir şeyin araya girmesi zor.
  - Sizden önce yaşandığını bilmek duyguyu her zaman susturmuyor.
  - Hayal gücü, eski bir dönemi olduğundan çok daha canlı gösterebiliyor.
  - Geçmişe dair soruların altında çoğu zaman bugün özel olma isteği yatar.
  questions:
  - text: Aranıza giren kimin geçmişi?
    quick_replies:
    - text: Onun geçmişi
      cues: [their_people, partner]
      response: Yalnızca hayal edebildiğin bir şeyle yarışmak zor.
    - text: Benim geçmişim
      cues: [my_people, me]
      response: Birlikte olmadığınız bir zamanın hesabını vermek yıpratır.
  - text: Bu konu ne sıklıkla gündeme geliyor?
    quick_replies:
    - text: Ara sıra
      cues: [partly]
      response: Daha çok nasıl günlerde gündeme geldiğine bakmaya değer.
    - text: Neredeyse her gün
      cues: [often]
      response: O zaman geçmiş, bugününüzden çok şey alıyor.
  - text: Ayrıntıları konuşmak rahatlatıyor mu, daha mı kötü yapıyor?
    quick_replies:
    - text: Kısa süre rahatlatıyor
      cues: [short_lived]
      response: Soruları bitmez yapan da o kısa rahatlama.
    - text: Daha kötü yapıyor
      cues: [worse]
      response: O zaman ne kadar merak edilse de çare daha fazla ayrıntı değil.
  - text: Mesele daha çok kıyaslama mı, değerler mi?
    quick_replies:
    - text: Kıyaslama
      cues: [not_enough]
      response: O zaman asıl soru, bugün yeterli olup olmamakla ilgili.
    - text: Değerler
      cues: [background]
      response: O zaman en iyi kanıt, bugün kim olduğunuz.
  - text: Geçmişi bir yana koyarsak bugün aranız nasıl?
    quick_replies:
    - text: Gayet iyi
      cues: [fine]
      response: Bunu, çoktan bitmiş bir şeyden korumaya değer.
    - text: Biraz sallantıda
      cues: [tense]
      response: O zaman geçmiş, bugüne ait bir şeyin yerini tutuyor olabilir.
  steps:
  - İki hafta geçmişle ilgili soru sormamayı ve kimseyi araştırmamayı deneyin. Konunun hafifleyip hafiflemediğine bakın.
  - Geçmiş açıldığında altındaki bugünkü kaygıyı bul. Onu konuşun.
  - Cinsel sağlık gibi bilinmesi gerekenleri ve kişiye özel kalabilecekleri birlikte belirleyin.
  - İkinizin de daha önce yapmadığı bir şey planlayın. Aklınızda yalnızca size ait bir anı olsun.
  scripts:
  - Tanışmadan önceki hayatımız için birbirimize özür borçlu değiliz; ben bize bakmak istiyorum.
  - Geçmiş açıldığında ayrıntıları değil de ne hissettiğimizi konuşsak olur mu?
  - Bu ilişkiyi bizim için neyin özel kıldığını birbirimize anlatalım mı?
  explanation: Zihin, bitmiş bir ilişkiyi bugünkü bir rakip gibi görür ve ayrıntılarda kesinlik arar. Her ayrıntı yeni bir sahne verdiği için sormak pek rahatlatmaz.
  normality: Sevdiğinin geçmişine biraz içlenmek yaygındır. Her gün düşünmeye, sorgulamaya ya da utandırmaya dönüşürse destek almaya değer.
