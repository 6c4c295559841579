import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useActions, useAppData } from '@/hooks/useAppStore';

/** Offers the last removal back until the screen closes. It has no timeout, which wet hands could miss. */
export function UndoBar(): ReactElement | null {
  const { undoRemoveLaunch, discardRemovedLaunch } = useActions();
  const removedName = useAppData((state) => state.removedLocation?.location.name);

  useEffect(() => () => void discardRemovedLaunch(), [discardRemovedLaunch]);

  if (removedName === undefined) return null;
  return (
    <View role="alert" aria-live="polite">
      <Banner
        tone="info"
        icon={Trash}
        title="Removed"
        lines={[removedName]}
        action={<Button label="Undo" variant="outline" isSmall onPress={() => undoRemoveLaunch()} />}
      />
    </View>
  );
}
