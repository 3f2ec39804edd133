import { Fragment, useRef } from 'react';

import { ListCard, ListRow } from './List';
import { SectionLabel } from './SectionLabel';
import { Sheet } from './Sheet';

const MAX_SINGLE_CARD_ACTION_COUNT = 5;

/** Omits falsy actions and empty sections, and merges the sections of a short menu. */
function listVisibleSections(sections) {
  const visibleSections = sections
    .map((section) => ({ ...section, actions: section.actions.filter(Boolean) }))
    .filter(({ actions }) => actions.length > 0);
  const actions = visibleSections.flatMap((section) => section.actions);
  return actions.length > MAX_SINGLE_CARD_ACTION_COUNT ? visibleSections : [{ actions }];
}

/**
 * A menu of `actions`, or of `sections`, each with `actions` and an optional `title`. The chosen
 * action runs after the dismissal, so it may present another modal on iOS.
 */
export function ActionSheet({
  visible,
  onClose,
  title,
  header,
  actions,
  sections = [{ actions }],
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
      tone={action.destructive ? 'danger' : 'primary'}
      disabled={action.disabled}
      showChevron={false}
      onPress={() => chooseAction(action)}
    />
  );

  return (
    <Sheet visible={visible} title={title} onClose={onClose} onClosed={runChosenAction}>
      {header}
      {listVisibleSections(sections).map((section, index) => (
        <Fragment key={index}>
          {section.title ? <SectionLabel>{section.title}</SectionLabel> : null}
          <ListCard>{section.actions.map(renderAction)}</ListCard>
        </Fragment>
      ))}
    </Sheet>
  );
}
