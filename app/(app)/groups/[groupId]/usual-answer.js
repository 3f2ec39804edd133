export { UsualAnswerScreen as default } from '../../../../src/features/standing-answers/UsualAnswerScreen';
