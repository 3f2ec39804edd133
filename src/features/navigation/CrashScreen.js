import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorState } from '../../components/ui';
import { ThemeProvider } from '../../contexts/theme';

/** The root error boundary. It replaces the root layout, so it provides its own theme. */
export function CrashScreen({ retry }) {
  const { t } = useTranslation('app');

  return (
    <ThemeProvider>
      <View className="flex-1 justify-center p-4">
        <ErrorState title={t('crash.title')} message={t('crash.message')} onRetry={retry} />
      </View>
    </ThemeProvider>
  );
}
