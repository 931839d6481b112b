/** `payTestOrder(world, member, paymentId, { notify })` pays in the simulator; `notify: false` loses the notification. */
export { payDemoOrder as payTestOrder } from '../../dev/seed/payments.ts';

const cashierButtonNames = { pay: 'Pay', refuse: 'Refuse', walkAway: 'Walk away' };

/** Answers the preview's cashier sheet with `pay`, `refuse` or `walkAway`, and waits for it to close. */
export async function answerCashier(page, answer) {
  const cashier = page.getByRole('dialog', { name: 'WeChat Pay simulator' });
  await cashier.getByRole('button', { name: cashierButtonNames[answer], exact: true }).click();
  await cashier.waitFor({ state: 'detached' });
}
