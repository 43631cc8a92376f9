import { hash } from 'node:crypto';

/** The same digest as the device's `hashText`. */
export async function hashText(text: string) {
  return hash('sha256', text);
}
