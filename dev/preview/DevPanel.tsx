import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { type ReactNode, useEffect, useReducer } from 'react';
import { setClockTime } from '../../src/domain/clockTime';
import { i18n } from '../../src/i18n';
import { DeviceSection } from './DeviceSection';
import type { PreviewControls } from './previewControls';
import { RemindersSection } from './RemindersSection';

const POLL_INTERVAL_MS = 200;
const QUEUE_SOURCES = ['widget', 'watch', 'shortcut', 'liveActivity'] as const;

export function DevPanel({ controls }: { controls: PreviewControls }): ReactNode {
  const { services } = controls;
  const { clock } = services;
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);

  // The fakes are plain objects that emit no change events.
  useEffect(() => {
    const timer = setInterval(rerender, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <div onChange={rerender}>
      <h2>Data</h2>
      <button onClick={controls.loadSampleData}>Load sample data</button>

      <h2>Clock</h2>
      <p>{format(clock.getNow(), 'EEE d MMM yyyy, HH:mm:ss')}</p>
      <button onClick={() => clock.advanceMinutes(15)}>+15 min</button>
      <button onClick={() => clock.advanceMinutes(60)}>+1 hour</button>
      <button onClick={() => clock.setNow(setClockTime(addDays(clock.getNow(), 1), '10:00'))}>
        Next day, 10:00
      </button>
      <button onClick={() => clock.setNow(new Date())}>Real time</button>

      <RemindersSection scheduler={services.reminderScheduler} />

      <h2>Queue a tap from</h2>
      {QUEUE_SOURCES.map(source => (
        <button key={source} onClick={() => controls.queueLog(source)}>
          {i18n.t(`application.sourceNames.${source}`)}
        </button>
      ))}

      <DeviceSection services={services} />
    </div>
  );
}
