const {execFileSync} = require('node:child_process');
const path = require('node:path');

const ROOT_DIRECTORY = path.join(__dirname, '../..');

/** Compiles global.css for a phone, once per Jest run. */
module.exports = function compileStyles() {
  const outputPath = path.join(ROOT_DIRECTORY, 'out/native-styles.css');
  execFileSync(
    process.execPath,
    [
      require.resolve('tailwindcss/lib/cli.js'),
      '--input',
      'global.css',
      '--output',
      outputPath,
    ],
    {
      cwd: ROOT_DIRECTORY,
      env: {...process.env, NATIVEWIND_OS: 'ios'},
      stdio: 'pipe',
    },
  );
  process.env.NATIVE_STYLES_PATH = outputPath;
};
