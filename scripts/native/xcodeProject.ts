import { existsSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { project, type ProjectObject } from 'xcode';
import { CommandError } from '../runCommand';
import { listFiles } from './listFiles';

const BUILD_INPUT_PATTERN = /\.(swift|mm?|storyboard|xcassets|xcprivacy)$/;

interface FileReference {
  path: string;
  isInBuildPhase: boolean;
}

/** Lists the files of the app's group. The other groups hold build products and the output of `pod install`. */
function readFileReferences(iosDirectory: string): FileReference[] {
  const xcodeProject = project(join(iosDirectory, 'Wingclock.xcodeproj/project.pbxproj')).parseSync();
  const sections = Object.values(xcodeProject.hash.project.objects);
  const objectsById = new Map(sections.flatMap((section) => Object.entries(section)));

  function getObject(objectId: string): ProjectObject {
    const object = objectsById.get(objectId);
    if (!object) {
      throw new CommandError(`project.pbxproj references the undefined object ${objectId}`);
    }
    return object;
  }

  const buildPhaseEntries = [...objectsById.values()].flatMap((object) => object.files ?? []);
  const builtFileIds = new Set(buildPhaseEntries.map(({ value }) => getObject(value).fileRef));

  function listGroupFiles(group: ProjectObject, directory: string): FileReference[] {
    return (group.children ?? []).flatMap(({ value: childId }) => {
      const child = getObject(childId);
      const path = join(directory, (child.path ?? '').replaceAll('"', ''));
      return child.children
        ? listGroupFiles(child, path)
        : [{ path, isInBuildPhase: builtFileIds.has(childId) }];
    });
  }

  return listGroupFiles(xcodeProject.pbxGroupByName('Wingclock'), iosDirectory);
}

export function findXcodeProjectErrors(rootDirectory: string): string[] {
  const appDirectory = join(rootDirectory, 'ios/Wingclock');
  const references = readFileReferences(join(rootDirectory, 'ios'));
  const builtPaths = references.filter(({ isInBuildPhase }) => isInBuildPhase).map(({ path }) => path);
  const fontPaths = listFiles(join(rootDirectory, 'assets/fonts'), /\.ttf$/);
  const infoPlistText = readFileSync(join(appDirectory, 'Info.plist'), 'utf8');

  return [
    ...references
      .filter(({ path }) => !existsSync(path))
      .map(({ path }) => `${path} is in the Xcode project but does not exist`),
    ...[...listFiles(appDirectory, BUILD_INPUT_PATTERN), ...fontPaths]
      .filter((path) => !builtPaths.includes(path))
      .map((path) => `${path} is in no build phase of the Xcode project`),
    ...fontPaths
      .filter((path) => !infoPlistText.includes(`<string>${basename(path)}</string>`))
      .map((path) => `${path} is not in UIAppFonts of Info.plist`),
  ];
}
