import { type ColorScheme, setColorScheme, useColorSchemeSetting } from "./colorSchemeSetting";
import { PanelCard } from "./PanelCard";

const THEMES: readonly { label: string; colorScheme: ColorScheme }[] = [
  { label: "System", colorScheme: undefined },
  { label: "Light", colorScheme: "light" },
  { label: "Dark", colorScheme: "dark" },
];

export function ThemeCard() {
  const selectedScheme = useColorSchemeSetting();
  return (
    <PanelCard title="Theme">
      <div className="segments" role="radiogroup" aria-label="Theme">
        {THEMES.map(({ label, colorScheme }) => (
          <label key={label}>
            <input
              type="radio"
              name="theme"
              checked={colorScheme === selectedScheme}
              onChange={() => setColorScheme(colorScheme)}
            />
            {label}
          </label>
        ))}
      </div>
    </PanelCard>
  );
}
