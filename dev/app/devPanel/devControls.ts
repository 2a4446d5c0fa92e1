import { create } from 'zustand';

type DevValue = boolean | string;

export type DevControl =
  | { kind: 'switch'; label: string }
  | { kind: 'text'; label: string }
  | { kind: 'action'; label: string; onPress: () => void };

type DevSetting<Value> = {
  getValue: () => Value;
  /** Returns the function that unsubscribes. */
  subscribe: (listener: () => void) => () => void;
};

type DevPanelState = { controls: DevControl[]; valuesByLabel: Record<string, DevValue> };

export const useDevPanelStore = create<DevPanelState>(() => ({ controls: [], valuesByLabel: {} }));

export function setDevValue(label: string, value: DevValue): void {
  useDevPanelStore.setState(({ valuesByLabel }) => ({
    valuesByLabel: { ...valuesByLabel, [label]: value },
  }));
}

function addControl(control: DevControl): void {
  useDevPanelStore.setState(({ controls }) => ({ controls: [...controls, control] }));
}

function defineDevSetting<Value extends DevValue>(
  control: DevControl,
  initialValue: Value,
): DevSetting<Value> {
  const { label } = control;
  addControl(control);
  setDevValue(label, initialValue);
  return {
    getValue: () => useDevPanelStore.getState().valuesByLabel[label] as Value,
    subscribe: (listener) =>
      useDevPanelStore.subscribe((state, previousState) => {
        if (state.valuesByLabel[label] !== previousState.valuesByLabel[label]) listener();
      }),
  };
}

export function defineDevSwitch(label: string): DevSetting<boolean> {
  return defineDevSetting<boolean>({ kind: 'switch', label }, false);
}

export function defineDevText(label: string, initialValue: string): DevSetting<string> {
  return defineDevSetting({ kind: 'text', label }, initialValue);
}

export function defineDevAction(label: string, onPress: () => void): void {
  addControl({ kind: 'action', label, onPress });
}
