// A phone runs the real adapters. An export below the first replaces the adapter of its name.
export * from '../src/adapters';
export { fakeBilling as billing } from './fakes/billing';
