export const shield = {
  title: "Streak shield",
  offer: {
    title: "You can keep your streak",
    body: "It takes three short activities. {{deadline}}.",
    bodyForTwo: "Two slips, and both need a shield. {{deadline}}.",
    start: "Shield my streak",
    resume: "Continue · {{doneCount}} of 3 done",
  },
  deadline: { today: "Open until midnight tonight, {{date}}", tomorrow: "Open until the end of tomorrow, {{date}}" },
  denialTitle: "You can start again right now",
  denialTitlePast: "That day is behind you",
  denial: {
    monthlyLimit:
      "There's a limit of 2 shields a month, so there isn't one for this slip. The days you've earned are still yours.",
    notEnoughShields:
      "These two slips would need a shield each, and this month has one left. The days you've earned are still yours.",
    earlierSlip:
      "Your streak ended with an earlier slip, so there's nothing for a shield to carry. Your next good day starts a new one.",
    streakRestarted: "Your streak has started afresh since this day, so there's nothing for a shield to carry.",
    noStreak: "A shield protects a streak, and there was no streak running yet. Your next good day starts one.",
    tooLongAgo: "A shield stays open until the end of the day after a slip, and this one was too long ago.",
  },
  heading: "Keep your {{streakDays}}-day streak",
  firstOfTwo: "This shield is for yesterday. Today's slip needs one too.",
  secondOfTwo: "This shield is for today. Yesterday's slip needs one too.",
  next: "Start the next shield",
  progress: "{{doneCount}} of 3 done",
  breathing: {
    title: "Breathe for 3 minutes",
    body: "A guided session to help you reset.",
    start: "Start breathing",
    resume: "Continue breathing · {{time}} left",
  },
  walk: {
    title: "Take a 10-minute walk",
    body: "Any pace, indoors or out. If walking isn't for you, move in a way that is.",
    confirm: "I took my walk",
  },
  reflection: {
    title: "Write a short reflection",
    label: "What was happening, and what will you try next time?",
    hint: "At least 20 characters. You could end with “If…, then I will…”",
    body: "Only you will read it.",
    draftSaved: "Your draft is kept. Save it when it's ready.",
    save: "Save reflection",
    edit: "Edit reflection",
    savedTitle: "Your reflection",
    draftTitle: "Your reflection (draft)",
  },
  completed: {
    title: "Shielded",
    bodyWithOffer: "One more slip needs a shield to keep your streak. {{deadline}}.",
    body_one: "Your streak stands at {{count}} day. You got straight back to it.",
    body_other: "Your streak stands at {{count}} days. You got straight back to it.",
  },
  unavailable: "No shield for this day",
  notNeeded: "This day has no slip, so there's nothing to shield.",
} as const;
