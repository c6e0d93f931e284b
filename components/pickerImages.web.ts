import shades from 'reanimated-color-picker/lib/module/assets/blackGradient.png';
import hues from 'reanimated-color-picker/lib/module/assets/Hue.png';

/** The browser keeps an image in memory while an element holds it. */
export function prefetchPickerImages(): void {
  for (const { uri } of [shades, hues]) {
    document.head.append(Object.assign(new Image(), { src: uri, alt: '', hidden: true }));
  }
}
