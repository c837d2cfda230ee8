import { adminScreen } from '@/components/console/load-screens';

export default adminScreen('Content');
