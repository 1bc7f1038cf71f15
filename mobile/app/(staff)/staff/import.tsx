export { ImportScreen as default } from '@/components/spreadsheets/ImportScreen';
