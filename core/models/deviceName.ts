type Device =
  | { kind: 'browser'; system: string | null }
  | { kind: 'phone'; model: string | null };

const BROWSER = 'Browser on ';
const UNKNOWN_SYSTEM = 'a computer';
const UNKNOWN_MODEL = 'Phone';

/** The server keeps the name in English, so that each device can word it in its own language. */
export function writeDeviceName(device: Device): string {
  const name =
    device.kind === 'browser'
      ? BROWSER + (device.system ?? UNKNOWN_SYSTEM)
      : (device.model ?? UNKNOWN_MODEL);
  return name.slice(0, 60);
}

export function readDeviceName(name: string): Device {
  if (!name.startsWith(BROWSER))
    return { kind: 'phone', model: name === UNKNOWN_MODEL ? null : name };
  const system = name.slice(BROWSER.length);
  return { kind: 'browser', system: system === UNKNOWN_SYSTEM ? null : system };
}
