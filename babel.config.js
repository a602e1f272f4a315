module.exports = {
  presets: ['babel-preset-expo'],
  // Drizzle's migration index imports its .sql files as strings.
  plugins: [['inline-import', { extensions: ['.sql'] }]],
  env: {
    production: { plugins: ['react-native-paper/babel'] },
    // Jest runs CommonJS, which has no `import()`.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
