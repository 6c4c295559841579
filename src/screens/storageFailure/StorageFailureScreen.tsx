import DatabaseZap from 'lucide-react-native/icons/database-zap';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useActions } from '@/hooks/useAppStore';

export function StorageFailureScreen(): ReactElement {
  const { hydrate } = useActions();
  return (
    <Screen header={null}>
      <EmptyState
        icon={DatabaseZap}
        title="Couldn't open your saved data"
        message="Your limits and launches haven't been changed. If trying again doesn't help, restart your phone."
        // Another failure leaves this screen in place.
        action={{ label: 'Try again', onPress: () => void hydrate().catch(() => undefined) }}
      />
    </Screen>
  );
}
