import { useAdapters } from '../contexts/adapters';
import { showErrorToast } from './show-error-toast';
import { showToast } from './ui';

/** Returns `copyText(text, successMessage)`, which reports its result in a toast. */
export function useCopyText() {
  const { clipboard } = useAdapters();
  return (text, successMessage) =>
    clipboard
      .copyText(text)
      .then(() => showToast(successMessage, { tone: 'success' }), showErrorToast);
}
