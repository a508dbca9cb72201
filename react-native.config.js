module.exports = {
  dependencies: {
    // Its iOS pod links ML Kit, which uploads usage metrics. iOS scans barcodes
    // with AVFoundation instead.
    'react-native-vision-camera-barcode-scanner': {
      platforms: { ios: null },
    },
  },
};
