export const followUp = {
  title: "Did you smoke?",
  subtitle: "Either answer is okay.",
  yes: "Yes",
  no: "No",
  backToTimer: "Back to my timer",
  creditTitle: "You got through it",
  creditBody: "You wanted a cigarette and you didn't have one. That took effort, and it was yours.",
} as const;

export const plan = {
  title: "In your own words",
  intro: "All optional. What you write here appears in Craving SOS, when you need it most.",
  invitation: "Add your reason and a plan for next time",
  reason: "Why I'm doing this",
  edit: "Edit my words",
  plansTitle: "If-then plans",
  prompt: {
    stress: "If I'm stressed, then I will…",
    boredom: "If I'm bored, then I will…",
    social: "If others are smoking, then I will…",
    coffee: "If I'm having coffee, then I will…",
    alcohol: "If I'm drinking, then I will…",
    afterMeal: "If I've just eaten, then I will…",
    other: "If something else sets it off, then I will…",
  },
} as const;

export const cravings = {
  title: "Craving history",
  recent: "You got through {{resistedCount}} of your last {{answeredCount}}",
  encouragement: "Every minute you wait counts",
  open: "See your craving history",
  emptyTitle: "Your record starts here",
  emptyBody: "A figure appears once 3 cravings support it. You've opened SOS for {{count}} so far.",
  outcome: "{{resistedCount}} of {{answeredCount}}",
  overall: {
    title: "Cravings you got through",
    basis: "From the {{count}} where you said whether you smoked.",
    missing: "Appears once you've answered “Did you smoke?” 3 times.",
  },
  duration: {
    title: "Typical length",
    short: "Your typical craving: {{duration}}, over {{count}} cravings",
    basis:
      "The middle value of {{count}} cravings you got through, from opening SOS to your answer. As a rule of thumb, cravings peak at 3–5 minutes.",
    missing: "Appears once you've got through 3 cravings with SOS.",
  },
  intensity: {
    title: "Strength before and after",
    value: "{{before}} before, {{after}} after",
    basis: "Average out of 5, from {{count}} cravings you rated both times.",
    missing: "Appears once you've rated 3 cravings at the start and at the end.",
  },
  tools: {
    title: "By tool",
    value: "Got through {{resistedCount}} of {{answeredCount}}",
    missing: "A tool appears once you've used it for 3 answered cravings.",
  },
  hardestTime: {
    title: "Hardest time of day",
    basis: "{{count}} of your {{eventCount}} cravings.",
    basisTied: "{{count}} each, of your {{eventCount}} cravings.",
    missing: "Appears once 3 cravings fall in the same part of the day.",
  },
  dayParts: {
    night: "Night, midnight to 6",
    morning: "Morning, 6 to noon",
    afternoon: "Afternoon, noon to 6",
    evening: "Evening, 6 to midnight",
  },
  caveat: "This is a record of what happened. It can't say what caused it, or how the next craving will go.",
} as const;
