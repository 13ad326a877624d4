import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";

/** A device that cannot vibrate is no fault. */
const ignore = (): void => undefined;

export function hapticSelection(): void {
  selectionAsync().catch(ignore);
}

export function hapticOutcome(succeeded: boolean): void {
  const { Success, Error } = NotificationFeedbackType;
  notificationAsync(succeeded ? Success : Error).catch(ignore);
}
