id: crush_early_dating
quiz_slugs:
- attraction
- romance
trait_tags:
- expressiveness
- contact_frequency

en:
  name: A crush or early dating
  keywords:
  - crush
  - ask out
  - first date
  - second date
  - like this guy
  - like this girl
  - flirt
  - just started dating
  - make a move
  - tell them i like them
  - confess my feelings
  - likes me back
  - just met
  - first kiss
  - in love with my friend
  - shy
  examples:
  - I have a crush
  - first date nerves
  - does she like me
  - asking him out
  - how do I tell my friend I like her
  - there's a guy in my class I can't stop thinking about
  - should I make the first move
  - what do I text after a first date
  - I fancy someone at work and I'm too shy to talk to them
  - we've been on three dates and I really like him
  - I'm scared of being rejected if I confess my feelings
  - how do I flirt without being awkward
  - when is the right time for a first kiss
  - he keeps making eye contact, is he into me
  - what should we talk about on our second date
  - I get butterflies and go red around her
  - we just started dating, how often should I message
  - is it too soon to say I love you after a month
  - how do I get my crush to notice me
  - I want to ask for her number
  - I'm single and falling for my best mate
  - I think I'm in the friend zone
  - my crush doesn't like me back
  - new relationship and I don't want to come on too strong
  - how do I start a conversation with the girl at the gym
  - should I dm the boy I like
  - this is my first ever girlfriend and it's only been two weeks
  - I like a girl and don't know how to tell her
  - how do I ask my crush out
  - I like this guy but I'm too nervous to say anything
  - I have a first date tomorrow
  - how can I tell if he likes me back
  - I just met someone and I really like them
  - should I tell her how I feel or stay friends
  - what do I say to my crush
  - we've only been dating a couple of weeks
  - where should I take her for a first date
  - I'm crushing on a coworker and we're both single
  - how do I approach him
  - the date went well, when do I text
  - I want to impress a girl in my class
  - I get tongue tied around the guy I like
  - is it too early to ask her to be my girlfriend
  - I have liked a girl on my course since September. We sit together and she laughs at my jokes, but I can't tell whether she is just friendly. I have never asked anyone out before. How do I do it without making things weird?
  - I am 34, single, and have developed a huge crush on a man who comes into the cafe where I work. We chat for a minute each morning. Would it be strange to give him my number or suggest a drink?
  - I went on a brilliant first date on Saturday and we have another planned for next week. I am so excited that I am worried I will scare her off. How keen is too keen at this early stage?
  - My closest friend and I are both single, and over the summer I realised I have feelings for him. I want to tell him but I could lose the friendship if he doesn't feel the same way. Should I risk it?
  - I have been dating someone new for three weeks and it is going really well. I get so nervous before I see him that I rehearse things to say. How do I relax and be myself while we get to know each other?
  - I've liked my close friend for ages but I'm afraid of ruining the friendship. Should I tell him how I feel?
  - I met a girl a few weeks ago and think about her constantly. How do I know if she likes me?
  - We have been talking for a month and I'm falling fast. Is it too soon to say so?
  - There's a boy at school who smiles at me and I get too nervous to speak. How do I approach him?
  - we kissed but he says we should stay friends and I want more
  - how do I get out of the friend zone
  - I think I'm in love with someone I barely know
  - I have liked my best friend for a year and we kissed at a party. I don't know if he wants more than friendship. Should I tell him how I feel?
  - There is a girl in my class I can't stop thinking about. We talk sometimes and she smiles at me. How do I ask her out?
  - I have been on three dates with a man I really like. How soon is too soon to say so?
  - I have developed feelings for a close friend and I am afraid of ruining what we have. We are both single. Does she like me back?
  reflections:
  - Liking someone can be lovely and nerve-racking in equal measure.
  - At this stage, every little message can feel like it means a lot.
  - A few nerves usually just mean that you care how it goes.
  - Showing interest takes a bit of courage, however confident you are otherwise.
  - This part is about finding out whether they suit you, too.
  questions:
  - text: How well do you know each other so far?
    quick_replies:
    - text: Only a little
      cues: [barely_known]
      response: Then the next step is just to know them slightly better, nothing grander.
    - text: Quite well
      cues: [well_known]
      response: That gives you something real to go on, and a bit more to lose.
  - text: Do they know you’re interested?
    quick_replies:
    - text: I think so
      cues: [affirmation]
      act: affirm
      response: Then being a little clearer won’t come as a shock.
    - text: Probably not
      cues: [kept_quiet]
      act: deny
      response: Then their behaviour so far isn’t an answer, since they haven’t had the question.
  - text: Do they ever start the conversation or suggest plans?
    quick_replies:
    - text: Yes, sometimes
      cues: [partly]
      act: affirm
      response: That’s one of the more reliable good signs.
    - text: It’s mostly me
      cues: [me]
      act: deny
      response: It could be shyness or less interest. Leaving a little room will show which.
  - text: What feels like the biggest risk?
    quick_replies:
    - text: Hearing no
      cues: [rejection]
      response: A no stings for a while. Wondering can last much longer.
    - text: Making it awkward
      cues: [awkward]
      response: Awkwardness usually passes quickly when the asking is light.
  - text: How do you feel when you’re around them?
    quick_replies:
    - text: Like myself
      cues: [fine, fun]
      response: That’s worth more than butterflies.
    - text: Too nervous to tell
      cues: [anxious]
      response: Nerves mean you care. They usually settle with a bit more time together.
  steps:
  - Suggest something small and specific, like a coffee on Thursday. Make it easy to say yes or no.
  - Ask about something they mentioned last time. Remembering is one of the simplest ways to show interest.
  - Send the plain, friendly version of the message you keep rewriting. Then put the phone down and do something else.
  - After you next see them, ask yourself whether you enjoyed it before wondering how you came across.
  scripts:
  - I really enjoy talking to you, so would you like to get a coffee this week?
  - I had a lovely time and I’d like to see you again.
  - I think I like you as more than a friend, and it’s okay if you don’t feel the same.
  explanation: Early on you know very little and hope quite a lot, so imagination fills the gaps. That’s what makes it exciting, and why small signs feel so big.
  normality: Completely. Nerves, daydreams and rereading messages are part of liking someone at any age.

tr:
  name: Hoşlanma ve ilk buluşmalar
  keywords:
  - hoşlanıyorum
  - hoşlandığım
  - platonik
  - açılmak
  - açılsam mı
  - ilk buluşma
  - flört
  - crush
  - çıkma teklifi
  - yeni tanıştık
  - ilk mesaj
  - ilk adım
  - bakışıyoruz
  - numarasını istemek
  - etkilemek
  examples:
  - birinden hoşlanıyorum
  - nasil acilirim
  - ilk buluşma heyecanı
  - platonik aşığım
  - arkadaşıma ondan hoşlandığımı nasıl söylerim
  - sınıfta bi çocuk var aklımdan çıkmıyor
  - ilk adimi ben mi atsam
  - ilk buluşmadan sonra ne yazılır
  - işyerinde beğendiğim biri var konuşmaya utanıyorum
  - uc kere bulustuk cok hoslandim
  - açılırsam reddeder diye çekiniyorum
  - nasıl flört edilir hiç bilmiyorum
  - ilk opucuk icin dogru zaman ne
  - sürekli göz göze geliyoruz benden hoşlanıyor mu
  - ikinci datede ne konuşsam
  - onu gorunce elim ayagima dolasiyor
  - yeni çıkmaya başladık ne sıklıkla yazmalıyım
  - bir ayda seni seviyorum demek erken mi
  - crushim beni fark etsin istiyorum
  - numarasını nasıl isterim
  - bekarım ve kankama aşık oldum
  - friendzone yedim galiba
  - hoşlandığım kız beni arkadaş olarak görüyor
  - yeni tanistik cok hevesli gorunmek istemiyorum
  - spor salonundaki kızla nasıl muhabbet başlatırım
  - hoşlandığım çocuğa dm atsam mı
  - ilk manitam daha iki hafta oldu cok heyecanliyim
  - çıkma teklifi nasıl edilir
  - kahveye davet etsem ayıp olur mu
  - birine abayi yaktim haberi yok
  - kıza nasıl yürürüm
  - midemde kelebekler uçuşuyo yarın buluşcaz
  - karsiliksiz seviyorum soylesem mi
  - bi kızdan hoşlanıyorum nasıl söylerim
  - hoşlandığım kişiye nasıl çıkma teklif ederim
  - bi cocuktan hoslaniyorum ama acilamiyorum
  - yarın ilk buluşmam var
  - o da benden hoşlanıyor mu nasıl anlarım
  - biriyle yeni tanistim cok begendim
  - hislerimi söylesem mi arkadaş mı kalsam
  - crushıma ne yazayım
  - daha birkac haftadir gorusuyoruz
  - ilk buluşmada nereye götürsem
  - iş arkadaşımdan hoşlanıyorum ikimiz de bekarız
  - yanina gidip nasil tanisirim
  - date güzel geçti ne zaman yazmalıyım
  - sınıftaki kızı etkilemek istiyorum
  - hoslandigim cocugun yaninda dilim tutuluyo
  - açılmak için erken mi
  reflections:
  - Birinden hoşlanmak hem çok tatlı hem de insanın elini ayağına dolaştıran bir şey.
  - Bu aşamada her küçük mesaj çok şey anlatıyor gibi gelir.
  - Biraz heyecan, nasıl gideceğini önemsediğini gösterir.
  - Ne kadar özgüvenli olursan ol, ilgini belli etmek cesaret ister.
  - Bu dönem, onun sana uyup uymadığını anlaman için de var.
  questions:
  - text: Birbirinizi ne kadar tanıyorsunuz?
    quick_replies:
    - text: Çok az
      cues: [barely_known]
      response: O zaman sıradaki adım yalnızca biraz daha tanımak; fazlası değil.
    - text: Epey iyi
      cues: [well_known]
      response: Elinde gerçek bir şey var; kaybedecek şey de biraz daha fazla.
  - text: İlgilendiğini biliyor mu?
    quick_replies:
    - text: Sanırım biliyor
      cues: [affirmation]
      act: affirm
      response: O zaman biraz daha açık olman onu şaşırtmaz.
    - text: Bence bilmiyor
      cues: [kept_quiet]
      act: deny
      response: O zaman şimdiye kadarki tavrı bir cevap sayılmaz; soruyu henüz duymadı.
  - text: Sohbeti onun başlattığı ya da plan önerdiği oluyor mu?
    quick_replies:
    - text: Evet, bazen
      cues: [partly]
      act: affirm
      response: Bu, güvenilir iyi işaretlerden biri.
    - text: Genelde ben başlatıyorum
      cues: [me]
      act: deny
      response: Çekingenlik de olabilir, ilgisizlik de. Biraz alan bırakınca belli olur.
  - text: Seni en çok hangi ihtimal düşündürüyor?
    quick_replies:
    - text: Hayır demesi
      cues: [rejection]
      response: Hayır bir süre acıtır. Merak etmek çok daha uzun sürebilir.
    - text: Aramızın tuhaflaşması
      cues: [awkward]
      response: Hafifçe sorulunca o tuhaflık genelde çabuk geçer.
  - text: Yanındayken kendini nasıl hissediyorsun?
    quick_replies:
    - text: Kendim gibi
      cues: [fine, fun]
      response: Bu, heyecandan daha değerli.
    - text: Çok heyecanlı
      cues: [anxious]
      response: Heyecan önemsediğini gösterir. Birlikte vakit geçirdikçe yatışır.
  steps:
  - Perşembe günü bir kahve gibi küçük ve net bir şey öner. Evet demesi de hayır demesi de kolay olsun.
  - Geçen sefer anlattığı bir şeyi sor. Hatırlamak, ilgini göstermenin en sade yollarından biri.
  - Yazıp yazıp sildiğin mesajın en sade hâlini gönder. Sonra telefonu bırakıp başka bir şeyle ilgilen.
  - Bir sonraki görüşmeden sonra, nasıl göründüğünü düşünmeden önce keyif alıp almadığını kendine sor.
  scripts:
  - Seninle sohbet etmek çok hoşuma gidiyor, bu hafta bir kahve içelim mi?
  - Çok güzel vakit geçirdim, yine görüşmek isterim.
  - Galiba senden hoşlanıyorum; sen aynı şeyi hissetmiyorsan da sorun değil.
  explanation: Başlarda insan az şey bilir, çok şey umar; boşlukları da hayal gücü doldurur. Heyecan da küçük işaretlerin büyümesi de bundandır.
  normality: Hem de çok. Heyecanlanmak, hayal kurmak, mesajları dönüp dönüp okumak her yaşta hoşlanmanın parçası.
