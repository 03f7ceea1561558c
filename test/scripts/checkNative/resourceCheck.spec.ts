import { checkResources } from '../../../scripts/checkNative/resourceCheck';

const RESOURCE_FILES = [
  { path: 'main/res/drawable-xxxhdpi/mark.png', text: '' },
  { path: 'main/res/layout/widget.xml', text: '<TextView android:id="@+id/bpm" />' },
  {
    path: 'main/res/values/strings.xml',
    text: '<resources><string name="title">Lento</string><string-array name="roles" /></resources>',
  },
];

describe('checkResources', () => {
  it.each([
    ['Widget.kt', 'listOf(R.drawable.mark, R.layout.widget, R.id.bpm, R.string.title)'],
    ['Widget.kt', 'android.R.drawable.ic_delete'],
    ['keep.xml', '<resources tools:keep="@array/roles" android:theme="@android:style/Theme" />'],
  ])('accepts in %s: %s', async (path, text) => {
    expect(await checkResources([...RESOURCE_FILES, { path, text }])).toEqual([]);
  });

  it.each([
    ['Widget.kt', 'R.id.time', '@id/time'],
    ['Widget.kt', 'R.drawable.title', '@drawable/title'],
    ['AndroidManifest.xml', '<meta-data android:resource="@xml/info" />', '@xml/info'],
  ])('reports in %s: %s', async (path, text, expectedResource) => {
    expect(await checkResources([...RESOURCE_FILES, { path, text }])).toEqual([
      `${path} names ${expectedResource}, which its project does not define`,
    ]);
  });
});
