import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { Day } from '@/rules/calendar';

interface OfVehicle {
  vehicleId: string;
}

/** Params hold ids, never records: a screen reads the record that is stored now. */
export type Routes = {
  /** `selectedId` is the vehicle whose dashboard a tablet shows beside the list. */
  Garage: { selectedId?: string } | undefined;
  Dashboard: OfVehicle;
  /** A detour returns to the form that it was opened from, rather than to the dashboard. */
  VehicleForm: Partial<OfVehicle> & { isDetour?: boolean };
  ReadingForm: OfVehicle & { readingId?: string; date?: Day };
  History: OfVehicle;
  Import: OfVehicle;
  Contract: OfVehicle;
  Chart: OfVehicle;
  Plan: OfVehicle;
  Settings: undefined;
  Restore: undefined;
};

export type VehicleRoute = {
  [Name in keyof Routes]: Routes[Name] extends OfVehicle ? Name : never;
}[keyof Routes];

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
export type Navigation = NativeStackNavigationProp<Routes>;
