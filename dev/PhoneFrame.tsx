import { type ReactNode, useRef } from 'react';

import type { AppStatus } from '@/services/appState';

import { CONDITIONS } from './simulator';

const CONTROLS = { appStatus: ['active', 'inactive', 'background'], ...CONDITIONS };

/** Shows the app at phone size in a wide window, beside the controls of the simulator. */
export function PhoneFrame(): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);

  function handleChange(condition: string, value: string): void {
    const simulator = frameRef.current?.contentWindow?.simulator;
    if (!simulator) return;
    if (condition === 'appStatus') simulator.setAppStatus(value as AppStatus);
    else Object.assign(simulator, { [condition]: value });
  }

  return (
    <div
      style={{
        flex: 1,
        display: 'flex',
        gap: 32,
        alignItems: 'center',
        justifyContent: 'center',
        background: '#4a463f',
        color: 'white',
        font: '14px system-ui',
      }}
    >
      <iframe
        ref={frameRef}
        title="Dayfolio"
        src={location.href}
        style={{ width: 390, height: 'min(844px, 96vh)', borderRadius: 24 }}
      />
      <div style={{ display: 'grid', gap: 12 }}>
        {['sample', 'empty', 'large'].map((diaryName) => (
          <a key={diaryName} href={`?diary=${diaryName}`} style={{ textDecoration: 'underline' }}>
            {diaryName} diary
          </a>
        ))}
        {Object.entries(CONTROLS).map(([condition, values]) => (
          <label key={condition} style={{ display: 'grid' }}>
            {condition}
            <select
              style={{ color: 'black', padding: 4 }}
              onChange={({ target }) => handleChange(condition, target.value)}
            >
              {values.map((value) => (
                <option key={value}>{value}</option>
              ))}
            </select>
          </label>
        ))}
      </div>
    </div>
  );
}
