// Lets Expo load the TypeScript plugins that app.json lists, also where Node does not strip types.
import 'tsx/cjs';
import type { ConfigContext, ExpoConfig } from 'expo/config';

export default function getAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  return config;
}
