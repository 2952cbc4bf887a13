/** One reading of the clock. Every rule in an operation uses the same one. */
export interface Moment {
  readonly nowMs: number;
  readonly timeZone: string;
}

export function toIsoString({ nowMs }: Moment): string {
  return new Date(nowMs).toISOString();
}
