import { useState } from 'react';

/**
 * The state of a form sheet that starts afresh each time. `sheet` is null until `openSheet(props)`,
 * and then holds `key`, and `props` with `visible` and `onClose`.
 */
export function useSheet() {
  const [state, setState] = useState(null);
  const onClose = () => setState((previous) => ({ ...previous, visible: false }));
  return {
    sheet: state && { key: state.key, props: { ...state.props, visible: state.visible, onClose } },
    openSheet: (props) =>
      setState((previous) => ({ key: (previous?.key ?? 0) + 1, props, visible: true })),
  };
}
