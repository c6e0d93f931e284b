import { useEffect, useRef } from 'react';

/** react-native-web ignores the keyboard until the slide ends. Returns the modal's `onShow`. */
export function useEarlyEscape(onClose: () => void): () => void {
  const isShown = useRef(false);
  useEffect(() => {
    function closeOnEscape({ key }: KeyboardEvent): void {
      if (key === 'Escape' && !isShown.current) onClose();
    }
    document.addEventListener('keyup', closeOnEscape);
    return () => document.removeEventListener('keyup', closeOnEscape);
  }, [onClose]);
  return () => void (isShown.current = true);
}
