import { open as openHandle } from 'node:fs/promises';
import { resolve } from 'node:path';
import { Command, InvalidArgumentError, Option } from 'commander';
import { t } from 'i18next';
import { localDate } from '../core/data/time/calendar';
import { readWeights } from '../core/data/importing/readWeights';
import { runAtOnce } from '../core/data/importing/slices';
import type { Opened } from '../core/data/importing/sources/contents';
import openFile from '../core/data/importing/sources/openFile';
import type {
  Answers,
  LocalDay,
  ReadResult,
} from '../core/data/importing/types';
import { trendOf } from '../core/data/weighIns/trend';
import english from '../locales/en';
import { speak } from '../locales/language';
import {
  cautionText,
  refusalText,
  skipText,
  type Voice,
} from '../utils/importWords';

type Outcome = ReadResult | { error: string };

const VOICE: Voice = { t, decimal: '.' };

function parseYear(text: string): number {
  if (!/^(19|20)\d\d$/.test(text))
    throw new InvalidArgumentError('Give a year, such as 2023.');
  return Number(text);
}

function parseColumns(text: string): Answers['columns'] {
  const [, date, weight] = /^([1-9]\d*),([1-9]\d*)$/.exec(text) ?? [];
  if (!date)
    throw new InvalidArgumentError('Give two column numbers, such as 1,3.');
  return { date: Number(date) - 1, weight: Number(weight) - 1 };
}

async function open(path: string, here: LocalDay): Promise<Opened> {
  const handle = await openHandle(path);
  async function piece(start: number, length: number): Promise<Uint8Array> {
    const { buffer, bytesRead } = await handle.read(
      new Uint8Array(length),
      0,
      length,
      start,
    );
    return buffer.subarray(0, bytesRead);
  }
  try {
    const { size } = await handle.stat();
    return await openFile({ size, read: piece }, here);
  } finally {
    await handle.close();
  }
}

async function read(file: string, answers: Answers): Promise<Outcome> {
  const zone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const here = { zone, today: localDate(Date.now(), zone) };
  let opened: Opened;
  try {
    // npm runs scripts from the package's root, and names the caller's folder in INIT_CWD.
    opened = await open(resolve(process.env.INIT_CWD ?? '', file), here);
  } catch (error) {
    return { error: `The file can’t be opened. ${(error as Error).message}` };
  }
  if ('error' in opened) return opened;
  if (opened.weights)
    return runAtOnce(readWeights(opened.weights, answers, here));
  return opened.drinks
    ? { error: { code: 'drinks' } }
    : { error: 'This is an account’s export. Import it in the app.' };
}

function report(outcome: Outcome): object {
  if ('error' in outcome) {
    const { error } = outcome;
    return {
      error: typeof error === 'string' ? error : refusalText(error, VOICE),
    };
  }
  if ('ask' in outcome) return { ask: Object.keys(outcome.ask) };
  const { entries, skipped, cautions } = outcome;
  const { trendKg, weeklyRateKg } = trendOf(entries);
  return {
    entries: entries.map((entry, at) => ({ ...entry, trendKg: trendKg[at] })),
    skipped: skipped.map(({ line, reason }) => ({
      line,
      reason: skipText(reason, VOICE),
    })),
    weeklyRateKg,
    ...(cautions.length > 0 && {
      cautions: cautions.map(caution => cautionText(caution, VOICE)),
    }),
  };
}

const unit = new Option('--unit <unit>', 'where the file names none');
const order = new Option(
  '--date-order <order>',
  'where the dates leave it open',
);

const stones = new Option(
  '--stones <point>',
  'what follows the point in 12.10 stones',
);

new Command('npm run -s weights --')
  .description(
    'Reads weight exports as the app does, and prints one line of JSON for each.',
  )
  .argument('<file...>')
  .addOption(unit.choices(['kg', 'lb', 'st', 'g']))
  .addOption(order.choices(['dmy', 'mdy', 'ymd']))
  .addOption(stones.choices(['pounds', 'decimal']))
  .option(
    '--year <first>',
    'the year of the oldest weigh-in, where the dates have none',
    parseYear,
  )
  .option('--person <name>', 'whose rows to take from a shared scale')
  .option(
    '--columns <date,weight>',
    'column numbers, where the header leaves them open',
    parseColumns,
  )
  .action(async (files: string[], answers: Answers) => {
    await speak('en', english);
    for (const file of files) {
      const outcome = await read(file, answers);
      console.log(JSON.stringify(report(outcome)));
      if ('error' in outcome) process.exitCode = 1;
      else if ('ask' in outcome) process.exitCode ??= 2;
    }
  })
  .parseAsync()
  .catch((error: unknown) => {
    console.error(error);
    process.exitCode = 1;
  });
