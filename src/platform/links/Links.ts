export type Links = {
  /** Hands `url` to the app that handles it, such as the dialer or the map app. */
  openUrl: (url: string) => Promise<void>;
  /** Shows a web page in the in-app browser. */
  openWebPage: (url: string) => Promise<void>;
  /** Opens this app's page in the system settings. */
  openAppSettings: () => Promise<void>;
};
