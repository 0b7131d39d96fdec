/** One note for each of the first 28 days of a quit attempt: what to expect, then one thing to do. */
export const dailyNotes = [
  {
    title: "Day 1: one craving at a time",
    body: "Cravings can begin an hour or two after your last cigarette. When one comes, open Craving SOS and give it five minutes.",
  },
  {
    title: "Day 2: restlessness is normal",
    body: "You may feel irritable or find it hard to concentrate. Take a short walk, as a little exercise can ease a craving straight away.",
  },
  {
    title: "Day 3 is often the hardest",
    body: "Withdrawal tends to peak about now. Keep today simple, and tell someone that you could use their support.",
  },
  {
    title: "Day 4: sleep may be patchy",
    body: "Poor sleep is common in the first week, and usually eases within a month. Try a few minutes of slow breathing before bed.",
  },
  {
    title: "Day 5: “just one”",
    body: "The thought of having just one may turn up, and one cigarette makes the next more likely. Decide now what you'll say back to it.",
  },
  {
    title: "Day 6: empty hands",
    body: "Your hands and mouth may miss the routine. Keep water, gum or a pen within reach.",
  },
  {
    title: "Day 7: nearly a week",
    body: "For most people, the first week of withdrawal is the hardest. Plan a small reward for getting to the end of it.",
  },
  {
    title: "Day 8: into week two",
    body: "Withdrawal usually fades over the next few weeks, though cravings go on. Write an if-then plan for the moment you find hardest.",
  },
  {
    title: "Day 9: the coffee break",
    body: "A familiar drink in a familiar place can set off a craving. Have yours somewhere else today, or swap the drink.",
  },
  {
    title: "Day 10: after a meal",
    body: "The end of a meal is a common cue to smoke. Leave the table as soon as you finish, and brush your teeth or have a mint.",
  },
  {
    title: "Day 11: other people's smoke",
    body: "Being around people who are smoking can bring an urge. Practise your answer out loud: “No thanks, I don't smoke.”",
  },
  {
    title: "Day 12: go easy on alcohol",
    body: "Drinking can make a slip more likely, often when you're happy and in company. Skip it for now, or alternate with soft drinks.",
  },
  {
    title: "Day 13: when stress builds",
    body: "A tense moment can bring a craving with it. Find where your body is tight, and let that go as you breathe out.",
  },
  {
    title: "Day 14: check in on your mood",
    body: "Low mood usually lifts within a week or two. If yours hasn't, talk to a doctor.",
  },
  {
    title: "Day 15: circulation",
    body: "Circulation improves from about week 2 to week 12. Put it to use with a ten-minute walk.",
  },
  {
    title: "Day 16: watch an urge",
    body: "An urge can feel as if it will keep rising, and time can seem to slow. Next time, watch it without acting and see what it really does.",
  },
  {
    title: "Day 17: the quiet moments",
    body: "Boredom can bring a craving on an otherwise easy day. Line up something absorbing for your next empty half hour.",
  },
  {
    title: "Day 18: caffeine goes further",
    body: "Without smoking, the same coffee can leave more caffeine in your body and make you jittery. If it does, have a little less instead of giving it up.",
  },
  {
    title: "Day 19: your reason",
    body: "Some days are harder than the one before, and that's normal. Read your reason again, or write one down.",
  },
  {
    title: "Day 20: help still helps",
    body: "Stop-smoking medicine together with counselling nearly doubles the chance of quitting. If it's hard going, ask a pharmacist, doctor or quitline.",
  },
  {
    title: "Day 21: your brain is adjusting",
    body: "Small brain-scan studies suggest that, without nicotine, its extra receptors fall back from about now. Choose one old smoking break and give it a new activity.",
  },
  {
    title: "Day 22: into week four",
    body: "Restlessness and poor concentration usually last two to four weeks, and longer for some. Go back to a hobby that holds your attention.",
  },
  {
    title: "Day 23: good days have cues too",
    body: "A celebration can bring an urge as easily as a bad day. Before the next one, decide what you'll do when others step outside.",
  },
  {
    title: "Day 24: a thought is not an order",
    body: "“I need a cigarette” may still cross your mind. Notice it as a thought, and carry on with what you were doing.",
  },
  {
    title: "Day 25: think past the first puff",
    body: "A craving shows you only the next few minutes. When one comes, picture how you want to feel a year from now.",
  },
  {
    title: "Day 26: enjoy the money",
    body: "Each smoke-free day leaves a little more in your pocket. Choose something you want, and make it a goal.",
  },
  {
    title: "Day 27: an urge out of the blue",
    body: "Background craving tends to fade, but a cue can still bring a strong urge weeks from now. Look over your if-then plans so that they're ready.",
  },
  {
    title: "Day 28: nearly four weeks",
    body: "Withdrawal has usually eased by now, though for some it lasts months. Tell someone how far you've come.",
  },
] as const;
