import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Mail from 'lucide-react-native/icons/mail';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { FieldError } from '@/components/FieldError';
import { layout } from '@/components/layout';
import { LinkRow } from '@/components/ListRow';
import { useServices } from '@/hooks/useAppStore';
import { SPACING } from '@/theme';

function AddressFallback(): ReactElement {
  const { device, appInfo } = useServices();
  const [copyOutcome, setCopyOutcome] = useState<'copied' | 'failed' | null>(null);
  const isCopied = copyOutcome === 'copied';

  const handleCopy = (): Promise<void> =>
    device.copyText(appInfo.feedbackAddress).then(
      () => setCopyOutcome('copied'),
      () => setCopyOutcome('failed'),
    );

  return (
    <View aria-live="polite" style={styles.fallback}>
      <AppText variant="detail" isSecondary>
        Skeg couldn&apos;t open a mail app. Write to this address, and mention version {appInfo.version}.
      </AppText>
      <View style={[layout.spreadRow, styles.address]}>
        <AppText selectable variant="bodyStrong" style={layout.shrink}>
          {appInfo.feedbackAddress}
        </AppText>
        <Button
          label={isCopied ? 'Copied' : 'Copy'}
          icon={isCopied ? Check : Copy}
          variant="outline"
          isSmall
          onPress={handleCopy}
        />
      </View>
      {copyOutcome === 'failed' && (
        <FieldError message="Couldn't copy. Press and hold the address instead." />
      )}
    </View>
  );
}

export function FeedbackCard(): ReactElement {
  const { mail, appInfo } = useServices();
  const [isMailUnavailable, setIsMailUnavailable] = useState(false);

  const handleCompose = async (): Promise<void> => {
    const isComposed = await mail
      .compose({
        recipient: appInfo.feedbackAddress,
        subject: `Skeg ${appInfo.version} feedback`,
        body: `\n\nSkeg version ${appInfo.version}`,
      })
      .catch(() => false);
    setIsMailUnavailable(!isComposed);
  };

  return (
    <ListCard>
      <LinkRow icon={Mail} title="Send Feedback" onPress={handleCompose} />
      {isMailUnavailable && <AddressFallback />}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  fallback: { gap: SPACING.sm, paddingVertical: SPACING.md },
  address: { rowGap: SPACING.sm },
});
