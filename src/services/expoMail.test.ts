import * as MailComposer from 'expo-mail-composer';

import { expoMail } from './expoMail';

jest.mock('expo-mail-composer', () => ({ isAvailableAsync: jest.fn(), composeAsync: jest.fn() }));

const DRAFT = { recipient: 'feedback@skeg.example', subject: 'Skeg feedback', body: 'Version 1.2.3' };

beforeEach(() => jest.clearAllMocks());

it('opens the composer with the draft', async () => {
  jest.mocked(MailComposer.isAvailableAsync).mockResolvedValue(true);

  expect(await expoMail.compose(DRAFT)).toBe(true);
  expect(MailComposer.composeAsync).toHaveBeenCalledWith({
    recipients: [DRAFT.recipient],
    subject: DRAFT.subject,
    body: DRAFT.body,
  });
});

it('resolves false when the phone has no mail account', async () => {
  jest.mocked(MailComposer.isAvailableAsync).mockResolvedValue(false);

  expect(await expoMail.compose(DRAFT)).toBe(false);
  expect(MailComposer.composeAsync).not.toHaveBeenCalled();
});
