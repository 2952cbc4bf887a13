interface TimeZoneSelectProps {
  readonly timeZone: string;
  readonly onChange: (timeZone: string) => void;
}

/** The browser's list has neither UTC nor the aliases that it can report as its own zone. */
const TIME_ZONES = new Set([
  "UTC",
  Intl.DateTimeFormat().resolvedOptions().timeZone,
  ...Intl.supportedValuesOf("timeZone"),
]);

const OPTIONS = [...TIME_ZONES].map((timeZone) => <option key={timeZone}>{timeZone}</option>);

export function TimeZoneSelect({ timeZone, onChange }: TimeZoneSelectProps) {
  return (
    <label className="row">
      Time zone
      <select value={timeZone} onChange={(event) => onChange(event.target.value)}>
        {OPTIONS}
      </select>
    </label>
  );
}
