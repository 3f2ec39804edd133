export { AddPeopleScreen as default } from '../../../../src/features/members/add-people/AddPeopleScreen';
