import { Buffer } from 'node:buffer';

const MB = 1024 * 1024;

/** What AsyncStorage holds. */
export const disk = new Map<string, string>();
/** What expo-secure-store holds. */
export const keystore = new Map<string, string>();

/** AsyncStorage with Android's limits: 2 MB for a row that is read, and 6 MB in all. */
export const asyncStorage = {
  async getItem(key: string) {
    const value = disk.get(key) ?? null;
    if (Buffer.byteLength(value ?? '') > 2 * MB) throw new Error('Row too big for CursorWindow');
    return value;
  },
  async setItem(key: string, value: string) {
    const all = [...new Map(disk).set(key, value).values()].join('');
    if (Buffer.byteLength(all) > 6 * MB) throw new Error('Database or disk is full');
    disk.set(key, value);
  },
  removeItem: async (key: string) => void disk.delete(key),
};

export const secureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(async (key: string) => keystore.get(key) ?? null),
  setItemAsync: jest.fn(async (key: string, value: string) => void keystore.set(key, value)),
  deleteItemAsync: async (key: string) => void keystore.delete(key),
};
