id: personal_boundaries
quiz_slugs:
- social_boundaries
- trust
trait_tags:
- independence
- privacy
- joint_decisions

en:
  name: Space and boundaries
  keywords:
  - boundaries
  - boundary
  - need space
  - alone time
  - me time
  - smothered
  - suffocated
  - say no
  - personal space
  - independence
  - controlling
  - tells me what to wear
  - my own decisions
  - people pleaser
  - time to myself
  examples:
  - I need more space
  - setting boundaries
  - I feel smothered
  - I can't say no
  - how do I ask my wife for alone time
  - my boyfriend takes it personally when I want a night to myself
  - my husband doesn't respect my boundaries
  - my gf has opinions on what I wear
  - I'm a people pleaser and always give in
  - my fiancé makes plans for me without asking
  - she walks in while I'm in the bathroom
  - he keeps tickling me after I say it's annoying
  - I feel guilty for wanting time on my own
  - my partner read my diary
  - he's a bit bossy about how I spend my free time
  - I'm an introvert and need to recharge alone
  - she interrupts me constantly when I work from home
  - how do I set a limit without hurting him
  - my girlfriend asked for space and I don't know what that means
  - he keeps pushing after I've said no to a plan
  - is it selfish to want a solo trip
  - she uses my things without asking
  - I want to make my own decisions about my hair and tattoos
  - I never get a minute to myself
  - what's the difference between a boundary and being controlling
  - I need to be more assertive with my partner
  - he tries to change my habits and tell me what to do
  - how do I set boundaries with my boyfriend
  - I need time to myself
  - my wife doesn't give me any space
  - he ignores my boundaries
  - I feel suffocated by my girlfriend
  - I find it hard to say no to my husband
  - she wants a say in everything I do
  - I want more independence and freedom
  - my fiancé doesn't understand that I need alone time
  - he oversteps my limits
  - how do I stand up for myself
  - is it wrong to want personal space
  - he doesn't like it when I do my own thing
  - I say yes when I mean no
  - my partner says he needs space
  - she tells me how to live my life
  - I love my husband but I need an hour to myself after work, and he follows me around chatting and looks wounded if I close a door. How do I explain that wanting personal space is not a rejection?
  - I have never been good at saying no. My girlfriend suggests something, I agree to keep her happy and then feel resentful. I would like to learn to state my own needs and limits without feeling like a bad person.
  - My boyfriend has started offering views on my outfits, what I eat and how I use my weekends. He isn't nasty about it and backs off if I insist, but I want him to understand that these are my choices.
  - I have told my wife several times that I don't want her opening my post or volunteering me for things. She says married people shouldn't need boundaries. Is it unreasonable to want a few things that are only mine?
  - My fiancée says she feels suffocated and wants two evenings a week to herself. I want to respect that, but I was raised to think couples do everything together. How much independence is healthy?
  - My boyfriend gives me ultimatums about who I visit and where I go. How do I stand my ground?
  - My wife wants to be involved in everything I do and I need some freedom.
  - he decides everything and I never get a say
  - she always has to have her own way
  - he doesn't want me visiting my family and says he'll leave if I go
  - my partner tries to tell me what I can and can't do
  - My boyfriend sulks whenever I want to visit my family or spend a day by myself. I need some independence. How do I say so?
  - I can't say no to my partner and end up agreeing to things I resent. How do I set limits without guilt?
  reflections:
  - Being close to someone doesn’t stop you being your own person.
  - A limit can be hard to voice when you don’t want it heard as rejection.
  - People need different amounts of room, and that isn’t a measure of love.
  - Often you only find out where a line is when it gets stepped on.
  - Being able to say no is part of what makes a yes mean something.
  questions:
  - text: Is this more about time alone, or about making your own choices?
    quick_replies:
    - text: Time alone
      cues: [apart, limits]
      response: People need very different amounts of it, and that says little about love.
    - text: My own choices
      cues: [freedom]
      response: Then it’s about being trusted to run your own life.
  - text: Has the limit been put into plain words yet?
    quick_replies:
    - text: Yes, clearly
      cues: [spoke_up]
      act: affirm
      response: Then the question is whether it’s being respected.
    - text: Only hinted at
      cues: [kept_quiet]
      act: deny
      response: Hints are easy to miss. Plain words are kinder in the end.
  - text: What happens when one of you says no?
    quick_replies:
    - text: It’s accepted
      cues: [fine]
      response: That’s a good foundation.
    - text: There’s pushback
      cues: [tense]
      response: A no that has to be defended each time gets tiring to say.
  - text: What makes it hardest to hold a line?
    quick_replies:
    - text: Feeling guilty
      cues: [guilt]
      response: Guilt often comes with a new boundary, and fades with practice.
    - text: The reaction
      cues: [tense]
      response: Their disappointment is allowed. Making you pay for it isn’t.
  - text: What would a bit more room give you?
    quick_replies:
    - text: A chance to recharge
      cues: [tired]
      response: Then they’d get a better-rested you, which is worth telling them.
    - text: Feeling like myself
      cues: [freedom]
      response: That’s not a luxury. A relationship needs two whole people.
  steps:
  - Choose one limit and put it in a sentence about what you need and what you’ll do. Share it at a calm moment.
  - Practise saying you’ll think about it before agreeing to things. It gives you time to find your real answer.
  - Put some time apart in the week for each of you, with something together afterwards.
  - If a limit is pushed, repeat it once in the same words without adding reasons. If saying no ever feels unsafe, talk to someone you trust.
  scripts:
  - Time to ourselves is good for us both, and it doesn’t mean anything is wrong.
  - I’m glad to hear what you think, and this one is my decision.
  - That doesn’t work for me, and I’d like you to take my no as it is.
  explanation: In some families closeness means sharing everything, and in others it means leaving room. Until limits are spoken, one person’s care can be the other’s crowding.
  normality: Yes, wanting time, privacy and choices of your own is healthy in any relationship. A partner may feel disappointed by a limit and should still respect it.

tr:
  name: Kişisel alan ve sınırlar
  keywords:
  - sınır
  - sınır koymak
  - kişisel alan
  - yalnız kalmak istiyorum
  - boğuluyorum
  - hayır diyemiyorum
  - her şeyime karışıyor
  - kıyafetime karışıyor
  - özgürlük
  - kısıtlıyor
  - kendime vakit
  - nefes aldırmıyor
  - baskı
  examples:
  - kişisel alan istiyorum
  - sinir koyamiyorum
  - hayır diyemiyorum
  - her şeyime karışıyor
  - karımdan biraz yalnız kalmayı nasıl isterim
  - sevgilim kendime vakit ayırınca alınıyor
  - kocam sinirlarima saygi duymuyor
  - erkek arkadaşım kıyafetime karışıyor
  - kırılmasın diye her şeye evet diyorum
  - nisanlim bana sormadan benim adima plan yapiyor
  - kapıyı çalmadan banyoya dalıyor
  - hoşlanmıyorum dediğim halde gıdıklamaya devam ediyor
  - yalniz kalmak istedigim icin sucluluk duyuyorum
  - eşim günlüğümü okumuş
  - boş vaktimde ne yapacağıma o karar vermek istiyor
  - ice donuk biriyim kafa dinlemem lazim
  - evden çalışırken sürekli odama giriyor
  - kırmadan nasıl sınır çizerim
  - kiz arkadasim biraz alan istedi ne demek bu
  - istemiyorum dediğim planda ısrar edip duruyor
  - tek başıma tatile gitmek istemem bencillik mi
  - esyalarimi sormadan kullaniyor
  - saçıma dövmeme kendim karar vermek istiyorum
  - kendime ait bir dakikam yok
  - manitam cok darliyo nefes alamiyorum
  - ilişkide özgürlüğümü korumak istiyorum
  - beni değiştirmeye çalışıyor şunu yap bunu yapma
  - kisitlanmis hissediyorum
  - çok üstüme geliyor biraz rahat bıraksın
  - evlilikte özel alan olmaz diyor
  - kendi kararlarimi kendim vermek istiyorum
  - sınırlarımı sürekli ihlal ediyor
  - eşime kendi isteklerimi kabul ettiremiyorum hep uyuyorum
  - sevgilime nasıl sınır koyarım
  - kendime ait zamana ihtiyacım var
  - karim bana hic alan birakmiyor
  - sınırlarımı umursamıyor
  - kız arkadaşım beni bunaltıyor
  - kocama hayir demekte zorlaniyorum
  - yaptığım her şeye karışıyor
  - biraz daha özgür olmak istiyorum
  - nisanlim yalniz kalma ihtiyacimi anlamiyor
  - sınırımı aşıyor
  - kendi isteklerimi nasıl savunurum
  - kisisel alan istemek yanlis mi
  - kendi başıma bir şey yapmamdan hoşlanmıyor
  - istemediğim halde evet diyorum planlara
  - manitam alana ihtiyacim var diyo
  - giyimime kuşamıma karışmasın istiyorum
  - her şeye o karar veriyor bana fikrimi sormuyor
  - hep onun dediği oluyor
  reflections:
  - Birine yakın olmak, kendin olmaktan vazgeçmek demek değil.
  - Reddetmek gibi anlaşılmasın isteyince sınırı söylemek zorlaşıyor.
  - Herkesin ihtiyaç duyduğu alan farklı ve bu, sevginin ölçüsü değil.
  - İnsan çizgisinin nerede olduğunu çoğu zaman üstüne basılınca anlıyor.
  - Eveti anlamlı kılan biraz da hayır diyebilmek.
  questions:
  - text: Mesele daha çok yalnız kalabilmek mi, kendi kararlarını vermek mi?
    quick_replies:
    - text: Yalnız kalabilmek
      cues: [apart, limits]
      response: Herkesin buna ihtiyacı farklıdır; bu, sevgiyle pek ilgili değil.
    - text: Kendi kararlarım
      cues: [freedom]
      response: O zaman mesele, kendi hayatını yönetmene güvenilmesi.
  - text: Bu sınır hiç açıkça dile getirildi mi?
    quick_replies:
    - text: Evet, açıkça
      cues: [spoke_up]
      act: affirm
      response: O zaman soru, buna saygı gösterilip gösterilmediği.
    - text: Yalnızca ima edildi
      cues: [kept_quiet]
      act: deny
      response: İmalar kolay kaçar. Açık söz sonunda daha az kırar.
  - text: Biriniz hayır deyince ne oluyor?
    quick_replies:
    - text: Kabul ediliyor
      cues: [fine]
      response: Bu iyi bir temel.
    - text: Israr başlıyor
      cues: [tense]
      response: Her seferinde savunulması gereken bir hayırı söylemek yorar.
  - text: Bir sınırı korumayı en çok ne zorlaştırıyor?
    quick_replies:
    - text: Suçluluk duymak
      cues: [guilt]
      response: Yeni sınırlar çoğu zaman suçlulukla gelir; zamanla azalır.
    - text: Gelen tepki
      cues: [tense]
      response: Hayal kırıklığı yaşayabilir; ama bedelini sana ödetemez.
  - text: Biraz daha alan sana ne kazandırırdı?
    quick_replies:
    - text: Dinlenirdim
      cues: [tired]
      response: O zaman yanına dinlenmiş dönersin; bunu ona söylemeye değer.
    - text: Kendim gibi hissederdim
      cues: [freedom]
      response: Bu bir lüks değil. İlişki, iki bütün insan ister.
  steps:
  - Tek bir sınır seç; neye ihtiyacın olduğunu ve ne yapacağını bir cümleye dök. Sakin bir anda söyle.
  - Bir şeye evet demeden önce “bir düşüneyim” demeyi dene. Gerçek yanıtını bulmana zaman kalır.
  - Haftada ikinize de ayrı geçireceğiniz bir vakit koyun. Ardından birlikte bir şey yapın.
  - Sınırın zorlanırsa yeni gerekçe eklemeden aynı cümleyi bir kez daha söyle. Hayır demek güvenli gelmiyorsa güvendiğin biriyle konuş.
  scripts:
  - Kendimize vakit ayırmak ikimize de iyi gelir; bu, aramızda sorun var demek değil.
  - Fikrini duymak isterim ama bu kararı ben vereceğim.
  - Bu bana uymuyor ve hayır dediğimde kabul etmeni istiyorum.
  explanation: Kimi ailede yakınlık her şeyi paylaşmak, kiminde birbirine alan bırakmaktır. Sınırlar konuşulmadıkça birinin ilgisi ötekini bunaltabilir.
  normality: Evet; kendine ait zaman, mahremiyet ve karar hakkı istemek her ilişkide sağlıklıdır. Karşındaki bir sınıra üzülebilir ama yine de saygı göstermelidir.
