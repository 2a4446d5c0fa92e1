import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { BarcodeScanner, ScannerViewProps } from './BarcodeScanner';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['upc_a', 'upc_e', 'ean8', 'ean13'] };

function CameraScannerView({ onScan, onError, isTorchOn }: ScannerViewProps): ReactElement {
  return (
    <CameraView
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const cameraBarcodeScanner: BarcodeScanner = {
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  ScannerView: CameraScannerView,
};
