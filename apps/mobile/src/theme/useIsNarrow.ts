import { useWindowDimensions } from 'react-native';

/** True when the window, divided by the rider's text scale, is narrower than `minWidth` points. */
export function useIsNarrow(minWidth: number): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
