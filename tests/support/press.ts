import { screen, userEvent } from "@testing-library/react-native";

/** Waits for the button with `name` and presses it. A sheet's button wins over one on the screen under it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press((await screen.findAllByRole("button", { name })).at(-1)!);
}
