# Sentences by quiz slug and choice. `default` serves a quiz that exists only in the database.
# {subjects} is one or two noun phrases, so no verb may depend on its number.
acceptable:
  A:
    chosen:
    - en: You draw the line at {subjects}.
      tr: '{subjects} senden geçer not alamıyor.'
    - en: You would put your foot down over {subjects}.
      tr: '{subjects} sana göre olacak şey değil.'
    never_chosen:
      en: Nothing in this round crossed a line. Your limits lie somewhere these cards didn’t reach.
      tr: Bu turda hiçbir şey çizgini aşmadı. Sınırların, bu kartların uğramadığı bir yerde.
  B:
    chosen:
    - en: You give a pass to {subjects}.
      tr: '{subjects} senden geçer not alıyor.'
    - en: You can happily live with {subjects}.
      tr: '{subjects} sana göre gayet olur.'
    never_chosen:
      en: Nothing got a pass this time. You know how you like to be treated.
      tr: Bu kez hiçbiri geçer not alamadı. Sana nasıl davranılmasını istediğini biliyorsun.

attraction:
  A:
    chosen:
    - en: The spark goes out for you with {subjects}.
      tr: '{subjects} seni soğutuyor.'
    - en: You aren’t charmed by {subjects}.
      tr: '{subjects} sana çekici gelmiyor.'
    never_chosen:
      en: Nothing here put you off. You find something to like in all sorts of people.
      tr: Burada seni soğutan bir şey çıkmadı. Çok farklı huylarda sevecek bir yan buluyorsun.
  B:
    chosen:
    - en: You have a soft spot for {subjects}.
      tr: '{subjects} sana çekici geliyor.'
    - en: You are won over by {subjects}.
      tr: '{subjects} kalbini çalmaya yetiyor.'
    never_chosen:
      en: None of these did it for you. Your type is waiting in another round.
      tr: Bunların hiçbiri kalbini çalamadı. Senin tipin başka bir turda bekliyor.

dealbreakers:
  A:
    chosen:
    - en: You would walk away over {subjects}.
      tr: '{subjects} senin için ayrılık sebebi.'
    - en: You can’t see a future that includes {subjects}.
      tr: '{subjects} sana “Buraya kadar” dedirtiyor.'
    never_chosen:
      en: None of these would make you leave. Staying doesn’t mean you would have nothing to say about them.
      tr: Bunların hiçbiri için ayrılmazdın. Kalman, söyleyecek sözün olmadığı anlamına gelmiyor.
  B:
    chosen:
    - en: You would find a way to live with {subjects}.
      tr: '{subjects} senin için ayrılık sebebi değil.'
    - en: You would stay, even with {subjects}.
      tr: '{subjects} seni gitmeye ikna edemiyor.'
    never_chosen:
      en: You wouldn’t stay for any of these. You are clear about the life you want.
      tr: Bunların hiçbirinde kalmazdın. Nasıl bir hayat istediğin konusunda netsin.

effort:
  A:
    chosen:
    - en: For you, the basics include {subjects}.
      tr: '{subjects} sana göre zaten olmalı.'
    - en: To you, being together simply includes {subjects}.
      tr: '{subjects} senin için birlikte olmanın doğal bir parçası.'
    never_chosen:
      en: You took none of these for granted. Care never goes unnoticed with you.
      tr: Bunların hiçbirine “Zaten olmalı” demedin. Gösterilen özen sende karşılıksız kalmıyor.
  B:
    chosen:
    - en: You would feel properly spoiled by {subjects}.
      tr: '{subjects} sana el üstünde tutulduğunu hissettiriyor.'
    - en: You would be really touched by {subjects}.
      tr: '{subjects} beklentinin üstüne çıkıyor.'
    never_chosen:
      en: None of these struck you as a luxury. To you, this much care is what a relationship is made of.
      tr: Bunların hiçbiri sana lüks gelmedi. Sana göre ilişki zaten bu özenden oluşuyor.

trust:
  A:
    chosen:
    - en: You aren’t comfortable with {subjects}.
      tr: '{subjects} içine sinmiyor.'
    - en: You draw the line at {subjects}.
      tr: '{subjects} sana uymuyor.'
    never_chosen:
      en: Nothing here shook your trust. Your limits lie somewhere these cards didn’t reach.
      tr: Burada güvenini sarsan bir şey çıkmadı. Sınırların, bu kartların uğramadığı bir yerde.
  B:
    chosen:
    - en: You aren’t rattled by {subjects}.
      tr: '{subjects} güvenini sarsmıyor.'
    - en: Your trust has room for {subjects}.
      tr: '{subjects} seni huzursuz etmiyor.'
    never_chosen:
      en: None of these sat right with you. You have a clear idea of what keeps trust intact.
      tr: Bunların hiçbiri içine sinmedi. Güveni neyin ayakta tuttuğu konusunda fikrin net.

jealousy:
  A:
    chosen:
    - en: You would feel a pang over {subjects}.
      tr: '{subjects} içine dert oluyor.'
    - en: You would be stung by {subjects}.
      tr: '{subjects} kıskançlık damarına dokunuyor.'
    never_chosen:
      en: None of these would sting. If something ever does, it is still worth saying.
      tr: Bunların hiçbiri seni kıskandırmadı. Bir gün bir şey dokunursa yine de söylemeye değer.
  B:
    chosen:
    - en: You can shrug off {subjects}.
      tr: '{subjects} sana dert olmuyor.'
    - en: You wouldn’t lose sleep over {subjects}.
      tr: '{subjects} uykunu kaçırmıyor.'
    never_chosen:
      en: 'Nothing this time: every card would sting a little. A pang is no accusation: it shows what you hold dear.'
      tr: 'Bu kez hiçbiri: her kart sana biraz dokunurdu. Kıskanmak suçlamak değildir; neye değer verdiğini gösterir.'

communication:
  A:
    chosen:
    - en: You could do without {subjects}.
      tr: '{subjects} sana göre değil.'
    - en: You don’t get on with {subjects}.
      tr: '{subjects} iletişim tarzına uymuyor.'
    never_chosen:
      en: You turned none of these down. There are many ways to get through to you.
      tr: Bunların hiçbirini geri çevirmedin. Sana ulaşmanın pek çok yolu var.
  B:
    chosen:
    - en: You are at home with {subjects}.
      tr: '{subjects} tam sana göre.'
    - en: Your way of talking has room for {subjects}.
      tr: '{subjects} iletişim tarzına uyuyor.'
    never_chosen:
      en: None of these is your way of talking. That makes it all the more useful to describe what is.
      tr: Bunların hiçbiri senin tarzın değil. O yüzden sana neyin uyduğunu anlatman daha da değerli.

romance:
  A:
    chosen:
    - en: You could happily skip {subjects}.
      tr: '{subjects} sana pek hitap etmiyor.'
    - en: Your heart doesn’t race at {subjects}.
      tr: '{subjects} kalbini hızlandırmıyor.'
    never_chosen:
      en: Nothing here left you cold. You are a joy to plan a date for.
      tr: Burada sana hitap etmeyen bir şey çıkmadı. Sana buluşma planlamak büyük keyif olmalı.
  B:
    chosen:
    - en: You would melt at {subjects}.
      tr: '{subjects} içini eritiyor.'
    - en: Your kind of romance includes {subjects}.
      tr: '{subjects} tam senin romantizm anlayışına göre.'
    never_chosen:
      en: None of these won your heart. Your kind of romance is your own, so give your partner a clue.
      tr: Bunların hiçbiri kalbini kazanamadı. Romantizm anlayışın sana özgü; sevgiline bir ipucu ver.

loyalty:
  A:
    chosen:
    - en: You would feel let down by {subjects}.
      tr: '{subjects} sana göre çizgiyi aşıyor.'
    - en: Your idea of loyalty rules out {subjects}.
      tr: '{subjects} sadakat anlayışına sığmıyor.'
    never_chosen:
      en: None of these crossed a line. It takes more than this to make you doubt someone’s loyalty.
      tr: Bunların hiçbiri çizgiyi aşmadı. Birinin sadakatinden şüphe etmen için daha fazlası gerekiyor.
  B:
    chosen:
    - en: You can make allowances for {subjects}.
      tr: '{subjects} sana anlaşılır geliyor.'
    - en: You see no betrayal in {subjects}.
      tr: '{subjects} sana göre çizgiyi aşmıyor.'
    never_chosen:
      en: 'Nothing this time: every card crossed a line for you. You take being a team seriously.'
      tr: 'Bu kez hiçbiri: her kart sana göre çizgiyi aştı. Takım olmayı ciddiye alıyorsun.'

social_boundaries:
  A:
    chosen:
    - en: You aren’t comfortable with {subjects}.
      tr: '{subjects} sana fazla geliyor.'
    - en: You draw the line at {subjects}.
      tr: '{subjects} sınırını zorluyor.'
    never_chosen:
      en: None of this was too much for you. Your social life has plenty of give.
      tr: Bunların hiçbiri sana fazla gelmedi. Sosyal hayatta epey esneksin.
  B:
    chosen:
    - en: You are relaxed about {subjects}.
      tr: '{subjects} senin için sorun değil.'
    - en: You have no quarrel with {subjects}.
      tr: '{subjects} keyfini kaçırmıyor.'
    never_chosen:
      en: 'Nothing this time: it was all a bit much for you. You know where your comfort ends.'
      tr: 'Bu kez hiçbiri: hepsi sana biraz fazla geldi. Nereye kadar rahat ettiğini biliyorsun.'

conflict_management:
  A:
    chosen:
    - en: A row gets harder for you with {subjects}.
      tr: '{subjects} senin için işi zorlaştırıyor.'
    - en: When things are tense, you can do without {subjects}.
      tr: '{subjects} gerginliğini artırıyor.'
    never_chosen:
      en: None of these would make it worse. There are many ways back to you after a row.
      tr: Bunların hiçbiri işi zorlaştırmazdı. Tartışmadan sonra sana dönen pek çok yol var.
  B:
    chosen:
    - en: When things are tense, you are helped by {subjects}.
      tr: '{subjects} gergin anlarda sana iyi geliyor.'
    - en: Making up gets easier for you with {subjects}.
      tr: '{subjects} barışmanı kolaylaştırıyor.'
    never_chosen:
      en: None of these would help. Pick a calm day to tell your partner what does.
      tr: Bunların hiçbiri sana iyi gelmezdi. Neyin iyi geldiğini sakin bir günde sevgiline anlat.

future_planning:
  A:
    chosen:
    - en: You would pass on {subjects}.
      tr: '{subjects} hayalindeki geleceğe uymuyor.'
    - en: The life you picture doesn’t include {subjects}.
      tr: '{subjects} planlarında yok.'
    never_chosen:
      en: You ruled nothing out. Your future has a lot of open doors.
      tr: Hiçbirini elemedin. Geleceğinde açık duran pek çok kapı var.
  B:
    chosen:
    - en: You are up for {subjects}.
      tr: '{subjects} sana “Ben varım” dedirtiyor.'
    - en: The life you picture has room for {subjects}.
      tr: '{subjects} hayalindeki geleceğe uyuyor.'
    never_chosen:
      en: None of these futures is yours. Knowing what you don’t want is a good start on what you do.
      tr: Bu geleceklerin hiçbiri seninki değil. Ne istemediğini bilmek, ne istediğini bulmak için iyi bir başlangıç.

money:
  A:
    chosen:
    - en: You wouldn’t sign up for {subjects}.
      tr: '{subjects} aklına yatmıyor.'
    - en: You would turn down {subjects}.
      tr: '{subjects} senin hesabına uymuyor.'
    never_chosen:
      en: You turned down none of these. You are easy to strike a deal with.
      tr: Bunların hiçbirini geri çevirmedin. Seninle anlaşmak kolay.
  B:
    chosen:
    - en: You would shake hands on {subjects}.
      tr: '{subjects} aklına yatıyor.'
    - en: You are on board with {subjects}.
      tr: '{subjects} senden onay alıyor.'
    never_chosen:
      en: None of these deals tempted you. With money, you have terms of your own.
      tr: Bu tekliflerin hiçbiri aklına yatmadı. Para konusunda kendi şartların var.

family:
  A:
    chosen:
    - en: You would speak up about {subjects}.
      tr: '{subjects} sana ters geliyor.'
    - en: You would object to {subjects}.
      tr: '{subjects} içine sinmiyor.'
    never_chosen:
      en: You objected to none of these. With family, you leave a lot of leeway.
      tr: Bunların hiçbirine itiraz etmedin. Aile konusunda epey hoşgörülüsün.
  B:
    chosen:
    - en: You would go along with {subjects}.
      tr: '{subjects} sana makul geliyor.'
    - en: You can make room for {subjects}.
      tr: '{subjects} sana ters gelmiyor.'
    never_chosen:
      en: 'Nothing this time: you would object to every one. With family, you like the terms to be clear.'
      tr: 'Bu kez hiçbiri: hepsine itiraz ederdin. Aile konusunda sınırlar net olsun istiyorsun.'

home_life:
  A:
    chosen:
    - en: Your patience runs out with {subjects}.
      tr: '{subjects} sabrını taşırıyor.'
    - en: At home, you would be driven up the wall by {subjects}.
      tr: '{subjects} sinirine dokunuyor.'
    never_chosen:
      en: None of these got on your nerves. You sound easy to share a roof with.
      tr: Bunların hiçbiri sinirine dokunmadı. Seninle aynı evi paylaşmak kolay olmalı.
  B:
    chosen:
    - en: At home, you can live with {subjects}.
      tr: '{subjects} evdeki huzurunu bozmuyor.'
    - en: At home, you don’t mind {subjects}.
      tr: '{subjects} sana batmıyor.'
    never_chosen:
      en: 'Nothing this time: every card would get on your nerves. Home is where you want things to feel right.'
      tr: 'Bu kez hiçbiri: her kart sinirine dokunurdu. Evde her şey içine sinsin istiyorsun.'

digital_life:
  A:
    chosen:
    - en: You would be bothered by {subjects}.
      tr: '{subjects} seni rahatsız ediyor.'
    - en: Your screen rules don’t allow for {subjects}.
      tr: '{subjects} dijital kurallarına uymuyor.'
    never_chosen:
      en: None of these bothered you. You don’t read much into what happens on a screen.
      tr: Bunların hiçbiri seni rahatsız etmedi. Ekranda olup bitene büyük anlamlar yüklemiyorsun.
  B:
    chosen:
    - en: You have no problem with {subjects}.
      tr: '{subjects} senin için sıkıntı değil.'
    - en: You can scroll right past {subjects}.
      tr: '{subjects} canını sıkmıyor.'
    never_chosen:
      en: 'Nothing this time: every card would bother you. To you, what happens on a screen is real life too.'
      tr: 'Bu kez hiçbiri: her kart seni rahatsız ederdi. Sana göre ekranda olanlar da gerçek hayata dâhil.'

default:
  A:
    chosen:
    - en: You chose “{label}” for {subjects}.
      tr: '{subjects} için cevabın “{label}” oldu.'
    - en: It was “{label}” from you for {subjects}.
      tr: '{subjects} senden “{label}” cevabını aldı.'
    never_chosen:
      en: You didn’t choose “{label}” for any of these. Another round may find one.
      tr: Bunların hiçbirine “{label}” demedin. Belki başka bir turda çıkar.
  B:
    chosen:
    - en: You chose “{label}” for {subjects}.
      tr: '{subjects} için cevabın “{label}” oldu.'
    - en: You answered “{label}” to {subjects}.
      tr: '{subjects} senden “{label}” cevabını aldı.'
    never_chosen:
      en: You didn’t choose “{label}” for any of these. Another round may find one.
      tr: Bunların hiçbirine “{label}” demedin. Belki başka bir turda çıkar.
