import type { Sharing } from '../application/device.ts';
import { safeFileName } from './fileName.ts';

let printed: HTMLIFrameElement | undefined;
let downloaded: string | undefined;

// A browser does not say when it has finished with a file or a page, so each lasts until the next.
export const sharing: Sharing = {
  async text(text) {
    if (!navigator.share) {
      await navigator.clipboard.writeText(text);
      return 'copied';
    }
    try {
      await navigator.share({ text });
      return 'shared';
    } catch (error) {
      if (error instanceof DOMException && error.name === 'AbortError') return 'cancelled';
      throw error;
    }
  },
  async file(name, type, parts) {
    const blobs: Blob[] = [];
    for await (const part of parts) blobs.push(new Blob([part]));
    if (downloaded) URL.revokeObjectURL(downloaded);
    downloaded = URL.createObjectURL(new Blob(blobs, { type }));
    const link = document.createElement('a');
    link.href = downloaded;
    link.download = safeFileName(name);
    link.click();
  },
  async pdf(name, html) {
    printed?.remove();
    const frame = document.createElement('iframe');
    printed = frame;
    frame.title = name;
    frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
    frame.setAttribute('style', 'position: fixed; width: 0; height: 0; visibility: hidden');
    frame.srcdoc = html;
    await new Promise((resolve) => {
      frame.onload = resolve;
      document.body.append(frame);
    });
    frame.contentWindow?.print();
  },
};
