import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { sizes } from '@/theme';
import { IconButton } from '../Button/Button';
import Overlay from '../Overlay/Overlay';
import { Column, Row } from '../Stack/Stack';
import Text from '../Text/Text';
import styles from './styles';

/**
 * The details of a selected item, for `Page`'s `panel`: beside the content on a wide window,
 * over it on a narrower one, and a bottom sheet on a phone. With `isModal` it is never beside.
 * `summary` stays in view while `children` scroll.
 */
export default function DetailPanel({
  title,
  subtitle,
  badge,
  actions,
  width = sizes.detailPanel,
  isModal,
  summary,
  scrollRef,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const { isPhone, isWide, pagePadding } = useBreakpoint();
  const isBesideContent = isWide && !isModal;

  const content = (
    <>
      <Row
        style={[
          styles.header,
          { paddingHorizontal: pagePadding, paddingTop: pagePadding },
        ]}
      >
        <Column fill>
          <Row wrap style={styles.titleRow}>
            <Text
              role="heading"
              variant="heading"
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </Text>
            {badge}
          </Row>
          {subtitle ? (
            <Text variant="small" color="textMuted">
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {actions}
        {!isBesideContent && (
          <IconButton
            variant="plain"
            icon="close"
            label={t('actions.close')}
            onPress={onClose}
          />
        )}
      </Row>
      {summary && (
        <View style={[styles.summary, { paddingHorizontal: pagePadding }]}>
          {summary}
        </View>
      )}
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.body,
          { paddingHorizontal: pagePadding, paddingBottom: pagePadding },
        ]}
      >
        {children}
      </ScrollView>
    </>
  );

  return isBesideContent ? (
    <View
      role="complementary"
      aria-label={title}
      style={[styles.sidePanel, { width }]}
    >
      {content}
    </View>
  ) : (
    <Overlay
      label={title}
      locksLayout={false}
      placement={isPhone ? 'bottom' : 'right'}
      width={width}
      onClose={onClose}
    >
      {content}
    </Overlay>
  );
}
