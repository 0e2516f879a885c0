id: money_finances
quiz_slugs:
- money
- future_planning
trait_tags:
- spending
- joint_decisions
- risk_tolerance

en:
  name: Money
  keywords:
  - money
  - finances
  - financial
  - debt
  - spending
  - spends
  - budget
  - bills
  - rent
  - savings
  - salary
  - credit card
  - loan
  - earns
  - joint account
  - afford
  - stingy
  - pay for everything
  - unemployed
  examples:
  - money problems
  - we fight about money
  - splitting the bills
  - he's so stingy
  - my husband spends everything we earn and we have no savings
  - my wife maxed out another credit card
  - I always end up paying for dinner and my boyfriend never offers
  - should we open a joint bank account
  - my gf earns way more than me and it's awkward
  - is 50/50 on rent fair when our salaries are so different
  - my fiancé has huge student loans and I'm worried about taking on the debt
  - we can't agree on a budget
  - she keeps borrowing cash and never pays me back
  - he's been unemployed for a year and I cover all the expenses
  - I'm a saver and my partner is a spender
  - the mortgage is stressing us both out
  - parcels turn up every day, her online shopping costs a fortune
  - he bought a car without asking me
  - we're broke and living paycheck to paycheck
  - the wedding is costing more than we can afford
  - my partner wants a prenup
  - tired of being the only breadwinner
  - he sends half his wages to his brother
  - she wants expensive holidays and I want a house deposit
  - how do we talk about finances without getting tense
  - my partner put our savings into crypto
  - I feel guilty about not contributing financially
  - financial stress is tearing us apart
  - my husband is irresponsible with money and the bills go unpaid
  - I pay for everything and he doesn't contribute a cent
  - my wife overspends every month and we're deep in debt
  - who should pay on dates
  - we can't afford the rent and it's all we talk about
  - my bf owes me a lot of money
  - she won't get a job and my income doesn't cover us both
  - he wastes money on gadgets while I'm trying to save
  - should we keep our finances separate or combine them
  - my fiancée spends like there's no tomorrow
  - he earns double but expects me to pay half
  - we're behind on loan payments and blaming each other
  - my girlfriend is tight with cash and counts every pound
  - our spending habits are totally different
  - I depend on my partner financially and hate asking for money
  - We have been married for six years and have always kept separate accounts. Since my hours were cut I can barely manage my half of the bills, while my wife has plenty left over. How do I ask to split things by income?
  - My boyfriend is 31 and lovely, but he is hopeless with money. He is overdrawn by the tenth of every month and I lend him the rest. I want to buy a flat one day and I can't see how we ever will.
  - My husband quit a well paid job to start a business two years ago. It has not made a profit, we have taken out two loans, and I am supporting the household on one salary. I lie awake doing sums.
  - I (26M) have been with my girlfriend for three years. She grew up wealthy and thinks nothing of pricey restaurants and designer clothes. I have been putting it all on credit to keep up and now I owe thousands.
  - My fiancée and I are about to combine our finances. She tracks every penny in a spreadsheet and is very frugal, and I like to treat myself now and then. We already disagree about every purchase. What is a fair system?
  - My boyfriend says I owe him for half of a trip that he chose and booked. I can't pay it and he keeps bringing it up. Who is right?
  reflections:
  - Money talks are seldom only about the numbers, which is why they can sting so much.
  - It’s hard to relax together with a money question hanging in the air.
  - You each learned what money means long before you met, and those lessons don’t always match.
  - Wanting things to feel fair doesn’t make you petty.
  - Even very close couples can find money awkward to say out loud.
  questions:
  - text: Is the strain more about how much there is, or how it gets handled?
    quick_replies:
    - text: Money is tight
      cues: [tight]
      response: That pressure would strain anyone. It helps to keep it as you two against the numbers.
    - text: How it’s handled
      cues: [spending]
      response: Then it’s about having a say and feeling safe, more than the sum.
  - text: What usually happens when one of you brings up money?
    quick_replies:
    - text: It gets tense
      cues: [tense, defensive]
      response: It probably comes up just after a bill or a purchase, when one of you already feels accused.
    - text: We avoid it
      cues: [withdrawal]
      response: Avoiding it keeps the evening calm and lets the worry grow.
  - text: Do you both know what comes in and goes out each month?
    quick_replies:
    - text: More or less
      cues: [partly]
      act: affirm
      response: Then you share the facts, and the difference is about priorities.
    - text: Not really
      cues: [denial]
      act: deny
      response: Then you may be arguing from two different pictures.
  - text: What does money mostly stand for, for you?
    quick_replies:
    - text: Feeling secure
      cues: [security]
      response: So spending can feel like danger to you, even when the sums work.
    - text: Feeling free
      cues: [freedom]
      response: So a rule about money can feel like a rule about you.
  - text: What was money like in the home you grew up in?
    quick_replies:
    - text: A constant worry
      cues: [tight, anxious]
      response: That kind of worry stays with people. Your partner may not know it’s behind this.
    - text: Rarely discussed
      cues: [withdrawal]
      response: Then nobody showed you how these talks go. It can be learned.
  steps:
  - Set aside 20 minutes this week to look at last month’s figures together. Just look this time, and leave decisions for another day.
  - Agree on an amount either of you can spend without checking. Anything above it gets a quick chat first.
  - List your shared costs and work out two splits, one equal and one by income. Compare what each of you would have left.
  - Each write down the three things you most want money to do for you this year. Start with the one that comes closest on both lists.
  scripts:
  - Money has been on my mind, and I’d rather work it out with you than worry alone.
  - Could we look at our spending together this weekend, with no blame on either side?
  - I’d like us to find an arrangement that feels fair to us both, so what would that look like for you?
  explanation: Money can mean safety to one person and freedom or care to another. When those meanings go unspoken, an ordinary purchase can feel like a statement about whose needs count.
  normality: Yes, money is one of the things couples disagree about most. You don’t need the same habits, but you both need to know where you stand and have a say.

tr:
  name: Para
  keywords:
  - para
  - borç
  - harcama
  - harcıyor
  - bütçe
  - fatura
  - kira
  - birikim
  - maaş
  - kredi kartı
  - cimri
  - savurgan
  - maddi
  - geçim
  - hesabı ödemek
  - ortak hesap
  - masraf
  - işsiz
  examples:
  - para yüzünden tartışıyoruz
  - maddi sıkıntı
  - sevgilim çok cimri
  - gecinemiyoruz ay sonu gelmiyor
  - kocam maaşı alır almaz bitiriyor kenara bi kuruş koyamıyoruz
  - karım kredi kartını yine patlatmış ekstreyi görünce şok oldum
  - hesabi hep ben oduyorum manitam elini cebine atmiyo
  - ortak hesap açsak mı ayrı mı kalsa
  - eşim benden fazla kazanıyor bu aramızda mesele oldu
  - kirayi faturalari nasil bolusmeliyiz
  - nişanlımın bi sürü borcu var ben mi ödicem
  - bütçe yapalım diyorum hiç oralı olmuyor
  - surekli borc istiyo geri de vermiyo
  - eşim bir yıldır çalışmıyor evi tek maaşla ben geçindiriyorum
  - ben tutumluyum o aşırı savurgan
  - kredi taksitleri belimizi büktü
  - her gun kargo geliyo gereksiz alisverise dunya para gidiyor
  - bana sormadan kredi çekip araba almış
  - düğün masrafları yüzünden birbirimize girdik
  - dugunde takilan altinlari bozdurmak istiyor
  - maaşının yarısını kardeşine yolluyor bize bişey kalmıyo
  - kız arkadaşım hep pahalı mekan istiyor param yetmiyor
  - birikimimizi coine yatirdi hepsi eridi
  - asgari ücretle ev geçindirmek ilişkimizi yıprattı
  - erkek arkadaşım her şeyi alman usulü ödetiyor kuruş hesabı yapıyo
  - kocamdan harçlık istemek zoruma gidiyor
  - icralik olduk evde huzur kalmadi
  - ev almak için biriktirelim diyorum o tatile harcıyor
  - her şey ateş pahası market masrafı bile olay oluyor
  - sevgilimle para konusunu konusmaya utaniyorum
  - evlilik sözleşmesi mal ayrılığı istiyor
  - ekonomik olarak çok zorlanıyoruz gelir gideri karşılamıyor
  - hanımla harcamalar konusunda anlasamiyoz
  - para konusunda hiç anlaşamıyoruz
  - kocam çok para harcıyor borç içindeyiz
  - butun masraflari ben karsiliyorum o bes kurus vermiyor
  - karım müsrif maaş yetmiyor
  - buluşmada hesabı kim ödemeli
  - kirayi odeyemiyoruz gecim derdi bitirdi bizi
  - sevgilime borç para verdim isteyemiyorum
  - eşim işe girmiyor maddi yük hep bende
  - ben para biriktiriyorum o har vurup harman savuruyo
  - maaşları birleştirelim mi ortak bütçe nasıl olur
  - nişanlım çok pinti her şeyin fiyatını soruyor
  - kredi karti borclari yuzunden aramiz bozuk
  - parasızlık ilişkimizi bitirecek
  - manitam sürekli para istiyo
  - maddi durumlarimiz cok farkli
  - benim kazandığım parada gözü var
  reflections:
  - Para konuşurken mesele çoğu zaman yalnızca rakamlar olmuyor, o yüzden bu kadar dokunuyor.
  - Aklının bir köşesinde hesap kitap varken birlikte rahat etmek zor.
  - İkiniz de parayla ilişkinizi tanışmadan çok önce kurdunuz; alışkanlıklar her zaman örtüşmüyor.
  - Adil bir düzen istemen seni hesapçı yapmaz.
  - En yakın çiftler bile söz paraya gelince çekinebiliyor.
  questions:
  - text: Sizi daha çok paranın yetmemesi mi zorluyor, nasıl yönetildiği mi?
    quick_replies:
    - text: Para yetmiyor
      cues: [tight]
      response: Bu baskı herkesi zorlar. Birbirinize değil, birlikte hesaba karşı durmak iyi gelir.
    - text: Nasıl yönetildiği
      cues: [spending]
      response: O zaman mesele tutardan çok, söz sahibi olmak ve güvende hissetmek.
  - text: Para konusu açılınca genelde ne oluyor?
    quick_replies:
    - text: Ortam geriliyor
      cues: [tense, defensive]
      response: Konu büyük ihtimalle bir fatura ya da harcamanın ardından, biriniz zaten suçlanmış hissederken açılıyor.
    - text: Konuyu kapatıyoruz
      cues: [withdrawal]
      response: Konuyu kapatmak akşamı kurtarır ama kaygıyı büyütür.
  - text: Her ay ne girip ne çıktığını ikiniz de biliyor musunuz?
    quick_replies:
    - text: Aşağı yukarı
      cues: [partly]
      act: affirm
      response: O zaman bilgiler ortak; fark önceliklerde.
    - text: Pek sayılmaz
      cues: [denial]
      act: deny
      response: O zaman iki ayrı tabloya bakarak tartışıyor olabilirsiniz.
  - text: Para senin için en çok ne demek?
    quick_replies:
    - text: Güvence
      cues: [security]
      response: Demek hesap tutsa bile harcama sana tehlike gibi gelebiliyor.
    - text: Özgürlük
      cues: [freedom]
      response: Demek paraya konan kural, sana konmuş gibi gelebiliyor.
  - text: Büyüdüğün evde para nasıl bir konuydu?
    quick_replies:
    - text: Hep dertti
      cues: [tight, anxious]
      response: Böyle bir kaygı insanda kalır. O, bunun arkasında ne olduğunu bilmiyor olabilir.
    - text: Pek konuşulmazdı
      cues: [withdrawal]
      response: Demek bu konuşmaların nasıl yapıldığını kimse göstermedi. Öğrenilebilir.
  steps:
  - Bu hafta 20 dakika ayırıp geçen ayın harcamalarına birlikte bakın. Bu sefer yalnızca bakın, kararları başka güne bırakın.
  - Birbirinize sormadan harcayabileceğiniz bir tutar belirleyin. Üstüne çıkacak olan önce haber versin.
  - Ortak giderleri yazıp bir yarı yarıya, bir de gelire göre bölün. Hangisinde kime ne kaldığına bakın.
  - Bu yıl en çok para ayırmak istediğiniz üç şeyi ayrı ayrı yazın. İki listede birbirine en yakın olandan başlayın.
  scripts:
  - Para konusu aklımı kurcalıyor; tek başıma dert etmek yerine seninle çözmek istiyorum.
  - Hafta sonu, birbirimizi suçlamadan harcamalara birlikte bakalım mı?
  - İkimizin de içine sinen bir düzen kuralım istiyorum, sence adil olan ne?
  explanation: Para kimi için güvence, kimi için özgürlük ya da sevgi göstermenin yoludur. Bunlar konuşulmayınca sıradan bir harcama bile “beni düşünmüyor” diye okunabilir.
  normality: Evet, para çiftlerin en sık ters düştüğü konulardan biri. Alışkanlıklarınız aynı olmak zorunda değil; önemli olan ikinizin de durumu bilmesi ve söz sahibi olması.
