import { umrahScreen } from '@/components/shell/load-umrah';

export default umrahScreen('GroupsScreen');
