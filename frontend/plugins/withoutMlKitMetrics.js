const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

function createRemovalMarker(className) {
  return { $: { 'android:name': `com.google.android.datatransport.runtime.${className}`, 'tools:node': 'remove' } };
}

/** Removes the components through which ML Kit, the QR decoder of expo-camera, uploads usage metrics. */
module.exports = function withoutMlKitMetrics(config) {
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const [tagName, className] of [
      ['service', 'backends.TransportBackendDiscovery'],
      ['service', 'scheduling.jobscheduling.JobInfoSchedulerService'],
      ['receiver', 'scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver'],
    ]) {
      const marker = createRemovalMarker(className);
      const otherElements = (application[tagName] ?? []).filter(
        ({ $ }) => $['android:name'] !== marker.$['android:name'],
      );
      application[tagName] = [...otherElements, marker];
    }
    return mod;
  });
};
