import { groupBy } from '@shared/collections';
import type { WaitingFolio, WaitingReason } from '@shared/contracts/feeds';
import { formatCount } from '@shared/format';
import { type ReactElement, useState } from 'react';
import { useIgnoreFolios, useRetryFolios } from '../../../api/feeds';
import { describeOutcome } from '../../../components/feeds/wording';
import { Button, Card, confirm, Divided, Row, Section, Stack, Text, toast } from '../../../components/ui';
import { FirstFew } from '../../../components/uploads/FirstFew';
import { useAsyncPress } from '../../../hooks/useAsyncPress';
import { space } from '../../../theme';
import { AnswerSheet, useAnswer } from './AnswerSheet';

const FIRST_SHOWN = 10;

const ANSWER_LABELS: Partial<Record<WaitingReason, string>> = {
  scheme: 'Choose the scheme',
  wording: 'Say what it means',
  history: 'Enter opening balance',
  cost: 'Enter cost',
};

/** One answer about a scheme or a wording frees every folio that has it. */
const questionOf = ({ id, reason, productCode, wording }: WaitingFolio): string =>
  reason === 'scheme' ? `scheme ${productCode}` : reason === 'wording' ? `wording ${wording}` : id;

/** The folios that have a client, and wait for something else. */
export function OpenQuestions({ folios }: { folios: readonly WaitingFolio[] }): ReactElement {
  const answer = useAnswer();
  const [sendAnswer, isAnswering] = useAsyncPress(answer);
  const [retry, ignoreFolios] = [useRetryFolios(), useIgnoreFolios()];
  const [asked, setAsked] = useState<WaitingFolio>();
  const control = { small: true, needsNetwork: true, disabled: isAnswering };

  const retryAll = async (): Promise<void> =>
    toast(describeOutcome(await retry({ body: { folioIds: folios.map(({ id }) => id) } })));

  async function skipRow(folio: WaitingFolio, row: number): Promise<void> {
    const message = `Folio ${folio.folio} is stored without it, so its units may differ from the registrar’s.`;
    if (await confirm({ title: `Skip row ${row}?`, message, action: 'Skip row' }))
      await answer(folio, { skipRow: row });
  }

  async function ignore(alike: WaitingFolio[]): Promise<void> {
    const title = `Ignore ${alike.length === 1 ? `folio ${alike[0]?.folio}` : formatCount(alike.length, 'folio')}?`;
    const message =
      'No more rows are stored there, from later files either, until you bring it back under Ignored folios.';
    if (await confirm({ title, message, action: 'Ignore' }))
      await ignoreFolios({ body: { folioIds: alike.map(({ id }) => id) } });
  }

  function renderQuestion(alike: WaitingFolio[]): ReactElement {
    const folio = alike[0]!;
    const { row, reason, client, investorName, message } = folio;
    const others = alike.length > 1 ? ` and ${formatCount(alike.length - 1, 'more folio')}` : '';
    const title = `${client?.name ?? investorName} · Folio ${folio.folio}${others}`;
    const label = ANSWER_LABELS[reason];
    return (
      <Stack key={folio.id} role="group" aria-label={title} gap="none" style={QUESTION}>
        <Text variant="strong">{title}</Text>
        <Text color="muted">{message}</Text>
        <Row wrap style={BUTTONS}>
          {label && <Button {...control} variant="secondary" label={label} onPress={() => setAsked(folio)} />}
          {row !== null && reason !== 'scheme' && alike.length === 1 && (
            <Button {...control} variant="link" label={`Skip row ${row}`} onPress={() => skipRow(folio, row)} />
          )}
          <Button {...control} variant="link" label="Ignore" onPress={() => ignore(alike)} />
        </Row>
      </Stack>
    );
  }

  return (
    <Section
      title={`To settle · ${formatCount(folios.length, 'folio')}`}
      detail={<Button {...control} variant="link" label="Try them again" onPress={retryAll} />}
    >
      <Card layout="rows">
        <FirstFew items={[...groupBy(folios, questionOf).values()]} first={FIRST_SHOWN}>
          {(shown) => <Divided>{shown.map(renderQuestion)}</Divided>}
        </FirstFew>
      </Card>
      {asked && <AnswerSheet folio={asked} onPick={sendAnswer} onSave={answer} onClose={() => setAsked(undefined)} />}
    </Section>
  );
}

const QUESTION = { paddingTop: space.md, paddingBottom: space.xs };
const BUTTONS = { rowGap: 0 };
