import { pipeline } from 'node:stream/promises';
import { documentFileName } from '@driver-messaging/common/documents';
import { Refusal } from '@driver-messaging/common/errors';
import { DOCUMENT_MAX_BYTES, JSON_MAX_BYTES } from '@driver-messaging/common/limits';
import { parseInput } from '@driver-messaging/common/schemas/base';
import multer from 'multer';

const LIMITS = {
  fileSize: DOCUMENT_MAX_BYTES,
  files: 1,
  parts: 10,
  fieldSize: JSON_MAX_BYTES,
  fieldNestingDepth: 0,
};

const tooLarge = () => new Refusal('file_too_large', { field: 'file' });

// Only a failed system call is the server's fault. Any other failure comes from the body.
const explain = (error) =>
  error instanceof Refusal || error.syscall ? error : new Refusal('malformed');

/**
 * Reads a multipart request, passing its `file` to `store(stream, fieldsSoFar)` as it arrives.
 * Resolves to the checked fields plus what `store` gave, and never settles while `store` is at work.
 */
export async function receiveUpload(req, res, schema, store) {
  if (req.get('content-length') > DOCUMENT_MAX_BYTES + JSON_MAX_BYTES) throw tooLarge();
  // multer would wait for ever on a request that has been broken off already.
  if (req.destroyed) throw new Refusal('malformed');

  let storing;
  const failure = await new Promise((settle) => {
    const storage = {
      _handleFile(_req, { stream }, done) {
        stream.on('limit', () => stream.destroy(tooLarge()));
        storing = store(stream, { ...req.body });
        // multer reports a failure only after the rest of the body, which may be long in coming.
        storing.catch(settle);
        storing.then(() => done(null), done);
      },
      _removeFile: (_req, _file, done) => done(null),
    };
    multer({ storage, limits: LIMITS }).single('file')(req, res, settle);
  });
  const stored = await storing?.catch((error) => Promise.reject(explain(error)));
  if (failure) throw explain(failure);
  if (!stored) throw new Refusal('file_required', { field: 'file' });
  return { ...parseInput(schema, req.body), ...stored };
}

export async function sendDocument(res, { document, content }) {
  res.attachment(documentFileName(document));
  res.set({
    'Content-Type': document.mime,
    'Content-Length': document.sizeBytes,
    'Content-Disposition': res.get('Content-Disposition').replace('attachment', 'inline'),
    // The browser build's Viewer frames a PDF, and the app's policy would stop the PDF plug-in.
    'Content-Security-Policy': "frame-ancestors 'self'",
  });
  await pipeline(content, res).catch((error) => {
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  });
}
