import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/Card';
import { LinkRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';

import { DisplaySection } from './DisplaySection';
import { FeedbackCard } from './FeedbackCard';
import { LocationSection } from './LocationSection';
import { SafetySection } from './SafetySection';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen isTab header={<TabHeader title="Settings" />}>
      <FeedbackCard />
      <LocationSection />
      <DisplaySection />
      <SafetySection />
      <ListCard>
        <LinkRow icon={Info} title="About and disclaimer" onPress={() => navigation.navigate('About')} />
      </ListCard>
    </Screen>
  );
}
