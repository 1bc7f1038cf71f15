// Fast Refresh on the web needs this import to come first.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { createApp } from './createApp';

const apiUrl = Platform.OS === 'web' ? window.location.origin : process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("Set EXPO_PUBLIC_API_URL to the server's address, then build again.");

registerRootComponent(createApp({ apiUrl, clock: { now: () => new Date() } }));
