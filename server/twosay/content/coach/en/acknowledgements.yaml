# Responses to a detail of the message, in any topic. The first match with an unused line wins.

- pattern: (says?|said|tells? me|told me|thinks?|calls? me) (that )?(im |i )?(just )?(being )?(overreact|too sensitive|dramatic|crazy|paranoid|nag|making it up|too much|needy)
  lines:
  - 'Being told you’re making too much of it leaves you with two hurts: the thing itself, and not being believed.'
  - It’s hard to keep raising something once your reaction has become the subject.

- pattern: (they|partner|theyre) (\w+ ){0,2}defensive|turns? it (back |around )+on me|blames me|(says?|said) its my fault
  lines:
  - So you bring up a hurt and end up defending yourself. No wonder it doesn’t get resolved.
  - When it turns into whose fault it is, the thing you raised gets lost.

- pattern: (they|partner) (\w+ ){0,2}(shuts? down|walks? (away|off|out)|goes (quiet|silent)|changes the subject|leaves the room|avoids|clams up|wont (talk|discuss))
  lines:
  - It’s hard to sort anything out when the conversation closes just as you open it.
  - The more they retreat, the more you’re left holding it alone.

- pattern: (they|partner) (\w+ )?promis\w+ .*(but|never|again)|(and|but) never does|nothing (ever )?changes|(keeps|kept) (doing it|happening)|back to (normal|the same)
  lines:
  - When the words are right and nothing changes, it gets harder to believe the next promise.
  - It’s the repetition that wears you down, more than any single time.

- pattern: (they|partner) (\w+ ){0,2}(brush\w+ (it|me) off|laughs it off|dismiss\w+|rolls them eyes|(says?|said|thinks?) (its|it was|everything is|everythings) (fine|nothing|no big deal|not a big deal))
  lines:
  - So it’s small to them and not to you. That gap can hurt more than the thing itself.
  - It’s lonely to be the only one who thinks there’s something to talk about.

- pattern: (they|partner) (\w+ ){0,2}(gets?|got) (\w+ )?(angry|mad|annoyed|irritated|snappy|upset)
  lines:
  - If raising it brings a flare-up, it makes sense that you think twice before speaking.
  - Then you end up handling their reaction, and your own point has to wait.

- pattern: (they|partner) (\w+ )?(apologi[sz]ed|said sorry|says sorry)
  lines:
  - An apology matters, and it can still take your feelings a while to catch up.

- pattern: i (\w+ ){0,3}(apologi[sz]\w+|say(ing)? sorry|give in|giving in|back down)
  lines:
  - Being the one who makes peace ends the moment, but your side of it may never get heard.

- pattern: i (\w+ ){0,2}(shut down|go quiet|stay quiet|say nothing|bottle|keep it (in|to myself)|let it go|laugh it off|pretend)
  lines:
  - Keeping it in avoids a scene, but it doesn’t go anywhere. It just waits.
  - Going quiet protects you in the moment, though they may not know how much is behind it.

- pattern: i (\w+ ){0,2}(yell|shout|snap|lose it|lost it|blow up|blew up|lose my temper)
  lines:
  - It takes honesty to name your own part. Volume often rises when you don’t feel you’re getting through.

- pattern: (havent|never|not) (\w+ )?(told|talked to|said anything|brought it up|mentioned it)|(they|partner) doesnt know
  lines:
  - So you’ve been carrying this without them knowing. Saying it here is a first rehearsal.

- pattern: (i|ive) (\w+ )?(told|asked|talked to) them (\w+ ){0,4}(times|again|before|already)|tried talking
  lines:
  - You’ve already spoken up, so this isn’t for lack of trying.

- pattern: (lovely|great|sweet|kind|good|nice|fine|amazing) (\w+ )?(most of the time|otherwise|the rest of the time|usually)|(usually|otherwise|normally) (theyre )?(\w+ )?(lovely|great|sweet|kind|good|nice)
  lines:
  - The good side is real, and that’s what makes this confusing. It doesn’t cancel the part that hurts.
  is_safe_after_abuse: true

- pattern: i (\w+ ){0,2}miss (them|us|my partner|how|the way)
  lines:
  - Of course you do. Missing someone comes in waves, often when you least expect it.
  is_safe_after_abuse: true

- pattern: (i|ive) (\w+ )?(stopped|quit|given up|gave up) (going|seeing|asking|trying|telling|bringing)|i dont (even )?(go out|bother|ask) any ?more
  lines:
  - So you’ve been giving things up to avoid the trouble. That keeps the peace, at a price that tends to grow.

- pattern: (when|whenever|every time|if) i (\w+ ){0,2}(go out|see my|meet|out with)
  lines:
  - So something that ought to be fun now comes with a cost attached.

- pattern: (was|were) my (best friend|whole world|everything|rock)
  lines:
  - Then you’ve been hurt by the very person you’d normally turn to. That’s a double loss.

- pattern: cant (even )?(look at them|stand to|stop (thinking|picturing|replaying))|keep (thinking|picturing|replaying)|in my head
  lines:
  - A mind goes back and back to what it hasn’t made sense of yet. It’s tiring, and it does ease.

- pattern: (they|partner) (\w+ )?(bought|spent|ordered|booked)
  lines:
  - One purchase can say a lot about who gets a say.

- pattern: nowhere (else )?to go|cant afford to|financially dependent
  lines:
  - Practical worries like that are real, and they deserve a plan of their own.
  is_safe_after_abuse: true

- pattern: (my )?(friends|family|everyone|mother|sister) (\w+ )?(says?|tells? me|thinks?) (i|to|that)
  lines:
  - It’s hard to hear yourself think with other people’s opinions in the room.

- pattern: 'i (just )?(want|wish|need) (them|my partner|they|theyd|hed|shed) '
  lines:
  - That’s a clear wish, and clear wishes are much easier to respond to than disappointment.

- pattern: (scared|afraid|nervous|worried) (to|about|of) (\w+ )?(tell|say|ask|bring|rais)
  lines:
  - Being nervous to raise it usually means that the answer matters to you.
  is_safe_after_abuse: true

- pattern: not (being )?(asked|consulted|included|told)|(without|never|doesnt|didnt) (even )?(ask|tell|consult)(s|ing)? me|left out|behind my back
  lines:
  - Then it’s about being included, more than the thing itself.
  - Finding out afterwards can make you feel like a bystander in your own relationship.

- pattern: unheard|(not|never|dont) (being |feel )?(heard|listened to)|ignored(?! (it|the))|invisible|talking to a wall
  lines:
  - Not feeling heard makes even small things heavy.

- pattern: unappreciated|for granted|(never|doesnt|dont) (\w+ )?(notice|appreciat|thank)|(not|never) (a|them) priority|like i (dont )?matter
  lines:
  - Wanting to be noticed isn’t asking a lot. It’s how you know you matter to someone.

- pattern: (they|partner) doesnt (even |seem to |really )?care|dont think they cares
  lines:
  - When it looks as if they don’t care, that can hurt more than an argument would.

- pattern: (its|it was|is it|probably|maybe its) (all )?my fault|blame myself|(somethings|something is|whats) wrong with me|im the problem
  lines:
  - You’re being hard on yourself. Hurting over something doesn’t mean you caused it.
  is_safe_after_abuse: true

- pattern: not (good |pretty |attractive )?enough for|im not (good )?enough|feel (\w+ )?(worthless|ugly|unwanted|unloved|rejected)
  lines:
  - That’s a painful thing to feel about yourself, and a feeling like that isn’t a measure of your worth.

- pattern: (scared|afraid|terrified|worried|fear|dont want) (\w+ ){0,3}(los(e|ing) them|leave me|leaving me|will leave|shell leave|hell leave)
  lines:
  - The fear of losing someone makes every move feel risky. It also shows how much this matters to you.

- pattern: (scared|afraid|terrified|fear|dont want) (\w+ ){0,3}alone
  lines:
  - The thought of being alone can be very loud. It deserves a hearing, though not the only vote.

- pattern: dont want to (hurt|upset)
  lines:
  - You’re trying to be careful with their feelings. Yours need some of that care too.

- pattern: i (still|really|do) love them|i love them (so much|but)
  lines:
  - You can love someone and still be hurt by how things are. One doesn’t cancel the other.
  - The love is clear in how you talk about this, and it’s why it’s so hard.
  is_safe_after_abuse: true

- pattern: cant (sleep|eat|focus|concentrate)|not (sleeping|eating)|(awake|up) (all|at) night
  lines:
  - When it reaches your sleep and your days, it’s taking a real toll. If that goes on for weeks, tell a doctor too.
  is_safe_after_abuse: true

- pattern: (i|im|ive) (\w+ ){0,3}(cry|crying|cried|in tears)
  lines:
  - I’m sorry. Tears usually mean that something important is at stake.
  is_safe_after_abuse: true

- pattern: (since|after) (\w+ ){0,3}(baby|birth)|newborn|new baby|toddler
  lines:
  - 'A small child changes everything at once: sleep, time and patience. Many couples lose their footing there.'

- pattern: (im|shes|theyre|partner is) (\w+ ){0,2}pregnant
  lines:
  - With a baby on the way, it’s natural that this feels more urgent.
  is_safe_after_abuse: true

- pattern: (we|i) have (\w+ ){1,2}(children|child|son|daughter)|(for|because of|in front of) the children
  lines:
  - With children in the picture, you’re weighing more than your own feelings.
  is_safe_after_abuse: true

- pattern: (they|partner|theyre) (\w+ ){0,2}(works? (a lot|late|long|so much|all)|always working|busy|stressed)|long hours|night shifts?|new job
  lines:
  - Pressure from outside often leaves a relationship with the leftovers. That explains some of it, without making it easy.

- pattern: after work|when (were|im|theyre|we are) (both )?(tired|stressed|hungry)|late at night|in the evenings?
  lines:
  - So it tends to come when there’s least energy left. Timing may be a bigger part of this than it seems.

- pattern: (i|im|ive|feel|feeling) (\w+ ){0,2}(exhausted|drained|worn out|tired|fed up|sick of|had enough)
  lines:
  - You sound worn out. Carrying something day after day does that.
  - Being this tired usually means you’ve been trying for a long time.
  is_safe_after_abuse: true

- pattern: (i|im|feel|feeling|so) (\w+ ){0,2}(lonely|alone)\b|no one to talk|nobody to talk|havent told anyone
  lines:
  - That sounds lonely. I’m glad you’re saying it somewhere.
  - Feeling alone with it can be the hardest part.
  is_safe_after_abuse: true

- pattern: (im|i feel|i felt|i get|i got|i was|makes me|made me|feeling) (so |really |just |very )*(angry|livid|furious|mad|annoyed|frustrated|pissed|resentful)
  lines:
  - Anger often shows up where something feels unfair. It’s worth listening to.
  - That frustration makes sense when something matters and won’t shift.
  is_safe_after_abuse: true

- pattern: (im|i feel|i get|makes me|feeling) (so |really |just |very )*(anxious|worried|nervous|scared|afraid|stressed|overwhelmed|panick\w+)
  lines:
  - That kind of worry is hard to switch off. We can take it one piece at a time.
  - It’s tiring to be on alert so much.
  is_safe_after_abuse: true

- pattern: (im|i feel|i felt|i was|feeling) (so |really |just |very )*(guilty|ashamed|embarrassed|stupid|like an idiot)
  lines:
  - That’s an uncomfortable feeling to admit to, and I’m not here to judge you.
  is_safe_after_abuse: true

- pattern: (im|i feel|feeling) (so |really |just |very )*(confused|lost|torn|stuck)
  lines:
  - Feeling pulled in different directions is normal when something matters this much.
  is_safe_after_abuse: true

- pattern: (im|i feel|i felt|makes me|feeling) (so |really |just |very |feel )*(sad|down|low|awful|terrible|miserable|hurt|upset|heartbroken|devastated|unhappy|not ok|like crap|empty)|it (really |still |just )?hurts|bad day|this sucks
  lines:
  - I’m sorry. That sounds painful, and you don’t have to play it down here.
  - That’s a heavy thing to be feeling.
  is_safe_after_abuse: true

- pattern: (they|partner) (\w+ ){0,2}(says?|said|thinks?) (\w+ ){0,4}(tired|stressed|busy|not in the mood)
  lines:
  - “Tired” may be true and still not be the whole answer. It leaves you with nothing to work on.

- pattern: (they|partner|theyre) (\w+ ){0,4}(on them phone|scroll\w*|plays? (\w+ )?games|gaming|watch\w* tv)
  lines:
  - Competing with a screen for someone who’s right beside you is a particular kind of lonely.

- pattern: (takes?|took) them (\w+ )?side|never (takes my side|stands up|defends me|backs me)|wont stand up
  lines:
  - Having your partner on the other side can sting more than whatever started it.

- pattern: (they|partner) (\w+ ){0,4}(needs?|wants?|asked for) (some |more )?(space|time|a break)
  lines:
  - Being asked for space is hard when you don’t know how much, or for how long. It’s fair to ask both.

- pattern: (just|only) (a )?friends?\b|nothing (is )?going on|nothing happened
  lines:
  - That may be true, and it still doesn’t answer how it feels from where you stand.

- pattern: (they|partner) (\w+ )?(forgot|forgets|didnt remember)
  lines:
  - When something you care about gets forgotten, it’s easy to feel forgotten yourself.

- pattern: (they|partner) (\w+ )?(cancel\w*|bail\w*|flak\w+|stood me up|didnt show)
  lines:
  - You kept the time free and they didn’t. That would leave most people wondering where they rank.

- pattern: on read|(doesnt|didnt|hasnt|never) (\w+ )?(repl|text\w* back|answer|call)|takes (hours|days|ages|forever)
  lines:
  - Waiting for a reply leaves a gap, and the mind tends to fill it with the worst version.

- pattern: (i|ive) (\w+ )?(checked|looked (at|through)|went through|read|snooped\w*) (\w+ )?them (phone|messages|texts)
  lines:
  - Looking usually comes from a doubt that has nowhere else to go. It seldom settles it for long.

- pattern: (check|look|stalk|watch)\w* (at )?them (insta|stor|profile|social|photos|pictures)
  lines:
  - Each look promises a little relief and then starts the ache again.

- pattern: (already|now) (\w+ )?(seeing|dating|with|has) (someone|a new)|new partner|moved on
  lines:
  - Seeing them move on can feel like a verdict on what you had. Their speed says little about your worth.

- pattern: in front of (\w+ )?(friends|family|everyone|people|parents|mother)
  lines:
  - Having other people there adds embarrassment to the hurt.

- pattern: (calls?|called) me (\w+ )?(lazy|stupid|fat|selfish|names|boring|controlling|cheap)|compares? me
  lines:
  - Words about who you are stay much longer than a complaint about something you did.

- pattern: brings? up (the past|old|stuff from|things from)|drag\w* up
  lines:
  - Once old hurts join in, one argument turns into five and none gets finished.

- pattern: (dont|cant) (\w+ )?(trust|believe) (them|a word|anything)
  lines:
  - It’s tiring to weigh everything they say. Belief tends to return through what you see, more than what you’re told.

- pattern: (dont want to|hate to|afraid to|scared to) (\w+ )?(be|seem|sound|look|come across)\w* (\w+ ){0,2}(needy|clingy|controlling|nag|desperate|crazy|jealous|pushy)|hate nagging
  lines:
  - Asking once, plainly, for what you need doesn’t make you any of that.

- pattern: (like|just) (roommates|flatmates|housemates|strangers|siblings)
  lines:
  - Sharing a home without feeling like a couple can be lonelier than living alone.

- pattern: like (a|them|the) (maid|mother|servant|parent|babysitter|bank|atm)
  lines:
  - It’s hard to feel like someone’s partner when you’ve been handed that role.

- pattern: (never|nothing) (\w+ ){0,3}(good enough|right for them)|cant (do anything right|win)
  lines:
  - When nothing seems to count, it’s natural to wonder why you try.

- pattern: (wast\w+|running out of) (\w+ )?(time|years)|(im|nearly|almost|turning) (3|4)\d\b
  lines:
  - So time is part of this too. Wanting to know where you stand isn’t impatience.

- pattern: we (\w+ )?(live together|moved in|bought a|have a mortgage|share a)
  lines:
  - Sharing a home means there’s nowhere to step back from it.

- pattern: (were|we are|im) (engaged|getting married)|(the|our) wedding
  lines:
  - With a wedding in the picture, every problem can feel like a preview of the marriage.

- pattern: my (ex|last partner) (\w+ )?(cheated|lied|left)|been (cheated on|hurt|burned) before
  lines:
  - Once you’ve been hurt that way, you watch for it. That alarm had a reason, even if it now rings too early.

- pattern: my (parents|father|mother) (\w+ )?(divorced|fought|argued|left|never|used to|wasnt (around|there))|growing up|grew up
  lines:
  - What you saw at home early on tends to set what feels normal, and what feels dangerous.

- pattern: (mother|father|brother|sister|grand\w+|friend) (\w+ )?(died|passed)|miscarr
  lines:
  - I’m sorry. A loss like that reaches into everything, including how you are with each other.

- pattern: lost (them|my) job|laid off|redundant|unemployed|got fired
  lines:
  - Losing work shakes more than the budget. It gets at pride and routine too.

- pattern: i (\w+ ){0,2}(said|say) (\w+ ){0,2}(horrible|mean|awful|nasty|stupid|hurtful|things i)|i regret|i (messed|screwed|fucked) up
  lines:
  - You’re not dodging your part, and that’s where repair starts.

- pattern: (were|we are|we) both (\w+ )?(stubborn|proud|shout|yell)|neither of us (\w+ )?(back|apologi|giv)
  lines:
  - When you’re both waiting for the other to move, even a small first step changes a lot.

- pattern: (they|partner) (\w+ ){0,2}(cries|cried|crying)
  lines:
  - Once there are tears, it’s hard to finish your point without feeling unkind.

- pattern: (wont|refuses? to|doesnt want to) (go to|see|try|get) (\w+ )?(therap|counsel|help|doctor)
  lines:
  - You can’t accept help on someone else’s behalf. You can get some for yourself, though.

- pattern: (not|isnt) fair|unfair|why (is it )?always me
  lines:
  - A sense of unfairness turns into resentment if it goes unsaid for long.

- pattern: i (\w+ ){0,2}(overthink|spiral|assume the worst|imagine)
  lines:
  - Overthinking feels like working on the problem, but it mostly rehearses the fear.

- pattern: (i|im) (\w+ ){0,2}(helpless|useless|powerless)|dont know (what else|how to help)
  lines:
  - Caring this much with no obvious way to help is a hard place to be.

- pattern: (i|im) (\w+ ){0,2}(suffocat\w+|smothered|trapped|cant breathe)
  lines:
  - Needing more room doesn’t mean you care less.

- pattern: (i|im) (\w+ ){0,2}(numb|feel nothing|dont feel anything|stopped caring)
  lines:
  - Going numb is often what happens after feeling too much for too long.

- pattern: i (just )?(want|wish|need) (us|things|it|to feel|we)
  lines:
  - That’s a reasonable thing to want, and it gives you something to aim for.

- pattern: (dishes|laundry|bins|trash|cleaning|chores|socks)\b
  lines:
  - 'Small household things carry a bigger question: whose time counts.'

- pattern: (stupid|little|small|silly|dumb|tiny) (stuff|things)|over nothing
  lines:
  - When small things set it off, they’re usually standing in for something bigger.

- pattern: ^(it )?depends
  lines:
  - If it varies, the better days are worth studying. Something is different about them.

- pattern: (its|thats) them (own )?(money|salary)|they earn(ed|s) it
  lines:
  - “My money” and “our plans” are pulling against each other. Where one ends and the other starts is the thing to agree on.

- pattern: (didnt|dont|barely|hardly) (say|said|speak|spoke|talk)\w* (a (single )?word|at all|any ?more)|in silence|both on our phones
  lines:
  - Sitting together with nothing to say can feel further apart than a row.

- pattern: like (im )?a (teenager|child|suspect|criminal)|interrogat
  lines:
  - Having to account for yourself takes the feeling of being equals out of it.

- pattern: neither of us (\w+ ){0,2}(mind|care|notice)
  lines:
  - You minded enough to bring it here. They may be just as quietly bothered.

- pattern: i want (something|a) (real|serious|proper|relationship)
  lines:
  - Then you know what you want, which makes their answer much easier to read.

- pattern: used to|at the (start|beginning)|wasnt always
  lines:
  - So you know it can be different, and you miss that.

- pattern: every (single )?(day|night|time)|all the time|daily|constantly
  lines:
  - When it’s that frequent, there’s hardly time to recover in between.
  is_safe_after_abuse: true

- pattern: (together|married) (for )?(\w+ ){1,2}years
  lines:
  - That’s a lot of shared life, so of course this carries weight.

- pattern: (been|going on|like this) (\w+ ){0,3}(for|about|over|almost|nearly|like) (\w+ ){0,2}(years?|months|ages)\b(?! (ago|old))
  lines:
  - That’s a long time to live with it, and long enough to call it more than a bad patch.
  is_safe_after_abuse: true

- pattern: ^(\w+ ){1,2}(years|months)( now)?$
  lines:
  - After that long, it makes sense that you want some clarity.
  is_safe_after_abuse: true

- pattern: last night|yesterday|this morning|(days|week) ago|last week|just (happened|found out)
  lines:
  - So it’s still fresh. You don’t need to have made sense of it yet.
  is_safe_after_abuse: true

- pattern: (a )?bit of both|^both\b
  lines:
  - It often is a mix, and the two tend to feed each other.

- pattern: i do (everything|it all|all the)|(its|is) always me
  lines:
  - Carrying the whole load is tiring, and watching someone not notice is worse.

- pattern: (has|have|got) (a|them own|a spare|our) key|lets? themself in|unannounced|uninvited
  lines:
  - It’s hard to relax at home when you don’t get a say in who comes in, or when.

- pattern: (just )?(how|the way|who) (theyre|im)$|(means|mean) well
  lines:
  - That may explain it, but it leaves you to do all the adjusting.

- pattern: (im|finds? me) (\w+ )?(boring|annoying|a burden)|(bored|tired|sick) (of|with) me|lost interest
  lines:
  - That’s a painful thing to believe about yourself. When someone pulls back it’s easy to assume you’re the reason, and often you aren’t.

- pattern: (doesnt|dont|never) (even )?sees? (the|any|it)|(should have|just have to|only had to) ask
  lines:
  - Then the noticing falls to you as well, and that’s work too.

- pattern: (they|partner) (\w+ )?(ended (it|things)|dumped me|left me$|break up with me)
  lines:
  - So it wasn’t your choice. That’s a lot to catch up with.

- pattern: (nights?|evenings|mornings|weekends) (are|is) (\w+ ){0,2}(worst|hard|bad|tough)
  lines:
  - Those are the hours with the least to distract you, so it all gets louder.

- pattern: touched out|no energy|too tired (for|to)
  lines:
  - That sounds more like having nothing left by the end of the day than like a verdict on you.

- pattern: dont want to (pressure|push|force|rush)
  lines:
  - That’s considerate. Saying how you feel isn’t pressure, as long as “not now” is a welcome answer.

- pattern: never been (apart|away|through this)|first time (apart|we)
  lines:
  - So this is new for both of you, and you can’t be expected to know how to do it yet.

- pattern: (hides|hiding|guards) them (phone|screen)|(comes|coming) home late
  lines:
  - A change like that is hard not to read into, though on its own it doesn’t tell you why.

- pattern: (not|isnt|wasnt) my fault|even (when|if) im right|did nothing wrong
  lines:
  - Taking blame that isn’t yours buys some peace, but it leaves resentment behind.

- pattern: (never|hasnt) (done anything|given me (a|any) reason)
  lines:
  - It’s fair of you to say so. A feeling can be strong without anything having happened.

- pattern: (twice|times) a (day|week)|most (days|nights|weekends)
  lines:
  - So it’s a pattern and not a one-off.

- pattern: ^(about |like |nearly |it lasted )?(\d+|two|three|four|five|a few) days( last time| once| now)?$
  lines:
  - Days can feel very long when things aren’t right between you.

- pattern: (children|child|son|daughter) (\w+ ){0,3}(notic|sees?\b|hears?\b|pick\w* up on)
  lines:
  - When a child starts to notice, it stops being only between the two of you. That’s a hard thing to see.

- pattern: (id|i would) (\w+ ){1,2}(embarrassed|mortified|stupid|awkward)
  lines:
  - Putting yourself out there is daunting. The awkward moment usually passes much faster than you expect.

- pattern: (were|we are) both (3|4)\d$
  lines:
  - At that stage of life, big questions can start to feel as if they have a deadline.

- pattern: (comes|keeps coming) up (every|again|a lot)|keeps coming up
  lines:
  - A subject tends to keep returning until you both feel it’s been properly heard.
