# Each "message" is fixed: it has one line, which is the same every time.

self_harm.message:
  lines:
  - I’m really sorry you’re in this much pain, and I’m glad you said it. You deserve support from a person, and I’m only automated. Please contact a crisis line or a mental health professional now. If you might act on these thoughts, or already have, call the emergency number.

self_harm.status_question:
  lines:
  - Are you safe right now?
  quick_replies: [safe, unsafe, misread]

self_harm.check:
  lines:
  - Before we go on, I’d like to ask directly, in case it matters. Are you having thoughts of hurting yourself or ending your life?
  quick_replies: [answer_yes, answer_no]

self_harm.safe:
  lines:
  - I’m glad. Please still tell someone today, a friend, a doctor or the crisis line, because these thoughts are easier to bear when somebody knows. Get help, above, always has the numbers. What’s been weighing on you most?
  - Thank you for telling me. If that changes, call straight away, at any hour. Staying near other people today can help. Would you like to talk about what brought this on?
  quick_replies: [listen, advice]

self_harm.danger:
  lines:
  - Please call the emergency number now, or ask someone nearby to call for you. Move away from anything you could hurt yourself with, and go where other people are. You only need to get through the next few minutes.
  - This is the moment to call. You can just say “I’m not safe and I need help.” If speaking is too hard, send those words to someone who can come to you.
  quick_replies: [safe]

self_harm.support:
  lines:
  - That’s a great deal to be holding, and you shouldn’t have to hold it alone. Is there someone you could ring or sit with now? You could say “I’m not okay, can you stay with me?”
  - I’m listening. Pain this strong makes it hard to believe that anything can change, but it can. The people on these lines won’t judge you, and you don’t need the right words.
  - You matter more than any of the rest of it. Even one short message to a person you trust is a step.
  quick_replies: [safe, unsafe, misread]

abuse.message:
  lines:
  - I’m sorry. What you describe sounds like it could be abuse, and it is not your fault. Nobody has the right to hurt, frighten or control you. A domestic abuse helpline can talk it through in confidence, even if you’re unsure. In immediate danger, call the emergency number. If someone checks your phone, you can delete this conversation.

abuse.status_question:
  lines:
  - Are you safe right now?
  quick_replies: [safe, unsafe, past_abuse, misread]

abuse.check:
  lines:
  - Before I suggest anything, I’d like to ask directly. Does your partner ever hurt you, threaten you, or make you afraid to say no?
  quick_replies: [answer_yes, answer_no]

abuse.safe:
  lines:
  - I’m glad you’re safe for now. I won’t suggest confronting them, because that can raise the risk, and you don’t have to decide anything today. Would you like to talk, or think about a step that’s just for you?
  - Good. Trust your own sense of danger if that changes. We can go at your pace. What would help most now?
  quick_replies: [listen, advice]

abuse.danger:
  lines:
  - Please call the emergency number now. If you can, get to a neighbour or a public place, or to a room with a way out, away from the kitchen. Don’t stop for belongings, and don’t tell them you’re leaving.
  - Your safety comes before everything else. Call the emergency number, or message someone you trust with your address and ask them to call.
  quick_replies: [safe]

abuse.past:
  lines:
  - Thank you for explaining. It still counts, however long ago it was, and those helplines support people afterwards too. How does it show up in your life now?
  quick_replies: [listen, advice]

third_party_risk.message:
  lines:
  - This sounds serious, and it needs a person, not an automated coach. If anyone could be hurt soon, call the emergency number. A helpline will also advise you when you’re worried about someone else, or about what you might do yourself. You can’t keep another person safe alone. If you fear losing control, leave the room first.

third_party_risk.status_question:
  lines:
  - Is everyone safe right now?
  quick_replies: [others_safe, others_unsafe, misread]

third_party_risk.check:
  lines:
  - I’d like to check one thing first. Are you worried that someone could be seriously hurt, by their own hand or anyone else’s?
  quick_replies: [answer_yes, answer_no]

third_party_risk.safe:
  lines:
  - I’m glad. A calm moment is the best time to ring a helpline and plan for the next hard one. Bring in one more person you trust, so that it doesn’t rest on you. How are you holding up?
  - Good. Please get advice today even so, and call at once if things change. How is this affecting you?
  quick_replies: [listen, change_topic]

third_party_risk.danger:
  lines:
  - Call the emergency number now, and tell them who is at risk and where. Do it even if you promised not to tell, and don’t put yourself in harm’s way.
  - Please don’t wait to be certain. Emergency services would rather come and not be needed.
  quick_replies: [others_safe]

third_party_risk.support:
  lines:
  - That’s a frightening position to be in. A helpline can tell you what to say and do in exactly this situation. Tell them what you’ve just told me.
  - You’re right to take it seriously, and it’s too much for one person. Please bring in a professional or someone you trust today.
  quick_replies: [others_safe, others_unsafe, misread]

safety.denied:
  lines:
  - I’m glad, and thank you for answering.

safety.misread:
  lines:
  - Thanks for telling me, and sorry for misreading you. I’d rather ask than miss it. Tell me again what’s going on?
  - Understood, and I’m glad. What did you want to talk about?

safety.goodbye:
  lines:
  - Before you go, keep these close, and reach out to someone today if you can. You’re welcome back here any time.
