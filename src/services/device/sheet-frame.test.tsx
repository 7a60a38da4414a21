import { render, screen } from "@testing-library/react-native";
import { Platform, ScrollView, Text } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { SheetFrame } from "./sheet-frame";

function BottomInset() {
  return <Text>{useSafeAreaInsets().bottom}</Text>;
}

function renderFrame(content) {
  return render(
    <SafeAreaInsetsContext value={{ top: 47, right: 0, bottom: 34, left: 0 }}>
      <SheetFrame>{content}</SheetFrame>
    </SafeAreaInsetsContext>,
  );
}

test("the chain of first children ends in an empty native view and not in the scroll view", async () => {
  await renderFrame(<ScrollView />);
  const frame = screen.toJSON();
  expect(frame.props.collapsable).toBe(false);
  expect(frame.children[0]).toMatchObject({ type: "View", props: { collapsable: false }, children: [] });
});

test("the content pads the bottom inset only on Android", async () => {
  await renderFrame(<BottomInset />);
  expect(screen.getByText({ ios: "0", android: "34" }[Platform.OS])).toBeOnTheScreen();
});
