import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The API is on the computer that served the app, so a phone on the same network finds it too. */
function findApi(): string {
  const port = process.env.EXPO_PUBLIC_API_PORT;
  if (Platform.OS !== 'web') {
    return `http://${Constants.expoConfig?.hostUri?.replace(/:\d+$/, '')}:${port ?? 3000}`;
  }
  // With no port named, this is an export that the API itself serves.
  return port ? `http://${window.location.hostname}:${port}` : window.location.origin;
}

export const apiUrl = findApi();
