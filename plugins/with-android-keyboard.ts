import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const SERVICE_NAME = 'app.takhti.systemkeyboard.KeyboardService';

/** Not `directBootAware`: the stores are encrypted until the first unlock. */
const KEYBOARD_SERVICE = {
  $: {
    'android:name': SERVICE_NAME,
    'android:label': '@string/app_name',
    'android:permission': 'android.permission.BIND_INPUT_METHOD',
    'android:exported': 'true' as const,
  },
  'intent-filter': [{ action: [{ $: { 'android:name': 'android.view.InputMethod' } }] }],
  'meta-data': [{ $: { 'android:name': 'android.view.im', 'android:resource': '@xml/input_method' } }],
};

/** Declares the input method. The XML resources that it names are in modules/system-keyboard. */
const withAndroidKeyboard: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    const otherServices = application.service?.filter(({ $ }) => $['android:name'] !== SERVICE_NAME) ?? [];
    application.service = [...otherServices, KEYBOARD_SERVICE];
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return manifestConfig;
  });

export default withAndroidKeyboard;
