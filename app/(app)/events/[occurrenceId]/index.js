export { OccurrenceScreen as default } from '../../../../src/features/occurrence-detail/OccurrenceScreen';
