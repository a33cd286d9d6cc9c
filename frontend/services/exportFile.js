import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

const exportFile = () => new File(Paths.cache, 'driver-messaging-export.json');

export async function offerExport(records) {
  const file = exportFile();
  file.create({ overwrite: true });
  file.write(JSON.stringify(records, null, 2));
  await Sharing.shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

/** The app that it was shared with may read the file later, so it stays until sign-out. */
export function eraseExport() {
  const file = exportFile();
  if (file.exists) file.delete();
}
