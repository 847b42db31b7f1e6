// Chromium renders its address bar's popups for each new context, which costs a CPU second per test.
const ADDRESS_BAR_FEATURES = ['WebUIOmniboxAimPopup', 'WebUIOmniboxPopup'];

// Chromium reads only the last --disable-features, so this one repeats what Playwright disables.
const PLAYWRIGHT_DISABLED_FEATURES = [
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'SuppressFullscreenFromUnfocusedView',
  'TcpPortRandomizationWin',
  'ThirdPartyStoragePartitioning',
];

export const CHROMIUM_ARGS = [
  `--disable-features=${[...ADDRESS_BAR_FEATURES, ...PLAYWRIGHT_DISABLED_FEATURES].join(',')}`,
];
