# Topics that the dialogue selects itself. "general" also continues any topic whose own lines are used up.

- id: general
  name: Something else
  reflections:
  - It sounds as if this has been on your mind for a while.
  - If it matters enough to write down, it matters enough to look at.
  - It can be hard to see a situation clearly while you’re standing in it.
  - You’re giving this real thought, which is a form of care in itself.
  - More than one feeling can be true here at the same time.
  - You don’t have to solve all of it at once.
  questions:
  - text: Which part of it bothers you most?
    quick_replies:
    - text: What happened
      response: Then it helps to be exact about that one event, and leave the rest aside for now.
    - text: How it was handled
      response: So the response hurt more than the event. That part can still be repaired.
  - text: Is this a one-off, or something that keeps coming back?
    quick_replies:
    - text: A one-off
      cues: [once]
      response: One moment can sting without defining anything.
    - text: It keeps coming back
      cues: [often]
      response: Things that keep returning usually have a need underneath that hasn’t been met yet.
  - text: What do you need most right now?
    quick_replies:
    - text: To be understood
      cues: [heard]
      response: Then being heard comes before any fixing, and it’s fine to ask for exactly that.
    - text: For something to change
      cues: [change]
      response: Then it helps to name a change small enough to see within a week.
  - text: Does the other person know how much this affects you?
    quick_replies:
    - text: Yes, I’ve said so
      cues: [spoke_up]
      act: affirm
      response: So it’s been said, and what’s missing is a response you can feel.
    - text: Not really
      cues: [kept_quiet]
      act: deny
      response: Then they may be reacting to a much smaller version of this than the one you’re living with.
  - text: When is it a little better, even briefly?
    quick_replies:
    - text: When we have time together
      cues: [fun]
      response: That tells you the connection is still there when it gets room.
    - text: Hardly ever
      cues: [denial]
      response: That’s wearing. It makes looking after yourself more important, not less.
  - text: Who else do you have to lean on?
    quick_replies:
    - text: Friends or family
      cues: [support]
      response: Good. Let them help, even if it’s only with company.
    - text: No one, really
      cues: [nobody]
      act: deny
      response: That makes everything heavier. Even one person who knows would lighten it.
  steps:
  - 'Write three lines: what happened, how it felt, and what you’d like instead. The third line is the one to say out loud.'
  - 'Ask for ten unhurried minutes. Take turns: one talks, and the other only says back what they heard.'
  - For one week, note when it’s better and when it’s worse. Patterns are easier to talk about than moods.
  - Talk it over with one friend who wishes you both well, and notice what you hear yourself saying.
  - Do one thing this week that’s purely good for you. Problems look different when you’re less depleted.
  scripts:
  - Something’s been on my mind, and I’d like to tell you about it. Is now a good time?
  - I don’t need you to fix this. I’d just like you to understand how it is for me.
  - How does this look from your side? I really want to know.
  explanation: 'Most recurring hurts come down to a few questions: do I matter to you, can I count on you, and am I free to be myself? The surface subject is often standing in for one of them.'
  normality: Every relationship has things that don’t sit right. The better test is whether you can bring them up and be taken seriously.

- id: mismatch
  name: A different answer
  reflections:
  - A different answer isn’t a fault in either of you. It’s something you now know.
  - Two people can read the same card and picture quite different scenes.
  - It’s easier to meet a difference in a quiz than in the middle of real life.
  questions:
  - text: Did their answer surprise you?
    quick_replies:
    - text: Yes, it did
      cues: [affirmation]
      act: affirm
      response: Then you’ve learned something new, and there’s probably a story behind it.
    - text: No, I expected it
      cues: [denial]
      act: deny
      response: So it’s a familiar difference, and a quiz is a gentle excuse to bring it up.
  - text: Has this ever come up between you in real life?
    quick_replies:
    - text: Yes, it has
      cues: [often, tense]
      act: affirm
      response: Then the quiz has put a name to something you’ve both felt.
    - text: Not so far
      cues: [kept_quiet]
      act: deny
      response: Then you get to talk about it while nothing is at stake.
  - text: How much does this one matter to you?
    quick_replies:
    - text: A lot
      cues: [affirmation]
      response: Then say so plainly. They may think it was only a card in a game.
    - text: Not much
      cues: [denial]
      act: deny
      response: Then you can afford to be purely curious about it.
  - text: Can you guess why they answered that way?
    quick_replies:
    - text: I think so
      cues: [affirmation]
      act: affirm
      response: Hold that guess lightly, and see whether they tell it the same way.
    - text: No idea
      cues: [unsure]
      act: unsure
      response: That makes it a good question to ask, since you really don’t know.
  - text: Would you need to agree on this, or just understand each other?
    quick_replies:
    - text: We need to agree
      response: Then aim for one arrangement you can both live with, not the same opinion.
    - text: Understanding is enough
      cues: [heard]
      response: That takes the pressure off. Many differences only need to be known.
  steps:
  - Each describe the scene you pictured when you read the card. You may find you answered different questions.
  - Each give it a score from 1 to 10 for how much it matters. Where the scores are far apart, lean towards whoever cares more.
  - Change one detail at a time until one of you would switch answers. That’s where the real line is.
  scripts:
  - I noticed we answered that one differently. What were you picturing?
  - I’m not trying to change your mind. I’d just like to know where that comes from for you.
  explanation: Answers like these mostly come from what was usual at home and from earlier relationships. With only two choices, a small difference can also look like a big one.
  normality: Completely. No two people match on everything, and how you talk about a difference counts for more than how many you have.

- id: guess
  name: A guess
  reflections:
  - A missed guess isn’t a sign that you don’t know each other. People keep changing.
  - We tend to fill the gaps with what we’d choose ourselves.
  questions:
  - text: Is this something you two have ever talked about?
    quick_replies:
    - text: Yes, we have
      cues: [spoke_up]
      act: affirm
      response: Then it’s worth checking whether the view has moved since.
    - text: No, never
      cues: [kept_quiet]
      act: deny
      response: Then there was little to go on, and now there’s a reason to talk.
  - text: Does it change anything for you?
    quick_replies:
    - text: A little
      cues: [partly]
      act: affirm
      response: That’s worth mentioning while it’s still small.
    - text: No, I’m just curious
      cues: [denial]
      act: deny
      response: Curiosity is the best mood to bring to it.
  steps:
  - 'Swap the stories behind it: one explains the guess, and the other the real answer.'
  - Play the same quiz with the roles reversed, and compare what surprised each of you.
  scripts:
  - That one made me curious. Can we compare what we were each thinking?
  explanation: Couples often assume they think alike, so guesses drift towards the guesser’s own view. The misses show where there’s more to learn.
  normality: Very. Even people who’ve been together for decades miss plenty of guesses.

- id: abuse
  name: Staying safe
  reflections:
  - What’s happening is their choice. Nothing you said or did makes it your fault.
  - It’s common to feel love, fear and doubt all at once. That doesn’t make it less real.
  - Always watching someone’s mood is exhausting.
  - You’ve been finding ways to get through this, and that takes strength.
  - You deserve to feel safe with the person closest to you.
  - You don’t have to be sure what to call it before you ask for help.
  questions:
  - text: Does anyone you trust know what’s been happening?
    quick_replies:
    - text: Yes, someone knows
      cues: [support]
      act: affirm
      response: I’m glad. Keep that person close, and tell them if anything changes.
    - text: No one knows
      cues: [nobody]
      act: deny
      response: Then telling me was a big step. Silence is very common, and nothing to be ashamed of.
  - text: Has it been getting worse or more frequent?
    quick_replies:
    - text: Yes, it has
      cues: [worse]
      act: affirm
      response: Please take that seriously and ring a helpline soon. Choking, weapons or threats to kill mean urgent danger.
    - text: About the same
      cues: [same]
      act: deny
      response: It doesn’t have to get worse to be serious enough for help.
  - text: Is there somewhere you could go at short notice?
    quick_replies:
    - text: Yes, there is
      cues: [support]
      act: affirm
      response: Good. Think through how you’d get there, by day and at night.
    - text: No, nowhere
      cues: [denial]
      act: deny
      response: A helpline can look for a safe place for you, even if you have no money.
  - text: Can you use your phone without being checked on?
    quick_replies:
    - text: Yes, I can
      act: affirm
      response: Good. That gives you a private way to reach help.
    - text: Not always
      act: deny
      response: Then delete this conversation when we finish, and borrow a phone for any calls.
  steps:
  - Ring a domestic abuse helpline when you’re alone. You needn’t give your name or plan to leave. Get help has the number.
  - Tell one person you trust, and agree on a code word that means “call the police for me”.
  - Keep your ID, some money, keys and any medicine where you can reach them quickly, or leave copies with someone.
  - Record dates and what happened, somewhere your partner can’t get at, such as with a friend or your doctor.
  scripts: []
  explanation: Abuse is about control. Stress, drink or jealousy may be given as reasons, but they don’t cause it, and neither do you. Kind spells in between are often part of the pattern.
  normality: It happens to many people, but it isn’t an ordinary relationship problem and you aren’t overreacting. Being hurt, controlled or afraid is never something you have to accept.
