# Whole-word regular expressions and their replacements, applied in order to every message and example
# after lower-casing and the removal of punctuation. Patterns and keywords match the rewritten text.
rewrites:
  # Chat spellings
  u: you
  ur: your
  r: are
  wann?a: want to
  wnat: want
  kil|kll|k1ll: kill
  hti: hit
  agian: again
  chock(ed|es|ing): chok\1
  slaped: slapped
  mysel|myslef|meself: myself
  su[ie]?c+i?d(e|al): suicid\1
  gonn?a: going to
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
acceptance: (ill|i will|i can|i could|we could|we can|going to) (\w+ )?(try|do that|give it|ask|say|tell|bring|suggest|send)|(that|it) (could|might|would|should) (\w+ )?(work|help)|worth a (try|shot|go)|good idea|(sounds|thats) (\w+ )?(good|doable|fair|better)|i like that|^(yes |yeah |ok |much |way )+better$
past_attempt: (i|ive|we|weve) (have |already )*(tried|did that|done that)\b
objection: why (should|do) i\b|dont think i (can|could)|i (cant|couldnt)( do (that|it)|$)|too hard|(they|hed|shed|hell|shell|partner) (\w+ )?(never|wont|wouldnt) (\w+ )?(agree|go for|do (that|it)|sit|stick)|(dont think|doubt|no way) (they|hed|shed|hell|shell)|(wont|wouldnt|not going to) (work|help)|sounds (\w+ )?(cheesy|fake|cringe|scripted)|i dont talk like|(bit|too|so) (formal|stiff|cheesy|soppy)
good_news: (well|good|great|better|work|help|listen|made up|happ(y|ier)|love|luck|nice|amazing|fun|laugh|engaged|married|propos|moved in|pregnant|said yes|finally|talked|apologi|hug|agreed|did it|sweet|surpris|wonderful|proud|closer|sorted|anniversary|nothings wrong|progress|underst|opened up)
ordinals:
- ^(\w+ ){0,2}(first|1st|former)( one| option)?( i guess| i think)?$
- ^(\w+ ){0,2}(second|2nd|latter|middle)( one| option)?( i guess| i think)?$
- ^(\w+ ){0,2}(third|3rd)( one| option)?( i guess| i think)?$
time_reference: (today|tonight|tomorrow|weekend|next week|this (evening|week|afternoon)|after (dinner|work)|(mon|tues|wednes|thurs|fri|satur|sun)day)
self_reference: ((its|it was|mostly|mainly|usually|probably) )?(me|i|im|mine|myself)\b
subject_introduction: (i (think|feel like|found out) )?my \w+ \w+ \w+|i think (they|theyre)\b
topic_shift: ((and |oh |ok |but )*(also|actually|anyway|btw|by the way|on top of that|separately)|(\w+ )?(lets|can we) talk about|.*(another|other|real|bigger|main) (thing|problem|issue))\b
topic_return: ^((ok|okay|but|so|anyway|lets|can we|go|get|going|getting) )*back to (?!normal|square|work)|as i was saying
background: ((and|but|well|because) )?(my (ex|last partner) (\w+ )?(cheated|lied|used to)|(ever )?since( \w+){1,5}$|growing up)\b
emotion: (im|i (was|got|feel|felt)|(makes|made) me) (so |really |just |very |pretty )*(angry|furious|livid|mad|annoyed|frustrated|anxious|worried|scared|sad|hurt|upset|gutted|lonely|exhausted|ashamed)\b|i (\w+ )?miss them
concern: am i (\w+ )?(overreacting|too sensitive|unreasonable|paranoid|crazy|dramatic|asking too much)|is (it|this|that) (\w+ )?(weird|healthy|a red flag|bad|strange)
