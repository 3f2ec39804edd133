import { useRef } from 'react';

import { ListCard, ListRow } from './List';
import { Sheet } from './Sheet';

/** A menu. The chosen action runs after the dismissal, so it may present another modal on iOS. */
export function ActionSheet({ visible, onClose, title, header, actions }) {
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

  return (
    <Sheet visible={visible} title={title} onClose={onClose} onClosed={runChosenAction}>
      {header}
      <ListCard>
        {actions.filter(Boolean).map((action) => (
          <ListRow
            key={action.key ?? action.label}
            title={action.label}
            subtitle={action.hint}
            icon={action.icon}
            tone={action.destructive ? 'danger' : 'primary'}
            disabled={action.disabled}
            showChevron={false}
            onPress={() => chooseAction(action)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
