export { AgendaScreen as default } from '../../../src/features/agenda/AgendaScreen';
