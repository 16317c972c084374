export type Step = 'signIn' | 'signUp' | 'reset' | 'server';

export type StepProps = {
  /** What was typed in the step before. */
  email: string;
  onStep: (step: Step, email: string) => void;
};
