import { cpSync } from 'node:fs';
import { TABS } from '@/constants/tabs';
import { run } from './run';

run('expo export --platform web --output-dir dist');

// A page for each tab, so that a reload works on a server with no rewrite rules.
for (const { href } of Object.values(TABS)) {
  if (href !== '/') cpSync('dist/index.html', `dist${href}/index.html`);
}
