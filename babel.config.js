// Expo's `experiments.reactCompiler` reaches only Expo's own CLI. Here it also applies to Jest and the preview.
module.exports = { presets: ['babel-preset-expo'], plugins: ['babel-plugin-react-compiler'] };
