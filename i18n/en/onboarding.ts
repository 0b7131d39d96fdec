export const onboarding = {
  tagline: "One smoke-free day at\u00a0a\u00a0time.",
  privacy: "No account, no ads, no judgment.\nThe app sends nothing.",
  question: "Where are you right now?",
  changeLater: "You can change this whenever you like.",
  intro: "A few numbers let Unlit work out your money. Rough ones are fine.",
  yearlyCost: "A year of smoking costs",
} as const;
