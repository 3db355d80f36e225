export function createDomElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
): HTMLElementTagNameMap[Tag] {
  return Object.assign(document.createElement(tag), properties);
}

/** Shows `content` where a phone would open another app. Resolves when the dialog is closed. */
export function showSystemDialog(title: string, content: HTMLElement[]): Promise<void> {
  const dialog = createDomElement('dialog', {
    className: 'system-dialog',
    dir: 'ltr',
    ariaLabel: title,
  });
  dialog.append(
    createDomElement('h2', { textContent: title }),
    ...content,
    createDomElement('button', { textContent: 'Close', onclick: () => dialog.close() }),
  );
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve();
    });
  });
}
