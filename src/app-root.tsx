import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

const routeContext = require.context('./app', true, /\.tsx$/);

export function AppRoot(): ReactElement {
  return <ExpoRoot context={routeContext} />;
}
