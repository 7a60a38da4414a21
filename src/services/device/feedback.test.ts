import { Alert } from "react-native";

import { deviceFeedback } from "./feedback";

jest.mock("burnt", () => ({}));

const CONFIRMATION = { title: "Delete?", message: "", confirmLabel: "Delete" };

test.each([
  ["Delete", true],
  ["Cancel", false],
])("pressing %s resolves a confirmation with %s", async (label, expectedResult) => {
  jest
    .spyOn(Alert, "alert")
    .mockImplementation((_title, _message, buttons) => buttons.find(({ text }) => text === label).onPress());
  expect(await deviceFeedback.askConfirmation(CONFIRMATION)).toBe(expectedResult);
});

test("Android's back button cancels a confirmation", async () => {
  jest.spyOn(Alert, "alert").mockImplementation((_title, _message, _buttons, options) => options.onDismiss());
  expect(await deviceFeedback.askConfirmation(CONFIRMATION)).toBe(false);
});
