import { useState, type ReactElement } from 'react';
import { setDevValue, useDevPanelStore, type DevControl } from './devControls';

function DevControlInput({ control }: { control: DevControl }): ReactElement {
  const { label } = control;
  const value = useDevPanelStore((state) => state.valuesByLabel[label]);

  if (control.kind === 'action') return <button onClick={control.onPress}>{label}</button>;
  return (
    <label>
      {label}
      {control.kind === 'switch' ? (
        <input
          type="checkbox"
          role="switch"
          checked={value === true}
          onChange={(event) => setDevValue(label, event.target.checked)}
        />
      ) : (
        <input
          type="text"
          value={String(value)}
          onChange={(event) => setDevValue(label, event.target.value)}
        />
      )}
    </label>
  );
}

/** Lists the controls that the stand-ins have defined. */
export function DevPanel(): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const controls = useDevPanelStore((state) => state.controls);
  return (
    <>
      <header>
        <h1>Plumtally preview</h1>
        <p>
          The phone app, with stand-ins for the camera, maps and other native parts. Sign in with a
          login that <code>npm run dev</code> printed.
        </p>
      </header>
      <button aria-expanded={isExpanded} onClick={() => setIsExpanded(!isExpanded)}>
        Dev panel
      </button>
      {isExpanded && (
        <div>
          {controls.map((control) => (
            <DevControlInput key={control.label} control={control} />
          ))}
        </div>
      )}
    </>
  );
}
