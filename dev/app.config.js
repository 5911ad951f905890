const path = require('node:path');

const { cloneDeepWith } = require('es-toolkit');

const { expo } = require('../app.json');

/** Expo resolves asset paths from the project root, which is this directory for the preview. */
function rebaseAssetPath(value) {
  return typeof value === 'string' ? value.replace(/^\.\/assets\//, '../assets/') : undefined;
}

module.exports = {
  ...cloneDeepWith(expo, rebaseAssetPath),
  // Expo Go requests the icon by a URL that cannot point outside the project root.
  icon: undefined,
  platforms: [...expo.platforms, 'web'],
  // A relative favicon path would be resolved from the working directory instead.
  web: { output: 'single', favicon: path.resolve(__dirname, '../assets/favicon.png') },
};
