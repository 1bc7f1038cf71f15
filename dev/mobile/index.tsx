// Fast Refresh on the web needs this import to come first.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createApp } from '@/createApp';
import { apiUrl } from './apiUrl';
import { createNotifierStandIn } from './standIns/notifier/polling';
import { createPaymentsStandIn } from './standIns/payments';

const payments = createPaymentsStandIn(apiUrl);
const { notifier, banner } = createNotifierStandIn(apiUrl);
const services = { apiUrl, payments: payments.gateway, notifier, clock: { now: () => new Date() } };
const overlay = (
  <>
    {payments.sheet}
    {banner}
  </>
);

registerRootComponent(createApp(services, overlay));
