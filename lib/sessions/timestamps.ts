export function offsetTimestamp(timestamp: string, offsetMs: number): string {
  return new Date(Date.parse(timestamp) + offsetMs).toISOString();
}

export function getLaterTimestamp(first: string, second: string): string {
  return first > second ? first : second;
}
