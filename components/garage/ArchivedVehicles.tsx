import { type ReactNode, useState } from 'react';

import { useWording } from '@/hooks/useWording';
import type { VehicleRecord } from '@/rules/records';
import { vehicleName } from '@/rules/vehicle';

import { Icon } from '../ui/Icon';
import { RowButton } from '../ui/RowButton';
import { VehiclePhoto } from '../vehicle/VehiclePhoto';

interface ArchivedVehiclesProps {
  records: VehicleRecord[];
  onOpen: (vehicleId: string) => void;
}

export function ArchivedVehicles({ records, onOpen }: ArchivedVehiclesProps): ReactNode {
  const words = useWording();
  const [open, setOpen] = useState(false);
  if (records.length === 0) return null;

  return (
    <>
      <RowButton
        leading={<Icon name="archive" size={22} color="muted" />}
        title="Archived"
        detail={words.count(records.length, 'vehicle')}
        expanded={open}
        onPress={() => setOpen(!open)}
      />
      {open &&
        records.map(({ vehicle }) => (
          <RowButton
            key={vehicle.id}
            leading={<VehiclePhoto vehicle={vehicle} size={44} />}
            title={vehicleName(vehicle)}
            detail={vehicle.plate}
            onPress={() => onOpen(vehicle.id)}
          />
        ))}
    </>
  );
}
