import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { isGoneOrForbidden } from '../../lib/errors';
import type { Query } from '../../lib/query';
import { useIsOnline } from '../../store/hooks';
import { makeStyles, radius, space } from '../../theme';
import { Button } from './Button';
import { Card } from './Card';
import { EmptyState } from './EmptyState';
import { Stack } from './Stack';

/** A query's data, unless the server has since said that the record is gone. */
export const shownData = <T,>({ data, error }: Query<T>): T | undefined =>
  error && isGoneOrForbidden(error) ? undefined : data;

/** A query's data once there is some, and until then why there isn't. */
export function QueryState<T>({ query, children }: { query: Query<T>; children?: (data: T) => ReactNode }): ReactNode {
  const data = shownData(query);
  if (data !== undefined) return children?.(data);
  if (!query.alternative) return <WhyMissing query={query} />;
  return (
    <Stack>
      <WhyMissing query={query} />
      <Button variant="link" {...query.alternative} />
    </Stack>
  );
}

function WhyMissing({ query: { error, refetch } }: { query: Query<unknown> }): ReactElement {
  const isOnline = useIsOnline();
  // A read gets a 422 only from a mistyped link.
  if (error && (isGoneOrForbidden(error) || error.status === 422)) {
    const message = 'It may have been removed, or the link may be wrong.';
    return <EmptyState icon={SearchX} tone="neutral" title="Not found" message={message} />;
  }
  if (!isOnline) {
    const message = 'It will load as soon as you are back online.';
    return <EmptyState icon={WifiOff} tone="neutral" title="This isn’t saved on your device" message={message} />;
  }
  if (!error) return <Skeleton />;
  return (
    <EmptyState
      icon={CircleAlert}
      tone="loss"
      title="This didn’t load"
      message={error.message}
      action={{ label: 'Retry', variant: 'secondary', onPress: refetch }}
    />
  );
}

function Skeleton(): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <Card layout="rows">
        {(['62%', '44%', '54%'] as const).map((width) => (
          <View key={width} style={styles.row}>
            <View style={styles.disc} />
            <View style={styles.lines}>
              <View style={[styles.line, { width }]} />
              <View style={[styles.line, { width: '30%' }]} />
            </View>
          </View>
        ))}
      </Card>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.lg },
  disc: { width: 36, height: 36, borderRadius: radius.round, backgroundColor: colors.well },
  lines: { flex: 1, gap: space.sm },
  line: { height: 10, borderRadius: radius.round, backgroundColor: colors.well },
}));
