import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const VARIANTS = {
  hero: 'text-[48px] font-black italic leading-[56px] tracking-[-1px]',
  heroSmall: 'text-[36px] font-black italic leading-[44px] tracking-[-0.5px]',
  title: 'text-[30px] font-black leading-[36px]',
  heading: 'text-[20px] font-black leading-[26px]',
  figure: 'text-[20px] font-black italic leading-[26px]',
  body: 'text-[15px] font-medium leading-[22px]',
  strong: 'text-[15px] font-bold leading-[22px]',
  small: 'text-[13px] font-medium leading-[18px]',
  smallStrong: 'text-[13px] font-bold leading-[18px]',
  action: 'text-[15px] font-black uppercase leading-[20px] tracking-[1px]',
  label: 'text-[12px] font-bold uppercase leading-[16px] tracking-[1px]',
  /** These three go inside another text, and keep its size unless they say otherwise. */
  emphasis: 'font-bold',
  unit: 'text-[14px] font-bold not-italic tracking-[0px]',
  heroUnit: 'text-[18px] font-bold not-italic tracking-[0px]',
};

const COLORS = {
  ink: 'text-ink',
  soft: 'text-soft',
  muted: 'text-muted',
  canvas: 'text-canvas',
  accent: 'text-accent',
  under: 'text-under',
  over: 'text-over',
};

export type TextColor = keyof typeof COLORS;
type Variant = keyof typeof VARIANTS;

/** Type that is already large grows less with the system's font scale, as on both platforms. */
export const HUGE_TEXT_MAX_SCALE = 1.2;
const MAX_SCALES: Partial<Record<Variant, number>> = {
  hero: HUGE_TEXT_MAX_SCALE,
  heroSmall: HUGE_TEXT_MAX_SCALE,
  heroUnit: HUGE_TEXT_MAX_SCALE,
  title: HUGE_TEXT_MAX_SCALE,
  heading: 1.6,
  figure: 1.6,
  unit: 1.6,
};

interface TextProps extends NativeTextProps {
  variant?: Variant;
  color?: TextColor;
}

export function Text({
  variant = 'body',
  color = 'ink',
  className = '',
  ...props
}: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALES[variant]}
      className={`${VARIANTS[variant]} ${COLORS[color]} ${className}`}
      {...props}
    />
  );
}
