import countryToCurrency from 'country-to-currency';
import { useLocales } from 'expo-localization';

const CURRENCY_BY_REGION: Partial<Record<string, string>> = countryToCurrency;

/** The currency of the device's region, as an ISO code. */
export function useDeviceCurrency(): string | null {
  const [{ regionCode }] = useLocales();
  return CURRENCY_BY_REGION[regionCode ?? ''] ?? null;
}
