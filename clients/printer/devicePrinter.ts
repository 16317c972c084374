import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Printer } from './printer';

/** In points. */
const A4 = { width: 595, height: 842 };
const LETTER = { width: 612, height: 792 };
const LETTER_REGIONS = ['US', 'CA', 'MX', 'CL', 'CO', 'PH', 'PR', 'VE'];

/** Only iOS reads these. Android follows the document's own `@page` rule. */
const MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

const devicePrinter: Printer = {
  async print({ name, html, region = '' }) {
    const { printToFileAsync } = await import('expo-print');
    const { uri } = await printToFileAsync({
      html,
      ...(LETTER_REGIONS.includes(region) ? LETTER : A4),
      margins: MARGINS,
    });
    // The library gives the file a random name, which its receiver would see.
    const named = new File(Paths.cache, name);
    await new File(uri).move(named, { overwrite: true });
    await shareAsync(named.uri, {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
  },
};

export default devicePrinter;
