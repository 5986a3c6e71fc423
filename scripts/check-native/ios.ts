import assert from 'node:assert/strict';
import { test } from 'node:test';
import english from '../../plugins/locales/en.json';
import japanese from '../../plugins/locales/ja.json';
import type { Projects } from './projects';

const APP = 'ios/DrivingTracker';

export function checkIos({ read, linked }: Projects) {
  const plist = read(`${APP}/Info.plist`).replace(/>\s+</g, '><');

  void test('iOS: every purpose string is ours, in both languages', () => {
    // The development launcher's own string is taken out of release builds.
    const keys = plist.match(/NS(?!LocalNetwork)\w+UsageDescription/g) ?? [];
    assert.deepEqual([...keys].sort(), Object.keys(english.ios).sort());
    assert.deepEqual(Object.keys(japanese.ios), Object.keys(english.ios));
    for (const [key, text] of Object.entries(english.ios)) {
      assert.ok(plist.includes(`<key>${key}</key><string>${text}</string>`), key);
    }
    const translations = read(`${APP}/Supporting/ja.lproj/InfoPlist.strings`);
    for (const [key, text] of Object.entries(japanese.ios)) assert.ok(translations.includes(text), key);
  });

  void test('iOS: location is the only background mode, and there is no push entitlement', () => {
    assert.match(plist, /<key>UIBackgroundModes<\/key><array><string>location<\/string><\/array>/);
    assert.doesNotMatch(read(`${APP}/DrivingTracker.entitlements`), /aps-environment/);
  });

  void test('iOS: JavaScript starts at launch, without waiting for a scene', () => {
    assert.match(plist, /EXExpoAppSceneDelegate/);
    assert.match(read(`${APP}/AppDelegate.swift`), /didFinishLaunchingWithOptions[^}]+initializeReactHost\(/);
  });

  void test('iOS: the widget target is embedded, and shares its intents with the app', () => {
    const project = read('ios/DrivingTracker.xcodeproj/project.pbxproj');
    assert.match(plist, /<key>NSSupportsLiveActivities<\/key><true\/>/);
    assert.match(read('targets/trip/Info.plist'), /com\.apple\.widgetkit-extension/);
    assert.match(project, /TripControls\.appex in Embed Foundation Extensions/);
    assert.match(project, /_shared\/TripIntents\.swift/);
  });

  void test('iOS: the module and its launch hook are linked', () => {
    type Linked = { modules: { class: string }[]; appDelegateSubscribers: string[] };
    const ours = linked<Linked>('apple').find(({ packageName }) => packageName === 'drive-sensing');
    assert.equal(ours?.modules[0]?.class, 'DriveSensingModule');
    assert.deepEqual(ours.appDelegateSubscribers, ['DriveSensingLaunch']);
  });
}
