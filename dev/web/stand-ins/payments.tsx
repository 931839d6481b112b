import type { CashierResult, LaunchParameters } from '@expat/contract/payments';
import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import type { Payments } from '../../../app/src/ports/payments';
import './cashier.css';

interface CashierOrder {
  description: string;
  amountFen: number;
}

async function callSimulator<Output>(
  resource: 'order' | 'payment',
  launch: LaunchParameters,
): Promise<Output> {
  const response = await fetch(`/api/dev/cashier/${resource}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(launch),
  });
  if (!response.ok) throw new Error(`The simulator answered ${response.status} for ${resource}`);
  return (await response.json()) as Output;
}

async function submitPayment(launch: LaunchParameters): Promise<CashierResult> {
  return (await callSimulator<{ result: CashierResult }>('payment', launch)).result;
}

function Cashier({
  order,
  onAnswer,
}: {
  order: CashierOrder;
  onAnswer: (answer: string) => void;
}): ReactNode {
  return (
    <dialog
      className="cashier"
      aria-label="WeChat Pay simulator"
      ref={(dialog) => dialog?.showModal()}
      onClose={({ currentTarget }) => onAnswer(currentTarget.returnValue)}
    >
      <form method="dialog">
        <small>WeChat Pay simulator · no real money</small>
        <p>{order.description}</p>
        <strong>¥{(order.amountFen / 100).toFixed(2)}</strong>
        <button value="pay">Pay</button>
        <button value="refuse">Refuse</button>
        <button value="walkAway">Walk away</button>
      </form>
    </dialog>
  );
}

async function showCashier(order: CashierOrder): Promise<string> {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);
  const answer = await new Promise<string>((resolve) =>
    root.render(<Cashier order={order} onAnswer={resolve} />),
  );
  root.unmount();
  container.remove();
  return answer;
}

/** A cashier sheet in place of the WeChat app. Set localStorage's `wechat` to `notInstalled` to remove WeChat. */
export const payments: Payments = {
  getWechatStatus: () =>
    Promise.resolve(localStorage.getItem('wechat') === 'notInstalled' ? 'notInstalled' : 'ready'),
  async openCashier(launch) {
    const answer = await showCashier(await callSimulator<CashierOrder>('order', launch));
    if (answer === 'pay') return submitPayment(launch);
    return answer === 'refuse' ? 'error' : 'cancelled';
  },
};
