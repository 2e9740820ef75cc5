import type { ReactNode } from 'react';
import { isLocationFailure } from '../../src/services/LocationProvider';
import { DEFAULT_COORDINATES } from '../../test/fakes/deviceFakes';
import { DEFAULT_ACCOUNT_ID } from '../../test/fakes/FakeSyncStore';
import { FAKE_UV_MODES } from '../FakeUvProvider';
import type { PreviewServices } from './createPreviewServices';
import { getFontScale } from './fontScale';

interface SelectProps<T extends string> {
  label: string;
  options: readonly T[];
  value: T;
  onChange(value: T): void;
}

function Select<T extends string>({ label, options, value, onChange }: SelectProps<T>): ReactNode {
  return (
    <label>
      {label}
      <select value={value} onChange={event => onChange(event.target.value as T)}>
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

export function DeviceSection({ services }: { services: PreviewServices }): ReactNode {
  const { lifecycle, locationProvider, network, reminderScheduler, syncStore, uvProvider } =
    services;

  // On a phone these change outside the app, so each change is followed by a return to it.
  return (
    <div onChange={() => lifecycle.enterForeground()}>
      <h2>Device</h2>
      <Select
        label="Notification permission"
        options={['undetermined', 'granted', 'denied']}
        value={reminderScheduler.permission}
        onChange={permission => (reminderScheduler.permission = permission)}
      />
      <Select
        label="Location"
        options={['allowed', 'locationDenied', 'locationUnavailable']}
        value={isLocationFailure(locationProvider.result) ? locationProvider.result : 'allowed'}
        onChange={value =>
          (locationProvider.result = value === 'allowed' ? DEFAULT_COORDINATES : value)
        }
      />
      <Select
        label="Network"
        options={['online', 'offline']}
        value={network.isOnline ? 'online' : 'offline'}
        onChange={value => network.setOnline(value === 'online')}
      />
      <Select
        label="Weather service"
        options={FAKE_UV_MODES}
        value={uvProvider.mode}
        onChange={mode => (uvProvider.mode = mode)}
      />
      <Select
        label="iCloud account"
        options={[DEFAULT_ACCOUNT_ID, 'account-2', 'none']}
        value={syncStore.accountId ?? 'none'}
        onChange={value => (syncStore.accountId = value === 'none' ? null : value)}
      />
      <Select
        label="Text size"
        options={['1', '1.235', '1.786', '3.1']}
        value={String(getFontScale())}
        onChange={fontScale => location.assign(`?fontScale=${fontScale}`)}
      />
    </div>
  );
}
