const { splitImports } = require('./bundler/packages-by-name');

module.exports = (api) => {
  const isWebRelease = api.caller((caller) => caller?.platform === 'web' && !caller.isDev);
  return { presets: ['babel-preset-expo'], plugins: isWebRelease ? [splitImports] : [] };
};
