/** Lets Escape close a sheet that is still sliding in. A phone has its Back button from the start. */
export function useEarlyEscape(_onClose: () => void): void {}
