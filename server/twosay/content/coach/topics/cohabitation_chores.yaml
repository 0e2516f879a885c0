id: cohabitation_chores
quiz_slugs:
- home_life
- effort
trait_tags:
- orderliness
- reliability
- joint_decisions

en:
  name: Chores and living together
  keywords:
  - chores
  - housework
  - dishes
  - laundry
  - cleaning
  - messy
  - tidy
  - moved in together
  - living together
  - cooking
  - bins
  - mental load
  - vacuum
  - socks
  - slob
  - around the house
  examples:
  - he never cleans
  - splitting the chores
  - she's so messy
  - the mental load
  - I do all the housework and my husband does nothing
  - my boyfriend leaves dirty dishes in the sink for days
  - my wife is a neat freak and I can't keep up
  - we just moved in together and his habits drive me mad
  - my gf leaves her clothes all over the floor
  - I have to remind my fiancé to take the bins out every week
  - we both work but I do all the cooking and laundry
  - he does jobs badly so I won't ask again
  - how do we divide household tasks fairly
  - I feel like his maid
  - his snoring keeps me awake
  - we have different standards of tidiness
  - she redoes the dishwasher after me
  - I'm a night owl and my partner gets up at five
  - we can't agree on the thermostat
  - living together is harder than I expected
  - he says just tell me what to do around the house
  - her clutter is taking over the flat
  - I moved into his place and it doesn't feel like my home
  - the cleaning rota never lasts
  - wet towels on the bed again
  - I'm the only one who does the food shop or hoovers
  - he won't lift a finger at home
  - my husband doesn't help around the house
  - I do all the chores
  - my girlfriend never tidies up
  - we argue about cleaning
  - he leaves a mess everywhere
  - who should do the dishes
  - my wife does no housework
  - I'm sick of cleaning up after my boyfriend
  - he never cooks or does laundry
  - moving in together has been a shock
  - the house is always a tip and he doesn't care
  - how do I get him to do his share of the housework
  - my fiancée is obsessive about cleanliness
  - our routines at home clash
  - he leaves the toilet seat up and socks on the floor
  - she never does the washing up or vacuums
  - My husband and I both work full time, but I come home and cook, wash up and do the laundry while he relaxes. He says he will help if I ask. I don't want to be the manager of the house. How do we share it?
  - My girlfriend moved in three months ago and I had no idea how untidy she is. There are mugs and makeup everywhere and she doesn't seem to see the mess. I am forever picking up after her.
  - My wife has very high standards and wants the kitchen spotless before bed every night. I do my share of the chores but never the way she likes. I would like to be able to relax in our home.
  - Since my fiancé and I started living together we have clashed over everything domestic, from what time we go to bed to how often the bathroom needs cleaning. We each lived alone for years. How do we adjust?
  - My boyfriend's mum did everything for him and he has never used a washing machine. I have made lists and charts, and he sticks to them for a week. I am tired of running the household on my own.
  reflections:
  - Small things at home feel big because they come round every single day.
  - Sharing a home means two ideas of normal under one roof.
  - How a home runs can come to feel like a sign of how much you’re considered.
  - A lot of what keeps a household going is only noticed when it stops.
  - Home is where you both want to relax, so friction there is especially wearing.
  questions:
  - text: Is it more about who does what, or about different habits?
    quick_replies:
    - text: Who does what
      cues: [practical_help]
      response: Then it’s really about fairness, which is why a single plate can start a row.
    - text: Different habits
      cues: [habits]
      response: Two ideas of normal under one roof will rub, without either being wrong.
  - text: Did you ever agree on how things would work, or did it just happen?
    quick_replies:
    - text: We agreed once
      cues: [spoke_up]
      response: Agreements drift. Reviewing one is easier than starting from nothing.
    - text: It just happened
      cues: [kept_quiet]
      response: So you’re living by a deal that neither of you actually chose.
  - text: Who usually notices what needs doing?
    quick_replies:
    - text: Mostly me
      cues: [me]
      response: Noticing and remembering is work too, and it’s the part nobody sees.
    - text: Mostly my partner
      cues: [partner]
      response: Then they may be tired from keeping the list, even when you do your share of it.
  - text: What happens when one of you brings it up?
    quick_replies:
    - text: It improves briefly
      cues: [short_lived]
      response: So the goodwill is there, and what’s missing is a system.
    - text: We get irritated
      cues: [tense, defensive]
      response: It probably comes up mid-chore, which is the worst time for it.
  - text: What would make home feel better to you?
    quick_replies:
    - text: A fairer share
      cues: [practical_help]
      response: Fair needn’t mean identical. Equal time off is a good measure.
    - text: Less tension about it
      cues: [tense]
      response: Then fewer reminders and clearer ownership may matter more than a perfect split.
  steps:
  - List everything that keeps your home running, including the remembering and planning. Mark who does each now, then trade two.
  - Give each job one owner, from noticing to finishing. The other person doesn’t remind or redo.
  - Each name the one household habit that bothers you most. Work on just those two for a fortnight.
  - Agree on what good enough looks like in the room that causes most friction. Try a ten-minute reset there together each evening.
  scripts:
  - I’d like home to feel easy for us both, so can we look at how we run it?
  - Could we each take full charge of a few things, so nobody has to remind anyone?
  - What’s one thing I do at home that you’d love me to change, and can I tell you mine?
  explanation: Each of you learned at home what tidy means and whose job things are. Whoever is bothered first tends to act first, and that quietly becomes the arrangement.
  normality: Yes, chores and habits are among the most common sore points for couples who live together. A split doesn’t have to be exactly equal, but it does need to feel fair to both.

tr:
  name: Ev işleri ve birlikte yaşamak
  keywords:
  - ev işi
  - ev işleri
  - bulaşık
  - çamaşır
  - temizlik
  - dağınık
  - ütü
  - yemek yapmak
  - çöp
  - aynı eve taşındık
  - iş bölümü
  - çorap
  - titiz
  - süpürge
  - hizmetçi
  - evi toplamak
  examples:
  - ev işi yapmıyor
  - cok daginik
  - ev işleri paylaşımı
  - bütün ev bana bakıyor
  - kocam evde hiçbir işin ucundan tutmuyor
  - sevgilim bulaşıkları günlerce lavaboda bırakıyor
  - karim temizlik hastasi yetisemiyorum
  - aynı eve yeni çıktık alışkanlıkları beni deli ediyor
  - kız arkadaşım kıyafetlerini yere atıyor
  - copu at diye kirk kere soyluyorum
  - ikimiz de çalışıyoruz ama yemek çamaşır ütü bende
  - bi daha istemeyeyim diye işi kötü yapıyor
  - ev islerini nasil adil boluseriz
  - evin hizmetçisi gibi hissediyorum
  - horlamasından uyuyamıyorum
  - temizlik anlayisimiz cok farkli
  - makineyi benden sonra baştan diziyor
  - ben gece kuşuyum eşim sabah beşte kalkıyor
  - kombi klima yuzunden anlasamiyoruz
  - birlikte yaşamak sandığımdan zormuş
  - söyle yapayım diyor evde her şeyi ben düşünüyorum
  - esyalari her yerde ev savas alani gibi
  - onun evine taşındım kendi evim gibi gelmiyor
  - temizlik listesi yaptık bi hafta sürdü
  - coraplarini salonun ortasina atiyo
  - süpürge market hep bende
  - yediği tabağı bile kaldırmıyor
  - ev isi kadin isi diyor elini surmuyor
  - manitayla eve çıktık arkasını toplamaktan bıktım
  - nişanlım yumurta bile kıramıyor evde her iş bana kalacak
  - esim banyoyu batirip cikiyor
  - sofrayı kurmaya bile yardım etmiyo
  - erkek arkadaşım çok pasaklı
  - kocam ev işlerine yardım etmiyor
  - bütün ev işini ben yapıyorum
  - kiz arkadasim hic ortaligi toplamiyor
  - temizlik yüzünden tartışıyoruz
  - her yeri dağıtıp bırakıyor
  - bulasigi kim yikayacak kavgasi
  - karım ev işi yapmıyor
  - sevgilimin arkasını toplamaktan yoruldum
  - ne yemek yapar ne camasir asar
  - aynı evde yaşamaya alışamadık
  - ev hep dağınık umrunda değil
  - ev islerini paylasmasini nasil saglarim
  - nişanlım aşırı titiz
  - evdeki düzenimiz uyuşmuyor
  - manitam kirlilerini yere atiyo
  - eşim süpürgeyi eline almaz
  reflections:
  - Evdeki küçük şeyler her gün tekrarlandığı için büyüyor.
  - Aynı evi paylaşmak, iki ayrı “normal”i tek çatıya sığdırmak demek.
  - Evin nasıl döndüğü, zamanla ne kadar düşünüldüğünün işareti gibi gelebiliyor.
  - Bir evi ayakta tutan emeğin çoğu ancak aksayınca fark ediliyor.
  - İkinizin de dinlenmek istediği yerde sürtüşme olması ayrıca yorucu.
  questions:
  - text: Mesele daha çok iş bölümü mü, farklı alışkanlıklar mı?
    quick_replies:
    - text: İş bölümü
      cues: [practical_help]
      response: O zaman asıl konu adalet; tek bir tabağın kavga çıkarması ondan.
    - text: Farklı alışkanlıklar
      cues: [habits]
      response: Aynı evde iki ayrı “normal” olunca, kimse haksız olmasa da sürtüşme çıkar.
  - text: Evdeki düzeni konuşarak mı kurdunuz, kendiliğinden mi oluştu?
    quick_replies:
    - text: Konuşmuştuk
      cues: [spoke_up]
      response: Anlaşmalar zamanla kayar. Gözden geçirmek, sıfırdan başlamaktan kolaydır.
    - text: Kendiliğinden oldu
      cues: [kept_quiet]
      response: Yani ikinizin de seçmediği bir düzenle yaşıyorsunuz.
  - text: Yapılacakları genelde kim fark ediyor?
    quick_replies:
    - text: Çoğunlukla ben
      cues: [me]
      response: Fark etmek ve akılda tutmak da iş; üstelik kimsenin görmediği kısmı.
    - text: Çoğunlukla o
      cues: [partner]
      response: Sen payına düşeni yapsan da o, listeyi akılda tutmaktan yorulmuş olabilir.
  - text: Konu açılınca ne oluyor?
    quick_replies:
    - text: Kısa süre düzeliyor
      cues: [short_lived]
      response: Demek niyet var, eksik olan bir düzen.
    - text: Geriliyoruz
      cues: [tense, defensive]
      response: Konu büyük ihtimalle iş üstündeyken açılıyor; o da en kötü zaman.
  - text: Evde daha iyi hissetmen için ne gerekirdi?
    quick_replies:
    - text: Daha adil paylaşım
      cues: [practical_help]
      response: Adil olması aynı olması demek değil. Eşit dinlenme süresi iyi bir ölçü.
    - text: Daha az gerginlik
      cues: [tense]
      response: O zaman kusursuz paylaşımdan çok, hangi işin kimde olduğunun belli olması önemli.
  steps:
  - Akılda tutma ve planlama dâhil evin bütün işlerini yazın. Şu an kimin yaptığını işaretleyip ikisini değiştirin.
  - Her işin, fark etmekten bitirmeye kadar tek bir sahibi olsun. Öteki hatırlatmasın, baştan da yapmasın.
  - İkiniz de evde sizi en çok rahatsız eden birer alışkanlığı söyleyin. İki hafta yalnızca bunlarla uğraşın.
  - En çok sorun çıkaran oda için “yeterince iyi”nin ne olduğunda anlaşın. Her akşam orayı birlikte on dakika toplayın.
  scripts:
  - Evde ikimiz de rahat edelim istiyorum, düzenimize birlikte bakalım mı?
  - Kimse kimseye hatırlatmasın diye bazı işleri tamamen paylaşsak olur mu?
  - Evde değiştirmemi istediğin bir şeyi söyler misin, ben de bir tane söyleyeyim?
  explanation: Neyin temiz sayıldığını ve hangi işin kime düştüğünü herkes büyüdüğü evde öğrenir. İlk rahatsız olan işi yapar, bu da sessizce düzene dönüşür.
  normality: Evet, ev işleri ve alışkanlıklar birlikte yaşayan çiftlerin en bilinen dertlerinden. Paylaşım tam eşit olmasa da ikinize adil gelmeli.
