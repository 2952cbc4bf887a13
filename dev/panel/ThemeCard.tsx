import { PanelCard } from "./PanelCard";
import type { ColorScheme, ColorSchemeSetting } from "./useColorSchemeSetting";

interface ThemeCardProps {
  /** Null without the iframe: a page cannot change its own `prefers-color-scheme`. */
  readonly setting: ColorSchemeSetting | null;
}

const THEMES: readonly { label: string; colorScheme: ColorScheme }[] = [
  { label: "System", colorScheme: "light dark" },
  { label: "Light", colorScheme: "light" },
  { label: "Dark", colorScheme: "dark" },
];

export function ThemeCard({ setting }: ThemeCardProps) {
  return (
    <PanelCard title="Theme">
      {setting ? (
        <div className="segments" role="radiogroup" aria-label="Theme">
          {THEMES.map(({ label, colorScheme }) => (
            <label key={label}>
              <input
                type="radio"
                name="theme"
                checked={colorScheme === setting.colorScheme}
                onChange={() => setting.setColorScheme(colorScheme)}
              />
              {label}
            </label>
          ))}
        </div>
      ) : (
        <p className="hint">Follows the browser’s theme. Widen the window to choose one here.</p>
      )}
    </PanelCard>
  );
}
