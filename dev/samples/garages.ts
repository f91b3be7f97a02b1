import type { Day } from '@/rules/calendar';
import { MAX_NOTE_LENGTH } from '@/rules/limits';
import type { VehicleRecord } from '@/rules/records';

import { type Sample, sampleRecord } from './sampleRecord';

const SAMPLES: Record<string, Sample> = {
  'over-pace': {
    vehicle: { make: 'Peugeot', model: '308', plate: 'AB-123-CD' },
    lease: { months: 24, cap: 30_000 },
    age: 400,
    daily: [22, 78],
    lastRead: 0,
  },
  'under-pace': {
    vehicle: { make: 'Kia', model: 'Niro', plate: 'LD24 KXR', unit: 'mi' },
    lease: { months: 36, cap: 24_000, yearlyAllowance: 8000, excessPrice: 0.149, currency: 'GBP' },
    age: 520,
    startOdometer: 12,
    daily: [20, 16],
    lastRead: 3,
  },
  'no-lease': {
    vehicle: { make: 'Volvo', model: 'V60', plate: 'JK-789-LM' },
    age: 700,
    startOdometer: 118_400,
    daily: [38, 32],
    lastRead: 12,
  },
  'old-reading': {
    vehicle: { make: 'Renault', model: 'Zoe', plate: 'EF-456-GH' },
    lease: { months: 36, cap: 37_500 },
    age: 500,
    startOdometer: 42_000,
    daily: [38, 44],
    lastRead: 130,
  },
  ended: {
    vehicle: { make: 'Volkswagen', model: 'Golf', plate: 'M-LW 2041' },
    lease: { months: 24, cap: 30_000, tolerance: { distance: 2500, kind: 'deducted' } },
    age: 750,
    daily: [42, 51],
    lastRead: 48,
  },
  'over-cap': {
    vehicle: { make: 'Škoda', model: 'Octavia', plate: 'NP-204-QR' },
    lease: { months: 24, cap: 30_000, reminderEnabled: true },
    age: 640,
    daily: [44, 56],
    lastRead: 0,
  },
  early: {
    vehicle: { make: 'Toyota', model: 'Yaris', plate: 'ST-615-UV' },
    lease: { months: 48, cap: 60_000 },
    age: 20,
    startOdometer: 8,
    daily: [40, 30],
    every: 9,
    lastRead: 1,
  },
  'no-reading': {
    vehicle: { make: 'Fiat', model: '500e', plate: 'WX-832-YZ' },
    lease: { months: 36, cap: 30_000 },
    age: 200,
    startOdometer: 15,
    daily: [0, 0],
    lastRead: 200,
  },
  'not-started': {
    vehicle: { make: 'Cupra', model: 'Born', plate: 'GH-907-AB' },
    lease: { months: 36, cap: 45_000 },
    age: -24,
    daily: [0, 0],
    lastRead: 0,
  },
  archived: {
    vehicle: { make: 'Opel', model: 'Corsa', plate: 'CD-318-EF', archived: true },
    lease: { months: 24, cap: 20_000 },
    age: 1100,
    daily: [26, 25],
    lastRead: 370,
  },
  decade: {
    vehicle: { make: 'Ford', model: 'Transit', plate: 'TR-365-DY' },
    lease: { months: 120, cap: 300_000 },
    age: 3650,
    daily: [70, 100],
    every: 1,
    lastRead: 0,
  },
  extreme: {
    vehicle: {
      make: 'Mercedes-Benz Special Vehicles Stuttgart',
      model: 'Sprinter 519 CDI Tourer Extra Long AWD 9',
      plate: 'WWW-000-WWW-000',
    },
    lease: {
      months: 120,
      cap: 1_000_000,
      excessPrice: 0.1875,
      tolerance: { distance: 25_000, kind: 'threshold' },
    },
    age: 3000,
    startOdometer: 700_000,
    daily: [380, 430],
    lastRead: 45,
    note: 'Gearbox, clutch and both rear springs replaced before the long run north. '
      .repeat(3)
      .slice(0, MAX_NOTE_LENGTH),
  },
};

const EVERYDAY = ['over-pace', 'under-pace', 'no-lease', 'old-reading', 'ended'];

/** `names` is a list of samples with commas between, `all`, or empty for five everyday ones. */
export function sampleGarage(names: string, today: Day): VehicleRecord[] {
  const known = Object.keys(SAMPLES);
  const asked = names === 'all' ? known : names.split(',').filter((name) => known.includes(name));

  return (asked.length > 0 ? asked : EVERYDAY).flatMap((name, index) => {
    const sample = SAMPLES[name];
    return sample ? sampleRecord(`${String(index).padStart(2, '0')}-${name}`, sample, today) : [];
  });
}
