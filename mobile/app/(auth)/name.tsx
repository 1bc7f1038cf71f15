export { NameScreen as default } from '@/components/auth/NameScreen';
