import * as Haptics from 'expo-haptics';

/** A phone or browser without a motor rejects, and nothing is amiss. */
const unfelt = (): void => undefined;

export function hapticSaved(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(
    unfelt,
  );
}

export function hapticTick(): void {
  Haptics.selectionAsync().catch(unfelt);
}
