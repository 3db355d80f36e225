import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { ShareSheet } from './types';

const A4_POINTS = { width: 595, height: 842 };
/** iOS ignores the document's `@page` margins, and Android ignores these. */
const IOS_MARGIN_POINTS = { top: 40, right: 40, bottom: 40, left: 40 };

const UNIFORM_TYPE_IDENTIFIERS = {
  'application/pdf': 'com.adobe.pdf',
  'application/json': 'public.json',
  'text/csv': 'public.comma-separated-values-text',
};

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

function deleteExportDirectory(): void {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

/**
 * An export replaces the previous one. It is not deleted when its sheet closes, because on
 * Android the receiving app may read it later.
 */
function prepareExportFile(fileName: string): File {
  deleteExportDirectory();
  const directory = getExportDirectory();
  directory.create();
  return new File(directory, fileName.replace(/[^\p{L}\p{N}.]+/gu, '-'));
}

function openShareSheet(
  file: File,
  mimeType: keyof typeof UNIFORM_TYPE_IDENTIFIERS,
): Promise<void> {
  return shareAsync(file.uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] });
}

export const shareSheet: ShareSheet = {
  async sharePdf({ fileName, html }) {
    const { uri } = await printToFileAsync({ html, ...A4_POINTS, margins: IOS_MARGIN_POINTS });
    const file = prepareExportFile(fileName);
    await new File(uri).move(file);
    await openShareSheet(file, 'application/pdf');
  },

  async shareFile({ fileName, mimeType, content }) {
    const file = prepareExportFile(fileName);
    file.create();
    file.write(content);
    await openShareSheet(file, mimeType);
  },

  async shareText(text) {
    await Share.share({ message: text });
  },

  deleteSharedFiles: async () => deleteExportDirectory(),
};
