/** An unexpected failure is told as its outcome, followed by advice that depends on its cause. */
export const failure = {
  message: "{{outcome}} {{advice}}",
  outcome: {
    writeFailed: "That couldn't be saved, and nothing was changed.",
    exportFailed: "The file couldn't be created.",
    fileUnreadable: "That file couldn't be opened.",
    linkFailed: "That couldn't be opened on this device.",
  },
  advice: {
    storageFull: "Your device's storage is full. Free up some space, then try again.",
    programmingError: "This is a fault in Unlit, not anything you did. Restarting or updating the app may help.",
    writeFailed: "Try again, and restart Unlit if it keeps happening.",
    exportFailed: "Try again, and restart Unlit if it keeps happening.",
    fileUnreadable: "Save a copy to this device and choose it again.",
    linkFailed: "Try opening it from outside Unlit.",
  },
  log: {
    share: "Share the error log",
    hint: "What went wrong and when, without anything you typed. It goes only where you send it.",
  },
} as const;
