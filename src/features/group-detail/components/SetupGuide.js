import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { showErrorToast } from '../../../components/show-error-toast';
import { Card, IconButton, Text } from '../../../components/ui';
import { getAddPeoplePath, getNewSeriesPath } from '../../groups/routes';
import { useShareOccurrence } from '../../occurrences/useShareOccurrence';
import { useSetupGuideDeletion } from '../api';
import { SetupStep } from './SetupStep';

const STEP_NAMES = ['series', 'people', 'share'];

/** Most readers of the first message are not members yet, so it also has `inviteUrl`. */
function ShareStep({ occurrence, inviteUrl, onShared, ...stepProps }) {
  const { shareOccurrence, isLoadingRoster } = useShareOccurrence(occurrence);

  async function shareWithInvitation() {
    if (await shareOccurrence({ inviteUrl })) onShared();
  }

  return (
    <SetupStep
      {...stepProps}
      icon="share"
      isLoading={isLoadingRoster}
      onPress={shareWithInvitation}
    />
  );
}

/** Leads the creator of a new group through a series, people and the first share, which ends it. */
export function SetupGuide({ group, nextOccurrence }) {
  const { t } = useTranslation('groups', { keyPrefix: 'setup' });
  const deletion = useSetupGuideDeletion(group.id);
  const isDoneByName = {
    series: group.series.length > 0 || nextOccurrence !== undefined,
    people: group.setupGuide.hasPeople,
    share: false,
  };
  const currentIndex = STEP_NAMES.findIndex((name) => !isDoneByName[name]);
  const [seriesStep, peopleStep, shareStep] = STEP_NAMES.map((name, index) => ({
    name,
    number: index + 1,
    isDone: isDoneByName[name],
    isCurrent: index === currentIndex,
    // `NextUpCard` has the screen's one accent button.
    buttonVariant: nextOccurrence ? 'selected' : 'primary',
  }));

  return (
    <Card>
      <View className="mb-1 flex-row items-start gap-2">
        <View className="flex-1">
          <Text variant="overline" tone="accent">
            {t('progress', { number: currentIndex + 1, total: STEP_NAMES.length })}
          </Text>
          <Text role="heading" variant="heading">
            {t('title')}
          </Text>
        </View>
        <IconButton
          icon="x"
          variant="muted"
          size={32}
          label={t('hide')}
          className="-mr-1.5 -mt-1.5"
          loading={deletion.isPending}
          onPress={() => deletion.mutate(undefined, { onError: showErrorToast })}
        />
      </View>
      <SetupStep
        {...seriesStep}
        icon="repeat"
        onPress={() => router.navigate(getNewSeriesPath(group.id))}
      />
      <SetupStep
        {...peopleStep}
        icon="user-plus"
        onPress={() => router.navigate(getAddPeoplePath(group.id))}
      />
      {nextOccurrence ? (
        <ShareStep
          {...shareStep}
          occurrence={nextOccurrence}
          inviteUrl={group.inviteUrl}
          onShared={() => deletion.mutate()}
        />
      ) : (
        <SetupStep {...shareStep} />
      )}
    </Card>
  );
}
