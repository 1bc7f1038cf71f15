export { FaqEditorScreen as default } from '@/components/faqEditor/FaqEditorScreen';
