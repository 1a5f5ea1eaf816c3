import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';

import plist from '@expo/plist';
import configPlugins from 'expo/config-plugins';

import { expoCli, ROOT } from './expoCli.ts';

const GENERATED = ['android', 'ios', 'dist', '.expo'];

export type Prebuild = Awaited<ReturnType<typeof prebuild>>;

/** Generates both native projects in a temporary copy of the app. Neither Gradle nor CocoaPods runs. */
export async function prebuild() {
  const [original, copy] = [join(ROOT, 'app'), mkdtempSync(join(tmpdir(), 'shiftreel-prebuild-'))];
  const app = join(copy, 'app');
  cpSync(original, app, { recursive: true, filter: (path) => !GENERATED.includes(relative(original, path)) });
  symlinkSync(join(ROOT, 'node_modules'), join(copy, 'node_modules'));
  await expoCli(app, 'expo', ['prebuild', '--no-install']);

  const text = (path: string) => readFileSync(join(app, path), 'utf8');
  const [android, ios] = await Promise.all([autolinked(app, 'android'), autolinked(app, 'ios')]);
  return {
    android,
    ios,
    text,
    has: (path: string) => existsSync(join(app, path)),
    plist: (path: string) => plist.parse(text(path)),
    /** The app's manifest, then those that Gradle would merge into it. */
    manifests: await manifestsIn([join(app, 'android/app'), ...android.folders]),
    remove: () => rmSync(copy, { recursive: true }),
  };
}

async function autolinked(app: string, platform: 'android' | 'ios') {
  const ask = async (command: string, name: string) =>
    JSON.parse(await expoCli(app, 'expo-modules-autolinking', [command, '--platform', name, '--json']));
  const { modules } = await ask('resolve', platform === 'ios' ? 'apple' : platform);
  const { dependencies } = await ask('react-native-config', platform);
  const projects = [
    ...modules.flatMap((module) => module.projects ?? []),
    ...Object.values(dependencies).map(({ platforms }) => platforms[platform]),
  ];
  return {
    names: [...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)],
    ownModule: modules.find(({ packageName }) => packageName === 'shiftreel-native'),
    folders: projects.map(({ sourceDir }) => sourceDir),
  };
}

async function manifestsIn(folders: string[]) {
  const paths = folders
    .flatMap((folder) =>
      ['AndroidManifest.xml', 'AndroidManifestNew.xml'].map((name) => join(folder, 'src/main', name)),
    )
    .filter(existsSync);
  const files = await Promise.all(paths.map((path) => configPlugins.XML.readXMLAsync({ path })));
  return files.map(({ manifest }) => manifest);
}
