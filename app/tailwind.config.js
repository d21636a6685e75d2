const { layout, palettes, radii } = require('./src/lib/theme');

const toChannels = (hex) =>
  hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16))
    .join(' ');
const toVariables = (palette) =>
  Object.fromEntries(Object.entries(palette).map(([name, hex]) => [`--${name}`, toChannels(hex)]));

module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        Object.keys(palettes.light).map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
      ),
    },
    extend: {
      borderRadius: Object.fromEntries(
        Object.entries(radii).map(([name, radius]) => [name, `${radius}px`]),
      ),
      maxWidth: { column: `${layout.columnWidth}px` },
      minHeight: { row: `${layout.rowHeight}px` },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': toVariables(palettes.light),
        '@media (prefers-color-scheme: dark)': { ':root': toVariables(palettes.dark) },
      }),
  ],
};
