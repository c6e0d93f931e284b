import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { orLog } from './log';

let holds = 0;

/** Keeps the screen from locking. Returns how to let it again. */
export function keepAwake(): () => void {
  const tag = `saysum-${++holds}`;
  const isHeld = activateKeepAwakeAsync(tag).then(() => true, orLog('keep the screen awake', false));
  return () =>
    void isHeld
      .then((held) => (held ? deactivateKeepAwake(tag) : undefined))
      .catch(orLog('let the screen sleep', null));
}
