import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 340;
const MIN_REGULAR_HEIGHT = 700;

/** True when a row has room only for short labels, because of the screen's width or the system's text size. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}

export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
