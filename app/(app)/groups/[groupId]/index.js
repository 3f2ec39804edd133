export { GroupScreen as default } from '../../../../src/features/groups/GroupScreen';
