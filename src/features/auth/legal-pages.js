import { Linking } from 'react-native';

import { SERVER_URL } from '../../api/server-url';
import { showErrorToast } from '../../components/show-error-toast';

const openServerPage = (path) => Linking.openURL(SERVER_URL + path).catch(showErrorToast);

export const openTerms = () => openServerPage('/terms');

export const openPrivacyPolicy = () => openServerPage('/privacy');
