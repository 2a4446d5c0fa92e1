export type BackgroundTask = {
  /**
   * Lets the system run `task` periodically while the app is not open, at times of its choosing.
   * Call once, at module scope: Android runs the task without mounting any component.
   */
  register(task: () => Promise<void>): void;
};
