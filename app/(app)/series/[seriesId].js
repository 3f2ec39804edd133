export { EditSeriesScreen as default } from '../../../src/features/series/EditSeriesScreen';
