import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { cameraBarcodeScanner } from './cameraBarcodeScanner';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: 'CameraView',
}));

function renderCamera(props = {}) {
  const { ScannerView } = cameraBarcodeScanner;
  render(<ScannerView onScan={jest.fn()} onError={jest.fn()} isTorchOn={false} {...props} />);
  return screen.root;
}

describe('cameraBarcodeScanner', () => {
  it('scans the four retail symbologies', () => {
    const { barcodeTypes } = renderCamera().props.barcodeScannerSettings;

    expect(barcodeTypes).toEqual(['upc_a', 'upc_e', 'ean8', 'ean13']);
  });

  it('reports the digits as a string with their leading zero', () => {
    const onScan = jest.fn();

    fireEvent(renderCamera({ onScan }), 'barcodeScanned', { type: 'upc_a', data: '042563008123' });

    expect(onScan).toHaveBeenCalledWith('042563008123');
  });

  it('reports a camera that cannot start', () => {
    const onError = jest.fn();

    fireEvent(renderCamera({ onError }), 'mountError', { message: 'Camera is in use' });

    expect(onError).toHaveBeenCalledTimes(1);
  });

  it.each([true, false])('resolves a permission request to granted = %p', async (granted) => {
    Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });

    await expect(cameraBarcodeScanner.requestPermission()).resolves.toBe(granted);
  });
});
