export { Verification as default } from '@/components/admin/verification/Verification';
