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
  migrationFailed: {
    title: "The update didn't finish",
    body: "Unlit couldn't update your history for this version. The file is untouched, so nothing is lost. Try again, or install the next update when it arrives.",
  },
  storageFull: {
    title: "Your device's storage is full",
    body: "Unlit needs a little space to finish installing or updating. Anything you saved is untouched. Free up some space, then try again.",
  },
  unavailable: {
    title: "Storage isn't available",
    body: "Unlit couldn't open its storage, and hasn't changed anything. Restarting your device may help. In a browser, use a normal window that allows site data.",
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
