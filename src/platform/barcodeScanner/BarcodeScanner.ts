import type { ComponentType } from 'react';

export type ScannerViewProps = {
  /** Called repeatedly, with the digits, while a product barcode is in view. */
  onScan: (code: string) => void;
  /** Called when the camera cannot start. */
  onError: () => void;
  isTorchOn: boolean;
};

export type BarcodeScanner = {
  /** Resolves to true when the camera may be used. Never shows a system prompt. */
  hasPermission: () => Promise<boolean>;
  /** Shows the system prompt if the user can still be asked. */
  requestPermission: () => Promise<boolean>;
  /** Fills its parent. */
  ScannerView: ComponentType<ScannerViewProps>;
};
