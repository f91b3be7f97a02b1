import { addMonths, localDay, localTime, monthsBetween } from './calendar';
import type { VehicleRecord } from './records';
import { vehicleName } from './vehicle';

/** Shared by all vehicles, because iOS keeps 64 pending for the whole app. */
const MAX_REMINDERS = 60;
const REMINDER_HOUR = 9;

export interface Reminder {
  /** Fixed by vehicle and date, so that scheduling it again replaces it. */
  id: string;
  vehicleId: string;
  at: Date;
  text: string;
}

/** The reminders that should be pending now, soonest first. */
export function wantedReminders(records: readonly VehicleRecord[], now: Date): Reminder[] {
  return records
    .flatMap((record) => upcomingFor(record, now))
    .sort((a, b) => a.at.getTime() - b.at.getTime())
    .slice(0, MAX_REMINDERS);
}

function upcomingFor({ vehicle, lease }: VehicleRecord, now: Date): Reminder[] {
  if (!lease?.reminderEnabled || vehicle.archived) return [];

  const reminders: Reminder[] = [];
  const text = `Time to log your odometer for ${vehicleName(vehicle)}`;
  const firstMonth = Math.max(1, monthsBetween(lease.startDate, localDay(now)));

  for (let month = firstMonth; reminders.length < MAX_REMINDERS; month += 1) {
    // Each month is counted from the start date, so 28 February is followed by 31 March.
    const day = addMonths(lease.startDate, month);
    if (day > lease.endDate) break;
    const at = localTime(day, REMINDER_HOUR);
    if (at > now) reminders.push({ id: `${vehicle.id}:${day}`, vehicleId: vehicle.id, at, text });
  }
  return reminders;
}
