/** Downloads the images that the colour picker draws with. A phone has them already. */
export function prefetchPickerImages(): void {}
