export { OccurrenceScreen as default } from '../../../../src/features/occurrences/OccurrenceScreen';
