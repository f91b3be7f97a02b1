import { useLocales } from 'expo-localization';
import { createContext, type ReactNode } from 'react';

import { createFormat, type Format } from '@/utils/format';

import { useGarage } from './GarageContext';
import { useProvided } from './useProvided';

const FormatContext = createContext<Format | null>(null);

export function FormatProvider({ children }: { children: ReactNode }): ReactNode {
  const [device] = useLocales();
  const locale = useGarage().settings.locale || device.languageTag;
  return <FormatContext value={createFormat(locale)}>{children}</FormatContext>;
}

export function useFormat(): Format {
  return useProvided(FormatContext, 'FormatProvider');
}
