import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Chip, Input, Row } from '../ui';
import { FieldFrame } from './FieldFrame';
import { type FieldProps, useField } from './useContractForm';

const tagOf = (text: string): string => text.trim().toLowerCase();

/** A list of short words. A comma or Enter ends one, and one that is still being typed is saved with the rest. */
export function TagsField<Values extends FieldValues>(
  props: FieldProps<Values> & { suggestions?: readonly string[] },
): ReactElement {
  const { label, hint, suggestions = [] } = props;
  const { value, onChange, attach, error } = useField<string[], Values>(props);
  const [draft, setDraft] = useState('');
  // The draft is the form value's last item.
  const ended = tagOf(draft) ? (value ?? []).slice(0, -1) : (value ?? []);

  function update(tags: string[], nextDraft: string): void {
    setDraft(nextDraft);
    onChange([...new Set(tags.map(tagOf)), tagOf(nextDraft)].filter(Boolean));
  }

  function type(text: string): void {
    const parts = text.split(',');
    update([...ended, ...parts.slice(0, -1)], parts.at(-1) ?? '');
  }

  const offered = suggestions.filter((tag) => !ended.includes(tag) && tag.includes(tagOf(draft)));
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Input
        ref={attach}
        aria-label={label}
        placeholder="Separate with commas"
        invalid={error !== undefined}
        autoCapitalize="none"
        blurOnSubmit={false}
        value={draft}
        onChangeText={type}
        onSubmitEditing={() => type(`${draft},`)}
      />
      {ended.length + offered.length > 0 && (
        <Row wrap style={{ rowGap: 0 }}>
          {ended.map((tag) => (
            <Chip
              key={tag}
              selected
              role="button"
              aria-checked={undefined}
              aria-label={`Remove ${tag}`}
              icon={X}
              label={tag}
              onPress={() =>
                update(
                  ended.filter((other) => other !== tag),
                  draft,
                )
              }
            />
          ))}
          {offered.map((tag) => (
            <Chip
              key={tag}
              aria-label={`Add ${tag}`}
              icon={Plus}
              label={tag}
              onPress={() => update([...ended, tag], '')}
            />
          ))}
        </Row>
      )}
    </FieldFrame>
  );
}
