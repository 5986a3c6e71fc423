import { render } from '@testing-library/react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { ToastHost } from '@/components/ui';
import { AppProviders } from '@/contexts/AppProviders';
import { route } from './standIns/router';

export { router } from './standIns/router';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** Renders a screen or a component over real services on a simulated phone. */
export function renderApp(ui, services, params = {}) {
  route.params = params;
  return render(
    <SafeAreaInsetsContext value={NO_INSETS}>
      <AppProviders services={services}>
        {ui}
        <ToastHost />
      </AppProviders>
    </SafeAreaInsetsContext>,
  );
}
