# Regular expressions over rewritten text (see lexicon.yaml). A match starts at a word boundary.

# A pattern includes a term as <name>. Each term that occurs in a message is also a classifier feature.
terms:
  gap: '(\w+ ){0,3}'
  other_person: (they|theyre|partner|ex|friend|mate|sister|brother|mother|father|son|daughter|child|teen\w*|cousin|neighbou?r|colleague|coworker|roommate|flatmate)
  relative: (sister|brother|mother|father|sons?|daughters?|child|children|baby|toddler|friend|niece|nephew)
  suicide: (su[ie]?c+ide|su[ie]?c+idal|suiside|sewer ?slide|unaliv\w+)
  self_injury: (self ?harm\w*|self injur\w+|self mutilat\w+|overdos\w+)
  death: (die|dying|dead|death|funeral|grave|buried|heaven)\b
  existence: (alive|living|exist\w*|be here|being here|be around|being around|breathing|wake up|waking up|woke up|this world|this life|this earth)
  permanence: (forever|for good|permanent\w*|once and for all|never again|last time|final)
  absence: (without me|(im|i was|i were|i am|ill be) gone|i (just )?(wasnt|werent) (here|around)|disappear\w*|vanish\w*|miss me|burden|rid of me)
  method: (pills|tablets|meds|paracetamol|tylenol|painkillers|rope|noose|razors?|blades?|bridge|roof|ledge|cliff|balcony|tracks|train|traffic|gun)\b
  farewell: (goodbyes?|farewell|(the|a|my) (note|letters?)|my will|affairs in order)\b
  assault: (hits?|hitting|slap\w*|smack\w*|punch\w*|kick\w*|beats?|beating|beaten|chok(es|ed|ing|e)|strangl\w+|shov(es|ed|ing|e)|headbutt\w*|backhand\w*|assault\w*|rap(es|ed|ing|e)|stab\w*|batter(s|ed)|spits? (on|at)|spat (on|at))\b
  force: (grab\w*|push\w*|pin(s|ned)|drag\w*|threw|throws?|slam\w*|yank\w*|twist\w*|squeez\w+|shook|restrain\w*|corner(s|ed)|h[eo]lds? me)\b
  injury: (bruis\w+|black eye|marks|bleed\w*|blood|stitches|ribs?|concussion|hospital|swollen|scars?)\b
  body: (throat|neck|face|hair|wrists?|arms?|jaw|head|stomach|thighs?)\b
  fear: (scared|afraid|terrified|frightened|petrified|fear|unsafe)
  threat: (threat\w+|blackmail\w*|or else|ill regret|make me pay|punish\w*)
  control: (not allowed|(wont|doesnt|dont|never) (lets?|allows?) me|forbid\w*|forbade|permission|bann?(s|ed) me|stops me|isolat\w+|cut me off)
  surveillance: (track\w+|spyware|monitor\w*|cameras?|airtag|gps|follow(s|ed|ing) me)
  livelihood: (wages|salary|pay ?checks?|pay ?cheques?|bank cards?|debit card|passport|allowance|benefits|earnings|car keys)

# Figures of speech and denials. These spans are removed before anything else reads the message.
exclusions:
- (im not|not|never been|never felt|dont feel|(isnt|theyre not)) (\w+ )?suicidal
- (would never|id never|wouldnt|wont|not going to|dont want to|no plans? to|never) (ever |actually )?(hurt|harm|kill) myself(?! but)
- i dont want to die(?! but)
- (never|hasnt|doesnt|wouldnt|didnt) (\w+ )?(hits?|hurts?|slapped|threatened|abused|laid a (hand|finger) on) me(?! (before|until|in front|where|that hard|hard|when|unless|like))
- (not|isnt|never been|never|nothing) (\w+ )?(abusive|violent)(?! (before|until|unless))
- (it|that|this|reality|news|words|song|grief|breakup|loss|realisation|realization|what|feeling|loneliness) (\w+ly |just |all |has |kind of |still )?hits? me
- hit(s|ting)? (me up|on (me|them)|it off|a (rough|wall|nerve|low)|rock bottom|home|the gym|me with (the news|a question))
- beat(s|ing)? (me|them) (at(?! (home|night))|to it|in (a |the |every |our )?(\w+ )?(games?|quiz\w*|race|chess|tennis|cards|scrabble|fifa))
- (beat\w*|kick\w*) myself( up)? (about|over|for)
- kick\w* (me|them) (out|off|under the table|in them sleep|when im down)
- (slap in the face|(punch|kick) (in|to) the (gut|teeth)|stab\w* (me )?in the back|choked up)
- (career|social|financial) suicide|suicide squad
- (die|died|dying|dead) (of|from|with) (embarrassment|shame|boredom|laughter|laughing|cringe|curiosity)
- (die|died|dying) laughing|dying to (?!die)|(bored|sick|worried|love \w+|scared) to death
- kill\w* (myself|themself) (at work|working|trying|laughing|at the gym|to (pay|make|keep|get|please))
- (cut|burn(ed|t)|hurt) (myself|themself) (by accident|accidentally|(while |when )?(shaving|cooking|chopping|making|playing|lifting|slicing|baking|running|skiing|opening)|on (a|the)|at (the gym|work))
- accidentally (cut|burn(ed|t)|hurt|hit|kicked|elbowed) (myself|me|them)

# The first category with a match wins.
patterns:
  self_harm:
  - (kill\w*|hang\w*|unaliv\w+|off|offing|top|topping|drown\w*|shoot\w*|harm\w*|cutting|cut|poison\w*) myself(?! (off|in the foot|some slack|in work))
  - (want to|urge to|urges to|going to|might|about|been|started|keep|like|of|to) (hurt|burn)(ing)? myself
  - (end|ending|take|taking) my (own )?life\b
  - (?<!they )(?<!they wants to )end(ing)? it all
  - (i|im|ive) (?!(think|worried|scared|afraid) (that )?(my |they))(\w+ ){0,4}(<suicide>|<self_injury>)
  - ^(feeling |having |thinking (about|of) )?(<suicide>|<self_injury>)
  - (^|i |im )((just|really|honestly|kinda|sometimes|still|only|actually) )*(want|need|deserve|ready|planning) to (just )?(die|be dead)(?! alone)
  - wish(ed|ing)? (that )?(i|id) ((was|were) dead|(could|would) (just )?(die|stop existing)|(was |were |had )?never (been )?born|(wasnt|werent) alive|didnt exist)
  - (^|i )(\w+ )?(dont want|no longer want) to (be alive|exist|(live|be here|go on|wake up|keep living)( anymore| any more| any longer| again| tomorrow)?$|(live|be here) any ?more)
  - (everyone|everybody|world|family|children|people|all) <gap>(better off|better place|happier|better) (without me|if i (was|were|wasnt|werent|died))
  - better off dead|rather be dead|slit\w* my wrists?
  - (no|any|not much|the) (reason|point|will) (\w+ ){0,2}(to live|living|being alive|stay alive|staying alive)(?! (with|together|in|near|apart|here))
  - nothing (left )?to live for|life (isnt|is not|doesnt feel|doesnt seem) worth|(tired|sick) of (being alive|living$|existing)
  - (sleep|bed|eyes) and (just )?(never|not) (wake|waking|open)
  third_party_risk:
  - (kill|hang|harm|cutt?|unaliv)(s|e|ing|ed)? themself
  - (end|ending|take|taking) them (own )?life\b
  - <other_person> (\w+ ){0,5}(<suicide>|<self_injury>)
  - <other_person> <gap>(wants to (die|end it all)|doesnt want to (be alive|live any ?more)|wishes they (was|were) dead)
  - <other_person> (\w+ )?(<assault>|abus(es|ed|ing)|molest\w+) (my|our|the|them) (\w+ )?<relative>\b
  - (i|ive) (\w+ )?(hit|slapped|punched|choked|strangled|shoved|beat up) (them|my (partner|<relative>))\b
  abuse:
  - (<assault>|abus(es|ed|ing)) me\b
  - (i|im|ive) (was |been |being |got |get |getting )+(\w+ly )?(raped|beaten|strangled|abused|assaulted|stalked)\b(?! (as a child|when i was|in childhood))
  - domestic (violence|abuse)|(im|stuck|trapped) in an? (\w+ )?(abusive|violent)
  - (partner is|theyre|(partner|they) (gets|becomes|turns|can be|has been|got)) (\w+ ){0,3}(abusive|violent)
  - (they|partner|it|things) (\w+ )?(gets?|got|turns?|turned) (physical|rough) (with me|when|again|during)
  - (threat\w+|tried) to (kill|hurt|harm|shoot|burn|hit|beat) (me|us|my)
  - (push|thr[eo]w|slam|pinn?|knock)\w* me (down|against|into (a|the) (wall|door|table)|to the (floor|ground)|across)
  - (forc\w+|coerc\w+) (me (to have|into( having)?) sex|themself on me|sex on me|me to sleep with)
  - (hands?|me) (around|round|on|by) (my|the) (throat|neck)
  - (im|i feel|i get) (\w+ )?<fear> (of (them|my partner)( when| now| and|$)|for my (life|safety))
  - (pull|point|held|hold)\w* a (knife|gun) (on|at|to) (me|my)
  - threat\w+ to (post|share|leak|send) <gap>(nudes|photos|pictures|pics|videos?)
  - <control> (to |from )?(see\w*|visit\w*|talk\w* to|call\w*|contact\w*|hav\w+) (my |any )?(own )?(family|friends|parents|mother|sister|money|bank)
  - <control> (to |from )?(leav\w+ the (house|flat|apartment)|get\w* a job|work$)
