const { MAX_CONTENT_WIDTH } = require('./constants/layout');
const { colours, fontFamilies } = require('./constants/theme');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./{app,components,dev/browser}/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  // The app is light only, so the system's colour scheme must not select styles.
  darkMode: 'class',
  theme: {
    // Each weight is its own font family: `font-semibold` selects a family, not a weight.
    fontWeight: {},
    extend: {
      colors: colours,
      fontFamily: fontFamilies,
      borderRadius: { control: '8px', card: '12px', sheet: '16px' },
      maxWidth: { dialog: '400px', content: `${MAX_CONTENT_WIDTH}px` },
    },
  },
};
