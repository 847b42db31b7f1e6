const { withMainActivity } = require('expo/config-plugins');

const METHOD_NAME = 'openPrivacyNoticeIfRequested';

function buildMethods(privacyNoticeUrl) {
  return `
  override fun onPostCreate(savedInstanceState: android.os.Bundle?) {
    super.onPostCreate(savedInstanceState)
    if (savedInstanceState == null) ${METHOD_NAME}(intent)
  }

  override fun onNewIntent(intent: android.content.Intent) {
    super.onNewIntent(intent)
    ${METHOD_NAME}(intent)
  }

  private fun ${METHOD_NAME}(intent: android.content.Intent) {
    val rationaleActions = listOf(
      "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE",
      "android.intent.action.VIEW_PERMISSION_USAGE",
    )
    if (intent.action !in rationaleActions) return
    val privacyNoticeUri = android.net.Uri.parse(${JSON.stringify(privacyNoticeUrl)})
    startActivity(android.content.Intent(android.content.Intent.ACTION_VIEW, privacyNoticeUri))
  }
`;
}

/**
 * The privacy link of Health Connect's permission dialog starts the main activity, which must then show the
 * privacy notice. JavaScript cannot read that intent's action, so the activity opens the page itself.
 */
module.exports = function withHealthPrivacyNotice(config, { apiUrl }) {
  // A development build learns its API address only at run time.
  if (apiUrl === undefined) return config;

  return withMainActivity(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (!contents.includes(METHOD_NAME)) {
      const classEndIndex = contents.lastIndexOf('}');
      const methods = buildMethods(new URL('/privacy', apiUrl).href);
      modConfig.modResults.contents =
        contents.slice(0, classEndIndex) + methods + contents.slice(classEndIndex);
    }
    return modConfig;
  });
};
