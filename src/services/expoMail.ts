import * as MailComposer from 'expo-mail-composer';

import type { MailService } from './Services';

export const expoMail: MailService = {
  async compose({ recipient, subject, body }) {
    if (!(await MailComposer.isAvailableAsync())) return false;
    // The result is ignored: Android always reports "sent".
    await MailComposer.composeAsync({ recipients: [recipient], subject, body });
    return true;
  },
};
