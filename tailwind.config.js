const plugin = require('tailwindcss/plugin');

const { colorsByScheme, fontFamilies } = require('./lib/theme/tokens');

function toKebabCase(name) {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

function toRgbChannels(hexColor) {
  const channels = hexColor.match(/\w\w/g).map((channel) => parseInt(channel, 16));
  return channels.join(' ');
}

function mapTokens(tokens, createEntry) {
  return Object.fromEntries(
    Object.entries(tokens).map(([name, value]) => createEntry(toKebabCase(name), value)),
  );
}

function createColorVariables(colors) {
  return mapTokens(colors, (name, hexColor) => [`--color-${name}`, toRgbChannels(hexColor)]);
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  corePlugins: { fontWeight: false },
  theme: {
    extend: {
      colors: mapTokens(colorsByScheme.light, (name) => [
        name,
        `rgb(var(--color-${name}) / <alpha-value>)`,
      ]),
      fontFamily: mapTokens(fontFamilies, (name, family) => [name, family]),
      fontSize: {
        xs: ['12px', '16px'],
        sm: ['13px', '18px'],
        base: ['15px', '21px'],
        lg: ['17px', '23px'],
        xl: ['20px', '26px'],
      },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': createColorVariables(colorsByScheme.light),
        '@media (prefers-color-scheme: dark)': {
          ':root': createColorVariables(colorsByScheme.dark),
        },
      }),
    ),
  ],
};
