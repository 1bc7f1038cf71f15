import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, type Tone, tones } from '@/constants/theme';
import { useProblemText } from '@/hooks/useProblemText';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const icons: Record<Tone, IconName> = {
  green: 'checkmark-circle-outline',
  amber: 'warning-outline',
  blue: 'information-circle-outline',
  grey: 'information-circle-outline',
  red: 'alert-circle-outline',
};

interface Props {
  tone: Tone;
  text: string;
  icon?: IconName;
  /** A link or button below the words. */
  children?: ReactNode;
}

export function Notice({ tone, text, icon, children }: Props): ReactNode {
  const { ink, fill } = tones[tone];
  return (
    <View
      role={tone === 'red' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[fill] }]}
    >
      <Icon name={icon ?? icons[tone]} color={ink} />
      <View style={styles.words}>
        <Text color={ink}>{text}</Text>
        {children}
      </View>
    </View>
  );
}

/** Why a call failed, or nothing if it did not. */
export function ProblemNotice({
  error,
  children,
}: {
  error: unknown;
  children?: ReactNode;
}): ReactNode {
  const problemText = useProblemText();
  if (!error) return null;
  return (
    <Notice tone="red" text={problemText(error)}>
      {children}
    </Notice>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: radius.control },
  words: { flex: 1, alignItems: 'flex-start' },
});
