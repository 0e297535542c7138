import type { WaitingInvestor } from '@shared/contracts/feeds';
import { formatCount, groupDigits } from '@shared/format';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useState } from 'react';
import { InvestorHeading, InvestorRow } from '../../../components/feeds/InvestorRow';
import { useHasColumns } from '../../../components/feeds/layout';
import { Button, Card, Row, Section, SelectionBar, Text } from '../../../components/ui';
import { FirstFew } from '../../../components/uploads/FirstFew';
import { WorkProgress } from '../../../components/uploads/WorkProgress';
import { useNav } from '../../../routing';
import { OwnerSheets } from './OwnerSheets';
import type { Assigning } from './useAssigning';

const FIRST_SHOWN = 20;
/** With fewer, the rows' own buttons do. */
const BULK_FROM = 6;
const HINT = 'Assign a folio once, and later files follow. Waiting rows count in nobody’s figures.';

interface WaitingInvestorsProps {
  investors: readonly WaitingInvestor[];
  assigning: Assigning;
}

export function WaitingInvestors({ investors, assigning }: WaitingInvestorsProps): ReactElement {
  const { selection, ownerOf, sureOf, assign, ignore } = assigning;
  const nav = useNav();
  const hasColumns = useHasColumns();
  const [choosing, setChoosing] = useState<WaitingInvestor>();
  const canCreate = nav.has('MoveIn');
  const rows = investors.reduce((total, investor) => total + investor.rows, 0);
  const [sure, ticked] = [sureOf(investors), selection.items.length];

  return (
    <Section
      title={`Waiting · ${formatCount(rows, 'row')} from ${formatCount(investors.length, 'investor')}`}
      detail={hasColumns && HINT}
    >
      {!hasColumns && (
        <Text variant="caption" color="muted">
          {HINT}
        </Text>
      )}
      {investors.length >= BULK_FROM && (sure.length > 0 || canCreate) && (
        <Row wrap style={{ rowGap: 0 }}>
          {sure.length > 0 && (
            <Button
              small
              needsNetwork
              label={`Assign ${formatCount(sure.length, 'strong match', 'strong matches')}`}
              onPress={() => assign(sure)}
            />
          )}
          {canCreate && (
            <Button
              small
              needsNetwork
              icon={UserPlus}
              variant={sure.length > 0 ? 'secondary' : 'primary'}
              label="Create clients from these"
              onPress={() => nav.go('MoveIn')}
            />
          )}
        </Row>
      )}
      <Card layout="bare">
        <InvestorHeading
          canCreate={canCreate}
          checked={ticked > 0 && (ticked === investors.length || 'mixed')}
          onToggle={() => selection.select(ticked > 0 ? [] : investors)}
        />
        <FirstFew items={investors} first={FIRST_SHOWN}>
          {(shown) =>
            shown.map((investor) => (
              <InvestorRow
                key={investor.key}
                investor={investor}
                owner={ownerOf(investor)}
                isTicked={selection.has(investor)}
                onToggle={() => selection.toggle(investor)}
                onChoose={() => setChoosing(investor)}
                onAssign={() => assign([investor])}
                onCreate={canCreate ? () => nav.go('MoveIn', { investor: investor.key }) : undefined}
                onIgnore={() => ignore([investor])}
              />
            ))
          }
        </FirstFew>
      </Card>
      <OwnerSheets investor={choosing} onChoose={assigning.choose} onClose={() => setChoosing(undefined)} />
    </Section>
  );
}

/** Acts on the ticked investors. */
export function AssigningBar({ assigning }: { assigning: Assigning }): ReactElement {
  const { selection, progress, sureOf, assign, ignore } = assigning;
  const ticked = selection.items;
  const sure = sureOf(ticked);
  const unsure = ticked.length - sure.length;
  return (
    <>
      {progress && <WorkProgress label="Investors assigned" {...progress} />}
      <SelectionBar
        count={ticked.length}
        detail={unsure > 0 ? `${groupDigits(unsure)} with no strong match` : undefined}
        onClear={() => selection.select([])}
      >
        {sure.length > 0 && (
          <Button small needsNetwork label={`Assign ${groupDigits(sure.length)}`} onPress={() => assign(sure)} />
        )}
        <Button
          small
          needsNetwork
          variant="secondary"
          label={`Ignore ${groupDigits(ticked.length)}`}
          onPress={() => ignore(ticked)}
        />
      </SelectionBar>
    </>
  );
}
