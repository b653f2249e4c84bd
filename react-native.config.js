module.exports = {
  dependencies: {
    // On iOS, Bluetooth Classic reaches only Apple-certified accessories.
    'react-native-bluetooth-classic': {platforms: {ios: null}},
    'react-native-ble-manager': {platforms: {android: null}},
    // iOS reads barcodes with AVFoundation and needs no ML Kit.
    'react-native-vision-camera-barcode-scanner': {platforms: {ios: null}},
  },
};
