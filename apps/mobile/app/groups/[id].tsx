export { GroupScreen as default } from '@/components/umrah/groups/GroupScreen';
