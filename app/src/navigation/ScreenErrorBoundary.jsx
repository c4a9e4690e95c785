import {useTranslation} from 'react-i18next';
import {ErrorState, RenderErrorBoundary, Screen} from '../components/index.js';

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
export const renderScreenLayout = ({children}) => (
  <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
);
