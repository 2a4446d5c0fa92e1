import { createRoot } from 'react-dom/client';
import { DevPanel } from './DevPanel';

/** Mounts the panel beside the body, which is the phone frame. */
export function mountDevPanel(): void {
  const container = document.createElement('aside');
  container.id = 'dev-panel';
  document.documentElement.append(container);
  createRoot(container).render(<DevPanel />);
}
