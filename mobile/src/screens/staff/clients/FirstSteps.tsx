/** What to do first on a new installation. Each list is hidden once that work has begun. */
import Check from 'lucide-react-native/icons/check';
import FileUp from 'lucide-react-native/icons/file-up';
import Target from 'lucide-react-native/icons/target';
import Upload from 'lucide-react-native/icons/upload';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement, ReactNode } from 'react';
import { useStaff } from '../../../api/users';
import { useNavStatus } from '../../../api/navs';
import { useBenchmarkSetting } from '../../../api/portfolio';
import { Card, type IconType, ListRow, Pill, Section } from '../../../components/ui';
import { useNav } from '../../../routing';

interface Step {
  icon: IconType;
  title: string;
  subtitle: string;
  isDone?: boolean;
  onPress?: () => void;
}

function Steps({ steps }: { steps: Step[] }): ReactElement {
  return (
    <Section title="First steps">
      <Card layout="rows">
        {steps.map(({ isDone, ...step }) =>
          isDone ? (
            <ListRow
              key={step.title}
              icon={Check}
              tone="gain"
              title={step.title}
              value={<Pill tone="gain" label="Done" />}
            />
          ) : (
            <ListRow key={step.title} {...step} tone="accent" />
          ),
        )}
      </Card>
    </Section>
  );
}

const STAFF_STEPS = [
  { role: 'advisor', title: 'Add an advisor', subtitle: 'Keeps a client’s records and gives advice' },
  {
    role: 'execution',
    title: 'Add someone to an execution team',
    subtitle: 'Carries out the advice that clients approve',
  },
  {
    role: 'scheduling',
    title: 'Add someone to a scheduling team',
    subtitle: 'Confirms the meetings that clients ask for',
  },
] as const;

export function AdminFirstSteps(): ReactNode {
  const nav = useNav();
  const staff = useStaff().data?.items;
  const hasSchemes = Boolean(useNavStatus().data?.schemes);
  if (!staff) return null;
  const staffSteps = STAFF_STEPS.map(({ role, ...words }) => ({
    ...words,
    icon: UserPlus,
    isDone: staff.some((member) => member.role === role && !member.disabled),
    onPress: () => nav.go('NewStaff', { role }),
  }));
  const clientStep = {
    icon: UserPlus,
    title: 'Add the first client',
    subtitle: 'Or start with one. Their advisor then brings in their funds',
    onPress: () => nav.go('NewClient'),
  };
  const moveSteps = [
    {
      icon: Upload,
      title: 'Load AMFI’s NAV files',
      subtitle: 'They list the schemes that funds are matched with',
      isDone: hasSchemes,
      onPress: () => nav.go('Navs'),
    },
    {
      icon: FileUp,
      title: 'Move the whole firm in',
      subtitle: 'The registrars’ files bring every client, with their funds',
      onPress: () => nav.go('Feeds'),
    },
  ];
  return <Steps steps={[...staffSteps, ...moveSteps, clientStep]} />;
}

export function AdvisorFirstSteps({ hasClients }: { hasClients: boolean }): ReactNode {
  const nav = useNav();
  const schemes = useNavStatus().data?.schemes;
  const benchmark = useBenchmarkSetting().data?.scheme;
  if (schemes === undefined || (schemes > 0 && hasClients)) return null;
  return (
    <Steps
      steps={[
        {
          icon: Upload,
          title: 'Load AMFI’s daily NAV file',
          subtitle: 'It lists the schemes that statements are matched with',
          isDone: schemes > 0,
          onPress: () => nav.go('Navs'),
        },
        {
          icon: Target,
          title: 'Pick an index fund to compare with',
          subtitle: 'Optional. Clients see their funds beside it',
          isDone: Boolean(benchmark),
          onPress: () => nav.go('Benchmark'),
        },
        {
          icon: FileUp,
          title: 'Bring in each client’s funds',
          subtitle: 'Upload the registrars’ files, or open a client and import their statement',
        },
      ]}
    />
  );
}
