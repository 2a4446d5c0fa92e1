import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { SharedFile, Sharing } from './Sharing';

const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|#%]/g;

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

function deleteSharedFiles(): void {
  const directory = getSharedDirectory();
  if (directory.exists) directory.delete();
}

// The file outlives the call: on Android the receiving app reads it after the sheet has closed.
async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  deleteSharedFiles();
  const directory = getSharedDirectory();
  directory.create();
  const file = new File(directory, name.replace(RESERVED_FILE_NAME_CHARACTERS, '-'));
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}

async function shareText(text: string): Promise<void> {
  await Share.share({ message: text });
}

export const systemSharing: Sharing = { shareText, shareFile, deleteSharedFiles };
