import { createHmac, createSecretKey, hkdfSync, randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { OperatorError } from '../utils/OperatorError.js';
import { syncFolder } from '../utils/syncFolder.js';

export const secretFile = (settings) => path.join(settings.DATA_DIR, 'secret.key');

async function readOrGenerate(file) {
  if (!existsSync(file)) {
    // Linking a finished file into place means that servers starting together agree on one.
    const draft = `${file}.${randomUUID()}`;
    await writeFile(draft, `${randomBytes(32).toString('hex')}\n`, { mode: 0o600, flush: true });
    await link(draft, file).catch((error) => {
      if (error.code !== 'EEXIST') throw error;
    });
    await rm(draft);
    await syncFolder(path.dirname(file));
  }
  return (await readFile(file, 'utf8')).trim();
}

export const readSecret = async (settings) =>
  settings.SECRET ?? (await readOrGenerate(secretFile(settings)));

/** Derives one 256-bit key per purpose from the installation's secret. */
export async function openSecrets(settings) {
  const secret = await readSecret(settings);
  const keys = new Map();

  function key(purpose) {
    if (!keys.has(purpose)) {
      keys.set(purpose, createSecretKey(Buffer.from(hkdfSync('sha256', secret, '', purpose, 32))));
    }
    return keys.get(purpose);
  }

  const hash = (purpose, text) =>
    createHmac('sha256', key(purpose)).update(text).digest('base64url');
  return { key, hash };
}

/** With another secret, every phone would be signed out and no document would open. */
export async function checkSecretFitsDatabase({ db, secrets, settings }) {
  const secretFingerprint = secrets.hash('fingerprint', '');
  await db.installation.createMany({ data: { id: 1, secretFingerprint }, skipDuplicates: true });
  if ((await db.installation.count({ where: { secretFingerprint } })) === 0) {
    throw new OperatorError(
      `This database was set up with another secret. Put its secret.key in ${settings.DATA_DIR}, ` +
        'or set SECRET to what that file holds.',
    );
  }
}
