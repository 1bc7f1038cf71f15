import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, scale, shadows, space, type Tone, tones } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { ProblemNotice } from './Notice';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Words {
  title: string;
  message?: string;
  icon?: IconName;
  onClose: () => void;
}

interface DialogProps extends Words {
  tone?: Tone;
  /** The buttons. */
  children: ReactNode;
}

/** Open for as long as it is rendered. */
export function Dialog({
  title,
  message,
  icon = 'checkmark',
  tone = 'green',
  onClose,
  children,
}: DialogProps): ReactNode {
  return (
    <Overlay label={title} onDismiss={onClose} style={styles.place}>
      <ScrollView
        style={styles.dialog}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        <IconDisc icon={icon} size={scale(72)} {...tones[tone]} />
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="muted" align="center">
            {message}
          </Text>
        ) : null}
        <View style={styles.buttons}>{children}</View>
      </ScrollView>
    </Overlay>
  );
}

interface ConfirmProps extends Words {
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  /** The dialog waits for it, then closes. If it throws, the dialog stays and shows why. */
  onConfirm: () => unknown;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  danger,
  onConfirm,
  icon = 'help',
  ...words
}: ConfirmProps): ReactNode {
  const { t } = useLocale();
  const [attempt, setAttempt] = useState<{ isRunning?: boolean; error?: unknown }>({});

  const confirm = async (): Promise<void> => {
    setAttempt({ isRunning: true });
    try {
      await onConfirm();
      words.onClose();
    } catch (error) {
      setAttempt({ error });
    }
  };

  return (
    <Dialog {...words} icon={icon} tone={danger ? 'red' : 'amber'}>
      <ProblemNotice error={attempt.error} />
      <Button
        label={confirmLabel}
        variant={danger ? 'danger' : 'primary'}
        loading={attempt.isRunning}
        onPress={confirm}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant={danger ? 'primary' : 'secondary'}
        onPress={words.onClose}
      />
    </Dialog>
  );
}

export function DiscardDialog({
  onDiscard,
  onClose,
}: {
  onDiscard: () => void;
  onClose: () => void;
}): ReactNode {
  const { t } = useLocale();
  return (
    <ConfirmDialog
      danger
      icon="create-outline"
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.keep')}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  place: { alignItems: 'center', justifyContent: 'center' },
  dialog: {
    flexGrow: 0,
    width: '82%',
    maxWidth: 380,
    maxHeight: '85%',
    borderRadius: radius.banner,
    backgroundColor: colors.page,
    boxShadow: shadows.dialog,
  },
  content: { alignItems: 'center', gap: space.sm, padding: space.xl, paddingTop: space.xxl },
  buttons: { alignSelf: 'stretch', gap: space.sm, marginTop: space.md },
});
