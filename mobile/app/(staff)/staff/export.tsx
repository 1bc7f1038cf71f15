export { ExportScreen as default } from '@/components/spreadsheets/ExportScreen';
