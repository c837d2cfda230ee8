export { GroupsScreen as default } from '@/components/umrah/groups/GroupsScreen';
