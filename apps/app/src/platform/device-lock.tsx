import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import type { ReactNode } from 'react';
import { BackHandler, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

export type LockOutcome = 'passed' | 'refused' | 'noScreenLock';

export const HAS_DEVICE_LOCK: boolean = true;

/** Asks for a face or fingerprint. The phone offers its passcode when those fail or are not set up. */
export async function askForOwner(promptMessage: string): Promise<LockOutcome> {
  try {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'noScreenLock';
    return (await authenticateAsync({ promptMessage })).success ? 'passed' : 'refused';
  } catch {
    // Android rejects when the app has just lost its activity.
    return 'refused';
  }
}

/** Covers everything, open sheets included. iOS will not show a Modal beside one that is already up. */
export function Cover({ children }: { children: ReactNode }): ReactNode {
  if (Platform.OS === 'ios') {
    return <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>;
  }
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={BackHandler.exitApp}>
      {children}
    </Modal>
  );
}
