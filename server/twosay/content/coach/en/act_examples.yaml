# Training messages by dialogue act. Topic examples also count as "elaborate".
greeting:
- hi
- hello
- hey
- hey there
- hiya
- good morning
- good evening
- hi coach
- hello again
- heyy
- yo
- hi how are you
- how are you
- what's up
- I'm back
- are you there
- morning
- hello, anyone there?
- how's it going
- good afternoon

goodbye:
- bye
- goodbye
- see you
- good night
- gotta go
- talk later
- that's all for now
- I have to go now
- see you tomorrow
- thanks bye
- that's enough for today
- I'm off to bed
- ttyl
- ok bye for now
- catch you later
- that's it for today thanks
- night

thanks:
- thanks
- thank you
- thanks a lot
- thank you so much
- that helps
- that was helpful
- cheers
- appreciate it
- ok thanks
- great advice
- I feel better now
- thanks, that makes sense
- this helped a lot
- good idea thanks
- you've been a big help
- that's really useful
- I needed to hear that

affirm:
- 'yes'
- yeah
- yep
- sure
- ok
- okay
- exactly
- that's right
- I think so
- definitely
- sounds good
- I'll try that
- I can do that
- makes sense
- 'true'
- ok I'll give it a go
- alright
- yes please
- good idea
- will do
- worth a try
- I guess so
- yeah I could try
- pretty much
- fair enough
- I'll do it tonight
- ok I will talk to him
- that could work
- yes it is
- of course
- got it
- I like that

deny:
- 'no'
- nope
- not really
- nah
- no it isn't
- not at all
- I don't think so
- never
- not yet
- no I haven't
- no thanks
- definitely not
- not exactly
- no he doesn't
- no we didn't
- not right now

unsure:
- I don't know
- not sure
- maybe
- idk
- no idea
- hard to say
- hmm
- I can't tell
- it depends
- possibly
- I'm not sure really
- kind of
- haven't thought about it
- I don't know where to start
- who knows
- no clue honestly
- I can't explain it
- good question

express_emotion:
- I feel so sad
- I'm really angry
- I'm exhausted
- feeling low today
- I feel awful
- I'm so stressed
- I can't stop crying
- I'm upset
- I feel lonely
- I'm anxious
- I'm so confused
- ugh I'm fed up
- it hurts
- I feel terrible
- bad day
- I'm scared
- I feel guilty
- I'm not okay
- everything feels heavy
- I'm so frustrated
- I feel like crap
- this sucks
- I'm overwhelmed
- I feel lost

request_listening:
- I just need to vent
- can you just listen
- I don't want advice
- I just want to talk
- let me get this off my chest
- no solutions please
- I need someone to talk to
- can I just rant
- just hear me out
- stop asking questions and listen
- can we talk
- can I tell you something
- I need to let it out

share_success:
- it worked
- we talked and it went well
- we made up
- things are much better
- I tried it and he listened
- we had a lovely date
- she apologised and we're good
- we got engaged
- I did it and it helped
- we had a great talk last night
- good news, we sorted it out
- it went better than I expected
- I'm so happy with him
- we haven't argued all week
- it went well
- things are great between us
- I finally told her and she understood
- he actually said yes

ask_advice:
- what should I do
- any advice
- what do you suggest
- help me
- how do I fix this
- what can I do about it
- give me a tip
- what would you do
- how do I handle it
- so what now
- where do I start
- what's the next step
- tell me what to do
- how can we make it better
- I need advice
- any ideas
- what could I try
- how do I deal with this
- ok but how
- I need help with my relationship
- how do I stop

ask_script:
- what should I say
- how do I say it
- how do I bring it up
- give me the words
- how do I tell him
- what do I text her
- can you write me a message
- how should I phrase it
- how do I start the conversation
- give me an example sentence
- how can I say that without a fight
- what exactly do I say
- another way to say it
- help me word it

ask_alternative:
- anything else
- another idea
- what else can I try
- give me another one
- any other suggestions
- something different
- is there another way
- more ideas please
- what else
- other options?
- something easier
- tell me more
- got anything else
- one more

ask_what_if:
- what if he gets defensive
- what if she gets angry
- what if it doesn't work
- what if they say no
- and if he shuts down?
- what if she cries
- what if he laughs at me
- what if it turns into a fight
- but what if nothing changes
- suppose she ignores it
- he'll just get defensive
- she will probably get mad
- I'm worried he'll take it badly
- what if I freeze

ask_explanation:
- why does this happen
- why does he do that
- why do I feel this way
- what does it mean
- why is she like this
- what causes it
- can you explain
- why
- help me understand
- where does it come from
- why do we keep doing this
- why would that help
- what's behind it
- why am I like this

ask_clarification:
- what do you mean
- I don't understand
- huh
- what
- I don't get it
- sorry what?
- can you rephrase that
- meaning?
- say that more simply
- I didn't understand the question
- like what
- for example?

ask_normality:
- is this normal
- is that common
- do other couples go through this
- am I the only one
- is it weird
- does everyone feel like this
- is that healthy
- is it normal to feel this way
- am I overreacting
- is that a red flag
- is that bad
- am I being too sensitive
- should I be worried
- am I asking too much
- am I crazy

ask_verdict:
- who is right
- am I wrong
- is it my fault
- should I leave him
- should we break up
- does he love me
- will we last
- is she the one
- whose fault is it
- just tell me yes or no
- am I the bad guy
- do you think he's lying
- is he cheating
- should I forgive her
- will she come back
- is it over
- do you think I should stay

ask_results:
- what do my results say
- what do my answers say about me
- show my results
- how did I do
- what did you learn from my quizzes
- tell me about my last quiz
- analyse my results
- what kind of partner am I
- what's my score
- summarise my quizzes
- what do you know about me
- explain my quiz result
- what do our results say
- how well do I know my partner
- how did my guesses go
- what are my traits

ask_comparison:
- where do we differ
- where do we disagree
- how compatible are we
- compare our answers
- what did we answer differently
- what are our biggest differences
- how similar are we
- what's our match rate
- are we a good match
- which questions did we disagree on
- show another difference
- what did my partner answer
- show me his answers
- what did she pick in her quiz

ask_agreement:
- where do we agree
- what do we have in common
- what did we answer the same
- where do we match
- what are our strengths
- what are we good at
- which quiz did we match most on
- where are we most alike

ask_quiz_recommendation:
- which quiz should we take
- recommend a quiz
- suggest a quiz for us
- what should we play next
- is there a quiz about this
- give me a quiz
- which test should I do
- a fun quiz for tonight
- what quiz next
- pick a quiz for me
- another quiz

already_tried:
- I've tried that
- already did that
- tried it, didn't work
- we did that before
- I've said that a hundred times
- been there done that
- that didn't work
- I already told him
- it didn't help
- I've tried everything
- did that and nothing changed
- it went badly
- I tried and it got worse

reject_advice:
- that won't work
- I can't do that
- I don't want to do that
- he'd never go for it
- that's not me
- bad idea
- that's too hard
- no way I'm saying that
- that would make it worse
- sounds cheesy
- easier said than done
- why should I be the one to do it
- I'm not ready for that
- that's not realistic
- I don't like that idea
- we don't have time for that

correct_topic:
- that's not what I meant
- you misunderstood
- no that's not it
- that's not the problem
- you got it wrong
- it's not about that
- I didn't say that
- wrong topic
- that's not my issue
- you've got it backwards
- it's the other way round

change_topic:
- can we talk about something else
- new topic
- let's change the subject
- something else
- I have another question
- different issue
- let's move on
- I don't want to talk about this
- start over
- there's another thing
- forget it
- never mind

ask_identity:
- are you a real person
- are you a bot
- who are you
- are you AI
- what can you do
- are you a therapist
- what's your name
- how do you work
- is this chatgpt
- am I talking to a human
- how can you help me
- what can I ask you

ask_privacy:
- can my partner see this
- is this private
- will you tell him
- who can read this chat
- is this confidential
- does she see what I write here
- are my messages saved
- how do I delete this conversation
- what did my partner tell you
- does he talk to you too

complain:
- you're useless
- this isn't helping
- you're not listening
- you keep repeating yourself
- stupid bot
- that's so generic
- waste of money
- you already asked that
- you don't understand me
- this is rubbish
- you sound like a robot
- stop asking questions
- shut up
- you didn't answer my question
- fuck off
- terrible advice

ask_professional_advice:
- should I see a therapist
- do we need couples counselling
- is he a narcissist
- do I have depression
- what medication should I take
- can you diagnose me
- do I need a lawyer
- what are my legal rights
- is she bipolar
- how do I find a counsellor
- should I stop my antidepressants
- who gets the house legally
- would therapy help
- do I have an anxiety disorder
- could I be pregnant

off_topic:
- what's the weather like
- tell me a joke
- who won the match
- write my essay
- what's 2+2
- recipe for pasta
- what is the capital of France
- help me with python code
- what time is it
- should I buy bitcoin
- who will win the election
- my laptop won't start
- translate this to Spanish
- how do I lose weight
- recommend a good phone
- sing me a song
- how tall is everest
- my car is making a noise
- do you like pizza
- help with my maths homework
- latest news
- book me a flight

elaborate:
- it started last year
- mostly in the evenings
- about three months
- we've been together five years
- he just walks away
- she says I'm overreacting
- usually after work
- almost every day
- a bit of both
- when we're tired
- I go quiet
- we live together
- he says he's busy
- I told her last week
- it's mostly me
- mostly him
- not being asked
- since the baby
- it was different at the start
- she gets defensive
- on weekends
- small things
- I end up apologising
- he promised to change
- because I don't want to upset her
- more time together
- last night
- tomorrow after dinner
- I want him to notice
- we both do
- he doesn't care
- yes but only when he's stressed
- no, she always changes the subject
- I still love him
- we have two kids
- a hug would be enough
- I usually just let it go
- he works a lot
- she thinks it's fine
- to feel like I matter
- he said it was nothing
- I haven't told anyone
