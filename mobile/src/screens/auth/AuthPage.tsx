import { type ReactElement, type ReactNode, useRef } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Brand, Stack, Text } from '../../components/ui';
import { useFieldInView } from '../../hooks/useFieldInView';
import { makeStyles, radius, space, useIsWide } from '../../theme';

interface AuthPageProps {
  title: string;
  lead: string;
  children: ReactNode;
}

/** The page around everything that comes before the tabs. */
export function AuthPage({ title, lead, children }: AuthPageProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const isWide = useIsWide();
  const scroller = useRef<ScrollView>(null);
  useFieldInView(scroller);
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={[styles.page, { paddingTop: top }]}>
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.centre, { paddingBottom: bottom + space.xl }]}
      >
        <Stack gap="xl" style={[styles.column, isWide && styles.card]}>
          <Brand large />
          <Stack gap="xs">
            <Text role="heading" aria-level={1} variant="title">
              {title}
            </Text>
            <Text variant="prose" color="muted">
              {lead}
            </Text>
          </Stack>
          {children}
        </Stack>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  column: { width: '100%', maxWidth: 380 },
  card: {
    maxWidth: 444,
    padding: space.xxl,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
}));
