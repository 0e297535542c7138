import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useDebounced } from '../../hooks/useDebounced';
import { useColors } from '../../theme';
import { Divided, Icon, ListRow, SearchField, Sheet, Text } from '../ui';
import type { Option } from './ChoiceFields';

export interface PickerOptions<O extends Option> {
  options: readonly O[];
  /** Has the caller do the searching, usually on the server. Without it the options are filtered here. */
  onSearch?: (text: string) => void;
  isLoading?: boolean;
  emptyText?: string;
}

interface PickerSheetProps<O extends Option> extends PickerOptions<O> {
  title: string;
  value?: string | null;
  onPick: (option: O) => void;
  onClose: () => void;
}

const SEARCHABLE_FROM = 8;
const MOST_SHOWN = 100;

export function PickerSheet<O extends Option>(props: PickerSheetProps<O>): ReactElement {
  const { title, options, value, onPick, onClose, onSearch, isLoading, emptyText = 'Nothing matches.' } = props;
  const { muted } = useColors();
  const [text, setText] = useState('');
  const settled = useDebounced(text.trim());
  const search = useEffectEvent((words: string) => onSearch?.(words));
  useEffect(() => search(settled), [settled]);

  const isSearchable = onSearch !== undefined || options.length >= SEARCHABLE_FROM;
  const matches = ({ label, detail = '' }: O): boolean =>
    `${label} ${detail}`.toLowerCase().includes(text.trim().toLowerCase());
  const found = onSearch ? options : options.filter(matches);
  const note = found.length === 0 ? emptyText : found.length > MOST_SHOWN && 'Search to see the rest.';

  return (
    <Sheet
      title={title}
      onClose={onClose}
      tall={isSearchable}
      header={isSearchable && <SearchField autoFocus label="Search" value={text} onChange={setText} />}
    >
      <View>
        <Divided>
          {found.slice(0, MOST_SHOWN).map((option) => (
            <ListRow
              key={option.value}
              title={option.label}
              subtitle={option.detail}
              chevron={false}
              value={option.value === value ? <Icon icon={Check} color="accent" /> : undefined}
              onPress={() => {
                onClose();
                onPick(option);
              }}
            />
          ))}
        </Divided>
      </View>
      {isLoading && found.length === 0 ? (
        <ActivityIndicator aria-label="Searching" color={muted} />
      ) : (
        note && (
          <Text color="muted" align="center">
            {note}
          </Text>
        )
      )}
    </Sheet>
  );
}
