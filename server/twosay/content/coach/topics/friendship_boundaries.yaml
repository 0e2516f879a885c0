id: friendship_boundaries
quiz_slugs:
- social_boundaries
- jealousy
trait_tags:
- sociability
- exclusivity
- allegiance

en:
  name: Friends and your relationship
  keywords:
  - their friends
  - my friends
  - best friend
  - female friend
  - male friend
  - guy friend
  - girl best friend
  - mates
  - friendship
  - just friends
  - friend group
  - nights out
  - hangs out with
  - too close to a friend
  - work friend
  examples:
  - his female best friend
  - I dislike her friends
  - friends come first
  - his work wife
  - my boyfriend is too close to a female friend
  - my wife tells her friends all our private business
  - my husband's mates are always at our house
  - my gf's best friend hates me
  - can men and women just be friends when you're in a relationship
  - my fiancé never invites me out with his friends
  - she has a guy best friend and they cuddle on the sofa
  - his friends are a bad influence
  - my partner doesn't get on with my friends
  - her best friend tags along on all our dates
  - he wants to go on holiday alone with a woman friend
  - his buddies make jokes about me and he lets them
  - where is the line with opposite sex friendships
  - she sleeps over at a male friend's place
  - he drops our plans whenever the lads call
  - my friend keeps interfering in my relationship
  - I feel left out of her friendship group
  - he shares more with his coworker friend than with me
  - my best friend is too flirty with my husband
  - I'm uneasy about the stag do his friends are planning
  - her friend obviously fancies her and she won't see it
  - he still hasn't introduced me to his friends
  - my friends don't like my boyfriend
  - my boyfriend spends more time with his friends than me
  - I'm uncomfortable with my wife's male friend
  - his friends don't like me
  - my girlfriend's friends get involved in our relationship
  - my husband's friendship with a woman feels too close
  - she always picks her friends over me
  - how do we set boundaries with friends
  - I can't stand his best mate
  - her guy friends are too touchy
  - he acts differently around his friends
  - my friends and my fiancé don't get along
  - is it ok to have close friends of the other sex
  - she listens to her friends more than me
  - his friend is always third wheeling
  - my partner thinks my friendship crosses a line
  - their friendship leaves me on the outside
  - My boyfriend's best friend is a woman he has known since school. They text all day, she sits on his lap at parties and he says she is like a sister. I don't think he is cheating, but I would like some boundaries.
  - My wife has a tight group of girlfriends who hear about every disagreement we have. Now they are frosty with me and tell her what she should do. I feel as if there are five people in our marriage.
  - My husband goes out with the same friends three nights a week and acts like a different person around them. They are all single and they tease him for checking in with me. How do I raise it without making him choose?
  - I have a close male friend of ten years and it has always been platonic. My fiancé is uncomfortable with us having dinner one on one. I want to respect his feelings and also keep the friendship. What is reasonable?
  - My girlfriend's best friend calls at all hours, turns up uninvited and makes it clear that she doesn't like me. My girlfriend always defends her. I have tried to be friendly and I am running out of goodwill.
  - I'm shy around his friends and he says it's embarrassing
  - he's far more sociable than me and we clash about going out
  - My husband has a woman friend he tells everything to. They have lunch alone and private jokes. He says it is platonic, but they are too close for my comfort.
  - My girlfriend spends all her free time with her best friend now and I get what is left. How do I tell her I feel replaced?
  - My boyfriend wants me to drop my male friends, whom I have known since school. Can't men and women just be friends?
  - His buddies are at our place constantly and they come first. They don't like me and are a bad influence.
  - My wife is very friendly with a guy from her gym and texts him a lot. I don't think it is cheating but it crosses a line for me.
  reflections:
  - Friendships and a relationship both need room, and the edges aren’t always obvious.
  - It’s awkward to raise something about friends without seeming to ask for a choice.
  - Two people can draw the line with friends in different places and both mean well.
  - You can value a friendship and still mind how it affects the two of you.
  - Everyone likes to feel sure of their place, especially with other people around.
  questions:
  - text: Is this about your partner’s friends or your own?
    quick_replies:
    - text: My partner’s friends
      cues: [their_people, partner]
      response: It’s tricky to raise without sounding as if you want them to choose.
    - text: My own friends
      cues: [my_people, me]
      response: It’s uncomfortable to feel you’re letting someone down either way.
  - text: Is it one particular person, or a whole group?
    quick_replies:
    - text: One person
      cues: [one_person]
      response: Then it helps to name the behaviour that’s the problem, more than the person.
    - text: A group
      cues: [group]
      response: Groups have their own pull, and a partner can end up on the edge of one.
  - text: Which matters more here, the time involved or the closeness?
    quick_replies:
    - text: The time
      cues: [hours, often]
      response: Time is the easier one, since it can be planned.
    - text: The closeness
      cues: [texting, talking]
      response: Then it’s about what stays special to the two of you.
  - text: How does it feel when you’re all together?
    quick_replies:
    - text: Mostly comfortable
      cues: [fine]
      response: That’s reassuring, and suggests a small adjustment could be enough.
    - text: Tense, or it never happens
      cues: [tense, awkward]
      response: What stays separate is easy to imagine the worst about.
  - text: What would you like to keep just for the two of you?
    quick_replies:
    - text: Our private matters
      response: That’s a fair line, and many couples have never said where it is.
    - text: Some of our time
      response: Asking for time with someone goes down better than asking for less with others.
  steps:
  - Each list three things that are fine with friends and three that would cross a line. Talk about where the lists differ.
  - Raise one specific behaviour and leave the friend’s character out of it. A small request is easier to agree to.
  - Suggest a short, relaxed get-together with everyone involved. People often seem different up close.
  - Agree on what stays private between you, and on what’s fine to talk over with a friend.
  scripts:
  - I want us both to have good friends, and I’d like to agree on where the lines are.
  - Nobody has to choose, but there’s one thing I’d like us to do differently.
  - How would this feel to you if it were the other way round?
  explanation: Friendships often come with habits that are older than the relationship. What feels like nothing new to one of you can look like a special closeness to the other.
  normality: Yes, most couples have to work out how friends fit in. Good agreements apply to you both and leave each of you with friendships of your own.

tr:
  name: Arkadaşlar ve sınırlar
  keywords:
  - arkadaşları
  - arkadaşlarım
  - kanka
  - kankası
  - yakın arkadaşı
  - kız kankası
  - erkek kankası
  - arkadaş ortamı
  - arkadaş grubu
  - sadece arkadaşız
  - fazla samimi
  - arkadaşlarıyla takılıyor
  - karşı cins
  examples:
  - sevgilimin kız kankası
  - arkadaslarini sevmiyorum
  - arkadaşları hep önce geliyor
  - erkek kankası var
  - erkek arkadaşım bi kız arkadaşıyla fazla samimi
  - karım özelimizi arkadaşlarına anlatıyor
  - kocamin arkadaslari surekli bizim evde
  - sevgilimin en yakın arkadaşı benden nefret ediyor
  - ilişkideyken karşı cinsle yakın arkadaşlık olur mu
  - nisanlim arkadas ortamina beni hic cagirmiyor
  - kankasıyla sarmaş dolaş kardeşim gibi diyor
  - arkadaş çevresi onu kötü etkiliyor
  - esim benim arkadaslarimla anlasamiyor
  - her buluşmamıza kankası da geliyor
  - karşı cinsten arkadaşıyla baş başa tatile gitmek istiyor
  - arkadaslari benimle dalga geciyor o da ses etmiyor
  - arkadaşlıkta sınır nerde olmalı
  - manitam erkek kankasının evinde kalıyo
  - tayfa arayinca bizim plani satiyor
  - arkadaşım ilişkime çok karışıyor
  - onun arkadaş grubunda dışlanmış hissediyorum
  - is arkadasiyla fazla icli disli her derdini ona anlatiyor
  - en yakın arkadaşım kocamla fazla laubali
  - arkadaşlarının planladığı bekarlığa veda beni geriyor
  - kankasi belli ki ondan hoslaniyor ama o gormuyor
  - beni hâlâ arkadaşlarıyla tanıştırmadı
  - arkadaşlarım sevgilimi sevmiyor
  - her aksam arkadaslariyla kahvede halı sahada
  - kız grubu onu bana karşı dolduruyor
  - dostlarımla eşim arasında kaldım
  - bestiesi aramiza giriyo
  - arkadaşlarına mesafe koymasını istesem ayıp mı
  - kankalarıyla el şakaları beni rahatsız ediyor
  - sevgilim benden çok arkadaşlarıyla takılıyor
  - karımın erkek kankasından rahatsızım
  - arkadaslari beni sevmiyor
  - sevgilimin arkadaşları ilişkimize karışıyor
  - kocamın bir kadınla arkadaşlığı fazla yakın
  - hep arkadaslarini bana tercih ediyor
  - arkadaşlara nasıl sınır koyarız
  - en yakın arkadaşına tahammül edemiyorum
  - kankalari fazla samimi davraniyor
  - arkadaşlarının yanında başka biri oluyor
  - arkadaşlarımla nişanlım anlaşamıyor
  - kizla erkek kanka olur mu
  - benden çok arkadaşlarını dinliyor
  - kankası hep peşimizde
  - manitam arkadasligimi fazla yakin buluyo
  - arkadaş ortamı bana uymuyor
  reflections:
  - Arkadaşlığa da ilişkiye de yer gerekiyor ve aradaki çizgi her zaman belli olmuyor.
  - Arkadaş konusunu “ya o ya ben” der gibi olmadan açmak zor.
  - İki iyi niyetli insan, arkadaşlıkta çizgiyi farklı yerlere çekebilir.
  - Bir arkadaşlığa saygı duyup ilişkinize etkisinden yine de rahatsız olabilirsin.
  - Herkes, hele başkaları varken, yerinden emin olmak ister.
  questions:
  - text: Konu onun arkadaşları mı, seninkiler mi?
    quick_replies:
    - text: Onun arkadaşları
      cues: [their_people, partner]
      response: Seçim yapmasını istiyormuş gibi görünmeden bunu açmak zor.
    - text: Benim arkadaşlarım
      cues: [my_people, me]
      response: Ne yapsan birini kırıyormuş gibi hissetmek rahatsız edici.
  - text: Belli bir kişi mi, yoksa bütün grup mu?
    quick_replies:
    - text: Tek bir kişi
      cues: [one_person]
      response: O zaman kişiyi değil, sorun olan davranışı konuşmak daha iyi olur.
    - text: Bütün grup
      cues: [group]
      response: Grupların kendi çekimi vardır; biriniz kenarda kalabilir.
  - text: Asıl mesele ayrılan zaman mı, samimiyetin derecesi mi?
    quick_replies:
    - text: Ayrılan zaman
      cues: [hours, often]
      response: Zaman daha kolay olanı; planlanabilir.
    - text: Samimiyet
      cues: [texting, talking]
      response: O zaman mesele, neyin yalnızca size özel kaldığı.
  - text: Hep birlikteyken ortam nasıl oluyor?
    quick_replies:
    - text: Genelde rahat
      cues: [fine]
      response: Bu rahatlatıcı; küçük bir ayar yetebilir.
    - text: Gergin ya da buluşmuyoruz
      cues: [tense, awkward]
      response: Ayrı kalan şey hakkında en kötüsünü düşünmek kolaydır.
  - text: Neyin yalnızca ikinize kalmasını isterdin?
    quick_replies:
    - text: Özel konularımızın
      response: Bu makul bir çizgi; çoğu çift yerini hiç konuşmamıştır.
    - text: Biraz vaktimizin
      response: Birlikte vakit istemek, başkalarıyla daha az vakit istemekten daha iyi karşılanır.
  steps:
  - Arkadaşlarla olur dediğiniz ve olmaz dediğiniz üçer şeyi ayrı ayrı yazın. Farklı çıkanları konuşun.
  - Arkadaşın kişiliğini değil, tek bir davranışı konuş. Küçük bir ricada anlaşmak daha kolaydır.
  - Hep birlikte kısa ve rahat bir buluşma öner. İnsanlar yakından tanıyınca farklı görünebiliyor.
  - Neyin aranızda kalacağını, neyin bir arkadaşla konuşulabileceğini birlikte belirleyin.
  scripts:
  - İkimizin de iyi arkadaşları olsun istiyorum, yalnızca sınırları birlikte konuşalım.
  - Kimse seçim yapmak zorunda değil ama farklı olmasını istediğim bir şey var.
  - Yerlerimiz değişseydi sen bu durumda ne hissederdin?
  explanation: Arkadaşlıkların çoğu zaman ilişkiden eski alışkanlıkları vardır. Birine sıradan gelen şey, ötekine özel bir yakınlık gibi görünebilir.
  normality: Evet, çoğu çift arkadaşların yerini konuşarak bulur. İyi bir anlaşma ikiniz için de geçerlidir ve kimseyi arkadaşsız bırakmaz.
