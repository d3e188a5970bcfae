const { getDefaultConfig } = require('expo/metro-config');

/** Expo's defaults, except that a module is run when it is first used, which keeps a launch short. */
module.exports = (projectFolder) => {
  const config = getDefaultConfig(projectFolder);
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
