export { WalletControl as default } from '@/components/admin/people/WalletControl';
