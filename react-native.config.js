module.exports = {
  dependencies: {
    // iOS decodes QR codes itself, so it does not need this package's ML Kit.
    'react-native-vision-camera-barcode-scanner': {platforms: {ios: null}},
  },
};
