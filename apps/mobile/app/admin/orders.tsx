export { AllOrders as default } from '@/components/admin/orders/AllOrders';
