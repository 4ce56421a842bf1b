const { colors } = require('./src/styles/colors');

module.exports = {
  content: ['./src/**/*.{ts,tsx}', './dev/{fakes,menu,playground}/**/*.tsx'],
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: {
    extend: {
      colors,
      borderRadius: { card: '16px', control: '12px' },
      fontSize: {
        title: ['28px', '34px'],
        heading: ['20px', '26px'],
        label: ['16px', '22px'],
        body: ['15px', '21px'],
        caption: ['13px', '18px'],
      },
    },
  },
};
