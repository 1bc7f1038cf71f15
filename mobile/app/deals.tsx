export { DealsScreen as default } from '@/components/offers/DealsScreen';
