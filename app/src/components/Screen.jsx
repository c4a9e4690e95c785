import {useNavigation, useNavigationState, useRoute} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {defineStyles} from '../theme/index.js';
import {IconButton} from './Button.jsx';
import {Column, Row} from './Layout.jsx';
import {DenseText, Text} from './Text.jsx';

const HEADER_HEIGHT = 68;

/**
 * The frame of every screen: safe areas, header, keyboard avoidance, padded scrolling content and a
 * pinned `footer`. With `isScrollable={false}` the child, such as a FlashList, scrolls and pads itself.
 * Its test id is `screen-<route name>`.
 */
export function Screen({
  title,
  subtitle,
  headerActions,
  footer,
  isScrollable = true,
  scrollRef,
  children,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const route = useRoute();
  const isTab = useNavigationState(state => state.type === 'tab');
  const hasBackButton = useNavigationState(state => !isTab && state.routes[0].key !== route.key);

  return (
    <View
      testID={`screen-${route.name}`}
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingBottom: isTab ? 0 : insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {(title || hasBackButton) && (
          <Row gap="sm" style={styles.header}>
            {hasBackButton && (
              <IconButton
                icon={ChevronLeft}
                label={t('common.back')}
                onPress={() => navigation.goBack()}
              />
            )}
            <Column flex={1} gap="none" style={hasBackButton && styles.titleAfterButton}>
              <DenseText>
                {title ? (
                  <Text
                    role="heading"
                    aria-level={1}
                    variant={isTab ? 'title' : 'heading'}
                    numberOfLines={2}
                  >
                    {title}
                  </Text>
                ) : null}
                {subtitle ? (
                  <Text variant="caption" color="textMuted" numberOfLines={1}>
                    {subtitle}
                  </Text>
                ) : null}
              </DenseText>
            </Column>
            {headerActions}
          </Row>
        )}
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && (
          <Column gap="sm" style={styles.footer}>
            {footer}
          </Column>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = defineStyles(({colors, spacing}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  fill: {flex: 1},
  header: {minHeight: HEADER_HEIGHT, paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
  titleAfterButton: {marginLeft: spacing.xs},
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    padding: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxl,
  },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
