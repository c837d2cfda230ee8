import { partnerScreen } from '@/components/shell/load-console';

export default partnerScreen('PartnerChats');
