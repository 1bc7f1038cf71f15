export { RefundsScreen as default } from '@/components/board/RefundsScreen';
