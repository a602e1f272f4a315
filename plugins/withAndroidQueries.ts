import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const QUERIES = {
  intent: [
    {
      action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
      data: [{ $: { 'android:scheme': 'whatsapp' } }],
    },
    { action: [{ $: { 'android:name': 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' } }] },
  ],
};

/** From Android 11, `canOpenURL` and `sendIntent` find only the intents that the manifest declares. */
const withAndroidQueries: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const isDeclared = manifest.queries.some(
      ({ intent }) => intent?.[0]?.data?.[0]?.$['android:scheme'] === 'whatsapp',
    );
    if (!isDeclared) manifest.queries.push(QUERIES);
    return modConfig;
  });

export default withAndroidQueries;
