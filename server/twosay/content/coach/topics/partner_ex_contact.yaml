id: partner_ex_contact
quiz_slugs:
- jealousy
- trust
trait_tags:
- past_ties
- exclusivity
- candor

en:
  name: Contact with an ex
  keywords:
  - their ex
  - partners ex
  - still talks to ex
  - texting their ex
  - friends with their ex
  - ex keeps calling
  - in touch with ex
  - photos of their ex
  - meets their ex
  - not over their ex
  examples:
  - he still texts his ex
  - friends with her ex
  - his ex keeps calling
  - ex won't back off
  - my boyfriend met his ex for lunch
  - my wife stays in touch with her ex husband and I hate it
  - my gf's ex messages her late at night
  - my husband runs to help his ex whenever she asks
  - is it ok that my fiancé talks to his ex every day
  - she refuses to block her ex
  - his ex girlfriend is trying to get him back
  - my partner wants to invite an ex to our wedding
  - he says they're just friends now but they dated for years
  - she still goes to see her ex's family
  - I think he's not over his ex, they're always chatting
  - can I ask her to cut contact with her former boyfriend
  - they share a dog so he sees his ex every week
  - her ex is in our friend group and always around
  - my boyfriend is upset that I still speak to my ex
  - he sent his ex a birthday present
  - she confides in her old boyfriend about us
  - his ex wife is still a big part of his life
  - my girlfriend works with her ex
  - he still lives with his ex as flatmates
  - I saw his ex's name pop up again
  - my husband reconnected with an old girlfriend
  - she has a snap streak with her ex
  - my boyfriend still talks to his ex
  - my girlfriend is still in contact with her ex
  - my husband keeps messaging his ex girlfriend
  - her ex keeps texting her
  - I don't like that he's friends with his ex
  - my wife went for drinks with her ex
  - his ex is always in the picture
  - should I be worried that she sees her ex
  - he won't stop speaking to his ex
  - my fiancée's ex calls all the time
  - he puts his ex's feelings before mine
  - she's too close to her ex boyfriend
  - his ex is interfering in our relationship
  - he hangs out with his ex without me
  - why does she keep her ex around
  - my partner wants me to stop talking to my ex
  - My boyfriend and his ex were together for six years and still speak most days. She rings him when her car breaks down or she feels sad, and he always goes. He says I have nothing to worry about but I feel like the third wheel.
  - My wife recently got back in contact with her college boyfriend. She is open about it and they have met for coffee twice. I don't think anything has happened, but I am uncomfortable. Is it unreasonable to ask her to stop?
  - My fiancé's ex will not leave us alone. She sends him old photos, turns up at his local and tells him she misses him. He doesn't encourage it but he replies, because he doesn't want to be rude.
  - I have stayed good friends with my ex and there is nothing romantic left. My new girlfriend wants me to stop seeing her altogether. I don't want to lose either of them. What are fair boundaries with an ex?
  - My girlfriend calls her ex her best friend. They hang out alone, have private jokes and he still has a key to her place. We have been dating for eight months and I am struggling with how present he is.
  - My boyfriend's ex still messages him and comments on everything, and he won't tell her to stop. Should I be worried?
  - My husband runs to help his ex-wife whenever she calls. I feel like second best.
  - I think she still has feelings for her old boyfriend because they talk all the time.
  - My boyfriend still talks to his ex-girlfriend most days and says they are only friends. He hides it because I get upset. Am I wrong to mind?
  - My husband's former wife calls him for every little thing and he goes running. I feel second to her.
  - I found that my girlfriend keeps photos and letters from her ex and has been messaging him. Is she over him?
  - His ex will not leave us alone. She texts him that she misses him and he refuses to block her.
  reflections:
  - An ex in the picture can make you wonder where everyone stands.
  - It’s possible to trust each other and still find contact with an ex uncomfortable.
  - People have very different ideas about what should remain after a relationship ends.
  - Shared history gives even an ordinary message some extra weight.
  - It makes sense to want the present relationship to clearly come first.
  questions:
  - text: What kind of contact is it?
    quick_replies:
    - text: The odd message
      cues: [partly]
      response: That may be harmless and still be worth an agreement.
    - text: Regular and close
      cues: [often]
      response: It’s natural to wonder what place that leaves for the two of you.
  - text: Is there a practical reason for it, such as work or children?
    quick_replies:
    - text: Yes, there is
      cues: [work]
      act: affirm
      response: Then the question is how the contact happens, since it has to.
    - text: No, it’s by choice
      cues: [denial]
      act: deny
      response: Then it’s fair to talk about what that friendship provides.
  - text: Is it out in the open between you two?
    quick_replies:
    - text: Yes, it is
      cues: [affirmation]
      act: affirm
      response: Openness is the most reassuring sign there is.
    - text: Not entirely
      cues: [lies]
      act: deny
      response: The hidden part often does more harm than the contact.
  - text: Which part is hardest?
    quick_replies:
    - text: Possible old feelings
      cues: [love]
      response: That’s the real question, and it’s better asked than investigated.
    - text: Not feeling heard
      cues: [heard]
      response: Then it’s about the two of you more than about the ex.
  - text: What would feel fair to you?
    quick_replies:
    - text: More openness
      cues: [lies]
      response: That’s a request most people can say yes to.
    - text: Less contact
      cues: [over]
      response: You can ask for that. It goes better with the reason attached.
  steps:
  - 'Work out which part is the problem: how often, what’s shared or how it comes to light. Raise just that part.'
  - Each describe what contact with an ex is fine and what isn’t. Agree on something you’d both be willing to follow.
  - Talk about what that connection means today, and let the answer be finished before anyone responds.
  - Try a month of mentioning any contact before it’s asked about. Then see whether things feel easier.
  scripts:
  - I’d like us to agree on what feels okay with exes, for both of us.
  - I find it much easier when we tell each other about contact up front.
  - This isn’t about erasing the past, I just want us both to feel we come first.
  explanation: For one person an ex is a finished chapter and a familiar friend, while for the other they’re someone who was once chosen. Without an agreement, each assumes their own view is obvious.
  normality: Plenty of people stay in touch with an ex, and plenty of partners find it hard. It tends to work when it’s open and the current relationship comes first.

tr:
  name: Eski sevgiliyle görüşme
  keywords:
  - eski sevgilisiyle konuşuyor
  - eski sevgilisi
  - eskisiyle
  - eski sevgilisi yazıyor
  - exi
  - exiyle
  - eski eşiyle görüşüyor
  - hala görüşüyor
  - eski sevgilisini takip
  - eski karısı
  examples:
  - eski sevgilisiyle konuşuyor
  - exiyle hala arkadas
  - eskisi arayıp duruyor
  - eski sevgilisi rahat bırakmıyor
  - erkek arkadaşım eski sevgilisiyle yemeğe çıkmış
  - karım eski kocasıyla hâlâ görüşüyor
  - kiz arkadasima exi gece gece yaziyor
  - kocam eski karısı ne istese koşuyor
  - nişanlımın eski sevgilisiyle her gün mesajlaşması normal mi
  - eskisini engellemiyor bir turlu
  - eski kız arkadaşı onu geri almaya çalışıyor
  - düğüne eski sevgilisini çağırmak istiyor
  - artik sadece arkadasiz diyo ama 4 yil cikmislar
  - hâlâ eski sevgilisinin annesiyle görüşüyor
  - eskisini unutamamış bence sürekli irtibat halindeler
  - exiyle iletisimi kesmesini isteyebilir miyim
  - köpek bahanesiyle her hafta eskisiyle buluşuyor
  - eski sevgilisi aynı arkadaş grubunda hep dibimizde
  - eski sevgilimle konusmama manitam bozuluyor
  - eskisinin doğum gününü kutlamış
  - bizim sorunlarımızı eski sevgilisine anlatıyor
  - esimin eski esi hayatimizdan cikmiyor
  - sevgilim exiyle aynı yerde çalışıyor
  - eski nişanlısının numarası hala kayıtlı arada arıyor
  - ekranda yine eski sevgilisinin adini gordum
  - kocam yıllar sonra eski aşkıyla yazışmaya başladı
  - manitam eskisini takipten çıkarmıyor dmleşiyorlar
  - eski sevgiliyle arkadas kalinir mi sevgilim kalmis
  - exi sürekli araya giriyor o da cevap veriyor
  - karıma eski sevgilisi mesaj atmış o da yanıtlamış
  - eskisiyle bagini koparmiyor
  - eşim eski sevgilisiyle kahve içmiş
  - sevgilimin exi hortladı yine
  - sevgilim hala eski sevgilisiyle görüşüyor
  - kız arkadaşım eskisiyle iletişimde
  - kocam eski sevgilisine mesaj atiyor
  - eski sevgilisi ona yazıp duruyor
  - eskisiyle arkadaş olması hoşuma gitmiyor
  - karim eski sevgilisiyle bulusmus
  - onun eski sevgilisi hep hayatımızda
  - exiyle görüşmesinden endişelenmeli miyim
  - eski sevgilisiyle konusmayi birakmiyor
  - nişanlımın eski sevgilisi sürekli arıyor
  - eskisini kırmamak için beni kırıyor
  - manitam exiyle fazla samimi
  - eşimin eski karısı ilişkimize karışıyor
  - eski sevgilisiyle bensiz takılıyor
  - eskisini neden hayatinda tutuyor
  - sevgilim eski sevgilimle görüşmemi istemiyor
  reflections:
  - Eski bir ilişki gündemde olunca insan kimin nerede durduğunu merak ediyor.
  - Birbirinize güvenseniz de eski sevgiliyle temas rahatsız edebilir.
  - Biten bir ilişkiden geriye ne kalacağı konusunda herkesin ölçüsü farklı.
  - Ortak bir geçmiş olunca sıradan bir mesaj bile ağırlık kazanıyor.
  - Bugünkü ilişkinin açıkça önce gelmesini istemek çok anlaşılır.
  questions:
  - text: Nasıl bir görüşme bu?
    quick_replies:
    - text: Arada bir mesaj
      cues: [partly]
      response: Zararsız olabilir; yine de üzerinde anlaşmaya değer.
    - text: Sık ve samimi
      cues: [often]
      response: Bunun ikinize ne kadar yer bıraktığını düşünmek çok doğal.
  - text: İş ya da çocuk gibi zorunlu bir nedeni var mı?
    quick_replies:
    - text: Evet, var
      cues: [work]
      act: affirm
      response: Görüşme şart olduğuna göre soru, nasıl olacağı.
    - text: Hayır, tercih
      cues: [denial]
      act: deny
      response: O zaman o görüşmenin ne ifade ettiğini konuşmak makul.
  - text: Bu, aranızda açıkça konuşulan bir şey mi?
    quick_replies:
    - text: Evet, açık
      cues: [affirmation]
      act: affirm
      response: Açıklık, en rahatlatıcı işarettir.
    - text: Tam değil
      cues: [lies]
      act: deny
      response: Çoğu zaman görüşmeden çok gizli kalan kısmı zarar verir.
  - text: En zor gelen tarafı hangisi?
    quick_replies:
    - text: Eski hisler ihtimali
      cues: [love]
      response: Asıl soru bu; araştırmaktansa sormak daha iyi.
    - text: Anlaşılmamak
      cues: [heard]
      response: O zaman mesele eski sevgiliden çok ikinizle ilgili.
  - text: Sence adil olan ne olurdu?
    quick_replies:
    - text: Daha çok açıklık
      cues: [lies]
      response: Bu, çoğu insanın evet diyebileceği bir istek.
    - text: Daha az görüşme
      cues: [over]
      response: Bunu isteyebilirsin. Nedenini de söylersen daha iyi karşılanır.
  steps:
  - 'Asıl sorunun ne olduğunu bul: sıklığı mı, konuşulanlar mı, sonradan öğrenilmesi mi? Yalnızca o kısmı aç.'
  - Eski sevgiliyle neyin olur, neyin olmaz olduğunu ikiniz de anlatın. İkinizin de uyacağı bir ölçüde anlaşın.
  - O bağın bugün ne anlama geldiğini konuşun. Anlatan bitirmeden yanıt vermeyin.
  - Bir ay boyunca her teması sorulmadan söylemeyi deneyin. Sonra rahatlayıp rahatlamadığınıza bakın.
  scripts:
  - Eski ilişkiler konusunda ikimiz için de geçerli bir ölçü belirleyelim istiyorum.
  - Böyle şeyleri birbirimize baştan söyleyince içim çok daha rahat ediyor.
  - Derdim geçmişi silmek değil, birbirimiz için önce geldiğimizi hissetmek.
  explanation: Biri için eski sevgili kapanmış bir defter ve tanıdık bir yüzdür; öteki içinse bir zamanlar seçilmiş kişidir. Konuşulmayınca herkes kendi bakışını apaçık sanır.
  normality: Eski sevgilisiyle görüşen de çok, bundan rahatsız olan da. Açıklık varsa ve bugünkü ilişki önce geliyorsa genelde bir yolu bulunur.
