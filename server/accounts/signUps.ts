import type { SignUpRule } from '../../core/models/account';
import { Refusal } from '../../core/models/refusals';

/** Who may make an account: anyone, nobody, or these emails. */
export type SignUps = 'open' | 'closed' | string[];

/** What a stranger may know, which is not who is on the list. */
export function ruleOf(signUps: SignUps): SignUpRule {
  return Array.isArray(signUps) ? 'listed' : signUps;
}

export function checkSignUp(signUps: SignUps, email: string): void {
  if (signUps === 'closed') throw new Refusal('signUpsClosed');
  if (signUps !== 'open' && !signUps.includes(email))
    throw new Refusal('emailNotListed');
}

/** An account that left the list would free its email for another, and so on without end. */
export function checkEmailChange(
  signUps: SignUps,
  from: string,
  to: string,
): void {
  if (Array.isArray(signUps) && signUps.includes(from))
    checkSignUp(signUps, to);
}
