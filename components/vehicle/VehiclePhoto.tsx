import type { ReactNode } from 'react';

import { usePhotoUri } from '@/hooks/usePhotoUri';
import type { Vehicle } from '@/rules/records';
import { vehicleName } from '@/rules/vehicle';

import { Photo } from './Photo';

interface VehiclePhotoProps {
  vehicle: Vehicle;
  size: number;
}

export function VehiclePhoto({ vehicle, size }: VehiclePhotoProps): ReactNode {
  const uri = usePhotoUri(vehicle.photoFile);
  return <Photo uri={uri} label={`Photo of ${vehicleName(vehicle)}`} size={size} />;
}
