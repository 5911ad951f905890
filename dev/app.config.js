const { cloneDeepWith } = require('es-toolkit');

const { expo } = require('../app.json');

/** Expo resolves asset paths from the project root, which is this directory for the preview. */
function rebaseAssetPath(value) {
  return typeof value === 'string' ? value.replace(/^\.\/assets\//, '../assets/') : undefined;
}

module.exports = {
  ...cloneDeepWith(expo, rebaseAssetPath),
  platforms: [...expo.platforms, 'web'],
  web: { output: 'single', favicon: '../assets/favicon.png' },
};
