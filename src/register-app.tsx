import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { ServicesContext } from './contexts/services-context';
import type { Services } from './services/services';
import './styles/global.css';

const routeContext = require.context('./app', true, /\.tsx$/);

export function registerApp(services: Services): void {
  services.startKeyboardHost(services);
  registerRootComponent(() => (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  ));
}
