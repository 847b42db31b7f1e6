/** The `localStorage` keys that stand in for system state. End-to-end tests set them to arrange it. */
export const PREVIEW_STORAGE_KEYS = {
  session: 'preview.session',
  signedOutTokens: 'preview.signedOutTokens',
  cameraPermission: 'preview.cameraPermission',
} as const;
