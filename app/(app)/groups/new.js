export { CreateGroupScreen as default } from '../../../src/features/groups/CreateGroupScreen';
