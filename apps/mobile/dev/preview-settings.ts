/** Keys in `localStorage` that change the browser preview's stand-ins at the next page load. */
export const previewSettingKeys = {
  /** Replaces the dev server's address. */
  apiUrl: 'preview.api-url',
  /** Milliseconds that are added to the device's clock. */
  clockOffsetMs: 'preview.clock-offset-ms',
  /** The JSON of a sign-in response. The next page load signs in with it and removes it. */
  signInResult: 'preview.sign-in-result',
  /** With any value, the simulated device has a passcode and the app locks. */
  hasPasscode: 'preview.has-passcode',
  /** With any value, the user has denied the camera permission. */
  isCameraDenied: 'preview.is-camera-denied',
  /** With any value, the camera fails to start. */
  isCameraUnavailable: 'preview.is-camera-unavailable',
};
