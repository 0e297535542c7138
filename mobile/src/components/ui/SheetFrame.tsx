import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFieldInView } from '../../hooks/useFieldInView';
import { acceptPress } from '../../lib/secondTap';
import { makeStyles, PHONE_UNDER, radius, space } from '../../theme';
import { IconButton } from './Button';
import { SheetLayer } from './SheetLayer';
import { Row } from './Stack';
import { Text } from './Text';

export interface SheetFrameProps {
  title: string;
  onClose: () => void;
  children?: ReactNode;
  /** Stays above the scrolling content, as a search field does. */
  header?: ReactNode;
  /** Stays below it, as buttons do. */
  footer?: ReactNode;
  /** Keeps one height while its content changes. */
  tall?: boolean;
}

/** Rises from the bottom of a phone, and is a centred dialog on anything wider. */
export function SheetFrame(props: SheetFrameProps & { above?: ReactNode }): ReactElement {
  const { title, onClose, children, header, footer, tall, above } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isDialog = useWindowDimensions().width >= PHONE_UNDER;
  const scroller = useRef<ScrollView>(null);
  useFieldInView(scroller);
  return (
    <SheetLayer title={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.stage, isDialog && styles.centred, { paddingTop: insets.top + space.xl }]}>
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={(event) => acceptPress(event, false) && onClose()}
          />
          <View
            style={[
              styles.panel,
              isDialog ? styles.dialog : { paddingBottom: insets.bottom + space.lg },
              tall && styles.tall,
            ]}
          >
            <Row style={styles.titleBar}>
              <Text role="heading" aria-level={2} variant="subheading" weight="bold" style={styles.title}>
                {title}
              </Text>
              <IconButton icon={X} label="Close" onPress={onClose} />
            </Row>
            {header && <View style={styles.part}>{header}</View>}
            <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.part}>
              {children}
            </ScrollView>
            {footer && <View style={[styles.part, styles.footer]}>{footer}</View>}
          </View>
        </View>
      </KeyboardAvoidingView>
      {above}
    </SheetLayer>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  stage: { flex: 1, justifyContent: 'flex-end' },
  centred: { justifyContent: 'center', alignItems: 'center', paddingBottom: space.xl },
  panel: {
    flexShrink: 1,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  dialog: { width: 480, borderRadius: radius.sheet, paddingBottom: space.lg },
  tall: { height: 600 },
  titleBar: { paddingLeft: 20, paddingRight: space.sm, paddingTop: space.md, paddingBottom: space.xs },
  title: { flex: 1, fontSize: 18, lineHeight: 24 },
  part: { gap: space.md, paddingHorizontal: 20, paddingVertical: space.xs },
  footer: { paddingTop: space.lg },
}));
