/** The server's OAuth callback redirects here, which returns the user to the app. */
export const VENDOR_RETURN_URL = 'plumtally://google-health';
