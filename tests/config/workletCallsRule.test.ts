import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { Linter } from 'eslint';
import typescriptEslint from 'typescript-eslint';
import { expect, it, onTestFinished } from 'vitest';

import { workletCallsRule } from '@/config/workletCallsRule';

/** Lints `code` as the only file of a TypeScript project. */
function listMessageIds(code: string) {
  const directory = mkdtempSync(path.join(tmpdir(), 'worklet-calls-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const filePath = path.join(directory, 'sample.ts');
  writeFileSync(filePath, code);
  writeFileSync(path.join(directory, 'tsconfig.json'), '{ "compilerOptions": { "lib": ["es5"] } }');
  const config = {
    files: ['*.ts'],
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { project: 'tsconfig.json', tsconfigRootDir: directory },
    },
    plugins: { pindown: { rules: { 'worklet-calls': workletCallsRule } } },
    rules: { 'pindown/worklet-calls': 'error' },
  };
  const messages = new Linter({ cwd: directory }).verify(code, config, filePath);
  return messages.map(({ messageId }) => messageId);
}

it.each([
  [
    'an ordinary function',
    'function getOne() { return 1; } function getValue() { "worklet"; return getOne(); }',
    'notWorklet',
  ],
  [
    'a worklet that is declared later',
    'function getValue() { "worklet"; return getOne(); } function getOne() { "worklet"; return 1; }',
    'declaredLater',
  ],
  [
    'a constant that is declared later',
    'function getValue() { "worklet"; return ONE; } const ONE = 1;',
    'declaredLater',
  ],
  [
    'a constant as a default parameter',
    'const ONE = 1; function getValue(value = ONE) { "worklet"; return value; }',
    'usedInParameter',
  ],
])('reports a worklet that uses %s', (_subject, code, expectedMessageId) => {
  expect(listMessageIds(code)).toEqual([expectedMessageId]);
});

it.each([
  ['an earlier constant', 'const ONE = 1; function getValue() { "worklet"; return ONE; }'],
  ['a later type', 'function getValue(value: Count) { "worklet"; } type Count = number;'],
  [
    'an ordinary function through scheduleOnRN',
    'function reportEnd() {} function handleEnd() { "worklet"; scheduleOnRN(reportEnd); }',
  ],
])('accepts a worklet that uses %s', (_subject, code) => {
  expect(listMessageIds(code)).toEqual([]);
});
