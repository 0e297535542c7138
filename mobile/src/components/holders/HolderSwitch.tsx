/** The switch between everyone and one holder, as chips or as a menu. An account with one holder has none. */
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import type { HolderChoice } from '../../api/holders';
import { space, TOUCH_TARGET, useIsWide } from '../../theme';
import { type Option, PickerSheet } from '../forms';
import { Chip, Icon, Row, Text, Touchable } from '../ui';

const LABEL = 'Whose figures';
const EVERYONE: Option = { value: '', label: 'Everyone' };

interface HolderSwitchProps {
  choice: HolderChoice;
  /** For figures that are never added across holders. The client then stands in for everyone. */
  withoutEveryone?: boolean;
}

function listOptions({ choice, withoutEveryone }: HolderSwitchProps): { options: Option[]; chosen: Option } | null {
  if (choice.holders.length < 2) return null;
  const people = choice.holders.map(({ id, name }) => ({ value: id, label: name }));
  const options = withoutEveryone ? people : [EVERYONE, ...people];
  return { options, chosen: options.find(({ value }) => value === choice.holderId) ?? options[0]! };
}

export function HolderChips(props: HolderSwitchProps): ReactElement | null {
  const isWide = useIsWide();
  const scroller = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Record<string, number>>({});
  const listed = listOptions(props);
  // Part of the chip before stays in view, to show that there are more.
  const x = Math.max((offsets[listed?.chosen.value ?? ''] ?? 0) - 2 * TOUCH_TARGET, 0);
  useEffect(() => {
    scroller.current?.scrollTo({ x });
  }, [x]);
  if (!listed) return null;

  const chips = (
    <Row wrap={isWide} role="radiogroup" aria-label={LABEL} style={{ rowGap: 0 }}>
      {listed.options.map(({ value, label }) => (
        <View
          key={value}
          onLayout={({ nativeEvent: { layout } }) => setOffsets((known) => ({ ...known, [value]: layout.x }))}
        >
          <Chip
            repeatable
            label={label}
            selected={value === listed.chosen.value}
            onPress={() => props.choice.choose(value || undefined)}
          />
        </View>
      ))}
    </Row>
  );
  return (
    <View style={STRIP}>
      {isWide ? (
        chips
      ) : (
        <ScrollView
          ref={scroller}
          horizontal
          showsHorizontalScrollIndicator={false}
          style={EDGE_TO_EDGE}
          contentContainerStyle={GUTTERS}
        >
          {chips}
        </ScrollView>
      )}
    </View>
  );
}

export function HolderMenu(props: HolderSwitchProps): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const listed = listOptions(props);
  if (!listed) return null;
  const { options, chosen } = listed;
  return (
    <>
      <Touchable aria-label={`${LABEL}: ${chosen.label}`} onPress={() => setIsOpen(true)} style={MENU}>
        <Text variant="label" weight="medium" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {chosen.label}
        </Text>
        <Icon icon={ChevronDown} size={16} color="muted" />
      </Touchable>
      {isOpen && (
        <PickerSheet
          title={LABEL}
          options={options}
          value={chosen.value}
          onPick={({ value }) => props.choice.choose(value || undefined)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const STRIP = { marginVertical: -space.xs };
const EDGE_TO_EDGE = { marginHorizontal: -space.lg };
const GUTTERS = { paddingHorizontal: space.lg };
const MENU = {
  minHeight: TOUCH_TARGET,
  flexShrink: 1,
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.xs,
  paddingHorizontal: space.xs,
} as const;
