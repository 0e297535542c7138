import type { NavPoint } from '@shared/contracts/nav-points';
import { formatDate, formatNav, groupDigits } from '@shared/format';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useRef } from 'react';
import { type FieldPath, type FieldValues, useWatch } from 'react-hook-form';
import { useMoney } from '../../hooks/useMoney';
import { type Form, TextField } from '../forms';
import { Chip, Notice, Row, Stack, Text } from '../ui';
import { TRADE_PARTS, type TradePart, type TypedTrade, findAmountMismatch, deriveTradePart } from './trade';

interface TradeFieldsProps<Values extends FieldValues, Parsed> {
  form: Form<Values, Parsed>;
  names: Record<TradePart, NoInfer<FieldPath<Values>>>;
  /** Tells a second set of these fields from the first, such as "in the other fund". */
  labelEnding?: string;
  /** Known values, each offered as a one-tap shortcut. */
  knownNav?: NavPoint | null;
  unitsHeld?: string | null;
  /** For the way out of a switch, whose amount follows its units and is what the other fund receives. */
  onAmountLeaving?: (amount: string) => void;
}

const LABELS = { units: 'Units', nav: 'NAV', amount: 'Amount' };

/**
 * Units, NAV and amount. Given two, it fills the third, and keeps that one in step until it is typed in.
 * With all three there, a corrected NAV changes the units and never the amount paid, unless the units were typed too.
 */
export function TradeFields<Values extends FieldValues, Parsed>(props: TradeFieldsProps<Values, Parsed>): ReactElement {
  const { form, names, labelEnding, knownNav, unitsHeld, onAmountLeaving } = props;
  const money = useMoney();
  const filled = useRef<TradePart>(undefined);
  const areUnitsTyped = useRef(false);
  const [units, nav, amount] = useWatch({ control: form.control, name: TRADE_PARTS.map((part) => names[part]) });
  const product = findAmountMismatch({ units, nav, amount });

  function put(part: TradePart, text: string): void {
    const shouldValidate = form.getFieldState(names[part]).invalid;
    form.setValue(names[part], groupDigits(text) as never, { shouldDirty: true, shouldValidate });
    if (part === 'amount') onAmountLeaving?.(text);
  }

  function fillThird(justTyped?: TradePart): void {
    const typed = Object.fromEntries(TRADE_PARTS.map((part) => [part, form.getValues(names[part])])) as TypedTrade;
    const blanks = TRADE_PARTS.filter((part) => !typed[part]);
    if (justTyped === 'units') areUnitsTyped.current = Boolean(typed.units);
    if (justTyped === 'amount') onAmountLeaving?.(String(typed.amount));
    if (filled.current === justTyped) filled.current = undefined;
    if (!filled.current && blanks.length === 1 && blanks[0] !== justTyped) filled.current = blanks[0];
    if (!filled.current && blanks.length === 0) {
      if (justTyped === 'nav' && !areUnitsTyped.current) filled.current = 'units';
      if (justTyped === 'units' && onAmountLeaving) filled.current = 'amount';
    }
    if (!filled.current) return;
    const derived = deriveTradePart(filled.current, typed);
    if (groupDigits(derived) !== typed[filled.current]) put(filled.current, derived);
  }

  const field = (part: TradePart): ReactElement => (
    <TextField
      form={form}
      name={names[part]}
      label={labelEnding ? `${LABELS[part]} ${labelEnding}` : LABELS[part]}
      kind={part === 'amount' ? 'amount' : 'decimal'}
      onChangeText={() => fillThird(part)}
      onBlur={() => fillThird()}
    />
  );

  const offer = (part: TradePart, text: string, label: string): ReactElement => (
    <Chip
      label={label}
      onPress={() => {
        put(part, text);
        fillThird(part);
      }}
    />
  );

  return (
    <Stack>
      <Row wrap align="flex-start" gap="md">
        <Stack style={HALF}>{field('units')}</Stack>
        <Stack style={HALF}>{field('nav')}</Stack>
      </Row>
      {Boolean(knownNav ?? unitsHeld) && (
        <Row wrap style={OFFERS}>
          {unitsHeld && offer('units', unitsHeld, `All ${money.units(unitsHeld)} units`)}
          {knownNav && offer('nav', knownNav.nav, `Use ${formatNav(knownNav.nav)} of ${formatDate(knownNav.date)}`)}
        </Row>
      )}
      {field('amount')}
      {product ? (
        <Notice icon={TriangleAlert} action={{ label: 'Use that', onPress: () => put('amount', product) }}>
          {`Units × NAV comes to ${money.rupees(product)}.`}
        </Notice>
      ) : (
        <Text variant="caption" color="muted">
          Enter any two, and the third is filled in.
        </Text>
      )}
    </Stack>
  );
}

const HALF = { flexGrow: 1, flexBasis: 160 };
const OFFERS = { rowGap: 0, marginVertical: -6 };
