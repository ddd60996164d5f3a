const path = require('node:path');
const { getConfig } = require('expo/config');

const { exp } = getConfig(path.dirname(__dirname));

// Only what bundling and linking read: native builds use the root configuration.
module.exports = {
  name: exp.name,
  slug: exp.slug,
  scheme: exp.scheme,
  version: exp.version,
  experiments: { reactCompiler: exp.experiments.reactCompiler },
};
