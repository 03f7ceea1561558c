import { checkClasses } from '../../../scripts/checkNative/classCheck';

function createKotlinFile(body: string) {
  return { path: 'Source.kt', text: `package app.lento.watchtile\n\n${body}\n` };
}

function createManifest(component: string) {
  return {
    path: 'modules/watch-tile/android/src/main/AndroidManifest.xml',
    text: `<manifest><application>${component}</application></manifest>`,
  };
}

const TILE_CLASS = createKotlinFile('internal class Tile : Service()\n/*\nclass Missing\n*/');

describe('checkClasses', () => {
  it.each([
    createManifest('<service android:name="app.lento.watchtile.Tile" />'),
    createManifest('<service android:name=".Tile" />'),
    createManifest('<service android:name="com.example.Service" tools:node="remove" />'),
    createKotlinFile('val tileClass = Tile::class.java'),
    createKotlinFile('import android.os.Vibrator\nval vibratorClass = Vibrator::class.java'),
  ])('accepts $text', async (file) => {
    expect(await checkClasses([TILE_CLASS, file], [])).toEqual([]);
  });

  it.each([
    createManifest('<service android:name="app.lento.watchtile.Missing" />'),
    createManifest('<receiver android:name=".Missing" />'),
    createManifest('<activity-alias android:name=".Alias" android:targetActivity=".Missing" />'),
    createKotlinFile('import app.lento.watchtile.Missing'),
    createKotlinFile('val missingClass = Missing::class.java'),
  ])('reports $text', async (file) => {
    expect(await checkClasses([TILE_CLASS, file], [])).toEqual([
      `${file.path} names app.lento.watchtile.Missing, which no Kotlin file of the app declares`,
    ]);
  });

  it('reports a module class that autolinking names', async () => {
    expect(await checkClasses([TILE_CLASS], ['app.lento.tile.Tile'])).toEqual([
      'expo-module.config.json names app.lento.tile.Tile, which no Kotlin file of the app declares',
    ]);
  });
});
