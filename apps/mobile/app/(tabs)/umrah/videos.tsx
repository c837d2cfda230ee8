import { umrahTab } from '@/components/shell/load-umrah';

export default umrahTab('VideosTab');
