import type { DocumentFault } from '@/rules/document';
import type { Outcome } from '@/rules/outcome';
import type { Reading, VehicleRecord } from '@/rules/records';
import type { Settings } from '@/rules/settings';

export interface UnreadableVehicle {
  id: string;
  fault: DocumentFault | 'read-failed';
}

export interface StoredGarage {
  records: VehicleRecord[];
  unreadable: UnreadableVehicle[];
  /** A read failed where a write would make the loss permanent. It holds until a restart. */
  readOnly: boolean;
}

export interface StorageRefusal {
  kind: 'history-full' | 'garage-full' | 'read-only' | 'no-such-vehicle' | 'unreadable';
}

export type Written<Refusal = never> = Promise<Outcome<VehicleRecord, Refusal | StorageRefusal>>;

/**
 * Writes of all three repos run one at a time. A `change` runs inside that queue, on the last
 * confirmed record, so a rule that it checks still holds when its result is stored. What cannot be
 * stored comes back as a refusal. A write that fails throws, and confirms nothing.
 */
export interface VehicleRepo {
  /** The last confirmed state, in the Garage's order. An unchanged record keeps its identity. */
  list(): Promise<StoredGarage>;
  /** `current` is null for a new vehicle. */
  write<Refusal>(
    id: string,
    change: (current: VehicleRecord | null) => Outcome<VehicleRecord, Refusal>,
  ): Written<Refusal>;
  /** Stores a whole record, over an unreadable one too. */
  replace(record: VehicleRecord): Written;
  remove(id: string): Promise<Outcome<void, StorageRefusal>>;
}

export interface ReadingRepo {
  write<Refusal>(
    vehicleId: string,
    change: (current: VehicleRecord) => Outcome<Reading[], Refusal>,
  ): Written<Refusal>;
}

export interface SettingsRepo {
  read(): Promise<Settings>;
  write(changes: Partial<Settings>): Promise<Outcome<Settings, StorageRefusal>>;
}

export interface Repos {
  vehicles: VehicleRepo;
  readings: ReadingRepo;
  settings: SettingsRepo;
}
