export { TeamsScreen as default } from '../../../../src/features/teams/TeamsScreen';
