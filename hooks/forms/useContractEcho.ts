import { useWatch } from 'react-hook-form';

import { UNIT_WORDS } from '@/constants/words';
import { contractMonths } from '@/rules/contract';
import { chargeFor } from '@/rules/figures';

import { useWording } from '../useWording';
import { currency, price } from './fields';
import { allowance } from './vehicleSchema';
import type { VehicleValues } from './vehicleValues';

const EXAMPLE_EXCESS = 1000;

interface ContractEcho {
  values: VehicleValues;
  allowanceLine: string;
  priceLine: string;
}

/** Says back what the typed terms amount to, so that a slip shows before it is saved. */
export function useContractEcho(): ContractEcho {
  const values = useWatch() as VehicleValues;
  const words = useWording();
  const { unit, startDate, endDate } = values;

  function allowanceLine(): string {
    if (values.allowancePeriod === 'total') return 'The distance allowed over the whole contract.';
    const read = allowance(values, words)(values.allowance.trim());
    if (!read.ok || !read.value.yearlyAllowance)
      return 'The distance allowed for each year of the contract.';

    const months = contractMonths(startDate, endDate);
    const length = `${Number.isInteger(months) ? '' : 'about '}${words.count(Math.round(months), 'month')}`;
    return `${words.distance(read.value.cap, unit)} in total over ${length}.`;
  }

  function priceLine(): string {
    const read = price(words)(values.excessPrice);
    if (!read.ok) return `What each ${UNIT_WORDS[unit].one} over the cap costs.`;

    const code = currency(values.currency.trim());
    const charge = chargeFor({ excessPrice: read.value, tolerance: null }, EXAMPLE_EXCESS) ?? 0;
    const caveat = values.tolerance.trim() ? ', before the free tolerance' : '';
    return `${words.distance(EXAMPLE_EXCESS, unit)} over would cost ${words.money(charge, code.ok ? code.value : null)}${caveat}.`;
  }

  return { values, allowanceLine: allowanceLine(), priceLine: priceLine() };
}
