import { type ReactNode, useState } from 'react';
import { useAction } from '@/state/use-action';
import { SwitchRow } from '@/ui/switch-row';
import { isLockOn, setLockOn } from './use-app-lock';

export function LockSwitch(): ReactNode {
  const [isOn, setIsOn] = useState(isLockOn);
  const { run } = useAction();

  async function change(isWanted: boolean): Promise<void> {
    if ((await setLockOn(isWanted)) === 'noScreenLock') {
      throw new Error('First set a passcode in your phone’s settings.');
    }
    setIsOn(isLockOn());
  }

  return (
    <SwitchRow
      title="Lock the app"
      subtitle="Ask for your face, fingerprint or passcode each time that you come back."
      isOn={isOn}
      onChange={(isWanted) => run(() => change(isWanted))}
    />
  );
}
