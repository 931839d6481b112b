import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import type { Scanner, ScannerViewProps } from '../../../app/src/ports/scanner';
import { space, usePalette } from '../../../app/src/ui';

const instructions = 'Camera stand-in: choose, drop or paste a screenshot of a ticket';

async function decodeQrCode(image: Blob): Promise<string | undefined> {
  const { default: jsQR } = await import('jsqr');
  const bitmap = await createImageBitmap(image);
  const { width, height } = bitmap;
  const context = new OffscreenCanvas(width, height).getContext('2d') as OffscreenCanvasRenderingContext2D;
  context.drawImage(bitmap, 0, 0);
  return jsQR(context.getImageData(0, 0, width, height).data, width, height)?.data;
}

/** Takes an image file in place of a camera frame. */
function ScannerView({ onScan }: ScannerViewProps): ReactNode {
  const { white } = usePalette();
  const [hasFailed, setFailed] = useState(false);

  async function scanImage(image: Blob | undefined): Promise<void> {
    if (!image) return;
    const content = await decodeQrCode(image).catch(() => undefined);
    setFailed(!content);
    if (content) onScan(content);
  }

  const handlePaste = useEffectEvent(
    (event: ClipboardEvent) => void scanImage(event.clipboardData?.files[0]),
  );
  useEffect(() => {
    const controller = new AbortController();
    document.addEventListener('paste', (event) => handlePaste(event), { signal: controller.signal });
    return () => controller.abort();
  }, []);

  return (
    <div
      style={{ margin: 'auto', padding: space.xl, color: white, font: '14px system-ui', textAlign: 'center' }}
    >
      {hasFailed ? 'No QR code in that image. Try another.' : instructions}
      <input
        type="file"
        accept="image/*"
        aria-label={instructions}
        onChange={({ target }) => {
          void scanImage(target.files?.[0]);
          // Lets the same file be chosen again.
          target.value = '';
        }}
        style={{
          position: 'absolute',
          inset: 0,
          width: '100%',
          height: '100%',
          opacity: 0,
          cursor: 'pointer',
        }}
      />
    </div>
  );
}

export const scanner: Scanner = { View: ScannerView };
