// Checks the native projects as far as is possible without Xcode or Android's SDK. Nothing is compiled.
import { after } from 'node:test';
import { checkAndroid } from './check-native/android';
import { checkIos } from './check-native/ios';
import { generateProjects } from './check-native/projects';
import { checkSources } from './check-native/sources';

const projects = generateProjects();
after(projects.remove);

checkIos(projects);
checkAndroid(projects);
checkSources();
