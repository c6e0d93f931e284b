import 'styled-components/native';
import type { Words } from '@/constants/words/en';
import type { Colours } from '@/lib/theme/colours';
import type { Sizes } from '@/lib/theme/sizes';

declare module 'styled-components/native' {
  export interface DefaultTheme {
    colours: Colours;
    sizes: Sizes;
    words: Words;
  }
}
