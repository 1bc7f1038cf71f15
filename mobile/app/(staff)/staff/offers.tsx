export { StaffOffersScreen as default } from '@/components/offerEditor/StaffOffersScreen';
