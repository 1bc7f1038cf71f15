import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

function outbox(): Directory {
  return new Directory(Paths.cache, 'shared-files');
}

/** Offers the file to the phone's share sheet, from which it can be opened, saved or sent. */
export async function saveFile(name: string, mimeType: string, bytes: ArrayBuffer): Promise<void> {
  const file = new File(outbox(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

/** Files outlive the share sheet, because the chosen app may read them later. */
export function forgetSavedFiles(): void {
  if (outbox().exists) outbox().delete();
}
