import { useEffect, useState } from 'react';
import { useDevice } from '../lib/device';
import { useIsInForeground } from './connection';

export function useCameraAccess() {
  const { askForCamera } = useDevice();
  const [access, setAccess] = useState<'asking' | 'granted' | 'denied'>('asking');
  const isInForeground = useIsInForeground();

  // Checked again on coming back, since the person may have been to Settings.
  useEffect(() => {
    if (isInForeground) void askForCamera().then((isGranted) => setAccess(isGranted ? 'granted' : 'denied'));
  }, [askForCamera, isInForeground]);
  return access;
}
