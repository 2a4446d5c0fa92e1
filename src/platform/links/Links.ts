export type Links = {
  /** Opens `url` in the app that handles it, such as the dialer or the map app. */
  openUrl: (url: string) => Promise<void>;
  /** Shows a web page in the in-app browser. */
  openWebPage: (url: string) => Promise<void>;
  /** Runs a vendor's sign-in. Returns the URL that it redirected to, or null if it was closed. */
  openAuthSession: (url: string, returnUrl: string) => Promise<string | null>;
  /** Opens this app's page in the system settings. */
  openAppSettings: () => Promise<void>;
};
