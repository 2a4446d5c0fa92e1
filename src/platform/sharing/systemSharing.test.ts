import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { systemSharing } from './systemSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CONTENT = Uint8Array.of(1, 2, 3);

async function shareFile(name) {
  await systemSharing.shareFile({ name, mimeType: 'application/pdf', content: CONTENT });
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

it('shares a file that holds the content', async () => {
  const file = await shareFile('report.pdf');

  expect([...(await file.bytes())]).toEqual([...CONTENT]);
});

it('replaces the characters that a file name cannot hold', async () => {
  expect((await shareFile('Ana/Maria#2.pdf')).name).toBe('Ana-Maria-2.pdf');
});

it('deletes the previous file', async () => {
  const previousFile = await shareFile('first.pdf');

  await shareFile('second.pdf');

  expect(previousFile.exists).toBe(false);
});

it('deletes every shared file on request', async () => {
  await shareFile('report.pdf');

  systemSharing.deleteSharedFiles();

  expect(new Directory(Paths.cache, 'shared').exists).toBe(false);
});
