import { Readable } from 'node:stream';
import Papa from 'papaparse';
import { FileProblem } from './problems.js';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN = 64 * 1024;
const LONGEST_ROW = 1024 * 1024;

/** Decodes bytes, and makes every line end a line feed. */
async function* decode(bytes, encoding) {
  const decoder = new TextDecoder(encoding, { fatal: true });
  let endedInReturn = false;
  try {
    for await (const chunk of bytes) {
      const text = decoder.decode(chunk, { stream: true });
      const rest = endedInReturn && text.startsWith('\n') ? text.slice(1) : text;
      endedInReturn = text.endsWith('\r');
      yield rest.replace(/\r\n?/g, '\n');
    }
    decoder.decode();
  } catch (error) {
    if (error.code !== 'ERR_ENCODING_INVALID_ENCODED_DATA') throw error;
    throw new FileProblem(
      `it is not ${encoding} text. Unpack it or save it as "CSV UTF-8", or name its encoding, ` +
        'as in --encoding windows-1252 or --encoding utf-16le',
    );
  }
}

async function readStart(texts) {
  let start = '';
  while (start.length < HEADER_WITHIN) {
    const { value, done } = await texts.next();
    if (done) break;
    start += value;
  }
  return start;
}

/** The header is the line that `recognise` rates highest: titles above it may name a column too. */
function findHeader(lines, recognise) {
  let best;
  lines.forEach((line, index) => {
    for (const delimiter of DELIMITERS) {
      const found = recognise(Papa.parse(line, { delimiter }).data[0] ?? []);
      if (found.rating > (best?.found.rating ?? 0)) best = { found, delimiter, index };
    }
  });
  return best;
}

const linesIn = (cells) =>
  cells.reduce((sum, cell) => (cell.includes('\n') ? sum + cell.split('\n').length - 1 : sum), 1);

/** A stream of arrays of `{ line, cells }`. It reads no further than its reader has asked. */
function parseRows(input, delimiter, firstLine) {
  const output = new Readable({
    objectMode: true,
    highWaterMark: 1,
    read: () => input.resume(),
    destroy(error, done) {
      input.destroy();
      done(error);
    },
  });
  let line = firstLine;
  let received = 0;
  input.on('data', (text) => (received += text.length));

  function chunk({ data, errors, meta }) {
    const rows = data.map((cells) => {
      const row = { line, cells };
      line += linesIn(cells);
      return row;
    });
    // An error past the last whole row is about one that the next chunk completes.
    const broken = rows[errors[0]?.row];
    if (broken || received - meta.cursor > LONGEST_ROW) {
      const problem = 'a quote is out of place or never closed, or the file is cut short';
      output.destroy(new FileProblem(`line ${broken?.line ?? line}: ${problem}`));
    } else if (!output.push(rows)) input.pause();
  }
  Papa.parse(input, {
    delimiter,
    newline: '\n',
    chunk,
    complete: () => output.push(null),
    error: (error) => output.destroy(error),
  });
  return output;
}

/**
 * Opens a table with any common delimiter and whatever titles above its header. `recognise(cells)`
 * returns `{ rating }`, and more, for a line that may be the header. Returns the best of those as
 * `header`, with the `batches` of rows below it, or undefined if no line rates above 0.
 */
export async function openTable(bytes, { encoding, recognise }) {
  const texts = decode(bytes, encoding);
  const lines = (await readStart(texts)).split('\n');
  const best = findHeader(lines, recognise);
  if (!best) return undefined;

  async function* body() {
    yield lines.slice(best.index + 1).join('\n');
    yield* texts;
  }
  return {
    header: best.found,
    batches: () =>
      parseRows(Readable.from(body(), { highWaterMark: 1 }), best.delimiter, best.index + 2),
  };
}
