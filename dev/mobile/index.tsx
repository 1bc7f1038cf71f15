// Fast Refresh on the web needs this import to come first.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createApp } from '@/createApp';
import { apiUrl } from './apiUrl';
import { createPaymentsStandIn } from './standIns/payments';

const payments = createPaymentsStandIn(apiUrl);
const services = { apiUrl, payments: payments.gateway, clock: { now: () => new Date() } };

registerRootComponent(createApp(services, payments.sheet));
