import * as fc from 'fast-check';

fc.configureGlobal({ seed: Number(process.env.SEED ?? 20250101) });

jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
