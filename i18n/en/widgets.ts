export const widgets = {
  countLabel: "{{status}} on {{date}}",
  today: "Today",
  todayCount_one: "{{count}} cigarette today",
  todayCount_other: "{{count}} cigarettes today",
  log: "Log a cigarette",
  marked: "Marked smoke-free",
  markedDay: "{{day}} ✓",
  smokeFree: "Smoke-free today",
  sos: "SOS",
} as const;
