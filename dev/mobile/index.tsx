// Fast Refresh on the web needs this import to come first.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createApp } from '@/createApp';
import { apiUrl } from './apiUrl';

registerRootComponent(createApp({ apiUrl, clock: { now: () => new Date() } }));
