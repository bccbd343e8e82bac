const { palettes } = require('./src/theme/palettes');

const tokenColors = Object.fromEntries(
  Object.keys(palettes.light).map((token) => [token, `var(--${token})`])
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.{ts,tsx}', '!./src/**/*.test.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  theme: { extend: { colors: tokenColors } },
};
