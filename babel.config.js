/** @type {import("@babel/core").ConfigFunction} */
module.exports = (api) => {
  const isWeb = api.caller((caller) => caller?.platform === "web");
  return {
    // The preset adds the worklets plugin without options, so the web build adds it here instead.
    presets: [["babel-preset-expo", { web: { reanimated: false } }]],
    // Only the UI runtime of a phone needs a second copy of each worklet as a string.
    plugins: isWeb ? [["react-native-worklets/plugin", { omitNativeOnlyData: true }]] : [],
  };
};
