import { useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useId, useRef, useState } from 'react';
import { changeList } from '../services/garage/changeList';
import {
  deleteDocument,
  documentsQuery,
  getDocumentLink,
  uploadDocument,
} from '../services/garage/documents';

export const useDocuments = (vehicleId) => useQuery(documentsQuery(vehicleId));

/**
 * The address to show a document from: a link of this view's own, or what `open` makes of it.
 * It is fetched once, since a new address would download the file again.
 */
export const useDocumentAddress = (document, open = (_document, url) => url) =>
  useQuery({
    queryKey: ['documentAddress', document.id, useId()],
    queryFn: async () => open(document, (await getDocumentLink(document.id)).url),
    enabled: (query) => !query.state.data,
    gcTime: 0,
    meta: { persist: false },
  });

export function useDeleteDocument() {
  const queryClient = useQueryClient();
  return async ({ id, vehicleId }) => {
    await deleteDocument(id);
    await changeList(queryClient, documentsQuery(vehicleId).queryKey, id);
  };
}

/** `progress` runs from 0 to 1 during an upload and is null otherwise. Leaving stops the upload. */
export function useUpload(vehicleId) {
  const queryClient = useQueryClient();
  const [progress, setProgress] = useState(null);
  const attempt = useRef({});
  useEffect(() => () => attempt.current.controller?.abort(), []);

  async function upload(values) {
    // Trying the same thing again reuses the id, in case only the reply was lost.
    const what = JSON.stringify([values.file.uri, values.title, values.type]);
    const clientId = attempt.current.what === what ? attempt.current.clientId : randomUUID();
    const controller = new AbortController();
    attempt.current = { what, clientId, controller };
    // axios may report progress once more after the request has ended.
    const onProgress = (done) => setProgress((shown) => (shown === null ? null : done));
    setProgress(0);
    try {
      const options = { onProgress, signal: controller.signal };
      const saved = await uploadDocument(vehicleId, { clientId, ...values }, options);
      await changeList(queryClient, documentsQuery(vehicleId).queryKey, saved.id, saved);
    } finally {
      setProgress(null);
    }
  }

  return { upload, progress };
}
