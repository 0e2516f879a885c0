id: mixed_signals
quiz_slugs:
- communication
trait_tags:
- contact_frequency
- reassurance
- candor

en:
  name: Mixed signals
  keywords:
  - mixed signals
  - hot and cold
  - situationship
  - where i stand
  - what are we
  - ghosted
  - leading me on
  - friends with benefits
  - doesnt want a label
  - breadcrumbing
  - disappears for days
  - confusing
  - not ready for a relationship but
  - stringing me along
  examples:
  - hot and cold
  - mixed signals
  - what are we
  - stuck in a situationship
  - he texts all day then disappears for a week
  - she says she likes me but doesn't want a label
  - he acts like my boyfriend but says we're just casual
  - is he leading me on
  - the guy I'm seeing keeps cancelling then says he misses me
  - she leaves me on read and then flirts again
  - I can't tell where I stand with him
  - we're friends with benefits and I want more
  - he ghosted me and now he's back like nothing happened
  - am I being breadcrumbed
  - we've been talking for months and it's still not official
  - he only messages late at night
  - one day she's all over me and the next she's cold
  - he says he's not ready for a relationship but keeps calling
  - are we exclusive or not
  - I feel like a backup option
  - his words and actions don't match, is he interested
  - how do I ask to define the relationship
  - she kissed me then said we're only friends
  - this talking stage is so confusing
  - he's stringing me along
  - is she playing games with me
  - every time I back off he chases me again
  - he's giving me mixed signals
  - she's hot and cold with me
  - I don't know what he wants from me
  - we act like a couple but we're not together
  - the guy I'm talking to suddenly stopped replying
  - he won't put a label on it
  - is she interested or just bored
  - he says he likes me but never makes plans
  - I'm confused about where we stand
  - why does he disappear and come back
  - it's casual but I've caught feelings
  - she sends such mixed messages
  - is he just using me until something better comes
  - we hook up but he won't call it dating
  - he seemed keen and now he's ghosting
  - she flirts and then acts uninterested
  - I have been seeing a guy for five months. When we are together he is affectionate and talks about trips we should take, and then I hear nothing for days. When I asked what we are, he said he likes going with the flow.
  - There is a girl I have been on six dates with. She tells me she has never felt like this, then takes three days to reply and introduces me as her friend. I am completely confused about what she wants from me.
  - We agreed to keep it casual, but he stays over four nights a week, has met my sister and gets funny if I mention other dates. He still insists he doesn't want a girlfriend. Am I wasting my time?
  - A man I met in the summer came on very strong, with calls every night and constant compliments. Then he went quiet. Whenever I decide to forget him he pops up with a sweet message. Does he like me or just the attention?
  - I (24M) have been hooking up with a woman who says she isn't looking for anything serious right now, but maybe later. She keeps me close and pushes me away in the same week. I never know which version I'll get.
  - One day he says he loves me and the next he wants to be left alone. What does he actually want?
  - We act like a couple and sleep together but he says he doesn't want a relationship. Am I being used?
  - She flirts, makes plans, then cancels and goes quiet for a week. Is she interested or not?
  - He only contacts me late at night or when it suits him. I'm so confused about where we stand.
  - He keeps saying he'll leave his girlfriend for me but never does. Am I wasting my time?
  - One day he tells me I am the love of his life and the next he wants to be left alone. Then he is back as if nothing happened. What does he want?
  - We act like a couple, sleep together and have met each other's parents, but he says he does not want a relationship. Where do I stand?
  - She says she does not want me, yet she calls every night and gets upset if I date. I am so confused.
  - A guy I am seeing disappears for weeks and then comes on very strong. Is he into me or stringing me along?
  - He pushes me away and pulls me back in over and over. The back and forth is making me dizzy. Why does he do it?
  - been seeing someone for months and we still haven't said what we are
  - no idea if this guy I'm seeing is my boyfriend or not
  reflections:
  - It’s hard to settle when you don’t know where you stand.
  - Trying to read someone can take up a surprising amount of the day.
  - The warm moments are what make the unclear ones so confusing.
  - Wanting some clarity isn’t asking too much.
  - When you’re busy working out what they want, your own wishes can get lost.
  questions:
  - text: How long has it been this unclear?
    quick_replies:
    - text: A few weeks
      cues: [recent]
      response: That’s early enough that they may really not know yet.
    - text: Months now
      cues: [long_ago]
      response: After that long, the lack of clarity is itself some information.
  - text: Who usually gets in touch or makes the plans?
    quick_replies:
    - text: Mostly me
      cues: [me]
      response: Then it’s hard to tell what they’d do if you left room.
    - text: It goes back and forth
      response: So there’s interest, just not the steadiness you’d like.
  - text: Have you asked them directly what they want?
    quick_replies:
    - text: Yes, it stayed vague
      cues: [spoke_up, vague]
      act: affirm
      response: You did the brave part. A vague answer to a clear question is worth noticing.
    - text: Not yet
      cues: [kept_quiet]
      act: deny
      response: Then one plain question could save you weeks of decoding.
  - text: What would you like this to be?
    quick_replies:
    - text: A real relationship
      cues: [relationship]
      response: That’s nothing to play down. The right person won’t be scared off by it.
    - text: I just want clarity
      cues: [clarity]
      response: That’s a very modest thing to ask of someone.
  - text: How do you feel most of the time in between seeing them?
    quick_replies:
    - text: Mostly fine
      cues: [fine]
      response: Then you can let it unfold a little without losing yourself.
    - text: On edge
      cues: [anxious, heavy]
      response: That’s a high price, and how it makes you feel counts as evidence too.
  steps:
  - Write down what you want in one sentence before asking what they want. It makes a vague answer easier to recognise.
  - Suggest one specific plan with a day and a time. If they can’t make it, notice whether they offer another.
  - Look at the past month by actions alone. Ask yourself whether three more months of that would suit you.
  - Decide privately how long you’re willing to wait for clarity. Keep making your own plans in the meantime.
  scripts:
  - I like you, and I’d like to know how you see this.
  - I get confused when we’re close and then I don’t hear from you.
  - I’m looking for something steady, and if you aren’t, I’d rather know.
  explanation: Someone can enjoy the closeness while being unsure, unavailable or after something different. Warmth that comes unpredictably also holds our attention more, which makes it hard to step back.
  normality: Some uncertainty is common early on. If it carries on after you’ve asked plainly, that tells you something about what’s on offer for now.

tr:
  name: Belirsiz sinyaller
  keywords:
  - bir sıcak bir soğuk
  - bir var bir yok
  - biz neyiz
  - adını koymuyor
  - belirsiz
  - ghostladı
  - ne istediği belli değil
  - umut veriyor
  - kafamı karıştırıyor
  - ortadan kayboluyor
  - yedekte
  - takılıyoruz
  - dengesiz
  - situationship
  examples:
  - bir sıcak bir soğuk
  - biz neyiz
  - adını koymuyor
  - flortum ghostladi
  - bütün gün yazıyor sonra bi hafta kayboluyor
  - hoşlanıyorum diyor ama ilişki istemiyormuş
  - sevgili gibiyiz ama sevgili degiliz
  - beni oyalıyor mu
  - konuştuğum çocuk buluşmayı iptal edip sonra özledim diyo
  - goruldu atiyor iki gun sonra hicbir sey olmamis gibi yaziyor
  - hayatında nerde durduğumu anlamıyorum
  - takılıyoruz sadece diyor ben fazlasını istiyorum
  - umut verip geri cekiliyor
  - aylardır flörtüz hala bi adı yok
  - sadece geceleri canı sıkılınca yazıyo
  - bi gun cok ilgili ertesi gun buz gibi
  - ilişkiye hazır değilim diyor ama aramayı da bırakmıyor
  - yedekte tutuyor beni galiba
  - dedikleriyle yaptiklari tutmuyor niyeti ne
  - ne olduğumuzu nasıl sorarım
  - öptü sonra arkadaşız dedi
  - flort donemi cok kafami karistiriyor
  - kız naz mı yapıyor istemiyor mu anlamadım
  - ben uzaklaşınca peşime düşüyor yaklaşınca kaçıyor
  - taktik mi yapiyo gec cevap vererek
  - situationship içindeyim çıkamıyorum
  - gelgitli davranıyor ne istediği belli değil
  - basta ilgiye bogdu sonra birden kesti
  - arkadaşlarına beni arkadaşım diye tanıttı oysa el ele geziyoruz
  - ne bırakıyor ne sahipleniyor
  - gorustugum kisi cok dengesiz sinyaller veriyo
  - akışına bırakalım diyip duruyor
  - benimle gönül mü eğlendiriyor belirsizlikten yoruldum
  - karışık sinyaller veriyor
  - bir ilgili bir ilgisiz
  - benden ne istedigini anlamiyorum
  - çift gibiyiz ama birlikte değiliz
  - flörtüm birden yazmayı kesti
  - iliskinin adini koymak istemiyor
  - ilgileniyor mu vakit mi geçiriyor
  - hoşlandığını söylüyor ama buluşmuyor
  - aramizda ne var belli degil
  - neden kaybolup kaybolup geri geliyor
  - sadece takılıyorduk ben bağlandım
  - flortum bi var bi yok
  - beni elinde mi tutuyor
  - sevgili miyiz arkadaş mıyız anlamadım
  - ghosting yedim galiba
  - yüz veriyor sonra umursamıyor
  - aylardır takılıyoruz ama biz neyiz belli değil
  - görüştüğüm kişiyle sevgili miyiz değil miyiz bilmiyorum
  - ne olduğumuzu sorunca kaçıyor
  reflections:
  - Nerede durduğunu bilmeyince insanın içi rahat etmiyor.
  - Birinin ne demek istediğini çözmeye çalışmak bütün günü alabiliyor.
  - Belirsizliği bu kadar kafa karıştırıcı yapan, aradaki güzel anlar.
  - Netlik istemek fazla bir şey istemek değil.
  - Onun ne istediğini düşünürken kendi isteğin arada kaybolabiliyor.
  questions:
  - text: Bu belirsizlik ne zamandır sürüyor?
    quick_replies:
    - text: Birkaç haftadır
      cues: [recent]
      response: Gerçekten henüz bilmiyor olabileceği kadar erken.
    - text: Aylardır
      cues: [long_ago]
      response: Bu kadar zaman sonra belirsizliğin kendisi de bir şey söylüyor.
  - text: Genelde ilk kim yazıyor, planı kim yapıyor?
    quick_replies:
    - text: Çoğunlukla ben
      cues: [me]
      response: O zaman sen alan bıraksan ne yapacağını bilmek zor.
    - text: Değişiyor
      response: Demek ilgi var, ama istediğin istikrar yok.
  - text: Ne istediğini ona açıkça sordun mu?
    quick_replies:
    - text: Sordum, net konuşmadı
      cues: [spoke_up, vague]
      act: affirm
      response: Cesaret isteyen kısmı yapmışsın. Net soruya gelen muğlak cevap dikkate değer.
    - text: Henüz sormadım
      cues: [kept_quiet]
      act: deny
      response: O zaman tek bir açık soru, seni haftalarca şifre çözmekten kurtarabilir.
  - text: Sen bunun ne olmasını isterdin?
    quick_replies:
    - text: Gerçek bir ilişki
      cues: [relationship]
      response: Bunu küçültmene gerek yok. Doğru kişi bundan ürkmez.
    - text: Netlik olsun yeter
      cues: [clarity]
      response: Bu, birinden istenebilecek çok mütevazı bir şey.
  - text: Görüşmediğiniz zamanlarda çoğunlukla nasıl hissediyorsun?
    quick_replies:
    - text: Genelde iyiyim
      cues: [fine]
      response: O zaman kendini kaybetmeden biraz akışına bırakabilirsin.
    - text: Aklım hep onda
      cues: [anxious, heavy]
      response: Bu yüksek bir bedel; sana ne hissettirdiği de bir veri.
  steps:
  - Ona sormadan önce kendi isteğini tek cümleyle yaz. Böylece kaçamak bir yanıtı daha kolay fark edersin.
  - Günü ve saati belli bir plan öner. Gelemiyorsa başka bir zaman önerip önermediğine bak.
  - Son bir ayı yalnızca davranışlarına bakarak düşün. Üç ay daha böyle sürse sana uyar mı?
  - Netlik için ne kadar bekleyeceğine kendi içinde karar ver. Bu arada kendi planlarını erteleme.
  scripts:
  - Senden hoşlanıyorum ve aramızdakini nasıl gördüğünü bilmek istiyorum.
  - Yakınlaştıktan sonra senden ses çıkmayınca kafam karışıyor.
  - Ben istikrarlı bir ilişki istiyorum; sen istemiyorsan bilmeyi tercih ederim.
  explanation: İnsan yakınlıktan hoşlanıp yine de kararsız olabilir ya da başka bir şey arayabilir. Ne zaman geleceği belli olmayan ilgi aklı daha çok meşgul eder, uzaklaşmak da bu yüzden zorlaşır.
  normality: Başlarda biraz belirsizlik olağan. Açıkça sorduktan sonra da sürüyorsa bu, şimdilik ne bekleyebileceğin hakkında bir şey söyler.
