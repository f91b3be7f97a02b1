import type { ComponentType, ReactNode } from 'react';

import { Screen } from '@/components/page/Screen';
import { useGarage } from '@/context/GarageContext';
import type { VehicleRecord } from '@/rules/records';
import { findRecord } from '@/rules/vehicle';

import type { Routes, ScreenProps, VehicleRoute } from './routes';

export type VehicleScreenProps<Name extends VehicleRoute> = ScreenProps<Name> & {
  record: VehicleRecord;
};

/** Makes a screen of one vehicle. It is blank while it closes after that vehicle was deleted. */
export function forVehicle<Name extends VehicleRoute>(
  Content: ComponentType<VehicleScreenProps<Name>>,
): ComponentType<ScreenProps<Name>> {
  return function VehicleScreen(props: ScreenProps<Name>): ReactNode {
    const { vehicleId } = props.route.params as Routes[VehicleRoute];
    const record = findRecord(useGarage().records, vehicleId);
    return <Screen>{record && <Content {...props} record={record} />}</Screen>;
  };
}
