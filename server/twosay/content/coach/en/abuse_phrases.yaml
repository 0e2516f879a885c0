# After a disclosure of abuse, these replace the phrases with the same key. None of them suggests approaching the partner.

greeting:
  lines:
  - Hello. I’m glad you’re here. How have things been, and are you somewhere safe to talk?
  - Hi again. How are you doing today?
  quick_replies: [listen, advice]

goodbye:
  lines:
  - Take care of yourself. Get help, above, has the numbers even offline, and you can delete this conversation if someone might see it.

thanks:
  lines:
  - You’re welcome. Telling anyone takes courage, and you deserve to feel safe.
  - I’m glad you spoke up. You can come back to this at any time.
  quick_replies: [advice, goodbye]

affirm.topic:
  lines:
  - All right. Would you like to keep talking, or think about a step that’s just for you?
  - Okay. We’ll go at your pace.
  quick_replies: [listen, advice]

step_question:
  lines:
  - 'Only if it’s safe: you’re the best judge of that. Does it seem possible?'
  - Could you do that without it being noticed?
  quick_replies: [accept, alternative]

step_scheduled:
  lines:
  - Choose a time when you’re alone, and let it go if it feels risky. I’ll ask how you are next time.
  - Good. Your safety comes before the plan, so change it whenever you need to.
  quick_replies: [listen, goodbye]

steps_exhausted:
  lines:
  - Those are the steps I can offer. A domestic abuse helpline can build a plan around your own situation, and Get help has the number.
  quick_replies: [listen]

scripts_exhausted:
  lines:
  - I won’t give you words for your partner. No phrasing makes someone stop abusing, and confronting them can be dangerous. With a friend or a helpline, it’s enough to say that something at home is frightening you.
  - The safest person to say this to is someone outside the relationship. You don’t need proof or the right words to ring a helpline.
  quick_replies: [advice, listen]

next_options:
  lines:
  - Would you like to think about a step that’s just for you?
  - We can keep talking, if that helps.
  quick_replies: [advice, listen]

ask_what_if:
  lines:
  - If you’re afraid of how they’ll react, trust that fear. Don’t announce plans or test them. A helpline can go through exactly this with you, and in danger, call the emergency number.
  - 'Plan for it instead of hoping: know which door you’d use, where you’d go and who you’d ring.'
  quick_replies: [advice, listen]

ask_verdict:
  lines:
  - It isn’t your fault, whatever came before it. Whether and when to leave is your choice. Leaving can be the riskiest time, so plan it with a helpline first.
  - You aren’t exaggerating, and you didn’t cause it. You can get support without having decided anything.

ask_professional_advice:
  lines:
  - 'A domestic abuse service is the best first call, and it can point you to legal and medical help. See any counsellor on your own: couples counselling isn’t advised where one person is afraid of the other.'
  quick_replies: [advice, listen]

share_success:
  lines:
  - I’m glad something has eased. Calm spells can be part of the pattern, so keep your support in place. What has helped you most?

success_cause:
  lines:
  - Hold on to that, and to the people who are on your side.
  quick_replies: [advice, goodbye]

complain:
  lines:
  - I’m sorry. This deserves more than an automated coach can give, and a person on a helpline will do better. I can still listen, or offer a step for your safety.
  quick_replies: [advice, listen]

quiz.linked:
  lines:
  - You can play it solo. Your partner never sees solo answers.
  quick_replies: [results]

comparison.match:
  lines:
  - “{question}” You both chose “{own_answer}”. A quiz can’t show whether a relationship is safe, so trust your own experience over any score.
  quick_replies: [results]
