import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, CheckMark, ListRow, Text } from '../../../components/ui';
import { joinClassNames } from '../../../lib/class-names';

function StepNumber({ number, isCurrent }) {
  return (
    <View
      className={joinClassNames(
        'min-h-7 min-w-7 items-center justify-center rounded-full',
        isCurrent ? 'bg-textPrimary' : 'bg-surfaceMuted',
      )}
    >
      <Text
        variant="caption"
        weight="bold"
        allowFontScaling={false}
        tone={isCurrent ? 'onSelected' : 'primary'}
      >
        {number}
      </Text>
    </View>
  );
}

/**
 * The current step has a button, and a later one is a pressable row. `onPress` is undefined while
 * the step cannot be taken. `name` is the prefix of its translation keys.
 */
export function SetupStep({
  name,
  number,
  icon,
  buttonVariant,
  isDone,
  isCurrent,
  isLoading,
  onPress,
}) {
  const { t } = useTranslation('groups', { keyPrefix: `setup.${name}` });

  if (isDone) {
    return <ListRow leading={<CheckMark checked />} title={t('done')} tone="secondary" />;
  }

  return (
    <View>
      <ListRow
        leading={<StepNumber number={number} isCurrent={isCurrent} />}
        title={t('title')}
        subtitle={isCurrent && t(onPress ? 'message' : 'unavailable')}
        onPress={isCurrent || isLoading ? undefined : onPress}
      />
      {isCurrent && onPress && (
        <Button
          icon={icon}
          variant={buttonVariant}
          label={t('action')}
          className="mb-2"
          loading={isLoading}
          onPress={onPress}
        />
      )}
    </View>
  );
}
