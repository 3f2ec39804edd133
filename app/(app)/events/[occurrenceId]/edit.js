export { EditOccurrenceScreen as default } from '../../../../src/features/series/EditOccurrenceScreen';
