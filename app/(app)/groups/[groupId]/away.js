export { MemberAwayScreen as default } from '../../../../src/features/standing-answers/MemberAwayScreen';
