id: trust_issues
quiz_slugs:
- trust
- loyalty
trait_tags:
- benefit_of_doubt
- reliability
- reassurance

en:
  name: Trust
  keywords:
  - trust
  - trust issues
  - dont trust
  - cant trust
  - doesnt trust me
  - distrust
  - mistrust
  - rebuild trust
  - broke my trust
  - earn back
  - believe them
  - doubt
  - paranoid
  - breaks promises
  examples:
  - trust issues
  - I can't trust him
  - she doesn't trust me
  - no trust left
  - how do I learn to trust my boyfriend
  - my wife doubts everything I say
  - he's never given me a reason but I still don't trust him
  - how do we build trust
  - my gf needs proof of where I've been
  - I second guess everything my husband tells me
  - my fiancé keeps breaking promises so I can't rely on him
  - I always assume the worst about my partner's motives
  - I find it hard to trust anyone
  - I'm tired of having to prove myself trustworthy
  - can a relationship work without trust
  - I'm always waiting for her to let me down
  - my trust in him has been shaken
  - I keep testing my girlfriend to see if she's loyal
  - I'm suspicious by nature and it's pushing him away
  - he says he'll do things and never keeps his word
  - how do I regain her trust
  - I get paranoid whenever he's out of my sight
  - we don't believe each other any more
  - I want to give him the benefit of the doubt but can't
  - she told her friends something I confided and now I don't trust her
  - my mistrust is wrecking a good relationship
  - I've lost faith in my partner
  - I have a hard time trusting my boyfriend
  - my husband doesn't trust me at all
  - I don't trust my wife
  - how can I trust again
  - there's a lack of trust between us
  - my girlfriend has trust issues
  - I want to trust him but I keep doubting
  - she never believes me
  - how do I get him to trust me
  - he broke my trust
  - I'm always suspicious for no reason
  - I can't count on my fiancé
  - how do we rebuild trust
  - why can't I trust someone who's good to me
  - he questions everything I tell him
  - I don't know if she's trustworthy
  - My boyfriend is honest and dependable and has never done anything wrong, yet I can't bring myself to trust him. I question his stories and look for inconsistencies. He says it is wearing him down. How do I stop doubting him?
  - My wife does not trust me and I don't know why. If I am ten minutes late she wants an explanation, and she never takes my word for anything. I have always been faithful. What more can I do to show I am reliable?
  - Over four years my fiancé has let me down in lots of small ways, promising things and not following through. None of it is huge but I have stopped believing what he says. Can trust be rebuilt once it has worn away?
  - I have had trust issues for as long as I can remember and expect people to betray me eventually. Now I have a lovely girlfriend and I catch myself waiting for the catch. I want to be able to relax and believe her.
  - My husband and I both have trouble trusting each other. He doubts me, I doubt him, and we each ask for evidence of the simplest things. Nobody has cheated. We would like to get out of this habit of suspicion.
  - My partner has never done anything wrong but I question everything he tells me. How do I learn to trust?
  - I broke her trust early on and she still doubts every word. How do I earn it back?
  - I've been let down by everybody so I expect it from him too. How can I stop being so suspicious?
  - My boyfriend has never given me a reason to doubt him, but I was betrayed before and I question everything he says. How do I learn to trust?
  - My wife does not trust me. She accuses me of things I have not done and I am tired of proving myself.
  - Trust was broken early in our relationship and we have never got it back. Can you love someone you don't trust?
  - I assume that everyone will let me down eventually, so I test my partners. It is ruining a good thing.
  reflections:
  - When trust is shaky, even ordinary days take more effort.
  - Doubt is tiring for the one who feels it and for the one who faces it.
  - Trust can’t be switched on just because someone wants it to be.
  - It makes sense to want to take each other’s word and leave it there.
  - Love and trust don’t always move at the same pace.
  questions:
  - text: Which of you is finding it harder to trust?
    quick_replies:
    - text: I am
      cues: [me]
      response: Staying on guard with someone you love is tiring.
    - text: My partner is
      cues: [partner]
      response: It hurts to be doubted, and to feel you can never quite prove yourself.
  - text: Did something happen, or has it been there from the start?
    quick_replies:
    - text: Something happened
      cues: [evidence, lies]
      act: affirm
      response: Then the doubt has a reason, and that event needs proper repair.
    - text: From the start
      cues: [from_start]
      act: deny
      response: Then it may have come into the relationship from somewhere earlier.
  - text: What is the doubt mostly about?
    quick_replies:
    - text: Honesty
      cues: [lies]
      response: That’s rebuilt by small truths, told before they’re asked for.
    - text: Being let down
      cues: [being_left]
      response: That’s rebuilt by small promises, kept again and again.
  - text: Is there an area where you do rely on each other easily?
    quick_replies:
    - text: Yes, there is
      cues: [affirmation]
      act: affirm
      response: So trust isn’t absent. It has somewhere to grow from.
    - text: Hard to think of one
      cues: [denial]
      act: deny
      response: That’s a hard way to live. Start with something very small.
  - text: What would be different if the trust were there?
    quick_replies:
    - text: I’d feel calmer
      cues: [security]
      response: That calm is worth working for, for your own sake too.
    - text: We’d be closer
      response: That’s something you both stand to gain, and a good way to open the subject.
  steps:
  - 'Narrow it down by finishing this sentence: trust gets hard for us when... One situation is easier to work on than everything.'
  - Each make one small promise this week and keep it exactly. Say so when you notice the other has.
  - When a doubt comes up, sort it together into what happened, what was assumed and what it’s a reminder of.
  - Agree on what you’ll tell each other without being asked, such as a change of plan. Keep it the same for you both.
  scripts:
  - I want us to be able to take each other’s word, so what would help with that?
  - Trust feels wobbly between us, and I’d like to work on it with you.
  - It means a lot to me when we do what we said we would, even in small things.
  explanation: Trust grows from many small moments when words and actions match. After a let-down, here or earlier in life, the mind keeps watch and notices the misses more than the matches.
  normality: Many couples go through a time when trust needs work. It usually returns gradually, through consistency more than through checking.

tr:
  name: Güven
  keywords:
  - güven
  - güvenmiyorum
  - güvenemiyorum
  - güvenmiyor
  - güvensizlik
  - güven sorunu
  - güvenim sarsıldı
  - güvenini kazanmak
  - inanamıyorum
  - inanmıyor
  - sözünü tutmuyor
  examples:
  - güven sorunu
  - ona güvenemiyorum
  - bana guvenmiyor
  - güven kalmadı
  - sevgilime güvenmeyi nasıl öğrenirim
  - karım söylediğim hiçbir şeye inanmıyor
  - hicbir sey yapmadi ama yine de guvenemiyorum
  - aramızda güveni nasıl kurarız
  - kız arkadaşım nerdeyim diye hep kanıt istiyor
  - kocamın her dediğini sorguluyorum
  - nisanlim verdigi sozleri tutmuyor guvenim sarsildi
  - hep altında bi şey arıyorum kötüye yoruyorum
  - kimseye kolay kolay güvenemem
  - surekli kendimi ispatlamaktan yoruldum
  - güven olmadan ilişki yürür mü
  - beni yarı yolda bırakacakmış gibi geliyo sırtımı yaslayamıyorum
  - esime guvenim kirildi
  - sadık mı diye manitamı sürekli deniyorum
  - çok şüpheci biriyim onu da bunaltıyorum
  - yapicam diyor yapmiyor sozune guven olmuyor
  - güvenini tekrar nasıl kazanırım
  - gözümün önünde olmayınca paranoya yapıyorum
  - birbirimize inanmiyoruz artik
  - ona anlattığım sırrı başkasına söylemiş nasıl güveneyim
  - güvensizliğim güzel giden ilişkiyi bozuyor
  - erkek arkadasima inancimi kaybettim
  - yemin ettirmeden inanmıyor bana
  - kırılan güven geri gelir mi
  - esim benden sebepsiz yere suphe ediyo
  - guven problemim var
  - içimde hep bi acaba var tam güvenemiyom
  - sevgilim güven vermiyor
  - eşimle karşılıklı güvensizlik yaşıyoruz
  - sevgilime güvenmekte zorlanıyorum
  - kocam bana hiç güvenmiyor
  - karima guvenmiyorum
  - yeniden nasıl güvenebilirim
  - aramızda güven eksikliği var
  - kiz arkadasimin guven sorunu var
  - güvenmek istiyorum ama şüphe ediyorum
  - bana asla inanmıyor
  - bana guvenmesini nasil saglarim
  - güvenimi sarstı
  - sebepsiz yere hep şüpheleniyorum
  - nisanlima bel baglayamiyorum
  - güveni yeniden nasıl inşa ederiz
  - bana iyi davranan birine neden güvenemiyorum
  - manitam her dedigimi sorguluyo
  - güvenilir biri mi bilmiyorum
  reflections:
  - Güven sallanınca sıradan günler bile daha çok emek istiyor.
  - Şüphe, duyanı da karşısındakini de yorar.
  - Güven, istemekle hemen geliveren bir şey değil.
  - Birbirinizin sözüne inanıp rahat etmek istemen çok anlaşılır.
  - Sevgiyle güven her zaman aynı hızda ilerlemiyor.
  questions:
  - text: Güvenmekte daha çok zorlanan hanginiz?
    quick_replies:
    - text: Ben
      cues: [me]
      response: Sevdiğin birinin yanında tetikte durmak yorar.
    - text: O
      cues: [partner]
      response: Şüphe edilmek ve kendini bir türlü kanıtlayamamak acıtır.
  - text: Bir şey mi yaşandı, yoksa baştan beri mi böyle?
    quick_replies:
    - text: Bir şey yaşandı
      cues: [evidence, lies]
      act: affirm
      response: O zaman şüphenin bir nedeni var; o olayın gerçekten onarılması gerekiyor.
    - text: Baştan beri böyle
      cues: [from_start]
      act: deny
      response: O zaman ilişkiye daha eski bir yerden taşınmış olabilir.
  - text: Şüphe daha çok neyle ilgili?
    quick_replies:
    - text: Dürüstlükle
      cues: [lies]
      response: Bu, sorulmadan söylenen küçük doğrularla yeniden kurulur.
    - text: Yarı yolda kalmakla
      cues: [being_left]
      response: Bu, tekrar tekrar tutulan küçük sözlerle yeniden kurulur.
  - text: Birbirinize rahatça güvendiğiniz bir konu var mı?
    quick_replies:
    - text: Evet, var
      cues: [affirmation]
      act: affirm
      response: Demek güven hiç yok değil; büyüyebileceği bir yer var.
    - text: Aklıma gelmiyor
      cues: [denial]
      act: deny
      response: Böyle yaşamak zor. Çok küçük bir şeyden başlamak gerek.
  - text: Güven tam olsa ne değişirdi?
    quick_replies:
    - text: İçim rahat olurdu
      cues: [security]
      response: O rahatlık için çabalamaya değer; kendin için de.
    - text: Daha yakın olurduk
      response: Bu ikinizin de kazancı; konuyu açmak için de güzel bir yol.
  steps:
  - Güvenin en çok hangi durumda zorlandığını tek cümleyle yaz. Tek bir durumla uğraşmak her şeyi birden çözmekten kolaydır.
  - Bu hafta birbirinize küçük birer söz verip aynen tutun. Tutulduğunu görünce de bunu söyleyin.
  - 'Şüphe doğduğunda birlikte üçe ayırın: ne oldu, ne varsayıldı, geçmişten neyi hatırlattı.'
  - Plan değişikliği gibi hangi şeyleri sorulmadan haber vereceğinizi konuşun. Kural ikiniz için de aynı olsun.
  scripts:
  - Birbirimizin sözüne rahatça inanalım istiyorum, sence buna ne yardım eder?
  - Aramızdaki güvenin sallandığını hissediyorum ve bunu seninle onarmak istiyorum.
  - Küçük şeylerde bile sözümüzü tutmamız benim için çok değerli.
  explanation: Güven, sözle davranışın örtüştüğü küçük anlarla birikir. Bu ilişkide ya da öncesinde bir hayal kırıklığı yaşandıysa zihin tetikte kalır ve aksayanı daha çabuk görür.
  normality: Pek çok çift güvenin emek istediği bir dönemden geçer. Güven çoğu zaman denetlemekle değil, tutarlılıkla ve yavaş yavaş geri gelir.
