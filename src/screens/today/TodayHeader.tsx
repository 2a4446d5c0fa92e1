import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { LocalDate } from '../../../domain/dates/dateTypes.ts';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { Touchable } from '../../components/Touchable';
import { useIsLargeTextLayout } from '../../components/useIsLargeTextLayout';
import { SPACING } from '../../design/tokens';
import { formatDate } from '../../i18n/formatDate';
import { formatConditionShortName } from '../../i18n/formatProfile';
import { joinDetails } from '../../i18n/joinDetails';
import { translate } from '../../i18n/translate';
import { usePlatformServices } from '../../platform/PlatformServices';
import { useCurrentProfile } from '../../services/data/useCurrentProfile';
import { useToday } from '../../services/diary/useToday';

type TodayHeaderProps = { date: LocalDate; onSelectDate: (date: LocalDate) => void };

export function TodayHeader({ date, onSelectDate }: TodayHeaderProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const { name, condition } = useCurrentProfile();
  const { DatePicker } = usePlatformServices().pickers;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isLargeText = useIsLargeTextLayout();
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  const dateText = formatDate(date, isCurrentYear ? 'shortWeekdayDayMonth' : 'dayMonthYear');

  return (
    <Row>
      <Touchable
        aria-label={translate('today.header.switchProfile', { name })}
        onPress={() => navigation.navigate('ProfilePicker')}
        style={styles.profileButton}
      >
        {!isLargeText && <Avatar name={name} />}
        <Column fill>
          <Row gap="xxs">
            <AppText variant="title" numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {name}
            </AppText>
            <Icon name="chevron-down" size={16} color="secondaryText" />
          </Row>
          <AppText
            variant={date === today ? 'secondary' : 'secondaryStrong'}
            color={date === today ? 'secondaryText' : 'blue'}
            maxFontSizeMultiplier={1.4}
          >
            {joinDetails(formatConditionShortName(condition), dateText)}
          </AppText>
        </Column>
      </Touchable>
      <IconButton
        icon="time-outline"
        label={translate('today.header.timeline')}
        onPress={() => navigation.navigate('Timeline')}
      />
      <IconButton
        icon="calendar-outline"
        label={translate('today.header.chooseDay')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePicker
          title={translate('today.header.chooseDay')}
          value={date}
          maximumDate={today}
          onSelect={onSelectDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  profileButton: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 2 },
});
