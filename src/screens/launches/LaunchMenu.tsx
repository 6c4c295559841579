import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { layout } from '@/components/layout';
import { Sheet } from '@/components/Sheet';
import { findRemovalRefusal, type RemovalRefusal, type SavedLocation } from '@/domain/location';
import { useActions } from '@/hooks/useAppStore';
import { useSavedLocations } from '@/hooks/useLocations';
import { useSessionLocationId } from '@/hooks/useSession';

const REFUSAL_MESSAGES: Record<RemovalRefusal, string> = {
  onlyLaunch: 'This is your only launch. Add another before you remove it.',
  inSession: 'Paddling mode is watching this launch. Stop it before you remove the launch.',
};

interface LaunchMenuProps {
  location: SavedLocation;
  onEdit: () => void;
  onClose: () => void;
}

export function LaunchMenu({ location, onEdit, onClose }: LaunchMenuProps): ReactElement {
  const { removeLaunch } = useActions();
  const refusal = findRemovalRefusal(location, useSavedLocations(), useSessionLocationId());

  const handleEdit = (): void => {
    onClose();
    onEdit();
  };

  const handleRemove = (): void => {
    onClose();
    void removeLaunch(location.id);
  };

  return (
    <Sheet title={location.name} onClose={onClose}>
      <Button label="Edit launch" icon={Pencil} onPress={handleEdit} />
      <Button
        label="Remove launch"
        icon={Trash}
        variant="outline"
        isDisabled={refusal !== null}
        onPress={handleRemove}
      />
      {refusal && (
        <AppText variant="detail" isSecondary style={layout.centerText}>
          {REFUSAL_MESSAGES[refusal]}
        </AppText>
      )}
    </Sheet>
  );
}
