import '../global.css';
import '../src/i18n';

export { CrashScreen as ErrorBoundary } from '../src/features/navigation/CrashScreen';
export { RootLayout as default } from '../src/features/navigation/RootLayout';
