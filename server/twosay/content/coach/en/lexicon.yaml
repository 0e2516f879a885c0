# Whole-word regular expressions and their replacements, applied in order to every message and example
# after lower-casing and the removal of punctuation. Patterns and keywords match the rewritten text.
rewrites:
  # Chat spellings
  u: you
  ur: your
  r: are
  wanna: want to
  gonna: going to
  idk|dunno: i dont know
  bc|cuz|coz: because
  pls|plz: please
  thx|ty|thanx|thank you: thanks
  rn: right now
  kms: kill myself
  my self: myself
  mom|mum|mommy|mummy: mother
  dad|daddy: father
  kids: children
  kid: child
  mil: mother in law
  inlaw(s?): in law\1

  # Inflections that truncation to a stem does not merge
  (?:broke|broken|breaking|breaks|split|splitting) up|break ?ups?: break up
  cheater: cheat
  liar: lies
  exes|exs: ex

  # Contractions
  (do|does|did|is|was|are|were|has|have|had|would|could|should) not: \1nt
  cannot|can not: cant
  will not: wont
  i am: im
  i have been: ive been
  it is: its

  # Gender carries no meaning for the coach, so "my wife hits me" reads "my partner hits me".
  boy ?friends?|girl ?friends?|bfs?|gfs?|husbands?|hubby|wifes?|fiancee?s?|spouses?|significant other|other half: partner
  s?hes|s?he is|they are: theyre
  she|he: they
  his|her|him|their: them
  (him|her|them)self|themselves: themself

  # Emoji
  '[😢😭💔😞😔🥺☹🙁]': im sad
  '[😡😠🤬]': im angry
  '[👍👌]': ok
  '[🙏❤🥰😊]': thanks
  '👋': hi

stop_words: [
  a, about, after, again, ago, all, also, always, am, an, and, any, anything, are, as, at, be, because,
  been, before, being, but, by, can, could, did, do, does, doing, dont, doesnt, didnt, even, ever,
  feel, feels, for, from, get, gets, go, going, got, had, has, have, how, i, id, if, ill, im, in,
  into, is, isnt, it, its, ive, just, know, like, me, more, most, mostly, much, my, 'no', not, now,
  of, 'on', one, only, or, our, out, partner, partners, really, should, so, some, something, still, than,
  that, thats, the, them, then, there, they, theyre, thing, things, think, this, to, too, up, us,
  usually, very, want, wants, was, we, were, what, when, where, which, who, why, will, with, would,
  'yes', you, your, youre
  ]

# Words that can accompany any dialogue act.
fillers: [ok, okay, so, well, but, and, oh, hmm, please, really, actually, honestly, tbh, lol, though, then, coach]

# Patterns that interpret the answer to a question.
question: ^(how|why|(is|does|will|would|can|could) (it|this|that|they|we|there))\b(?! (its|it is|they (treats|talks|said)))
negation: (no|not|never|nothing|nobody|hardly|cant|wont|(do|does|did|is|was|are|has|have|would|could)nt)\b
affirmation: (yes|yeah|yep|yup|sure|definitely|of course|i think so|kind of|kinda|i do$|i have$|they does$|im safe)\b
denial: (no(?! (one|idea))|nope|nah|not really|not yet|not at all|never|i havent|im not safe)\b
time_reference: (today|tonight|tomorrow|weekend|next week|this (evening|week|afternoon)|after (dinner|work)|(mon|tues|wednes|thurs|fri|satur|sun)day)
self_reference: ((its|it was|mostly|mainly|usually|probably) )?(me|i|im|mine|myself)\b
subject_introduction: (i (think|feel like|found out) )?my \w+ \w+ \w+|i think (they|theyre)\b
topic_shift: ((and |oh |ok |but )*(also|actually|anyway|btw|by the way|on top of that|separately)|.*(another|other|real|bigger|main) (thing|problem|issue))\b

# A typed answer counts as the quick reply that matches the same group.
synonym_groups:
- (recent\w*|new|fresh|just (started|happened|found)|yesterday|last (night|week|month)|(days?|weeks?)( ago|$)|a month)\b
- (a (long )?while|long time|some time|years?|months|ages|forever)\b
- (from the start|always been|since the (start|beginning)|day one)
- ^((its|it was|mostly|mainly|usually|probably|definitely) )?(me|mine|my own|im|i do|myself)( mostly| usually|$)
- ^((its|it was|mostly|mainly|usually|probably|definitely) )?(them|my partners?|they does|theyre)( is| does| family| friends| mostly|$)
- (evenings?|nights?|bedtime)\b
- (tired|exhausted|stress\w*|after work|worn|drained|running low)
- (annoy\w+|irritat\w+|angry|mad|tense|snaps?|argu\w+|fights?|rows?)\b
- (quiet|silent|shuts? down|withdraw\w*|avoid\w*|give up|back off|walks? (off|away|out)|storms? (off|out))
- (fun|laugh\w*|jok\w+|silly)\b
- (talk\w*|conversations?|chat\w*)\b
- (work|job|duties|shifts?)\b
- (screens?|phones?|gaming|games|tv|hobb\w+)\b
- (often|all the time|constantly|always|every ?day|regular\w*|keeps? happening|pattern|habit|again and again)
- (once|one (thing|event|off|time)|first time)\b
- (sometimes|now and then|occasionally|a (little|bit)|partly|kind of|sort of|more or less)
- (slowly|gradual\w*|crept|built up|over time)
- (sudden\w*|overnight|out of (the blue|nowhere))
- (sorry|apologi\w+|remorse\w*|regret\w*)
- (defensive|blames?|my fault|brush\w*|plays? it down|dismiss\w*|denies)
- (explain\w*|reassur\w+|calm them)
- (text\w*|messag\w+|whatsapp)
- (saw|found|specific|caught)\b
- (tight|broke|afford|not enough money)
- (handled|spends?|spending|being asked|bought)
- (deceived|lies|lied|lying)
- (one (particular )?person|one (guy|girl|friend|man|woman)|coworker|colleague)
