import Files from 'lucide-react-native/icons/files';
import { useWaitingFolioCount } from '../../api/feeds';
import { screen, tab } from '../../routing/define';
import { DifferencesScreen } from '../../screens/staff/feeds/DifferencesScreen';
import { FeedImportsScreen } from '../../screens/staff/feeds/FeedImportsScreen';
import { FeedsScreen } from '../../screens/staff/feeds/FeedsScreen';
import { IgnoredFoliosScreen } from '../../screens/staff/feeds/IgnoredFoliosScreen';
import { MoveInScreen } from '../../screens/staff/moving-in/MoveInScreen';
import { SipSuggestionsScreen } from '../../screens/staff/sips/SipSuggestionsScreen';

const commonTab = tab({
  label: 'Registrar files',
  shortLabel: 'Files',
  icon: Files,
  screens: {
    Feeds: screen('files', FeedsScreen),
    FeedImports: screen('files/uploads', FeedImportsScreen),
    IgnoredFolios: screen('files/ignored', IgnoredFoliosScreen),
    Differences: screen('files/differences', DifferencesScreen),
  },
  useBadge: useWaitingFolioCount,
});

export const feedsTab = tab({
  ...commonTab,
  screens: { ...commonTab.screens, SipSuggestions: screen('files/sips', SipSuggestionsScreen) },
});

export const adminFeedsTab = tab({
  ...commonTab,
  screens: { ...commonTab.screens, MoveIn: screen('files/new-clients', MoveInScreen) },
});
