import { randomUUID } from 'expo-crypto';

export interface IdGenerator {
  generateId: () => string;
}

export const deviceIdGenerator: IdGenerator = { generateId: randomUUID };
