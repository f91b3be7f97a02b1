import { useToday } from '@/context/TodayContext';
import type { VehicleRecord } from '@/rules/records';
import { type LeaseStanding, leaseStanding } from '@/rules/standing';

/** Null for a vehicle without a lease. */
export function useStanding({ lease, readings }: VehicleRecord): LeaseStanding | null {
  const today = useToday();
  return lease && leaseStanding(lease, readings, today);
}
