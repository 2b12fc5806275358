import { useEffect } from 'react';
import type { QrCameraProps } from '../../apps/mobile/src/lib/device/camera';

/** "Sees" whatever is pasted into the page while Scan is open. */
export function PasteCamera({ onCode }: QrCameraProps) {
  useEffect(() => {
    const read = (event: ClipboardEvent) => onCode(event.clipboardData?.getData('text') ?? '');
    document.addEventListener('paste', read);
    return () => document.removeEventListener('paste', read);
  }, [onCode]);
  return null;
}
