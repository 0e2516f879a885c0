id: cheating_suspicion
quiz_slugs:
- trust
- loyalty
trait_tags:
- benefit_of_doubt
- privacy
- candor

en:
  name: Suspecting cheating
  keywords:
  - think theyre cheating
  - might be cheating
  - suspect
  - suspicious
  - suspicion
  - is cheating
  - having an affair
  - signs of cheating
  - found texts
  - hiding phone
  - gut feeling
  - no proof
  - seeing someone else
  - comes home late
  - denies it
  - dating app on phone
  examples:
  - she gets home late and hides her screen from me
  - is he cheating
  - I suspect an affair
  - signs of cheating
  - is there someone else
  - I think my wife might be seeing another man
  - my husband suddenly works late and guards his phone
  - I found flirty texts from a girl I don't know
  - my gf smiles at her messages and turns the screen away
  - he came home smelling of perfume
  - I have a gut feeling my boyfriend is cheating but no proof
  - my friend saw my fiancé on tinder
  - there was a hotel receipt in his pocket
  - she gets calls at night and leaves the room
  - should I confront him about my suspicions
  - I found an earring in the car that isn't mine
  - he denies it but things don't add up
  - my partner started dressing up and disappearing for hours
  - someone told me they saw her with another guy
  - how can I tell if she's being unfaithful
  - he deletes his chats with one woman
  - condoms are missing from the drawer
  - I think something is going on between my wife and her boss
  - a heart emoji popped up from an unknown number
  - I suspect he's talking to other women behind my back
  - she said she was at her sister's but she wasn't, is she cheating
  - he has a second phone
  - a dating app notification appeared on his screen
  - I think my boyfriend is cheating on me
  - I suspect my wife is having an affair
  - could my husband be seeing someone
  - how do I know if she's cheating
  - he's acting suspicious and hiding his phone
  - I saw messages from another woman and don't know what they mean
  - my girlfriend might be talking to another guy
  - I have a feeling he has someone on the side
  - she's been secretive and coming home late
  - am I being cheated on
  - I'm worried my fiancée is cheating but I can't prove it
  - he says she's nobody but they text at midnight
  - should I ask if he's having an affair
  - there are signs she may be with another man
  - I found a woman's number in his jacket
  - I suspect him but he says I'm imagining it
  - For the last two months my husband has been staying late at the office, showering as soon as he gets in and taking his phone to the bathroom. He says I am imagining things. I have no evidence but I think he is having an affair.
  - My girlfriend has a new colleague she used to mention constantly and now never does. She changed her passcode and came home at three last Friday with a vague story. Am I paranoid or could she be cheating on me?
  - I got an anonymous message saying that my fiancé is seeing somebody else. He swears it is nonsense, but I have since noticed a woman's name saved under a man's in his contacts. How do I find out the truth?
  - We have been married for ten years and my wife has suddenly bought new underwear, joined a gym and started going on weekend trips alone. She is often unreachable. I am scared there is another man and I don't know whether to ask.
  - I borrowed my boyfriend's laptop and a dating site was in the recent history. He claims it was a pop up. Then I found a long blonde hair on his pillow. It all looks suspicious but I can't prove anything.
  - My wife has started working late and guards her phone. She says I'm imagining it. How do I know if there is someone else?
  - I found messages from a woman I don't know and he deleted them when I asked. Is he being unfaithful?
  - People keep telling me they've seen my girlfriend with another guy. Should I confront her?
  - I have no evidence but I can't shake the feeling that he is seeing somebody behind my back. Am I paranoid?
  - He has a profile on a hookup site and swears it's old. How do I find out the truth?
  - I'm paranoid there's someone else
  - how can I find out if I'm being cheated on
  - she's acting distant and I think she's messaging another guy
  - My husband has started staying late, showers as soon as he is home and keeps his phone face down. He says I am imagining it. Is he seeing someone?
  - I have no proof but my gut says there is another girl. He is vague about where he has been. Am I being paranoid?
  - I found an earring in the car and a dating app on his tablet. He has an excuse for both. How do I find out the truth?
  - My wife texts a man from her office at midnight and deletes the thread. I suspect an affair. Should I confront her?
  - Someone messaged me to say my boyfriend is running around on me. He denies it and I don't know who to believe.
  reflections:
  - Not knowing can be exhausting, because every small thing starts to look like a clue.
  - It’s a hard spot, wanting the truth and dreading it at once.
  - I can’t tell from here what’s going on, but your unease deserves attention.
  - Asking can feel risky, and so can saying nothing.
  - It’s difficult to act as usual with a question like this in your head.
  questions:
  - text: Is this coming from something you saw or heard, or more of a feeling?
    quick_replies:
    - text: Something specific
      cues: [evidence]
      response: Then you have something concrete to ask about, which beats a general accusation.
    - text: More of a feeling
      cues: [intuition]
      response: A feeling isn’t proof, but it does tell you something between you has shifted.
  - text: Have you said anything to them yet?
    quick_replies:
    - text: Yes, I asked
      cues: [spoke_up]
      act: affirm
      response: And the answer hasn’t settled you, or you wouldn’t be here.
    - text: Not yet
      cues: [kept_quiet]
      act: deny
      response: So you’re alone with it, where it has room to grow.
  - text: Is this worry new for you?
    quick_replies:
    - text: Completely new
      cues: [recent, once]
      act: affirm
      response: If you aren’t usually suspicious, it’s worth asking what changed.
    - text: I’ve felt it before
      cues: [from_start]
      act: deny
      response: Then part of it may be an old alarm, which doesn’t make it wrong or right.
  - text: Could anything else explain what you’ve noticed?
    quick_replies:
    - text: Possibly
      cues: [partly, work]
      act: affirm
      response: Holding more than one explanation will help you ask without accusing.
    - text: I can’t see how
      cues: [denial]
      act: deny
      response: Then it deserves a direct question more than further detective work.
  - text: What would it take for you to feel settled?
    quick_replies:
    - text: An honest conversation
      cues: [talking, lies]
      response: That’s a reasonable thing to want, and you can ask for it in those words.
    - text: Seeing things change
      cues: [change]
      response: Then be specific about what you’d need to see, so you’d both recognise it.
  steps:
  - 'Make two lists: what you know first-hand and what you’re guessing. Take only the first into a conversation.'
  - Choose a private, sober moment and ask once, directly. Then leave room for the whole answer.
  - Hold off on searching their phone or setting tests. Those rarely settle the doubt, and they give you a second problem to talk about.
  - Before you ask, think through what you’d need after a yes and after a no. Have a friend you can ring either way.
  scripts:
  - I’ve noticed some changes that worry me, and I’d rather ask than guess.
  - This is hard to ask, but is there someone else?
  - I may have this wrong, and I need you to take the worry seriously all the same.
  explanation: When something doesn’t add up, the mind fills the gap with what it fears most. Sometimes that’s right, and sometimes stress or another secret looks just the same from outside.
  normality: Many people have this worry at some point, and having it proves nothing either way. If it’s with you most days, it needs a conversation.

tr:
  name: Aldatılma şüphesi
  keywords:
  - aldatıyor mu
  - aldatıyor galiba
  - aldattığından şüpheleniyorum
  - şüphe
  - şüpheleniyorum
  - hayatında biri var
  - başkası mı var
  - telefonunu saklıyor
  - eve geç geliyor
  - parfüm kokusu
  - kanıt
  - aldatıldığımı düşünüyorum
  - gizli gizli yazışıyor
  examples:
  - aldatıyor mu acaba
  - aldatildigimdan supheleniyorum
  - başkası mı var
  - aldatma belirtileri
  - karımın hayatında biri var gibi geliyor
  - kocam birden mesaiye kalmaya başladı telefonu elinden bırakmıyor
  - tanimadigim bi kizdan kalpli mesaj gelmis
  - kız arkadaşım mesajlaşırken gülüyor ekranı çeviriyor
  - eve geldiğinde üstünde kadın parfümü kokuyordu
  - icimde bi his var aldatiyo ama kanitim yok
  - arkadaşım nişanlımı tinderda görmüş
  - cebinden otel fişi çıktı
  - gece telefonu caliyor baska odaya gidip konusuyor
  - şüphelerimi yüzüne söylesem mi
  - arabada bana ait olmayan toka buldum
  - inkar ediyor ama bi işler çeviriyo kesin biri var
  - esim birden suslenmeye basladi saatlerce ortadan kayboluyor
  - manitamı başka biriyle görmüşler doğru mu bilmiyorum
  - aldatıp aldatmadığını nasıl anlarım
  - bi kadinla yazismalarini siliyor
  - gömleğinde ruj izi vardı
  - karımla patronu arasında bir şey olduğundan kuşkulanıyorum
  - telefonu hep ters koyuyo tuvalete bile goturuyo
  - sevgilim galiba başkasıyla konuşuyor
  - ablamdayım dedi orda değilmiş biriyle mi buluştu
  - ikinci bir hatti varmis killandim
  - rehberde kadını erkek adıyla kaydetmiş
  - erkek arkadaşım gece üçte çevrimiçi kimle yazışıyor
  - kocamin beni aldattigini dusunuyorum
  - içime kurt düştü başka biri olabilir mi
  - boynunda morluk gördüm sinek ısırdı diyo aldatıyor olabilir
  - sevgilimin telefonunda flört uygulaması gördüm
  - sanırım aldatılıyorum ama emin değilim
  - sevgilim beni aldatıyor galiba
  - karımın aldattığından şüpheleniyorum
  - kocamin hayatinda baska kadin olabilir mi
  - aldatıldığımı nasıl anlarım
  - şüpheli davranıyor telefonunu saklıyor
  - baska bi kadindan mesaj gordum ne anlama geliyor
  - kız arkadaşım başka biriyle yazışıyor olabilir
  - içimden bi ses başkası var diyor
  - son zamanlarda eve gec geliyor suphelendim
  - aldatılıyor muyum
  - nişanlım aldatıyor gibi ama ispatlayamıyorum
  - gece yarisi gizli gizli biriyle mesajlasiyo
  - beni aldatıyor musun diye sorsam mı
  - manitam aldatıyo olabilir mi
  - ceketinde bi kadinin numarasini buldum
  - şüpheleniyorum ama kuruntu yapıyorsun diyor
  reflections:
  - Bilmemek çok yorar, çünkü her küçük şey bir ipucu gibi görünmeye başlar.
  - Gerçeği hem öğrenmek isteyip hem de duymaktan çekinmek zor.
  - Ne olduğunu buradan bilemem ama huzursuzluğun ciddiye alınmayı hak ediyor.
  - Sormak da susmak da riskli gelebiliyor.
  - Aklında böyle bir soru varken her şey yolundaymış gibi davranmak kolay değil.
  questions:
  - text: Gördüğün ya da duyduğun bir şey mi var, yoksa daha çok bir his mi?
    quick_replies:
    - text: Somut bir şey var
      cues: [evidence]
      response: O zaman sorabileceğin somut bir şey var; bu, genel bir suçlamadan iyidir.
    - text: Daha çok his
      cues: [intuition]
      response: His kanıt değildir ama aranızda bir şeyin değiştiğini söyler.
  - text: Ona bundan hiç söz ettin mi?
    quick_replies:
    - text: Evet, sordum
      cues: [spoke_up]
      act: affirm
      response: Aldığın cevap içini rahatlatmamış ki hâlâ aklında.
    - text: Henüz etmedim
      cues: [kept_quiet]
      act: deny
      response: Demek bununla baş başasın; şüphe de en çok orada büyür.
  - text: Bu kaygı senin için yeni mi?
    quick_replies:
    - text: İlk kez oluyor
      cues: [recent, once]
      act: affirm
      response: Normalde şüpheci değilsen neyin değiştiğine bakmaya değer.
    - text: Daha önce de oldu
      cues: [from_start]
      act: deny
      response: O zaman bir kısmı eski bir alarm olabilir; bu onu ne haklı ne haksız çıkarır.
  - text: Fark ettiklerinin başka bir açıklaması olabilir mi?
    quick_replies:
    - text: Olabilir
      cues: [partly, work]
      act: affirm
      response: Birden fazla ihtimali akılda tutmak, suçlamadan sormanı kolaylaştırır.
    - text: Aklıma gelmiyor
      cues: [denial]
      act: deny
      response: O zaman iz sürmekten çok, açık bir soruyu hak ediyor.
  - text: İçinin rahatlaması için ne gerekirdi?
    quick_replies:
    - text: Dürüst bir konuşma
      cues: [talking, lies]
      response: Bu makul bir istek; aynen bu sözlerle isteyebilirsin.
    - text: Davranışlarının değişmesi
      cues: [change]
      response: O zaman neyi görmek istediğini netleştir ki ikiniz de fark edebilesiniz.
  steps:
  - 'İki liste yap: kesin bildiklerin ve tahmin ettiklerin. Konuşurken yalnızca ilkinden yola çık.'
  - Baş başa ve sakin olduğunuz bir anda, bir kez ve açıkça sor. Sonra yanıtını sonuna kadar dinle.
  - Telefonunu karıştırmaktan ya da onu denemekten uzak dur. Bunlar şüpheyi pek gidermez, üstüne yeni bir sorun ekler.
  - Sormadan önce, evet derse de hayır derse de neye ihtiyacın olacağını düşün. Sonrasında arayabileceğin bir arkadaşın olsun.
  scripts:
  - Beni kaygılandıran bazı değişiklikler fark ettim; kafamda kurmak yerine sana sormak istiyorum.
  - Bunu sormak benim için zor ama hayatında başka biri var mı?
  - Yanılıyor olabilirim, yine de bu kaygımı ciddiye almana ihtiyacım var.
  explanation: Bir şeyler yerine oturmayınca zihin boşluğu en korktuğu ihtimalle doldurur. Bu bazen doğru çıkar, bazen de stres ya da başka bir dert dışarıdan aynı görünür.
  normality: Pek çok kişi bir dönem bu şüpheyi yaşar; şüphe tek başına hiçbir şeyi kanıtlamaz. Çoğu gün aklındaysa konuşmanın vakti gelmiştir.
