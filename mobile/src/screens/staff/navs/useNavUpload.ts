import type { NavImport, Scheme } from '@shared/contracts/navs';
import { useState } from 'react';
import { useImportNavs } from '../../../api/navs';
import { type PickedFile, pickFile } from '../../../components/forms';
import type { Refusal } from '../../../components/uploads/UploadState';
import { confirm } from '../../../components/ui';
import { useAsyncPress } from '../../../hooks/useAsyncPress';
import { refusalOf } from '../../../lib/errors';

type Step =
  | { name: 'idle' }
  | { name: 'needsScheme'; file: PickedFile }
  | { name: 'loaded'; fileName: string; summary: NavImport }
  | ({ name: 'refused' } & Refusal);

interface NavUpload {
  step: Step;
  progress: number | null;
  pick: () => Promise<void>;
  /** Sends a file of dates and NAVs as one scheme's. */
  sendFor: (file: PickedFile, scheme: Scheme) => Promise<void>;
  cancel: () => void;
}

export function useNavUpload(): NavUpload {
  const [importNavs, progress] = useImportNavs();
  const [step, setStep] = useState<Step>({ name: 'idle' });

  const [send] = useAsyncPress(async (file: PickedFile, schemeCode?: string) => {
    setStep({ name: 'idle' });
    try {
      setStep({ name: 'loaded', fileName: file.name, summary: await importNavs({ file, query: { schemeCode } }) });
    } catch (error) {
      const failure = refusalOf(error);
      const needsScheme = failure.fields?.schemeCode && !schemeCode;
      setStep(
        needsScheme
          ? { name: 'needsScheme', file }
          : { name: 'refused', fileName: file.name, message: failure.message },
      );
    }
  });

  return {
    step,
    progress,
    async pick() {
      const file = await pickFile();
      if (file) send(file);
    },
    async sendFor(file, { schemeCode, name }) {
      const message = `${file.name} becomes the NAVs of ${name}, for every client who holds it. It replaces any for the same days.`;
      if (await confirm({ title: 'Store these NAVs?', message, action: 'Store NAVs' })) send(file, schemeCode);
    },
    cancel: () => setStep({ name: 'idle' }),
  };
}
