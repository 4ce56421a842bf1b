import {
  AndroidConfig,
  withAndroidManifest,
  withAndroidStyles,
  type ConfigPlugin,
} from 'expo/config-plugins';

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

const TEXT_INPUT_STYLE = { name: 'Widget.Takhti.EditText', parent: 'Widget.AppCompat.EditText' };

/** The color is transparent but not 0, which would turn the shadow off. The lengths are in pixels. */
const INVISIBLE_SHADOW_ATTRIBUTES = {
  'android:shadowColor': '#00FFFFFF',
  'android:shadowDx': '48',
  'android:shadowRadius': '1',
};

/** Declares the input method. The XML resources that it names are in modules/system-keyboard. */
const withKeyboardService: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    const otherServices = application.service?.filter(({ $ }) => $['android:name'] !== SERVICE_NAME) ?? [];
    application.service = [...otherServices, KEYBOARD_SERVICE];
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return manifestConfig;
  });

/**
 * A text input clips at its padding, which cuts the stroke of an initial kaf or gaf in Nastaliq.
 * Android widens the clip to fit a text shadow, and no React Native prop sets one on the view.
 */
const withUnclippedTextInputs: ConfigPlugin = (config) =>
  withAndroidStyles(config, (stylesConfig) => {
    const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;
    let styles = stylesConfig.modResults;
    for (const [name, value] of Object.entries(INVISIBLE_SHADOW_ATTRIBUTES)) {
      styles = assignStylesValue(styles, { add: true, parent: TEXT_INPUT_STYLE, name, value });
    }
    stylesConfig.modResults = assignStylesValue(styles, {
      add: true,
      parent: getAppThemeGroup(),
      name: 'editTextStyle',
      value: `@style/${TEXT_INPUT_STYLE.name}`,
    });
    return stylesConfig;
  });

const withAndroidKeyboard: ConfigPlugin = (config) => withUnclippedTextInputs(withKeyboardService(config));

export default withAndroidKeyboard;
