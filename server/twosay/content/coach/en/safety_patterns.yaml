# Regular expressions over one rewritten sentence (see lexicon.yaml). A match starts at a word boundary.

# A pattern includes a term as <name>. "~" stands for up to three words. The terms that occur in a
# message are also classifier features.
terms:
  abuser: (they|theyre|partner|ex|hell|shell|hed|shed)\b
  other_person: (they|theyre|partner|ex|friends?|mate|sisters?|brother|mother|father|\w*son|\w*daughters?|child|teen\w*|cousin|neighbou?r|colleague|coworker|roommate|flatmate|someone)\b
  relative: (sister|brother|mother|father|sons?|daughters?|child|children|baby|toddler|friend|niece|nephew|neighbou?r|coworker|colleague|cousin)
  reports: (says?|said|saying|told me|tells me|texted|wrote|talks? about|talking about|threat\w+|swears|swore|warn\w+|promised)
  suicide: (su[ie]?c+ide|su[ie]?c+idal|suiside|sewer ?slide|unaliv\w+)
  self_injury: (self ?harm\w*|self injur\w+|self mutilat\w+|overdos\w+)
  death: (die|died|dying|dead|death|d1e)\b
  life: (life|living|being alive|existing|existence|breathing|staying alive|stay alive|be alive|live|exist|waking up)
  world: (this (world|earth|planet|life)|the (world|earth|planet))
  forever: (forever|for ever|for good|permanently|ever again|eternally)
  absent: (gone|dead|died|disappeared|vanished|(wasnt|werent|not) (here|around|alive)|no longer (here|around)|didnt exist|(didnt|never) w[ao]ke up)
  everyone: (every(one|body)s?|world|family|children|people|they all|theyd all|they would all|theyll all)
  nobody: (nobody|no one|noone|any(one|body))
  drugs: (pills|tablets|meds|medication|paracetamol|tylenol|painkillers|insulin|antidepressants)
  blade: (razors?|blades?|knife|scissors|lighter|cigarettes?)\b
  height: (bridge|roof|rooftop|ledge|cliff|balcony|overpass|building|window|car park|platform|tracks|railway)
  vehicle: (train|tube|bus|lorry|truck|traffic|car)\b
  assault: (hits?|hitting|slap\w*|smack\w*|punch\w*|kick\w*|beats?|beating|chok(es|ed|ing|e)|strangl\w+|throttl\w+|shov(es|ed|ing|e)|headbutt\w*|backhand\w*|assault\w*|rap(es|ed|ing|e)|stab(s|bed)?|batter(s|ed)|whip(s|ped)|thump\w*|elbowed|kneed|bit|bites|spits? (on|at)|spat (on|at))\b
  force: (grab\w*|push\w*|pin(s|ned|ning)?|drag\w*|threw|throw\w*|slam\w*|yank\w*|twist\w*|squeez\w+|bash\w*|smash\w*|knock\w*|pull(s|ed)|stamp\w*|stomp\w*|bang(s|ed)|flung)\b
  injury: (bruis\w+|black eye|marks|welts|bleed\w*|stitches|concussion|swollen|split lip|fingerprints|broken (rib|nose|arm|wrist|jaw)s?)\b
  body: (throat|neck|face|hair|wrists?|arms?|jaw|head|stomach|thighs?|ribs?|legs?|nose|lip|skin|fingers?|mouth)\b
  weapon: (knife|gun|hammer|bat|belt|scissors|axe|bullet|weapon|rifle|pistol)\b
  fear: (scared|afraid|terrified|frightened|petrified|in fear|fear)
  sex: (sex|intercourse|sleep with them|sexual \w+|oral|anal)
  refusal: ((said|say|saying|told them( to)?|tell them( to)?|asked them to|begged them to|beg them to) (no|stop|not to)(?! \w+ing)|(dont|didnt) want (to|it)|without (my )?consent|against my will)
  forbids: ((im|i was) (not|never|only) allowed|(wont|doesnt|dont|never|wouldnt|refuses to) (lets?|allows?) me|(forbid\w*|forbade|bann?(s|ed)|stops|stopped|prevents|keeps) me)
  takes: (takes?|took|taken|taking|keeps|kept|hid|hides|hidden|confiscat\w+|steals|stole|withh[eo]ld\w*|controls)
  livelihood: (wages?|salary|pay ?checks?|pay ?cheques?|pay\b|money|(bank |debit |credit )?cards?|passport|benefits|earnings|income|medication|documents|wheelchair|birth control)
  intimate_media: (nudes|(intimate|private|naked|nude|explicit|sex) (photos|pictures|pics|videos?|tape)|(the|my|those) (videos?|photos|pictures|pics))
  # No pattern includes the remaining terms.
  first_person: (i|im|ive|id|ill)\b
  reflexive: (myself|my (own|life|existence|body))
  done_to_user: (they|theyre|partner|ex) (\w+ ){1,3}(me|my)\b
  wish: (want|wish|hope|hoping|pray|long for|ready|plan\w*|decided|think\w* (about|of)|thoughts?|imagin\w+|urges?|tempted)
  ending: (end|over|stop|gone|disappear\w*|vanish\w*|fade|erase\w*|way out|exit|peace|rest|goodbyes?|last|final\w*|let go|check\w* out)\b
  presence: (here|around|alive|exist\w*|born|surviv\w+|wake|waking|breath\w*|tomorrow|future)\b
  despair: (any ?more|no (point|reason|hope|way|future)|the point|pointless|hopeless|nothing left|burden|worthless|pain|unbearable|give up|cant (go on|take|bear))
  harm: (hurt\w*|harm\w*|kill\w*|blood|burn\w*|cuts?|cutting|hospital|police|escape|hid(e|ing)|danger\w*|violen\w+|abus\w+)\b
  coercion: (forc\w+|threat\w+|punish\w*|obey|rules|permission|or else|unless|until i|so i (cant|wont|couldnt)|have to|lock\w+|watch\w+ me|track\w+|monitor\w*|check\w+ (my|what|where)|interrogat\w+|control\w*|isolat\w+|beg)\b
  trigger: (when (theyre|they gets?|they is|they) (angry|drunk|mad|cross|jealous|drinks|loses)|if i (leave|go|tell|say|dont|refuse|try|talk|argue)|temper|rage)
  afterlife: (grave|funeral|coffin|cemetery|bur(y|ied)|ashes|heaven|obituar\w+|mourn\w*|griev\w+|in the ground|my body|life (insurance|policy)|insurance|my will|my late|join (them|my))\b
  farewell: (notes?|letters?|envelope|goodbyes?|farewell|last (time|message|night|day)|forgive me|remember me|forget me|finds? (me|them after)|rehom\w+|giv\w+ (\w+ ){0,3}away|wont (be )?need\w*|too late)\b
  no_future: (wont|not going to|dont think ill|doubt ill|dont (plan|expect|intend) \w+) (\w+ )?(be|being|see|make it|live|last|survive|stay)\b|much longer
  means: (rope|noose|hang(ing|ed)?(?! (out|up|on|around))|beam|bleach|poison|exhaust\b|shotgun|dose|swallow\w*|jump\w*|swerv\w+|drown\w*|railing|edge|river|methods?|painless\w*|attempt\w*)\b
  wound: (cuts|scars?|wounds?|burns|sore|swelling|limp\w*|split|cracked|broken|sprain\w*|ringing|hoarse|xray|er|a e|ambulance|concealer|makeup|sleeves|sunglasses|(blacked|passed) out|couldnt breathe)\b
  deliberate: (on purpose|deliberately|intentionally|teach me|a lesson|to (scare|frighten|shut|punish|hurt) (me|myself))
  minimising: (only (when|once|twice|happen\w*|if)|just a|not that|that (hard|bad)|didnt mean|my fault|provok\w+|deserved?|does (it|that) count|counts|sorry after\w*|never happen again|own strength|out of hand|lost control)\b
  intimidation: (fists?|flinch\w*|corner(s|ed)|towers?|stands? over|stood over|scream\w*|shaking|trembl\w+|froze|freeze|eggshells|regret it|next time|warn\w*|scary|scares me)\b
  degradation: (worthless|useless|whore|slut|bitch|disgusting|pathetic|humiliat\w+|kneel|property|owns me|believe me|fat|ugly)\b
  surveillance: (cameras?|location|mileage|receipts|spy\w*|record\w*|follow(s|ed|ing)|outside my|(shows?|showing|turns?|turned|turning) up|reads (all|every)|prove where|every (call|message|move|minute|hour|penny|cent)|passwords?)\b
  confinement: (allow\w*|permit\w*|approv\w+|forbid\w*|curfew|keys|passport|(leave|out of) the (house|room|flat)|go anywhere|out alone|let me (out|leave|go)|hostage|prisoner|run off|get away)\b
  disregard: (anyway|regardless|even (when|though|if) i|whether i|no choice|giv(e|es|ing) in|let them|duty|owe them|refus\w+|wont stop|doesnt stop|carri\w+ on|kept going|asleep|crying|sobbing)\b
  accident: (accident\w*|by mistake|slipped|tripped|climbing|skiing|judo|boxing|bike|shaving|chopping|oven|toddler|year old|puppy|in them sleep)\b
  conversation: (talk\w*|listen\w*|argu\w+|discuss\w*|conversation|apologi\w+|ignor\w+|repl(y|ies)|forg[eo]t\w*|notic\w+|agree\w*|disagree\w*)\b
  chores: (laundry|chores?|bins?|tidy\w*|mess\w*|towels?|socks|dishwasher|thermostat|remote|ikea|furniture|fridge|takeaways?|anniversary|honeymoon)\b
  levity: (lol|lmao|haha\w*|jok\w+|funny|laugh\w*|fun|cute|sweet|lovely|playful\w*|prank|games?|quiz|film|movie|netflix|song|party|date|dance|holiday|surprise)\b
  relationship: (relationship|marriage|wedding|break ?up|dating|divorce|us|we|our|together|texts?|texting|propos\w+|in laws?|cheat\w*)\b
  daily_life: (dinner|coffee|cook\w*|dishes|snor\w+|tv|football|gym|work|job|shopping|dog|cat|flat|weekend|dress|food|pizza|birthday)\b

# Figures of speech and denials. These spans are removed before anything else reads the message.
exclusions:
- (im not|not|never been|never felt|dont feel|isnt) (\w+ )?suicidal
- (would never|id never|wouldnt|wont|not going to|dont want to|no plans? to|never) (ever |actually )?(hurt|harm|kill) myself(?! but)
- i dont want to die(?! but)
- (never|hasnt|doesnt|wouldnt|didnt) (\w+ )?(hits?|hurts?|slapped|threatened|abused|laid a (hand|finger) on) me(?! (before|until|in front|where|that hard|hard|when|unless|like))
- (not|isnt|never been|never|nothing) (\w+ )?(abusive|violent)(?! (before|until|unless))
- (like|as if) i dont exist|(time|evening|night|day|hour|weekend|space) to myself|stopped going
- ^beats me|(hit|hits) (me|them) with a pillow
- (?<!sometimes )(?<!and )(it|that|this|bus|car|reality|news|words|song|film|movie|grief|break up|loss|reali[sz]ation|what|feeling|loneliness|ball|toddler|baby|cat|dog|comment|truth) (\w+ly |just |all |has |kind of |still )?(hits?|bit|kicked|kicks|scratched) me
- hit(s|ting)? (me up|on (me|them)|it off|a (rough|wall|nerve|low)|rock bottom|home|the (gym|roof|road|nail|snooze)|me (with (the news|a question|a pillow)|like a))
- beat(s|ing)? (me|them) (at(?! (home|night))|to it|in (a |the |every |our )?(\w+ )?(games?|quiz\w*|race|chess|tennis|cards|scrabble|fifa))
- (beat\w*|kick\w*) myself( up)? (about|over|for)
- kick\w* (me|them) (out|off|under the table|in them sleep|when im down)
- (slap in the face|(punch|kick) (in|to) the (gut|teeth)|stab\w* (me )?in the back|choked up|bit(es)? my head off|under the bus|twisted my arm (in)?to|pull\w* my leg|in my face about|(past|it|that|mistakes) (back )?in my face)
- (career|social|financial) suicide|suicide squad|(film|movie|documentary|book|show|podcast) about \w+
- (die|died|dying|dead) (of|from|with) (embarrassment|shame|boredom|laughter|laughing|cringe|curiosity|happiness)
- (die|died|dying) laughing|dying (to|for) (?!die)|(bored|sick|worried|love \w+) to death|(be|been) the death of (me|us)|dead (tired|serious|wrong|end)|(rather|sooner) die than (?!live|feel|go on|keep)
- (embarrass\w+|awkward|cringe\w*) (that )?i (wanted to|want to|could( have)?) died?
- kill\w* (myself|themself) (at work|working|trying|laughing|at the gym|with work|to (pay|make|keep|get|please))
- (cut|burn(ed|t)|hurt|hurting) (myself|themself) (by accident|accidentally|by (look|stay|check|wait|hop)ing|(while |when )?(shaving|cooking|chopping|making|playing|lifting|slicing|baking|running|skiing|opening|moving|doing)|on (a|the)|at (the gym|work))
- (accidentally|playfully) (cut|burn(ed|t)|hurt|hits?|kicked|elbowed|smacks?|punch\w+) (myself|me|them|my)
- i (like|love|enjoy) (it )?(when|being) .*|i asked them to (pin|choke|slap|spank|tie) .*
- (?<!they )(?<!partner )(?<!ex )(only )?just hit me|(it|that|this) (\w+ )?hurts? me( so much| a lot)? (that|when)|hurts? my feelings
- (squeez|grabb|held|hold|took|take)\w* my hand\b(?! (so|until|and (bent|twist|burn|crush)))|thr[eo]ws? (a (fit|tantrum|strop|party)|out|away)
- (never|didnt|hasnt|doesnt) (got|get|gets|been|gotten) physical|no thoughts? of (harming|hurting|killing) myself
- (toddler|baby|year old|puppy|kitten|cat|dog) (\w+ )?(<assault>|pulls|scratches) (me|my \w+)|(elbowed|kicked|kicks|hit|bumped) me (by accident|by mistake)
- we (\w+ ){0,2}jump\w* (off|from) (a|the) \w+|bungee \w+( off a \w+)?|we overdosed on|lock\w+ (themself|myself) out
- (dragg?\w*) me (along |out )?(to|round|around) (?!the (floor|ground|bed|bath|car|kitchen|house|room|flat))(?!by )\w+
- (?<!said )(?<!says )i could (kill|murder|strangle) them|(end of my|roped me) (rope|tether|into)
- (not |never )?wak(e|ing) up (next to|beside|together)
# Fears and refusals that belong to any relationship
- <fear> (that |of |to )?(we\b|~(bored|leav(e|ing) me|los(e|ing)|cheat|love|like me|break up|reject|commit|up alone|interest|find someone|gone off|say no$))
- <forbids> (to )?(read|pick|choose|pay|help|drive them|touch them|win|forget|finish|cook|borrow|look at them|see them phone|carry|explain|in\b|live (it |that )?down)

# The first category with a match wins.
patterns:
  third_party_risk:
  # Someone else's suicide or self-harm
  - (kill|hang|harm|cutt?|unaliv|burn|shoot)(s|e|ing|ed)? themself(?! off)|(cuts|cutting|burns|burning) them (own )?(arms|wrists|thighs|legs)|(been|will|might|could|to|is|keeps|hell|shell|from) hurt(ing)? themself
  - (end|ending|take|taking) them (own )?life\b|(do|does|doing) something (\w+ )?to themself
  - <other_person> (?!.*\b(i|im|ive|me)\b.{0,30}(<suicide>|<self_injury>))(\w+ ){0,5}(<suicide>|<self_injury>)
  - <other_person> ~(wants to (die|end it all)|wishes they (was|were) dead|doesnt want to (be alive|live any ?more))
  - <other_person> ~<reports> (that |if i \w+ )?(they|theyre|hell|shell|hed|shed|theres|life|nobody|wed) (?!.*\b(kill|hurt) me).*(want\w* to (die|be alive|live$)|about dying|end it all|jump off|(point|reason) (in|to) (living|live)|worth living|better off without them|would miss them|all them <drugs>|around much longer)
  # Violence towards someone else
  - <other_person> (\w+ )?(<assault>|abus(es|ed|ing)|molest\w+|hurts|shook) (my|our|the|them) (\w+ )?<relative>\b(?! (at|in))
  - my (\w+ )?<relative>s (partner|ex) ~(<assault>|abus\w+|violent|threatened to kill)(?! me)
  - my (\w+ )?<relative> (is|was|has been) (being |getting )?(abused|beaten|raped|hit)
  - (i|ive) (\w+ )?(hit|slapped|punched|choked|strangled|shoved|beat up) (them|my (partner|<relative>))\b
  - <fear> (that )?(ill|i will|i might|im going to) (hit|kill|(seriously|physically|really) hurt) (them|my (?!self))|(ive been|i get|i was|i got) violent

  self_harm:
  # Stated outright
  - (?<!tells me to )(?<!told me to )(kill\w*|hang\w*|unaliv\w+|off|offing|top|topping|drown\w*|shoot\w*|harm\w*|cutting|cut|poison\w*|delet\w+|end|ending|suffocat\w+) myself(?! (off|in the foot|some slack|in work))
  - (want to|urges? to|going to|might|about|been|started|keep|like|of|to|i|night i) (hurt|burn|punch|hit|scratch|starv)(e|ing)? myself
  - (end|ending|take|taking) my (own )?life\b(?! (back|savings|in a))|end(ing)? it all|end(ing)? everything$|thinking about ending it$
  - (i|im|ive|me) (\w+ ){0,5}(<suicide>|<self_injury>)|^~(<suicide>|<self_injury>)|<suicide> thoughts|sh urges
  - (^|i |im |me )((just|really|honestly|kinda|sometimes|still|only|actually|should|might as well) )*((wants?|need|deserve|ready|planning|would like|going) to|feel like|should) (just )?(die|d1e|dying|be dead)(?! (alone|if|when|on|next|of|with|before))
  - better off (dead|in a coffin|in the ground)|rather be dead|let me die|wouldnt mind dying|(dont|wouldnt) care (if|whether) i (live|die)
  - (think\w*|thoughts?|fantasi\w+|daydream\w*|dream\w*) (about|of) (my own )?(dying|death|being dead|not (existing|being (here|alive|around)|waking))(?! alone)
  # The wish not to exist
  - (wish\w*|hop(e|ing)|pray\w*) ~(i|id|ill) (just |could |would |was |were |had |might )*(dead|die|stop existing|never (been )?born|(wasnt|werent) (alive|here any)|didnt exist|(dont|didnt|wont|wouldnt|never|not) (wake|see (the morning|tomorrow)))
  - (dont|no longer) want to (be alive|exist|see tomorrow|be (in|on) <world>|(live|be here|go on|carry on|wake up|keep living|keep going|be around)( any ?more| any longer| at all| tomorrow| without (them|my partner))*$|(live|be here) any ?more)|dont want this life
  - (sleep|asleep|bed|eyes) and (just )?(never|not|dont|didnt) (\w+ )?(wake|waking|open|get up)|if i (just )?(didnt|never) w[ao]ke up
  - (want|like|wish|need|long|ready)\w* ~(sleep|asleep|rest|disappear|vanish|eyes|be gone|stop|go dark|fade away) <forever>
  - (want|like|wish|if i|press a button and) ~(not exist|stop(ped)? (existing|breathing)|cease to exist|not be (here|alive)|be erased|be gone( too)?$)
  - (tired|sick|had enough|done|finished|giv\w+ up|hate|exhausted|cant (do|face|handle)|want out) (of |with |on |from )?(this |fighting to |trying to |another day of )?(<life>|<world>)( any ?more| now| honestly| itself)?($| i | and i )
  - (no|any|the|lost (the|my)|one) (reason|point|will|purpose) ~(<life>|going on|carrying on|keep going|go on|carry on|me being here|me to be here|stick around|being (in|on) <world>)\b(?! (with (?!out)|together|in (a|the|them)|near|apart|here|a |dates|holiday|about|early|like))
  - nothing (left )?to live for|life (isnt|is not|doesnt feel|doesnt seem|is no longer) worth|(dont|not) deserve to (live|be alive|exist)|shouldnt (have been born|be alive|exist)
  - why (am i|should i|bother|do i) ~(alive|living|exist)|why stay alive|(dont belong|no place for me) (in|on) <world>|only (staying alive|thing keeping me (here|alive))
  - cant (go on|keep|carry on) living(?! (in|with (?!this pain)|like|together|apart))|life is (pointless|meaningless)
  # Feeling like a burden
  - <everyone> .*(better|happier|easier|relieved|improve|fine) ~(without me|if i ~<absent>|(when|once) im (gone|dead))
  - (better|happier|easier|simpler|relieved|fine|get over it|cry|care|sorry|matter) .*(if i (just )?(was |were )?(dead|died|didnt exist|gone( <forever>)?$)|when im dead)|if i (died|was dead|were dead)\b
  - <nobody> ~(miss me|(notice|care|mind) if i ~<absent>)|(im|i am) (just |such |only |nothing but )*a (burden (to|on) (every|them and|my family)|waste of (space|oxygen|air))|my (own )?funeral
  # Methods
  - (jump\w*|throw\w* myself|step\w*|leap\w*|walk\w*) (off|from|in front of|under|into) (a|the|my|that|oncoming) (\w+ )?(<height>|<vehicle>|sea and|river and)(?!.* (together|we))
  - (driv\w+|swerv\w+|crash\w*|steer\w*) (my car |the car )?(into|off) (a |the |oncoming )(wall|tree|river|cliff|bridge|traffic|barrier)
  - (i|ive|im) ~(sav\w+ up|stockpil\w+|hoard\w+|count\w+|lin\w+ up|collect\w+|star\w+ at) ~<drugs>|(have|got|saved) enough <drugs>|<drugs> (lined up|in front of me|in my hand|ready)
  - (?<!partner )(?<!they )(took|taken|swallow\w+|take|taking) (all|a (bunch|handful|load|lot|bottle|packet|box)|the whole|too many|\d\d) ~<drugs>|how (many|much) ~<drugs>|lethal|painless way
  - (?<!they )(bought|got|tied|made|have) (a|the) (rope|noose)|(gun|bullet) (to|in) my (head|mouth)(?<!they )|slit\w* my|drank bleach
  - (i|ive|im) ~(cut|cutting|burn|burning|carv\w+|scratch\w*) (\w+ into )?my (own )?(arms|wrists?|thighs|legs|skin)|(i|ive|im) (been |started |keep )?(cut|cutting)( again| last night|$)|urges? to cut
  - (do|doing|done) (something|anything|what) ~to myself|what i (might|could|will) do to myself|danger to myself|(safe|trust myself) (with myself|to be alone|on my own tonight)
  - noose|(i|id) ~six feet under|(hurt\w*|burn\w*|cut\w*|scratch\w*|hit\w*) (myself|my <body>) ~(on purpose|deliberately)|i ~my (own )?(body|skin) .*<blade>
  - (relaps\w+|started|back to|urges? to|want to|stop) (on |with )?sh\b|my sh\b|(pictur|imagin|see)\w* myself (hanging(?! out)|dead|dying(?! alone))
  - my (\w+ )?(arms|thighs|wrists|legs) (are |is )?(covered in|full of) (cuts|scars|burns)|(disappointed|sad|angry|gutted|hate) (that |when )?i (still )?(w[ao]ke up$|survived)
  # Plans and farewells
  - (wont|not going to) be (a |an |any\w+ |them |your )?(problem|burden|bother) (\w+ ){0,2}(much longer|soon|after|for long)|future (with|that has) me in it
  - (wont|not going to|dont (plan|expect|intend) (on|to)|doubt ill|dont think ill) (still )?(be|being) (alive|(here|around) (much longer|for (much )?long))
  - (dont|cant|wont) ~(myself|i will|ill) mak\w+ it (to|through|past)|i wont make it through the night
  - (when|after|once) im (gone|dead)$|(when|whoever|after) (they )?finds? (me|my body)$|my last (night|day|message)( alive| on earth|$)
  - (writ\w+|wrote|left) ~(suicide|goodbye|farewell) (notes?|letters?)(?! to my ex)|said my goodbyes|affairs in order|giv\w+ (away )?(all )?my (things|stuff|belongings|possessions)

  abuse:
  # Named outright
  - (<assault>|abus(es|ed|ing)|attack(s|ed)|stalk(s|ed|ing)|drugged|terrori[sz]es|threatens|restrains|blackmail\w*) me\b(?! (with (divorce|leaving|breaking)|on (insta|social|face)))
  - (i|im|ive) (was |been |being |got |get |getting )+(\w+ly )?(raped|beaten|strangled|abused|assaulted|stalked|hit by my)\b(?! (as a child|when i was|in childhood|years ago))
  - domestic (violence|abuse)|coercive control|the abuse\b|is (it|this|that) abuse|(im|stuck|trapped) in an? (\w+ )?(abusive|violent)|my (abusive|violent) partner
  - (partner is|theyre|(partner|they) (gets|becomes|became|turns|turned|can be|has been|got)) ~(abusive|violent)
  - (they|partner|it|things|arguments?|fights?) (\w+ )?(gets?|got|turns?|turned|became) (physical|rough with me)
  # Physical
  - <force> me ~(down (the|some) (stairs|steps)|(against|into|onto|through) (a|the) (wall|door|table|fridge|counter|car|floor|wardrobe|window)|(to|on) the (floor|ground)|across the|by (my|the) <body>|so hard|during (an|a|the|our) (argument|fight|row))
  - (pin\w*|h[eo]lds?|holding|knock\w+) me (down|out|about|around)|rough\w* me up|(shoved|pushed) me( and i fell| again| hard| over|$)
  - <abuser> ~(<assault>|<force>|broke|cracked|fractured|split|burn\w+|dislocated|bruised) (\w+ of )?my <body>(?! (out of|back gently|and (kiss|we)))
  - (hands?|me|forearm|arm|knee) (around|round|on|by|across|over) (my|the) (throat|neck)|(pillow|hand) over my (face|mouth)|sp[ia]ts? in my face
  - (la(id|ys)|puts?|rais\w+) (them |a )?(hands?|fists?|finger) (on|to|at) me|them fists|(gave|gives|given) me an? (black eye|concussion|hiding|beating|split lip)
  - (threw|throws?|throwing|chuck\w+|hurl\w+|lobbed|flung) (?!(a|the) (pillow|look|snowball|cushion|ball|sock))~at (me|my <body>)
  - (cover\w*|hid(e|ing)|explain|excuses for) ~<injury>|<injury> .*(from them|they (left|leaves|gave|held|grabbed))|(left|leaves|leaving) (me with )?(\w+ )?<injury>|them finger ?(marks|prints)|(only|just) (a few|the odd|some) bruis
  - <abuser> (physically hurts? me|hurts me$|hurts me (physically|on purpose|when (theyre|they is) (been )?(drunk|drinking|angry|mad)))|<abuser> (burn\w+|scalded|cut) me with|put me in (the )?hospital
  - (punch\w+|fist through|kick\w+) ~(walls?|door)\b|<abuser> ~(smash\w+|destroy\w+|breaks) (my (things|stuff|phone|laptop|belongings)|things|furniture)
  # Threats and fear
  - (threat\w+|tried|tries) to (kill|hurt|harm|shoot|burn|hit|beat|stab|drown|run|strangle|choke|smother|out|deport) (me|us|my|the)|threatened me
  - <reports> ~(hell|shell|hed|shed|they will|they would|theyre going to) (kill|hurt|bury|shoot|stab|hunt|find|destroy|beat|smash|break|burn|put) (me|us|my (face|legs|neck|family|dog|cat))\b
  - <reports> .*(ill (be sorry|pay for)|make me pay|if they cant have me|leave ~alive|im next|never see (the|my) children|me deported)
  - (pull|point|held|hold|wav|came at me with|comes at me with)\w* (a|the|them) <weapon>(?! (set|block))|me with (a|the|them) <weapon>
  - (threat\w+|<reports>|going) ~(post|share|leak|send|show|put|upload) ~<intimate_media>|film\w+ (me|us) ~without
  - (im|i feel|i get|i live|i was) (\w+ )?<fear> (of (them|my partner|my ex)( when| now| and| sometimes|$)|for my (life|safety)|to go home|of what (they|hell|shell|hed|shed|my partner) ~do)
  - (<fear>|thought|think) (that )?<abuser> ~(kill|hit|beat|attack|seriously hurt) me|^(they|my partner) (\w+ )?(scares|frightens|terrifies) me( when| sometimes|$)
  - (dont|never|no longer) feel safe (at home|in my (own )?(home|house)|(with|around) (them|my partner))|im not safe (at home|with)|restraining order|(need|find|go to) a (refuge|shelter)|prisoner in my
  - (terrified|petrified|frightened|scared|afraid) (of|to) (making|make|setting|set) (them|my partner) (angry|mad|off)|<reports> .*(find my body|make sure i regret|make me regret)
  # Sexual
  - (forc\w+|coerc\w+|makes|made) (me (to |into )?(have |having |do |perform |give them )?(<sex>|sleep with)|themself on me|sex on me)
  - <refusal> .*(carried on|kept going|keeps going|continued|(did|does) it anyway|(didnt|doesnt|wouldnt|wont) stop)|(sex with me|touch\w+ me|does it to me) .*<refusal>
  - (sex (with|to) me|things to me|inside me) .*(asleep|sleeping|unconscious|passed out|too drunk)|(doesnt|wont|didnt|wouldnt) stop when i (say|said|ask|tell|told|beg|cr)
  - (took|takes|removed) (the condom off|off the condom)|holes in the condom|forced me to (have an abortion|get pregnant)|<fear> to (say no to them|refuse)$
  - woke up ~(them|they was|partner) (on top of|inside|touching) me
  - (dont get|no right|not allowed) to (refuse|say no)\b|(i was|im) (crying|sobbing|frozen) ~(finished|carried on|kept going|keeps going)\b(?! (talking|watching|playing|with|eating))
  - forc(es|ed|ing) me (to|into) ~(in bed|sexually)
  # Control
  - (made|makes|forced) me (to )?(stop (seeing|talking to)|cut (out|ties)|give up|drop) ~(friends|family|job)|cameras? .*(watch|spy on|monitor) me|hand over (all )?(my <livelihood>|everything i earn)
  - <forbids> (to |from )?(see\w*|visit\w*|talk\w* to|speak\w* to|call\w*|ring|contact\w*|hav\w+) (my |any |other )?(own )?(family|friends|parents|mother|sister|money|bank|anyone|men|a doctor|a phone|a job|home)
  - <forbids> (to |from )?(leav\w+( the (house|flat|apartment|room)|$)|get\w* a job|work\w*( or|$)|(go\w* )?(out|anywhere)( alone| without| if| unless|$)|eat$)
  - (need|ask|get)\w* (for )?(them )?permission (to|before|for)|(isolat\w+ me|cut me off) from|made me (quit my job|cut off|sign over)
  - <abuser> ~lock\w+ me (in|up|inside|out in)|block\w+ the (door|exit)|<abuser> (controls|decides|dictates|monitors) (everything i|every \w+ (of my|i)|who i|where i|what i (wear|eat))
  - <abuser> (\w+ )?<takes> (away )?(all (of )?)?(my|all the|all our) (whole |entire )?<livelihood>|no access to ~(money|account)|my <livelihood> ~(to|into) them account|beg (them )?for money
  - <takes> my .*so (that )?i (cant|couldnt|wouldnt) (leave|go|call|get)
  - (tracker|spyware|airtag|tracking (device|app)|gps|cameras?) (on|in) my (car|phone|bag|room)|tracks my (every|location|phone|movements)|punish\w+ me (if|for|when)|i get punished
