const path = require('node:path');

const { LIGHT_COLORS } = require('./src/lib/colors');

module.exports = {
  presets: [require('nativewind/preset')],
  content: ['app', 'src'].map((directory) => path.join(__dirname, directory, '**/*.{ts,tsx}')),
  darkMode: 'class',
  theme: {
    // ThemeProvider sets one variable per token for the current appearance.
    colors: Object.fromEntries(
      Object.keys(LIGHT_COLORS).map((token) => [token, `var(--${token})`]),
    ),
  },
};
