# Trait axes. Neither pole is better; each pole name must fit at one end of a slider.
- tag: privacy
  name:
    en: Privacy
    tr: Mahremiyet
  low_pole:
    en: Shares everything
    tr: Her şeyi paylaşır
  high_pole:
    en: Keeps some privacy
    tr: Özel alanını korur

- tag: candor
  name:
    en: Frankness
    tr: Açık sözlülük
  low_pole:
    en: Softens the truth
    tr: Yumuşatarak söyler
  high_pole:
    en: Wants it straight
    tr: Dobralık ister

- tag: reliability
  name:
    en: Promises
    tr: Verilen sözler
  low_pole:
    en: Goes with the flow
    tr: Akışına bırakır
  high_pole:
    en: Holds to promises
    tr: Söz sözdür der

- tag: benefit_of_doubt
  name:
    en: Benefit of the doubt
    tr: İyi niyet
  low_pole:
    en: Likes an explanation
    tr: Açıklama bekler
  high_pole:
    en: Assumes the best
    tr: İyiye yorar

- tag: reassurance
  name:
    en: Reassurance
    tr: Güvence
  low_pole:
    en: Needs few signs
    tr: Az işaretle yetinir
  high_pole:
    en: Likes reassurance
    tr: Güvence ister

- tag: exclusivity
  name:
    en: Closeness
    tr: Yakınlık
  low_pole:
    en: Shares closeness widely
    tr: Yakınlığı paylaşır
  high_pole:
    en: Keeps it for two
    tr: İki kişiye saklar

- tag: past_ties
  name:
    en: The past
    tr: Geçmiş
  low_pole:
    en: Closes old chapters
    tr: Eski defteri kapatır
  high_pole:
    en: At ease with the past
    tr: Geçmişle barışık

- tag: independence
  name:
    en: Time apart
    tr: Kendine ait zaman
  low_pole:
    en: Does things together
    tr: Birlikte olmak ister
  high_pole:
    en: Values time apart
    tr: Kendine vakit ayırır

- tag: expressiveness
  name:
    en: Showing feelings
    tr: Duyguları göstermek
  low_pole:
    en: Feels it quietly
    tr: İçinde yaşar
  high_pole:
    en: Says it out loud
    tr: Dile getirir

- tag: contact_frequency
  name:
    en: Keeping in touch
    tr: Haberleşme
  low_pole:
    en: Catches up later
    tr: Sonra anlatır
  high_pole:
    en: Stays in touch
    tr: Sık haberleşir

- tag: conflict_pace
  name:
    en: Pace of making up
    tr: Barışma hızı
  low_pole:
    en: Cools off first
    tr: Önce sakinleşir
  high_pole:
    en: Settles it now
    tr: Hemen çözer

- tag: forgiveness
  name:
    en: Forgiveness
    tr: Affetmek
  low_pole:
    en: Needs real repair
    tr: Telafi bekler
  high_pole:
    en: Lets things go
    tr: Uzatmaz

- tag: playfulness
  name:
    en: Playfulness
    tr: Muziplik
  low_pole:
    en: Keeps it sincere
    tr: Ağırbaşlılığı sever
  high_pole:
    en: Keeps it playful
    tr: Şakayı sever

- tag: spontaneity
  name:
    en: Spontaneity
    tr: Plan ve sürpriz
  low_pole:
    en: Likes a plan
    tr: Plan sever
  high_pole:
    en: Loves a surprise
    tr: Sürpriz sever

- tag: gesture_scale
  name:
    en: Gestures
    tr: Jestler
  low_pole:
    en: Everyday care
    tr: Günlük özen
  high_pole:
    en: Grand gestures
    tr: Büyük jestler

- tag: visibility
  name:
    en: Love in public
    tr: Göz önünde aşk
  low_pole:
    en: Keeps love private
    tr: Gözden uzak yaşar
  high_pole:
    en: Shows love openly
    tr: Açıkça gösterir

- tag: allegiance
  name:
    en: Taking sides
    tr: Taraf tutmak
  low_pole:
    en: Calls it fairly
    tr: Haklıya haklı der
  high_pole:
    en: Always a team
    tr: Hep aynı takımda

- tag: sociability
  name:
    en: Social life
    tr: Sosyal hayat
  low_pole:
    en: Small circle
    tr: Az ve öz çevre
  high_pole:
    en: Open door
    tr: Kapısı herkese açık

- tag: ambition
  name:
    en: Ambition
    tr: Hedefler
  low_pole:
    en: Content with enough
    tr: Elindekiyle mutlu
  high_pole:
    en: Aims higher
    tr: Yükseği hedefler

- tag: risk_tolerance
  name:
    en: Taking risks
    tr: Risk almak
  low_pole:
    en: Values stability
    tr: İstikrar arar
  high_pole:
    en: Takes the leap
    tr: Riski göze alır

- tag: spending
  name:
    en: Spending
    tr: Harcama
  low_pole:
    en: Saves for later
    tr: Yarına biriktirir
  high_pole:
    en: Enjoys it now
    tr: Bugünü yaşar

- tag: joint_decisions
  name:
    en: Making decisions
    tr: Karar vermek
  low_pole:
    en: Each decides
    tr: Herkes kendi seçer
  high_pole:
    en: Decides together
    tr: Birlikte karar verir

- tag: family_closeness
  name:
    en: Family ties
    tr: Aile bağları
  low_pole:
    en: Couple comes first
    tr: Önce ilişki gelir
  high_pole:
    en: Keeps family close
    tr: Aileyi yakın tutar

- tag: orderliness
  name:
    en: Tidiness
    tr: Düzen
  low_pole:
    en: Relaxed about mess
    tr: Dağınıklığa takılmaz
  high_pole:
    en: Likes order
    tr: Düzen sever

- tag: attentiveness
  name:
    en: Being noticed
    tr: Fark edilmek
  low_pole:
    en: Asks when needed
    tr: Gerekince söyler
  high_pole:
    en: Likes to be noticed
    tr: Fark edilmeyi sever
