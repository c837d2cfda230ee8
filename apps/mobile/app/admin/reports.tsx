import { adminScreen } from '@/components/shell/load-console';

export default adminScreen('Reports');
