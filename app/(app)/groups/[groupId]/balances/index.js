export { BalanceListScreen as default } from '../../../../../src/features/costs/BalanceListScreen';
