import { createContext, type ReactNode, use, useMemo } from 'react';
import { KeyboardAvoidingView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormScrollView } from '@/components/ui/FormScrollView';
import { ContentStyleContext } from '@/hooks/ui/useContentStyle';
import { useIsWideLayout } from '@/hooks/ui/useIsWideLayout';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';
import { useOverlayStore } from '@/store/useOverlayStore';

const ONE_COLUMN_MAX_WIDTH = 672;
const TWO_COLUMN_MAX_WIDTH = 1280;

/** True beside the sidebar. */
export const HasSidebarContext = createContext(false);

/** True above a visible tab bar, which clears the home indicator itself. */
export const HasTabBarContext = createContext(false);

export interface ScreenProps {
  header: ReactNode;
  /** Stays above the keyboard and under the content. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** Leaves scrolling, padding and width to the child, such as a FlashList or the grid. */
  hasOwnScroll?: boolean;
  /** Widens the content on a wide screen, for Columns or a list with a side panel. */
  hasColumns?: boolean;
  children: ReactNode;
}

/** Returns the column that a header, scrolling content and a footer share. */
function useColumnStyle(hasColumns = false): ViewStyle {
  const hasSidebar = use(HasSidebarContext);
  const isWide = useIsWideLayout();
  return useMemo(
    () => ({
      width: '100%',
      maxWidth: isWide && hasColumns ? TWO_COLUMN_MAX_WIDTH : ONE_COLUMN_MAX_WIDTH,
      // Centred columns of different widths would move the title from screen to screen.
      alignSelf: hasSidebar ? 'flex-start' : 'center',
      paddingHorizontal: 16,
    }),
    [hasColumns, hasSidebar, isWide],
  );
}

/** The frame of every screen: safe areas, keyboard avoidance, scrolling and pull to refresh. */
export function Screen({
  header,
  footer,
  onRefresh,
  hasOwnScroll,
  hasColumns,
  children,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const bottomInset = use(HasTabBarContext) ? 0 : insets.bottom;
  const refreshControl = usePullToRefresh(onRefresh);
  const contentStyle = useColumnStyle(hasColumns);
  const isUnderSheet = useOverlayStore(({ hostIds }) => hostIds.length > 1);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // A sheet's keyboard would otherwise resize and scroll the screen behind it.
      enabled={!isUnderSheet}
      // The keyboard may cover the padding for the home indicator.
      keyboardVerticalOffset={-bottomInset}
      className="flex-1 bg-background"
    >
      <View
        role="main"
        className="flex-1"
        style={{
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: footer ? 0 : bottomInset,
        }}
      >
        <ContentStyleContext value={contentStyle}>
          {header}
          {hasOwnScroll ? (
            <View className="flex-1">{children}</View>
          ) : (
            <FormScrollView tabIndex={0} className="flex-1" refreshControl={refreshControl}>
              <View className="gap-3 pb-4" style={contentStyle}>
                {children}
              </View>
            </FormScrollView>
          )}
        </ContentStyleContext>
        {footer ? (
          <View
            className="border-t border-border bg-surface"
            style={{ paddingBottom: bottomInset }}
          >
            <View className="gap-2 py-3" style={contentStyle}>
              {footer}
            </View>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}
