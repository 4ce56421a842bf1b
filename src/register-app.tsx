import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import type * as AppRootModule from './app-root';
import { ServicesContext } from './contexts/services-context';
import type { Services } from './services/services';
import './styles/global.css';

export function registerApp(services: Services): void {
  services.startKeyboardHost(services);
  registerRootComponent(() => {
    // Android also runs this bundle for the keyboard alone, which must not load the router.
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    const { AppRoot }: typeof AppRootModule = require('./app-root');
    return (
      <ServicesContext value={services}>
        <AppRoot />
      </ServicesContext>
    );
  });
}
