import * as Haptics from 'expo-haptics';

/** For a completed submit or accept. */
export function playSuccessHaptic(): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}

/** For a changed option. */
export function playSelectionHaptic(): void {
  void Haptics.selectionAsync();
}
