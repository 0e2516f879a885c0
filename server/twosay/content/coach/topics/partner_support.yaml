id: partner_support
quiz_slugs:
- effort
- loyalty
trait_tags:
- attentiveness
- allegiance
- expressiveness

en:
  name: Supporting my partner
  keywords:
  - partner is depressed
  - depression
  - their anxiety
  - support them
  - help them
  - grieving
  - illness
  - diagnosed
  - cancer
  - lost their job
  - burnout
  - bipolar
  - panic attacks
  - passed away
  - caregiver
  - mental health
  - be there for
  examples:
  - my partner is depressed
  - supporting my wife
  - he's grieving
  - carer burnout
  - how do I help my boyfriend with his anxiety
  - my husband lost his job and is really down
  - my gf's mum died and I don't know what to say
  - my wife was diagnosed with cancer
  - my fiancé is burnt out and stressed from work
  - she has panic attacks and I feel helpless
  - how can I be there for him without trying to fix it
  - my partner has a chronic illness and I'm exhausted from caring
  - he's struggling with his mental health and won't see a therapist
  - my wife has postnatal depression
  - my girlfriend is overwhelmed by exams, how can I comfort her
  - he hasn't been himself since his dad passed away
  - my husband has bipolar and I want to support him
  - she's recovering from surgery and feeling low
  - I don't know how to cheer him up
  - looking after my sick partner is taking a toll
  - her father is in hospital and she's falling apart
  - my boyfriend is going through a hard time
  - she barely gets out of bed and I'm worried about her
  - he's in constant pain and I can't make it better
  - how do I encourage my wife to get help
  - I have to be the strong one while he's ill
  - my gf has an eating disorder and I want to help
  - my husband has depression and I don't know how to help
  - how can I support my girlfriend through grief
  - my wife is really stressed and I want to help
  - my boyfriend is ill and I'm looking after him
  - her anxiety is bad at the moment, what can I do
  - he just lost his mother
  - my fiancée got a scary diagnosis
  - how do I comfort my partner
  - she's having a rough time at work and cries a lot
  - he's been so low since the accident
  - I want to be there for her
  - supporting him is wearing me out
  - my wife's mental health is getting worse
  - he's depressed and refuses help
  - what do I say when she's struggling
  - my husband has dementia and I'm his caregiver
  - My husband has been depressed since he was made redundant in March. He sleeps late, has stopped seeing people and says he is a failure. I try to encourage him but nothing helps. How do I support him without burning out myself?
  - My girlfriend lost her brother suddenly two months ago. Some days she wants to talk and others she can't bear company. I am so afraid of saying the wrong thing. What does a grieving person need from a partner?
  - My wife has multiple sclerosis and I have gradually become her carer as well as working full time. I love her and would not be anywhere else, but I am worn out and I feel guilty for even admitting it.
  - My fiancé has severe anxiety and has just started medication and therapy. When he spirals I don't know whether to reassure him, distract him or leave him be. I want to be helpful while he gets better.
  - My boyfriend is a junior doctor under enormous pressure. He comes home shattered and has cried twice this week. I cook and listen but I feel useless. Is there more I can do to help him through the stress?
  - My wife has severe anxiety and won't see anyone about it. How can I help her without burning out?
  - My boyfriend came back from the army with PTSD and pushes me away. How do I be there for him?
  - My husband has a chronic illness and I've become his carer. I feel guilty for being tired.
  - My husband has been depressed since he lost his job and won't get help. I am trying to be strong for both of us. How can I help him?
  - My girlfriend has panic attacks and I never know what to do. How do I support her without burning out?
  - My wife's mother died in March and she is not coping. She pushes me away when I try to comfort her.
  - My fiancé was diagnosed with bipolar disorder. I want to be there for him but it is taking a toll on me.
  reflections:
  - It’s hard to watch someone you love struggle when you can’t take it away.
  - Wondering how to help is already a way of caring for them.
  - You don’t need perfect words to be a comfort.
  - When one of you is going through something, it reaches you both.
  - Your own tiredness counts too, even if theirs seems bigger.
  questions:
  - text: How long have things been hard for them?
    quick_replies:
    - text: It’s recent
      cues: [recent]
      response: Early on, simply being there does more than the right words.
    - text: A long while
      cues: [long_ago]
      response: Long stretches need a pace you can keep up.
  - text: Have they been able to say what helps?
    quick_replies:
    - text: A little
      cues: [partly]
      act: affirm
      response: Trust that, even if it seems too small to count.
    - text: They don’t know
      cues: [unsure]
      act: deny
      response: That’s common. Two concrete offers are easier to answer than an open question.
  - text: Is anyone else supporting them?
    quick_replies:
    - text: Yes, there are others
      cues: [support]
      act: affirm
      response: Good. You get to be the partner, and not the whole team.
    - text: It’s mostly me
      cues: [nobody]
      act: deny
      response: That’s a lot for one person. Bringing in others is care too.
  - text: How are you holding up yourself?
    quick_replies:
    - text: I’m managing
      cues: [fine]
      response: I’m glad. Keep up whatever is letting you manage.
    - text: I’m running low
      cues: [tired, heavy]
      response: That isn’t selfish to admit. You need looking after as well.
  - text: What’s hardest for you in this?
    quick_replies:
    - text: Feeling helpless
      response: Company helps even when it fixes nothing.
    - text: Missing how we were
      cues: [changed]
      response: You’re allowed to miss that and still be on their side.
  steps:
  - Ask whether they’d like listening, practical help or distraction today. The answer may be different tomorrow.
  - Offer one concrete thing, like making dinner or coming to an appointment. It’s easier to accept than an open offer.
  - Bring in one more source of support, such as a friend, a relative or their doctor. If they ever talk about not wanting to live, get urgent help.
  - Keep one thing in your week that restores you, and treat it as part of looking after you both.
  scripts:
  - You don’t have to be okay for me, I’m here either way.
  - Would it help more to talk, to have a hand with something or just to have company?
  - I care about you too much to be your only support, so could we find some more help together?
  explanation: Illness, grief and stress use up the energy people normally have for closeness. They may withdraw or seem flat, and that often says little about how they feel about you.
  normality: Yes, it’s common to feel helpless, tired or even resentful while caring for someone. Those feelings usually mean you need some support too.

tr:
  name: Zor gününde destek olmak
  keywords:
  - depresyonda
  - destek olmak
  - hasta
  - hastalık
  - vefat
  - yas
  - işten çıkarıldı
  - kanser
  - panik atak
  - yanında olmak
  - zor dönem
  - moral vermek
  - babasını kaybetti
  - annesini kaybetti
  - tedavi
  examples:
  - eşim depresyonda
  - nasil destek olurum
  - sevgilim yasta
  - kocam hasta
  - erkek arkadaşımın anksiyetesi var nasıl yardım ederim
  - kocam işten çıkarıldı morali çok bozuk
  - kiz arkadasimin annesi vefat etti ne diyecegimi bilmiyorum
  - karıma kanser teşhisi kondu
  - nişanlım iş stresinden tükenmiş durumda
  - panik atak geciriyor elimden bisey gelmiyor
  - zor gününde yanında olmak istiyorum ama nasıl
  - eşimin kronik hastalığı var bakımından yoruldum
  - psikolojisi kotu ama psikologa gitmiyor
  - karım lohusa depresyonu yaşıyor
  - manitam kpss yüzünden çok stresli nasıl moral veririm
  - babasini kaybettiginden beri kendinde degil
  - eşim bipolar ona destek olmak istiyorum
  - ameliyat oldu çok keyifsiz ne yapabilirim
  - onu nasil teselli ederim
  - hasta eşime bakarken ben de yıprandım
  - babası yoğun bakımda sevgilim perişan
  - sevgilim zor bi donemden geciyo
  - yataktan çıkmıyor onun için endişeleniyorum
  - sürekli ağrısı var iyi gelemiyorum
  - yardim almasi icin nasil ikna ederim cok cokkun
  - o hastayken hep güçlü durmak zorundayım
  - kız arkadaşımda yeme bozukluğu var yardımcı olmak istiyorum
  - atanamadi diye yikildi nasil toparlarim onu
  - iş yerinde mobbing görüyor her akşam ağlıyor
  - kocam kemoterapi alıyor nasıl güç veririm
  - esim bunalimda hicbir seyden zevk almiyor
  - sınavı kazanamadı yüzünü güldürmek istiyorum
  - derdine derman olamıyorum çok üzgün
  - kocam depresyonda nasıl yardım ederim
  - kız arkadaşıma yas sürecinde nasıl destek olurum
  - karim cok stresli yardim etmek istiyorum
  - sevgilim hasta ona ben bakıyorum
  - kaygı bozukluğu arttı onun için ne yapabilirim
  - annesini yeni kaybetti
  - nişanlıma kötü bir teşhis kondu
  - eşime nasıl moral verebilirim
  - isyerinde zor gunler geciriyor destek olmak istiyorum
  - kazadan beri morali çok düşük
  - onun yanında olmak istiyorum zor zamanında
  - destek olmaktan ben de tukendim
  - karımın ruh sağlığı kötüye gidiyor
  - depresyonda ama yardım kabul etmiyor
  - manitam cok uzgun ne desem iyi gelir
  - eşimin hastalığı ikimizi de zorluyor
  reflections:
  - Sevdiğin insan zorlanırken yükünü üstünden alamamak ağır gelir.
  - Nasıl yardım edebileceğini düşünmen bile ona özen gösterdiğini anlatıyor.
  - İyi gelmek için kusursuz sözler bulman gerekmiyor.
  - Biriniz zor bir dönemden geçince bu ikinize de dokunur.
  - Onun derdi daha büyük görünse de senin yorgunluğun da önemli.
  questions:
  - text: Ne zamandır zorlanıyor?
    quick_replies:
    - text: Yeni başladı
      cues: [recent]
      response: İlk zamanlarda yanında olmak, doğru sözü bulmaktan daha çok işe yarar.
    - text: Uzun zamandır
      cues: [long_ago]
      response: Uzun süren dönemler, sürdürebileceğin bir tempo ister.
  - text: Neyin iyi geldiğini söyleyebiliyor mu?
    quick_replies:
    - text: Biraz
      cues: [partly]
      act: affirm
      response: Sayılmayacak kadar küçük görünse de söylediğine güven.
    - text: O da bilmiyor
      cues: [unsure]
      act: deny
      response: Bu çok yaygın. İki somut teklif, açık uçlu bir sorudan daha kolay cevaplanır.
  - text: Ona destek olan başka kimse var mı?
    quick_replies:
    - text: Evet, var
      cues: [support]
      act: affirm
      response: İyi. Bütün ekip olmak yerine sevgilisi olarak kalabilirsin.
    - text: Çoğunlukla ben
      cues: [nobody]
      act: deny
      response: Bu tek kişi için çok. Başkalarından yardım almak da özen göstermektir.
  - text: Peki sen nasılsın bu arada?
    quick_replies:
    - text: İdare ediyorum
      cues: [fine]
      response: Buna sevindim. Seni ayakta tutan neyse onu sürdür.
    - text: Çok yoruldum
      cues: [tired, heavy]
      response: Bunu söylemek bencillik değil. Senin de bakıma ihtiyacın var.
  - text: Senin için en zor tarafı ne?
    quick_replies:
    - text: Elimden bir şey gelmemesi
      response: Hiçbir şeyi çözmese de yanında olman iyi geliyor.
    - text: Eski hâlimizi özlemek
      cues: [changed]
      response: Hem onun yanında olup hem de o günleri özleyebilirsin.
  steps:
  - Bugün dinlenilmek mi, bir işin ucundan tutulması mı, kafa dağıtmak mı istediğini sor. Yanıtı yarın değişebilir.
  - Yemeği yapmak ya da randevuya birlikte gitmek gibi somut bir şey öner. Kabul etmesi daha kolay olur.
  - Bir arkadaş, bir akraba ya da doktoru gibi bir desteği daha devreye sok. Yaşamak istemediğinden söz ederse hemen acil yardım al.
  - Haftanda sana iyi gelen bir şeyi koru. Bunu ikinize de bakmanın bir parçası say.
  scripts:
  - Benim için iyi görünmek zorunda değilsin, her hâlinde yanındayım.
  - Konuşmak mı iyi gelir, bir işine yardım etmem mi, yoksa yalnızca yanında oturmam mı?
  - Seni çok önemsiyorum ve tek desteğin ben olmayayım istiyorum; birlikte yardım arayalım mı?
  explanation: Hastalık, yas ve stres, insanın yakınlığa ayırdığı gücü tüketir. İçine kapanması ya da durgunlaşması çoğu zaman sana olan hisleriyle ilgili değildir.
  normality: Evet, birine destek olurken çaresiz, yorgun, hatta kızgın hissetmek yaygındır. Bu duygular genelde senin de desteğe ihtiyacın olduğunu gösterir.
