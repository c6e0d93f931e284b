import { useEffect } from 'react';

/** react-native-web ignores Escape until a render after the slide ends. From then on, `onClose` is called twice. */
export function useEarlyEscape(onClose: () => void): void {
  useEffect(() => {
    function closeOnEscape({ key }: KeyboardEvent): void {
      if (key === 'Escape') onClose();
    }
    document.addEventListener('keyup', closeOnEscape);
    return () => document.removeEventListener('keyup', closeOnEscape);
  }, [onClose]);
}
