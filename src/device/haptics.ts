import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from "expo-haptics";

export function playLogHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}

export function playDragHaptic(): void {
  void selectionAsync();
}

export function playSuccessHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}
