import { DIALOGS_SCENARIOS } from "./dialogs";
import { FAILURES_SCENARIOS } from "./failures";
import { GOALS_SCENARIOS } from "./goals";
import { HOME_SCENARIOS } from "./home";
import { LOGGING_SCENARIOS } from "./logging";
import { ONBOARDING_SCENARIOS } from "./onboarding";
import { PROFILE_SCENARIOS } from "./profile";
import { SETTINGS_SCENARIOS } from "./settings";
import { SOS_SCENARIOS } from "./sos";

/** Each scenario visits screens and calls `inspectScreen` with the name of each state. Together they cover every screen. */
export const SCREEN_SCENARIOS = {
  ...DIALOGS_SCENARIOS,
  ...FAILURES_SCENARIOS,
  ...GOALS_SCENARIOS,
  ...HOME_SCENARIOS,
  ...LOGGING_SCENARIOS,
  ...ONBOARDING_SCENARIOS,
  ...PROFILE_SCENARIOS,
  ...SETTINGS_SCENARIOS,
  ...SOS_SCENARIOS,
};
