export { GroupScreen as default } from '../../../../src/features/group-detail/GroupScreen';
