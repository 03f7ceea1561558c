const DEVELOPMENT_PATH = /^(dev|test)\//;

/** Verifies the `sources` of a bundle's source map, which are relative to the repository. */
export function checkBundle(sources: string[], entryPath: string): string[] {
  const paths = sources.map((source) => source.replaceAll('\\', '/').replace(/^\//, ''));
  // If Metro changed its path format, the search below would find nothing and pass.
  if (!paths.includes(entryPath)) return [`The source map does not list the entry ${entryPath}`];
  return paths
    .filter((path) => DEVELOPMENT_PATH.test(path))
    .map((path) => `The bundle contains ${path}`);
}
