export const shield = {
  title: "Streak shield",
  offer: {
    today: "You can keep your streak",
    yesterday: "You can still shield yesterday",
    body: "A slip doesn't erase your progress. Three short activities carry your streak over it.",
    start: "Shield my streak",
    resume: "Continue · {{done}} of 3 done",
  },
  deadline: { today: "Open until midnight tonight, {{date}}", tomorrow: "Open until the end of tomorrow, {{date}}" },
  savingsRemain: "The {{amount}} you've saved is still there.",
  denialTitle: "You can start again right now",
  denialTitlePast: "That day is behind you",
  denial: {
    monthlyLimit:
      "There's a limit of 2 shields a month, so there isn't one for this slip. The days you've earned are still yours.",
    noStreak: "A shield protects a streak, and there was no streak running yet. Your next good day starts one.",
    tooLongAgo: "A shield stays open until the end of the day after a slip, and this one was too long ago.",
  },
  progress: "{{done}} of 3 done",
  toDo: "To do",
  breathing: {
    title: "Breathe for 3 minutes",
    body: "A guided session to help you reset.",
    start: "Start breathing",
    save: "Save this session",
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
    save: "Save reflection",
  },
  completed: {
    title: "Shielded",
    body_one: "Your streak stands at {{count}} day. You got straight back to it.",
    body_other: "Your streak stands at {{count}} days. You got straight back to it.",
  },
  unavailable: "No shield for this day",
  notNeeded: "This day has no slip, so there's nothing to shield.",
} as const;
