import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { createRetryAction } from '../../../components/createRetryAction';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { createThemedStyles } from '../../../design/theme';
import { RADIUS, SPACING } from '../../../design/tokens';
import { translate } from '../../../i18n/translate';
import { usePlatformServices } from '../../../platform/PlatformServices';
import { useCameraPermission } from './useCameraPermission';

type CameraCardProps = { isLookingUp: boolean; onScan: (code: string) => void };

export function CameraCard({ isLookingUp, onScan }: CameraCardProps): ReactElement {
  const styles = useStyles();
  const { barcodeScanner, links } = usePlatformServices();
  const isGranted = useCameraPermission();
  const [hasFailed, setHasFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  if (isGranted === false || hasFailed) {
    const cause = hasFailed ? 'failed' : 'denied';
    const action = hasFailed
      ? createRetryAction(() => setHasFailed(false))
      : { label: translate('common.openSettings'), onPress: links.openAppSettings };
    return (
      <EmptyState
        icon="camera-outline"
        title={translate(`logging.barcode.${cause}Title`)}
        message={translate(`logging.barcode.${cause}Message`)}
        action={action}
      />
    );
  }

  return (
    <>
      <View style={styles.viewfinder}>
        {isGranted && (
          <barcodeScanner.ScannerView
            onScan={onScan}
            onError={() => setHasFailed(true)}
            isTorchOn={isTorchOn}
          />
        )}
        <View style={styles.frame} />
        <View style={styles.torch}>
          <IconButton
            icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
            label={translate(`logging.barcode.${isTorchOn ? 'torchOff' : 'torchOn'}`)}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      </View>
      <AppText variant="secondary" align="center" aria-live="polite">
        {translate(`logging.barcode.${isLookingUp ? 'lookingUp' : 'instruction'}`)}
      </AppText>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewfinder: {
    aspectRatio: 1.1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.raised,
  },
  frame: {
    width: '72%',
    height: '48%',
    borderWidth: 3,
    borderRadius: RADIUS.input,
    borderColor: colors.buttonFill,
  },
  torch: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm },
}));
