export { ImportStartScreen as default } from '@/components/imports/ImportStartScreen';
