import { checkDeclaration } from '../../../scripts/checkNative/declarationCheck';

const TYPESCRIPT = `
type SensorEvents = { onReading: (bpm: number) => void; onStop: () => void };
export declare class SensorModule extends NativeModule<SensorEvents> {
  isWorn(): boolean;
  listReadings(): Promise<number[]>;
}
export const loadSensorModule = () => requireNativeModule<SensorModule>('Sensor');`;

const KOTLIN = `
private const val STOP_EVENT = "onStop"
class SensorModule : Module() {
  override fun definition() = ModuleDefinition {
    Name("Sensor")
    Events("onReading", STOP_EVENT)
    Function("isWorn") { true }
    AsyncFunction<List<Int>>("listReadings") { readings }
  }
}`;

function findProblems({ typescript = TYPESCRIPT, kotlin = KOTLIN }) {
  return checkDeclaration({ path: 'index.ts', text: typescript }, [
    { path: 'Sensor.kt', text: kotlin },
  ]);
}

describe('checkDeclaration', () => {
  it('accepts equal names', () => {
    expect(findProblems({})).toEqual([]);
  });

  it.each([
    ['module "Sensor"', 'Name("Sensor")', 'Name("Sensors")'],
    ['event "onStop"', ', STOP_EVENT', ''],
    ['function "isWorn"', 'Function("isWorn")', '// Function("isWorn")'],
    ['async function "listReadings"', 'AsyncFunction', 'Function'],
  ])('reports that Kotlin lacks %s', (expectedMember, code, replacement) => {
    expect(findProblems({ kotlin: KOTLIN.replace(code, replacement) })).toContain(
      `index.ts declares ${expectedMember}, which Kotlin does not define`,
    );
  });

  it.each([
    ['function "isWorn"', 'isWorn(): boolean;'],
    ['event "onStop"', 'onStop: () => void'],
  ])('reports that TypeScript lacks %s', (expectedMember, code) => {
    expect(findProblems({ typescript: TYPESCRIPT.replace(code, '') })).toEqual([
      `index.ts does not declare ${expectedMember}, which Kotlin defines`,
    ]);
  });

  it('reports a Coroutine body that matches two overloads', () => {
    const kotlin = KOTLIN.replace('{ readings }', 'Coroutine { readings }');

    expect(findProblems({ kotlin })).toEqual([
      'Sensor.kt has a Coroutine without parameters; use SuspendBody<ReturnType>',
    ]);
  });
});
