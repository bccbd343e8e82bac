import type { Observable } from '@legendapp/state';
import { z } from 'zod';
import { type DeviceState, deviceStateSchema } from '../fakes/DeviceState';

/** One control for each field of `deviceStateSchema`. Changes are mirrored in the URL. */
export function ControlPanel({ device$ }: { device$: Observable<DeviceState> }) {
  const initialValues: Record<string, string | number> = device$.peek();

  function setField(name: string, value: string) {
    const result = deviceStateSchema.safeParse({ ...device$.peek(), [name]: value });
    if (result.success) {
      device$.set(result.data);
      const url = new URL(window.location.href);
      url.searchParams.set(name, value);
      window.history.replaceState(null, '', url);
    }
  }

  return (
    <aside className="controls">
      <h1>Simulated phone</h1>
      {Object.entries(deviceStateSchema.shape).map(([name, fieldSchema]) => {
        const valueSchema = fieldSchema.unwrap();
        const controlProps = {
          id: name,
          defaultValue: initialValues[name],
          onChange: (event: { target: { value: string } }) => setField(name, event.target.value),
        };
        return (
          <label key={name} htmlFor={name}>
            {fieldSchema.description}
            {valueSchema instanceof z.ZodEnum ? (
              <select {...controlProps}>
                {valueSchema.options.map((option) => (
                  <option key={option}>{option}</option>
                ))}
              </select>
            ) : (
              <input type="number" step="0.0001" {...controlProps} />
            )}
          </label>
        );
      })}
      <a href="?seed=sample">Reset to the sample library</a>
      <a href="?seed=large">Reset to 50,000 pictures (slow)</a>
      <a href="?seed=empty">Reset to a fresh install</a>
    </aside>
  );
}
