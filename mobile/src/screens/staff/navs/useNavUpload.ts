import type { NavImport, Scheme } from '@shared/contracts/navs';
import { useState } from 'react';
import { useImportNavs } from '../../../api/navs';
import { confirm } from '../../../components/ui';
import { useAsyncPress } from '../../../hooks/useAsyncPress';
import { refusalOf } from '../../../lib/errors';
import { type PickedFile, pickFiles } from '../../../lib/pickFile';

type Outcome =
  | { name: 'unsent' }
  | { name: 'needsScheme' }
  | { name: 'loaded'; summary: NavImport }
  | { name: 'refused'; message: string };

/** The picked files, in the order of sending. */
type Outcomes = Map<PickedFile, Outcome>;

export interface NavUpload {
  outcomes: Outcomes;
  /** The file on its way, and how much of it is sent. */
  sending: { file: PickedFile; progress: number } | null;
  /** The file whose scheme is being asked for. */
  asking: PickedFile | null;
  ask: (file: PickedFile | null) => void;
  pick: () => Promise<void>;
  /** Sends a file of dates and NAVs as one scheme's. */
  sendFor: (file: PickedFile, scheme: Scheme) => Promise<void>;
  sendUnsent: () => void;
  forgetLoaded: () => void;
}

/** The later upload of a NAV wins, so the newest download goes last. */
const oldestFirst = (a: PickedFile, b: PickedFile): number =>
  a.lastModified - b.lastModified || a.name.localeCompare(b.name);

export const filesThatAre = (name: Outcome['name'], outcomes: Outcomes): PickedFile[] =>
  [...outcomes].flatMap(([file, outcome]) => (outcome.name === name ? file : []));

export function useNavUpload(): NavUpload {
  const [importNavs, progress] = useImportNavs();
  const [outcomes, setOutcomes] = useState<Outcomes>(new Map());
  const [current, setCurrent] = useState<PickedFile | null>(null);
  const [asking, ask] = useState<PickedFile | null>(null);

  async function sendFile(file: PickedFile, schemeCode?: string, confirmJump?: 'true'): Promise<Outcome> {
    try {
      return { name: 'loaded', summary: await importNavs({ file, query: { schemeCode, confirmJump } }) };
    } catch (error) {
      const { status, message, fields } = refusalOf(error);
      if (fields?.schemeCode && !schemeCode) return { name: 'needsScheme' };
      if (status !== 409) return { name: 'refused', message };
      const question = { title: 'Is this the right scheme?', message, action: 'Replace the NAVs', destructive: true };
      return (await confirm(question)) ? sendFile(file, schemeCode, 'true') : { name: 'needsScheme' };
    }
  }

  // `latest` is changed in place, so that Retry goes on from the file that failed.
  const [send] = useAsyncPress(async (latest: Outcomes, chosen?: { file: PickedFile; schemeCode: string }) => {
    setOutcomes(new Map(latest));
    for (const file of chosen ? [chosen.file] : filesThatAre('unsent', latest)) {
      setCurrent(file);
      latest.set(file, await sendFile(file, chosen?.schemeCode));
      setOutcomes(new Map(latest));
    }
    ask(filesThatAre('needsScheme', latest).find((file) => file !== chosen?.file) ?? null);
  });

  return {
    outcomes,
    sending: current && progress !== null ? { file: current, progress } : null,
    asking,
    ask,
    async pick() {
      const files = (await pickFiles()).sort(oldestFirst);
      if (files.length > 0) send(new Map(files.map((file) => [file, { name: 'unsent' }])));
    },
    async sendFor(file, { schemeCode, name }) {
      const message = `${file.name} becomes the NAVs of ${name}, for every client who holds it. It replaces any for the same days.`;
      if (await confirm({ title: 'Store these NAVs?', message, action: 'Store NAVs' })) {
        send(new Map(outcomes), { file, schemeCode });
      }
    },
    sendUnsent: () => send(new Map(outcomes)),
    forgetLoaded: () => setOutcomes(new Map([...outcomes].filter(([, { name }]) => name !== 'loaded'))),
  };
}
