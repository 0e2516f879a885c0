# After a disclosure of abuse, these replace the phrases with the same key. None of them suggests approaching the partner.

greeting:
  lines:
  - Merhaba, iyi ki geldin. Nasıl gidiyor, rahatça yazabileceğin bir yerde misin?
  - Tekrar merhaba. Bugün nasılsın?
  quick_replies: [listen, advice]

goodbye:
  lines:
  - Kendine iyi bak. Numaralar yukarıdaki “Yardım al” bölümünde internetsiz de duruyor. Biri görebilecekse bu sohbeti silebilirsin.

thanks:
  lines:
  - Rica ederim. Bunu anlatmak cesaret ister; güvende hissetmeyi hak ediyorsun.
  - İyi ki anlattın. İstediğin zaman yine konuşabiliriz.
  quick_replies: [advice, goodbye]

affirm.topic:
  lines:
  - Peki. Anlatmaya devam etmek mi istersin, yalnızca senin için bir adım düşünmek mi?
  - Tamam. Senin hızında gidelim.
  quick_replies: [listen, advice]

step_question:
  lines:
  - Yalnızca güvenliyse; bunu en iyi sen bilirsin. Mümkün görünüyor mu?
  - Bunu fark edilmeden yapabilir misin?
  quick_replies: [accept, alternative]

step_scheduled:
  lines:
  - Yalnız olduğun bir zamanı seç, riskli gelirse de vazgeç. Bir dahaki sefere nasıl olduğunu soracağım.
  - Güzel. Güvenliğin plandan önce gelir; gerekirse değiştir.
  quick_replies: [listen, goodbye]

steps_exhausted:
  lines:
  - Önerebileceğim adımlar bunlar. Şiddet destek hattı sana özel bir plan yapabilir; numarası yukarıdaki “Yardım al” bölümünde.
  quick_replies: [listen]

scripts_exhausted:
  lines:
  - Ona söylemen için cümle vermeyeceğim. Hiçbir söz şiddeti durdurmaz, yüzleşmek de tehlikeli olabilir. Bir arkadaşına ya da destek hattına, evde seni korkutan bir şeyler olduğunu söylemen yeter.
  - Bunu söyleyeceğin en güvenli kişi ilişkinin dışındaki biri. Destek hattını aramak için kanıta da doğru kelimelere de ihtiyacın yok.
  quick_replies: [advice, listen]

next_options:
  lines:
  - Yalnızca senin için bir adım düşünelim mi?
  - İyi geliyorsa konuşmaya devam edebiliriz.
  quick_replies: [advice, listen]

ask_what_if:
  lines:
  - Tepkisinden korkuyorsan o korkuya güven. Planlarını söyleme, onu sınama. Destek hattı tam da bunu seninle düşünebilir; tehlike anında acil numarayı ara.
  - 'Ummak yerine hazırlıklı ol: hangi kapıdan çıkacağını, nereye gideceğini, kimi arayacağını bil.'
  quick_replies: [advice, listen]

ask_verdict:
  lines:
  - Öncesinde ne olmuş olursa olsun bu senin suçun değil. Gidip gitmemek ve zamanı senin kararın. Ayrılık en riskli dönem olabilir; önce bir destek hattıyla planla.
  - Abartmıyorsun, buna sen yol açmadın. Hiçbir karar vermeden de destek alabilirsin.

ask_professional_advice:
  lines:
  - 'İlk aranacak yer bir şiddet destek hattı; seni hukuki ve tıbbi desteğe yönlendirebilir. Uzmana tek başına git: biri diğerinden korkuyorsa çift terapisi önerilmez.'
  quick_replies: [advice, listen]

share_success:
  lines:
  - Biraz rahatlamana sevindim. Sakin dönemler de döngünün parçası olabilir, o yüzden desteğini bırakma. Sana en çok ne iyi geldi?

success_cause:
  lines:
  - Buna ve yanında olan insanlara tutun.
  quick_replies: [advice, goodbye]

complain:
  lines:
  - Özür dilerim. Bu konu otomatik bir koçtan fazlasını hak ediyor; destek hattındaki biri daha iyi yardım eder. Ben yine de dinleyebilir ya da güvenliğin için bir adım önerebilirim.
  quick_replies: [advice, listen]

quiz.linked:
  lines:
  - Tek başına çözebilirsin. Sevgilin o cevapları hiç görmez.
  quick_replies: [results]

comparison.match:
  lines:
  - “{question}” İkiniz de “{own_answer}” dediniz. Bir test ilişkinin güvenli olup olmadığını gösteremez; puana değil yaşadığına güven.
  quick_replies: [results]
