import { getErrorMessage } from '../api/errors';
import { showToast } from './ui';

/** The `onError` of a mutation that has no form to show its error in. */
export function showErrorToast(error) {
  showToast(getErrorMessage(error), { tone: 'error' });
}
