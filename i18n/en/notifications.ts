export const notifications = {
  channelName: "Timer and reminders",
  delayTimer: { title: "Five minutes done", body: "How is the craving now?" },
  dailyReminder: { title: "A moment for you", body: "How is today going? Check in when you're ready." },
  milestone: {
    title: "Milestone: {{offsetLabel}}",
    body: "{{title}}. Check it off in Recovery.",
    bodyAfterSlip: "Counted from your quit date. Take a look in Recovery.",
  },
  goalDate: { title: "Your goal may be ready", body: "Today is the estimated date for {{name}}. Take a look." },
} as const;
