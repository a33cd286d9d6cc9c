export const DOCUMENT_TYPES = ['registration', 'insurance', 'licence', 'invoice', 'photo', 'other'];

export const PDF_MIME = 'application/pdf';

/** The kinds of file that can be stored, by their usual extension. */
export const MIME_BY_EXTENSION = {
  jpg: 'image/jpeg',
  png: 'image/png',
  heic: 'image/heic',
  pdf: PDF_MIME,
};

// At four bytes a character, this stays inside the 255 bytes that file systems allow.
const FILE_NAME_MAX_CHARACTERS = 60;

/** A name to save or share a document under. Nothing in a title can make it a path. */
export function documentFileName({ title, mime }) {
  const extension = Object.keys(MIME_BY_EXTENSION).find((key) => MIME_BY_EXTENSION[key] === mime);
  const words = title.replace(/[^\p{L}\p{M}\p{N}-]+/gu, ' ').trim();
  return `${[...words].slice(0, FILE_NAME_MAX_CHARACTERS).join('') || 'document'}.${extension}`;
}
