import { documentFileName } from '@driver-messaging/common/documents';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { ApiError } from '../apiError';

const copies = () => new Directory(Paths.cache, 'documents');

/** Android's photo picker reports the size from before it compressed the photo. */
export const sizeOf = ({ uri }) => new File(uri).size;

/** React Native streams a part from its `uri`, and Android insists on a type. */
export const asFormPart = ({ uri, name, mimeType }) => ({
  uri,
  name,
  type: mimeType ?? 'application/octet-stream',
});

/** Downloads a document and resolves to the copy's address. Each copy has a folder of its own. */
export async function downloadCopy(document, url) {
  const folder = new Directory(copies(), randomUUID());
  folder.create({ intermediates: true });
  const copy = new File(folder, documentFileName(document));
  await File.downloadFileAsync(url, copy).catch(() => Promise.reject(new ApiError()));
  return copy.uri;
}

/** On iOS this never settles if an app is chosen and then cancelled, so nothing may wait for it. */
export const shareCopy = ({ mime, title }, uri) =>
  shareAsync(uri, { mimeType: mime, dialogTitle: title });

/** The copies are not encrypted, so they last only as long as the Viewer is open. */
export function removeCopies() {
  if (copies().exists) copies().delete();
}
