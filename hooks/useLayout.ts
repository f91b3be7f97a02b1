import { useWindowDimensions } from 'react-native';

import { SHORT_WINDOW_HEIGHT, widths } from '@/constants/tokens';

interface Layout {
  width: number;
  height: number;
  fontScale: number;
  isShort: boolean;
  isSmall: boolean;
  isTablet: boolean;
  isWide: boolean;
}

/** From the live window, so it follows rotation and split screen. */
export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    width,
    height,
    fontScale,
    isShort: height < SHORT_WINDOW_HEIGHT,
    isSmall: width < widths.small,
    isTablet: width >= widths.tablet,
    isWide: width >= widths.wide,
  };
}
