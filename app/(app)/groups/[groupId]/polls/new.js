export { NewPollScreen as default } from '../../../../../src/features/poll-editor/NewPollScreen';
