/**
 * Toasts and confirm dialogs are rendered in the topmost layer: the root, or the last opened
 * ModalFrame. A toast anywhere else would be covered, and iOS presents a Modal only from the
 * topmost one, and never while another is being dismissed.
 */
import { useIsFocused } from 'expo-router';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useId,
  useMemo,
  useRef,
  useState,
} from 'react';
import { Keyboard } from 'react-native';

import { ConfirmDialog } from './ConfirmDialog';
import { ThemedModal } from './ThemedModal';
import { clearToast, ToastHost } from './Toast';

const ConfirmContext = createContext(null);
const LayerContext = createContext(null);

/** Return `confirm(props)`, which shows a `ConfirmDialog` and resolves with a boolean. */
export function useConfirm() {
  return useContext(ConfirmContext);
}

/** Return true while a sheet, a dialog or another ModalFrame is presented. */
export function useIsModalOpen() {
  const { layerIds, confirmRequest } = useContext(LayerContext);
  return layerIds.length > 0 || confirmRequest !== null;
}

function useConfirmRequest() {
  const [request, setRequest] = useState(null);
  const isPendingRef = useRef(false);
  // Keys the dialog, so that a request that directly follows another starts without a result.
  const requestCountRef = useRef(0);

  const confirm = useCallback(async (options) => {
    // A double tap must not run the action twice.
    if (isPendingRef.current) {
      return false;
    }
    isPendingRef.current = true;
    requestCountRef.current += 1;
    Keyboard.dismiss();
    const isConfirmed = await new Promise((resolve) =>
      setRequest({ id: requestCountRef.current, dialogProps: { ...options, onResult: resolve } }),
    );
    isPendingRef.current = false;
    setRequest(null);
    return isConfirmed;
  }, []);

  return { request, confirm };
}

function Overlays() {
  const { confirmRequest } = useContext(LayerContext);
  return (
    <>
      <ToastHost />
      {confirmRequest && <ConfirmDialog key={confirmRequest.id} {...confirmRequest.dialogProps} />}
    </>
  );
}

export function OverlayProvider({ children }) {
  const { request, confirm } = useConfirmRequest();
  const [layerIds, setLayerIds] = useState([]);
  const layers = useMemo(
    () => ({ layerIds, setLayerIds, confirmRequest: request }),
    [layerIds, request],
  );

  useEffect(() => clearToast, []);

  return (
    <ConfirmContext value={confirm}>
      <LayerContext value={layers}>
        {children}
        {layerIds.length === 0 && <Overlays />}
      </LayerContext>
    </ConfirmContext>
  );
}

function ModalLayer({ isClosing }) {
  const layerId = useId();
  const { layerIds, setLayerIds } = useContext(LayerContext);

  useEffect(() => {
    setLayerIds((ids) => [...ids, layerId]);
    return () => setLayerIds((ids) => ids.filter((id) => id !== layerId));
  }, [layerId, setLayerIds]);

  const isTopmost = layerIds[layerIds.length - 1] === layerId;
  return isTopmost && !isClosing ? <Overlays /> : null;
}

/**
 * A themed full-screen Modal over which toasts and confirm dialogs can appear. A link or a
 * notification can push a screen at any time, so the Modal is hidden, without `onClosed`, until
 * its own screen has the focus again.
 */
export function ModalFrame({ visible, onClosed, children, ...modalProps }) {
  const isPresented = useIsFocused() && visible;

  return (
    <ThemedModal visible={isPresented} onClosed={visible ? undefined : onClosed} {...modalProps}>
      {children}
      <ModalLayer isClosing={!isPresented} />
    </ThemedModal>
  );
}
