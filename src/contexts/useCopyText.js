import { showErrorToast } from '../components/show-error-toast';
import { showToast } from '../components/ui';
import { useAdapters } from './adapters';

/** Returns `copyText(text, successMessage)`, which reports its result in a toast. */
export function useCopyText() {
  const { clipboard } = useAdapters();
  return (text, successMessage) =>
    clipboard
      .copyText(text)
      .then(() => showToast(successMessage, { tone: 'success' }), showErrorToast);
}
