import { useServices } from '@/context/ServicesContext';
import type { Services } from '@/services';

export function useDatePicker(): Pick<Services, 'DatePicker'> {
  return useServices();
}
