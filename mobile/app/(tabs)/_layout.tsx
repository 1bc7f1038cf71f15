export { ShopTabs as default } from '@/components/navigation/ShopTabs';
