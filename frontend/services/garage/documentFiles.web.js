import { documentFileName } from '@driver-messaging/common/documents';
import { publicApi } from '../api';

const copies = [];

export const asFormPart = ({ file }) => file;

/** A browser shares a file by saving it. */
export async function shareDocument(stored, url) {
  const href = URL.createObjectURL(await publicApi.get(url, { responseType: 'blob', timeout: 0 }));
  copies.push(href);
  Object.assign(document.createElement('a'), { href, download: documentFileName(stored) }).click();
}

export const removeCopies = () => copies.splice(0).forEach((href) => URL.revokeObjectURL(href));
