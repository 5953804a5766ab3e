export function formatSeconds(durationMs: number): string {
  return `${durationMs / 1000} s`;
}
