export const onboarding = {
  tagline: "One smoke-free day at\u00a0a\u00a0time.",
  privacy: "No account, no ads, no judgment.\nThe app sends nothing.",
  question: "Where are you right now?",
  changeLater: "You can change this whenever you like.",
  intro: "A few numbers let Unlit work out your money. Rough ones are fine.",
} as const;

export const fields = {
  baseline: "Cigarettes per day",
  baselineHint: "On a usual day, before stopping or cutting down.",
  perPack: "Cigarettes per pack",
  packPrice: "Pack price",
  packPriceEcho: "{{amount}} a pack",
  currency: "Currency",
  currencySearch: "Search currencies",
  currencyEmpty: "No currency matches. Try its three-letter code, such as EUR.",
  dailyTarget: "Daily target",
  dailyTargetHint: "The most cigarettes you plan to smoke in a day.",
  quitDate: "Quit date",
  quitDateShortcuts: "Quit date shortcuts",
  quitDatePresets: {
    now: "Now",
    yesterday: "Yesterday",
    threeDaysAgo: "3 days ago",
    weekAgo: "A week ago",
    tomorrow: "Tomorrow",
    inWeek: "In a week",
  },
} as const;
