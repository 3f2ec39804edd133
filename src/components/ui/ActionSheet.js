import { useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { IconCircle } from './Icon';
import { ListCard, ListRow } from './List';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_SINGLE_CARD_ACTION_COUNT = 5;
const MIN_TILE_WIDTH = 88;

/** Omits falsy actions and empty sections, and merges the sections of a short menu. */
function listVisibleSections(sections) {
  const visibleSections = sections
    .map((actions) => actions.filter(Boolean))
    .filter((actions) => actions.length > 0);
  const actions = visibleSections.flat();
  return actions.length > MAX_SINGLE_CARD_ACTION_COUNT ? visibleSections : [actions];
}

function selectTone({ disabled, destructive }) {
  if (disabled) return 'secondary';
  return destructive ? 'danger' : 'primary';
}

/** Three columns, or fewer with large text. */
function TileGrid({ actions, onChoose }) {
  const { fontScale } = useWindowDimensions();
  if (actions.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {actions.map((action) => (
        <Touchable
          key={action.label}
          className="grow basis-[30%] items-center gap-1.5 rounded-card bg-surface px-1 py-3"
          style={{ minWidth: MIN_TILE_WIDTH * fontScale }}
          onPress={() => onChoose(action)}
        >
          <IconCircle name={action.icon} />
          <Text variant="caption" weight="semibold" className="text-center">
            {action.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

/**
 * A menu of `actions`, or of `sections`, each an array of actions, under a grid of `tileActions`.
 * The chosen action runs after the dismissal, so it may present another modal on iOS.
 */
export function ActionSheet({
  visible,
  onClose,
  title,
  header,
  actions,
  sections = [actions],
  tileActions = [],
}) {
  const chosenActionRef = useRef(null);

  function chooseAction(action) {
    chosenActionRef.current = action;
    onClose();
  }

  function runChosenAction() {
    const action = chosenActionRef.current;
    chosenActionRef.current = null;
    action?.onPress();
  }

  const renderAction = (action) => (
    <ListRow
      key={action.key ?? action.label}
      title={action.label}
      subtitle={action.hint}
      icon={action.icon}
      tone={selectTone(action)}
      disabled={action.disabled}
      // The hint of a disabled action gives the reason, so it must stay legible.
      isDimmable={false}
      showChevron={false}
      onPress={() => chooseAction(action)}
    />
  );

  return (
    <Sheet visible={visible} title={title} onClose={onClose} onClosed={runChosenAction}>
      {header}
      <TileGrid actions={tileActions.filter(Boolean)} onChoose={chooseAction} />
      {listVisibleSections(sections).map((sectionActions, index) => (
        <ListCard key={index}>{sectionActions.map(renderAction)}</ListCard>
      ))}
    </Sheet>
  );
}
