import { getLocales } from 'expo-localization';
import { createContext, type ReactNode } from 'react';

import { createFormat, type Format } from '@/utils/format';

import { useGarage } from './GarageContext';
import { useProvided } from './useProvided';

const FormatContext = createContext<Format | null>(null);

export function FormatProvider({ children }: { children: ReactNode }): ReactNode {
  const { locale } = useGarage().settings;
  const format = createFormat(() => locale || getLocales()[0].languageTag);
  return <FormatContext value={format}>{children}</FormatContext>;
}

export function useFormat(): Format {
  return useProvided(FormatContext, 'FormatProvider');
}
