import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from './Button';
import { Text } from './Text';
import { Backdrop, ThemedModal } from './ThemedModal';

/**
 * Reports the result after its dismissal, when iOS can present or dismiss the next modal.
 * Unless `isCancellable`, it has one button, and Android's Back confirms too.
 */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  isCancellable = true,
  onResult,
}) {
  const { t } = useTranslation();
  const [result, setResult] = useState(null);
  const hasResult = result !== null;

  function dismiss() {
    setResult((previousResult) => previousResult ?? !isCancellable);
  }

  function reportResult() {
    if (hasResult) {
      onResult(result);
    }
  }

  return (
    <ThemedModal visible={!hasResult} label={title} onClose={dismiss} onClosed={reportResult}>
      <View className="flex-1 items-center justify-center px-6 py-16">
        <Backdrop onPress={isCancellable ? dismiss : undefined} />
        <View
          role="alertdialog"
          aria-label={title}
          className="w-full max-w-sm shrink gap-2 rounded-header border border-surfaceMuted bg-surface p-5"
        >
          <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2 px-1 pb-3 pt-1">
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {message ? <Text tone="secondary">{message}</Text> : null}
          </ScrollView>
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            onPress={() => setResult(true)}
          />
          {isCancellable && (
            <Button
              label={cancelLabel ?? t('actions.cancel')}
              variant="secondary"
              onPress={dismiss}
            />
          )}
        </View>
      </View>
    </ThemedModal>
  );
}
