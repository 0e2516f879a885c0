id: breakup_recovery
quiz_slugs: []
trait_tags: []

en:
  name: Getting over a breakup
  keywords:
  - breakup
  - broke up
  - dumped
  - heartbroken
  - heartbreak
  - get over
  - move on
  - moving on
  - left me
  - ended it
  - closure
  - miss my ex
  - cant stop thinking about my ex
  - no contact
  - split up
  - forget them
  - broken heart
  - let go
  examples:
  - we broke up
  - I got dumped
  - totally heartbroken
  - she left me
  - how do I get over my ex
  - my boyfriend ended things last week and I can't stop crying
  - it's been a year and I still think about her every day
  - how do I move on from someone I still love
  - my gf dumped me by text with no explanation
  - my fiancé called off the engagement and I'm devastated
  - everything reminds me of him since the breakup
  - my ex already has someone new and it hurts so much
  - I keep looking at our old photos and can't let go
  - I never got any closure
  - can't eat or sleep since we split up
  - how long does heartbreak last
  - I ended it so why do I feel this sad
  - the flat feels so empty and lonely now he's gone
  - I keep dreaming about my ex girlfriend and I just want to forget her
  - no contact is so hard, I want to heal
  - my wife walked out and I don't know how to get through the days
  - I can't accept that it's really over
  - I have to see my ex at work and the pain starts again
  - my first love broke my heart
  - I blame myself for the relationship ending
  - how do I stop missing my ex husband
  - I lost my best friend when my partner left
  - grieving the future we planned before he broke it off
  - my girlfriend broke up with me and I'm a mess
  - I can't get over my breakup
  - he left me after four years and I can't move on
  - I miss my ex so much it hurts
  - how do I stop thinking about my ex
  - my relationship just ended and I feel broken
  - I still cry over her months after we broke up
  - how do I mend a broken heart
  - he dumped me for someone else and I feel thrown away
  - I want to forget him and get on with my life
  - we split two weeks ago and I feel so alone
  - why am I still not over it after two years
  - she's moved on and I haven't
  - I've been depressed since my fiancé ended it
  - how do I let go of someone who doesn't want me
  - I keep checking my ex's profile and it sets me back
  - My boyfriend of five years broke up with me out of the blue a month ago. He said he wasn't happy and moved his things out the same day. I cry every morning and can't concentrate on anything. When does it get easier?
  - It has been eighteen months since my girlfriend left and everyone says I should be over it. I have tried the gym, travelling and keeping busy. Then I heard she is engaged and I fell apart all over again.
  - I ended a relationship that was not good for me and I know it was the right decision. I don't want him back, but I miss him terribly and keep replaying the memories. How do I get him out of my head?
  - We were together since school and I have never been an adult without her. She finished it in June and blocked my number. I feel lost, worthless and empty, and I have no idea how to start my life over.
  - My fiancé left three months before the wedding. He seems completely fine and has moved on, while I am stuck going over what I did wrong. I just want to stop hurting and feel like myself again.
  - It ended last spring and everyone says I should be fine by now. I still think about him every day and cry in the car. How do I let go?
  - She is with somebody new already and I feel like I meant nothing. How can I stop loving a person who has moved on?
  - I know the relationship was bad for me and I was the one who left. So why do I miss him so much?
  - We were together for five years and he walked out with no explanation. I can't eat or sleep. Will I ever feel normal again?
  - I have to see my ex at work every day and it reopens everything. How do I get past these feelings?
  - I fell for someone I could never have and now it is over. How do I get him out of my head and move forward?
  - He blocked me everywhere after ending it by text. I just want to understand why.
  - Years later I still dream about my first love. Why can't I forget her?
  - My fiancée called off the engagement and I feel lost without her. How do I cope with the pain?
  - I keep going over what I could have done differently to stop her leaving. How do I accept that it's finished?
  - my ex treated me badly and I'm still not over it
  - how do I heal after losing the love of my life
  - how long does it take to get over a person
  - I still feel connected to my ex even though he hurt me
  - how do I stop having feelings for my ex
  - my boyfriend broke up with me and I don't know what to do
  - we recently split up and I'm a mess
  - my ex has moved on and I haven't
  - I can't stop crying since the break up
  - he left and cut all contact, I feel abandoned
  - why am I still thinking about my ex after all this time
  - I'm depressed since my relationship ended
  - the person I love ended it and my heart is broken
  - She ended it in the spring and I still check my phone for her name. I have tried keeping busy and seeing other people but nothing helps. How do I let go?
  - It has been two years and I still dream about my first love. He has a new family now. Why can't I move on like he did?
  - My boyfriend left without any explanation and cut all contact. I keep going over our last week looking for clues. How do I get closure?
  - I was the one who ended it and I know it was right, but I am so sad and lonely. When does the heartache go away?
  - We work in the same building, so I see the man who dumped me every day, now with his new girlfriend. How do I cope with seeing him?
  - I was seeing a married man who went back to his wife. I can't tell anyone, so I am grieving by myself. How do I get him out of my head?
  - My fiancé called off the wedding and moved out. Everything in the apartment reminds me of him. How can I be happy again?
  - I gave that girl everything and she replaced me in a week. I still love her and it is eating me up. How do I stop thinking about her?
  - How do you get over someone you loved who hurt you and does not want you anymore?
  - My ex keeps popping up just when I start to heal, and then I am back at the start. I want to forget him and move forward with my life.
  reflections:
  - A breakup takes the little daily things with it as well as the person.
  - You can know something is over and still miss it very much.
  - This is a real loss, and there’s no schedule you’re meant to be keeping.
  - Feelings don’t end on the day a relationship does.
  - A bad day after a few better ones doesn’t put you back at the start.
  questions:
  - text: How long ago did it end?
    quick_replies:
    - text: It’s very recent
      cues: [recent]
      response: Then getting through the day is enough for now.
    - text: A while ago
      cues: [long_ago]
      response: There’s no deadline on this. It tends to come in waves that slowly spread out.
  - text: Which part of the day is hardest?
    quick_replies:
    - text: Mornings
      cues: [morning]
      response: Waking up and remembering all over again is a cruel start to a day.
    - text: Evenings and nights
      cues: [evening]
      response: That’s when the distractions stop and the gap is loudest.
  - text: Are you still in touch, or seeing what they post?
    quick_replies:
    - text: Yes, quite a bit
      cues: [in_contact]
      act: affirm
      response: That’s very human, but each glimpse tends to restart the ache.
    - text: No contact at all
      cues: [over]
      act: deny
      response: That takes strength, even on days when it doesn’t feel like progress.
  - text: Is there someone you can be honest with about how you’re doing?
    quick_replies:
    - text: Yes, there is
      cues: [support]
      act: affirm
      response: Lean on them. You’re allowed to say the same things more than once.
    - text: Not really
      cues: [nobody]
      act: deny
      response: Then you’re grieving and putting on a face at once, which is exhausting.
  - text: What do you find yourself missing most?
    quick_replies:
    - text: The person
      cues: [the_person]
      response: Of course you do. Missing someone doesn’t mean it should have gone on.
    - text: The life we had
      cues: [shared_life]
      response: Some of that life can be rebuilt, in your own shape.
  steps:
  - Mute their accounts and move your photos somewhere out of sight for two weeks. You don’t have to delete anything.
  - Give your hardest hour of the day a plan, such as a walk, a shower or a call with a friend.
  - Write them a letter you won’t send. Include what you miss and what you don’t.
  - Choose one friend to message whenever you want to message your ex, and tell that friend today.
  scripts:
  - I’m finding the breakup hard, so could you keep me company this week?
  - I don’t need advice right now, I just need to talk about it for a bit.
  - I need some time without contact so I can heal, and I hope you’ll respect that.
  explanation: Your routines and your sense of the future were built around one person, and they take time to catch up. That’s why a song or a street can bring it all back.
  normality: Yes, sadness, anger, relief and longing can all turn up in one day. If eating, sleeping or working stays hard for weeks, a doctor or counsellor can help.

tr:
  name: Ayrılığı atlatmak
  keywords:
  - ayrıldık
  - ayrılık
  - ayrılık acısı
  - terk etti
  - terk edildim
  - unutamıyorum
  - unutmak
  - atlatamıyorum
  - beni bıraktı
  - benden ayrıldı
  - ilişkim bitti
  - aşk acısı
  - özlüyorum
  - önüme bakmak
  examples:
  - ayrıldık
  - terk edildim
  - ayrılık acısı
  - onu unutamiyorum
  - eski sevgilimi nasıl unuturum
  - sevgilim geçen hafta benden ayrıldı ağlamaktan gözlerim şişti
  - bir yil oldu hala aklimdan cikmiyor
  - hâlâ severken nasıl yoluma devam edicem
  - manitam tek mesajla bitirdi sebep bile söylemedi
  - nişanlım yüzüğü attı yıkıldım
  - her sarki her sokak onu hatirlatiyo
  - ayrılır ayrılmaz başkasını bulmuş çok koydu
  - eski fotoğraflarımıza bakıp bakıp ağlıyorum
  - bi veda bile etmeden cekip gitti
  - ayrıldığımızdan beri yemek yiyemiyorum uyuyamıyorum
  - aşk acısı ne zaman geçer
  - ben bitirdim ama niye bu kadar canim yaniyor
  - o gidince ev bomboş kaldı boşluktayım
  - eski kız arkadaşım her gece rüyama giriyor unutmak istiyorum
  - karım beni bırakıp gitti toparlanamıyorum
  - bittigini kabullenemiyorum bir turlu
  - ayrıldık ama aynı okuldayız her gördüğümde yaram deşiliyor
  - ilk aşkımdı kalbim paramparça
  - ayrilik icin hep kendimi sucluyorum
  - kocam terk etti günler geçmek bilmiyor
  - 5 yıllık ilişkim bitti napıcam bilmiyorum
  - eski sevgilim evleniyormuş duyunca mahvoldum
  - o hayatina devam ediyo ben atlatamadim
  - tekmeyi yedim kendime gelemiyom
  - eski eşimi özlemekten nasıl kurtulurum
  - erkek arkadasim beni birakti icim aciyor
  - ayrılık sonrası nasıl iyileşilir
  - exi kafamdan atamıyorum ya
  - sevgilimden ayrıldım çok kötüyüm
  - ayrılığı atlatamıyorum
  - dort yil sonra beni terk etti unutamiyorum
  - eski sevgilimi çok özlüyorum canım yanıyor
  - onu düşünmeyi nasıl bırakırım bitti artık
  - iliskim yeni bitti darmadagin oldum
  - ayrılalı aylar oldu hala ağlıyorum
  - kırık kalp nasıl iyileşir
  - baskasi icin beni birakti
  - unutup önüme bakmak istiyorum
  - iki hafta önce ayrıldık çok yalnızım
  - iki sene gecti neden hala unutamadim
  - manitadan ayrıldım içim yanıyo
  - nişan bozulduğundan beri kendime gelemedim
  - beni istemeyen birinden nasil vazgecerim
  - ayrıldık ama profiline bakmadan duramıyorum
  - birini unutmak kaç ay sürer
  - bu ayrılık acısı geçer mi
  - hala eski sevgilimin profiline bakıyorum
  - onu nasıl unuturum
  reflections:
  - Ayrılıkta yalnızca bir insan gitmiyor, onunla kurduğun küçük alışkanlıklar da gidiyor.
  - Bittiğini bilmek özlemeye engel olmuyor.
  - Bu gerçek bir kayıp ve atlatmak için yetişmen gereken bir tarih yok.
  - İlişkinin bittiği gün duygular da bitmiyor.
  - Birkaç iyi günün ardından kötü bir gün gelmesi başa döndüğünü göstermez.
  questions:
  - text: Ayrılalı ne kadar oldu?
    quick_replies:
    - text: Daha çok yeni
      cues: [recent]
      response: O zaman şimdilik günü bitirmek bile yeter.
    - text: Epey oldu
      cues: [long_ago]
      response: Bunun bir süresi yok. Dalga dalga gelir, araları zamanla açılır.
  - text: Günün en zor geçen vakti hangisi?
    quick_replies:
    - text: Sabahlar
      cues: [morning]
      response: Uyanıp her şeyi yeniden hatırlamak, güne ağır bir başlangıç.
    - text: Akşamlar ve geceler
      cues: [evening]
      response: Oyalanacak şey bitince boşluk en çok o saatlerde duyuluyor.
  - text: Hâlâ konuşuyor ya da paylaşımlarını görüyor musun?
    quick_replies:
    - text: Evet, sık sık
      cues: [in_contact]
      act: affirm
      response: Çok insanca, ama her bakış sızıyı baştan başlatıyor.
    - text: Hiç temasımız yok
      cues: [over]
      act: deny
      response: İlerleme gibi gelmediği günlerde bile bu güç ister.
  - text: Nasıl olduğunu saklamadan anlatabildiğin biri var mı?
    quick_replies:
    - text: Evet, var
      cues: [support]
      act: affirm
      response: Ona yaslan. Aynı şeyleri defalarca anlatabilirsin.
    - text: Pek yok
      cues: [nobody]
      act: deny
      response: O zaman hem yas tutuyor hem iyiymiş gibi yapıyorsun; bu çok yorucu.
  - text: En çok neyi özlüyorsun?
    quick_replies:
    - text: Kendisini
      cues: [the_person]
      response: Elbette özlersin. Özlemek, sürmesi gerektiği anlamına gelmez.
    - text: Birlikteki hayatımızı
      cues: [shared_life]
      response: O hayatın bir kısmı, sana göre yeniden kurulabilir.
  steps:
  - İki haftalığına hesaplarını sessize al, fotoğrafları da gözünün önünden kaldır. Hiçbir şeyi silmek zorunda değilsin.
  - 'Günün en zor saatine önceden bir plan koy: bir yürüyüş, bir duş ya da bir arkadaşla telefon.'
  - Ona göndermeyeceğin bir mektup yaz. Özlediklerini de özlemediklerini de ekle.
  - Ona yazmak istediğinde onun yerine yazacağın bir arkadaş seç ve bugün haber ver.
  scripts:
  - Ayrılık bana ağır geldi, bu hafta biraz yanımda olur musun?
  - Şu an akıl almaya değil, biraz içimi dökmeye ihtiyacım var.
  - Toparlanmak için bir süre görüşmemeye ihtiyacım var, anlayış göstereceğini umuyorum.
  explanation: Günlük düzenin de gelecek hayallerin de bir kişiye göre şekillenmişti; yeni duruma alışmaları zaman alır. Bir şarkının her şeyi geri getirmesi bundandır.
  normality: Evet; üzüntü, öfke, rahatlama ve özlem aynı güne sığabilir. Yemek, uyku ya da iş haftalarca düzelmezse bir doktordan veya psikologdan destek almak iyi gelir.
