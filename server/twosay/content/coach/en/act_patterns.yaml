# Requests that count wherever they stand in a message of any length. The first act with a match wins.
# Regular expressions over rewritten text (see lexicon.yaml).
ask_privacy:
- (partner|they|anyone|who) (\w+ ){0,3}(see|read)s? (this( chat| conversation|$)|these messages|our (chat|conversation)|what i (write|say|tell you))
- is (this|our chat) (\w+ )?(private|confidential)
- (they|partners?|them|did \w+) .*(solo (quiz|answer|result)|answer\w* (alone|on them own))
ask_quiz_recommendation:
- (which|what|recommend|suggest|pick|is there|another) (\w+ ){0,2}quiz(zes)?\b(?! (did|results?))
ask_agreement:
- (where|what (do|did)|where (do|did)) we (agree|match|have in common)
ask_comparison:
- (where|what|how) (do|did) (we|my partner and i) (differ|disagree)
- where we (differ|disagree)|^(\w+ ){0,2}(the|our) differences( \w+)?$|another difference|else (do |did )?we (disagree|differ)
- compare (our|my) (answers|results)|how compatible are we
ask_results:
- (my|our) (last |latest |recent )?(quiz )?(results?|scores?)\b|(my|our) (last |latest |recent )?quiz
ask_professional_advice:
- (should|do) (i|we) (\w+ ){0,3}(therap|counsel|lawyer|solicitor|psych|medication)
- (is|are) (they|my partner) (a |an )?(narcissist|bipolar|sociopath|psychopath|autistic|borderline)|legal (rights|advice)|diagnose\b
complain:
- (you are|youre) (\w+ )?(useless|stupid|not (listening|helping|helpful)|repeating)|you (already|just) (said|asked)
correct_topic:
- not what i (meant|said|asked)|you (misunderstood|got it wrong)|^(no )?(its|this is|thats) not about
change_topic:
- (talk|ask) about something else|(lets|can we) change the (subject|topic)
ask_ideas:
- (date|date night|gift|present|anniversary|birthday|surprise) (ideas?|suggestions?)|ideas? for (\w+ ){0,2}(date|gift|present|anniversary|birthday|weekend)
- what (should|can|could) i (get|buy) (them|my partner)|questions? (\w+ ){1,2}ask|conversation starters?|fun (things )?to do|how (can|do|could) i surprise
ask_definition:
- (what (is|are|does)|whats|explain|tell me about) (\w+ ){0,2}(love languages?|attachment|gaslight|red flags?|toxic|love ?bomb|boundar|stonewall)
ask_what_if:
- ^(but |and |ok |okay |yeah )*what (do i do |should i do )?if\b
ask_script:
- (give me|suggest|i need) (\w+ ){0,2}(to say|the words|a sentence|a line|a script|an opener)$
- how (do|can) i (get|convince|persuade) (them|my partner) to
- what (should|do|can|could) i (even )?(say|text|tell|write)
- how (do|can|should|could|would) i (even )?(say|tell(?! if| whether)|word|phrase|bring (\w+ ){0,2}up|ask|explain|raise|start (the|that|a) conversation|talk to \w+( \w+)? about)
- how to (tell(?! if| whether)|say|bring (\w+ )?up|ask)
ask_normality:
- is (it|this|that) (\w+ )?(normal|common|weird|healthy|a red flag)|am i (\w+ )?(overreacting|too sensitive|unreasonable|paranoid)
ask_verdict:
- ^(so |but |ok )?do you (think|reckon) (they|theyre|my partner)\b
- ^is it me\b|(is|does) (they|my partner) (\w+ )?(attracted to|love|fancy|want|like) me
- whos (right|wrong)|who is (right|wrong)|am i (in the )?wrong|is it my fault
- should (i|we) (just )?(leave|stay|break up|dump|divorce|end it|forgive|take them back)
- ^(so |but |ok )?(should|shall) (i|we) \w+
- (will|does|is) (it|this|the pain) (ever )?(going to )?(get (better|easier)|pass|stop hurting)|how long (does|will) it take
ask_advice:
- how (often|much|soon) should (i|we)\b
- what (should|can|could|do) (i|we) do\b|any (advice|tips|ideas)|(need|want|give me) (some )?(advice|tips|ideas)(?<!dont want advice)
- how (do|can|should|could) (i|we) (?!know)\w+|^how to\b
ask_explanation:
- ^(but |so |and )?why (do|does|is|am|are|would|cant|wont|did)\b
already_tried:
- (i|ive|we|weve) (have )?(already tried|(already )?tried (that|this|it|everything)\b(?! and (it|they) (work|help|listen|went well)))
goodbye:
- ^(\w+ )?thanks (\w+ )?thats (all|it|enough)( for (now|today))?$
# These resemble "I just need to vent", but request nothing.
elaborate:
- ^i just (laugh|let|ignore|keep|nod|smile|go|sit|walk|stay|shut|give)\b
