import { createContext, type ReactNode, useEffect, useState } from 'react';
import {
  Animated,
  Easing,
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout, radius, scale, space } from '@/constants/theme';
import { ColumnContext } from '@/hooks/useContentWidth';
import { useIsKeyboardOpen } from '@/hooks/useIsKeyboardOpen';
import { useLocale } from '@/hooks/useLocale';
import { DiscardDialog } from './Dialog';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

const SLIDE_DISTANCE = 120;
const PANEL_WIDTH = scale(310);

export const InSheetContext = createContext(false);

interface Props {
  title: string;
  onClose: () => void;
  /** Closing asks first, because it would lose what was typed. */
  dirty?: boolean;
  /** A panel from the right, in place of a sheet from the bottom. */
  side?: boolean;
  /** `fixed` holds a list that scrolls itself. */
  body?: 'padded' | 'fixed';
  footer?: ReactNode;
  children: ReactNode;
}

/** Open for as long as it is rendered, so a form inside starts afresh each time. */
export function Sheet({
  title,
  onClose,
  dirty,
  side,
  body = 'padded',
  footer,
  children,
}: Props): ReactNode {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  // An open keyboard covers the home bar.
  const paddingBottom = useIsKeyboardOpen() ? 0 : insets.bottom;
  const floats = useWindowDimensions().width > layout.column;
  const [isAsking, setIsAsking] = useState(false);
  const [offset] = useState(() => new Animated.Value(SLIDE_DISTANCE));
  const dismiss = (): void => (dirty ? setIsAsking(true) : onClose());

  useEffect(() => {
    const slide = Animated.timing(offset, {
      toValue: 0,
      duration: 200,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    slide.start();
    return () => slide.stop();
  }, [offset]);

  const shape = side
    ? [styles.panel, { transform: [{ translateX: offset }] }]
    : [
        styles.sheet,
        floats && styles.floating,
        body === 'fixed' && styles.fill,
        { transform: [{ translateY: offset }] },
      ];

  return (
    <Overlay label={title} onDismiss={dismiss} style={floats ? styles.middle : styles.bottom}>
      <Animated.View style={[styles.surface, shape, { paddingBottom }]}>
        {!side && !floats && <View style={styles.handle} />}
        <View style={styles.header}>
          <Text role="heading" variant="heading" style={styles.fill}>
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={dismiss} />
        </View>
        <InSheetContext value>
          <ColumnContext value={side ? PANEL_WIDTH : layout.column}>
            {body === 'fixed' ? (
              <View style={styles.fill}>{children}</View>
            ) : (
              <ScrollView
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.body}
              >
                {children}
              </ScrollView>
            )}
            {footer && <View style={styles.footer}>{footer}</View>}
          </ColumnContext>
        </InSheetContext>
      </Animated.View>
      {isAsking && <DiscardDialog onDiscard={onClose} onClose={() => setIsAsking(false)} />}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  bottom: { justifyContent: 'flex-end' },
  middle: { justifyContent: 'center' },
  fill: { flex: 1 },
  surface: {
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: colors.gold,
    borderTopLeftRadius: radius.sheet,
    backgroundColor: colors.page,
  },
  sheet: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: layout.column,
    maxHeight: '90%',
    borderBottomWidth: 0,
    borderTopRightRadius: radius.sheet,
  },
  floating: { borderBottomWidth: 2, borderRadius: radius.sheet },
  panel: {
    flex: 1,
    alignSelf: 'flex-end',
    width: PANEL_WIDTH,
    borderRightWidth: 0,
    borderBottomLeftRadius: radius.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: layout.gutter,
    paddingRight: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  body: { padding: layout.gutter, gap: space.md },
  footer: {
    gap: space.sm,
    paddingHorizontal: layout.gutter,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
});
