module.exports = {
  // zustand's browser build uses `import.meta`, which a Metro bundle cannot hold as it is.
  presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]],
  // Leaves out the parts of Paper that the kit does not use.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
