import { Linking } from 'react-native';

import { i18n } from '../../i18n';
import { splitLinks } from '../../lib/links';
import { Text } from './Text';
import { showToast } from './Toast';

const INVERSE_TONES = ['onInverse', 'onInverseSecondary'];

export const openLink = (href) =>
  Linking.openURL(href).catch(() => showToast(i18n.t('common:linkFailed'), { tone: 'error' }));

/** A Text for a string that a user wrote. Its web and email addresses open when pressed. */
export function LinkedText({ children, onLinkLongPress, ...textProps }) {
  const { variant, tone } = textProps;
  return (
    <Text {...textProps}>
      {splitLinks(children).map(({ text, href }, index) =>
        href ? (
          <Text
            key={index}
            role="link"
            variant={variant}
            tone={INVERSE_TONES.includes(tone) ? 'highlight' : 'accent'}
            className="underline"
            onPress={() => openLink(href)}
            onLongPress={onLinkLongPress}
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
