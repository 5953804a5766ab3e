const { execFileSync } = require('node:child_process');

const { cssToReactNativeRuntime } = require('react-native-css-interop/css-to-rn');

/** Compiles the Tailwind classes once a run, as Metro does for a device, for `loadStyles.ts`. */
module.exports = function compileStyles({ rootDir }) {
  const css = execFileSync('npx', ['tailwindcss', '--input', 'global.css'], {
    cwd: rootDir,
    env: { ...process.env, NATIVEWIND_OS: 'ios' },
    stdio: 'pipe',
  });
  process.env.COMPILED_STYLES = JSON.stringify(cssToReactNativeRuntime(css, { inlineRem: 16 }));
};
