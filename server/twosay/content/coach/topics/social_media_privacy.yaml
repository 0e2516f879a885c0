id: social_media_privacy
quiz_slugs:
- digital_life
- trust
trait_tags:
- privacy
- visibility
- exclusivity

en:
  name: Phones and social media
  keywords:
  - instagram
  - social media
  - facebook
  - snapchat
  - tiktok
  - likes photos
  - follows
  - password
  - passcode
  - checks my phone
  - went through phone
  - snoop
  - posts
  - dms
  - location sharing
  - privacy
  - online
  examples:
  - sharing passwords
  - he likes other girls' photos
  - she checks my phone
  - instagram is causing problems
  - my boyfriend never posts me
  - my wife wants my passcode
  - I went through my husband's phone and feel bad
  - my gf posts everything about us online
  - he follows loads of models on insta
  - should couples share their location
  - my fiancé's profile still says single
  - she reads my messages over my shoulder
  - is it ok to look at your partner's texts
  - he comments fire emojis on women's pictures
  - my girlfriend posts revealing selfies
  - he untagged himself from our photos
  - she wants me to unfollow every woman I know
  - I keep checking when he was last online
  - my partner hides his stories from me
  - I want some privacy on my phone
  - she replies to DMs from random guys
  - he put a video of me on tiktok without asking
  - we disagree about what's ok on snapchat
  - my wife is glued to facebook
  - he won't add me on social media
  - I compare us to perfect couples online
  - I can't stop looking at who she follows
  - my boyfriend likes other women's pictures on instagram
  - my girlfriend goes through my phone
  - should I give him my password
  - my husband never posts photos of us
  - social media is ruining our relationship
  - she overshares about us on facebook
  - I looked at his messages without asking
  - he won't let me see his phone
  - my wife wants us to share locations
  - he follows random girls online
  - is checking each other's phones ok
  - she won't change her relationship status
  - my fiancé doesn't like what I post
  - I deserve some digital privacy
  - we fight about likes and follows
  - he deleted our pictures from his profile
  - We have been together for two years and there is no trace of me on my boyfriend's Instagram, although he posts his friends and his dinner. He says social media isn't real life. Am I silly for wanting one photo?
  - My wife believes that couples should have each other's passwords and an open phone policy. I have nothing to hide, but my friends tell me private things and I don't like my chats being read. Who is right?
  - I noticed that my husband likes and follows a lot of bikini accounts, and our friends can see it. He says it is only scrolling and means nothing. I find it embarrassing. What are reasonable rules for online behaviour?
  - My girlfriend is trying to become an influencer and films everything we do. I am a private person and I have asked her not to post me without checking, but she says her followers love our content.
  - Last night I snooped through my fiancé's phone while he was asleep. There was nothing there, and now I feel awful for invading his privacy. Should I tell him, and how do I resist doing it again?
  - My boyfriend likes other women's pictures and never posts me. He says it is only Instagram. Should it bother me?
  reflections:
  - Something small on a screen can stir up very real feelings.
  - Most couples never agree on their online rules until one gets broken.
  - Privacy and openness both matter, and phones sit right between them.
  - What means nothing to one person online can feel like a statement to another.
  - A screen shows just enough to raise questions and seldom enough to answer them.
  questions:
  - text: Is this more about access to phones, or about what happens on social media?
    quick_replies:
    - text: Access to phones
      cues: [phone_access]
      response: Then it’s about where privacy ends and secrecy starts, and people draw that differently.
    - text: Social media
      cues: [social_media]
      response: The same tap can mean nothing to one person and a lot to another.
  - text: Have you two ever agreed on what’s okay?
    quick_replies:
    - text: Loosely
      cues: [partly]
      act: affirm
      response: Then you may each have left with a different version.
    - text: Never
      cues: [kept_quiet]
      act: deny
      response: So you’re each following rules that the other has never heard.
  - text: Was there one moment that started it?
    quick_replies:
    - text: Yes, there was
      cues: [evidence]
      act: affirm
      response: Then that moment needs talking through, more than the phone does.
    - text: It built up
      cues: [gradual]
      act: deny
      response: Small things add up when none seems big enough to mention.
  - text: What does it touch most for you?
    quick_replies:
    - text: Trust
      cues: [lies]
      response: Checking can’t produce trust. It only postpones the next doubt.
    - text: Feeling respected
      cues: [wanted]
      response: Then say it that way. It’s harder to dismiss than a complaint about an app.
  - text: Would the same rule feel fair if it applied to you both?
    quick_replies:
    - text: Yes, it would
      cues: [affirmation]
      act: affirm
      response: That’s a good sign that it’s a reasonable one.
    - text: Maybe not
      cues: [denial]
      act: deny
      response: That’s honest, and worth thinking about before asking for it.
  steps:
  - 'Each sort these into fine, ask first and not okay: likes, private messages, posting photos, passcodes and location. Compare your answers.'
  - Raise one specific online moment and say what it meant to you. Ask what it meant to them before you propose a rule.
  - Agree that a worry gets a question instead of a search. Any sharing of passwords or location should be freely chosen and easy to stop.
  - Try one evening with both phones in another room. Notice what changes between you.
  scripts:
  - Could we agree on what feels okay online, with the same rules for us both?
  - It might look like a small thing on a screen, but it matters to me.
  - If either of us is worried about something, I’d like us to ask instead of check.
  explanation: Online life makes passing attention visible and permanent, with no context. Couples have no shared etiquette for it, so each assumes their own is the obvious one.
  normality: Yes, disagreements about phones and social media are very common. Happy couples differ widely in what they share, but it should be agreed and never demanded.

tr:
  name: Telefon ve sosyal medya
  keywords:
  - instagram
  - insta
  - sosyal medya
  - şifre
  - şifremi istiyor
  - telefonumu karıştırıyor
  - beğeni
  - fotoğraf beğeniyor
  - takip ediyor
  - story
  - paylaşmıyor
  - dm
  - konum
  - çevrimiçi
  - son görülme
  - tiktok
  examples:
  - şifremi istiyor
  - telefonumu karistiriyor
  - kızların fotoğraflarını beğeniyor
  - instagram yüzünden tartışıyoruz
  - sevgilim beni hiç paylaşmıyor
  - karım telefon şifremi öğrenmek istiyor
  - kocamin telefonunu kurcaladim pismanim
  - kız arkadaşım her anımızı story atıyor
  - instada bir sürü manken takip ediyor
  - ciftler konum paylasmali mi
  - nişanlımın profilinde hala ilişkisi yok yazıyor
  - omzumun üstünden mesajlarımı okuyor
  - sevgilinin whatsappina bakmak dogru mu
  - başkalarının fotolarına alev emojisi atıyor
  - manitam çok açık fotoğraf paylaşıyo
  - ortak fotolarimizi profilden kaldirmis
  - bütün kızları takipten çıkmamı istiyor
  - son görülmesine bakıp duruyorum
  - hikayesini benden gizlemis
  - telefonum bana özel kalsın istiyorum
  - tanımadığı kişilerin dmlerine cevap veriyor
  - bana sormadan videomu tiktoka koymus
  - sosyal medyada neyin normal olduğunda anlaşamıyoruz
  - eşim facebooktan çıkmıyor
  - beni sosyal medyada takip etmiyor
  - instadaki mükemmel çiftlerle bizi kıyaslıyorum
  - takip listesini stalklamaktan kendimi alamıyorum
  - ortak hesap acalim diyor instagramda
  - like yüzünden olay çıktı
  - erkek arkadaşım hesabımı gizliye almamı istiyor
  - esimle sifrelerimizi paylasmali miyiz
  - profil fotoğrafına ikimizi koymuyor
  - takipçi sayısı artınca kim bu diye soruyo
  - sevgilim instagramda başka kızları beğeniyor
  - kız arkadaşım telefonuma bakıyor
  - sifremi vermeli miyim
  - kocam hiç fotoğrafımızı paylaşmıyor
  - sosyal medya ilişkimizi bozuyor
  - her seyimizi sosyal medyada paylasiyor
  - izinsiz mesajlarını okudum
  - telefonunu bana göstermiyor
  - karim konum paylasalim diyor
  - tanımadığı kızları takip ediyor
  - birbirinin telefonuna bakmak normal mi
  - profiline iliskisi var yazmiyor
  - nişanlım paylaşımlarımdan rahatsız
  - telefonda biraz mahremiyet istiyorum
  - begeni takip yuzunden kavga ediyoruz
  - manitam instadan fotolarımızı silmiş
  reflections:
  - Ekrandaki küçücük bir şey çok gerçek duygular uyandırabiliyor.
  - Çoğu çift internetteki kurallarını ancak biri çiğnenince konuşuyor.
  - Mahremiyet de açıklık da önemli; telefon tam ikisinin arasında duruyor.
  - Birine hiçbir şey ifade etmeyen bir tık, ötekine mesaj gibi gelebiliyor.
  - Ekran, soru doğuracak kadarını gösteriyor ama yanıtını pek vermiyor.
  questions:
  - text: Mesele daha çok telefona bakmak mı, sosyal medyada olanlar mı?
    quick_replies:
    - text: Telefona bakmak
      cues: [phone_access]
      response: O zaman mesele mahremiyetin nerede bitip saklamanın nerede başladığı; herkes bunu farklı çizer.
    - text: Sosyal medya
      cues: [social_media]
      response: Aynı beğeni birine hiçbir şey, ötekine çok şey ifade edebilir.
  - text: Neyin olur, neyin olmaz olduğunu hiç konuştunuz mu?
    quick_replies:
    - text: Üstünkörü
      cues: [partly]
      act: affirm
      response: O zaman ikiniz de o konuşmadan farklı bir şey anlamış olabilirsiniz.
    - text: Hiç konuşmadık
      cues: [kept_quiet]
      act: deny
      response: Yani ikiniz de ötekinin hiç duymadığı kurallara göre davranıyorsunuz.
  - text: Bunu başlatan belli bir olay oldu mu?
    quick_replies:
    - text: Evet, oldu
      cues: [evidence]
      act: affirm
      response: O zaman telefondan çok o olayın konuşulması gerekiyor.
    - text: Zamanla birikti
      cues: [gradual]
      act: deny
      response: Hiçbiri söylenecek kadar büyük görünmeyince küçük şeyler birikiyor.
  - text: Bu sende en çok neye dokunuyor?
    quick_replies:
    - text: Güvene
      cues: [lies]
      response: Kontrol etmek güven üretmez; yalnızca bir sonraki şüpheyi erteler.
    - text: Saygıya
      cues: [wanted]
      response: O zaman böyle söyle. Bunu geçiştirmek, bir uygulama şikâyetini geçiştirmekten zordur.
  - text: Aynı kural ikinize de uygulansa adil gelir miydi?
    quick_replies:
    - text: Evet, gelirdi
      cues: [affirmation]
      act: affirm
      response: Bu, kuralın makul olduğuna iyi bir işaret.
    - text: Belki gelmezdi
      cues: [denial]
      act: deny
      response: Dürüst bir cevap; istemeden önce üzerinde düşünmeye değer.
  steps:
  - Beğeni, özel mesaj, fotoğraf paylaşımı, şifre ve konum için ayrı ayrı “olur”, “önce sor” ya da “olmaz” deyin. Sonra karşılaştırın.
  - Tek bir olayı aç ve senin için ne anlama geldiğini söyle. Kural önermeden önce onun için ne ifade ettiğini sor.
  - Aklınıza bir şey takılınca karıştırmak yerine sormakta anlaşın. Şifre ya da konum paylaşımı gönüllü olsun, isteyen vazgeçebilsin.
  - Bir akşam iki telefonu da başka odada bırakın. Aranızda neyin değiştiğine bakın.
  scripts:
  - Sosyal medya ve telefon için ikimize de uyan ortak kurallar belirleyelim mi?
  - Ekranda küçük bir şey gibi görünebilir ama benim için önemli.
  - Aklımıza bir şey takılırsa kontrol etmek yerine birbirimize soralım istiyorum.
  explanation: İnternet, gelip geçici bir ilgiyi bile bağlamından kopuk ve kalıcı hâle getirir. Ortak bir görgü kuralı olmadığı için herkes kendi ölçüsünü doğal sanır.
  normality: Evet, telefon ve sosyal medya anlaşmazlıkları çok yaygın. Mutlu çiftlerin paylaştıkları çok farklıdır; önemli olan dayatmayla değil, anlaşarak olması.
