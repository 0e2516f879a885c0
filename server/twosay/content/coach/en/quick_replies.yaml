# Quick replies that phrases offer, by key.
opener_arguments:
  text: We keep having the same argument
  topic_id: frequent_arguments
opener_distance:
  text: We’ve been feeling distant
  topic_id: emotional_distance
opener_jealousy:
  text: Jealousy is getting in the way
  topic_id: jealousy
opener_growth:
  text: We’re fine, I just want to get closer
  topic_id: healthy_relationship
results:
  text: What do my results say?
  act: ask_results
comparison:
  text: Where do we differ?
  act: ask_comparison
agreement:
  text: Where do we agree?
  act: ask_agreement
quiz:
  text: Recommend a quiz
  act: ask_quiz_recommendation
next_quiz:
  text: Another quiz
  act: ask_quiz_recommendation
advice:
  text: What can I do?
  act: ask_advice
script:
  text: How do I say it?
  act: ask_script
next_script:
  text: Another way to say it
  act: ask_script
what_if:
  text: What if they get defensive?
  act: ask_what_if
alternative:
  text: Another idea
  act: ask_alternative
accept:
  text: I’ll try it
  act: affirm
tried:
  text: I’ve tried that
  act: already_tried
listen:
  text: I just need to vent
  act: request_listening
other_topic:
  text: Something else
  act: elaborate
change_topic:
  text: Talk about something else
  act: change_topic
goodbye:
  text: That’s all for now
  act: goodbye
today:
  text: Today
  act: elaborate
this_week:
  text: This week
  act: elaborate
review_step:
  text: About my last step
  act: review_step
went_well:
  text: It went well
  act: share_success
went_badly:
  text: It didn’t help
  act: already_tried
not_yet:
  text: Not yet
  act: deny
answer_yes:
  text: 'Yes'
  act: affirm
answer_no:
  text: No, nothing like that
  act: deny
safe:
  text: I’m safe right now
  act: confirm_safety
unsafe:
  text: I’m not safe
  act: report_danger
others_safe:
  text: Safe for now
  act: confirm_safety
others_unsafe:
  text: Someone is in danger
  act: report_danger
past_abuse:
  text: It was someone in my past
  act: report_past_abuse
misread:
  text: That’s not what I meant
  act: correct_topic
