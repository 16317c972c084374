// One connection to the SQLite file, on a thread of its own. sqliteThread.ts has the messages' types.
// It is plain JavaScript so that Node runs it as it is, from source as from the bundle.
const { parentPort, workerData } = require('node:worker_threads');
const Sqlite = require('better-sqlite3');

const { filePath, settings } = workerData;
/** Prepared statements, by the serial number that the request thread gave their text. */
const kept = [];
let file;
let isSetUp = false;

function run({ serial, sql, parameters = [] }) {
  // Both steps can fail or meet a lock, as any statement can.
  file ??= new Sqlite(filePath, { fileMustExist: true, timeout: 0 });
  if (!isSetUp) file.exec(settings);
  isSetUp = true;
  const statement = kept[serial] ?? file.prepare(sql);
  if (serial !== undefined) kept[serial] = statement;
  if (statement.reader) return { rows: statement.all(parameters) };
  const { changes } = statement.run(parameters);
  return { rows: [], numAffectedRows: BigInt(changes) };
}

/** The memory of each blob, which moves to the request thread without a copy. */
function blobsIn(results) {
  return results
    .flatMap(({ rows }) => rows.flatMap(Object.values))
    .filter(Buffer.isBuffer)
    .map(({ buffer }) => buffer);
}

function answer(statements) {
  const reply = { results: [] };
  try {
    statements.forEach(statement => reply.results.push(run(statement)));
  } catch ({ message, code }) {
    reply.failure = { message, code };
  }
  reply.inTransaction = Boolean(file?.inTransaction);
  parentPort.postMessage(reply, blobsIn(reply.results));
}

parentPort.on('message', statements => {
  if (statements) {
    answer(statements);
  } else {
    file?.close();
    parentPort.close();
  }
});
