import { difference } from 'd3-array';

interface Linkage {
  /** The directory of each linked package or local module, relative to the repository. */
  linkedDirectories: string[];
  expectedModuleDirectories: string[];
  /** The npm packages that only the other app depends on. */
  foreignPackages: string[];
}

/** Verifies that an app links exactly its own local modules, and no package of the other app. */
export function checkAutolinking({
  linkedDirectories,
  expectedModuleDirectories,
  foreignPackages,
}: Linkage): string[] {
  const localDirectories = linkedDirectories.filter((path) => !path.includes('node_modules/'));
  const unexpectedNames = [
    ...difference(localDirectories, expectedModuleDirectories),
    ...foreignPackages.filter((name) =>
      linkedDirectories.some((path) => path.endsWith(`node_modules/${name}`)),
    ),
  ];
  const missingNames = [...difference(expectedModuleDirectories, localDirectories)];

  return [
    ...missingNames.map((name) => `${name} is not linked`),
    ...unexpectedNames.map((name) => `${name} is linked but does not belong to this app`),
  ];
}
