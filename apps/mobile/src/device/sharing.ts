import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '../application/device.ts';
import { safeFileName } from './fileName.ts';

/** In points. The margins are for iOS; Android takes them from the page's `@page` rule. */
const A4 = { width: 595, height: 842, margins: { top: 42, right: 42, bottom: 42, left: 42 } };

// Shared files stay in the cache: on Android the other app reads them after the sheet has closed.
export const sharing: Sharing = {
  async text(message) {
    const { action } = await Share.share({ message });
    return action === Share.dismissedAction ? 'cancelled' : 'shared';
  },
  async file(name, mimeType, parts) {
    const file = new File(Paths.cache, safeFileName(name));
    file.create({ overwrite: true });
    for await (const part of parts) await file.write(part, { append: true });
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
  async pdf(name, html) {
    const { uri } = await printToFileAsync({ html, ...A4 });
    const file = new File(Paths.cache, safeFileName(name.replace(/(\.pdf)?$/, '.pdf')));
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
      dialogTitle: name,
    });
  },
};
