import { render } from "@testing-library/react-native";
import { SymbolView } from "expo-symbols";
import { PixelRatio, Platform } from "react-native";

import { Icon } from "./icon";

jest.mock("expo-symbols", () => ({ SymbolView: jest.fn(() => null) }));

test("an icon keeps its size at twice the system's font scale", async () => {
  jest.spyOn(PixelRatio, "getFontScale").mockReturnValue(2);
  await render(<Icon name="add" size={22} />);
  expect(SymbolView.mock.lastCall[0]).toMatchObject({
    size: { ios: 22, android: 11 }[Platform.OS],
    style: { width: 22, height: 22 },
  });
});
