import { formatTagValueWithUnit } from '../../../src/app/formatting';
import { buildTag } from '../../fakes/builders';

describe('formatTagValueWithUnit', () => {
  test('uses the tag’s decimals and unit', () => {
    expect(formatTagValueWithUnit(buildTag({ options: { decimals: 1 } }), 0)).toBe('0.0 bar');
  });

  test('calls a run command that is false Stopped', () => {
    expect(formatTagValueWithUnit(buildTag({ kind: 'runCommand' }), false)).toBe('Stopped');
  });

  test('prefers the tag’s own state label', () => {
    expect(formatTagValueWithUnit(buildTag({ options: { trueLabel: 'Open' } }), true)).toBe('Open');
  });
});
