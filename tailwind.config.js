const { LIGHT_COLORS } = require('./constants/theme');

const colorTokens = Object.keys(LIGHT_COLORS);

/** @type {import('tailwindcss').Config} */
module.exports = {
  darkMode: 'class',
  content: { relative: true, files: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'] },
  // Components build these class names from a ColorToken prop.
  safelist: colorTokens.flatMap((token) => [`text-${token}`, `bg-${token}`]),
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(colorTokens.map((token) => [token, `var(--color-${token})`])),
    },
  },
};
