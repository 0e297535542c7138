import type { ClientFund, FundSettlement, PreviewFund } from '@shared/contracts/statements';
import type { ReactElement } from 'react';
import { type Option, PickerSheet } from '../../../components/forms';
import { schemeOption } from '../../../components/navs/schemeOption';
import { useSchemeSearch } from '../navs/useSchemeSearch';

interface SchemeChoiceSheetProps {
  fund: PreviewFund;
  clientFunds: readonly ClientFund[];
  onChoose: (choice: FundSettlement) => void;
  onClose: () => void;
}

type Choice = Option & { choice: FundSettlement };

const asChoice = (option: Option): Choice => ({ ...option, choice: { schemeCode: option.value } });

const UNLISTED: Choice = {
  value: 'unlisted',
  label: 'AMFI does not list this fund',
  detail: 'Keep it without a scheme, as for one that has closed or merged.',
  choice: { schemeCode: null },
};

/** Every scheme by search and, before anything is typed, the client's own funds. */
export function SchemeChoiceSheet({ fund, clientFunds, onChoose, onClose }: SchemeChoiceSheetProps): ReactElement {
  const { options: found, isSearching, ...search } = useSchemeSearch();
  const held = clientFunds
    .filter(({ holderId }) => holderId === fund.holderId)
    .map(({ id, name, folio, schemeCode }) => ({
      value: id,
      label: name,
      detail: `Already held${folio ? ` in folio ${folio}` : ''}`,
      // Where the file gives a folio, that decides the holding.
      choice: schemeCode && fund.folio ? { schemeCode } : { holdingId: id },
    }));
  const options = isSearching
    ? found.map(asChoice)
    : [...fund.suggestions.map(schemeOption).map(asChoice), ...held, UNLISTED];
  return (
    <PickerSheet<Choice>
      {...search}
      title={`Scheme of ${fund.name}`}
      options={options}
      value={fund.scheme?.schemeCode}
      onPick={({ choice }) => onChoose(choice)}
      onClose={onClose}
    />
  );
}
