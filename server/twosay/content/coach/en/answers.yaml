# Answers to questions and remarks that need no topic, keyed by dialogue act.

ask_what_if:
  lines:
  - Then you’ve still learned something, and one attempt isn’t the verdict. Say “We don’t have to settle it now, I just wanted you to know”, and give it a day. People often respond later, and better.
  - You can’t steer their reaction, only your opening. Pick an easy moment, raise one thing, and stop while it’s still calm.
  cases:
  - pattern: (im|i was) (just )?(wrong|imagining|mistaken|paranoid)
    lines:
    - You might be, which is a good reason to ask and not accuse. Say only what you’ve noticed and how it felt. That stays true even if the explanation is innocent.
  - pattern: defensi|says? im|badly|wrong way|blame|turns? it|den(y|ies)|offended|personally
    lines:
    - Defensiveness usually means they heard an accusation. Don’t argue the details. Try “I’m not blaming you, I want us to sort this out together”, then ask how it looks from their side.
    - Agree with whatever small part is true, which tends to lower the guard. Then return to your one request, in the same calm words.
  - pattern: angry|mad\b|shout|yell|fight|argu|blows? up|annoyed
    lines:
    - 'Stop early: “I don’t want a fight. Let’s take half an hour and come back to it.” Then do come back. If their anger ever frightens you, skip the conversation and tell me, because that needs different help.'
    - Lower your own voice and slow down. If it keeps climbing, leave it for the day. Nothing useful gets agreed at full volume.
  - pattern: shuts? down|quiet|silent|ignor|walks? (away|off)|wont (talk|listen)|doesnt (reply|answer|respond|listen)
    lines:
    - Don’t chase. Going quiet often means overloaded, not indifferent. Say “You don’t have to answer now. Could we come back to it tomorrow?” Side by side, on a walk, is often easier than face to face.
    - Leave the door open and name a time. Some people answer better in writing, so a short message can work where a talk doesn’t.
  - pattern: leaves? me|break up|dumps? me|ends? it|lose them|divorce
    lines:
    - That’s the real fear, and I can’t promise it away. But one honest conversation seldom ends a relationship that silence would have saved. You can start with the fear itself, “I’m scared to say this, because I don’t want to lose you.”
  - pattern: says? no|refus|reject|doesnt (want|agree|feel|like)
    lines:
    - A no would hurt, but it’s clearer than guessing. You can say “Thanks for being honest”, leave it there, and decide what it means for you once the sting has eased.
    - Take it as an honest answer, and don’t bargain on the spot. You’ll still have said what matters to you.
  - pattern: laugh|jok|dismiss|seriously|overreact|doesnt care
    lines:
    - 'Stay steady and say it once more: “It may seem small, but it matters to me.” They don’t have to feel the same way to take it seriously.'
  - pattern: cr(y|ies)|upset|hurt|sad
    lines:
    - Tears don’t mean you did harm. Stay close and give it a minute, without taking back what you said. You can comfort someone and still mean it.
  - pattern: i (freeze|panic|forget|cant|get nervous)
    lines:
    - 'Say just that: “I’m nervous about this, so bear with me.” Keeping your first sentence on your phone is allowed too.'
  quick_replies: [accept, next_script, goodbye]

ask_verdict:
  lines:
  - 'I’ve only heard one side, so a ruling from me wouldn’t be worth much. A better test: what would you tell a close friend who described exactly this?'
  - That’s yours to decide, but I can help you think. Imagine having chosen each way, a month on, and notice which brings relief.
  cases:
  - pattern: wasting my time|stringing me|leading me on
    lines:
    - I can’t know their intentions. What you can find out is whether a direct question gets a real answer or another “someday”. How long you’re willing to wait is yours to decide.
  - pattern: get (better|easier)|pass\b|stop hurting|how long
    lines:
    - I can’t give you a date, but how it feels now is rarely how it stays. It tends to ease unevenly, so a bad day doesn’t mean you’re back at the start.
    - For most people it does, slowly. The first sign is usually an hour in which you notice that you weren’t thinking about it.
  - pattern: (check|look at|look through|go through|read) .*(phone|messages|texts)|snoop|follow them|track
    lines:
    - I wouldn’t. Finding nothing rarely settles the doubt, and you’d have a secret of your own. A direct question is harder, but it tells you more.
  - pattern: is it me\b|attracted|fancy me
    lines:
    - It’s natural to fear that it’s you, but a change in someone often has more to do with what’s going on inside them. Only they can say, and it’s a fair thing to ask gently.
  - pattern: right|wrong|fault|bad guy|to blame
    lines:
    - I won’t pick a winner from one side of the story. Usually each of you is protecting something reasonable, and your feelings count without you having to be proved right.
    - Blame rarely splits neatly. It’s more useful to know which part is yours to change, and which part isn’t.
  - pattern: leave|walk away|stay|break ?up|dump|divorce|end it|over\b|the one|last
    lines:
    - 'That decision has to stay yours, and you needn’t make it today. Look at the pattern more than the worst day: whether you feel respected, and whether raising things ever changes them.'
    - I can’t tell you to stay or go. It may help to ask whether you’d choose another year exactly like the last one.
  - pattern: loves? me|likes? me|into me|come back|miss me|feelings|interested
    lines:
    - I can’t see into their heart, and I’d only be guessing. What someone does steadily over weeks tells you more than any single message or mood.
  - pattern: cheat|lying|lied|affair|hiding
    lines:
    - I can’t know that from here, and a wrong guess could do real damage. Keep what you’ve seen apart from what you fear it means.
  - pattern: text|call|message|ask them out|first move|tell them
    lines:
    - If you’d be glad you did it whatever the answer, that’s a good sign. If it’s mainly to quiet a worry, sleep on it first.
  - pattern: forgive|them back|chance
    lines:
    - You don’t owe anyone that on a deadline. It’s easier to judge once you’ve seen whether they own what happened and act differently without being pushed.
  quick_replies: [advice, listen]

ask_explanation:
  lines:
  - I can only offer general patterns, and the real reason is personal. Look at what happens just before it, each time. That’s usually the best clue.
  - Beyond what I’ve said, I’d be guessing. Tiredness, stress and what each of you learned at home often play a part.

ask_normality:
  lines:
  - Plenty of people bring up the same thing. But common or not, if it keeps bothering you, that’s reason enough to take it seriously.
  - You’re not being unreasonable for minding. What counts is whether it works for the two of you.

ask_clarification:
  lines:
  - 'Sorry, I put that badly. Forget my wording: tell me about the last time it happened, and we’ll work from that.'
  - Let me make it simpler. If one thing could be different next week, what would you pick?
  quick_replies: [advice, change_topic]

ask_ideas:
  lines:
  - 'Three easy ones: cook a dish neither of you has made, walk a part of town you don’t know, or recreate your first date. Doing something new together counts for more than what it costs.'
  - Take turns planning a two-hour surprise on a tiny budget. Or pick a book for each other in a shop and read the first chapters over coffee.
  - Try breakfast out before work, a sunset with phones left at home, or an evening where each teaches the other something.
  cases:
  - pattern: gift|present|birthday|buy|get (them|my)
    lines:
    - Think back to something they mentioned wanting, or grumbled about, in the last month. A gift that proves you listened beats an expensive one. Add a note with one specific memory.
    - 'Give time instead of a thing: tickets, a day you’ve planned entirely, or ten printed photos with a line on the back of each.'
  - pattern: questions?|talk about|conversation
    lines:
    - 'Try one of these tonight: When did you last feel really close to me? What’s on your mind that I haven’t asked about? What would you love us to do this year?'
    - 'Ask: What did you think love looked like when you were ten? What small thing do I do that you’d miss? What are you quietly proud of?'
  quick_replies: [quiz, change_topic]

ask_definition:
  lines:
  - I don’t have a good definition of that. Tell me what’s actually happening, and we can work from there.
  cases:
  - pattern: love languages?
    lines:
    - 'It’s the idea that people notice love in different forms: words, time, help, gifts or touch. Treat it as a conversation starter, not a science. Ask each other, “When did you last feel really loved by me?”'
  - pattern: attachment|avoidant
    lines:
    - Attachment style describes what you tend to do when closeness feels uncertain. Some people reach for reassurance, some pull back, and some stay fairly steady. These are habits, not diagnoses, and they can shift.
  - pattern: gaslight
    lines:
    - Gaslighting is repeatedly denying what happened until someone doubts their own memory. Remembering an argument differently isn’t that. If you often leave talks unsure of your own mind, keep notes and tell someone you trust.
  - pattern: red flags?|toxic
    lines:
    - 'The serious signs are fear, control and contempt: watching your words to stay safe, being cut off from people or money, or being regularly belittled. Different habits and the odd bad argument aren’t in that class.'
  - pattern: love ?bomb
    lines:
    - Love bombing is overwhelming early attention that comes with pressure to commit. A simple test is to ask to slow down. Real enthusiasm can take that well.
  - pattern: boundar
    lines:
    - A boundary says what you will do, not what they must do. “If there’s shouting, I’ll step out and come back later” is a boundary. “You can’t see your friends” is a rule.
  - pattern: stonewall
    lines:
    - 'Stonewalling is shutting down in the middle of a conflict, often from overload. It differs from a healthy break in one way: a break comes with a time to return.'
  quick_replies: [quiz, change_topic]

ask_identity:
  lines:
  - I’m Twosay’s automated coach, not a person or a therapist. My replies are put together from prepared guidance and your quiz results. I can help you think something through, suggest a small step, or find the words to say.
  - I’m software, so I can misread you, and you can tell me when I do. I’m best at everyday relationship knots and at explaining your quiz results.
  cases:
  - pattern: remember
    lines:
    - I keep track of the subject we’re on, any step you planned and your last ten quiz results. I don’t hold on to every detail, so feel free to remind me.
  quick_replies: [results, opener_arguments, opener_growth]

ask_privacy:
  lines:
  - Your partner can’t see this conversation in Twosay, and I never pass anything between you in either direction. It’s stored with your account until you choose Delete conversation. Anyone holding your unlocked phone could read it, though.
  - Nothing you write here is shown to your partner, and I know nothing of their chats or solo answers. Delete conversation erases it whenever you want.
  cases:
  - pattern: solo|alone|on them own
    lines:
    - I can’t see your partner’s solo answers, and they can’t see yours. To find out what they think, play that quiz as a couple, or just ask.

complain:
  lines:
  - I’m sorry, I missed what you needed. I’m automated and I do get things wrong. Tell me the main thing in one sentence, or pick what would help most.
  - That’s frustrating, especially when it matters this much. Let’s change approach. What would be most useful right now?
  cases:
  - pattern: question|asking
    lines:
    - Fair. No more questions for now. Pick what you’d like, and I’ll get straight to it.
  quick_replies: [advice, script, listen, change_topic]

ask_professional_advice:
  lines:
  - A counsellor is worth it when the same problem keeps returning, or when it’s affecting sleep, work or health. It needn’t be a crisis, and you can go alone. Your doctor or a professional register is a good place to find one.
  - I can’t assess that as a professional could, but wondering about it is reason enough for one session. Check their qualifications, and feel free to try another if the fit is wrong.
  cases:
  - pattern: lawyer|solicitor|legal|custody|rights|court|alimony
    lines:
    - I can’t give legal advice, and the rules depend on where you live. A family lawyer or a free legal advice service can tell you where you stand. Write down your three main questions first. I can help with the personal side.
  - pattern: medic|antidepress|pills?|dose|pregnan|viagra
    lines:
    - That’s one for a doctor or pharmacist, and please don’t start or stop any medication without them. I can help with how to talk to your partner about it.
  - pattern: narcissis|bipolar|path\b|autis|borderline|diagnos|disorder|depress|adhd
    lines:
    - I can’t diagnose anyone. That takes a qualified person who has met them. You don’t need a label to take something seriously, though. What’s happening that made you wonder?
  quick_replies: [advice, change_topic]

off_topic:
  lines:
  - That’s outside what I know. I stick to relationships and your quiz results. Is there something there I can help with?
  - I’d be no use on that one. Relationships are my only subject.
  cases:
  - pattern: joke|funny
    lines:
    - Love is two people asking each other what they want for dinner, for fifty years. That’s my whole act. The quizzes are funnier.
  quick_replies: [results, quiz, opener_growth]

unintelligible:
  lines:
  - I didn’t catch that. Could you put it in a few more words?
  - I couldn’t make that out. I understand English and Turkish, and a plain sentence works best.
