import { Camera, CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';
import type { QrScanner } from '../ports';

export const phoneScanner: QrScanner = {
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  Viewfinder: ({ onScan }) => (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  ),
};
