id: long_distance
quiz_slugs:
- communication
- future_planning
trait_tags:
- contact_frequency
- reassurance
- independence

en:
  name: Long distance
  keywords:
  - long distance
  - ldr
  - miles apart
  - different cities
  - different countries
  - time zones
  - moving away
  - abroad
  - deployed
  - military
  - video calls
  - see each other once a month
  - far away
  - overseas
  - hours away
  examples:
  - long distance is hard
  - LDR advice
  - different time zones
  - we live far apart
  - my boyfriend is moving abroad for work
  - my wife works in another city and is only home monthly
  - I miss my gf so much, she's 500 miles away
  - my husband is deployed for nine months
  - how do we keep a long distance relationship going
  - our video calls are getting stale
  - my fiancé is waiting on a visa
  - we're going to different universities
  - flights are so expensive that we rarely visit
  - saying goodbye at the airport gets harder each time
  - who should move to close the distance
  - we met online and live in different countries
  - he's asleep when I'm awake
  - we don't know when we'll see each other next
  - I'm tired of having a relationship through a screen
  - she's studying overseas for a year
  - my partner works offshore for weeks at a time
  - we call less since she moved away
  - can long distance really work
  - ideas for virtual dates
  - I'm the one who always travels to visit
  - we're about to go long distance and I'm nervous
  - he lives in another state and I miss his hugs
  - I'm in a long distance relationship and struggling
  - my boyfriend lives in another country
  - my girlfriend is moving away for college
  - we live six hours apart
  - the distance is getting too hard, we only meet every few months
  - my husband works abroad
  - how do we stay close while living in different cities
  - I only see my wife on video calls
  - he got a job across the country
  - should we try long distance
  - I miss him so much between visits
  - my fiancée is overseas until next year
  - the time difference makes it hard to call
  - we've never met in person because she lives so far away
  - he's stationed far from home
  - being miles apart is lonely
  - My girlfriend moved to Australia for a two year contract and I am still in England. With the time difference we get twenty minutes a day on FaceTime, and one of us is always half asleep. How do we stay connected?
  - We have been long distance for three years and see each other every other month. Neither of us can relocate yet and there is no end date. I love him but I am so tired of counting down to visits.
  - My husband is in the navy and has just left on his second deployment. We can only email now and then. I thought it would be easier this time but the months apart feel endless.
  - My boyfriend and I start college in the autumn on opposite sides of the country. We have never spent more than a week apart and everyone says it won't last. What should we agree on before we go?
  - I met my fiancée while travelling and we have lived on different continents ever since. The immigration process could take another eighteen months. After every visit I feel low for weeks and the miles get to me.
  - My boyfriend is stationed overseas for a year and the calls are getting shorter. How do we stay close from so far away?
  - We are going to colleges in different states in the fall. Can we make it when we will only meet at holidays?
  reflections:
  - Distance takes away the small, easy moments that other couples barely notice.
  - It’s hard when the person you’d most like beside you is somewhere else.
  - A call has a lot to live up to when it stands in for being together.
  - Loving someone across a distance takes planning as well as feeling.
  - You can be sure about the person and still find the distance hard.
  questions:
  - text: Is the distance new for you two?
    quick_replies:
    - text: New, or about to start
      cues: [recent]
      act: affirm
      response: Then you get to set the habits now, before misunderstandings do.
    - text: It’s been a long time
      cues: [long_ago]
      act: deny
      response: You’ve shown you can do it, and it’s fair to be tired of it too.
  - text: Do you know when you’ll next be together?
    quick_replies:
    - text: Yes, we have a date
      cues: [affirmation]
      act: affirm
      response: A date to count towards makes the gap easier.
    - text: Not yet
      cues: [unsure]
      act: deny
      response: Open-ended waiting is the hardest kind.
  - text: Does the amount of contact suit you both?
    quick_replies:
    - text: Mostly
      cues: [affirmation]
      act: affirm
      response: That’s one of the main hurdles cleared.
    - text: One of us wants more
      cues: [no_reply]
      act: deny
      response: That’s usually a difference in rhythm, though it can feel like one in love.
  - text: What’s hardest about being apart?
    quick_replies:
    - text: Missing everyday life
      cues: [shared_life, touch]
      response: Calls carry the news but miss the nothing-much, which is where closeness lives.
    - text: The uncertainty
      cues: [unsure]
      response: Distance is easier to bear when you know what it’s leading to.
  - text: Have you talked about how the distance might end?
    quick_replies:
    - text: We have a plan
      cues: [affirmation]
      act: affirm
      response: That turns it into a stage you’re passing through.
    - text: It’s still open
      cues: [vague, unsure]
      act: deny
      response: Even a rough sketch would give the waiting a shape.
  steps:
  - Put the next visit in the calendar, even roughly. If you can’t yet, choose a date when you’ll decide.
  - Agree on how often to call, going by your busiest days, and on how you’ll say when you can’t talk.
  - Swap one catch-up call for doing something together. Cook the same meal, watch a film or take a walk on the phone.
  - Send one photo or voice note of something ordinary each day. It keeps you in each other’s everyday lives.
  scripts:
  - The distance is getting to me today, and I just wanted you to know I miss you.
  - What kind of contact helps you feel closest to me?
  - Could we talk about what it would take to live in the same place?
  explanation: At a distance, words have to do the work of touch, glances and shared routine. Silences are easier to misread, and having no end in sight makes everything heavier.
  normality: Yes, lonely spells, flat calls and a dip after visits are all common. Many couples manage well, particularly with a shared idea of what comes next.

tr:
  name: Uzak mesafe
  keywords:
  - uzak mesafe
  - uzak ilişki
  - farklı şehir
  - başka şehir
  - yurt dışı
  - askerde
  - askere gitti
  - gurbet
  - saat farkı
  - görüntülü
  - kilometre
  - tayin
  - ayda bir görüşüyoruz
  - erasmus
  - hasret
  examples:
  - uzak mesafe ilişkisi
  - farkli sehirlerdeyiz
  - sevgilim askerde
  - mesafeler çok zor
  - erkek arkadaşım iş için yurt dışına taşınıyor
  - karımın tayini başka ile çıktı ayda bir görüşüyoruz
  - aramizda 900 km var cok ozluyorum
  - kocam gemide çalışıyor aylarca yok
  - uzaktan ilişki nasıl yürütülür
  - goruntulu konusmalar artik yetmiyor
  - nişanlım almanyada vize bekliyoruz
  - farklı şehirlerde üniversite kazandık
  - biletler cok pahali yanina gidemiyorum
  - otogarda her veda daha zor geliyor
  - aynı şehirde olmak için hangimiz taşınmalı
  - internetten tanistik ayri ulkelerdeyiz
  - saat farkı yüzünden konuşamıyoruz
  - bir daha ne zaman kavuşacağımız belli değil
  - telefondan iliski yasamaktan yoruldum
  - kız arkadaşım erasmusa gidiyor
  - eşim gurbette şantiyede çalışıyor
  - tasindigindan beri daha az arasiyoruz
  - uzak mesafe yürür mü
  - uzaktayken birlikte ne yapabiliriz
  - hep ben onun sehrine gidiyorum yollarda perisanim
  - yakında ayrı şehirlere düşeceğiz tedirginim
  - manitam izmirde ben ankaradayım sarılmayı özledim
  - hasret cekmekten yoruldum
  - eş durumu tayini çıkmadı iki yıldır ayrı illerdeyiz
  - asker yolu bekliyorum şafak sayıyorum
  - esim yurtdisinda ben burdayim
  - sevgilim uzakta yaşıyor yılda üç kez görüşüyoz
  - araya mesafe girdi başka ülkeye yerleşti
  - uzak mesafe ilişkisinde zorlanıyorum
  - sevgilim başka ülkede yaşıyor
  - kiz arkadasim okumak icin baska sehre gidiyor
  - aramızda on saat yol var
  - birkaç ayda bir kavuşabiliyoruz mesafe yordu
  - kocam yurt disinda calisiyor
  - ayrı şehirlerdeyken nasıl yakın kalırız
  - karımı sadece görüntülü görüyorum
  - baska sehre atandi
  - uzak mesafeyi denesek mi
  - uzakta olduğu için çok özlüyorum
  - nisanlim seneye kadar yurtdisinda
  - sevgilim askere gitti
  - çok uzakta yaşadığı için hiç yüz yüze görüşmedik
  - manitam uzakta ozlem cok zor
  - kilometreler aramıza girdi
  reflections:
  - Mesafe, başka çiftlerin fark etmediği küçük ve kolay anları elinden alıyor.
  - En çok yanında istediğin insanın başka yerde olması zor.
  - Yan yana olmanın yerini tutması gerekince bir telefon konuşmasına çok yük biniyor.
  - Uzaktan sevmek, duygu kadar plan da istiyor.
  - Ondan emin olup yine de mesafeden yorulabilirsin.
  questions:
  - text: Mesafe sizin için yeni mi?
    quick_replies:
    - text: Yeni ya da başlayacak
      cues: [recent]
      act: affirm
      response: O zaman alışkanlıkları, yanlış anlamalardan önce siz belirleyebilirsiniz.
    - text: Uzun zamandır böyle
      cues: [long_ago]
      act: deny
      response: Yapabildiğinizi gösterdiniz; yorulmuş olmanız da çok doğal.
  - text: Bir daha ne zaman görüşeceğiniz belli mi?
    quick_replies:
    - text: Evet, tarih belli
      cues: [affirmation]
      act: affirm
      response: Gün sayacak bir tarih olması arayı kolaylaştırır.
    - text: Henüz değil
      cues: [unsure]
      act: deny
      response: En zor bekleyiş, ucu açık olanı.
  - text: Konuşma sıklığınız ikinize de uyuyor mu?
    quick_replies:
    - text: Çoğunlukla
      cues: [affirmation]
      act: affirm
      response: Bu, en büyük engellerden birini aştığınız anlamına gelir.
    - text: Birimize az geliyor
      cues: [no_reply]
      act: deny
      response: Sevgi farkı gibi gelse de bu çoğu zaman ritim farkıdır.
  - text: Uzakta olmanın en zor yanı ne?
    quick_replies:
    - text: Günü paylaşamamak
      cues: [shared_life, touch]
      response: Aramalar haberleri taşıyor ama yakınlığı kuran sıradan anları kaçırıyor.
    - text: Belirsizlik
      cues: [unsure]
      response: Nereye varacağını bilince mesafeye katlanmak kolaylaşır.
  - text: Mesafenin nasıl biteceğini konuştunuz mu?
    quick_replies:
    - text: Bir planımız var
      cues: [affirmation]
      act: affirm
      response: Bu, mesafeyi geçici bir döneme çevirir.
    - text: Henüz belli değil
      cues: [vague, unsure]
      act: deny
      response: Kaba bir taslak bile bekleyişe bir biçim verir.
  steps:
  - Bir sonraki buluşmayı kabaca da olsa takvime yazın. Şimdilik mümkün değilse karar vereceğiniz günü belirleyin.
  - En yoğun gününüzde bile sürdürebileceğiniz bir haberleşme düzeni kurun. Müsait olmadığınızı nasıl söyleyeceğinizi de konuşun.
  - Bir aramayı birlikte bir şey yapmaya ayırın. Aynı yemeği pişirin, film izleyin ya da telefonda yürüyüşe çıkın.
  - Her gün sıradan bir anın fotoğrafını ya da kısa bir ses kaydını gönder. Birbirinizin gündelik hayatında kalırsınız.
  scripts:
  - Bugün mesafe ağır geldi, seni özlediğimi bil istedim.
  - Uzaktayken bana en çok ne zaman yakın hissediyorsun?
  - Aynı yerde yaşayabilmemiz için ne gerektiğini konuşalım mı?
  explanation: Uzaktayken dokunuşun, bakışın ve ortak düzenin işini sözcükler üstlenir. Sessizlik daha kolay yanlış anlaşılır; bitiş tarihi belli değilse her şey daha ağır gelir.
  normality: Evet; yalnız hissetmek, sönük geçen aramalar ve vedadan sonraki çöküş çok yaygın. Ortak bir planı olan pek çok çift bu dönemi iyi geçirir.
