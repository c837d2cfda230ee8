export { JoinScreen as default } from '@/components/shell/load-console';
