import { Skia } from "@shopify/react-native-skia";

import { parsePath } from "./shapes";

test("invalid path data gives an empty path where Skia throws, as it does on a phone", () => {
  jest.spyOn(Skia.Path, "MakeFromSVGString").mockImplementation(() => {
    throw new Error("Could not parse Svg path");
  });
  expect(parsePath("M0 0C1").isEmpty()).toBe(true);
});
