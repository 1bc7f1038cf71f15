import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { FieldArtwork } from './Artwork';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  hint?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, hint, action }: Props): ReactNode {
  return (
    <View style={styles.state}>
      <FieldArtwork icon={icon} />
      <View style={styles.words}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {hint ? (
          <Text color="muted" align="center">
            {hint}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xl,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  words: { maxWidth: 300, gap: space.xs },
  button: { minWidth: 200, maxWidth: '100%' },
});
