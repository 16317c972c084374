import type { Action } from '@reduxjs/toolkit';
import { buffers, eventChannel, type EventChannel } from 'redux-saga';
import {
  join,
  putResolve,
  spawn,
  take,
  type SagaGenerator,
} from 'typed-redux-saga';
import type { Clock } from '../clients/clock/clock';
import type { Signal } from '../clients/signals/signal';
import type { Command } from './types';

const REVIVE_MS = 10_000;

/** Dispatches a command and waits for its result. */
export function* run<Result>(
  command: Command<Promise<Result>>,
): SagaGenerator<Result> {
  return (yield* putResolve(command as unknown as Action)) as Result;
}

/** A channel of a signal's values, each wrapped so that it may be undefined. */
export function channelOf<Value>(
  signal: Signal<Value>,
): EventChannel<{ value: Value }> {
  return eventChannel(
    emit => signal(value => emit({ value })),
    buffers.expanding(),
  );
}

/** Waits on the given clock, which tests advance. */
export function* sleep(clock: Clock, ms: number): SagaGenerator<void> {
  const alarm = channelOf<void>(ring => clock.after(ms, ring));
  try {
    yield* take(alarm);
  } finally {
    alarm.close();
  }
}

/** Starts a saga again after it throws, so that its fault is logged and ends no other saga. */
export function* revive(clock: Clock, saga: () => Generator): Generator {
  while (true) {
    const task = yield* spawn(saga);
    try {
      yield* join(task);
      return;
    } catch {
      yield* sleep(clock, REVIVE_MS);
    } finally {
      task.cancel();
    }
  }
}

/** Runs `handle` for each of a signal's values, one at a time. */
export function* follow<Value>(
  signal: Signal<Value>,
  handle: (value: Value) => Generator,
): Generator {
  const values = channelOf(signal);
  try {
    while (true) yield* handle((yield* take(values)).value);
  } finally {
    values.close();
  }
}

/** Runs a command that a later occasion runs again, so that its failure needs no handling. */
export function attempt(command: Command): SagaGenerator<void> {
  return run(dispatch => dispatch(command).catch(() => undefined));
}
