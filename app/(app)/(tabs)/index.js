export { GroupListScreen as default } from '../../../src/features/groups/GroupListScreen';
