import { type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FooterSummary } from '@/components/ui/FooterSummary';
import { useThemeColors } from '@/hooks/ui/useTheme';
import type { UploadProgress } from '@/services/api/fetchWithUploadProgress';
import { formatCount } from '@/utils/formatCount';

function formatKilobytes(byteCount: number): string {
  return `${Math.ceil(byteCount / 1024).toLocaleString('en-AU')} KB`;
}

function UploadStage({ sentByteCount, totalByteCount }: UploadProgress): ReactNode {
  const percentage = Math.floor((100 * sentByteCount) / totalByteCount);
  return (
    <View className="gap-2">
      <FooterSummary title="Sending the file" caption="Then every row is checked and saved">
        <AppText variant="caption" weight="bold">
          {formatKilobytes(sentByteCount)} of {formatKilobytes(totalByteCount)}
        </AppText>
      </FooterSummary>
      <View
        role="progressbar"
        aria-label="File sent"
        aria-valuenow={percentage}
        className="h-2 bg-border"
      >
        <View className="h-2 bg-primary" style={{ width: `${percentage}%` }} />
      </View>
    </View>
  );
}

/** The server saves all rows in one transaction, so elapsed time is the only measure of it. */
function SaveStage({ rowCount }: { rowCount: number }): ReactNode {
  const colors = useThemeColors();
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  useEffect(() => {
    const intervalId = setInterval(() => setElapsedSeconds((seconds) => seconds + 1), 1000);
    return () => clearInterval(intervalId);
  }, []);
  return (
    <FooterSummary
      title={`Saving ${formatCount(rowCount, 'row')}`}
      caption="File sent. All rows save together, or none do."
    >
      <View className="min-h-[52px] flex-row items-center gap-2">
        {elapsedSeconds > 0 && <AppText weight="bold">{elapsedSeconds} s</AppText>}
        <ActivityIndicator aria-label="Saving" color={colors.foreground} />
      </View>
    </FooterSummary>
  );
}

interface CommitProgressProps {
  progress: UploadProgress;
  rowCount: number;
}

export function CommitProgress({ progress, rowCount }: CommitProgressProps): ReactNode {
  return progress.sentByteCount < progress.totalByteCount ? (
    <UploadStage {...progress} />
  ) : (
    <SaveStage rowCount={rowCount} />
  );
}
