const { mapValues } = require('es-toolkit');

const { colors } = require('./src/theme/colors');
const { radii, sizes } = require('./src/theme/dimensions');
const { fontFamilies, typeScale } = require('./src/theme/typography');

const formatPixels = (points) => `${points}px`;

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./{app,src,dev}/**/*.tsx'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors,
      borderRadius: mapValues(radii, formatPixels),
      spacing: mapValues(sizes, formatPixels),
      fontFamily: fontFamilies,
      fontSize: mapValues(typeScale, ({ fontSize, ...metrics }) => [
        formatPixels(fontSize),
        mapValues(metrics, formatPixels),
      ]),
    },
  },
};
