# In display order. rule_key is METRIC:THRESHOLD (twosay/badges/rules.py); icon is an Ionicons name.
- code: first_match
  rule_key: couple_sessions:1
  icon: heart
  color: rose
  name:
    en: First Match
    tr: İlk Eşleşme
  description:
    en: Finish your first couple quiz. Every good story starts somewhere.
    tr: İlk çift testinizi bitirin. Her güzel hikâye bir yerden başlar.

- code: telepathy
  rule_key: perfect_guesses:1
  icon: sparkles
  color: violet
  name:
    en: Telepathy
    tr: Telepati
  description:
    en: Guess all ten of your partner’s answers. No peeking needed.
    tr: Biriniz diğerinin on cevabını da bilsin. Kopyaya gerek yok.

- code: soulmate
  rule_key: best_match_percent:90
  icon: infinite
  color: blue
  name:
    en: Soulmate
    tr: Ruh İkizi
  description:
    en: Match on at least 90% of a couple quiz.
    tr: Bir çift testinde cevaplarınızın en az %90’ı aynı çıksın.

- code: author
  rule_key: custom_sessions:1
  icon: create
  color: green
  name:
    en: Author
    tr: Yazar
  description:
    en: Finish a quiz that one of you wrote. Some things only you would ask.
    tr: Birinizin yazdığı bir testi bitirin. Bazı sorular yalnızca sizin aklınıza gelir.

- code: hundred_days
  rule_key: days_together:100
  icon: ribbon
  color: amber
  name:
    en: 100 Days
    tr: 100 Gün
  description:
    en: Reach 100 days together. That’s a lot of good mornings.
    tr: Birlikte 100 günü doldurun. Dile kolay, yüz kere günaydın.

- code: on_fire
  rule_key: streak_days:7
  icon: flame
  color: coral
  name:
    en: On Fire
    tr: Alev Alev
  description:
    en: Play together seven days in a row.
    tr: Yedi gün üst üste birlikte oynayın.

- code: anniversary
  rule_key: anniversary:1
  icon: gift
  color: rose
  name:
    en: Anniversary
    tr: Yıl Dönümü
  description:
    en: Open Twosay on your anniversary. Then put the phone down and celebrate.
    tr: Yıl dönümünüzde Twosay’i açın. Sonra telefonu bırakıp kutlayın.

- code: explorers
  rule_key: categories_played:6
  icon: compass
  color: blue
  name:
    en: Explorers
    tr: Kâşifler
  description:
    en: Play six different topics together and see where they lead.
    tr: Birlikte altı farklı konuda oynayın, bakalım laf nereye varacak.

- code: linked
  rule_key: linked:1
  icon: link
  color: rose
  name:
    en: Plus One
    tr: Artık Biz
  description:
    en: Link with your partner. It takes two to Twosay.
    tr: Hesaplarınızı bağlayın. Bir elin nesi var, iki elin sesi var.

- code: say_cheese
  rule_key: photo_added:1
  icon: camera
  color: violet
  name:
    en: Say Cheese
    tr: Gülümseyin
  description:
    en: Add a photo of you two. The blurry one you both love counts.
    tr: İkinizin bir fotoğrafını ekleyin. O çok sevdiğiniz bulanık kare de olur.

- code: day_one
  rule_key: start_date_set:1
  icon: calendar
  color: green
  name:
    en: Day One
    tr: İlk Gün
  description:
    en: Set the date it all began, once you agree on it.
    tr: Her şeyin başladığı tarihi girin. Tabii önce hangi gün olduğunda anlaşın.

- code: high_five
  rule_key: couple_sessions:5
  icon: hand-left
  color: amber
  name:
    en: High Five
    tr: Çak Bir Beşlik
  description:
    en: Finish five couple quizzes, one for each finger.
    tr: Beş çift testi bitirin, her parmağa bir tane.

- code: regulars
  rule_key: couple_sessions:25
  icon: cafe
  color: coral
  name:
    en: Regulars
    tr: Müdavimler
  description:
    en: Finish 25 couple quizzes. Your usual table is ready.
    tr: 25 çift testi bitirin. Her zamanki masanız hazır.

- code: dream_team
  rule_key: couple_sessions:50
  icon: people
  color: blue
  name:
    en: Dream Team
    tr: Rüya Takım
  description:
    en: Finish 50 couple quizzes side by side.
    tr: Omuz omuza 50 çift testi bitirin.

- code: legends
  rule_key: couple_sessions:100
  icon: trophy
  color: amber
  name:
    en: Legends
    tr: Efsane İkili
  description:
    en: Finish 100 couple quizzes and still have things to ask.
    tr: 100 çift testi bitirin. Soracak şey yine de bitmez.

- code: two_peas
  rule_key: best_match_percent:100
  icon: leaf
  color: green
  name:
    en: Two Peas
    tr: Tencere Kapak
  description:
    en: Give the same answer to all ten questions of a couple quiz.
    tr: Bir çift testinde on sorunun onuna da aynı cevabı verin.

- code: opposites_attract
  rule_key: low_match_sessions:1
  icon: magnet
  color: coral
  name:
    en: Opposites Attract
    tr: Zıt Kutuplar
  description:
    en: "Match on 30% or less of a couple quiz. Dinner conversation: sorted."
    tr: Bir çift testinde en fazla %30 aynı cevabı verin. Akşamın sohbet konusu hazır.

- code: first_hunch
  rule_key: guess_sessions:1
  icon: bulb
  color: amber
  name:
    en: First Hunch
    tr: İçime Doğdu
  description:
    en: Finish your first guess quiz. Go with your gut.
    tr: İlk tahmin testinizi bitirin. İç sesinize güvenin.

- code: detectives
  rule_key: guess_sessions:10
  icon: search
  color: blue
  name:
    en: Detectives
    tr: Dedektifler
  description:
    en: Finish ten guess quizzes. The clues were there all along.
    tr: On tahmin testi bitirin. İpuçları hep gözünüzün önündeydi.

- code: fortune_tellers
  rule_key: guess_sessions:25
  icon: moon
  color: violet
  name:
    en: Fortune Tellers
    tr: Kahve Falı
  description:
    en: Finish 25 guess quizzes. Who needs a crystal ball?
    tr: 25 tahmin testi bitirin. Fincan kapatmaya gerek kalmadı.

- code: open_book
  rule_key: perfect_guesses:5
  icon: book
  color: green
  name:
    en: Open Book
    tr: Açık Kitap
  description:
    en: Score 100% in five guess quizzes between you.
    tr: Toplam beş tahmin testinde %100 yapın.

- code: same_wavelength
  rule_key: perfect_guessers:2
  icon: radio
  color: violet
  name:
    en: Same Wavelength
    tr: Aynı Frekans
  description:
    en: Each of you scores 100% in a guess quiz. Loud and clear, both ways.
    tr: İkiniz de birer tahmin testinde %100 yapın. Yayın iki yönde de net.

- code: storytellers
  rule_key: custom_sessions:10
  icon: library
  color: coral
  name:
    en: Storytellers
    tr: Bizim Kitaplık
  description:
    en: Finish ten quizzes of your own. That’s a whole shelf.
    tr: Kendi yazdığınız on testi bitirin. Koca bir raf eder.

- code: pen_pals
  rule_key: custom_authors:2
  icon: mail-open
  color: rose
  name:
    en: Pen Pals
    tr: Mektup Arkadaşı
  description:
    en: Each of you writes a quiz, and the other answers it.
    tr: İkiniz de birer test yazın ve birbirinizinkini cevaplayın.

- code: spark
  rule_key: streak_days:3
  icon: flash
  color: amber
  name:
    en: Spark
    tr: Kıvılcım
  description:
    en: Play together three days in a row. Something’s catching.
    tr: Üç gün üst üste birlikte oynayın. Her ateş böyle başlar.

- code: campfire
  rule_key: streak_days:30
  icon: bonfire
  color: coral
  name:
    en: Campfire
    tr: Kamp Ateşi
  description:
    en: Play together 30 days in a row. Pull up a blanket.
    tr: 30 gün üst üste birlikte oynayın. Battaniyeyi kapıp gelin.

- code: endless_summer
  rule_key: streak_days:100
  icon: sunny
  color: amber
  name:
    en: Endless Summer
    tr: Bitmeyen Yaz
  description:
    en: Play together 100 days in a row, rain or shine.
    tr: Yağmur çamur demeden 100 gün üst üste birlikte oynayın.

- code: full_deck
  rule_key: families_played:4
  icon: albums
  color: violet
  name:
    en: Full Deck
    tr: Kare As
  description:
    en: Play all four swipe quizzes together.
    tr: Dört kaydırma testinin hepsini birlikte oynayın.

- code: grand_tour
  rule_key: categories_played:12
  icon: earth
  color: green
  name:
    en: Grand Tour
    tr: Devriâlem
  description:
    en: Play all twelve topics together, from trust to money.
    tr: Güvenden paraya, on iki konunun hepsini birlikte oynayın.

- code: in_tune
  rule_key: matching_answers:100
  icon: musical-notes
  color: blue
  name:
    en: In Tune
    tr: Aynı Telden
  description:
    en: Collect 100 matching answers. They’re playing your song.
    tr: Toplam 100 aynı cevap biriktirin. Sizin şarkınız çalıyor.

- code: starry_sky
  rule_key: matching_answers:500
  icon: star
  color: violet
  name:
    en: Starry Sky
    tr: Yıldızı Barışık
  description:
    en: Collect 500 matching answers, enough to fill a night sky.
    tr: Toplam 500 aynı cevap biriktirin. Bir gökyüzünü doldurmaya yeter.

- code: heart_to_heart
  rule_key: discussed_mismatches:1
  icon: chatbubbles
  color: rose
  name:
    en: Heart to Heart
    tr: Baş Başa
  description:
    en: Talk over one answer you differed on.
    tr: Farklı cevap verdiğiniz bir soruyu oturup konuşun.

- code: all_ears
  rule_key: discussed_mismatches:10
  icon: ear
  color: green
  name:
    en: All Ears
    tr: Can Kulağı
  description:
    en: Talk over ten differences. Agreeing is optional.
    tr: On farkınızı konuşun. Aynı fikirde olmanız şart değil.

- code: night_owls
  rule_key: discussed_mismatches:50
  icon: cloudy-night
  color: blue
  name:
    en: Night Owls
    tr: Koyu Sohbet
  description:
    en: Talk over 50 differences. Is that the time already?
    tr: 50 farkınızı konuşun. Çaylar tazelensin.

- code: five_hundred_days
  rule_key: days_together:500
  icon: footsteps
  color: coral
  name:
    en: 500 Days
    tr: 500 Gün
  description:
    en: Reach 500 days together, one step at a time.
    tr: Adım adım, birlikte 500 günü doldurun.

- code: thousand_days
  rule_key: days_together:1000
  icon: diamond
  color: blue
  name:
    en: 1,000 Days
    tr: 1.000 Gün
  description:
    en: Reach 1,000 days together. One more night and it’s a fairy tale.
    tr: Birlikte 1.000 günü doldurun. Masal olmanıza bir gece kaldı.
