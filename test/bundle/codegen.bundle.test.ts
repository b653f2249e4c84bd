import {readdirSync, rmSync} from 'node:fs';
import path from 'node:path';
import {BUILD_TIMEOUT_MS, OUTPUT_DIRECTORY, runReactNativeCli} from './tools';

const CODEGEN_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'codegen');

let nativeDependencies;

beforeAll(async () => {
  const config = JSON.parse(await runReactNativeCli(['config']));
  nativeDependencies = Object.values(config.dependencies);
  rmSync(CODEGEN_DIRECTORY, {recursive: true, force: true});
  await runReactNativeCli(['codegen', `--outputPath=${CODEGEN_DIRECTORY}`]);
}, BUILD_TIMEOUT_MS);

test.each(['android', 'ios'])(
  'codegen generates the %s interface of every linked library',
  platform => {
    const generatedPaths = readdirSync(CODEGEN_DIRECTORY, {
      recursive: true,
    }).filter(generatedPath => generatedPath.includes(`${platform}/`));
    const specNames = nativeDependencies
      .filter(dependency => dependency.platforms[platform])
      .flatMap(({root}) => require(`${root}/package.json`).codegenConfig ?? [])
      .filter(codegenConfig => !codegenConfig.includesGeneratedCode)
      .map(codegenConfig => codegenConfig.name);

    expect(specNames).not.toHaveLength(0);
    expect(
      specNames.filter(
        name =>
          !generatedPaths.some(generatedPath => generatedPath.includes(name)),
      ),
    ).toEqual([]);
  },
);
