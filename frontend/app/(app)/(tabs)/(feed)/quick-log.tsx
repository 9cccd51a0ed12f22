export { QuickLogScreen as default } from '@/components/feed/QuickLogScreen';
