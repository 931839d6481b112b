import { type ReactNode, useRef, useState } from 'react';
import { createRoot } from 'react-dom/client';
import type { PanelMessage } from './messages';
import { Panel } from './Panel';
import './workbench.css';

const phones = [
  { name: 'Phone A', address: window.location.href },
  { name: 'Phone B', address: '/dev/second-phone' },
];

function Workbench(): ReactNode {
  const [phoneCount, setPhoneCount] = useState(1);
  const frames = useRef<(HTMLIFrameElement | null)[]>([]);
  const tell = (phone: number, message: PanelMessage): void =>
    frames.current[phone]?.contentWindow?.postMessage(message, '*');

  return (
    <main className="workbench">
      {phones.slice(0, phoneCount).map(({ name, address }, index) => (
        <iframe
          key={name}
          ref={(frame) => void (frames.current[index] = frame)}
          title={name}
          src={address}
          allow="camera *; geolocation *; fullscreen *"
        />
      ))}
      <Panel phoneCount={phoneCount} onPhoneCountChange={setPhoneCount} tell={tell} />
    </main>
  );
}

export function mount(root: HTMLElement): void {
  createRoot(root).render(<Workbench />);
}
