import { router } from 'expo-router';

import { getOneOffPath } from '../../groups/routes';

/** Opens the editor of a one-off with the poll's question and the date at `optionIndex`. */
export function openOneOff({ id, groupId, poll }, optionIndex) {
  const params = {
    pollId: id,
    title: poll.question,
    localStartsAt: poll.options[optionIndex].localStartsAt,
  };
  router.navigate({ pathname: getOneOffPath(groupId), params });
}
