import { useWindowDimensions } from "react-native";

const MAX_REGULAR_FONT_SCALE = 1.3;

/** Whether the system's font scale calls for a layout that gives text more width. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
