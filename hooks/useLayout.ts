import { useWindowDimensions } from 'react-native';

import { widths } from '@/constants/tokens';

interface Layout {
  width: number;
  height: number;
  isSmall: boolean;
  isTablet: boolean;
  isWide: boolean;
}

/** From the live window, so it follows rotation and split screen. */
export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  return {
    width,
    height,
    isSmall: width < widths.small,
    isTablet: width >= widths.tablet,
    isWide: width >= widths.wide,
  };
}
