import { existsSync, readFileSync } from 'node:fs';
import { expect, it } from 'vitest';

const fromRoot = (path) => new URL(`../../../${path}`, import.meta.url);

function lacksItsTest(rule) {
  const testFiles = rule.match(/[\w/-]+\.(test|spec)\.tsx?/g) ?? [];
  return testFiles.length === 0 || testFiles.some((file) => !existsSync(fromRoot(file)));
}

it('names a test file that exists for every business rule', () => {
  const rules = readFileSync(fromRoot('docs/business-rules.md'), 'utf8').match(/^\| [A-Z]+\d+ .*/gm);

  expect(rules).not.toBeNull();
  expect(rules.filter(lacksItsTest)).toEqual([]);
});
