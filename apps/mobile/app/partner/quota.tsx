import { partnerScreen } from '@/components/console/load-screens';

export default partnerScreen('Quota');
