import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { WebStorage } from 'redux-persist';

export const secretStorage: WebStorage = {
  getItem: getItemAsync,
  setItem: setItemAsync,
  removeItem: deleteItemAsync,
};

/** For what belongs to the person who is signed in. */
export const personalStorage: WebStorage = AsyncStorage;
