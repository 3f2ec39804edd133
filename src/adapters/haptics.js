import * as Haptics from 'expo-haptics';

// A device without a vibration motor rejects the call, which must not fail the user's action.
const ignoreError = () => {};

export const haptics = {
  playImpact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignoreError),
  playSuccess: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreError),
};
