export { NewSeriesScreen as default } from '../../../../../src/features/series/NewSeriesScreen';
