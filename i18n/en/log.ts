export const log = {
  title: "Log a cigarette",
  editTitle: "Edit this cigarette",
  subtitle: "No judgment. Logging shows you your patterns.",
  when: "When",
  trigger: "What set it off?",
  note: "Note (optional)",
  streakWarning:
    "Saving this ends your streak at that day, taking it from {{before}} to {{count}}. Your other days and their savings stay.",
  delete: "Delete this cigarette",
  deleteTitle: "Delete this cigarette?",
  deleteBody: "The log for {{date}}, {{time}} will be removed and that day recalculated.",
  loggedFromWidget: "Cigarette logged. Tap undo if that was an accident.",
} as const;

export const smokeFree = {
  title: "Smoke-free today?",
  subtitle: "You can take the mark back at any time.",
  alreadyMarked: "Today is already marked smoke-free.",
  confirm: "Mark smoke-free",
} as const;
