import type { Files } from '@src/core/ports/files';

/** A download stands in for the share sheet, and the browser's chooser for the document picker. */
export const createBrowserFiles = (): Files => {
  const addresses: string[] = [];
  return {
    share: ({ name, mimeType, parts }) => {
      const href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
      addresses.push(href);
      Object.assign(document.createElement('a'), { href, download: name }).click();
      return Promise.resolve();
    },
    pick: () =>
      new Promise((resolve) => {
        const input = Object.assign(document.createElement('input'), { type: 'file' });
        input.oncancel = () => resolve(null);
        input.onchange = () => {
          const file = input.files?.[0];
          resolve(file ? { name: file.name, sizeBytes: file.size, text: () => file.text() } : null);
        };
        input.click();
      }),
    clearLeftovers: () => {
      for (const address of addresses.splice(0)) URL.revokeObjectURL(address);
      return Promise.resolve();
    },
  };
};
