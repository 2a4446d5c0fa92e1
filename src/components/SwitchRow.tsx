import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '../design/colors';
import { createThemedStyles } from '../design/theme';
import { RADIUS } from '../design/tokens';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';
import { usePressHandler } from './usePressHandler';

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
  isDisabled?: boolean;
};

/** The whole row is the switch, so that its press target and accessible name are the row's. */
export function SwitchRow({
  isOn,
  onChange,
  isDisabled = false,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const { handlePress, isRunning } = usePressHandler(() => onChange(!isOn));
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled || isRunning}
      onPress={handlePress}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View style={[styles.track, isOn && styles.trackOn]}>
            <View style={styles.thumb} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 50, padding: 3, borderRadius: RADIUS.pill, backgroundColor: colors.inputOutline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.buttonFill },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill, backgroundColor: colors.switchThumb },
}));
