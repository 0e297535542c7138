import { formatCount } from '@shared/format';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useSipSuggestions } from '../../../api/sips';
import { Notice } from '../../../components/ui';
import { useNav } from '../../../routing';

/** Only an import or an edit changes them, and either reloads them. */
export const SUGGESTIONS_POLL = { pollMs: 600_000 };

/** For one client, or for all of the advisor's. */
export function SipSuggestionsNotice({ clientId }: { clientId?: string }): ReactNode {
  const nav = useNav();
  const { offered = [], lapsed = [] } = useSipSuggestions({ query: { clientId } }, SUGGESTIONS_POLL).data ?? {};
  const sentences = [
    offered.length > 0 &&
      `The records show ${formatCount(offered.length, 'SIP that is', 'SIPs that are')} not listed yet.`,
    lapsed.length > 0 && `The instalments of ${formatCount(lapsed.length, 'SIP')} have stopped.`,
  ].filter(Boolean);
  if (sentences.length === 0) return null;
  return (
    <Notice
      tone="info"
      icon={Repeat}
      action={{ label: 'Review SIPs', onPress: () => nav.go('SipSuggestions', { clientId }) }}
    >
      {sentences.join(' ')}
    </Notice>
  );
}
