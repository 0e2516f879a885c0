# The lines that connect a conversation. {name} is filled in by the server, so it never takes a suffix.

greeting:
  lines:
  - Merhaba. Canını sıkan bir şeyi birlikte düşünebilir ya da testlerinin ne söylediğine bakabiliriz. Aklında ne var?
  - Tekrar merhaba. Büyük küçük fark etmez, ne konuşmak istersin?
  - Selam. Bugün aranız nasıl?
  cases:
  - pattern: nasilsin|naber|nbr|ne haber
    lines:
    - Dinlemeye hazırım, sorduğun için sağ ol. Asıl sen nasılsın?
    - Bende her şey yolunda. Sende ne var ne yok?
  quick_replies: [opener_arguments, opener_distance, results, opener_growth]

greeting_again:
  lines:
  - Seni yeniden görmek güzel.
  - Tekrar hoş geldin.
  - Yeniden merhaba.

goodbye:
  lines:
  - Kendine iyi bak. Ne zaman istersen kaldığımız yerden devam ederiz.
  - Şimdilik hoşça kal. Kendine yüklenme.
  - Görüşmek üzere. Nerede kaldığımızı unutmam.

thanks:
  lines:
  - Rica ederim. Zor olanı sen yaptın, içindekini söze döktün.
  - İyi geldiyse ne güzel. Denemeye değmesi için kusursuz geçmesi gerekmiyor.
  - Ne demek. Aklında başka bir şey var mı?
  quick_replies: [quiz, change_topic, goodbye]

acknowledgement:
  lines:
  - Seni dinliyorum.
  - Şimdi daha iyi anlıyorum.
  - Anlattığın için sağ ol.
  - Bunu bilmem iyi oldu.

affirm.topic:
  lines:
  - Güzel. Bir sonraki adımı mı düşünelim, söze nasıl gireceğini mi?
  - Peki. Buradan nereye gidelim istersin?
  - Tamam. Devam da edebiliriz, bugünlük burada da bırakabiliriz.
  quick_replies: [advice, script, change_topic]

affirm.no_topic:
  lines:
  - Anlat bakalım, neler oluyor?
  - Güzel. En kolay yerinden başla.
  quick_replies: [opener_arguments, opener_distance, results]

deny.topic:
  lines:
  - Olur. Şu an sana ne daha iyi gelir?
  - Sorun değil. Hızı sen belirliyorsun.
  quick_replies: [listen, change_topic, goodbye]

deny.no_topic:
  lines:
  - Olur. Acil bir şey yoksa sonuçlarına bakabilir ya da sana bir test seçebiliriz.
  - Sorun değil. Bir şey olursa buradayım.
  quick_replies: [results, quiz]

unsure:
  lines:
  - Bilmemek de bir cevap.
  - Olsun, hemen netleşmesi gerekmiyor.
  - İnsan içindeyken görmekte zorlanıyor.

announce_problem:
  lines:
  - Adını koymuş olman gerekmiyor. Bir şeylerin ters gittiğini en son ne zaman hissettin, ne olmuştu?
  - Somut bir yerden başlayalım. İyi olduğunuz zamanlara göre ne değişti?
  quick_replies: [opener_arguments, opener_distance, opener_jealousy]

# For a message in which no detail was recognised. The cases go by the form of the sentence.
follow_up:
  lines:
  - Peki bu seni nasıl etkiliyor?
  - Bunun en zor tarafı ne senin için?
  - Sen nasıl olsun isterdin?
  cases:
  - pattern: m[iu] (bilmiyorum|emin degilim|anlamadim|anlamiyorum)
    lines:
    - Bilememek insanı yoruyor. Şimdiye kadar gözüne ne çarptı?
    - Ne olsa emin olurdun?
  - pattern: (konusuyoruz|yazisiyoruz|gorusuyoruz|bulusuyoruz|takiliyoruz)$
    lines:
    - Peki o anlarda aranız nasıl?
    - Sonrasında kendini nasıl hissediyorsun?
  - pattern: (diyor|dedi|deyip|diyip|soyluyor|soyledi)\b
    lines:
    - Demek o böyle görüyor. Bunu duyunca sen ne hissediyorsun?
    - Bu onun tarafı. Sen ne demesini isterdin?
  - pattern: ise yaramaz|degismez|faydasi yok
    lines:
    - Pek umudun kalmamış gibi. En son denediğinde ne oldu?
    - Onu benden iyi tanıyorsun. Genelde nerede tıkanıyor?
  - pattern: gibi (geliyor|hissed)|sanki
    lines:
    - Bu düşünceyle yaşamak kolay değil. Sana bunu ne düşündürüyor?
    - Ne zamandır böyle geliyor?
  - pattern: (?!oluyor)\w+yor$
    lines:
    - Peki öyle olunca sen ne yapıyorsun?
    - Bunun sana nasıl geldiğini biliyor mu?
  quick_replies: [advice, listen]

topic_resumed:
  lines:
  - Olur, oraya dönelim.
  - Tabii, o konu yarım kalmıştı.

concern:
  lines:
  - Sana bunu sorduruyorsa üstünde durmaya değer. Tekrarlanıyor mu, dile getirdiğinde ciddiye alınıyor musun, ona bak.
  - Buradan bir hüküm veremem. Ama içine sinmiyorsa ciddiye almak için bu yeter.
  cases:
  - pattern: abart|buyut|m[iu]y[iu]m
    lines:
    - Buna takılman abartı değil. Hissettiğin şey, bunun senin için önemli olduğunu gösteriyor; ne yapacağını ise yine sen seçersin.
    - Rahatsız olmaya hakkın var. Aynısını bir arkadaşın anlatsa büyük ihtimalle onu anlardın.

suggestion_reminder:
  lines:
  - Böyle bakınca, az önceki öneri denemeye değer mi?
  - O fikirle mi devam edelim, başka bir şey mi önereyim?
  quick_replies: [accept, alternative, script]

quiz.accepted:
  lines:
  - Güzel. Yukarıdaki karta dokunup başlayabilirsin; bitince sonuca burada birlikte bakarız.
  - Kolay gelsin. Bitirince yaz, neyin öne çıktığını söyleyeyim.
  quick_replies: [goodbye]

topic_choice:
  lines:
  - Doğru anlamak istiyorum. Hangisi daha yakın?
  - Bu birkaç şeyle ilgili olabilir. En çok hangisi uyuyor?
  - Biraz daraltalım. Daha çok bunlardan biri mi?

topic_open:
  lines:
  - Biraz daha anlatır mısın, neler oldu?
  - Bunu ne başlattı?
  - En son ne yaşandı?

topic_needed:
  lines:
  - Durumu biraz bilirsem daha çok işine yararım. Bir iki cümleyle, neler oluyor?
  - Cevabım sana uysun diye önce durumu duymak isterim. Ne yaşıyorsun?
  quick_replies: [opener_arguments, opener_distance, opener_jealousy, opener_growth]

topic_unsure:
  lines:
  - Her şeyi çözmüş olman gerekmiyor. Bu hafta aklında kalan tek bir anı düşün. Neydi?
  - Küçükten başlayabiliriz. Bunlardan biri yakın geliyor mu?
  cases:
  - pattern: zor$
    lines:
    - Derli toplu olması gerekmiyor. Daha çok onun yaptığı bir şey mi, senin hissettiğin bir şey mi?
  quick_replies: [opener_arguments, opener_distance, opener_growth, results]

correct_topic:
  lines:
  - Kusura bakma, yanlış anlamışım. Kendi sözlerinle, asıl mesele ne?
  - Düzelttiğin iyi oldu. Konu aslında ne?

correct_topic.named:
  lines:
  - Düzelttiğin iyi oldu.
  - Kusura bakma, yanlış anlamışım.

change_topic:
  lines:
  - Tabii. Aklında başka ne var?
  - Olur, bunu burada bırakalım. Ne konuşmak istersin?
  quick_replies: [results, comparison, opener_growth]

change_topic.named:
  lines:
  - Tabii.
  - Olur, ona geçelim.

request_listening:
  lines:
  - Tabii. Sen istemedikçe akıl vermeyeceğim. İçinde ne varsa anlat.
  - Dinliyorum. Derli toplu ya da adil olması gerekmiyor, içinden geldiği gibi yaz.

listening:
  lines:
  - Devam et, dinliyorum.
  - Acelemiz yok. Başka neler var?
  - En çok hangi kısmı içinde kaldı?
  - Dahası varsa ona da yer var.
  - Şu an hiçbirini çözmek zorunda değilsin.
  quick_replies: [advice]

step:
  lines:
  - Küçük bir önerim var. {step}
  - Şuradan başlayabilirsin. {step}
  - Bunu bir deneme gibi düşün. {step}
  - Somut bir şey önereyim. {step}
  - Bir yol da şu. {step}

step_question:
  lines:
  - Bunu yapabilir misin sence?
  - Bu hafta denenebilir mi?
  - Kulağına nasıl geliyor?
  - Denemeye değer mi?
  quick_replies: [accept, script, tried, alternative]

script:
  lines:
  - 'Sakin bir anda şöyle diyebilirsin:'
  - 'Söze şöyle girebilirsin; kendi ağzına göre değiştir:'
  - 'Şöyle de söylenebilir:'
  - 'İkinizin de acelesi yokken şunu dene:'
  - 'Kısa olan daha kolay duyulur. Örneğin:'
  cases:
  - pattern: yaz|mesaj
    lines:
    - 'Şöyle bir şey yazabilirsin:'
    - 'Kısa ve sıcak olsun, örneğin:'
  quick_replies: [accept, what_if, next_script]

script_offer:
  lines:
  - 'Bunu konuşmak istersen şöyle başlayabilirsin:'
  - 'Kendini hazır hissettiğinde şu cümle işine yarayabilir:'
  - 'Cebinde hazır bir cümle olması iyi gelebilir:'
  quick_replies: [accept, what_if, next_script]

related_topic_reply:
  lines:
  - 'Şuna geçelim: {topic}'

discussion_as_step:
  lines:
  - Birlikte baktığımız test cevabını sevgiline sor.

steps_exhausted:
  lines:
  - Bu konuda bildiğim bütün adımları paylaştım. Emek verdiğin hâlde bir şey değişmiyorsa eksik olan çaban değil; bir uzman benim göremediğimi görebilir.
  - Bunun için yeni bir adımım kalmadı; lafı dolandırmak istemem. Öncekilerden hangisi işe yaramaya en çok yaklaştı?
  quick_replies: [listen, quiz, change_topic]

scripts_exhausted:
  lines:
  - Bu konudaki cümlelerim bu kadar. Kendi cümleni kurmak için ne olduğunu, ne hissettiğini ve bir dahaki sefere ne istediğini söyle.
  - Artık senin sözlerin benimkilerden iyi olur. İki cümleyi geçme, kendinden başla, bir soruyla bitir.
  quick_replies: [accept, change_topic]

already_tried:
  lines:
  - Emek verip karşılığını görememek heves kırıyor. Başka bir yerden yaklaşalım.
  - Demek ki tek başına o yetmiyor; bunu bilmek de bir şey.
  - Belli ki bunun için epey uğraşmışsın.

reject_advice:
  lines:
  - Olabilir. İlişkini benden iyi tanıyorsun.
  - O zaman onu geçelim.
  - Anladım. Gerçekten yapabileceğin bir şey olmalı.
  cases:
  - pattern: (neden|niye) (hep )?ben|hep ben
    lines:
    - Haklısın, her şey sana kalmamalı. Senin tarafından başlıyorum, çünkü burada olan sensin.
    - Onun da adım atmasını istemen çok doğal. İlk adımı atmak suçu üstlenmek değil.
  - pattern: (yanasmaz|kabul etmez|yapmaz|oturmaz|dinlemez|istemez)\b|(edecegini|yapacagini) sanmiyorum
    lines:
    - Onu sen tanıyorsun, yanaşmaz diyorsan öyledir. Başka bir yerden deneyelim.
    - Demek bu, şimdilik ondan fazla şey istiyor.
  - pattern: yapmacik|resmi|oyle konusmam|yapay|bana gore degil|klise
    lines:
    - Sana ait durmuyorsa karşıya da geçmez.
    - Demek ki sana uymadı. Sade olması yeter.
  - pattern: hazir degil|cok zor|yapamam|kork|soylemesi kolay
    lines:
    - Demek ki şimdilik büyük bir adım; sorun değil.
    - Kendini zorlamana gerek yok.

step_unsure:
  lines:
  - Tereddüt etmen doğal. En küçük hâlini düşün, iki dakikalık bir şey. O kadarı olur mu, yoksa başka bir fikir mi bulalım?
  - Söz vermen gerekmiyor. Bir kez deneyip görmek mi istersin, başka bir şey duymak mı?
  quick_replies: [accept, alternative]

step_agreed:
  lines:
  - Güzel. Zamanı belli olan plan daha kolay gerçekleşiyor. Ne zaman yapabilirsin?
  - Sevindim. Sence ne zaman uygun olur?
  - Bu gerçek bir adım. Ne zaman fırsatın olur?
  quick_replies: [today, this_week]

step_scheduled:
  lines:
  - Anlaştık. Sonuç ne olursa olsun, denemeni başarı say. Bir dahaki gelişinde nasıl geçtiğini soracağım.
  - Güzel. O an uygun değilse ertelemen de olur. Sonra gel, nasıl geçtiğini anlat.
  - Tamamdır. Küçük tut, neler olduğunu da bana yaz.
  quick_replies: [what_if, quiz, goodbye]

step_review:
  lines:
  - 'Geçen sefer şunu deneyecektin: “{step}” Nasıl geçti?'
  - 'En son şurada kalmıştık: “{step}” Deneme fırsatın oldu mu?'
  quick_replies: [went_well, went_badly, not_yet]

step_reminder:
  lines:
  - Ne zaman istersen, son adımının nasıl geçtiğini de duymak isterim.
  - Planladığın adımı da unutmadım. Ona sonra dönebiliriz.

step_postponed:
  lines:
  - Olsun, doğru anı bulmak zor olabiliyor. Hâlâ denemek ister misin, yoksa başka bir şey mi daha uygun olur?
  - Acelesi yok. Bu adım kalsın mı, daha kolayıyla mı değiştirelim?
  quick_replies: [accept, alternative, change_topic]

share_success:
  lines:
  - Bunu duymak çok güzel. Sence farkı ne yarattı?
  - Çok sevindim. İyi gideni fark etmek de önemli. Senin yaptığın ne işe yaradı?
  - Güzel haber. Bundan yanına ne kalsın istersin?
  cases:
  - pattern: cok seviyorum|iyi ki|cok mutlu|sorun yok
    lines:
    - Bunu söyleyebilmek ne güzel. Onda en çok neyi seviyorsun?
  - pattern: nisanlan|evlendik|evleniyoruz|teklif|hamile
    lines:
    - Tebrikler! Bu büyük bir an. En çok neyi iple çekiyorsun?

success_cause:
  lines:
  - Bunu aklında tut. Ona da söyle; insan takdir edildiğini duyduğu şeyi tekrarlıyor.
  - Zor bir günde bunu hatırla. Birlikte neler yapabildiğinizi gösteriyor.
  quick_replies: [quiz, change_topic, goodbye]

next_options:
  lines:
  - Somut bir adım mı iyi gelir, konuyu açacak bir cümle mi?
  - Bunu yapabileceğin bir şeye çevirelim mi?
  - Buradan nasıl devam edelim?
  quick_replies: [advice, script, change_topic]

repetition:
  lines:
  - Cevabım değişmedi.
  - Elimdeki en iyi cevap hâlâ bu.
  - Ancak tekrar edebilirim.

results.none:
  lines:
  - Henüz bitirdiğin bir test yok, o yüzden elimde veri de yok. Bu bir dakika bile sürmez; sonra neyin öne çıktığını söylerim.
  - Okuyabileceğim bitmiş bir test yok. Bunu çöz, sonra bana yine sor.
  quick_replies: [opener_arguments, opener_growth]

results.first_trait:
  lines:
  - 'En belirgin eğilimin “{pole}”: bu konudaki {answer_count} cevabından {pole_count} tanesi o yönde.'
  - Şimdilik seni en iyi “{pole}” anlatıyor; bu konudaki {answer_count} cevabından {pole_count} tanesi öyle diyor.

results.second_trait:
  lines:
  - Ardından “{pole}” geliyor ({pole_count}/{answer_count}).
  - Öne çıkan bir diğeri “{pole}” ({pole_count}/{answer_count}).

results.mixed_traits:
  lines:
  - Cevapların henüz belirgin bir yöne kaymıyor; her durumu kendi içinde tartıyor gibisin.
  - Şimdilik duruma göre karar veriyorsun, tek bir eğilim öne çıkmıyor.

results.match_rate:
  lines:
  - Sen ve {partner}, son {question_count} sorudan {match_count} tanesine aynı cevabı verdiniz (%{percent}).
  - Birlikte çözdüğünüz son testlerde {partner} ile {question_count} sorudan {match_count} tanesinde buluştunuz (%{percent}).

results.guess_rate:
  lines:
  - '{partner} için yaptığın {question_count} tahminden {match_count} tanesi tuttu (%{percent}).'
  - '{partner} ne der diye tahmin ederken {question_count} sorudan {match_count} tanesini bildin (%{percent}).'

results.latest:
  lines:
  - Son sonucun burada.
  - En yenisi bu.

results.next_shared:
  lines:
  - Ayrıştığınız yerlere mi bakalım, anlaştığınız yerlere mi?
  - Tek tek cevaplar toplamdan daha çok şey söyler. Hangisini görmek istersin?
  quick_replies: [comparison, agreement, quiz]

results.next_solo:
  lines:
  - Bunlar not değil, tercih. Her yeni test resmi biraz daha netleştirir.
  - Bunların iyisi kötüsü yok. Bir sevgilinin senin hakkında bilmek isteyeceği şeyler.
  quick_replies: [quiz, opener_growth]

comparison.not_linked:
  lines:
  - Sevgilinle eşleşip birlikte bir test bitirdiğinizde cevaplarınızı karşılaştırabilirim. O zamana kadar kendi cevaplarının ne söylediğine bakabiliriz.
  - Bunun için iki kişi lazım. Sevgilini davet et, birlikte bir test bitirin, sonra bana yine sor.
  quick_replies: [results, quiz]

comparison.none:
  lines:
  - Henüz birlikte bitirdiğiniz bir çift testi yok; onun tek başına verdiği cevapları da hiç görmüyorum. Bunu çift olarak çözün, sonra karşılaştıralım.
  - Yalnızca ikinizin de kendi adına bitirdiği testleri karşılaştırabiliyorum. Bu iyi bir başlangıç olur.
  quick_replies: [results, next_quiz]

comparison.no_mismatch:
  lines:
  - Yani gösterecek bir fark henüz yok. Yeni bir konuda çıkabilir.
  - Şimdiye kadar tek bir fark yok. Bakalım bunda da öyle mi.
  quick_replies: [agreement, next_quiz]

comparison.no_match:
  lines:
  - Henüz ortak bir cevap yok, yani merak edecek çok şey var. Başka bir konuyu deneyin.
  quick_replies: [comparison, next_quiz]

comparison.mismatch:
  lines:
  - Konuşmaya değer bir fark şu.
  - Buna farklı bakmışsınız.
  - Şurada ayrı düşmüşsünüz.

comparison.match:
  lines:
  - “{question}” İkiniz de “{own_answer}” dediniz. Böyle ortak noktalar kolay gözden kaçar; dile getirmeye değer.
  - “{question}” Buna ikinizin cevabı da “{own_answer}” oldu. Pazarlık etmeniz gerekmeyen bir konu.
  quick_replies: [comparison, quiz]

quiz.for_topic:
  lines:
  - Bu test konuştuğumuz konuya yakın.
  - Bu da aynı konuya dokunuyor.

quiz.any:
  lines:
  - Bence sıradaki bu olsun.
  - Şu güzel bir seçenek.
  - Buna ne dersin?

quiz.linked:
  lines:
  - Çift olarak çözün, sonra bana nerelerde ayrıştığınızı sor.
  - Değişiklik istersen tahmin modunu seç; en iyi sohbet tutmayan tahminlerden çıkar.
  - Bitince seni şaşırtan tek bir cevabı seç ve nedenini sor.
  quick_replies: [next_quiz, results]

quiz.solo:
  lines:
  - İlk aklına geleni seç, sonra bana ne gösterdiğini sor.
  - Hangi kartlarda duraksadığına dikkat et. Konuşmaya değer olanlar onlar.
  quick_replies: [next_quiz, results]

citation.mismatch:
  lines:
  - Testlerinizden biri bunun nereden başladığını gösteriyor olabilir.
  - Buna yakın bir soruya farklı cevap vermiştiniz.

citation.match:
  lines:
  - Testlerinizde üzerine basabileceğiniz ortak bir zemin var.
  - Buna yakın bir konuda zaten anlaşıyor olmanız işe yarayabilir.

citation.own:
  lines:
  - Kendi cevaplarından biri de buna dokunuyor.
  - Bu konu testlerinden birinde karşına çıkmıştı.

answer.mismatch:
  lines:
  - “{question}” Sen “{own_answer}” dedin, {partner} ise “{partner_answer}” dedi.

answer.match:
  lines:
  - “{question}” İkiniz de “{own_answer}” dediniz.

answer.own:
  lines:
  - “{question}” Sen “{own_answer}” dedin.

answer.prediction:
  lines:
  - “{question}” Tahminin “{prediction}” oldu, {partner} “{partner_answer}” dedi.

card_title.solo:
  lines:
  - '{quiz} · Tek başına'

card_title.shared:
  lines:
  - '{quiz} · %{percent} aynı'

card_title.guess:
  lines:
  - '{quiz} · %{percent} doğru tahmin'

card_caption.mismatch:
  lines:
  - 'Ayrıştığınız konu: {subject}'

card_caption.match:
  lines:
  - 'Anlaştığınız konu: {subject}'

card_caption.own:
  lines:
  - '“{own_answer}” dediğin konu: {subject}'

card_caption.prediction:
  lines:
  - 'Tahmin ettiğin konu: {subject}'
