export { Partners as default } from '@/components/admin/partners/Partners';
