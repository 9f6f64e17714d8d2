import { useEffect, useRef, useState } from 'react';
import { createRoot } from 'react-dom/client';
import { DEVICE_READY_MESSAGE, type DeviceControls } from '../device/deviceControls';
import { DEFAULT_DEVICE_NAME, DEVICE_NAME } from '../device/deviceName';
import { ControlPanel } from './ControlPanel';
import './panel.css';

const OTHER_DEVICE_NAME = DEVICE_NAME === DEFAULT_DEVICE_NAME ? 'Phone 2' : DEFAULT_DEVICE_NAME;

function PreviewPage() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [controls, setControls] = useState<DeviceControls>();

  useEffect(() => {
    function handleMessage(event: MessageEvent) {
      if (event.data === DEVICE_READY_MESSAGE) {
        setControls(frameRef.current?.contentWindow?.deviceControls);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  return (
    <main className="preview-page">
      <iframe ref={frameRef} title={DEVICE_NAME} src={window.location.href} />
      <aside>
        <header>
          <div>
            <h1>Jurat preview</h1>
            <p>{DEVICE_NAME}</p>
          </div>
          <a href={`?device=${encodeURIComponent(OTHER_DEVICE_NAME)}`} target="_blank">
            Open {OTHER_DEVICE_NAME}
          </a>
        </header>
        {controls && <ControlPanel controls={controls} />}
      </aside>
    </main>
  );
}

export function renderPreviewPage(container: HTMLElement): void {
  createRoot(container).render(<PreviewPage />);
}
