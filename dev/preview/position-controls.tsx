import { type ReactElement, useEffect, useState } from 'react';
import { selectAddresses } from '../../src/modules/address/store/address.selector';
import type { Coordinates } from '../../src/shared/geo';
import { useAppSelector } from '../../src/store/hooks';
import { DEMO_ROUTE, START_POSITION } from '../demo/town';
import type { Device } from '../stand-ins/device';
import { createApproach, createDrive } from './drive';

const STEP_INTERVAL_MS = 250;

interface PositionControlsProps {
  device: Device;
  position: Coordinates;
}

export function PositionControls({
  device,
  position,
}: PositionControlsProps): ReactElement {
  const addresses = useAppSelector(selectAddresses);
  const [destinationId, setDestinationId] = useState('');
  const [drive, setDrive] = useState<Coordinates[]>([]);
  const [isPlaying, setIsPlaying] = useState(false);
  const positionText = `${position.lat.toFixed(5)}, ${position.lng.toFixed(5)}`;

  useEffect(() => {
    const [nextPosition, ...remainingDrive] = drive;
    if (!isPlaying || !nextPosition) {
      setIsPlaying(false);
      return;
    }
    const timer = setTimeout(() => {
      device.update({ position: nextPosition });
      setDrive(remainingDrive);
    }, STEP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [device, drive, isPlaying]);

  function togglePlayback(): void {
    if (drive.length === 0) {
      const destination = addresses.find(({ id }) => id === destinationId);
      setDrive(
        destination
          ? createApproach(position, destination)
          : createDrive(DEMO_ROUTE),
      );
    }
    setIsPlaying(!isPlaying);
  }

  function moveToPosition(nextPosition: Coordinates): void {
    setDrive([]);
    device.update({ position: nextPosition });
  }

  function moveToTypedPosition(text: string): void {
    const [lat = NaN, lng = NaN] = text.split(',').map(parseFloat);
    if (text !== positionText && Math.abs(lat) <= 90 && Math.abs(lng) <= 180) {
      moveToPosition({ lat, lng });
    }
  }

  return (
    <section>
      <h2>Position</h2>
      <label>
        Latitude, longitude
        <input
          key={positionText}
          type="text"
          defaultValue={positionText}
          onBlur={({ target }) => moveToTypedPosition(target.value)}
          onKeyDown={event =>
            event.key === 'Enter' && event.currentTarget.blur()
          }
        />
      </label>
      <label>
        Drive
        <select
          value={destinationId}
          onChange={({ target }) => {
            setDestinationId(target.value);
            setDrive([]);
          }}
        >
          <option value="">Along the demo route</option>
          {addresses.map(({ id, label }) => (
            <option key={id} value={id}>
              To {label}
            </option>
          ))}
        </select>
      </label>
      <div className="row">
        <button onClick={togglePlayback}>{isPlaying ? 'Pause' : 'Play'}</button>
        <button onClick={() => moveToPosition(START_POSITION)}>
          Reset position
        </button>
      </div>
    </section>
  );
}
