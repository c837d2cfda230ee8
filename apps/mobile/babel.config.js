module.exports = {
  // zustand's browser build uses `import.meta`, which a Metro bundle cannot hold as it is.
  presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]],
};
