import { documentFileName } from '@driver-messaging/common/documents';
import { api, getAll } from '../api';
import { asFormPart, downloadCopy } from '../files';
import { remove } from './remove';

// As long as the server waits for a request's body.
const UPLOAD_TIMEOUT_MS = 300_000;

export const documentsQuery = (vehicleId) => ({
  queryKey: ['documents', vehicleId],
  queryFn: () => getAll(`/vehicles/${vehicleId}/documents`),
});

export const getDocumentLink = (id) => api.get(`/documents/${id}/link`);
export const copyDocument = (document, url) => downloadCopy(documentFileName(document), url);

export const deleteDocument = (id) => remove(`/documents/${id}`);

export function uploadDocument(vehicleId, { file, ...fields }, { onProgress, signal }) {
  const body = new FormData();
  Object.entries(fields).forEach(([name, value]) => body.append(name, value));
  body.append('file', asFormPart(file));
  return api.post(`/vehicles/${vehicleId}/documents`, body, {
    timeout: UPLOAD_TIMEOUT_MS,
    signal,
    onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
  });
}
