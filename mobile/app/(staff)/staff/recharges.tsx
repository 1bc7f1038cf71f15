export { StaffRechargesScreen as default } from '@/components/uic/StaffRechargesScreen';
