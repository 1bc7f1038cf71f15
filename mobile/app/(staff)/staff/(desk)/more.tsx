export { StaffMoreScreen as default } from '@/components/navigation/StaffMoreScreen';
