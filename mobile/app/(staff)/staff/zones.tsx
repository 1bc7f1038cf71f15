export { ZonesScreen as default } from '@/components/places/ZonesScreen';
