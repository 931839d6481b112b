import { type ReactNode, useEffect, useState } from 'react';
import { callerAddresses, type PanelState } from '../../panel-state';
import type { PanelMessage } from './messages';

interface PanelProps {
  phoneCount: number;
  onPhoneCountChange: (count: number) => void;
  tell: (phone: number, message: PanelMessage) => void;
}

type State = PanelState & { isOffline: boolean };

const clockSteps = { '+10 min': 10, '+1 hour': 60, '+1 day': 24 * 60, '+1 week': 7 * 24 * 60 };

async function request<Reply>(path: string, method = 'GET', body?: object): Promise<Reply> {
  const response = await fetch(path, {
    method,
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  return (await response.json()) as Reply;
}

async function readState(): Promise<State> {
  return {
    ...(await request<PanelState>('/api/dev/panel')),
    isOffline: await request<boolean>('/dev/offline'),
  };
}

export function Panel({ phoneCount, onPhoneCountChange, tell }: PanelProps): ReactNode {
  const [state, setState] = useState<State>();
  useEffect(() => {
    const poll = (): void => void readState().then(setState, () => setState(undefined));
    const timer = setInterval(poll, 1000);
    poll();
    return () => clearInterval(timer);
  }, []);
  if (!state) return <aside>Waiting for the server…</aside>;

  const phones = ['A', 'B'].slice(0, phoneCount);

  async function change(path: string, method: string, body?: object): Promise<void> {
    await request(path, method, body);
    phones.forEach((_name, phone) => tell(phone, { type: 'networkChanged' }));
    setState(await readState());
  }

  async function signIn(phone: number, address: string): Promise<void> {
    tell(phone, { type: 'signIn', session: await request('/api/dev/sessions', 'POST', { address }) });
  }

  return (
    <aside>
      <h1>Dev panel</h1>
      <p>The demo’s people, businesses and reviews are invented. No real mail, SMS or money is sent.</p>

      {state.accounts.length > 0 && <h2>Sign in as</h2>}
      {state.accounts.map(({ address, displayName, kind }) => (
        <div key={address} className="line">
          <span>
            {displayName} <small>{kind}</small>
          </span>
          {phones.map((name, phone) => (
            <button
              key={name}
              aria-label={`Sign in as ${displayName} on phone ${name}`}
              onClick={() => void signIn(phone, address)}
            >
              Phone {name}
            </button>
          ))}
        </div>
      ))}

      <h2>Surroundings</h2>
      <label className="line">
        <span>Second phone</span>
        <input
          type="checkbox"
          checked={phoneCount === 2}
          onChange={({ target }) => onPhoneCountChange(target.checked ? 2 : 1)}
        />
      </label>
      <label className="line">
        <span>Offline</span>
        <input
          type="checkbox"
          defaultChecked={state.isOffline}
          onChange={({ target }) => void change('/dev/offline', target.checked ? 'PUT' : 'DELETE')}
        />
      </label>
      <label className="line">
        <span>Detected city</span>
        <select
          value={state.detectedCity}
          onChange={({ target }) => void change('/api/dev/city', 'POST', { city: target.value })}
        >
          {Object.keys(callerAddresses).map((city) => (
            <option key={city}>{city}</option>
          ))}
        </select>
      </label>

      <h2>Server clock</h2>
      <p>
        {new Date(state.now).toLocaleString('en-GB', {
          timeZone: 'Asia/Shanghai',
          dateStyle: 'medium',
          timeStyle: 'short',
        })}{' '}
        in Shanghai
      </p>
      <div className="line">
        {Object.entries(clockSteps).map(([label, minutes]) => (
          <button key={label} onClick={() => void change('/api/dev/clock', 'POST', { minutes })}>
            {label}
          </button>
        ))}
      </div>

      <h2>Codes and pushes just sent</h2>
      {state.deliveries.length === 0 && <p>None yet.</p>}
      {state.deliveries.map(({ channel, to, text, code }, index) => (
        <div key={index} className="delivery">
          <small>
            {channel} to {to}
          </small>
          {code ? <code>{code}</code> : text}
        </div>
      ))}
    </aside>
  );
}
