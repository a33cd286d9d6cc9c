import { documentFileName } from '@driver-messaging/common/documents';
import { publicApi } from '../api';

const copies = [];

export const sizeOf = ({ file }) => file.size;
export const asFormPart = ({ file }) => file;

export async function downloadCopy(_stored, url) {
  copies.push(URL.createObjectURL(await publicApi.get(url, { responseType: 'blob', timeout: 0 })));
  return copies.at(-1);
}

/** A browser shares a file by saving it. */
export async function shareCopy(stored, href) {
  Object.assign(document.createElement('a'), { href, download: documentFileName(stored) }).click();
}

export const removeCopies = () => copies.splice(0).forEach((href) => URL.revokeObjectURL(href));
