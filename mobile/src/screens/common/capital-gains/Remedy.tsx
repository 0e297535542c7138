import type { UnclassifiedGain } from '@shared/contracts/capital-gains';
import { GRANDFATHERING_DATE, type UnclassifiedReason } from '@shared/tax';
import { type ReactElement, useState } from 'react';
import { useAddNavPoints } from '../../../api/holdings';
import { useAddSchemeNav, useUpdateScheme } from '../../../api/navs';
import { Nav2018Sheet } from '../../../components/capital-gains/Nav2018Sheet';
import { TaxClassSheet } from '../../../components/capital-gains/TaxClassSheet';
import { Button, Row } from '../../../components/ui';
import { useNav } from '../../../routing';
import { space } from '../../../theme';

/** Lets the advisor supply what some lots lack. */
export function Remedy({
  line: { reason, lacking },
  clientId,
}: {
  line: UnclassifiedGain;
  clientId: string;
}): ReactElement | null {
  const nav = useNav();
  const updateScheme = useUpdateScheme();
  const addSchemeNav = useAddSchemeNav();
  const addNavPoints = useAddNavPoints();
  const [isOpen, setIsOpen] = useState(false);
  const { holdingId: id, name, schemeCode, transactionId } = lacking;
  const [open, close] = [() => setIsOpen(true), () => setIsOpen(false)];

  const remedies: Record<UnclassifiedReason, { label: string; onPress: () => void } | null> = {
    no_scheme: { label: 'Choose its scheme', onPress: () => nav.go('EditHolding', { clientId, id }) },
    no_tax_class: { label: 'Set its tax class', onPress: open },
    no_purchase_date: {
      label: 'Add the purchase date',
      onPress: () => nav.go('EditLedgerEvent', { clientId, id: transactionId! }),
    },
    no_2018_nav: { label: 'Add that day’s NAV', onPress: open },
    oversold: { label: 'Check its transactions', onPress: () => nav.go('FundLedger', { clientId, id }) },
    segregated: null,
    residual: null,
  };
  const remedy = remedies[reason];
  if (!remedy) return null;

  function saveNav(price: string): Promise<unknown> {
    const point = { date: GRANDFATHERING_DATE, nav: price };
    return schemeCode
      ? addSchemeNav({ params: { schemeCode }, body: point })
      : addNavPoints({ params: { id }, body: { navs: [point] } });
  }

  return (
    <Row style={{ paddingBottom: space.sm }}>
      <Button small needsNetwork variant="secondary" {...remedy} />
      {isOpen && reason === 'no_2018_nav' && <Nav2018Sheet fundName={name} onSave={saveNav} onClose={close} />}
      {isOpen && reason === 'no_tax_class' && schemeCode && (
        <TaxClassSheet
          scheme={{ name, taxClass: null }}
          onSave={(edit) => updateScheme({ params: { schemeCode }, ...edit })}
          onClose={close}
        />
      )}
    </Row>
  );
}
