import { randomUUID } from 'expo-crypto';

import type { Generators } from '@/domain/model';

export const deviceGenerators: Generators = {
  createId: randomUUID,
  getCurrentTime: () => new Date(),
  getRandomNumber: Math.random,
};
