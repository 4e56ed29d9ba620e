import { Platform } from 'react-native';

import type { Result } from './runChecks';

export function summaryOf(results: Result[]): string {
  return `${results.filter(({ passed }) => passed).length} of ${results.length} checks passed`;
}

export function lineOf({ name, passed, ms, detail }: Result): string {
  return `${passed ? '✓' : '✗'} ${name} (${ms} ms) ${detail}`.trim();
}

export function reportOf(results: Result[]): string {
  const model = Platform.OS === 'android' ? Platform.constants.Model : '';
  const phone = `${Platform.OS} ${Platform.Version} ${model}`.trim();
  return [`${summaryOf(results)} on ${phone}`, ...results.map(lineOf)].join('\n');
}
