import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { createProviders } from "@test/createProviders";

import { DateRow, TimeRow } from "../pickerRows";

const onChange = jest.fn();

async function openPicker(row) {
  render(row, { wrapper: await createProviders() });
  fireEvent.press(screen.getByRole("button"));
}

beforeEach(() => jest.setSystemTime(new Date(2027, 1, 10, 9)));
afterEach(() => jest.restoreAllMocks());

it("reports the local day that the iOS spinner selects", async () => {
  await openPicker(<DateRow title="Restrung" value="2027-02-01" onChange={onChange} />);

  const timestamp = new Date(2027, 0, 5, 23, 30).getTime();
  fireEvent(screen.getByTestId("date-picker"), "change", { nativeEvent: { timestamp } });

  expect(onChange).toHaveBeenLastCalledWith("2027-01-05");
});

it("sets an unset date to today when the iOS spinner opens", async () => {
  await openPicker(<DateRow title="Restrung" value={null} onChange={onChange} />);

  expect(onChange).toHaveBeenLastCalledWith("2027-02-10");
});

it("reports the time that Android's dialog selects", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  jest
    .spyOn(DateTimePickerAndroid, "open")
    .mockImplementation(({ onValueChange }) => onValueChange({}, new Date(2001, 0, 15, 7, 5)));

  await openPicker(<TimeRow title="Time" value="18:30" onChange={onChange} />);

  expect(onChange.mock.calls).toEqual([["07:05"]]);
});
