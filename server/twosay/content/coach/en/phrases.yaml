# The lines that connect a conversation. {name} is filled in by the server.

greeting:
  lines:
  - Hi. We can work through something that’s bothering you, or look at what your quizzes show. What’s on your mind?
  - Hello again. Big or small, what would you like to talk about?
  - Hey. How are things between you two today?
  cases:
  - pattern: how (are you|is it going)|hows it going|whats up
    lines:
    - Ready to listen, thanks for asking. More to the point, how are you doing?
    - All good here. How are things with you?
  quick_replies: [opener_arguments, opener_distance, results, opener_growth]

greeting_again:
  lines:
  - Good to see you again.
  - Welcome back.
  - Hello again.

goodbye:
  lines:
  - Take care. We can pick this up whenever you like.
  - Bye for now. Go gently with yourself.
  - Until next time. I’ll remember where we got to.

thanks:
  lines:
  - You’re welcome. You did the harder part, which is putting it into words.
  - I’m glad it helped. It doesn’t have to go perfectly to be worth doing.
  - Any time. Is there anything else on your mind?
  quick_replies: [quiz, change_topic, goodbye]

acknowledgement:
  lines:
  - I’m with you.
  - That fills in the picture.
  - Thank you for telling me.
  - That’s worth knowing.

affirm.topic:
  lines:
  - Good. Would a next step help, or the words to start with?
  - All right. Where would you like to take it from here?
  - Okay. We can keep going, or leave it there for today.
  quick_replies: [advice, script, change_topic]

affirm.no_topic:
  lines:
  - Go ahead. What’s been happening?
  - Good. Start wherever is easiest.
  quick_replies: [opener_arguments, opener_distance, results]

deny.topic:
  lines:
  - That’s fine. What would be more use to you right now?
  - No problem. You set the pace here.
  quick_replies: [listen, change_topic, goodbye]

deny.no_topic:
  lines:
  - That’s fine. If nothing is pressing, we could look at your results or find you a quiz.
  - No problem. I’m here when something comes up.
  quick_replies: [results, quiz]

unsure:
  lines:
  - Not knowing is a fair answer.
  - That’s all right, it doesn’t have to be clear yet.
  - It can be hard to see from the inside.

announce_problem:
  lines:
  - You don’t need a name for it yet. Tell me about one recent moment when things felt wrong. What happened?
  - Let’s start with something concrete. What’s different from when things were good?
  quick_replies: [opener_arguments, opener_distance, opener_jealousy]

# For a message in which no detail was recognised. The cases go by the form of the sentence.
follow_up:
  lines:
  - How has that been for you?
  - What’s the hardest part of that?
  - What would you like to be different there?
  cases:
  - pattern: (no idea|dont know|not sure|cant tell) (if|whether)
    lines:
    - Not knowing is uncomfortable. What have you noticed so far, either way?
    - What would help you find out?
  - pattern: ^we (\w+ )?(talk|chat|text|meet|see each other|hang out)\b
    lines:
    - And what is it like between you when you do?
    - How do you usually feel afterwards?
  - pattern: (they|partner) (\w+ )?(says?|said|tells? me|told me|thinks?|reckons)\b
    lines:
    - So that’s how they see it. How do you feel when you hear it?
    - That’s their side. What do you wish they’d say instead?
  - pattern: (wont|wouldnt|not going to) (work|help|change)|no point
    lines:
    - It sounds as if you’ve stopped expecting much. What happened the last time you tried?
    - You know them better than I do. Where does it usually fall apart?
  - pattern: i (\w+ )?(feel|felt) (like|as if)|(it )?(feels|seems) like
    lines:
    - That’s not an easy thought to live with. What gives you that impression?
    - When did it start to feel that way?
  - pattern: ^(and |but |then )?(they|theyre|my partner)\b
    lines:
    - And what do you do when that happens?
    - Do they know how that comes across to you?
  quick_replies: [advice, listen]

topic_resumed:
  lines:
  - Yes, let’s go back to that.
  - Of course, we hadn’t finished with that.

concern:
  lines:
  - If it makes you ask, it deserves attention. Look at whether it keeps happening, and whether you’re taken seriously when you raise it.
  - I can’t judge that from here. If it keeps bothering you, that’s reason enough to take it seriously.
  cases:
  - pattern: am i
    lines:
    - Minding this isn’t an overreaction. The feeling tells you that something matters, and you still get to choose what you do with it.
    - You’re allowed to be bothered by it. If a friend told you the same story, you’d probably understand why they were.

suggestion_reminder:
  lines:
  - With that in mind, does my suggestion seem worth a try?
  - Would you like to stay with that idea, or hear another?
  quick_replies: [accept, alternative, script]

quiz.accepted:
  lines:
  - Good. Tap the card above to start, and we can go through the result here afterwards.
  - Enjoy it. When you’ve finished, ask me what stands out.
  quick_replies: [goodbye]

topic_choice:
  lines:
  - I want to get this right. Which of these is closest?
  - That could be about a few things. Which fits best?
  - Help me narrow it down. Is it mostly one of these?

topic_open:
  lines:
  - Tell me a little more. What’s been happening?
  - Can you tell me what brought this on?
  - What happened most recently?

topic_needed:
  lines:
  - I’ll be more use with a little background. What’s going on, in a sentence or two?
  - Tell me what the situation is first, so that my answer fits it. What’s been happening?
  quick_replies: [opener_arguments, opener_distance, opener_jealousy, opener_growth]

topic_unsure:
  lines:
  - No need to have it worked out. Think of one moment this week that stayed with you. What was it?
  - We can start small. Does any of these come close?
  cases:
  - pattern: hard to (explain|say|describe)
    lines:
    - It doesn’t have to come out neatly. Is it more something they’re doing, or something you’re feeling?
  quick_replies: [opener_arguments, opener_distance, opener_growth, results]

correct_topic:
  lines:
  - Sorry, I misread that. In your own words, what’s the main thing?
  - Thanks for putting me right. What is it really about?

correct_topic.named:
  lines:
  - Thanks for putting me right.
  - Sorry, I had that wrong.

change_topic:
  lines:
  - Of course. What else is on your mind?
  - Sure, we can leave that there. What would you like to talk about?
  quick_replies: [results, comparison, opener_growth]

change_topic.named:
  lines:
  - Of course.
  - Sure, let’s turn to that.

request_listening:
  lines:
  - Of course. No advice unless you ask for it. Say whatever you need to.
  - I’m listening. It doesn’t need to be tidy or fair, just say it as it is.

listening:
  lines:
  - Go on, I’m listening.
  - Take your time. What else?
  - Which part stays with you most?
  - There’s room for more, if there is more.
  - You don’t have to fix any of it right now.
  quick_replies: [advice]

step:
  lines:
  - Here’s one small thing to try. {step}
  - This could be a place to start. {step}
  - Try this as an experiment. {step}
  - Here’s something practical. {step}
  - One option is this. {step}

step_question:
  lines:
  - Could you see yourself doing that?
  - Does that feel doable this week?
  - How does that sit with you?
  - Would that be worth a try?
  quick_replies: [accept, script, tried, alternative]

script:
  lines:
  - 'At a calm moment, you could try:'
  - 'Here’s a way in. Change the words until they sound like you:'
  - 'You might put it like this:'
  - 'When neither of you is rushed, try:'
  - 'Short usually lands better. For example:'
  cases:
  - pattern: text|write|message
    lines:
    - 'You could send something like this:'
    - 'Keep it short and warm, for example:'
  quick_replies: [accept, what_if, next_script]

script_offer:
  lines:
  - 'If you’d like to talk about it, you could start with:'
  - 'When you feel ready to say something, this might do:'
  - 'It can help to have a sentence ready, such as:'
  quick_replies: [accept, what_if, next_script]

related_topic_reply:
  lines:
  - 'Switch to: {topic}'

discussion_as_step:
  lines:
  - Ask your partner about the quiz answer we looked at.

steps_exhausted:
  lines:
  - You’ve now had every step I know for this. When honest effort changes nothing, it isn’t for lack of trying, and a counsellor can see things that I can’t.
  - I have no fresh step for this one, and I’d rather say so than go round in circles. Which of the earlier ones came closest to helping?
  quick_replies: [listen, quiz, change_topic]

scripts_exhausted:
  lines:
  - Those are all my sentences for this. To build your own, say what happened, how it felt, and one thing you’d like next time.
  - Your own words will beat mine now. Keep it to two sentences, start with “I”, and end on a question.
  quick_replies: [accept, change_topic]

already_tried:
  lines:
  - It’s discouraging to make the effort and see nothing move. Let’s come at it differently.
  - So that alone isn’t enough, which is useful to know.
  - You’ve clearly been putting work into this.

reject_advice:
  lines:
  - Fair enough. You know your relationship better than I do.
  - Then let’s drop that one.
  - Understood. It has to be something you’d really do.
  cases:
  - pattern: why (should|do|is it) (i|always)|always me
    lines:
    - You’re right that it shouldn’t all fall on you. I start with your side only because you’re the one here.
    - It’s fair to want them to move too. Going first doesn’t mean it was your fault.
  - pattern: (they|hed|shed|hell|shell|partner) (\w+ )?(never|wont|wouldnt) (\w+ )?(agree|go for|do (that|it)|sit|stick)|(dont think|doubt|no way) (they|hed|shed|hell|shell)
    lines:
    - You know them, so I’ll take your word for it. Let’s try a different way in.
    - Then that one asks too much of them for now.
  - pattern: cheesy|formal|stiff|soppy|scripted|talk like|cringe|fake|not me|awkward
    lines:
    - Fair enough, it has to feel natural to say.
    - Then it’s the wrong fit. Plain is fine.
  - pattern: not ready|too hard|dont think i c|cant do|scared|easier said
    lines:
    - Then it’s too big a step for now, and that’s okay.
    - No need to force it.

step_unsure:
  lines:
  - Hesitating is fine. Picture the smallest version of it, two minutes and no more. Would that be manageable, or shall I find another idea?
  - You don’t have to commit to it. Would you like to try it once and see, or hear something else?
  quick_replies: [accept, alternative]

step_agreed:
  lines:
  - Good. Plans with a time attached tend to happen. When could you do it?
  - I’m glad. When would be a good moment?
  - That’s a real step. When will you get the chance?
  quick_replies: [today, this_week]

step_scheduled:
  lines:
  - That’s a plan. Count it as a success if you try it, whatever comes of it. I’ll ask how it went next time you’re here.
  - Good. If the moment turns out to be wrong, moving it is fine. Come back and tell me how it goes.
  - Then it’s settled. Keep it small, and let me know what happens.
  quick_replies: [what_if, quiz, goodbye]

step_review:
  lines:
  - 'Last time you planned to try this: “{step}” How did it go?'
  - 'We left off with this: “{step}” Did you get a chance to try it?'
  quick_replies: [went_well, went_badly, not_yet]

step_reminder:
  lines:
  - Whenever you like, I’d also love to hear how your last step went.
  - I haven’t forgotten the step you planned, either. We can come back to it.

step_postponed:
  lines:
  - That’s okay, the right moment can be hard to find. Do you still want to try it, or would something else suit you better?
  - No rush. Shall we keep that step, or swap it for an easier one?
  quick_replies: [accept, alternative, change_topic]

share_success:
  lines:
  - That’s lovely to hear. What do you think made the difference?
  - I’m really glad. It’s worth noticing what went right. What did you do that helped?
  - Good news. What would you like to keep from how that went?
  cases:
  - pattern: love my|so lucky|so happy|really happy|nothings wrong
    lines:
    - That’s a lovely thing to be able to say. What do you appreciate most about them?
  - pattern: engaged|married|propos|moved in|pregnant
    lines:
    - Congratulations! That’s a big moment. What are you looking forward to most?

success_cause:
  lines:
  - 'That’s worth holding on to. Tell your partner too: people repeat what they hear was appreciated.'
  - Remember that for a harder day. It shows what the two of you can do.
  quick_replies: [quiz, change_topic, goodbye]

next_options:
  lines:
  - Would a practical step help, or the words to raise it?
  - Shall we turn that into something you can do?
  - Where would you like to go from here?
  quick_replies: [advice, script, change_topic]

repetition:
  lines:
  - My answer hasn’t changed.
  - It’s still the best answer I have.
  - I can only say it again.

results.none:
  lines:
  - You haven’t finished a quiz yet, so I have nothing to go on. This one takes under a minute, and then I can tell you what stands out.
  - There are no finished quizzes for me to read yet. Play this one and ask me again.
  quick_replies: [opener_arguments, opener_growth]

results.first_trait:
  lines:
  - 'Your clearest leaning is “{pole}”: {pole_count} of your {answer_count} answers on that theme point that way.'
  - “{pole}” describes you best so far, going by {pole_count} of {answer_count} answers on that theme.

results.second_trait:
  lines:
  - Next comes “{pole}” ({pole_count} of {answer_count}).
  - “{pole}” shows too ({pole_count} of {answer_count}).

results.mixed_traits:
  lines:
  - 'Your answers don’t lean strongly one way yet: you seem to judge each situation on its own.'
  - So far you take things case by case, with no single leaning standing out.

results.match_rate:
  lines:
  - You and {partner} gave the same answer to {match_count} of {question_count} recent questions ({percent}%).
  - In your recent quizzes together, you and {partner} matched on {match_count} of {question_count} ({percent}%).

results.guess_rate:
  lines:
  - You guessed {match_count} of {partner}’s {question_count} answers right ({percent}%).
  - Predicting {partner}, you got {match_count} of {question_count} right ({percent}%).

results.latest:
  lines:
  - Here’s your latest.
  - This is the most recent.

results.next_shared:
  lines:
  - Shall we look at where you differ, or where you agree?
  - The single answers say more than the totals. Which would you like to see?
  quick_replies: [comparison, agreement, quiz]

results.next_solo:
  lines:
  - These are preferences, not grades. Each new quiz sharpens the picture.
  - None of this is good or bad. It’s what a partner would find useful to know about you.
  quick_replies: [quiz, opener_growth]

comparison.not_linked:
  lines:
  - I can compare answers once you’ve linked with a partner and finished a quiz together. Until then, I can tell you what your own answers show.
  - That takes two. Invite your partner from the Play tab and finish a couple quiz, then ask me again.
  quick_replies: [results, quiz]

comparison.none:
  lines:
  - You haven’t finished a couple quiz together yet, and I never see what your partner answers alone. Play this one as a couple and I’ll show you how you compare.
  - I can only compare quizzes that you’ve both finished as yourselves. This would be a good first one.
  quick_replies: [results, next_quiz]

comparison.no_mismatch:
  lines:
  - So there’s no difference to show yet. A new subject might turn one up.
  - Not a single difference so far. This one may test that.
  quick_replies: [agreement, next_quiz]

comparison.no_match:
  lines:
  - No shared answer yet, which leaves plenty to be curious about. Try another subject.
  quick_replies: [comparison, next_quiz]

comparison.mismatch:
  lines:
  - Here’s a difference worth a conversation.
  - This is one where you saw it differently.
  - You parted ways on this one.

comparison.match:
  lines:
  - “{question}” You both chose “{own_answer}”. Common ground like that is easy to overlook, so it’s worth saying out loud.
  - On “{question}” you both said “{own_answer}”. That’s one thing you don’t need to negotiate.
  quick_replies: [comparison, quiz]

quiz.for_topic:
  lines:
  - This one is close to what we’ve been talking about.
  - This quiz touches the same ground.

quiz.any:
  lines:
  - I’d try this one next.
  - Here’s a good one.
  - How about this?

quiz.linked:
  lines:
  - Play it as a couple, then ask me where you differ.
  - 'Choose Guess for a twist: the misses make the best conversations.'
  - Afterwards, pick just one answer that surprised you and ask about it.
  quick_replies: [next_quiz, results]

quiz.solo:
  lines:
  - Go with your first instinct, then ask me what it shows.
  - Notice which cards make you hesitate. Those are the ones worth talking about.
  quick_replies: [next_quiz, results]

citation.mismatch:
  lines:
  - One of your quizzes may show where it starts.
  - You two answered a related question differently.

citation.match:
  lines:
  - Your quizzes show some common ground to build on.
  - It may help that you already agree on something close to this.

citation.own:
  lines:
  - One of your own answers touches on this.
  - This came up in one of your quizzes.

answer.mismatch:
  lines:
  - “{question}” You chose “{own_answer}” and {partner} chose “{partner_answer}”.

answer.match:
  lines:
  - “{question}” You both chose “{own_answer}”.

answer.own:
  lines:
  - “{question}” You chose “{own_answer}”.

answer.prediction:
  lines:
  - “{question}” You guessed “{prediction}”, and {partner} chose “{partner_answer}”.

card_title.solo:
  lines:
  - '{quiz} · Solo'

card_title.shared:
  lines:
  - '{quiz} · {percent}% same'

card_title.guess:
  lines:
  - '{quiz} · {percent}% guessed'

card_caption.mismatch:
  lines:
  - You differed on {subject}

card_caption.match:
  lines:
  - You agreed on {subject}

card_caption.own:
  lines:
  - You said “{own_answer}” to {subject}

card_caption.prediction:
  lines:
  - Your guess about {subject}
