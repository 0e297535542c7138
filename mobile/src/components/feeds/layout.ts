import { useWindowDimensions } from 'react-native';
import { makeStyles, space } from '../../theme';

const COLUMNS_FROM = 1200;

/** Whether the screen has room for its tables. Without it, each row is stacked. */
export function useHasColumns(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= COLUMNS_FROM;
}

export const useRowStyles = makeStyles((colors) => ({
  heading: { minHeight: 34, paddingHorizontal: space.lg },
  row: { paddingHorizontal: space.lg, paddingVertical: 6, borderTopWidth: 1, borderColor: colors.hairline },
  stacked: { paddingVertical: space.md },
  first: { borderTopWidth: 0 },
  ticked: { backgroundColor: colors.accentTint },
}));
