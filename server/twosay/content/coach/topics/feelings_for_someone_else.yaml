id: feelings_for_someone_else
quiz_slugs:
- loyalty
- jealousy
trait_tags:
- exclusivity
- candor

en:
  name: Feelings for someone else
  keywords:
  - feelings for someone else
  - in love with two people
  - attracted to another
  - crush on a coworker but
  - love triangle
  - torn between
  - falling for someone else
  - another man
  - another woman
  - married but
  - have a partner but i like
  - emotional affair
  examples:
  - torn between two people
  - I like someone else
  - she loves another man
  - married with a crush
  - I'm married but falling for a coworker
  - I have a boyfriend and can't stop thinking about another guy
  - my wife told me she has feelings for someone else
  - I'm attracted to my girlfriend's friend
  - my husband admitted he has a crush on a colleague
  - can you be in love with two people at once
  - I'm engaged and developing feelings for another person
  - my gf says she's confused about a guy she met
  - nothing has happened but I feel guilty for wanting someone else
  - should I tell my partner about my crush
  - my fiancé caught feelings for another woman but hasn't acted on it
  - how do I get rid of feelings for someone who isn't my wife
  - I keep fantasising about a man who's not my husband
  - I'm in a love triangle
  - I'm tempted to cheat and don't want to
  - my boyfriend says he likes another girl too
  - I feel more of a connection with my friend than with my partner
  - is it normal to fancy other people while in a relationship
  - I've met someone new but I'm already taken
  - she can't choose between me and him
  - I get butterflies around my boss though I love my bf
  - I'm infatuated with another woman
  - he says he's fallen for somebody else but still loves me
  - I have feelings for someone other than my husband
  - I'm in a relationship but I like another guy
  - my boyfriend has feelings for another girl
  - I'm in love with two men
  - I've fallen for someone else and I'm married
  - my wife is in love with somebody else
  - I have a girlfriend but I'm drawn to another woman
  - should I leave my partner for someone new
  - I have a crush on a friend and I'm engaged
  - she admitted she likes someone else
  - I think about another person when I'm with my husband
  - how do I choose between two people
  - my fiancée is attracted to another man
  - I'm developing feelings for my husband's friend
  - he told me he's confused about another woman
  - I love my wife but I want someone else too
  - I have been happily married for nine years, but a new man has joined my team and I think about him constantly. Nothing has happened and he doesn't know. I feel so guilty. Does this mean something is wrong with my marriage?
  - My girlfriend told me last night that she has developed feelings for a guy at her climbing club. She says she has not done anything and wants to stay with me. I appreciate the honesty but I am gutted.
  - I am getting married in six months and I think I am in love with someone else. My fiancée is wonderful, but when I talk to this other woman I feel alive. I don't know which of them I want.
  - My husband confessed that he is attracted to one of our neighbours and can't get her out of his mind. He promises he will never act on it. I don't know what to do with this information.
  - I love my boyfriend of four years, yet I have started looking forward to messages from a classmate more than his. It is only friendly so far, but I can feel myself getting close to a line I don't want to cross.
  - I am happily married but I can't stop thinking about a man at work. Nothing has happened. What do I do with these feelings?
  - I am in love with two people, my boyfriend of five years and someone I met recently. How do I choose?
  - My wife confessed that she has fallen for another man but wants to stay with me.
  reflections:
  - The thought of their attention being with someone else can really knock you.
  - Their feelings for another person aren’t a measure of your worth.
  - Feelings alone can hurt, whether or not anything comes of them.
  - It’s hard to feel steady while someone else works out what they feel.
  - You have choices in this too, and what you want matters.
  questions:
  - text: How did you come to know?
    quick_replies:
    - text: They told me
      cues: [was_told]
      response: That’s painful to hear, though telling you was a form of honesty.
    - text: I sensed it
      cues: [intuition]
      response: Sensing it without being told leaves you doubting yourself as well.
  - text: Have they said what they want to do?
    quick_replies:
    - text: They want to stay
      cues: [repair]
      act: affirm
      response: That matters, and you still get to decide what you need.
    - text: They’re undecided
      cues: [unsure]
      act: deny
      response: Waiting to be chosen is very hard. You have a say here too.
  - text: Are they still seeing that person around?
    quick_replies:
    - text: Yes, regularly
      cues: [in_contact]
      act: affirm
      response: That makes it hard for anything to settle, for either of you.
    - text: Not any more
      cues: [over]
      act: deny
      response: That gives things room to settle, even if your mind hasn’t yet.
  - text: What’s the hardest part for you?
    quick_replies:
    - text: Comparing myself
      cues: [not_enough]
      response: 'It’s an unfair contest: a real, everyday person against a daydream.'
    - text: The uncertainty
      cues: [unsure]
      response: Not knowing can be harder than either answer.
  - text: What would you need in order to feel chosen?
    quick_replies:
    - text: A clear decision
      cues: [clarity]
      response: That’s reasonable to ask for, with a time attached.
    - text: To see it in actions
      cues: [change]
      response: Then tell them which actions, so they aren’t left guessing.
  steps:
  - Ask what they intend to do about the feelings. That will tell you more than details about the other person.
  - Work out what contact with that person you can live with, and say it plainly.
  - Decide privately how long you can stay in the uncertainty. Lean on a friend in the meantime.
  - Take a week off from looking the other person up or comparing. Put that time into something that steadies you.
  scripts:
  - I know feelings aren’t chosen, but I need to know what you’re choosing to do.
  - This hurts, and I need some time to work out what I want too.
  - I can give this a little time, but I can’t wait without an end.
  explanation: Being committed doesn’t switch off attraction, and someone new is seen without the wear of daily life. It doesn’t necessarily mean anything was lacking in you.
  normality: Attraction to others happens in many long relationships, and feeling hurt by it is just as natural. What matters most is what they do next.
  role_question:
    text: Who has the feelings for someone else?
    self_reply: I do
    partner_reply: My partner does
    self_pattern: (i|im|ive) (\w+ ){0,3}(feelings|attracted|crush|falling|fallen|in love|like|thinking about|torn)
    partner_pattern: (they|theyre|partner) (has|is|admitted|told me|says|likes|loves) (\w+ ){0,3}(feelings|attracted|crush|falling|in love|someone)
  self_role:
    reflections:
    - It can be unsettling to feel something you never went looking for.
    - Having a feeling and acting on it are separate things.
    - Being pulled in two directions is hard, especially if you can’t talk about it.
    - Stopping to think about this is a way of taking everyone in it seriously.
    questions:
    - text: Has it stayed a feeling so far?
      quick_replies:
      - text: Yes, only a feeling
        cues: [intuition]
        act: affirm
        response: Feelings arrive uninvited. What you feed is the part you choose.
      - text: It’s gone a bit further
        cues: [touch, texting]
        act: deny
        response: Thank you for being straight. It’s easier to choose now than further on.
    - text: How were things in your relationship before this?
      quick_replies:
      - text: Pretty good
        cues: [fine]
        response: A crush can happen in a good relationship. It needn’t be a verdict on it.
      - text: Something was missing
        cues: [apart, heavy]
        response: Then this may be pointing at the gap more than at the person.
    - text: What do you feel around this person that draws you?
      quick_replies:
      - text: Noticed
        cues: [wanted]
        response: That’s a strong pull, and something you could ask for at home.
      - text: More alive
        cues: [fun]
        response: Newness does that, and it’s hard for any long relationship to compete with.
    - text: If they vanished from your life, would you want the relationship you have?
      quick_replies:
      - text: Yes, I would
        cues: [affirmation]
        act: affirm
        response: That’s a clear answer to steer by.
      - text: I’d still have doubts
        cues: [unsure]
        act: deny
        response: Then those doubts deserve a look on their own.
    steps:
    - Give it three weeks without private messages or time alone with that person. See what the feeling does when it isn’t fed.
    - Write down what this person brings out in you. Pick one of those things to look for in your own life or relationship.
    - Before each contact, ask whether you’d be comfortable if your partner saw it. Let the answer set your limit.
    scripts:
    - I’ve been feeling unsettled, and I’d like us to talk honestly about how we’re doing.
    - I’ve noticed feelings for someone else, and I don’t want that to become a secret between us.

tr:
  name: Başkasına duyulan hisler
  keywords:
  - başkasından hoşlanıyorum
  - başkasına aşık
  - iki kişi arasında
  - sevgilim var ama
  - evliyim ama
  - aklım başkasında
  - başka birine ilgi
  - başkasına karşı hisler
  - gönlüm kaydı
  - etkileniyorum
  examples:
  - başkasından hoşlanıyorum
  - iki kisi arasinda kaldim
  - başkasına aşık oldum
  - evliyim ama başkasını seviyorum
  - evliyim iş arkadaşıma karşı bir şeyler hissediyorum
  - sevgilim var ama aklım başka birinde
  - karim baskasina karsi hisleri oldugunu soyledi
  - kız arkadaşımın arkadaşından etkileniyorum
  - kocam işyerinden birinden hoşlandığını söyledi
  - ayni anda iki kisi sevilir mi
  - nişanlıyım ama gönlüm başkasına kayıyor
  - manitam yeni tanıştığı biri yüzünden kafam karışık diyor
  - hicbir sey yasanmadi ama baskasini dusundugum icin sucluyum
  - başkasından etkilendiğimi eşime söylemeli miyim
  - nişanlım başka birine ilgi duyuyormuş ama bişey olmamış
  - esim varken baskasina olan hislerimden nasil kurtulurum
  - kocam dışında birini hayal edip duruyorum
  - aşk üçgeninin içindeyim
  - aldatmak istemiyorum ama birine cok cekiliyorum
  - erkek arkadaşım başka bir kızdan da hoşlanıyormuş
  - bi arkadaşımla sevgilimden daha çok bağ kurdum
  - iliskim varken baskasini begenmem normal mi
  - hayatımda biri var ama yeni biriyle tanıştım kalbim karıştı
  - benimle onun arasında seçim yapamıyor
  - sevgilimi seviyorum ama mudurumu gorunce kalbim carpiyor
  - başka bir kadına tutuldum karım bilmiyor
  - başkasına aşık olmuş ama beni de seviyormuş
  - kalbimde iki kisi var
  - eşimin gönlü başkasına kaymış kendisi anlattı
  - ilişkim varken birine crush oldum
  - aklimi baska biri celiyor
  - sevgilimin yanındayken bile diğerini düşünüyorum
  - başka birine duygular beslemeye başladım
  - kocamdan başkasına hislerim var
  - ilişkim var ama başka birinden hoşlanıyorum
  - sevgilim baska bi kiza karsi bisey hissediyor
  - iki kişiye birden aşığım
  - evliyken başkasına aşık oldum
  - karim baskasini seviyormus
  - kız arkadaşım var ama başkasına ilgi duyuyorum
  - başkası için sevgilimi bırakmalı mıyım
  - nisanliyim ama baskasindan etkilendim
  - başkasından hoşlandığını itiraf etti
  - eşimin yanında başkasını düşünüyorum
  - iki kisi arasinda nasil secim yaparim
  - nişanlım başka bir adamdan etkilenmiş
  - kocamın arkadaşına karşı hislerim oluştu
  - manitamin aklinda baskasi varmis
  - karımı seviyorum ama gönlüm başkasında
  reflections:
  - Aklının başkasında olabileceği düşüncesi insanı derinden sarsar.
  - Başkasına duyduğu his senin değerinin ölçüsü değil.
  - Bir şey yaşansın yaşanmasın, hissin kendisi de can yakabilir.
  - O ne hissettiğini çözmeye çalışırken senin sağlam durman zor.
  - Burada senin de seçim hakkın var ve ne istediğin önemli.
  questions:
  - text: Bunu nasıl öğrendin?
    quick_replies:
    - text: Kendisi söyledi
      cues: [was_told]
      response: Duyması acı; yine de söylemesi bir dürüstlük.
    - text: Ben sezdim
      cues: [intuition]
      response: Söylenmeden sezmek, insanı kendinden de şüphe ettirir.
  - text: Ne yapmak istediğini söyledi mi?
    quick_replies:
    - text: Benimle kalmak istiyor
      cues: [repair]
      act: affirm
      response: Bu önemli; ama neye ihtiyacın olduğuna yine sen karar verirsin.
    - text: Kararsız
      cues: [unsure]
      act: deny
      response: Seçilmeyi beklemek çok zor. Burada senin de söz hakkın var.
  - text: O kişiyi hâlâ görüyor mu?
    quick_replies:
    - text: Evet, sık sık
      cues: [in_contact]
      act: affirm
      response: Bu, ikiniz için de suların durulmasını zorlaştırır.
    - text: Artık görmüyor
      cues: [over]
      act: deny
      response: Senin içinde henüz durulmasa da bu, toparlanmaya alan açar.
  - text: Senin için en zor tarafı ne?
    quick_replies:
    - text: Kendimi kıyaslamak
      cues: [not_enough]
      response: 'Adil bir yarış değil: bir yanda gerçek bir insan, öte yanda bir hayal.'
    - text: Belirsizlik
      cues: [unsure]
      response: Bilmemek, iki cevaptan da zor olabiliyor.
  - text: Seçildiğini hissetmek için neye ihtiyacın var?
    quick_replies:
    - text: Net bir karara
      cues: [clarity]
      response: Bunu bir süre belirterek istemen çok makul.
    - text: Davranışlarında görmeye
      cues: [change]
      response: O zaman hangi davranışlar olduğunu söyle ki tahmin etmek zorunda kalmasın.
  steps:
  - Bu hislerle ilgili ne yapmayı düşündüğünü sor. Bu, öteki kişiye dair ayrıntılardan daha çok şey anlatır.
  - O kişiyle ne kadar teması kaldırabileceğini düşün ve açıkça söyle.
  - Belirsizliğe ne kadar dayanabileceğine kendi içinde karar ver. Bu arada bir arkadaşından destek al.
  - Bir hafta boyunca o kişiye bakmaya ve kendini kıyaslamaya ara ver. O vakti sana iyi gelen bir şeye ayır.
  scripts:
  - Hislerin seçilmediğini biliyorum ama ne yapmayı seçtiğini bilmem gerek.
  - Bu canımı yakıyor; benim de ne istediğimi anlamak için zamana ihtiyacım var.
  - Biraz zaman tanıyabilirim ama ucu açık bekleyemem.
  explanation: Bir ilişkide olmak başkasından etkilenmeyi bitirmez; yeni biri de gündelik hayatın yükü olmadan görülür. Bu, sende bir eksik olduğu anlamına gelmez.
  normality: Uzun ilişkilerde başkasından etkilenmek görülen bir şey, buna üzülmek de o kadar doğal. Asıl önemli olan bundan sonra ne yaptığı.
  role_question:
    text: Başkasına karşı hisleri olan hanginiz?
    self_reply: Ben
    partner_reply: O
    self_pattern: hoslaniyorum|asik oldum|aklim|etkileniyorum|hissediyorum|kaldim|duyuyorum|gonlum|basladim
    partner_pattern: (hoslaniyor|asik olmus|akli|hoslandigini|hissediyor|duyuyor)\b
  self_role:
    reflections:
    - Aramadığın bir duygunun içinde kendini bulmak sarsıcı olabilir.
    - Bir şey hissetmek başka, ona göre davranmak başka.
    - İki yöne birden çekilmek zor, hele kimseye anlatamıyorsan.
    - Durup düşünmen, bu işin içindeki herkesi ciddiye aldığını gösteriyor.
    questions:
    - text: Şimdiye kadar yalnızca bir his olarak mı kaldı?
      quick_replies:
      - text: Evet, yalnızca his
        cues: [intuition]
        act: affirm
        response: Hisler davetsiz gelir. Hangisini besleyeceğini ise sen seçersin.
      - text: Biraz ileri gitti
        cues: [touch, texting]
        act: deny
        response: Açık olduğun için sağ ol. Şimdi karar vermek, ileride vermekten kolay.
    - text: Bundan önce ilişkin nasıldı?
      quick_replies:
      - text: Gayet iyiydi
        cues: [fine]
        response: İyi bir ilişkide de başkasından etkilenmek olur. Bu, ilişkiye dair bir hüküm değil.
      - text: Bir şeyler eksikti
        cues: [apart, heavy]
        response: O zaman bu his, o kişiden çok eksik olanı gösteriyor olabilir.
    - text: O kişinin yanında seni çeken his ne?
      quick_replies:
      - text: Fark edilmek
        cues: [wanted]
        response: Bu güçlü bir çekim; üstelik ilişkinde de isteyebileceğin bir şey.
      - text: Heyecan
        cues: [fun]
        response: Yenilik böyle yapar; uzun hiçbir ilişki bununla kolay yarışamaz.
    - text: O kişi hayatından çıksa şimdiki ilişkini ister miydin?
      quick_replies:
      - text: Evet, isterdim
        cues: [affirmation]
        act: affirm
        response: Bu, yön gösterecek kadar net bir cevap.
      - text: Yine tereddüt ederdim
        cues: [unsure]
        act: deny
        response: O zaman o tereddütlere ayrıca bakmak gerekir.
    steps:
    - Üç hafta o kişiyle özelden yazışma ve baş başa kalma. Beslenmeyince hissin ne olduğuna bak.
    - O kişinin sende neleri uyandırdığını yaz. Birini seçip kendi hayatında ya da ilişkinde ara.
    - Her temastan önce, birlikte olduğun kişi görse rahat eder miydin diye düşün. Sınırını bu yanıt belirlesin.
    scripts:
    - Bir süredir kafam karışık; nasıl gittiğimizi dürüstçe konuşalım istiyorum.
    - Başka birine karşı bir şeyler hissettiğimi fark ettim ve bunun aramızda sır olmasını istemiyorum.
