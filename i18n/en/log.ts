export const log = {
  title: "Log a cigarette",
  editTitle: "Edit this entry",
  subtitle: "No judgment. Logging shows you your patterns.",
  quantity: "How many?",
  estimate: { title: "Estimate for the whole day", detail: "No time or trigger needed.", on: "On", off: "Off" },
  when: "When",
  trigger: "What set it off?",
  note: "Note (optional)",
  effect: {
    shieldable: {
      today: "This puts your {{streakDays}}-day streak on hold. You can shield it until midnight tonight.",
      tomorrow: "This puts your {{streakDays}}-day streak on hold. You can shield it until the end of tomorrow.",
      twoOffers: "Your {{streakDays}}-day streak will then need two shields, the first by midnight tonight.",
    },
    endsStreak: "Saving this ends your {{streakDays}}-day streak.",
    shortensStreak: "Saving this restarts your streak, taking it from {{streakDays}} to {{remainingStreakDays}}.",
    denial: {
      tooLongAgo: "It's too long ago for a shield.",
      monthlyLimit: "The month's 2 shields are used.",
      notEnoughShields: "Two slips need two shields, and this month has one left.",
      earlierSlip: "There's no shield straight after another slip.",
      streakRestarted: "No shield applies.",
      noStreak: "There's no shield, as no streak came before it.",
    },
    withdrawsOffer: "Your open shield offer closes.",
    retained: "Your other days and their savings stay.",
  },
  description: {
    timed_one: "the cigarette logged for {{date}}, {{time}}",
    timed_other: "the {{count}} cigarettes logged for {{date}}, {{time}}",
    estimate: "your estimate of {{count}} for {{date}}",
  },
  row: {
    title_one: "{{time}} · {{count}} cigarette",
    title_other: "{{time}} · {{count}} cigarettes",
    estimate: "Estimate",
    beforeQuitTime: "Before your quit time",
  },
  removed: "Removed {{entry}}.",
  restore: "Put it back",
  delete_one: "Delete this cigarette",
  delete_other: "Delete these {{count}} cigarettes",
  deleteTitle_one: "Delete this cigarette?",
  deleteTitle_other: "Delete these {{count}} cigarettes?",
  deleteBody: "This removes {{entry}}.",
  loggedFromWidget: "Cigarette logged.",
} as const;

export const smokeFree = {
  title: "Smoke-free today?",
  subtitle: "You can take the mark back at any time.",
  alreadyMarked: "Today is already marked smoke-free.",
  confirm: "Mark smoke-free",
} as const;

export const controls = { undo: "Undo", decrement: "One fewer", increment: "One more" } as const;
