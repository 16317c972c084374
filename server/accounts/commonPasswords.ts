import passwords from '@zxcvbn-ts/language-common/src/passwords.json';
import LIMITS from '../../core/models/limits';
import { Refusal } from '../../core/models/refusals';

const COMMON = new Set(
  passwords.filter(({ length }) => length >= LIMITS.passwordLength.min),
);

/** The list leaves out one character said over and over, which zxcvbn finds by pattern. */
const ONE_CHARACTER = /^(.)\1*$/su;

export function refuseCommonPassword(field: string, password: string): void {
  const plain = password.normalize('NFKC').toLowerCase();
  if (COMMON.has(plain) || ONE_CHARACTER.test(plain)) {
    throw new Refusal('commonPassword', { field });
  }
}
