import { AccessibilityInfo } from 'react-native';
import errorText from '../utils/errorText';

export type Undo = {
  run: () => Promise<unknown>;
  /** Calls back once there is nothing left to undo. Returns how to stop watching. */
  watch: (onStale: () => void) => () => void;
};

export type Toast = { id: number; message: string; undo?: Undo; failed?: true };

const hosts = new Set<(toast: Toast) => void>();
let lastId = 0;

export function onToast(receive: (toast: Toast) => void): () => void {
  hosts.add(receive);
  return () => hosts.delete(receive);
}

function show(toast: Omit<Toast, 'id'>): void {
  lastId += 1;
  hosts.forEach(receive => receive({ ...toast, id: lastId }));
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function showToast(message: string, undo?: Undo): void {
  show({ message, undo });
}

/** The `catch` of any command that has no form to show its failure in. */
export function showFailure(error: unknown): void {
  show({ message: errorText(error), failed: true });
}
