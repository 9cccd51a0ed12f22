import { confirmAction } from '@/services/platform/dialogs';

import { pressAlertButton, showAlert } from '../../support/alerts';

const CONFIRMATION = {
  title: 'Delete this log?',
  message: 'It is removed.',
  confirmTitle: 'Delete',
};

it.each([
  ['Delete', true],
  ['Cancel', false],
])('resolves %s to %s', async (buttonTitle, expected) => {
  const result = confirmAction(CONFIRMATION);

  pressAlertButton(buttonTitle);

  await expect(result).resolves.toBe(expected);
});

it('treats a tap outside the alert as Cancel', async () => {
  const result = confirmAction(CONFIRMATION);

  const [, , , options] = showAlert.mock.lastCall!;
  options?.onDismiss?.();

  await expect(result).resolves.toBe(false);
});
