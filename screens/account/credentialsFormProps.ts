import type { ReactNode } from 'react';

export type CredentialsFormProps = {
  onSubmit: () => void;
  /** Tells a browser's password manager whose password it is, where no field does. */
  username?: string;
  children: ReactNode;
};
