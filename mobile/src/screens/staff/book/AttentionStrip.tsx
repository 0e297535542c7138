import { type Attention, ATTENTION_KINDS, type AttentionKind } from '@shared/contracts/book';
import { formatCount, groupDigits } from '@shared/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, IconDisc, Section, Text, Touchable } from '../../../components/ui';
import { makeStyles, space, useIsWide } from '../../../theme';
import { ATTENTION_LOOKS } from './attentionKinds';

const MOST_WITH_ICONS = 5;

interface AttentionStripProps {
  attention: Attention;
  chosen: AttentionKind | undefined;
  onChoose: (kind: AttentionKind | undefined) => void;
}

/** The counts above zero. The chosen one stays at zero too, so that it can be let go of. */
export function AttentionStrip({ attention, chosen, onChoose }: AttentionStripProps): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const { counts, oldestAdviceDays } = attention;
  const kinds = ATTENTION_KINDS.filter((kind) => counts[kind] > 0 || kind === chosen);
  if (kinds.length === 0) return null;
  return (
    <Section title="Needs attention">
      <Card layout="bare">
        <View style={styles.strip}>
          {kinds.map((kind) => {
            const { title, detail, icon, tone } = ATTENTION_LOOKS[kind];
            return (
              <Touchable
                key={kind}
                repeatable
                role="checkbox"
                aria-checked={kind === chosen}
                onPress={() => onChoose(kind === chosen ? undefined : kind)}
                style={[styles.tile, { flexBasis: isWide ? 160 : '40%' }, kind === chosen && styles.chosen]}
              >
                {isWide && kinds.length <= MOST_WITH_ICONS && <IconDisc icon={icon} tone={tone} />}
                <View style={styles.words}>
                  <Text variant="label">
                    {`${title}\u2002`}
                    <Text variant="strong" weight="bold" tabular>
                      {groupDigits(counts[kind])}
                    </Text>
                  </Text>
                  <Text variant="caption" color="muted">
                    {kind === 'adviceWaiting' && oldestAdviceDays
                      ? `The oldest is ${formatCount(oldestAdviceDays, 'day')}`
                      : detail}
                  </Text>
                </View>
              </Touchable>
            );
          })}
        </View>
      </Card>
    </Section>
  );
}

const useStyles = makeStyles((colors) => ({
  // Each tile has a line above and before it, and the outermost lie under the card's border.
  strip: { flexDirection: 'row', flexWrap: 'wrap', marginTop: -1, marginLeft: -1 },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderLeftWidth: 1,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    outlineOffset: -3,
  },
  words: { flexShrink: 1 },
  chosen: { backgroundColor: colors.accentTint },
}));
