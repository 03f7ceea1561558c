import { checkManifests } from '../../../scripts/checkNative/manifestCheck';
import { parseTopLevelElements } from '../../../scripts/checkNative/xml';

const INTERNET = '<uses-permission android:name="INTERNET" />';
const NO_INTERNET = '<uses-permission android:name="INTERNET" tools:node="remove" />';
const TILE = `
  <application>
    <service android:name="Tile" android:exported="true">
      <intent-filter><action android:name="BIND_TILE" /></intent-filter>
    </service>
  </application>`;

function parseManifests(bodies: string[]) {
  return parseTopLevelElements(bodies.map((body) => ({ text: `<manifest>${body}</manifest>` })));
}

async function findProblems(expected: string, { app = [''], modules = [''] }) {
  return checkManifests({
    expected: await parseManifests([expected]),
    app: await parseManifests(app),
    modules: await parseManifests(modules),
  });
}

describe('checkManifests', () => {
  it.each([
    ['an entry in the manifest of a module', TILE, { app: ['<application />'], modules: [TILE] }],
    ['a removal in the release manifest', NO_INTERNET, { app: [INTERNET, NO_INTERNET] }],
  ])('accepts %s', async (_, expected, manifests) => {
    expect(await findProblems(expected, manifests)).toEqual([]);
  });

  it.each([
    ['element', '<application />', '<application> <service Tile> is missing'],
    [
      'attribute value',
      TILE.replace('true', 'false'),
      '<application> <service Tile> lacks android:exported="true"',
    ],
    [
      'intent action',
      TILE.replace('BIND_TILE', 'BIND_TILES'),
      '<application> <service Tile> <intent-filter> <action BIND_TILE> is missing',
    ],
  ])('reports a missing %s', async (_, manifest, expectedProblem) => {
    expect(await findProblems(TILE, { modules: [manifest] })).toEqual([expectedProblem]);
  });

  it.each([
    ['only absent', {}],
    ['removed only by a module', { modules: [NO_INTERNET] }],
  ])('reports a forbidden entry that is %s', async (_, manifests) => {
    expect(await findProblems(NO_INTERNET, manifests)).toEqual([
      '<uses-permission INTERNET> is not removed with tools:node="remove"',
    ]);
  });

  it('reports a required entry that the app removes', async () => {
    expect(await findProblems(INTERNET, { app: [NO_INTERNET], modules: [INTERNET] })).toEqual([
      '<uses-permission INTERNET> is missing',
    ]);
  });

  it('reports a permission that is not listed', async () => {
    expect(await findProblems('', { modules: [INTERNET] })).toEqual([
      '<uses-permission INTERNET> is not expected',
    ]);
  });
});
