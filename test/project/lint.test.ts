import { spawnSync } from 'node:child_process';

const CODE = `export const uses = [
document.title,
Buffer.alloc(1),
new Intl.PluralRules(),
new Intl.NumberFormat(),
window.name,
globalThis.localStorage,
setTimeout,
];
`;

function rejectedLines(path) {
  const { stdout } = spawnSync(`npx eslint --format json --stdin --stdin-filename ${path}`, {
    shell: true,
    input: CODE,
  });
  return JSON.parse(stdout)[0].messages.map(({ line }) => line);
}

test('lint rejects what a phone lacks, outside web-only files', () => {
  expect(rejectedLines('lib/sample.ts')).toEqual([2, 3, 4, 5, 6, 7]);
  expect(rejectedLines('device/sample.web.ts')).toEqual([]);
});
