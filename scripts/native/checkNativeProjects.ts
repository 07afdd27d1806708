import { readFileSync, rmSync } from 'node:fs';
import { dependencies, version } from '../../package.json';
import { CommandError, runCommand } from '../runCommand';
import { findAutolinkingErrors, type AutolinkingConfig } from './autolinking';
import { listFiles } from './listFiles';
import { findSyntaxErrors } from './nativeSyntax';
import { runReactNativeCli } from './runProcess';
import { findMissingKotlinMethods, findMissingObjectiveCMethods } from './specMethods';
import { findXcodeProjectErrors } from './xcodeProject';

const CODEGEN_DIRECTORY = 'build/codegen';

const BILLING_MODULES = [
  {
    specPattern: /WingclockSpecs\/WingclockSpecs\.h$/,
    modulePath: 'ios/Wingclock/Billing/StoreBillingModule.mm',
    findMissingMethods: findMissingObjectiveCMethods,
  },
  {
    specPattern: /NativeStoreBillingSpec\.java$/,
    modulePath: 'android/app/src/main/java/app/wingclock/billing/StoreBillingModule.kt',
    findMissingMethods: findMissingKotlinMethods,
  },
];

const VERSION_DECLARATIONS = [
  { path: 'ios/Wingclock.xcodeproj/project.pbxproj', pattern: /(?<=MARKETING_VERSION = )[^;]+/g },
  { path: 'android/app/build.gradle', pattern: /(?<=versionName ")[^"]+/g },
];

function checkAutolinking(): string[] {
  const config: AutolinkingConfig = JSON.parse(runReactNativeCli(['config']));
  return findAutolinkingErrors(Object.keys(dependencies), config);
}

function checkCodegen(): string[] {
  rmSync(CODEGEN_DIRECTORY, { recursive: true, force: true });
  runReactNativeCli(['codegen', '--platform=all', `--outputPath=${CODEGEN_DIRECTORY}`]);

  return BILLING_MODULES.flatMap(({ specPattern, modulePath, findMissingMethods }) => {
    const [specPath] = listFiles(CODEGEN_DIRECTORY, specPattern);
    if (!specPath) {
      return [`Codegen generated no spec for ${modulePath}`];
    }
    const missingMethods = findMissingMethods(
      readFileSync(specPath, 'utf8'),
      readFileSync(modulePath, 'utf8'),
    );
    return missingMethods.map((method) => `${modulePath} does not implement ${method}`);
  });
}

function checkSyntax(): string[] {
  const sourcePaths = [...listFiles('ios/Wingclock', /\.swift$/), ...listFiles('android/app/src', /\.kt$/)];
  return sourcePaths.flatMap((path) => findSyntaxErrors(path, readFileSync(path, 'utf8')));
}

function checkVersions(): string[] {
  return VERSION_DECLARATIONS.flatMap(({ path, pattern }) => {
    const isCurrent = readFileSync(path, 'utf8')
      .match(pattern)
      ?.every((declaredVersion) => declaredVersion === version);
    return isCurrent ? [] : [`${path} does not declare version ${version} of package.json`];
  });
}

const CHECKS_BY_TITLE: Record<string, () => string[]> = {
  Autolinking: checkAutolinking,
  Codegen: checkCodegen,
  'Swift and Kotlin syntax': checkSyntax,
  'Xcode project': () => findXcodeProjectErrors('.'),
  Versions: checkVersions,
};

void runCommand({ script: 'native:check' }, () => {
  const errors: string[] = [];
  for (const [title, runCheck] of Object.entries(CHECKS_BY_TITLE)) {
    const checkErrors = runCheck();
    console.log(`${title}: ${checkErrors.length === 0 ? 'passed' : 'failed'}`);
    errors.push(...checkErrors);
  }
  if (errors.length > 0) {
    throw new CommandError(errors.join('\n'));
  }
});
