import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { VersionScreen } from '@/components/grid/VersionScreen';

export default function VersionRoute(): ReactNode {
  const { versionId } = useLocalSearchParams<{ versionId: string }>();
  return <VersionScreen versionId={versionId} />;
}
