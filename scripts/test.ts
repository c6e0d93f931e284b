import { run } from './run';

run('eslint . --max-warnings 0');
run('prettier --check .');
run('tsc');
run('jest');
// Hermes's compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
run(`expo export --platform ios --platform android --output-dir .expo/phone-bundles ${bytecode}`);
run('npm run build');
run('playwright test');
