import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { normalizeBarcode } from '../../../domain/foods/barcode.ts';
import { DARK_COLORS, LIGHT_COLORS } from '../../../src/design/colors';
import type {
  BarcodeScanner,
  ScannerViewProps,
} from '../../../src/platform/barcodeScanner/BarcodeScanner';
import { defineDevSwitch, defineDevText } from '../devPanel/devControls';

const BAR_PATTERN =
  '10100011010100011001001101100010101111011110101010111001011100101001000110011011011001000010101';

const permissionDenied = defineDevSwitch('Camera permission denied');
const isStartFailing = defineDevSwitch('Camera fails to start');
const isViewThrowing = defineDevSwitch('Camera view throws');
const visibleBarcode = defineDevText('Barcode in view', '');

/** Draws a package, and scans the dev panel's code as soon as that is a valid barcode. */
function SimulatedScannerView({ onScan, onError, isTorchOn }: ScannerViewProps): ReactElement {
  const code = useSyncExternalStore(visibleBarcode.subscribe, visibleBarcode.getValue);

  useEffect(() => {
    if (normalizeBarcode(code) !== null) onScan(code);
  }, [code, onScan]);

  useEffect(() => {
    if (isStartFailing.getValue()) onError();
  }, [onError]);

  if (isViewThrowing.getValue()) throw new Error('Simulated camera view exception');
  return (
    <View style={[StyleSheet.absoluteFill, styles.scene]}>
      <Svg width={170} height={96} viewBox="-10 -8 115 64" opacity={isTorchOn ? 1 : 0.6}>
        <Rect x={-10} y={-8} width={115} height={64} rx={4} fill={LIGHT_COLORS.card} />
        {[...BAR_PATTERN].map(
          (bit, index) =>
            bit === '1' && (
              <Rect key={index} x={index} width={1.1} height={48} fill={LIGHT_COLORS.text} />
            ),
        )}
      </Svg>
    </View>
  );
}

export const simulatedBarcodeScanner: BarcodeScanner = {
  hasPermission: async () => !permissionDenied.getValue(),
  requestPermission: async () => !permissionDenied.getValue(),
  ScannerView: SimulatedScannerView,
};

const styles = StyleSheet.create({
  scene: { alignItems: 'center', justifyContent: 'center', backgroundColor: DARK_COLORS.raised },
});
