import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { create, type Font } from 'fontkit';
import subsetFont from 'subset-font';

const VENDOR = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const FONT = require.resolve(`${VENDOR}/Fonts/MaterialCommunityIcons.ttf`);
const CODES = require.resolve(
  `${VENDOR}/glyphmaps/MaterialCommunityIcons.json`,
);

/**
 * Writes the icon font and its table of codes with only the named glyphs, and fails if one is missing.
 * Returns each new file by the path of the library's file that it replaces.
 */
export default async function cutIconFont(
  names: readonly string[],
  folder: string,
): Promise<Map<string, string>> {
  const all: Record<string, number> = JSON.parse(await readFile(CODES, 'utf8'));
  const codes = names.map(name => [name, all[name] ?? 0] as const);
  const bytes = await subsetFont(
    await readFile(FONT),
    String.fromCodePoint(...codes.map(([, code]) => code)),
  );
  const font = create(bytes) as Font;
  const missing = codes.filter(([, code]) => !font.hasGlyphForCodePoint(code));
  if (missing.length > 0)
    throw new Error(
      `The icon font lacks ${missing.map(([name]) => name).join(', ')}.`,
    );

  const cut = (file: string): string => join(folder, basename(file));
  await mkdir(folder, { recursive: true });
  await writeFile(cut(FONT), bytes);
  await writeFile(cut(CODES), JSON.stringify(Object.fromEntries(codes)));
  return new Map([FONT, CODES].map(file => [file, cut(file)]));
}
