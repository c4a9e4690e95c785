import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, Pressable, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {defineStyles} from '../theme/index.js';
import {IconButton} from './Button.jsx';
import {ConfirmationHost, confirmDiscard} from './Confirmation.jsx';
import {ModalLayer} from './DialogLayer.jsx';
import {useDiscardGuard} from './form/useDiscardGuard.js';
import {Column, Row} from './Layout.jsx';
import {DenseText, Text} from './Text.jsx';
import {ToastHost} from './Toast.jsx';

/**
 * A bottom sheet, open while it is mounted. `label` is the small line above the title. With
 * `hasUnsavedChanges` it asks before closing. Render it outside a HeroCard, which forces the dark theme.
 */
export function Sheet({label, title, footer, hasUnsavedChanges, scrollRef, onClose, children}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // A notification or a link can remove the screen that renders the sheet.
  useDiscardGuard(Boolean(hasUnsavedChanges));

  async function requestClose() {
    if (!hasUnsavedChanges || (await confirmDiscard())) onClose();
  }

  return (
    <ModalLayer label={title} onClose={requestClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={{flexGrow: 1, minHeight: insets.top + 24}}
          onPress={requestClose}
        />
        <View
          collapsable={false}
          testID="sheet"
          style={[styles.sheet, {paddingBottom: insets.bottom}]}
          onAccessibilityEscape={requestClose}
        >
          <Row align="flex-start" style={styles.header}>
            <Column flex={1} gap="xs" justify="center" style={styles.titleBlock}>
              <DenseText>
                {label ? (
                  <Row gap="sm">
                    <View style={styles.dot} />
                    <Text variant="label" color="textMuted">
                      {label}
                    </Text>
                  </Row>
                ) : null}
                <Text role="heading" aria-level={2} variant="heading">
                  {title}
                </Text>
              </DenseText>
            </Column>
            <IconButton icon={X} label={t('common.close')} onPress={requestClose} />
          </Row>
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer && (
            <Column gap="sm" style={styles.footer}>
              {footer}
            </Column>
          )}
        </View>
      </KeyboardAvoidingView>
      <ConfirmationHost />
      <ToastHost />
    </ModalLayer>
  );
}

const useStyles = defineStyles(({colors, radii, spacing, minTouchSize}) => ({
  scrim: {flex: 1, backgroundColor: colors.scrim},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  header: {padding: spacing.lg, paddingTop: spacing.xl, paddingBottom: spacing.sm},
  titleBlock: {minHeight: minTouchSize},
  dot: {width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.accent},
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
  footer: {padding: spacing.lg, paddingTop: spacing.sm},
}));
