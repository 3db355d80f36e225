import type { ShareSheet } from '@/services/device/types';
import { createDomElement, showSystemDialog } from './systemDialog';

export const browserShareSheet: ShareSheet = {
  sharePdf({ fileName, html }) {
    const preview = createDomElement('iframe', { title: fileName, srcdoc: html });
    return showSystemDialog('Share PDF', [
      createDomElement('p', { textContent: fileName }),
      preview,
      createDomElement('button', {
        textContent: 'Print or save as PDF',
        onclick: () => preview.contentWindow?.print(),
      }),
    ]);
  },

  async shareFile({ fileName, mimeType, content }) {
    const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    await showSystemDialog('Share file', [
      createDomElement('p', { textContent: fileName }),
      createDomElement('pre', { textContent: content, tabIndex: 0 }),
      createDomElement('a', { textContent: 'Download', href, download: fileName }),
    ]);
    URL.revokeObjectURL(href);
  },

  shareText: (text) =>
    showSystemDialog('Share text', [createDomElement('pre', { textContent: text, dir: 'auto' })]),

  // A browser keeps no copy of a shared file.
  deleteSharedFiles: async () => undefined,
};
