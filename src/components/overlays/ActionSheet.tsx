import { useEffect, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import type { Tone } from '../../design/colors';
import type { IconName } from '../Icon';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import type { PressHandler } from '../usePressHandler';
import { Sheet } from './Sheet';

export type SheetAction = {
  label: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  isDestructive?: boolean;
  /** Marks the current choice when the sheet lists options. */
  isSelected?: boolean;
  onPress: PressHandler;
};

type ActionSheetProps = {
  title: string;
  subtitle?: string;
  actions: readonly SheetAction[];
  onClose: () => void;
};

/** A menu that closes before it runs the chosen action. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Sheet {...sheetProps}>
      <ListCard>
        {actions.map(
          ({ label, description, icon, tone, isDestructive, isSelected, onPress }, index) => (
            <ListRow
              key={index}
              title={label}
              titleColor={isDestructive ? 'error' : 'text'}
              subtitle={description}
              icon={icon}
              tone={isDestructive ? 'error' : tone}
              isSelected={isSelected}
              hasChevron={false}
              onPress={() => {
                sheetProps.onClose();
                return onPress();
              }}
            />
          ),
        )}
      </ListCard>
    </Sheet>
  );
}
