import { readFileSync } from "node:fs";

import { colors } from "./colors";

function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(color.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test("the stylesheet and the colour module define the same tokens", () => {
  const cssTokens = [...readFileSync("src/global.css", "utf8").matchAll(/--color-([\w-]+): (#\w+)/g)].map(
    ([, name, value]) => [name.replace(/-\w/g, (match) => match[1].toUpperCase()), value.toUpperCase()],
  );
  expect(Object.fromEntries(cssTokens)).toEqual(colors);
});

test.each(["foreground", "secondary", "muted", "primary", "premium", "warning", "destructive", "success"])(
  "%s text meets WCAG AA contrast on the lightest surface",
  (token) => {
    expect((getLuminance(colors[token]) + 0.05) / (getLuminance(colors.raised) + 0.05)).toBeGreaterThanOrEqual(4.5);
  },
);
