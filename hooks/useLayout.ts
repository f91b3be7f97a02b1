import { useWindowDimensions } from 'react-native';

import { widths } from '@/constants/tokens';

interface Layout {
  width: number;
  height: number;
  fontScale: number;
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
    isSmall: width < widths.small,
    isTablet: width >= widths.tablet,
    isWide: width >= widths.wide,
  };
}
