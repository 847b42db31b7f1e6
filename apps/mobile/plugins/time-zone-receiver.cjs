const { AndroidConfig, withAndroidManifest, withMainApplication } = require('expo/config-plugins');

const CLASS_NAME = 'TimeZoneReceiver';

const CLASS_SOURCE = `
class ${CLASS_NAME} : android.content.BroadcastReceiver() {
  override fun onReceive(context: android.content.Context, intent: android.content.Intent) {
    expo.modules.notifications.service.NotificationsService().onSetupScheduledNotifications(context, intent)
  }
}
`;

const RECEIVER_ELEMENT = {
  $: { 'android:name': `.${CLASS_NAME}`, 'android:exported': 'false' },
  'intent-filter': [{ action: [{ $: { 'android:name': 'android.intent.action.TIMEZONE_CHANGED' } }] }],
};

function withReceiverClass(config) {
  return withMainApplication(config, (modConfig) => {
    if (!modConfig.modResults.contents.includes(CLASS_NAME)) modConfig.modResults.contents += CLASS_SOURCE;
    return modConfig;
  });
}

function withReceiverElement(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const otherReceivers = (application.receiver ?? []).filter(
      (receiver) => receiver.$['android:name'] !== RECEIVER_ELEMENT.$['android:name'],
    );
    application.receiver = [...otherReceivers, RECEIVER_ELEMENT];
    return modConfig;
  });
}

/**
 * On Android, expo-notifications converts a daily trigger to an instant and recomputes it only after a reboot or
 * an update. This receiver runs the same recomputation when the time zone changes, also while the app is closed.
 */
module.exports = function withTimeZoneReceiver(config) {
  return withReceiverElement(withReceiverClass(config));
};
