import { useState, type ReactElement } from 'react';
import { toComparisonKey } from '../../../domain/text/toComparisonKey.ts';
import { SearchField } from '../../components/forms/SearchField';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/layout/Column';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import { translate } from '../../i18n/translate';

type SuggestionSheetProps = {
  title: string;
  searchLabel: string;
  suggestions: readonly string[];
  maxLength: number;
  /** Returns the value that `text` stands for: a listed code or symbol, or `text` itself. */
  resolveText: (text: string) => string;
  formatValue: (value: string) => string;
  onSelect: (value: string) => void;
  onClose: () => void;
};

/** Offers listed values first, and accepts the family's own text. */
export function SuggestionSheet({
  title,
  searchLabel,
  suggestions,
  maxLength,
  resolveText,
  formatValue,
  onSelect,
  onClose,
}: SuggestionSheetProps): ReactElement {
  const [text, setText] = useState('');
  const typedValue = resolveText(text.trim());
  const typedKey = toComparisonKey(typedValue);
  const exactMatch = suggestions.find((value) => toComparisonKey(value) === typedKey);
  const matches = suggestions.filter(
    (value) =>
      value === exactMatch || toComparisonKey(formatValue(value)).includes(toComparisonKey(text)),
  );

  function selectValue(value: string): void {
    onClose();
    onSelect(value);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Column gap="sm">
        <SearchField
          label={searchLabel}
          value={text}
          onChangeText={setText}
          maxLength={maxLength}
        />
        <ListCard>
          {matches.map((value) => (
            <ListRow
              key={value}
              title={formatValue(value)}
              hasChevron={false}
              onPress={() => selectValue(value)}
            />
          ))}
          {typedKey !== '' && !exactMatch && (
            <ListRow
              title={translate('records.useTypedText', { text: formatValue(typedValue) })}
              titleColor="accent"
              leading={<Icon name="add-circle-outline" color="accent" />}
              hasChevron={false}
              onPress={() => selectValue(typedValue)}
            />
          )}
        </ListCard>
      </Column>
    </Sheet>
  );
}
