import { checkBundle } from '../../../scripts/checkNative/bundleCheck';

describe('checkBundle', () => {
  it('accepts a dev directory inside a package', () => {
    expect(checkBundle(['/index.ts', '/node_modules/library/dev/log.js'], 'index.ts')).toEqual([]);
  });

  it.each(['dev/push-fake.ts', 'test/tip-fake.ts'])('reports %s', (path) => {
    expect(checkBundle(['/index.ts', `/${path}`], 'index.ts')).toEqual([
      `The bundle contains ${path}`,
    ]);
  });

  it('reports sources in another path format', () => {
    expect(checkBundle(['/home/lento/index.ts'], 'index.ts')).toEqual([
      'The source map does not list the entry index.ts',
    ]);
  });
});
