const palettes = require('./src/theme/colors.json');

const colors = Object.fromEntries(
  Object.keys(palettes.light).map((token) => [token, `rgb(var(--${token}) / <alpha-value>)`]),
);

function defineTextSize(fontSize, lineHeight, letterSpacing = 0) {
  return [`${fontSize}px`, { lineHeight: `${lineHeight}px`, letterSpacing: `${letterSpacing}px` }];
}

module.exports = {
  content: { relative: true, files: ['./app/**/*.js', './src/**/*.js'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  corePlugins: {
    // Each weight is a font family of its own, so `font-bold` selects a family.
    fontWeight: false,
    // React Native components bring their own resets; Preflight would override input colours.
    preflight: false,
  },
  theme: {
    colors: { transparent: 'transparent', ...colors },
    extend: {
      fontFamily: {
        light: 'Manrope-Light',
        medium: 'Manrope-Medium',
        semibold: 'Manrope-SemiBold',
        bold: 'Manrope-Bold',
      },
      fontSize: {
        display: defineTextSize(34, 39, -1.3),
        title: defineTextSize(27, 32, -0.9),
        heading: defineTextSize(20, 26, -0.5),
        subheading: defineTextSize(16, 22, -0.3),
        body: defineTextSize(15, 21),
        caption: defineTextSize(13, 18),
        overline: defineTextSize(12, 16, 1.3),
        label: defineTextSize(12, 16),
        // Without a line height, which misaligns the text of a single-line input on iOS.
        input: '15px',
      },
      borderRadius: { header: '28px', card: '24px', message: '18px', field: '14px' },
    },
  },
};
