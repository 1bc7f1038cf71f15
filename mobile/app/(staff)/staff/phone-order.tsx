export { PhoneOrderScreen as default } from '@/components/board/phoneOrder/PhoneOrderScreen';
