export { NumberScreen as default } from '@/components/auth/NumberScreen';
