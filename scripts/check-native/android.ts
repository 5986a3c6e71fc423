import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { test } from 'node:test';
import { XMLParser } from 'fast-xml-parser';
import { MODULE, readText, type Projects } from './projects';
import { readSources } from './sources';

interface Component {
  name: string;
  exported: string;
  permission?: string;
  foregroundServiceType?: string;
  'intent-filter'?: { action: { name: string }[] };
}

interface Manifest {
  'uses-permission'?: { name: string; node?: string }[];
  application: { allowBackup?: string; service: Component[]; receiver: Component[] };
}

interface Project {
  sourceDir: string;
  modules: { classifier: string }[];
  packages: string[];
}

const PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'ACTIVITY_RECOGNITION',
  'BLUETOOTH',
  'BLUETOOTH_CONNECT',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'WAKE_LOCK',
  'com.google.android.gms.permission.ACTIVITY_RECOGNITION',
];

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (tag) => ['uses-permission', 'service', 'receiver', 'action'].includes(tag),
});

const parseManifest = (xml: string) => (parser.parse(xml) as { manifest: Partial<Manifest> }).manifest;
const actionsOf = (component?: Component) =>
  component?.['intent-filter']?.action.map(({ name }) => name.split('.').at(-1));

export function checkAndroid({ read, linked }: Projects) {
  const appXml = read('android/app/src/main/AndroidManifest.xml');
  const app = parseManifest(appXml);
  const libraries = linked<{ projects: Project[] }>('android');
  const ours = parseManifest(readText(`${MODULE}/android/src/main/AndroidManifest.xml`)).application;
  const components = [...(ours?.service ?? []), ...(ours?.receiver ?? [])];
  const component = (name: string) => components.find((each) => each.name === name);

  void test('Android: the app and its Expo modules ask for exactly the listed permissions', () => {
    const files = libraries.flatMap(({ projects }) =>
      projects.map((p) => `${p.sourceDir}/src/main/AndroidManifest.xml`),
    );
    const manifests = [app, ...files.filter(existsSync).map((file) => parseManifest(readText(file)))];
    const declared = manifests.flatMap((manifest) => manifest['uses-permission'] ?? []);
    const asked = new Set(declared.map(({ name }) => name));
    for (const { name, node } of declared) if (node === 'remove') asked.delete(name);
    assert.deepEqual([...asked].map((name) => name.replace(/^android\.permission\./, '')).sort(), PERMISSIONS);
  });

  void test('Android: backups are off, and the maps key arrives', () => {
    assert.equal(app.application?.allowBackup, 'false');
    assert.match(appXml, /com\.google\.android\.geo\.API_KEY" android:value="maps-key"/);
  });

  void test('Android: the module is linked, and each component that it declares has a class', () => {
    const project = libraries.find(({ packageName }) => packageName === 'drive-sensing')?.projects[0];
    assert.equal(project?.modules[0]?.classifier, 'app.drivingtracker.sensing.DriveSensingModule');
    assert.deepEqual(project.packages, ['app.drivingtracker.sensing.DriveSensingPackage']);
    assert.equal(component('.SensingService')?.foregroundServiceType, 'location');
    assert.deepEqual(actionsOf(component('.SystemReceiver')), ['BOOT_COMPLETED', 'MY_PACKAGE_REPLACED', 'TIME_SET']);
    const kotlin = readSources('.kt')
      .map(({ text }) => text)
      .join('\n');
    for (const { name } of components) assert.ok(kotlin.includes(`class ${name.slice(1)} `), name);
  });

  void test('Android: only the tile and the car receiver are exported, and only the system can use them', () => {
    const exported = components.filter(({ exported }) => exported !== 'false').map(({ name }) => name);
    assert.deepEqual(exported, ['.TripTile', '.CarReceiver']);
    assert.equal(component('.TripTile')?.permission, 'android.permission.BIND_QUICK_SETTINGS_TILE');
    assert.deepEqual(actionsOf(component('.TripTile')), ['QS_TILE']);
    assert.deepEqual(actionsOf(component('.CarReceiver')), ['ACL_CONNECTED', 'ACL_DISCONNECTED']);
  });
}
