import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { Command, InvalidArgumentError, Option } from 'commander';
import { t } from 'i18next';
import { localDate } from '../core/data/time/calendar';
import { readWeightFile } from '../core/data/importing/readWeights';
import { runAtOnce } from '../core/data/importing/slices';
import { refuseSize } from '../core/data/importing/table';
import type { Answers, ReadResult } from '../core/data/importing/types';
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

function read(file: string, answers: Answers): Outcome {
  // npm runs scripts from the package's root, and names the caller's folder in INIT_CWD.
  const path = resolve(process.env.INIT_CWD ?? '', file);
  let bytes: Uint8Array;
  try {
    const tooLarge = refuseSize(statSync(path).size);
    if (tooLarge) return tooLarge;
    bytes = readFileSync(path);
  } catch (error) {
    return { error: `The file can’t be opened. ${(error as Error).message}` };
  }
  const zone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  return runAtOnce(
    readWeightFile(bytes, answers, {
      zone,
      today: localDate(Date.now(), zone),
    }),
  );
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
      const outcome = read(file, answers);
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
