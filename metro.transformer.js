const expoTransformer = require('@expo/metro-config/babel-transformer');

// ONNX Runtime marks its dynamic imports with a minified comment, which Expo knows only with its space.
const transform = (file) =>
  expoTransformer.transform({ ...file, src: file.src.replaceAll('webpackIgnore:true', 'webpackIgnore: true') });

module.exports = { ...expoTransformer, transform };
