import { run } from './run';

run(['expo start', ...process.argv.slice(2)].join(' '));
