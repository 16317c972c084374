const DIGIT = /\p{Nd}/u;
const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/** The marks of Chinese and Japanese keyboards, the Arabic comma, and the Swiss apostrophe. */
const PLAIN_MARKS: Record<string, string> = {
  '．': '.',
  '。': '.',
  '，': ',',
  '、': ',',
  '،': ',',
  '－': '-',
  '’': "'",
};

/** Unicode keeps each script's digits in a run from 0 to 9, and some runs follow each other. */
function valueOf(digit: string): number {
  const point = digit.codePointAt(0) ?? 0;
  let first = point;
  while (DIGIT.test(String.fromCodePoint(first - 1))) first -= 1;
  return (point - first) % 10;
}

/** Typed text with any script's digits as 0 to 9. The Arabic ٫ and ٬ stay, since each has one meaning. */
export default function plainDigits(typed: string): string {
  return [...typed.replace(DIRECTION_MARKS, '')]
    .map(sign =>
      DIGIT.test(sign) ? valueOf(sign) : (PLAIN_MARKS[sign] ?? sign),
    )
    .join('');
}
