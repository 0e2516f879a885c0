# Ways to type the answer that a quick reply stands for. A quick reply lists these names under "cues".
# Regular expressions over rewritten text (see lexicon.yaml). The longest match wins.
affirmation: ^(yes|yeah|yep|yup|definitely|of course|absolutely|i think so|i guess so|i believe so|probably|pretty much)\b
denial: ^(no(?! one| idea)|nope|nah|never)\b|not (really|at all|yet|so far)|dont think so|doubt it|(they|partner) has no (clue|idea)
partly: (sometimes|now and then|occasionally|a (little|bit)|partly|kind of|kinda|sort of|more or less|roughly|maybe|possibly|mostly$)\b
recent: (recent\w*|new$|fresh|lately|just (started|happened|found)|yesterday|today|last (night|week|month|\w+day)|on \w+day|(days?|weeks?)( ago| now|$)|a month)\b
long_ago: (a (long )?while|long time|some time|years?|months|ages|forever|last (spring|summer|autumn|fall|winter))\b
from_start: (from the (start|beginning)|always (been|was|had|has)|since (the start|the beginning|we met|i was)|day one|(last|previous|every) relationship|my ex)
changed: (the first (\w+ )?(years?|months)|used to|at (first|the start|the beginning)|in the beginning|changed|ever since|since (the baby|they|we moved|we had)|wasnt always)
me: ^((its|it was|mostly|mainly|usually|probably|definitely|always|def) )*(me|mine|my own|im$|i do$|i did$|myself)\b|(always|usually|mostly|its|was) me\b|im (always )?the one
partner: ^((its|it was|mostly|mainly|usually|probably|definitely|always) )*(them$|them (idea|decision|mostly)|my partners?$|they (does|did)$|theyre$)|theyre the one|they (wanted|filed|asked for)
my_people: my (own )?(mother(?! in)|father(?! in)|parents|family|friends?|mates|side|past)
their_people: (them|partners?) (\w+ )?(mother|father|parents|family|friends?|mates|sisters?|side|past)|in laws?
morning: mornings?|first thing|wak(e|ing) up
evening: (evenings?|nights?|bedtime|in bed)\b
tired: (tired|exhausted|stress\w*|(after|from) work|worn|drained|running low|shattered|knackered|burnt out|barely coping|bad day|not (great|good|well))
tense: (annoy\w+|irritat\w+|angry|mad|tense|snaps?|argu\w+|fight\w*|rows?|yell\w*|shout\w*|drama|sulks?|blows? up|kicks? off|offended)\b
withdrawal: (quiet|silent|shuts? down|withdraw\w*|avoid\w*|give up|back off|walks? (off|away|out)|storms? (off|out)|leaves? the|slams?|goes (to bed|out|upstairs)|changes? the subject|drop it|(dont|never|cant) (really )?talk)
make_up: (make up|hug|say sorry|apologi\w+)
as_if_nothing: (like|as if) nothing|pretend\w*|move on|forget about|under the (rug|carpet)
fun: (fun|laugh\w*|jok\w+|silly|adventur\w+|travel\w*|trips?|going out|doing (things|stuff)|new things|banter)\b
talking: (talk\w*|conversations?|chat\w*|discuss\w*)\b
work: (work\w*|job|duties|shifts?|busy|children|baby|overtime|exams?|promotion|moved)\b
screens: (screens?|phones?|gaming|games|tv|hobb\w+|xbox|playstation|scroll\w*|tiktok|football|golf)\b
often: (often|all the time|constantly|always|every ?(day|night|week|time)|daily|most (days|nights|evenings|weekends)|regular\w*|keeps? (happening|doing)|pattern|habit|again|a lot|many times|not the first|(second|third|fourth) time)\b
once: (once|one (thing|event|off|time)|first time|never before)\b
anything: (any ?(thing|time|one|body)|every(thing|one|body)|whenever|all sorts|random\w*|different (things|every)|(stupid|little|small|dumb) (stuff|things))\b
same: same\b|always about|(usually|mostly) about
gradual: (slowly|gradual\w*|crept|built up|over (time|the (last|past))|bit by bit|drifted)
sudden: (sudden\w*|overnight|out of (the blue|nowhere)|no warning)
worse: (worse|more and more|more often|escalat\w+)
sorry: (sorry|apologi\w+|remorse\w*|regret\w*|admit\w*|begg?\w*|feels (bad|awful|terrible)|owns? (it|up))
defensive: (nagging|defensive|blames?|my fault|brush\w*|plays? it down|dismiss\w*|denie[sd]|overreact\w*|sensitive|jok(e|ing)|big deal|its (fine|nothing)|crazy|paranoid|under control|get over it)
reassure: (explain\w*|reassur\w+|calm them|comfort\w*|show them|hug|hold them|nothing to worry)
texting: (text\w*|messag\w+|whatsapp|call\w*|check my phone)
in_person: (in person|face to face|at home|over dinner)
evidence: (saw|seen|found|specific|caught|messages|texts|receipt|statement|hid(es|ing)|password|noticed)\b
intuition: (feeling|gut|hunch|sense[ds]?|vibe|no proof|just know)
was_told: they (told|confessed|admitted|came clean)
spoke_up: (i|ive|we|weve) (have |did |already )?(told|asked|said|talked|tried|mentioned|brought|confronted|apologi\w+)|(they|partner) (knows|found out)\b|^i (did|have)( once| already|$)
kept_quiet: (havent|never|didnt) (\w+ )?(told|asked|said|talked|discussed|brought|mentioned|agreed)|(scared|afraid|embarrassed) to|doesnt know|has no idea|hint\w*|just happened
one_person: (one (particular )?person|(one|this|a) (\w+ )?(guy|girl|friend|man|woman)|co ?worker|colleague|best friend|ex)\b
group: (any(one|body)|everyone|group|the (lads|boys|girls|guys)|mates|buddies|all of them)
support: (my|a|them) (best |close |few )?(friends?|sister|brother|mother|parents|family|therapist|counsell?or|doctor)|therapy
nobody: (no ?one|nobody|(just|only) me|on my own|dont (really )?have any\w*|havent told any\w*|no friends)
tight: (tight|broke|(cant |barely )?afford|not enough|debt|bills|rent)\b
spending: (handled|spends?|spending|being asked|bought|buys?|buying|wastes?|blows)
security: (secur\w+|safe\w*|stab\w+|certain\w*|peace of mind)
freedom: (free\w*|enjoy\w*|independen\w+|choices?|decisions?|myself again)
heard: (listen\w*|(doesnt|never|not|wont) (\w+ )?(listen|hear|understand|get it)\w*|heard|unheard|underst\w+|interrupts?|ignor\w+)
starting: (start\w*|bring\w* (it|things) up|(dont know|not knowing) (what|how) to)
pursuit: (push\w*|keep (asking|trying|texting|going|talking)|try harder|chase|beg|louder|follow them)
change: (chang\w+|actions?|effort|solution|fix\w*|prove|show me|stop)
hurt: (hurt\w*|upset|sad|pain\w*)
trying: (trying|my best|effort)
lies: (deceiv\w+|lies?|lied|lying|hid(ing)?|secre\w+|behind my back|honest\w*|truth)\b
the_act: (pictur\w+|imagin\w+|images|slept with|them together|the sex)
over: (blocked|its over|ended|no contact|deleted|cut (them )?off|unfollowed|havent (spoken|talked))
in_contact: (insta\w*|stories|profile|stalk\w*|check\w*|still (talk|text|see|work)\w*|work together)
unsure: (not sure|dont know|cant (be sure|tell)|no idea|uncertain\w*|not knowing|they says so|undecided|confused|time to think)
repair: (stay\b|work (it|things) out|make it work|fix|rebuild|save|try again|forgive)
love: love them|still love
fear: (scared|afraid|fear|frighten\w+|terrif\w+|being alone|starting over)
anxious: (anxious|on edge|panic\w*|nervous|worr\w+|overthink\w*|spiral\w*|sick|uneasy|uncomfortable)
fine: (fine|ok|okay|good|great|managing|alright|happy|comfortable|relaxed)\b
heavy: (awful|heavy|terrible|miserable|depress\w+|horrible|unhappy|dread|suffocat\w+|trapped|couldnt|sick)
guilt: guilt\w*|feel (bad|selfish)
apart: (apart|away|(goes|theyre|is|im) out|without (me|them)|alone|lonely)
no_reply: (doesnt|dont) (reply|text|answer|respond)|on read|takes (hours|ages)|tone|mood|seems off|short with
not_enough: (not (\w+ )?enough|compar\w+|prettier|better than)
being_left: (leave me|replac\w+|someone (else|better)|los(e|ing) them|wont last|cheat)
touch: (hugs?|cuddl\w+|kiss\w*|touch\w*|compliments?|holding hands|affection\w*|i love you)
gestures: (dates?|surprises?|flowers|gifts?|plans?|planning|initiative|text\w* first)
practical_help: (lift a finger|does nothing|help\w*|cooks?|fixes|does things|practical|chores|dishes|laundry|cleaning|housework|do (everything|it all)|fair\w*|share)
habits: (habits?|messy|tidy|standards|leaves (them )?\w+|neat)
short_lived: (for a (day|week|few|bit|couple)|then (it |they )?(goes|stops|back|slips)|briefly|an hour|minutes|not long|doesnt last)
visits: (visits?|comes? (over|round)|(shows?|turns?|drops?) (up|by|in)|every (weekend|sunday)|holidays|christmas|stays?)
interference: (opinions?|interfer\w+|critici\w+|comments?|tells? (me|us) (how|what)|meddl\w+|advice|judg\w+)
sides_with_family: (they (thinks|says) (theyre|im|its)|being helpful|them side|defends|doesnt see|means well|just how|wont stand up|never stands)
backing: (my side|back me|my back|stand up|stick up|support|team|defend me|united)
limits: (boundar\w+|limits?|rules|call first|roles|space)
background: (religio\w+|race|cultur\w+|caste|age|class|money|job|muslim|christian|jewish|divorced|background)
vague: (vague|some ?day|one day|well see|changes the subject|not ready|dodg\w+|go with the flow|labels?|see where)
relationship: (relationship|official|exclusive|serious|commit\w*|together)
clarity: (clarity|know where|an answer|to know)
in_public: (in front of|in public|friends|family|everyone|both)
in_private: (private|at home|alone|just us)
what_i_do: (cook\w*|clean\w*|driv\w+|how i|what i do)
who_i_am: (weight|looks|body|stupid|lazy|personality|who im|fat)
rejection: (reject\w+|says? no|doesnt (like|feel)|turn\w* down)
awkward: (awkward|weird|ruin\w*|friendship|embarrass\w+)
well_known: (years|friends|really well|close|every day)
barely_known: (barely|hardly|just met|few times|not (\w+ )?(well|much)|small talk|say hi)
hours: hours?\b|an evening|overnight
days: (days?|weeks?)\b
right_now: (right now|now|since \w+|at the moment|currently|day \d)
overwhelmed: (overwhelm\w*|cant cope|too much|flooded|doesnt know how)
punishing: (punish\w*|on purpose|a point|deliberate\w*|wants me to|spite)
social_media: (insta\w*|likes?|liking|follow\w*|posts?|tiktok|snap\w*|facebook)
phone_access: (password|passcode|phone)
children: (children|son|daughter|step\w+|bedtime|disciplin\w+|screen time|raising|toddler)
having_children: ((doesnt|dont) want( children)?|wants? (children|a baby)|hav(e|ing) (children|a baby|them|another)|pregnan\w+)
ex_partner: ex\b|them (mother|father)
practical_side: (house|money|lawyers?|custody|paperwork|moving|court)
the_person: (them (voice|laugh|smell|smile)|talking to them|just them|^them|best friend|everything about)
shared_life: (routines?|our (life|plans|home)|having someone|weekends|little things|everyday|company|waking up)
wanted: (wanted|desired|attractive|attention|noticed|seen|appreciat\w+|matter)
