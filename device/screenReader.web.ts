const region = document.createElement('div');
region.role = 'status';
region.ariaLive = 'polite';
region.style.cssText =
  'position: fixed; top: 0; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%)';

export function watchScreenReader(): () => void {
  document.body.append(region);
  return () => region.remove();
}

/** A browser does not tell. */
export const isScreenReaderRunning = (): boolean => false;

/** A new text node is announced even if it repeats the last. */
export function announce(text: string, language: string): void {
  region.lang = language;
  region.replaceChildren(text);
}
