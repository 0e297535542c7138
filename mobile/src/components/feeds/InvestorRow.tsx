import type { WaitingInvestor } from '@shared/contracts/feeds';
import { formatCount, groupDigits } from '@shared/format';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TOUCH_TARGET } from '../../theme';
import { Button, Checkbox, FundName, Icon, Row, Stack, Text, Touchable } from '../ui';
import { useHasColumns, useRowStyles } from './layout';
import { describeOwner, type Owner } from './wording';

interface HeadingProps {
  checked: boolean | 'mixed';
  canCreate: boolean;
  onToggle: () => void;
}

export function InvestorHeading({ checked, canCreate, onToggle }: HeadingProps): ReactElement {
  const rowStyles = useRowStyles();
  const title = (text: string, style?: object): ReactElement => (
    <Text aria-hidden variant="caption" weight="medium" color="muted" style={style}>
      {text}
    </Text>
  );
  return (
    <Row gap="md" style={[rowStyles.heading, styles.line, styles.heading]}>
      <View style={styles.tick}>
        <Checkbox label="Select all investors" checked={checked} onPress={onToggle} />
      </View>
      {useHasColumns() ? (
        <>
          {title('Investor in the file', styles.investor)}
          {title('Holds', styles.holds)}
          {title('Rows', styles.rows)}
          {title('Suggested client', styles.owner)}
          <View style={canCreate ? styles.threeButtons : styles.twoButtons} />
        </>
      ) : (
        title('Select all')
      )}
    </Row>
  );
}

interface InvestorRowProps {
  investor: WaitingInvestor;
  owner: Owner | null;
  isTicked: boolean;
  onToggle: () => void;
  onChoose: () => void;
  onAssign: () => Promise<void>;
  /** For an admin. */
  onCreate: (() => void) | undefined;
  onIgnore: () => Promise<void>;
}

export function InvestorRow(props: InvestorRowProps): ReactElement {
  const { investor, owner, isTicked, onToggle, onChoose, onAssign, onCreate, onIgnore } = props;
  const { name, folios, rows } = investor;
  const rowStyles = useRowStyles();
  const hasColumns = useHasColumns();
  const [fund, ...otherFunds] = new Set(folios.flatMap(({ funds }) => funds.map((it) => it.name)));
  const inFolios = folios.length === 1 ? `Folio ${folios[0]?.folio}` : formatCount(folios.length, 'folio');
  const Cells = hasColumns ? Row : Stack;

  return (
    <Row
      role="group"
      aria-label={name}
      gap="md"
      align={hasColumns ? 'center' : 'flex-start'}
      style={[rowStyles.row, styles.line, isTicked && rowStyles.ticked]}
    >
      <View style={styles.tick}>
        <Checkbox label={`Select ${name}`} checked={isTicked} onPress={onToggle} />
      </View>
      <Cells grow gap={hasColumns ? 'md' : 'xs'} style={!hasColumns && styles.stacked}>
        <Stack gap="none" style={hasColumns && styles.investor}>
          <Text variant="label" weight="semibold">
            {name}
          </Text>
          <Text variant="caption" color="muted">
            {hasColumns ? inFolios : `${inFolios} · ${formatCount(rows, 'row')}`}
          </Text>
        </Stack>
        <View style={hasColumns && styles.holds}>
          {fund && (
            <FundName
              variant="label"
              name={fund}
              note={otherFunds.length > 0 ? `and ${formatCount(otherFunds.length, 'more fund')}` : null}
            />
          )}
        </View>
        {hasColumns && (
          <Text variant="label" weight="regular" tabular aria-label={formatCount(rows, 'row')} style={styles.rows}>
            {groupDigits(rows)}
          </Text>
        )}
        <Touchable needsNetwork onPress={onChoose} style={[styles.chooser, hasColumns && styles.owner]}>
          <Row gap="xs">
            <Text variant="label" weight={owner ? 'semibold' : 'medium'}>
              {owner?.clientName ?? 'Choose a client'}
            </Text>
            <Icon icon={ChevronDown} size={16} />
          </Row>
          <Text variant="caption" color={owner?.isStrong === false ? 'accent' : 'muted'}>
            {owner ? describeOwner(owner) : 'No match found'}
          </Text>
        </Touchable>
        <Row
          wrap={!hasColumns}
          justify={hasColumns ? 'flex-end' : 'flex-start'}
          style={[styles.buttons, hasColumns && (onCreate ? styles.threeButtons : styles.twoButtons)]}
        >
          {owner && (
            <Button
              small
              needsNetwork
              variant={owner.isStrong ? 'primary' : 'secondary'}
              label="Assign"
              onPress={onAssign}
            />
          )}
          {onCreate && <Button small needsNetwork variant="secondary" label="New client" onPress={onCreate} />}
          <Touchable needsNetwork onPress={onIgnore} style={styles.ignore}>
            <Text variant="label" color="muted">
              Ignore
            </Text>
          </Touchable>
        </Row>
      </Cells>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { paddingLeft: 2, paddingVertical: space.xs },
  heading: { paddingVertical: 0, marginVertical: -space.xs },
  tick: { marginRight: -space.md },
  stacked: { paddingTop: space.md },
  investor: { width: 176 },
  holds: { flex: 1 },
  rows: { width: 44, textAlign: 'right' },
  owner: { width: 216, paddingLeft: space.md },
  chooser: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  buttons: { rowGap: 0 },
  twoButtons: { width: 132 },
  threeButtons: { width: 232 },
  ignore: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
