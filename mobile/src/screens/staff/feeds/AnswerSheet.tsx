import type { FolioAnswer, WaitingFolio } from '@shared/contracts/feeds';
import type { ReactElement } from 'react';
import { useSettleFolio, useWaitingFolio } from '../../../api/feeds';
import { describeOutcome } from '../../../components/feeds/wording';
import { PickerSheet } from '../../../components/forms';
import { schemeOption } from '../../../components/navs/schemeOption';
import { WORDING_OPTIONS } from '../../../components/statements/meanings';
import { CostSheet, OpeningSheet } from '../../../components/statements/SettleSheets';
import { confirm, toast } from '../../../components/ui';
import { failureOf } from '../../../lib/errors';
import { useSchemeSearch } from '../navs/useSchemeSearch';

export type Answer = (folio: WaitingFolio, answer: FolioAnswer) => Promise<void>;

export function useAnswer(): Answer {
  const settle = useSettleFolio();
  return async function answer(folio, body) {
    try {
      toast(describeOutcome(await settle({ params: { id: folio.id }, body })));
    } catch (error) {
      const { fields, message } = failureOf(error);
      if (!fields?.confirmPrices || body.confirmPrices) throw error;
      const question = { title: 'Is this the right scheme?', message, action: 'Keep this scheme' };
      if (await confirm(question)) await answer(folio, { ...body, confirmPrices: true });
    }
  };
}

interface AnswerSheetProps {
  folio: WaitingFolio;
  /** For a picker, which closes before its answer is sent. */
  onPick: (folio: WaitingFolio, answer: FolioAnswer) => void;
  onSave: Answer;
  onClose: () => void;
}

const fundNameOf = ({ funds, productCode }: WaitingFolio): string =>
  funds.find((fund) => fund.productCode === productCode)?.name ?? 'this fund';

function SchemePicker({ folio, onPick, onClose }: AnswerSheetProps): ReactElement {
  const search = useSchemeSearch();
  const { data, isFetching } = useWaitingFolio({ params: { id: folio.id } });
  return (
    <PickerSheet
      {...search}
      {...(!search.isSearching && { options: data?.suggestions.map(schemeOption) ?? [], isLoading: isFetching })}
      title={`Which scheme is ${fundNameOf(folio)}?`}
      onPick={({ value }) => onPick(folio, { schemeCode: value })}
      onClose={onClose}
    />
  );
}

/** Asks what a folio waits for. */
export function AnswerSheet(props: AnswerSheetProps): ReactElement {
  const { folio, onPick, onSave, onClose } = props;
  const form = { entered: undefined, onClose };
  if (folio.reason === 'scheme') return <SchemePicker {...props} />;
  if (folio.reason === 'cost')
    return <CostSheet {...form} row={folio.row ?? 0} onSave={(cost) => onSave(folio, { ...cost })} />;
  if (folio.reason === 'history') {
    const fund = { name: fundNameOf(folio), scheme: null, missing: folio.missing };
    return <OpeningSheet {...form} fund={fund} onSave={(opening) => onSave(folio, { opening })} />;
  }
  return (
    <PickerSheet
      title={`What does “${folio.wording}” mean?`}
      options={WORDING_OPTIONS}
      onPick={({ value }) => onPick(folio, { meaning: value as FolioAnswer['meaning'] })}
      onClose={onClose}
    />
  );
}
