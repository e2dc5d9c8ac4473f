import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider } from './src/context/ThemeProvider';
import { useStartup, type Startup } from './src/context/useStartup';
import { WorkspaceProvider } from './src/context/workspace';
import { Shell } from './src/navigation/Shell';
import { ExportBackupButton } from './src/screens/data/ExportBackupButton';
import { readHomeAhead } from './src/screens/home/reads';
import { CenteredPage } from './src/screens/shell/CenteredPage';
import { FailureScreen } from './src/screens/shell/FailureScreen';
import { Toasts } from './src/screens/shell/Toasts';
import type { AppServices } from './src/services/appServices';
import { i18n } from './src/services/language';

interface Props {
  services: AppServices;
  /** An entry point's own parts, mounted inside the open workspace. */
  children?: ReactNode;
}

function Phase({ startup, children }: { startup: Startup; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  switch (startup.phase) {
    case 'opening':
      return null;
    case 'elsewhere':
      return (
        <CenteredPage title={t('startup.elsewhereTitle')} message={t('startup.elsewhereMessage')} />
      );
    case 'failed':
      return <FailureScreen title={t('startup.failedTitle')} error={startup.error} />;
    case 'ready':
      return (
        <WorkspaceProvider workspace={startup.workspace}>
          <ErrorBoundary
            fallbackRender={({ error }) => (
              <FailureScreen title={t('startup.crashTitle')} error={error}>
                <ExportBackupButton />
              </FailureScreen>
            )}
          >
            <Shell />
            {children}
          </ErrorBoundary>
        </WorkspaceProvider>
      );
  }
}

export function App({ services, children }: Props): ReactElement | null {
  const startup = useStartup(services, readHomeAhead);
  if (!startup) return null;
  return (
    <I18nextProvider i18n={i18n}>
      <SafeAreaProvider>
        <ThemeProvider>
          <Phase startup={startup}>{children}</Phase>
          <Toasts />
        </ThemeProvider>
      </SafeAreaProvider>
    </I18nextProvider>
  );
}
