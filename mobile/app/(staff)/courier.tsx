export { CourierScreen as default } from '@/components/courier/CourierScreen';
