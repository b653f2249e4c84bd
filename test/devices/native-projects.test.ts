import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(PROJECT_DIRECTORY, relativePath), 'utf8');
}

const infoPlist = readProjectFile('ios/Lacinota/Info.plist');
const xcodeProject = readProjectFile('ios/Lacinota.xcodeproj/project.pbxproj');
const fontFileNames = readdirSync(
  path.join(PROJECT_DIRECTORY, 'src/assets/fonts'),
).filter(fileName => fileName.endsWith('.ttf'));

test.each(fontFileNames)('iOS bundles and registers %s', fileName => {
  expect(xcodeProject).toContain(`${fileName} in Resources */,`);
  expect(infoPlist).toContain(`<string>${fileName}</string>`);
});

test.each(['id', 'en'])('iOS has every permission text in %s', language => {
  const strings = readProjectFile(
    `ios/Lacinota/${language}.lproj/InfoPlist.strings`,
  );
  const keyPattern = /NS\w+UsageDescription/g;
  expect(strings.match(keyPattern)).toEqual(infoPlist.match(keyPattern));
});

test('the iOS version matches app.json', () => {
  const {version} = JSON.parse(readProjectFile('app.json'));
  expect(xcodeProject.match(/(?<=MARKETING_VERSION = ).*(?=;)/g)).toEqual([
    version,
    version,
  ]);
});

test('.env.example lists the settings that the app declares', () => {
  const declarations = readProjectFile('src/devices/native/env.d.ts');
  expect(readProjectFile('.env.example').match(/^\w+(?==)/gm)).toEqual(
    declarations.match(/(?<=export const )\w+/g),
  );
});
