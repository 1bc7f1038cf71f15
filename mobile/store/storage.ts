import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import type { WebStorage } from 'redux-persist';

export const secretStorage: WebStorage = {
  getItem: getItemAsync,
  // By default iOS hides a secret while the phone is locked, and a backup carries it to another phone.
  setItem: (key, value) =>
    setItemAsync(key, value, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
  removeItem: deleteItemAsync,
};

/** For what belongs to the person who is signed in. */
export const personalStorage: WebStorage = AsyncStorage;
