import type { LinkOpener } from '@/services/device/types';
import { createDomElement, showSystemDialog } from './systemDialog';

export const browserLinkOpener: LinkOpener = {
  /** As on a phone, resolves without waiting for the user to come back. */
  async openUrl(url) {
    void showSystemDialog('Open link', [
      createDomElement('p', { textContent: 'A phone would open this in another app:' }),
      createDomElement('pre', { textContent: url }),
    ]);
  },
};
