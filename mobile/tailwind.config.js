const palettes = require('./src/lib/theme/palettes.json');

/** Each colour class reads the variable that `ThemeScope` sets for the active theme. */
const tokenColors = Object.fromEntries(
  Object.keys(palettes.dark).map((token) => [token, `rgb(var(--color-${token}) / <alpha-value>)`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Android needs one font family per weight, so `font-bold` selects a family instead of a weight.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { transparent: 'transparent', ...tokenColors },
    extend: {
      fontFamily: {
        regular: ['Nunito_400Regular'],
        bold: ['Nunito_700Bold'],
        extrabold: ['Nunito_800ExtraBold'],
        heading: ['Fraunces_600SemiBold'],
      },
      fontSize: {
        label: '12px',
        secondary: '14px',
        body: '16px',
        heading: '21px',
        title: '28px',
        display: '44px',
      },
      // Separate from the sizes: a line height clips Urdu, and misaligns text inputs on iOS.
      lineHeight: {
        label: '16px',
        secondary: '20px',
        body: '22px',
        heading: '28px',
        title: '36px',
        display: '54px',
      },
      letterSpacing: { label: '1.4px', code: '3px' },
      borderRadius: { control: '12px', card: '18px', sheet: '26px' },
      spacing: { gutter: '20px', touch: '44px', control: '52px' },
    },
  },
};
