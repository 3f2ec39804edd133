import { clipboard } from '../../src/adapters/clipboard';
import { showToast } from '../../src/components/ui';

/** A desktop browser has no share sheet, so text is copied and a file is downloaded. */
export const fakeSharing = {
  async shareText(message) {
    await clipboard.copyText(message);
    showToast(`Shared: ${message}`);
    return true;
  },

  async shareFile({ fileName, content, mimeType }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
