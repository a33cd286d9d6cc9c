// Carries live events between the processes that share one PostgreSQL, by LISTEN and NOTIFY.
// socket.io's own adapter makes a database trip for every event even with no other process, can
// reorder events, and does not say when it has lost some.
import { setTimeout as pause } from 'node:timers/promises';
import pg from 'pg';
import { connectionOptions } from '../config/database/postgres.js';
import { SECOND } from '../utils/time.js';

const CHANNEL = 'driver_messaging';
const SERVER_NAME = 'driver messaging relay';
const FIND_PEERS = `
  SELECT pid FROM pg_stat_activity
  WHERE datname = current_database() AND application_name = $1 AND pid <> pg_backend_pid()`;
const NOTIFY = 'SELECT pg_notify($1, note) FROM unnest($2::text[]) note';

/** `onGap` is called whenever events may have been lost: a peer died, or a connection dropped. */
export async function openRelay({ settings, log }, { serving, onEvent, onGap }) {
  const closing = new AbortController();
  let client = null;
  let peers = new Set();
  let unsent = [];
  let sending = null;
  let gap = false;

  const findPeers = async (connection) =>
    (await connection.query(FIND_PEERS, [SERVER_NAME])).rows.map((row) => row.pid);

  function hear(connection, { processId, payload }) {
    if (processId === connection.processID) return;
    const note = JSON.parse(payload);
    if (Array.isArray(note)) return onEvent(note);
    if (note === 'leaving') peers.delete(processId);
    else peers.add(processId);
    if (note === 'back') gap = true;
  }

  function drop(connection, error) {
    if (client === connection) {
      log.warn({ err: error }, 'relay connection lost');
      client = null;
    }
    connection.end().catch(() => {});
  }

  async function connect(greeting) {
    const connection = new pg.Client({
      ...connectionOptions(settings),
      application_name: serving ? SERVER_NAME : undefined,
      query_timeout: 10 * SECOND,
    });
    connection.on('error', (error) => drop(connection, error));
    connection.on('notification', (notification) => hear(connection, notification));
    peers = new Set();
    try {
      await connection.connect();
      if (serving) await connection.query(`LISTEN ${CHANNEL}`);
      for (const pid of await findPeers(connection)) peers.add(pid);
    } catch (error) {
      drop(connection, error);
      throw error;
    }
    client = connection;
    if (serving) await send(greeting);
  }

  async function flush() {
    await new Promise(setImmediate);
    while (unsent.length > 0) {
      const [connection, notes] = [client, unsent];
      unsent = [];
      await connection?.query(NOTIFY, [CHANNEL, notes]).catch((error) => drop(connection, error));
    }
    sending = null;
  }

  function send(note) {
    unsent.push(JSON.stringify(note));
    return (sending ??= flush());
  }

  async function check() {
    if (!client) {
      gap = true;
      await connect('back');
    }
    const known = [...peers];
    const present = await findPeers(client);
    for (const pid of known) {
      if (!present.includes(pid) && peers.delete(pid)) gap = true;
    }
    if (!gap) return;
    gap = false;
    await onGap().catch((error) => {
      gap = true;
      throw error;
    });
  }

  async function watch() {
    while (await pause(SECOND, true, { signal: closing.signal }).catch(() => false)) {
      await check().catch((error) => client && drop(client, error));
    }
  }

  await connect('joining');
  const watching = watch();

  return {
    forward(event) {
      if (peers.size > 0) send(event);
    },
    async close() {
      closing.abort();
      await watching;
      await (serving ? send('leaving') : sending);
      await client?.end();
    },
  };
}
