export { CostSettingsScreen as default } from '../../../../src/features/costs/CostSettingsScreen';
