import {useWindowDimensions} from 'react-native';

const TABLET_MIN_WIDTH = 700;
const WIDE_MIN_WIDTH = 900;

export interface ResponsiveLayout {
  width: number;
  /** Sheets rise from the bottom and the header is compact. */
  isPhone: boolean;
  /** The drawer is a permanent rail and panes sit side by side. */
  isWide: boolean;
}

export function useResponsive(): ResponsiveLayout {
  const {width} = useWindowDimensions();
  return {
    width,
    isPhone: width < TABLET_MIN_WIDTH,
    isWide: width >= WIDE_MIN_WIDTH,
  };
}
