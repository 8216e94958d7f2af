const { expo } = require('../app.json');

const { name, slug, scheme, orientation, userInterfaceStyle, backgroundColor } = expo;

module.exports = {
  name,
  slug,
  scheme,
  orientation,
  userInterfaceStyle,
  backgroundColor,
  platforms: [...expo.platforms, 'web'],
};
