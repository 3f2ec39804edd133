export { AdminOccurrenceListScreen as default } from '../../../../src/features/attendance/AdminOccurrenceListScreen';
