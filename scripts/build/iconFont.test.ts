import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { create } from 'fontkit';
import { GLYPH_NAMES } from '../../components/icons/glyphNames';
import cutIconFont from './iconFont';

const folder = mkdtempSync(join(tmpdir(), 'meal-reminder-'));
afterAll(() => rmSync(folder, { recursive: true }));

test('the cut font draws each listed glyph as the whole font does, and no other', async () => {
  const [fonts, [, table]] = await cutIconFont(GLYPH_NAMES, folder);
  const [whole, cut] = fonts.map(file => create(readFileSync(file)));
  const codes = JSON.parse(readFileSync(table, 'utf8'));
  const outlines = font =>
    GLYPH_NAMES.map(name => font.glyphForCodePoint(codes[name]).path.toSVG());
  expect(outlines(cut)).toEqual(outlines(whole));
  expect(outlines(cut)).not.toContain('');
  // Every font also has a glyph for unknown characters.
  expect(cut.numGlyphs).toBe(GLYPH_NAMES.length + 1);
});

test('a glyph that the font lacks fails the build', async () => {
  await expect(cutIconFont(['cow', 'no-such-cow'], folder)).rejects.toThrow(
    'The icon font lacks no-such-cow.',
  );
});
