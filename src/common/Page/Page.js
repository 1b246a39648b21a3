import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useRefetchOnScreenFocus } from '@/hooks/useRefetchOnScreenFocus';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { getVisibleData } from '@/store/api/getVisibleData';
import OfflineBanner from '../OfflineBanner/OfflineBanner';
import { Column } from '../Stack/Stack';
import PageHeader from './PageHeader';
import styles from './styles';

/**
 * The frame of a signed-in screen. It takes `PageHeader`'s props, a `toolbar` and a `panel`.
 * `query` is the screen's main query result, for the age in the banner and pull to refresh.
 * A screen that scrolls a list of its own sets `isScrollable` to false.
 */
export default function Page({
  query,
  toolbar,
  panel,
  isScrollable = true,
  scrollRef,
  children,
  ...headerProps
}) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { isPhone, pagePadding, cardGap } = useBreakpoint();
  const refreshControl = useRefreshControl(query);
  useRefetchOnScreenFocus(query);
  const contentStyle = {
    gap: cardGap,
    paddingHorizontal: pagePadding,
    paddingBottom: pagePadding,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.page,
        { paddingTop: top, paddingRight: right },
        // The tab bar covers the other edge. `KeyboardAvoidingView` overrides `paddingBottom`.
        isPhone ? { paddingLeft: left } : { marginBottom: bottom },
      ]}
    >
      <Column fill>
        <OfflineBanner
          fetchedAt={query && getVisibleData(query)?.fetchedAt}
          hasRefreshFailed={query?.isError}
        />
        <Column
          gap={10}
          style={{
            padding: pagePadding,
            paddingTop: pagePadding - 4,
            paddingBottom: cardGap,
          }}
        >
          <PageHeader {...headerProps} />
          {toolbar}
        </Column>
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[styles.scrollContent, contentStyle]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fixedContent, contentStyle]}>{children}</View>
        )}
      </Column>
      {panel}
    </KeyboardAvoidingView>
  );
}
