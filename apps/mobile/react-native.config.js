// ML Kit ships no binary for the iOS simulator on Apple silicon. Without it, reading a plate from a photo fails.
const isSimulatorBuild = process.env.IOS_SIMULATOR_BUILD === '1';

module.exports = {
  dependencies: isSimulatorBuild ? { '@react-native-ml-kit/text-recognition': { platforms: { ios: null } } } : {},
};
