import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ScreenFooter } from '../../../components/ui';

const BUTTON_CLASS_NAME = 'min-w-[45%] grow';

export function EditorFooter({ lineup, pendingAction, canSplit, onSplit, onPublish, onShare }) {
  const { t } = useTranslation('teams');
  const splitProps = { disabled: !canSplit, loading: pendingAction === 'split', onPress: onSplit };
  const mainProps = lineup.isPublished
    ? { label: t('share.action'), icon: 'share', onPress: onShare }
    : { label: t('publish'), loading: pendingAction === 'publish', onPress: onPublish };

  return (
    <ScreenFooter>
      {lineup.teams.length === 0 ? (
        <Button label={t('create')} {...splitProps} />
      ) : (
        <View className="flex-row flex-wrap gap-2.5">
          <Button
            variant="secondary"
            icon="shuffle"
            label={t('shuffle')}
            className={BUTTON_CLASS_NAME}
            {...splitProps}
          />
          <Button className={BUTTON_CLASS_NAME} {...mainProps} />
        </View>
      )}
    </ScreenFooter>
  );
}
