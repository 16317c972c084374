import { runPausing } from '../slices';
import { IMPORT_LIMITS, readTable } from '../table';
import type { LocalDay } from '../types';
import { isAppleHealth, readAppleHealth } from './appleHealth';
import {
  collect,
  limitSize,
  openingOf,
  RefusedFile,
  SOURCE_LIMITS,
  streamOf,
  type ByteSource,
  type ByteStream,
  type Pause,
} from './bytes';
import type { Opened } from './contents';
import { fitbitTable, parseJson, readJson } from './json';
import openWorkbook from './workbook';
import { listZip } from './zip';

const WORKBOOK = 'xl/workbook.xml';
const WORKBOOK_PART = /^xl\/(_rels\/|worksheets\/)?[^/]+\.xml(\.rels)?$/;
const FITBIT_MONTH = /(^|\/)weight-[\d-]+\.json$/i;
const WEIGHT_CSV = /(^|\/)weights?\.csv$/i;
const WANTED = /\.(xml|rels)$|weight[^/]*\.(json|csv)$/i;
/** Health names its export in the phone's language. It is one of the largest XML files there. */
const MOST_HEALTH_CANDIDATES = 5;

async function openText(text: ByteStream, pause: Pause): Promise<Opened> {
  const table = await runPausing(readTable(await collect(text, pause)), pause);
  return 'error' in table ? table : { weights: table };
}

async function openArchive(
  file: ByteSource,
  here: LocalDay,
  pause: Pause,
): Promise<Opened> {
  const entries = await listZip(file, WANTED);
  const named = (pattern: RegExp): typeof entries =>
    entries.filter(({ name }) => pattern.test(name));
  if (entries.some(({ name }) => name === WORKBOOK))
    return openWorkbook(named(WORKBOOK_PART), here, pause);

  const months = named(FITBIT_MONTH);
  if (months.length > 0) {
    limitSize(months, SOURCE_LIMITS.json, 'unpacksTooLarge');
    const files: unknown[] = [];
    for (const month of months)
      files.push(parseJson(await collect(month, pause)));
    return { weights: fitbitTable(files) };
  }

  const candidates = named(/(?<!_cda)\.xml$/i).sort((a, b) => b.size - a.size);
  for (const xml of candidates.slice(0, MOST_HEALTH_CANDIDATES)) {
    limitSize([xml], SOURCE_LIMITS.health, 'unpacksTooLarge');
    if (isAppleHealth(await openingOf(xml, pause)))
      return readAppleHealth(xml, pause);
  }

  // Several would be several people's.
  const [csv, another] = named(WEIGHT_CSV);
  if (!csv || another) return { error: { code: 'archiveWithoutWeights' } };
  limitSize([csv], IMPORT_LIMITS.megabytes, 'unpacksTooLarge');
  return openText(csv, pause);
}

async function openByKind(
  file: ByteSource,
  here: LocalDay,
  pause: Pause,
): Promise<Opened> {
  const stream = streamOf(file);
  const opening = await openingOf(stream, pause);
  if (['PK\x03\x04', 'PK\x05\x06'].includes(opening.slice(0, 4)))
    return openArchive(file, here, pause);
  if (isAppleHealth(opening)) {
    limitSize([stream], SOURCE_LIMITS.health, 'tooLarge');
    return readAppleHealth(stream, pause);
  }
  if (/^\s*(\{\s*["}]|\[\s*[{\]])/.test(opening)) {
    limitSize([stream], SOURCE_LIMITS.json, 'tooLarge');
    return readJson(await collect(stream, pause));
  }
  limitSize([stream], IMPORT_LIMITS.megabytes, 'tooLarge');
  return openText(stream, pause);
}

/** Finds what a file holds by its bytes, whatever its name. Changes nothing. */
export default async function openFile(
  file: ByteSource,
  here: LocalDay,
  pause: Pause = () => Promise.resolve(),
): Promise<Opened> {
  try {
    return await openByKind(file, here, pause);
  } catch (error) {
    if (error instanceof RefusedFile) return { error: error.refusal };
    throw error;
  }
}
