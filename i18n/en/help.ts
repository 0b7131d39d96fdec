export const help = {
  title: "Help and privacy",
  quitlines: "Talk to a quitline",
  call: "Call {{phoneNumber}}",
  noQuitline: "Ask a doctor or pharmacist about stop-smoking support near you.",
  chooseCountry: "Choose your country",
  chooseCountryHint: "To find a quitline",
  changeCountry: "Change country",
  country: "Country",
  // Keyed by ISO 3166-1 alpha-2 code, in display order. ZZ is the code for an unknown region.
  countries: {
    AU: "Australia",
    CA: "Canada",
    FR: "France",
    DE: "Germany",
    IN: "India",
    IE: "Ireland",
    NZ: "New Zealand",
    GB: "United Kingdom",
    US: "United States",
    ZZ: "Somewhere else",
  },
  topics: {
    medicine: {
      title: "Medicine and counselling",
      body: "Stop-smoking medicine together with counselling nearly doubles the chance of quitting. Ask a pharmacist, doctor or quitline.",
    },
    interactions: {
      title: "If you take other medicines",
      body: "Stopping or cutting down can change how some medicines work, including clozapine, olanzapine and theophylline. Tell your prescriber beforehand, or now if you've already started.",
    },
    mood: {
      title: "Your mood",
      body: "If low mood lasts more than two weeks, talk to a doctor. If you think about harming yourself, call a crisis line or your emergency number now. In the US, call or text 988.",
    },
    warningSigns: {
      title: "Warning signs",
      body: "See a doctor about a cough that lasts three weeks, and urgently if you cough up blood. For chest pain or serious trouble breathing, call your emergency number.",
    },
    pregnancy: {
      title: "Pregnancy",
      body: "If you're pregnant or breastfeeding, ask your midwife or doctor which support is right for you.",
    },
    disclaimer: {
      title: "Not medical advice",
      body: "This app gives general information, not medical advice. It is not a medical device and does not diagnose, treat, cure, or prevent any medical condition. Check with a doctor or pharmacist before making medical decisions.",
    },
    privacy: {
      title: "Privacy",
      body: "The app sends nothing and collects nothing. It has no account, ads or analytics. Your history is stored on this device. A copy exists elsewhere only if you export one or, on an iPhone, as part of your own device backup.",
    },
  },
} as const;

export const support = {
  title: "Support Development",
  intro:
    "Unlit is free and has no ads. If it has helped, you can leave a one-time tip. It unlocks nothing, because everything is already yours.",
  tiers: { tipSmall: "Small tip", tipMedium: "Kind tip", tipLarge: "Generous tip" },
  thanks: "Thank you for using Unlit.",
  unavailable:
    "Tips are unavailable because this version of Unlit can't reach an app store's payments. Every feature works without them.",
  done: "Thank you! Your tip helps keep Unlit free for the next person.",
  pending: "Your tip is pending with the store. There's nothing more to do. Thank you.",
  timedOut:
    "The store hasn't answered yet. If you confirmed the tip, check your purchase history before you try again.",
  failed: "The tip didn't go through. You can try again whenever you like.",
} as const;
