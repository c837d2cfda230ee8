export { AuditTrail as default } from '@/components/admin/AuditTrail';
