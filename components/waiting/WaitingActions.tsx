import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { WrapRow } from '@/components/ui/Stack';
import { Spacing } from '@/constants/theme';
import { useLocale } from '@/contexts/LocaleContext';
import { useOverlay } from '@/contexts/OverlayContext';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { WaitingItem } from '@/domain/records';
import { useCommands } from '@/hooks/useCommands';
import { useDeviceAction } from '@/hooks/useDeviceAction';
import { markReceived, reopenWaitingItem } from '@/store/commands/waitingItems';
import type { Command } from '@/store/draft';

import { FollowUpSheet } from './FollowUpSheet';
import { formatFollowUpMessage } from './waitingText';

interface WaitingActionsProps {
  item: WaitingItem;
  /** Runs before each status action, which is cancelled when this resolves to false. */
  beforeChange?: () => Promise<boolean>;
  /** Called after each status action with whether it was committed. */
  onResult?: (isCommitted: boolean) => void;
}

export function WaitingActions({ item, beforeChange, onResult }: WaitingActionsProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { sharing } = useServices();
  const { isCompact } = useTheme();
  const { run } = useCommands();
  const showOverlay = useOverlay();
  const runDeviceAction = useDeviceAction();

  const shareMessage = (): void =>
    runDeviceAction(() => sharing.shareText(formatFollowUpMessage(item, locale)));
  const changeStatus = async (command: Command, message: string): Promise<void> => {
    if (beforeChange && !(await beforeChange())) return;
    const isCommitted = await run(command, { message, isUndoable: true });
    onResult?.(isCommitted);
  };
  const handleReopen = (): Promise<void> =>
    changeStatus(reopenWaitingItem(item.id), t('toast.waitingReopened'));
  const handleReceived = (): Promise<void> => changeStatus(markReceived(item.id), t('toast.received'));
  const handleFollowUp = async (): Promise<void> => {
    if (beforeChange && !(await beforeChange())) return;
    const isSaved = await showOverlay<boolean>((close) => (
      <FollowUpSheet item={item} onSaved={() => close(true)} />
    ));
    if (isSaved) onResult?.(true);
  };

  if (item.status === 'received') {
    return (
      <Button
        size="medium"
        variant="secondary"
        icon="undo"
        label={t('action.reopen')}
        onPress={handleReopen}
      />
    );
  }
  return (
    <WrapRow style={styles.actions}>
      <View style={styles.action}>
        <Button
          size="medium"
          variant="secondary"
          icon="reply"
          label={t('waiting.followedUp')}
          onPress={handleFollowUp}
        />
      </View>
      <View style={styles.action}>
        <Button
          size="medium"
          variant="success"
          icon="check"
          label={t('waiting.received')}
          onPress={handleReceived}
        />
      </View>
      {isCompact ? (
        <View style={styles.action}>
          <Button
            size="medium"
            variant="tinted"
            icon="send"
            label={t('waiting.sendMessage')}
            onPress={shareMessage}
          />
        </View>
      ) : (
        <IconButton icon="send" color="accent" label={t('waiting.sendMessage')} onPress={shareMessage} />
      )}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  actions: { rowGap: Spacing.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
});
