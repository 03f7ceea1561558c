import { checkAutolinking } from '../../../scripts/checkNative/autolinkingCheck';

function findProblems(linkedDirectories: string[]) {
  return checkAutolinking({
    linkedDirectories,
    expectedModuleDirectories: ['modules/device-link'],
    foreignPackages: ['expo-audio'],
  });
}

describe('checkAutolinking', () => {
  it('accepts the modules and packages of the app', () => {
    expect(findProblems(['modules/device-link', 'node_modules/expo-font'])).toEqual([]);
  });

  it('reports a module that is not linked', () => {
    expect(findProblems([])).toEqual(['modules/device-link is not linked']);
  });

  it.each([
    ['modules/tip-billing', 'modules/tip-billing'],
    ['node_modules/expo-audio', 'expo-audio'],
  ])('reports %s of the other app', (directory, expectedName) => {
    expect(findProblems(['modules/device-link', directory])).toEqual([
      `${expectedName} is linked but does not belong to this app`,
    ]);
  });
});
