import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { shareSheet } from '@/services/device/shareSheet';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const csvFile = { fileName: 'shifts.csv', mimeType: 'text/csv', content: 'תאריך,שעות' };
const pdfDocument = { fileName: 'payslip.pdf', html: '<p>Payslip</p>' };

printToFileAsync.mockImplementation(async ({ html }) => {
  const file = new File(Paths.cache, 'random-name.pdf');
  file.write(html);
  return { uri: file.uri };
});

function listFileNames(directory = Paths.cache) {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listFileNames(entry) : entry.name));
}

test('a file is shared with its content and type', async () => {
  await shareSheet.shareFile(csvFile);
  const [uri, options] = shareAsync.mock.lastCall;
  expect(await new File(uri).text()).toBe(csvFile.content);
  expect(options).toEqual({ mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
});

test('a printed PDF is shared under the given name', async () => {
  await shareSheet.sharePdf(pdfDocument);
  const sharedFile = new File(shareAsync.mock.lastCall[0]);
  expect([sharedFile.name, await sharedFile.text()]).toEqual(['payslip.pdf', pdfDocument.html]);
});

test('a file name keeps its letters and loses path and URL separators', async () => {
  await shareSheet.shareFile({ ...csvFile, fileName: 'קפה 24/7 #1?.csv' });
  expect(listFileNames()).toEqual(['קפה-24-7-1-.csv']);
});

test('only the latest export is kept', async () => {
  await shareSheet.sharePdf(pdfDocument);
  await shareSheet.shareFile(csvFile);
  expect(listFileNames()).toEqual(['shifts.csv']);
});

test('deleteSharedFiles leaves no file in the cache', async () => {
  await shareSheet.sharePdf(pdfDocument);
  await shareSheet.deleteSharedFiles();
  expect(listFileNames()).toEqual([]);
});

test("text goes to the system's share sheet", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await shareSheet.shareText('Hello');
  expect(share).toHaveBeenCalledWith({ message: 'Hello' });
});
