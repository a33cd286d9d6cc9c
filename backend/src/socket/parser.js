import { Decoder } from 'socket.io-parser';

/**
 * socket.io's packet format, without attachments. Its own encoder first searches every
 * payload for binary data, which no event has.
 */
class Encoder {
  encode({ type, nsp, id = '', data }) {
    const namespace = nsp === '/' ? '' : `${nsp},`;
    return [`${type}${namespace}${id}${data ? JSON.stringify(data) : ''}`];
  }
}

export const parser = { Encoder, Decoder };
