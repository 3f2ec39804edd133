export { GroupListScreen as default } from '../../../src/features/group-list/GroupListScreen';
