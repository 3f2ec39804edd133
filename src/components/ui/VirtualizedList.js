import { FlashList } from '@shopify/flash-list';
import { createContext, useContext, useRef } from 'react';
import { View } from 'react-native';

const ListRefContext = createContext(null);

/**
 * Ignores a layout event that arrives after `index` has been removed from the data, for which
 * FlashList 2.3 throws "index out of bounds": https://github.com/Shopify/flash-list/issues/2291
 */
function Cell({ index, onLayout, ...viewProps }) {
  const listRef = useContext(ListRefContext);

  function handleLayout(event) {
    if (listRef.current?.getLayout(index)) onLayout(event);
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}

/** Takes the props of FlashList. `ref` must be an object ref. */
export function VirtualizedList({ ref, ...listProps }) {
  const ownRef = useRef(null);
  const listRef = ref ?? ownRef;
  return (
    <ListRefContext value={listRef}>
      <FlashList
        ref={listRef}
        CellRendererComponent={Cell}
        // FlashList does not call `renderItem` for an item whose index alone has changed, which
        // would leave a `ListItem` with the corners and divider of its previous index.
        extraData={listProps.data}
        {...listProps}
      />
    </ListRefContext>
  );
}
