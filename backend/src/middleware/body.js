import { Refusal } from '@driver-messaging/common/errors';
import { JSON_MAX_BYTES } from '@driver-messaging/common/limits';
import express from 'express';

const readText = express.text({ limit: JSON_MAX_BYTES, type: () => true, inflate: false });

/** Reads a body as text, which takes far less memory than its JSON while the request waits. */
export function receiveBody(req, res) {
  // Left to itself, the parser refuses a large body only after the last byte.
  if (req.get('content-length') > JSON_MAX_BYTES) throw new Refusal('body_too_large');
  return new Promise((resolve, reject) => {
    readText(req, res, (error) => (error ? reject(error) : resolve()));
    let bytes = 0;
    req.on('data', (chunk) => {
      bytes += chunk.length;
      if (bytes > JSON_MAX_BYTES) reject(new Refusal('body_too_large'));
    });
  });
}

export function parseBody(text) {
  try {
    const body = JSON.parse(text || '{}');
    if (body instanceof Object) return body;
  } catch {
    // The parser's message quotes the body, so it goes no further.
  }
  throw new Refusal('malformed');
}
