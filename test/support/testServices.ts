import { createActions } from '@/actions/createActions';
import type { VehicleRecord } from '@/rules/records';

import { fakeScheduler } from './fakeScheduler';
import { memoryPhotos } from './memoryPhotos';
import { memoryRepos } from './memoryRepos';

export const noopReporter = () => ({ record: jest.fn(), setEnabled: jest.fn() });

export function testServices(...records: VehicleRecord[]) {
  const repos = memoryRepos(records);
  return {
    ...repos,
    ...memoryPhotos(),
    scheduler: fakeScheduler(),
    crashReporter: noopReporter(),
    files: { pick: jest.fn().mockResolvedValue({ kind: 'cancelled' }), share: jest.fn() },
    systemSettings: { open: jest.fn() },
    stored: async () => (await repos.vehicles.list()).records,
  };
}

export const actionsOn = (services) =>
  createActions(services, { onStored() {}, onPermission() {} });

export const aFile = (text: string, name = 'file') => ({
  name,
  bytes: new TextEncoder().encode(text),
});
