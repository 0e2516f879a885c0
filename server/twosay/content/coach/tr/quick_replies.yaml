# Quick replies that phrases offer, by key.
opener_arguments:
  text: Hep aynı kavgayı ediyoruz
  topic_id: frequent_arguments
opener_distance:
  text: Birbirimizden uzaklaştık
  topic_id: emotional_distance
opener_jealousy:
  text: Kıskançlık aramıza giriyor
  topic_id: jealousy
opener_growth:
  text: İyiyiz, daha da yakınlaşmak istiyorum
  topic_id: healthy_relationship
results:
  text: Sonuçlarım ne diyor?
  act: ask_results
comparison:
  text: Nerelerde ayrışıyoruz?
  act: ask_comparison
agreement:
  text: Nerelerde anlaşıyoruz?
  act: ask_agreement
quiz:
  text: Bir test öner
  act: ask_quiz_recommendation
next_quiz:
  text: Başka bir test
  act: ask_quiz_recommendation
advice:
  text: Ne yapabilirim?
  act: ask_advice
script:
  text: Nasıl söylerim?
  act: ask_script
next_script:
  text: Başka nasıl söylenir?
  act: ask_script
what_if:
  text: Ya savunmaya geçerse?
  act: ask_what_if
alternative:
  text: Başka bir fikir
  act: ask_alternative
accept:
  text: Deneyeceğim
  act: affirm
tried:
  text: Bunu denedim
  act: already_tried
listen:
  text: Sadece içimi dökmek istiyorum
  act: request_listening
other_topic:
  text: Başka bir şey
  act: elaborate
change_topic:
  text: Başka bir şey konuşalım
  act: change_topic
goodbye:
  text: Şimdilik bu kadar
  act: goodbye
today:
  text: Bugün
  act: elaborate
this_week:
  text: Bu hafta
  act: elaborate
review_step:
  text: Son adımımı konuşalım
  act: review_step
went_well:
  text: İyi geçti
  act: share_success
went_badly:
  text: İşe yaramadı
  act: already_tried
not_yet:
  text: Henüz değil
  act: deny
answer_yes:
  text: Evet
  act: affirm
answer_no:
  text: Hayır, öyle bir şey yok
  act: deny
safe:
  text: Şu an güvendeyim
  act: confirm_safety
unsafe:
  text: Güvende değilim
  act: report_danger
others_safe:
  text: Şimdilik güvende
  act: confirm_safety
others_unsafe:
  text: Biri tehlikede
  act: report_danger
past_abuse:
  text: Geçmişte kalan biriydi
  act: report_past_abuse
misread:
  text: Onu demek istemedim
  act: correct_topic
