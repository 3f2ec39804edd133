export { OneOffScreen as default } from '../../../../src/features/series/OneOffScreen';
