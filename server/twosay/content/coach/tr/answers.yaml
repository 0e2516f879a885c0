# Answers to questions and remarks that need no topic, keyed by dialogue act.

ask_what_if:
  lines:
  - O zaman da bir şey öğrenmiş olursun; tek deneme son söz değil. “Şimdi çözmemiz gerekmiyor, sadece bil istedim” de ve bir gün bekle. İnsanlar çoğu zaman sonradan, daha iyi karşılık veriyor.
  - Onun tepkisini yönetemezsin, ama nasıl başlayacağını seçebilirsin. Rahat bir an bul, tek bir konu aç, ortam sakinken de bırak.
  cases:
  - pattern: yanil|kuruyorsam|haksizsam
    lines:
    - Yanılıyor olabilirsin; o yüzden suçlamak yerine sormak daha iyi. Yalnızca ne fark ettiğini ve ne hissettiğini söyle. Açıklaması masum çıksa da bunlar doğru kalır.
  - pattern: \w+sun derse|savunma|yanlis anla|sucla|inkar|alinir|ustune alin
    lines:
    - Savunmaya geçen kişi genelde bir suçlama duymuştur. Ayrıntıları tartışma. “Seni suçlamıyorum, bunu birlikte çözelim istiyorum” de, sonra onun tarafından nasıl göründüğünü sor.
    - Söylediklerinde doğru olan küçük bir kısmı kabul et; bu gardını indirir. Sonra aynı sakinlikle tek isteğine dön.
  - pattern: kizar|sinirlen|bagir|kavga|tartis|ofkelen|patla
    lines:
    - 'Erken dur: “Kavga etmek istemiyorum, yarım saat sonra devam edelim.” Sonra gerçekten dön. Öfkesi seni korkutuyorsa bu konuşmayı yapma ve bana söyle; o durumda başka bir destek gerekir.'
    - Sesini alçalt, yavaşla. Gerilim yine de artıyorsa o gün için bırak. Bağırırken hiçbir şeyde anlaşılmıyor.
  - pattern: susar|kuser|trip|cevap verme|dinleme|konusma|kacar|gider|kapan
    lines:
    - Üstüne gitme. Susmak çoğu zaman umursamamak değil, dolmak demek. “Şimdi cevap vermen gerekmiyor, yarın konuşalım mı?” de. Yürürken yan yana konuşmak, yüz yüze oturmaktan kolay olabilir.
    - Kapıyı açık bırak ve bir zaman öner. Bazı insanlar yazarak daha rahat anlatır; kısa bir mesaj işe yarayabilir.
  - pattern: birakirsa|ayrilirsa|terk ederse|kaybedersem|bosa
    lines:
    - Asıl korku bu ve olmaz diye söz veremem. Ama susarak kurtulacak bir ilişkiyi dürüst bir konuşma nadiren bitirir. Söze korkunla da başlayabilirsin, “Seni kaybetmek istemediğim için bunu söylemeye korkuyorum” gibi.
  - pattern: hayir der|redded|isteme|kabul etme
    lines:
    - Hayır duymak acıtır ama tahmin yürütmekten daha nettir. “Dürüst olduğun için sağ ol” deyip orada bırakabilir, ne yapacağına da sızısı geçince karar verebilirsin.
    - Bunu dürüst bir cevap olarak al, hemen pazarlığa girme. Senin için önemli olanı yine de söylemiş olursun.
  - pattern: dalga|guler|ciddiye|umursama|abart|gecistir
    lines:
    - 'Sakin kal ve bir kez daha söyle: “Sana küçük gelebilir ama benim için önemli.” Ciddiye alması için seninle aynı şeyi hissetmesi gerekmiyor.'
  - pattern: aglar|uzul|kiril
    lines:
    - Ağlaması kötü bir şey yaptığını göstermez. Yanında kal, biraz bekle, ama sözünü geri alma. Hem teselli edip hem de söylediğinin arkasında durabilirsin.
  - pattern: donar|heyecan|unutur|soyleyeme|yapama
    lines:
    - 'Aynen bunu söyle: “Bunu konuşurken heyecanlanıyorum, biraz sabret.” İlk cümleni telefonuna yazıp bakman da serbest.'
  quick_replies: [accept, next_script, goodbye]

ask_verdict:
  lines:
  - 'Tek tarafı dinledim, o yüzden benim hükmüm pek değerli olmaz. Daha iyi bir ölçü var: yakın bir arkadaşın aynısını anlatsa ona ne diyeceğini düşün.'
  - Karar senin, ama düşünmene yardım edebilirim. İki seçeneğin de bir ay sonrasını hayal et ve hangisinde içinin rahatladığına bak.
  cases:
  - pattern: oyal|bosuna mi
    lines:
    - Niyetini buradan bilemem. Ama açıkça sorduğunda gerçek bir cevap mı geliyor, yine “bakarız” mı, onu görebilirsin. Ne kadar bekleyeceğine de sen karar verirsin.
  - pattern: sorun bende mi|begenm?iyor mu
    lines:
    - Sebebi kendinde araman çok doğal, ama birindeki değişim çoğu zaman onun kendi içinde olanlarla ilgilidir. Bunu ancak o söyleyebilir; yumuşak bir dille sormaya da hakkın var.
  - pattern: gececek|gecer|duzel|ne kadar surer
    lines:
    - Tarih veremem ama bugünkü his çoğu zaman kalıcı olmuyor. İnişli çıkışlı hafifler; kötü bir gün başa döndüğün anlamına gelmez.
    - Çoğu insanda yavaş yavaş geçiyor. İlk işaret genelde, bir saattir bunu düşünmediğini fark etmek olur.
  - pattern: (telefon|mesaj)\w+ (bak|karistir|oku|kontrol)|takip et
    lines:
    - Ben olsam bakmazdım. Bir şey bulamamak şüpheyi nadiren bitirir, üstelik senin de bir sırrın olur. Açıkça sormak daha zor ama daha çok şey söyler.
  - pattern: hakli|haksiz|suc|hata
    lines:
    - Hikâyenin tek tarafıyla kazanan ilan edemem. Genelde ikiniz de makul bir şeyi koruyorsunuzdur; duygularının sayılması için haklı çıkman da gerekmiyor.
    - Suç nadiren düzgünce ikiye bölünür. Hangi kısmı değiştirmenin senin elinde olduğunu bilmek daha çok işe yarar.
  - pattern: biraksam|ayril|bosan|bitir|bitti|yurur|dogru kisi|devam
    lines:
    - 'Bu karar sende kalmalı ve bugün vermen gerekmiyor. En kötü güne değil, genel gidişe bak: saygı görüp görmediğine, konuşunca bir şeylerin değişip değişmediğine.'
    - Kal ya da git diyemem. Geçen yılın aynısı bir yılı daha seçip seçmeyeceğini düşünmek yardımcı olabilir.
  - pattern: seviyor|hoslan|doner|ozl
    lines:
    - Onun kalbini göremem, söylesem tahmin olur. Birinin haftalar boyunca ne yaptığı, tek bir mesajından ya da ruh hâlinden daha çok şey anlatır.
  - pattern: aldat|yalan|sakl
    lines:
    - Bunu buradan bilemem, yanlış bir tahmin de gerçekten zarar verir. Gördüklerinle korktuklarını birbirinden ayrı tut.
  - pattern: yaz|mesaj at|ara(sam|yayim|mali)|acil|soyle|ilk adim
    lines:
    - Cevap ne olursa olsun “iyi ki yaptım” diyeceksen bu iyi bir işaret. Daha çok bir kaygıyı susturmak içinse bir gece bekle.
  - pattern: affe|sans|baris
    lines:
    - Bunu kimseye belli bir tarihe kadar borçlu değilsin. Olanı sahiplendiğini ve sen zorlamadan farklı davrandığını görünce karar vermek kolaylaşır.
  quick_replies: [advice, listen]

ask_explanation:
  lines:
  - Ben ancak genel eğilimleri söyleyebilirim, asıl neden kişiye özel. Her seferinde hemen öncesinde ne olduğuna bak; en iyi ipucu genelde orada.
  - Söylediklerimin ötesi tahmin olur. Yorgunluk, stres ve ailede öğrenilenler çoğu zaman işin içinde.

ask_normality:
  lines:
  - Aynı şeyi yaşayan çok insan var. Ama yaygın olsun olmasın, seni rahatsız etmeye devam ediyorsa ciddiye almak için bu yeter.
  - Buna takılman mantıksız değil. Önemli olan ikinize iyi gelip gelmediği.

ask_clarification:
  lines:
  - Kusura bakma, iyi anlatamadım. Benim cümlemi boş ver; en son ne zaman ne olduğunu anlat, oradan gidelim.
  - Daha basit sorayım. Haftaya tek bir şey farklı olabilse neyi seçerdin?
  quick_replies: [advice, change_topic]

ask_ideas:
  lines:
  - 'Üç kolay fikir: ikinizin de hiç yapmadığı bir yemeği pişirin, bilmediğiniz bir semtte yürüyün ya da ilk buluşmanızı tekrarlayın. Birlikte yeni bir şey yapmak, ne harcadığınızdan daha önemli.'
  - Sırayla, küçük bir bütçeyle iki saatlik sürpriz planlayın. Ya da sahafta birbirinize kitap seçip ilk bölümleri çay içerken okuyun.
  - İşten önce dışarıda kahvaltı, telefonsuz bir gün batımı ya da birbirinize bir şey öğrettiğiniz bir akşam deneyin.
  cases:
  - pattern: hediye|dogum gunu|ne al
    lines:
    - Son bir ayda istediğini söylediği ya da yakındığı bir şeyi hatırla. Dinlediğini gösteren hediye, pahalı olandan değerlidir. Yanına belli bir anınızı anlatan bir not ekle.
    - 'Eşya yerine zaman hediye et: bir bilet, baştan sona senin planladığın bir gün ya da arkasına birer satır yazdığın on fotoğraf.'
  - pattern: soru|ne konus|sohbet
    lines:
    - 'Bu akşam birini dene: Kendini bana en son ne zaman çok yakın hissettin? Aklında olup da sormadığım ne var? Bu yıl birlikte ne yapalım isterdin?'
    - 'Şunları sor: On yaşındayken aşkı nasıl bir şey sanırdın? Yaptığım hangi küçük şeyi özlerdin? İçten içe neyinle gurur duyuyorsun?'
  quick_replies: [quiz, change_topic]

ask_definition:
  lines:
  - Bunun için iyi bir tanımım yok. Ne yaşadığını anlatırsan oradan ilerleyebiliriz.
  cases:
  - pattern: (sevgi|ask) dil
    lines:
    - 'İnsanların sevgiyi farklı biçimlerde fark ettiği fikri: söz, zaman, yardım, hediye ya da dokunma. Bilimsel bir ölçü değil, sohbet başlatıcı gibi düşün. Birbirinize “Sevildiğini en son ne zaman hissettin?” diye sorun.'
  - pattern: baglanma|kacingan
    lines:
    - Bağlanma stili, yakınlık belirsizleşince ne yapmaya yatkın olduğunu anlatır. Kimi güvence arar, kimi geri çekilir, kimi sakin kalır. Bunlar teşhis değil alışkanlıktır ve değişebilir.
  - pattern: gaslight|manipulasyon
    lines:
    - Gaslighting, kişi kendi hafızasından şüphe edene kadar olanları sürekli inkâr etmektir. Bir tartışmayı farklı hatırlamak bu değildir. Konuşmalardan sık sık aklından şüphe ederek çıkıyorsan not tut ve güvendiğin birine anlat.
  - pattern: red flag|toksik|kirmizi bayrak
    lines:
    - 'Ciddi işaretler korku, kontrol ve aşağılamadır: güvende kalmak için sözünü tartmak, insanlardan ya da paradan koparılmak, sürekli küçümsenmek. Farklı huylar ve arada bir kötü tartışma bu sınıfa girmez.'
  - pattern: love ?bomb
    lines:
    - 'Love bombing, en başta gelen ve bağlanma baskısı taşıyan aşırı ilgidir. Basit bir ölçüsü var: yavaşlamayı iste. Gerçek heves bunu anlayışla karşılar.'
  - pattern: sinir
    lines:
    - Sınır, onun ne yapacağını değil senin ne yapacağını söyler. “Bağırırsan çıkarım, sonra konuşuruz” bir sınırdır. “Arkadaşlarınla görüşemezsin” ise yasaktır.
  quick_replies: [quiz, change_topic]

ask_identity:
  lines:
  - Ben Twosay’in otomatik koçuyum; insan ya da terapist değilim. Cevaplarımı hazır rehber metinlerden ve test sonuçlarından oluşturuyorum. Bir konuyu düşünmene, küçük bir adım seçmene ya da doğru cümleyi bulmana yardım edebilirim.
  - Bir yazılımım, yani seni yanlış anlayabilirim; öyle olursa söyle. En çok gündelik ilişki düğümlerinde ve test sonuçlarını yorumlamada işe yararım.
  cases:
  - pattern: hatirl
    lines:
    - Konuştuğumuz konuyu, planladığın adımı ve son on test sonucunu biliyorum. Her ayrıntıyı tutamam; hatırlatmaktan çekinme.
  quick_replies: [results, opener_arguments, opener_growth]

ask_privacy:
  lines:
  - Sevgilin bu konuşmayı Twosay’de göremez; ben de aranızda hiçbir yönde laf taşımam. Sen sohbeti silene kadar hesabında saklanır. Ama kilidi açık telefonunu eline alan biri okuyabilir.
  - Buraya yazdıkların sevgiline gösterilmez; ben de onun sohbetlerini ya da tek başına verdiği cevapları bilmem. İstediğin an sohbeti silebilirsin.
  cases:
  - pattern: tek basina|solo|yalniz|kendi basina
    lines:
    - Sevgilinin tek başına verdiği cevapları göremiyorum; o da seninkileri göremez. Merak ediyorsan o testi çift olarak çözün ya da doğrudan sor.

complain:
  lines:
  - Özür dilerim, ihtiyacını kaçırdım. Otomatik bir koçum ve yanılabiliyorum. Asıl meseleyi tek cümleyle yaz ya da en çok işine yarayacak olanı seç.
  - Konu bu kadar önemliyken bu can sıkıcı, haklısın. Başka türlü deneyelim. Şu an en çok ne işine yarar?
  cases:
  - pattern: soru sor|sorup
    lines:
    - Haklısın. Şimdilik soru yok. Ne istediğini seç, doğrudan oraya geçeyim.
  quick_replies: [advice, script, listen, change_topic]

ask_professional_advice:
  lines:
  - Aynı sorun dönüp duruyorsa ya da uykunu, işini, sağlığını etkiliyorsa bir uzmana gitmeye değer. Kriz olması gerekmez, tek başına da gidebilirsin. Aile hekimin seni yönlendirebilir.
  - Bunu bir uzman gibi değerlendiremem, ama aklına gelmiş olması bir görüşme için yeterli neden. Eğitimini sor; içine sinmezse başkasını denemekten çekinme.
  cases:
  - pattern: avukat|yasal|velayet|nafaka|mahkeme|dava|hak
    lines:
    - Hukuki tavsiye veremem; kurallar yaşadığın yere göre değişir. Bir aile hukuku avukatı ya da baronun adli yardım bürosu durumunu netleştirir. Gitmeden en önemli üç sorunu yaz. Ben işin duygusal tarafında yardımcı olabilirim.
  - pattern: ilac|antidepresan|hap|doz|hamile
    lines:
    - Bu, doktora ya da eczacıya sorulacak bir şey; lütfen onlara danışmadan ilaca başlama, ilacı bırakma. Ben bunu sevgilinle nasıl konuşacağın konusunda yardımcı olabilirim.
  - pattern: narsis|bipolar|psikopat|borderline|teshis|depresyon
    lines:
    - Kimseye teşhis koyamam; bunu ancak kişiyi gören bir uzman yapabilir. Ama bir şeyi ciddiye almak için adını koyman gerekmiyor. Sana bunu düşündüren ne oldu?
  quick_replies: [advice, change_topic]

off_topic:
  lines:
  - Bu benim alanımın dışında. Ben ilişkilerden ve test sonuçlarından anlıyorum. O konularda yardım edebileceğim bir şey var mı?
  - O konuda işine yaramam. Tek bildiğim ilişkiler.
  cases:
  - pattern: fikra|saka|espri
    lines:
    - Aşk, iki kişinin elli yıl boyunca birbirine “Akşam ne yiyelim?” diye sormasıdır. Bütün repertuvarım bu. Testler daha eğlenceli.
  quick_replies: [results, quiz, opener_growth]

unintelligible:
  lines:
  - Bunu anlayamadım. Birkaç kelimeyle daha anlatır mısın?
  - Ne demek istediğini çıkaramadım. Türkçe ve İngilizce anlıyorum; sade bir cümle en iyisi.
