/** The mocks that these libraries publish for Jest. */
import "react-native-gesture-handler/jestSetup";
import { NativeModules } from "react-native";

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("react-native-permissions", () => jest.requireActual("react-native-permissions/mock"));

// The Android date picker requires its native modules at import.
Object.assign(NativeModules, {
  RNCDatePicker: {},
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});

// Hermes lacks these, so the app and its libraries must run without them.
for (const name of ["PluralRules", "Locale", "RelativeTimeFormat", "DisplayNames", "ListFormat", "Segmenter"]) {
  delete Intl[name];
}
