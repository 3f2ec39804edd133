export { BalanceScreen as default } from '../../../../src/features/costs/BalanceScreen';
