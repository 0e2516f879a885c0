id: commitment_future
quiz_slugs:
- future_planning
- dealbreakers
trait_tags:
- joint_decisions
- risk_tolerance
- ambition

en:
  name: Commitment and the future
  keywords:
  - commit
  - commitment
  - propose
  - proposal
  - get married
  - marry
  - engagement
  - next step
  - our future
  - settle down
  - not ready for marriage
  - ring
  - timeline
  - where this is going
  - cold feet
  - move in
  examples:
  - he won't propose
  - where is this going
  - not ready for marriage
  - cold feet
  - five years together and still no ring
  - my girlfriend wants to get married and I'm not ready
  - my boyfriend avoids talking about our future
  - my fiancé keeps postponing the wedding
  - is it too soon to move in together
  - she doesn't believe in marriage and I do
  - should I give him an ultimatum about getting engaged
  - we have different timelines for settling down
  - he says someday but never when
  - my partner won't commit after three years
  - my wife wants to relocate for her career and I want to stay
  - my husband and I want different things from the next ten years
  - I feel pressured to propose
  - how do I bring up long term plans
  - he doesn't want to live together yet
  - I'm nervous about getting married next month
  - her five year plan doesn't seem to include me
  - how do you know you're ready for the next step
  - I'm tired of waiting for him to be ready
  - my gf is moving faster than I am
  - we've been engaged forever with no date
  - I want to settle down and he wants to travel
  - does he see a future with me
  - my boyfriend doesn't want to get married
  - I want to get engaged and he keeps stalling
  - she wants marriage and I'm unsure about the timing
  - when will he propose
  - we never talk about the future
  - he won't make a commitment after four years
  - should we move in together
  - are we ready to get married
  - my girlfriend is pushing for a wedding
  - we want different futures
  - I want to take things to the next level
  - how long should I wait for a proposal
  - my fiancée wants to delay getting married
  - he says marriage is just a piece of paper
  - we can't agree where to settle
  - I'm not ready to settle down yet
  - I have been with my boyfriend for six years and I am 32. Whenever I mention marriage he says there is no rush and that we are fine as we are. I don't want to force a proposal but I can't wait forever.
  - My girlfriend has started sending me pictures of rings and asking when we will buy a place. I love her, but I am 25 and not ready for that level of commitment. How do I say so without her thinking I want out?
  - We got engaged three years ago and my fiancé still won't set a date. First it was work, then it was the house. I am beginning to wonder whether he actually wants to be my husband.
  - My wife has been offered her dream job in another country and wants us both to move there for good. I always pictured us growing old in our home town. How do we plan a future when our goals point different ways?
  - After two years together I asked my partner about moving in and he said he likes things as they are. He never makes plans more than a few months ahead. I need to know whether this is heading anywhere serious.
  - We have been together for seven years and he still says he is not ready for marriage. How long should I wait?
  - My girlfriend wants to move in and get engaged and I feel it is too fast. How do I slow down without losing her?
  reflections:
  - It’s hard to plan your own life when the shared part is still unclear.
  - Two people can love each other and be ready at different times.
  - Talking about the future can feel risky, because the answer matters so much.
  - A question about timing can easily be heard as a question about love.
  - Your hopes for the years ahead deserve a proper conversation.
  questions:
  - text: Which of you is keener to take the next step?
    quick_replies:
    - text: I am
      cues: [me]
      response: Waiting on someone else’s readiness can feel like a verdict on you, even when it isn’t.
    - text: My partner is
      cues: [partner]
      response: Feeling hurried can make it harder to hear what you want yourself.
  - text: Do you want different things, or the same things at different speeds?
    quick_replies:
    - text: Different things
      response: That’s the harder kind, and it’s kinder to look at it than to hope it fades.
    - text: Different speeds
      cues: [same]
      response: Pace can be negotiated when the destination is shared.
  - text: What happens when the future comes up?
    quick_replies:
    - text: We talk it through
      cues: [talking]
      response: Being able to talk about it is a real strength, even without an answer.
    - text: It stays vague
      cues: [vague]
      response: Vagueness keeps the peace, but one of you pays for it in waiting.
  - text: What does that step mean to you, above all?
    quick_replies:
    - text: Security
      cues: [security]
      response: Then say that part. It’s easier to respond to than a deadline.
    - text: A big change
      response: Big changes bring some loss too, and naming it doesn’t mean you’re saying no.
  - text: How would you feel if things were the same in two years?
    quick_replies:
    - text: Fine with it
      cues: [fine]
      response: Then there’s less hurry than it may feel like.
    - text: Really unhappy
      cues: [heavy]
      response: That’s important to know about yourself, and fair to let them know too.
  steps:
  - Separately, describe an ordinary day three years from now. Swap, and start with what’s the same.
  - Talk about what ready would actually look like. See whether it comes down to things you could name and work towards.
  - Agree on a date a few months away to talk again, and let the subject rest until then.
  - Work out for yourself what you need and what you could bend on. Share it as information about you, without making it a threat.
  scripts:
  - I’d love to hear how you picture us in a few years, even if it’s different from my picture.
  - We don’t have to decide today, but I’d like us to be honest about where we’re heading.
  - What excites you about the next step, and what worries you?
  explanation: Commitment can mean safety to one person and closing doors to another, often because of what they saw growing up. Pressing and stalling then tend to feed each other.
  normality: Yes, partners are rarely ready at exactly the same moment. A difference in pace can often be worked out, while a difference in destination needs a franker talk.

tr:
  name: Ciddiyet ve gelecek
  keywords:
  - evlilik
  - evlenmek
  - evlenme teklifi
  - ciddi düşünmüyor
  - gelecek planı
  - nişan
  - söz
  - yüzük
  - oyalıyor
  - evliliğe hazır değil
  - ciddiyet
  - düğün tarihi
  - evlilikten kaçıyor
  - erteliyor
  examples:
  - evlenme teklifi etmiyor
  - bu iliski nereye gidiyor
  - evliliğe hazır değilim
  - ciddi düşünmüyor
  - beş yıl oldu hâlâ yüzük yok
  - kız arkadaşım evlenmek istiyor ben hazır değilim
  - sevgilim gelecek konusunu acinca kaciyor
  - nişanlım düğünü sürekli erteliyor
  - birlikte eve çıkmak için erken mi
  - o evlilige inanmiyor ben evlenmek istiyorum
  - ya evlenelim ya bitsin desem mi
  - evlilik için zamanlamamız uyuşmuyor
  - bakariz diyor ama tarih vermiyor
  - üç yıldır beraberiz işi ciddiye bindirmiyor
  - karım kariyeri için taşınalım diyor ben kalmak istiyorum
  - kocamla gelecek planlarimiz cok farkli
  - teklif etmem için baskı hissediyorum
  - evlilik konusunu nasıl açarım
  - ailesiyle tanistirmiyor istemeye de gelmiyor
  - düğüne bir ay kaldı evlilik gözümü korkutuyor
  - gelecek planlarında ben yokum sanki
  - evlilige hazir oldugumu nasil anlarim
  - hazır olmasını beklemekten yoruldum yaşım geçiyor
  - manitam çok hızlı gidiyor hemen söz nişan istiyo
  - iki yildir nisanliyiz nikah tarihi yok
  - ben yuva kurmak istiyorum o dünyayı gezmek
  - benimle bir gelecek görüyor mu
  - once askerlik sonra is dedi simdi baska bahane evlenmiyor
  - eşim yurt dışına yerleşelim diyor ben istemiyorum
  - erkek arkadaşım evlilikten kaçıyor
  - bir sonraki adimi atmak istiyorum o oyaliyor
  - ileriye dönük hiç plan yapmıyoruz
  - hedeflerimiz farklı ortak gelecek kurabilir miyiz
  - sevgilim evlenmek istemiyor
  - nişanlanmak istiyorum o erteliyor
  - o evlilik istiyor bence daha erken
  - ne zaman evlenme teklif edecek
  - geleceği hiç konuşmuyoruz
  - dort yil oldu ciddi bi adim atmiyor
  - aynı eve taşınmalı mıyız
  - evlenmeye hazır mıyız
  - kiz arkadasim evlilik baskisi yapiyor
  - gelecekten beklentilerimiz farklı
  - ilişkiyi ciddiye taşımak istiyorum
  - teklif icin daha ne kadar beklemeliyim
  - nişanlım nikahı ertelemek istiyor
  - evlilik sadece imza diyor
  - nereye yerlesecegimize karar veremiyoruz
  - manitam evlilik lafını duyunca konuyu kapatıyo
  reflections:
  - Ortak kısmı belli olmayınca insanın kendi hayatını planlaması da zorlaşıyor.
  - İki insan birbirini sevip farklı zamanlarda hazır olabilir.
  - Yanıtı bu kadar önemli olunca geleceği konuşmak da cesaret istiyor.
  - Zamanlamayla ilgili bir soru kolayca sevgiyle ilgili sanılabiliyor.
  - Önündeki yıllara dair hayallerin doğru düzgün konuşulmayı hak ediyor.
  questions:
  - text: Sonraki adımı daha çok isteyen hanginiz?
    quick_replies:
    - text: Ben
      cues: [me]
      response: Birinin hazır olmasını beklemek, öyle olmasa da seninle ilgili bir hüküm gibi gelebilir.
    - text: O
      cues: [partner]
      response: Acele ettirilince insanın kendi isteğini duyması zorlaşıyor.
  - text: İstedikleriniz mi farklı, yoksa hızınız mı?
    quick_replies:
    - text: İstediklerimiz
      response: Bu daha zor olanı; geçmesini ummaktansa açıkça bakmak daha iyi.
    - text: Hızımız
      cues: [same]
      response: Varılacak yer aynıysa hız konuşulabilir.
  - text: Gelecek konusu açılınca ne oluyor?
    quick_replies:
    - text: Konuşabiliyoruz
      cues: [talking]
      response: Cevap çıkmasa da konuşabilmeniz gerçek bir güç.
    - text: Havada kalıyor
      cues: [vague]
      response: Belirsizlik huzuru korur ama bedelini biriniz bekleyerek öder.
  - text: O adım senin için en çok ne ifade ediyor?
    quick_replies:
    - text: Güvence
      cues: [security]
      response: O zaman bunu söyle. Bir tarihe göre karşılık vermesi daha kolay.
    - text: Büyük bir değişim
      response: Büyük değişim biraz kayıp da getirir; bunu söylemek hayır demek değildir.
  - text: İki yıl sonra her şey aynı olsa ne hissederdin?
    quick_replies:
    - text: Sorun etmezdim
      cues: [fine]
      response: O zaman sandığın kadar acele yok.
    - text: Çok üzülürdüm
      cues: [heavy]
      response: Bunu kendin hakkında bilmen önemli; onun da bilmesi adil olur.
  steps:
  - Üç yıl sonraki sıradan bir gününüzü ayrı ayrı yazın. Değiş tokuş edip ortak noktalardan başlayın.
  - “Hazır olmak” tam olarak ne demek, konuşun. Adı konup üzerinde çalışılabilecek şeyler çıkıyor mu, bakın.
  - Yeniden konuşmak için birkaç ay sonrasına bir tarih koyun. O güne kadar konuyu dinlendirin.
  - Neyin senin için şart, neyin esnek olduğunu netleştir. Bunu rest çekmeden, kendini anlatmak için paylaş.
  scripts:
  - Benimkinden farklı olsa bile, birkaç yıl sonra bizi nasıl hayal ettiğini duymak isterim.
  - Bugün karar vermemiz gerekmiyor ama nereye gittiğimizi dürüstçe konuşalım.
  - Sonraki adımın nesi seni heyecanlandırıyor, nesi düşündürüyor?
  explanation: Ciddi bir adım kimi için güvence, kimi için kapanan kapılar demektir; bunda büyürken görülenlerin payı olur. Biri üsteledikçe öteki erteler, erteledikçe de üsteleme artar.
  normality: Evet, iki kişinin aynı anda hazır olması nadirdir. Hız farkı çoğu zaman çözülür; varılmak istenen yer farklıysa daha açık konuşmak gerekir.
