import {
  DarkTheme,
  type InitialState,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useState } from 'react';

import { colors } from '@/constants/tokens';
import { useGarage } from '@/context/GarageContext';
import type { Settings } from '@/rules/settings';

import type { Routes } from './routes';
import { ChartScreen } from './screens/ChartScreen';
import { ContractScreen } from './screens/ContractScreen';
import { DashboardScreen } from './screens/DashboardScreen';
import { GarageScreen } from './screens/GarageScreen';
import { HistoryScreen } from './screens/HistoryScreen';
import { ImportScreen } from './screens/ImportScreen';
import { PlanScreen } from './screens/PlanScreen';
import { ReadingFormScreen } from './screens/ReadingFormScreen';
import { RestoreScreen } from './screens/RestoreScreen';
import { SettingsScreen } from './screens/SettingsScreen';
import { VehicleFormScreen } from './screens/VehicleFormScreen';

const Stack = createNativeStackNavigator<Routes>();

const THEME: Theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.canvas } };

/** Reopens the vehicle form if Android ended the app behind the camera. */
function interruptedForm({ vehicleDraft }: Settings): InitialState | undefined {
  if (!vehicleDraft) return undefined;
  const params = { vehicleId: vehicleDraft.vehicleId };
  return { index: 1, routes: [{ name: 'Garage' }, { name: 'VehicleForm', params }] };
}

export function Navigator(): ReactNode {
  const { settings } = useGarage();
  const [initialState] = useState(() => interruptedForm(settings));

  // With `getComponent`, a screen's code runs when it is first opened, not at start.
  return (
    <NavigationContainer
      theme={THEME}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Garage" component={GarageScreen} />
        <Stack.Screen name="Dashboard" getComponent={() => DashboardScreen} />
        <Stack.Screen name="VehicleForm" getComponent={() => VehicleFormScreen} />
        <Stack.Screen name="ReadingForm" getComponent={() => ReadingFormScreen} />
        <Stack.Screen name="History" getComponent={() => HistoryScreen} />
        <Stack.Screen name="Import" getComponent={() => ImportScreen} />
        <Stack.Screen name="Contract" getComponent={() => ContractScreen} />
        <Stack.Screen name="Chart" getComponent={() => ChartScreen} />
        <Stack.Screen name="Plan" getComponent={() => PlanScreen} />
        <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
        <Stack.Screen name="Restore" getComponent={() => RestoreScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
