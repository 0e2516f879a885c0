# Titles and sentences for every quiz. Each key lists interchangeable variants.

# Lists and headlines
conjunction:
- en: and
  tr: ve
headline_one_trait:
- en: You {first}
  tr: '{first}'
headline_two_traits:
- en: You {first}, and {second}
  tr: '{first}, {second}'
headline_mixed:
- en: You take it case by case
  tr: Her durumu ayrı tartıyorsun
- en: For you, the details decide
  tr: Senin için ayrıntılar belirleyici

# The user's own answers
title_traits:
- en: What stands out
  tr: Öne çıkanlar
title_accepted:
- en: What you accept
  tr: Kabul ettiklerin
title_limits:
- en: Where you set limits
  tr: Sınır çizdiğin yerler
title_suggestion:
- en: Something to try
  tr: Denemeye değer
trait_one_exception:
- en: 'One card went the other way: you chose “{label}” for {subjects}.'
  tr: 'Bir kartta ise öbür tarafa kaydın: {subjects} için “{label}” dedin.'
- en: The exception was your “{label}” for {subjects}.
  tr: Tek istisna, {subjects} için verdiğin “{label}” cevabıydı.
trait_exceptions:
- en: You leaned the other way on {subjects}.
  tr: 'Şu kartlarda ise öbür tarafa kaydın: {subjects}.'
trait_single_answer:
- en: Some of this rests on a single answer, so take it as a hint.
  tr: Bunların bir kısmı tek bir cevaba dayanıyor; şimdilik ipucu say.
suggestion_mixed:
- en: Pick the card you hesitated over longest, and tell your partner which detail would have changed your answer.
  tr: En çok duraksadığın kartı seç ve hangi ayrıntının cevabını değiştireceğini sevgiline anlat.
choice_once:
- en: That was your only “{label}”.
  tr: “{label}” dediğin tek kart buydu.
choice_always:
- en: In fact, every card got the same answer from you.
  tr: Hatta bütün kartlara aynı cevabı verdin.
choice_majority:
- en: “{label}” was your answer on {count} of the {total} cards.
  tr: Toplamda {total} karttan {count} tanesine “{label}” dedin.
choice_theme_all:
- en: Every time you chose “{label}”, the card was about {topic}.
  tr: '“{label}” dediğin her kartın konusu aynıydı: {topic}.'
choice_theme_most:
- en: Of the {total} times you chose “{label}”, {count} were about {topic}.
  tr: '“{label}” dediğin {total} karttan {count} tanesinin konusu aynıydı: {topic}.'

# Before the partner has finished
title_pending:
- en: Still to come
  tr: Devamı yolda
pending_comparison:
- en: Once your partner has answered, you will see here what you share and where you differ.
  tr: Sevgilin de cevaplayınca nerede buluştuğunuzu, nerede ayrıştığınızı burada göreceksin.
pending_guesser:
- en: Once your partner has answered, you will see here what you called and what you didn’t see coming.
  tr: Sevgilin cevaplayınca neleri bildiğini, nelerin sürpriz olduğunu burada göreceksin.
pending_guessed:
- en: Once your partner has finished guessing, you will see here how well they read you.
  tr: Sevgilin tahminlerini bitirince seni ne kadar iyi okuduğunu burada göreceksin.

# Couple and daily sessions
title_matches:
- en: What you share
  tr: Buluştuğunuz yerler
title_mismatches:
- en: Behind your differences
  tr: Farklarınızın ardında
matches_all:
- en: 'You gave the same answer on every card. Compare your reasons: they may still surprise you.'
  tr: Her kartta aynı cevabı verdiniz. Bir de nedenlerinizi karşılaştırın; sürpriz oradan çıkabilir.
matches_choice_b:
- en: You both chose “{label}” for {subjects}.
  tr: '{subjects} için ikiniz de “{label}” dediniz.'
matches_choice_a:
- en: '{subjects} got “{label}” from both of you.'
  tr: '{subjects} ikinizden de “{label}” cevabını aldı.'
matches_theme:
- en: On {topic}, you agreed every time.
  tr: '{topic} konusunda her kartta hemfikirdiniz.'
mismatches_all:
- en: You answered every card differently, so there is plenty to discover.
  tr: Her karta farklı cevap verdiniz; yani keşfedecek çok şey var.
mismatches_listed:
- en: You differed on {subjects}.
  tr: '{subjects} için farklı cevaplar verdiniz.'
mismatches_sampled:
- en: You differed on {total} cards, including {subjects}.
  tr: '{subjects} dâhil {total} kartta ayrıştınız.'
mismatches_theme_all:
- en: 'It all comes down to one theme: {topic}.'
  tr: 'Hepsi aynı konuya çıkıyor: {topic}.'
mismatches_theme_some:
- en: 'One theme links {count} of them: {topic}.'
  tr: 'Bunlardan {count} tanesi aynı konuya çıkıyor: {topic}.'
mismatches_poles:
- en: On those, you were nearer “{pole}” and your partner nearer “{opposite_pole}”.
  tr: O kartlarda sen “{pole}”, sevgilin ise “{opposite_pole}” tarafına yakındı.
mismatches_same_choice:
- en: Each time, you chose “{label}” and your partner “{opposite_label}”.
  tr: Her seferinde sen “{label}” dedin, sevgilin “{opposite_label}” dedi.
mismatches_scattered:
- en: They touch on different themes, so take them one at a time.
  tr: Her biri başka bir konuya dokunuyor; teker teker konuşabilirsiniz.
mismatches_closing:
- en: Neither of you is wrong. Start by asking what the other was picturing.
  tr: Burada yanlış cevap yok. Önce birbirinize gözünüzde neyin canlandığını sorun.
- en: You don’t have to agree. Knowing the reason is often enough.
  tr: Aynı fikirde olmanız şart değil. Çoğu zaman nedenini bilmek yeter.
- en: There is usually a story behind an answer. Ask for it before you explain yours.
  tr: Her cevabın ardında genelde bir hikâye vardır. Kendininkini anlatmadan önce onunkini dinle.

# The guesser
headline_guesses_pending:
- en: Your guesses are in
  tr: Tahminlerin hazır
headline_guesses_all:
- en: You read your partner like a favourite book
  tr: Sevgilini avucunun içi gibi biliyorsun
headline_guesses_most:
- en: You know your partner well, with room for a surprise
  tr: Sevgilini iyi tanıyorsun ama sürprize de yer var
headline_guesses_some:
- en: Part familiar, part still to discover
  tr: Biraz tanıdık, biraz keşfedilmeyi bekliyor
headline_guesses_few:
- en: Your partner is full of surprises
  tr: Sevgilin sürprizlerle dolu
title_predicted:
- en: Where you expect “{label}”
  tr: “{label}” beklediklerin
title_correct_guesses:
- en: What you predicted well
  tr: Doğru bildiklerin
title_wrong_guesses:
- en: What surprised you
  tr: Seni şaşırtanlar
predicted_choice:
- en: You think your partner will say so about {subjects}.
  tr: '{subjects} için sevgilinden bu cevabı bekliyorsun.'
- en: That is your guess for {subjects}.
  tr: '{subjects} için tahminin bu yönde.'
correct_guesses:
- en: You got {count} of {total} right, and knew how your partner would feel about {subjects}.
  tr: '{total} tahminden {count} tanesi tuttu. Sevgilinin {subjects} için ne diyeceğini bildin.'
correct_guesses_theme:
- en: On {topic}, you didn’t miss once.
  tr: '{topic} konusunda hiç yanılmadın.'
wrong_guesses_none:
- en: Nothing, this time. Try a quiz on something you two have never talked about.
  tr: Bu kez hiçbir şey. Bir de hiç konuşmadığınız bir konudaki testi deneyin.
wrong_guesses_choice_a:
- en: You didn’t expect “{opposite_label}” for {subjects}.
  tr: '{subjects} için “{opposite_label}” cevabını beklemiyordun.'
wrong_guesses_choice_b:
- en: Your partner surprised you with “{opposite_label}” for {subjects}.
  tr: Sevgilin, {subjects} için “{opposite_label}” diyerek seni şaşırttı.
wrong_guesses_pole:
- en: On {topic}, your partner is nearer “{opposite_pole}” than you thought.
  tr: '{topic} konusunda sevgilin, “{opposite_pole}” tarafına sandığından daha yakın.'
wrong_guesses_closing:
- en: Every miss is something you know about them now.
  tr: Tutmayan her tahmin, onun hakkında öğrendiğin yeni bir şey.
- en: A miss is a good excuse to ask why.
  tr: Tutmayan tahmin, nedenini sormak için güzel bir bahane.
answer_guess_pending:
- en: This is what you think your partner would say.
  tr: Sevgilinin böyle diyeceğini düşünüyorsun.
answer_guess_correct:
- en: You called it.
  tr: Bildin.
- en: That is just what your partner chose.
  tr: Sevgilin de tam bunu seçti.
- en: You read this one right.
  tr: Bu tahminin tuttu.
answer_guess_wrong:
- en: 'Your partner actually chose “{opposite_label}”. Ask them: {discussion_prompt}'
  tr: 'Sevgilin aslında “{opposite_label}” dedi. Ona sor: {discussion_prompt}'

# The partner whose answers were guessed
title_guessed_correctly:
- en: Where your partner read you well
  tr: Sevgilinin seni bildiği yerler
title_guessed_wrongly:
- en: Where you surprised your partner
  tr: Sevgilini şaşırttığın yerler
guessed_correctly:
- en: Your partner predicted {count} of your {total} answers, and knew how you would feel about {subjects}.
  tr: Sevgilin {total} cevabından {count} tanesini bildi; {subjects} için ne diyeceğini doğru tahmin etti.
guessed_wrongly:
- en: Your partner expected a different answer on {subjects}.
  tr: Sevgilin, {subjects} için senden başka bir cevap bekliyordu.
guessed_wrongly_pole:
- en: On {topic}, you are nearer “{pole}” than they thought.
  tr: '{topic} konusunda “{pole}” tarafına onun sandığından daha yakınsın.'
guessed_wrongly_closing:
- en: Tell them what was behind your choice.
  tr: Neden öyle seçtiğini ona anlat.
- en: That is a side of you they get to meet now.
  tr: Böylece bir yanını daha tanımış oldu.

# Custom quizzes
headline_custom_pending:
- en: Your answers are in
  tr: Cevapların hazır
headline_custom_all:
- en: Two people, one set of answers
  tr: İki kişi, aynı cevaplar
headline_custom_most:
- en: You mostly see it the same way
  tr: Çoğunlukla aynı pencereden bakıyorsunuz
headline_custom_some:
- en: Some common ground, some news
  tr: Biraz ortak nokta, biraz sürpriz
headline_custom_few:
- en: These questions found plenty to talk about
  tr: Bu sorulardan konuşacak çok şey çıktı
title_custom_mismatches:
- en: Where you differ
  tr: Ayrıştığınız yerler
custom_matches:
- en: 'You gave the same answer to {count} of the {total} questions. You both chose “{label}” here: “{question}”'
  tr: '{total} sorudan {count} tanesine aynı cevabı verdiniz. Şu soruda ikiniz de “{label}” dediniz: “{question}”'
custom_mismatches:
- en: 'You answered {count} of the {total} questions differently. A good place to start talking: “{question}”'
  tr: '{total} sorudan {count} tanesine farklı cevap verdiniz. Konuşmaya şuradan başlayabilirsiniz: “{question}”'
custom_all_matched:
- en: Compare your reasons, which may still surprise you. Then see who can write a harder quiz.
  tr: Bir de nedenlerinizi karşılaştırın; sürpriz oradan çıkabilir. Sonra bakalım hanginiz daha zor bir test yazacak.
answer_custom_pending:
- en: This is your answer.
  tr: Senin cevabın bu.
answer_custom_match:
- en: Your partner chose the same.
  tr: Sevgilin de aynısını seçti.
- en: You agree on this one.
  tr: Bunda hemfikirsiniz.
answer_custom_mismatch:
- en: Your partner chose “{opposite_label}”.
  tr: Sevgilin “{opposite_label}” dedi.
