export { EditGroupScreen as default } from '../../../../src/features/groups/EditGroupScreen';
