import type { SharedFile, Sharing } from '../../../src/platform/sharing/Sharing';

const objectUrls: string[] = [];

async function downloadFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([new Uint8Array(content)], { type: mimeType }));
  link.download = name;
  link.click();
  objectUrls.push(link.href);
}

/** The browser downloads whatever the phone would hand to the share sheet. */
export const browserSharing: Sharing = {
  shareFile: downloadFile,
  shareText: (text) =>
    downloadFile({
      name: 'shared-text.txt',
      mimeType: 'text/plain',
      content: new TextEncoder().encode(text),
    }),
  deleteSharedFiles: () => objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url)),
};
