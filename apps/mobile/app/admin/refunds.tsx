export { Refunds as default } from '@/components/admin/orders/Refunds';
