import { type ReactElement, useSyncExternalStore } from 'react';
import { DEMO_DRIVER, DEMO_PASSWORD } from '../demo/drivers';
import type { Device, DeviceEvent, DeviceState } from '../stand-ins/device';
import { getSignInDeepLink } from './mail';
import { PositionControls } from './position-controls';

const SELECT_FIELDS = [
  ['accuracyFt', 'Accuracy (ft)', [15, 30, 100, 200, 1000, 3000]],
  [
    'locationPermission',
    'Location permission',
    ['notAsked', 'denied', 'blocked', 'foreground', 'background'],
  ],
  [
    'notificationPermission',
    'Notifications',
    ['notAsked', 'granted', 'denied'],
  ],
  ['promptAnswer', 'Answer to prompts', ['allow', 'denyBackground', 'deny']],
] as const;

const CHECKBOX_FIELDS = [
  ['isLocationEnabled', 'Location services'],
  ['isPrecise', 'Precise location'],
  ['hasGpsSignal', 'GPS signal'],
  ['isOnline', 'Online'],
  ['isSilenced', 'Silenced'],
  ['isForeground', 'App in the foreground'],
] as const;

export function Panel({ device }: { device: Device }): ReactElement {
  const { subscribe } = device.changed;
  const state = useSyncExternalStore(subscribe, () => device.state);
  const events = useSyncExternalStore(subscribe, () => device.events);

  // A phone's permissions change in its settings, so the app sees them on resume.
  function updateSelectedOption(changes: Partial<DeviceState>): void {
    device.update(changes);
    if ('notificationPermission' in changes && state.isForeground) {
      device.update({ isForeground: false });
      device.update({ isForeground: true });
    }
  }

  async function openLatestLink(): Promise<void> {
    const response = await fetch('/mail/email');
    const mail: { text: string } | undefined = (await response.json()).at(-1);
    if (mail) {
      device.linkOpened.emit(getSignInDeepLink(mail.text));
    } else {
      device.recordEvent({ type: 'link', text: 'The inbox is empty.' });
    }
  }

  function pressEvent({ addressId }: DeviceEvent): void {
    device.update({ isForeground: true });
    device.notificationPressed.emit(addressId!);
  }

  return (
    <>
      <section>
        <h2>Demo login</h2>
        {DEMO_DRIVER.email} / {DEMO_PASSWORD}
        <button onClick={openLatestLink}>Open the latest e-mailed link</button>
      </section>
      <PositionControls device={device} position={state.position} />
      <section>
        <h2>Phone</h2>
        {SELECT_FIELDS.map(([key, label, options]) => (
          <label key={key}>
            {label}
            <select
              value={state[key]}
              onChange={({ target }) =>
                updateSelectedOption({ [key]: options[target.selectedIndex] })
              }
            >
              {options.map(option => (
                <option key={option}>{option}</option>
              ))}
            </select>
          </label>
        ))}
        {CHECKBOX_FIELDS.map(([key, label]) => (
          <label key={key}>
            {label}
            <input
              type="checkbox"
              checked={state[key]}
              onChange={({ target }) =>
                device.update({ [key]: target.checked })
              }
            />
          </label>
        ))}
      </section>
      <section role="log">
        <h2>Notifications and speech</h2>
        {events.length === 0 && 'Start alerts in the app, then play a drive.'}
        {events
          .map((event, index) => (
            <button
              key={index}
              className="event"
              disabled={!event.addressId}
              onClick={() => pressEvent(event)}
            >
              <small>{event.type}</small>
              {event.title && <b>{event.title}</b>}
              {event.text}
            </button>
          ))
          .reverse()}
      </section>
    </>
  );
}
