import {useTranslation} from 'react-i18next';
import {ErrorState, RenderErrorBoundary, Screen} from '../components/index.js';
import {UnitsScope} from '../data/profile/useUnits.jsx';
import {DeferredScreen} from './DeferredScreen.jsx';

// These follow the launch screen, which already shows progress.
const LAUNCH_ROUTE_NAMES = ['Welcome', 'Tabs', 'Home'];

function ScreenErrorBoundary({children}) {
  const {t} = useTranslation();
  return (
    <RenderErrorBoundary
      renderFallback={resetError => (
        <Screen>
          <ErrorState message={t('common.failure.crash')} onRetry={resetError} />
        </Screen>
      )}
    >
      {children}
    </RenderErrorBoundary>
  );
}

/** A navigator's `screenLayout`: one failing screen leaves the others reachable. */
export const renderScreenLayout = ({route, children}) => (
  <ScreenErrorBoundary>
    <UnitsScope>
      {LAUNCH_ROUTE_NAMES.includes(route.name) ? (
        children
      ) : (
        <DeferredScreen>{children}</DeferredScreen>
      )}
    </UnitsScope>
  </ScreenErrorBoundary>
);
