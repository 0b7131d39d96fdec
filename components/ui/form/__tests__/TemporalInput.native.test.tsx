import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { TemporalInput } from "../TemporalInput";

function openPicker(props) {
  render(<TemporalInput label="When" {...props} />);
  if (Platform.OS === "ios") return screen.UNSAFE_getByType(DateTimePicker).props;
  const open = jest.spyOn(DateTimePickerAndroid, "open").mockImplementation(() => undefined);
  fireEvent.press(screen.getByLabelText(/^When/));
  return open.mock.lastCall[0];
}

test.each([
  ["time", "21:30", "2020-01-15T21:30:00Z", "2020-01-15T00:05:00Z", "00:05"],
  ["date", "2027-01-04", "2027-01-04T12:00:00Z", "2026-12-31T23:00:00Z", "2026-12-31"],
])("the %s picker exchanges its value in UTC, whatever the device's zone", (mode, value, shown, picked, expected) => {
  setTimeZone("Asia/Almaty");
  const onChange = jest.fn();
  const picker = openPicker({ mode, value, onChange });
  expect(picker).toMatchObject({ timeZoneName: "UTC", value: new Date(shown) });
  picker.onValueChange({}, new Date(picked));
  expect(onChange.mock.calls).toEqual([[expected]]);
});
