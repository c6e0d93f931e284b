import type { View } from 'react-native';

const region = document.createElement('div');
region.role = 'status';
// The newest announcement replaces the last, where a polite one would queue.
region.ariaLive = 'assertive';
region.style.cssText =
  'position: fixed; top: 0; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%)';

export function watchScreenReader(): () => void {
  document.body.append(region);
  return () => region.remove();
}

/** A browser does not tell. */
export const isScreenReaderRunning = (): boolean => false;

let pending: ReturnType<typeof setTimeout> | undefined;

/** The display does not wait for it. A new text node is announced even if it repeats the last. */
export function announce(words: () => string, language: string): void {
  clearTimeout(pending);
  pending = setTimeout(() => {
    const text = words();
    if (!text && !region.textContent) return;
    region.lang = language;
    region.replaceChildren(text);
  });
}

/** A live region is not cut off by a sheet that closes. */
export const holdAnnouncements = (): (() => void) => () => {};

export function moveFocus(view: View): () => void {
  view.focus();
  return () => {};
}
