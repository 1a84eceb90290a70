import { type ReactNode, useCallback } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { useAndroidBackButton } from '@/hooks/ui/useAndroidBackButton';
import { useContentStyle } from '@/hooks/ui/useContentStyle';
import { useDocumentTitle } from '@/hooks/ui/useDocumentTitle';
import { useHasLargeText } from '@/hooks/ui/useHasLargeText';
import { navigateBack } from '@/services/navigation';

export interface ScreenHeaderProps {
  overline: ReactNode;
  title: string;
  /** Adds a back button, which opens this path if the screen was opened by a deep link. */
  backPath?: string;
  /** Controls that directly follow the title text. */
  titleControls?: ReactNode;
  trailing?: ReactNode;
  isFullWidth?: boolean;
  /** Banners and controls that stay under the title while the content scrolls. */
  children?: ReactNode;
}

function BackButton({ backPath }: { backPath: string }): ReactNode {
  const goBack = useCallback(() => navigateBack(backPath), [backPath]);
  // After a deep link there is no history, so Android's own handling would close the app.
  useAndroidBackButton(goBack);
  return <IconButton icon="chevron-left" label="Back" className="-ml-2 -mr-1" onPress={goBack} />;
}

export function ScreenHeader({
  overline,
  title,
  backPath,
  titleControls,
  trailing,
  isFullWidth,
  children,
}: ScreenHeaderProps): ReactNode {
  const contentStyle = useContentStyle();
  const hasLargeText = useHasLargeText();
  useDocumentTitle(title);
  const overlineContent =
    typeof overline === 'string' ? (
      <AppText variant="overline" color="secondary" numberOfLines={hasLargeText ? 2 : 1}>
        {overline}
      </AppText>
    ) : (
      overline
    );
  return (
    <View className="gap-3 px-4 py-3 lg:py-4" style={isFullWidth ? undefined : contentStyle}>
      {hasLargeText && <View className="-mb-2">{overlineContent}</View>}
      <View className="min-h-[46px] flex-row items-center gap-2">
        {backPath ? <BackButton backPath={backPath} /> : null}
        <View className="flex-1">
          {!hasLargeText && overlineContent}
          <View className={titleControls ? 'flex-row items-center' : undefined}>
            {/* With large text, a single word shrinks instead of breaking. */}
            <AppText
              role="heading"
              aria-level={1}
              variant="title"
              numberOfLines={title.includes(' ') ? 2 : 1}
              adjustsFontSizeToFit
            >
              {title}
            </AppText>
            {titleControls}
          </View>
        </View>
        {trailing}
      </View>
      {children}
    </View>
  );
}
