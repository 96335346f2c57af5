module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  plugins: api.env('production') ? ['transform-remove-console'] : [],
});
