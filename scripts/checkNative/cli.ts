import expoPackage from 'expo/package.json';
import { runCommand } from '../../dev/runCommand';
import phonePackage from '../../package.json';
import watchPackage from '../../watch/package.json';
import { checkApp, type AppDefinition } from './checkApp';

const SHARED_MODULES = ['modules/device-clock', 'modules/device-link'];

/** Every app links the dependencies of `expo` itself, so none of those is foreign. */
function listForeignPackages(ownDependencies: Record<string, string>): string[] {
  return Object.keys({ ...phonePackage.dependencies, ...watchPackage.dependencies }).filter(
    (name) => !(name in ownDependencies) && !(name in expoPackage.dependencies),
  );
}

const APPS: AppDefinition[] = [
  {
    name: 'phone',
    directory: '.',
    moduleDirectories: [
      ...SHARED_MODULES,
      'modules/health-store',
      'modules/home-widget',
      'modules/tip-billing',
    ],
    foreignPackages: listForeignPackages(phonePackage.dependencies),
  },
  {
    name: 'watch',
    directory: 'watch',
    moduleDirectories: [
      ...SHARED_MODULES,
      'watch/modules/monitor-service',
      'watch/modules/watch-display',
      'watch/modules/watch-permissions',
      'watch/modules/watch-surfaces',
    ],
    foreignPackages: listForeignPackages(watchPackage.dependencies),
  },
];

async function checkApps(): Promise<void> {
  for (const app of APPS) {
    console.log(`Prebuilding and exporting the ${app.name} app`);
    for (const [checkName, problems] of Object.entries(await checkApp(app))) {
      console.log(`  ${problems.length === 0 ? 'PASS' : 'FAIL'} ${checkName}`);
      problems.forEach((problem) => console.log(`       ${problem}`));
      if (problems.length > 0) process.exitCode = 1;
    }
  }
}

void runCommand('check:native', checkApps);
