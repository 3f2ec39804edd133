export { NewBreakScreen as default } from '../../../../src/features/breaks/NewBreakScreen';
