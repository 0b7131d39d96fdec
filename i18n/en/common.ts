export const common = {
  appName: "Unlit",
  save: "Save",
  cancel: "Cancel",
  close: "Close",
  back: "Back",
  done: "Done",
  edit: "Edit",
  delete: "Delete",
  retry: "Try again",
  hideToast: "Hide message",
  loading: "Loading",
  percent: "{{percent}}%",
  dateOf: "{{label}}: date",
  timeOf: "{{label}}: time",
  navigation: "Main",
  tabs: { home: "Home", goals: "Goals", stats: "Stats", recovery: "Recovery", settings: "Settings" },
  discard: {
    title: "Leave without saving?",
    body: "What you typed here hasn't been saved.",
    confirm: "Discard",
    cancel: "Keep editing",
  },
  duration: {
    minutes_one: "{{count}} minute",
    minutes_other: "{{count}} minutes",
    hours_other: "{{count}} hours",
    days_one: "{{count}} day",
    days_other: "{{count}} days",
    months_other: "{{count}} months",
    years_other: "{{count}} years",
  },
  cigarettes_one: "{{count}} cigarette",
  cigarettes_other: "{{count}} cigarettes",
  notFound: {
    title: "Nothing here",
    body: "That link doesn't lead to a page in Unlit. Nothing has changed.",
    action: "Go to Home",
  },
} as const;

export const triggers = {
  stress: "Stress",
  boredom: "Boredom",
  social: "Social",
  coffee: "Coffee",
  alcohol: "Alcohol",
  afterMeal: "After meal",
  other: "Other",
} as const;

export const modes = {
  quit: { title: "Stopping completely", body: "Set a quit date and count smoke-free days." },
  reduce: { title: "Cutting down", body: "Keep to a daily target, as a step toward stopping." },
  contemplate: { title: "Thinking about it", body: "Notice your patterns. No date, no pressure." },
} as const;
