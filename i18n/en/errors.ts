export const errors = {
  writeFailed:
    "That couldn't be saved, and nothing was changed. Check that your device has free space, then try again.",
  readFailed: "This couldn't be loaded. Your data hasn't changed.",
  linkFailed: "That couldn't be opened on this device.",
  fileUnreadable: "That file couldn't be opened. Save a copy to this device and choose it again.",
  exportFailed: "The backup couldn't be created. Check that your device has free space, then try again.",
  numberRequired: "Enter a number.",
  numberFormat: "Use digits only, with one comma or point for decimals.",
  numberAmbiguous: "“{{text}}” can be read two ways. Type {{digits}} without the separator, or use fewer decimals.",
  numberNotInteger: "Enter a whole number.",
  numberTooPrecise: "Use at most {{max}} decimals.",
  numberNotPositive: "Enter a number above 0.",
  numberTooLarge: "The most you can enter is {{max}}.",
  dateInvalid: "Enter a complete date.",
  timeInvalid: "Enter a complete time.",
  quitDateTooEarly: "Choose a date within the last {{max}} years.",
  quitDateTooLate: "Choose a date no more than {{max}} days ahead.",
  quitDateBeforeRelapse: "Your new quit date can't be before the date you started smoking again.",
  relapseDateOutOfRange: "Choose a date from your quit date up to today.",
  logInFuture: "That time is in the future. Choose now or earlier.",
  dayInFuture: "That day is in the future. Choose today or earlier.",
  dayHasLogs: "This day has a cigarette logged, so it can't be marked smoke-free.",
  textTooLong: "Keep this to {{max}} characters or fewer.",
  reflectionTooShort: "Write at least {{min}} characters. One sentence is enough.",
  shieldUnavailable: "The shield for this day is no longer open.",
  goalNameRequired: "Give your goal a name.",
  goalLimit: "Unlit holds up to {{max}} goals.",
  goalNotReached: "This goal isn't fully funded yet.",
  recordMissing: "This entry has already been deleted.",
  conversionOutOfRange:
    "At this rate a pack would cost more than {{maxPackPrice}}, or a goal more than {{maxGoalTarget}}.",
  backupTooLarge: "That file is larger than the {{max}} MB limit.",
  backupEmpty: "That file is empty.",
  backupTruncated: "That file is incomplete or damaged, so it isn't valid JSON. It may have been cut off or edited.",
  backupNotJson: "That file isn't an Unlit backup. A backup is a JSON file, saved as UTF-8.",
  backupWrongFormat: "That file isn't an Unlit backup. It holds some other kind of data.",
  backupNewerVersion: "That backup is from a newer version of Unlit. Update the app, then try again.",
  backupInvalidField: "That backup has a missing or invalid value at {{path}}.",
  backupDuplicate: "That backup is inconsistent: {{path}} is a duplicate.",
  backupInconsistentPeriods:
    "That backup is inconsistent: the period from {{startDate}} overlaps another or ends before it starts.",
} as const;

export const startup = {
  locked: {
    title: "Unlit is open in another tab",
    body: "Only one tab can use your data at a time. Close the other one, then try again.",
  },
  corrupt: {
    title: "Your data couldn't be read",
    body: "The file that holds your history seems to be damaged. Unlit hasn't changed it. You can set it aside, then restore a backup or start again.",
  },
  newerVersion: {
    title: "Your data is from a newer version",
    body: "Update Unlit to open it. Your history is untouched and will be there when you do.",
  },
  unavailable: {
    title: "Storage isn't available",
    body: "Unlit couldn't open its storage, and hasn't changed anything. Check that your device has free space. In a browser, use a normal window that allows site data.",
  },
  setAside: "Set it aside and continue",
  setAsideTitle: "Continue without this file?",
  setAsideBody:
    "The damaged file stays on this device until you erase all data. Unlit will open at the welcome screen, where you can restore a backup.",
  setAsideConfirm: "Continue",
  crash: {
    title: "Something went wrong",
    body: "This screen couldn't be shown. Everything you saved is still on this device.",
  },
} as const;
