id: children_parenting
quiz_slugs:
- future_planning
- family
trait_tags:
- joint_decisions
- family_closeness
- allegiance

en:
  name: Children and parenting
  keywords:
  - want children
  - have a baby
  - parenting
  - pregnant
  - pregnancy
  - newborn
  - toddler
  - discipline
  - raising children
  - ivf
  - fertility
  - miscarriage
  - abortion
  - childfree
  - another child
  - bedtime
  - our son
  - our daughter
  examples:
  - he doesn't want kids
  - different parenting styles
  - new baby stress
  - I'm pregnant
  - I want a baby and my husband isn't ready
  - my wife is too strict with the children
  - we disagree about how to discipline our son
  - my boyfriend wants children and I'm childfree
  - since our daughter was born we're only mum and dad
  - my gf is pregnant and it wasn't planned
  - he undermines me in front of the kids
  - we've been trying to conceive for two years
  - IVF is putting a strain on us
  - she wants a second child and I'm done
  - my fiancé changed his mind about having a family
  - I do every night feed while he sleeps
  - we can't agree on screen time or bedtime
  - I'm always the bad cop with our toddler
  - our teenager plays us off against each other
  - the newborn has left us with no sleep and no patience
  - how do we decide whether to have children
  - we haven't been the same since the miscarriage
  - my partner gives in to every tantrum
  - our four year old still sleeps in our bed
  - I'm nervous about becoming a father
  - infertility is pulling us apart
  - how do we parent as a team
  - I want kids and my partner doesn't
  - we disagree about parenting
  - my husband doesn't help with the baby
  - we argue about how to raise our children
  - my wife wants a baby and I'm not ready
  - having a baby has changed our relationship
  - we can't get pregnant
  - he's too soft on our son
  - my girlfriend doesn't want children
  - should we have another child
  - our kids' behaviour is causing tension between us
  - pregnancy is making things hard between us
  - she overrules me with our daughter
  - we're new parents and struggling
  - my fiancé wants a big family and I want one child
  - I do all the childcare
  - When we married we both said we might want children one day. I am 36 now and certain that I do, and my husband has told me he probably never will. I love him and I can't imagine not being a mother.
  - Our son is five months old and my wife and I have turned into exhausted shift workers. We compete over who is more tired and disagree about sleep training. How do couples get through the first year with a baby?
  - My partner thinks children need firm rules and consequences, and I prefer gentle parenting. Our two girls have learned to come to me when he says no. We end up contradicting each other in front of them.
  - I found out last week that I am pregnant. My boyfriend and I have only been together for a year and he has gone pale and quiet about becoming a dad. We need to talk about what we want to do.
  - My fiancée and I have had three failed rounds of fertility treatment. She wants to keep trying and I would like to think about adoption. Every pregnancy announcement from friends is painful for both of us.
  - I want a baby and my husband keeps saying not yet. I am 36. Should we wait until he feels ready?
  - My wife is strict and I am lenient, and the kids play us off against each other. How do we parent as a team?
  reflections:
  - Few things touch a couple as deeply as questions about children.
  - When something matters this much, even a small difference can feel huge.
  - You each bring your own childhood to this, often without noticing.
  - It can be hard to look after the two of you with so much feeling going elsewhere.
  - Mixed feelings are allowed here, even the ones people rarely say aloud.
  questions:
  - text: Is this about having children, or raising them?
    quick_replies:
    - text: Having children
      cues: [having_children]
      response: That’s one of the few choices with no halfway point, so it deserves patience.
    - text: Raising them
      cues: [children]
      response: You’re both trying to do right by them, usually while tired.
  - text: How close are the two of you in how you see it?
    quick_replies:
    - text: Fairly close
      response: Then start from what you share, and the gap will look smaller.
    - text: Far apart
      response: That’s hard. Understanding each other’s reasons has to come before any deciding.
  - text: Do you get a chance to talk about it calmly, just you two?
    quick_replies:
    - text: Sometimes
      cues: [partly]
      act: affirm
      response: Those talks are worth protecting, even when they settle nothing.
    - text: Hardly ever
      cues: [denial, tense]
      act: deny
      response: Then it only comes up when you’re least able to handle it well.
  - text: How much of your view comes from your own upbringing?
    quick_replies:
    - text: A lot of it
      cues: [affirmation]
      act: affirm
      response: Telling them that story may do more than arguing the position.
    - text: Not much
      cues: [denial]
      act: deny
      response: It may be different for your partner, so their story is worth asking for.
  - text: What do you most need from your partner in this?
    quick_replies:
    - text: To feel like a team
      cues: [backing]
      response: You can be a team before you agree. It starts with facing the question together.
    - text: To be understood
      cues: [heard]
      response: Being understood is possible even while you still disagree.
  steps:
  - Find half an hour alone when neither of you is exhausted. Each share one hope and one fear, without deciding anything.
  - Each name one thing from your own childhood you’d want to pass on and one you wouldn’t. It often explains the rest.
  - Write down what you already agree on, then the single question that’s still open. Keep the next talk to that question.
  - Keep a small part of this week for the two of you, with no talk of children. Ask someone for practical help if you need it.
  scripts:
  - This matters so much to us both, and I want to understand how it looks to you.
  - What’s your biggest worry about this, the one that’s hard to say?
  - I’d like us to face this as a team, even where we don’t agree yet.
  explanation: Children, hoped for or already here, stir up your deepest values and your own early years. With stakes that high, a different view can feel like a threat.
  normality: Yes, deciding about children, trying for them and raising them all test close couples. Finding it hard doesn’t mean you’re failing.

tr:
  name: Çocuk ve ebeveynlik
  keywords:
  - çocuk istiyor
  - çocuk istemiyor
  - çocuk yapmak
  - bebek
  - hamile
  - hamilelik
  - tüp bebek
  - çocuk yetiştirmek
  - ebeveynlik
  - ikinci çocuk
  - düşük
  - kürtaj
  - çocuğu şımartıyor
  - disiplin
  - oğlumuz
  - kızımız
  - anne olmak
  - baba olmak
  examples:
  - çocuk istemiyor
  - cocuk yetistirmede anlasamiyoruz
  - bebekten sonra
  - hamileyim
  - ben bebek istiyorum kocam hazır değil
  - karım çocuklara karşı çok katı
  - oglumuzun disiplini konusunda ters dusuyoruz
  - sevgilim çocuk istiyor ben hiç istemiyorum
  - kızımız doğduğundan beri sadece anne baba olduk
  - kiz arkadasim hamile planli degildi
  - çocukların yanında benim dediğimi bozuyor
  - iki yıldır çocuğumuz olmuyor
  - tup bebek sureci bizi cok yipratti
  - eşim ikinci çocuğu istiyor ben istemiyorum
  - nişanlım çocuk konusunda fikrini değiştirdi
  - geceleri bebege hep ben kalkiyorum o uyuyor
  - tablet ve uyku saati konusunda anlaşamıyoruz
  - çocuğa karşı kötü polis hep ben oluyorum
  - ergen oglumuz bizi birbirimize dusuruyor
  - yenidoğanla uykusuzluktan birbirimize tahammülümüz kalmadı
  - çocuk yapıp yapmamaya nasıl karar veririz
  - dusukten sonra eskisi gibi olamadik
  - eşim çocuğu çok şımartıyor her istediğini yapıyor
  - dört yaşındaki kızımız hala bizimle yatıyor
  - baba olmaya hazir miyim bilmiyorum
  - kısırlık tedavisi aramızı açtı
  - anne baba olarak nasıl aynı dili konuşuruz
  - kocam cocukla hic ilgilenmiyor
  - anne olmak istiyorum o sürekli erteliyor
  - çocuğun okulu kreşi konusunda ayrı düşünüyoruz
  - manitam ilerde cocuk dusunmuyomus
  - hamilelikte eşimle çok gerildik
  - bebek bakımı tamamen bana kaldı
  - ben çocuk istiyorum eşim istemiyor
  - çocuk eğitiminde anlaşamıyoruz
  - kocam bebege hic bakmiyor
  - çocukları nasıl büyüteceğimiz konusunda tartışıyoruz
  - karım bebek istiyor ben hazır değilim
  - bebek olunca iliskimiz degisti
  - hamile kalamıyorum
  - oğlumuza fazla yüz veriyor
  - kiz arkadasim anne olmak istemiyor
  - ikinci çocuğu yapsak mı
  - çocuklarımızın davranışları aramızı geriyor
  - hamilelik surecinde aramiz bozuldu
  - kızımızın önünde otoritemi sarsıyor
  - yeni anne baba olduk çok zorlanıyoruz
  - nisanlim uc cocuk istiyo ben bir
  - çocukların bütün bakımı bende
  reflections:
  - Bir çifte çocuk konusu kadar derinden dokunan az şey var.
  - Konu bu kadar önemli olunca küçük bir fark bile kocaman gelebiliyor.
  - İkiniz de bu konuya, çoğu zaman fark etmeden, kendi çocukluğunuzu getiriyorsunuz.
  - Aklınız ve gönlünüz bu kadar doluyken birbirinize özen göstermek zorlaşabilir.
  - Bu konuda karışık duygulara da yer var, pek dile getirilmeyenlere bile.
  questions:
  - text: Konu çocuk sahibi olmak mı, çocuk büyütmek mi?
    quick_replies:
    - text: Çocuk sahibi olmak
      cues: [having_children]
      response: Ortası olmayan ender kararlardan biri; o yüzden sabır istiyor.
    - text: Çocuk büyütmek
      cues: [children]
      response: İkiniz de onlar için doğrusunu yapmaya çalışıyorsunuz, çoğu zaman da yorgunken.
  - text: Bu konuda bakışlarınız ne kadar yakın?
    quick_replies:
    - text: Yakın sayılır
      response: O zaman ortak olandan başlayın; fark daha küçük görünür.
    - text: Çok uzak
      response: Bu zor. Karardan önce birbirinizin nedenlerini anlamanız gerekiyor.
  - text: Bunu baş başa, sakince konuşma fırsatınız oluyor mu?
    quick_replies:
    - text: Bazen
      cues: [partly]
      act: affirm
      response: Bir sonuca varmasa da o konuşmaları korumaya değer.
    - text: Neredeyse hiç
      cues: [denial, tense]
      act: deny
      response: O zaman konu hep en hazırlıksız anınızda açılıyor.
  - text: Senin bakışında kendi yetişme biçiminin payı ne kadar?
    quick_replies:
    - text: Payı büyük
      cues: [affirmation]
      act: affirm
      response: O hikâyeyi anlatmak, fikrini savunmaktan daha çok işe yarayabilir.
    - text: Pek yok
      cues: [denial]
      act: deny
      response: Onun için durum farklı olabilir; hikâyesini sormaya değer.
  - text: Bu konuda ondan en çok ne bekliyorsun?
    quick_replies:
    - text: Birlik olmayı
      cues: [backing]
      response: Anlaşmadan önce de birlik olabilirsiniz; soruya birlikte bakmakla başlar.
    - text: Anlaşılmayı
      cues: [heard]
      response: Aynı fikirde olmasanız da anlaşılman mümkün.
  steps:
  - İkinizin de bitkin olmadığı bir yarım saat bulun. Karar vermeden, birer umudunuzu ve birer kaygınızı anlatın.
  - Kendi çocukluğunuzdan aktarmak istediğiniz ve istemediğiniz birer şey söyleyin. Çoğu zaman gerisini bu açıklar.
  - Önce anlaştığınız noktaları, sonra açık kalan tek soruyu yazın. Sıradaki konuşmada yalnızca onu ele alın.
  - Bu hafta çocuk konusunun açılmadığı kısa bir vakti ikinize ayırın. Gerekirse bir yakınınızdan yardım isteyin.
  scripts:
  - Bu ikimiz için de çok önemli, senin gözünden nasıl göründüğünü anlamak istiyorum.
  - Bu konuda söylemekte zorlandığın en büyük kaygın ne?
  - Henüz anlaşamadığımız yerler olsa da bunu birlikte göğüsleyelim istiyorum.
  explanation: Çocuk, ister hayal olsun ister yanı başınızda, en derin değerlerinizi ve kendi çocukluğunuzu uyandırır. Konu bu kadar büyük olunca farklı bir görüş tehdit gibi gelebilir.
  normality: Evet; çocuğa karar vermek de beklemek de büyütmek de en yakın çiftleri bile zorlar. Zorlanmanız başaramadığınız anlamına gelmez.
