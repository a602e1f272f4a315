module.exports = (api) => {
  // Jest runs CommonJS, which has no `import()`. It keeps ESM only to measure untested files.
  const keepsEsm = api.caller((caller) => Boolean(caller?.supportsStaticESM));

  return {
    presets: ['babel-preset-expo'],
    // Drizzle's migration index imports its .sql files as strings.
    plugins: [['inline-import', { extensions: ['.sql'] }]],
    env: {
      production: { plugins: ['react-native-paper/babel'] },
      test: { plugins: keepsEsm ? [] : ['@babel/plugin-transform-dynamic-import'] },
    },
  };
};
