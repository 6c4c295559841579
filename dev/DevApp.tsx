import { type ReactElement, useEffect, useState } from 'react';
import { Linking, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/App';
import { layout } from '@/components/layout';
import { listScenarios } from '@test/fakes/scenarios';
import type { Scenario } from '@test/fakes/scenarios/scenario';
import { SAMPLE_SCENARIO } from '@test/fakes/scenarios/weatherScenarios';

import { ThemedDevBar } from './DevBar';
import { type DevSession, LIVE_SCENARIO, startDevScenario } from './startDevScenario';

async function findInitialScenario(): Promise<Scenario> {
  const name = /[?&]scenario=([\w-]+)/.exec((await Linking.getInitialURL()) ?? '')?.[1];
  return [LIVE_SCENARIO, ...listScenarios()].find((scenario) => scenario.name === name) ?? SAMPLE_SCENARIO;
}

export function DevApp(): ReactElement | null {
  const [session, setSession] = useState<DevSession | null>(null);

  useEffect(() => {
    void findInitialScenario().then(async (scenario) => setSession(await startDevScenario(scenario, false)));
  }, []);

  const handleSelect = async (scenario: Scenario): Promise<void> => {
    setSession(null);
    setSession(await startDevScenario(scenario, scenario !== LIVE_SCENARIO));
  };

  if (!session) return null;
  return (
    <SafeAreaProvider>
      <ThemedDevBar session={session} onSelect={handleSelect} />
      <View style={layout.fill}>
        <App store={session.store} services={session.services} />
      </View>
    </SafeAreaProvider>
  );
}
