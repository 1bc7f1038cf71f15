import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';

export interface TimelineStep {
  label: string;
  /** When it happened, or a note. */
  detail?: string;
  state: 'done' | 'ahead' | 'stopped';
}

const fills = { done: colors.green, ahead: colors.outline, stopped: colors.red };

export function Timeline({ steps }: { steps: TimelineStep[] }): ReactNode {
  return (
    <View role="list">
      {steps.map(({ label, detail, state }, index) => {
        const next = steps[index + 1];
        const isAhead = state === 'ahead';
        return (
          <View key={index} accessible role="listitem" style={styles.step}>
            <View style={styles.track}>
              <View style={[styles.dot, { backgroundColor: fills[state] }]}>
                {!isAhead && (
                  <Icon name={state === 'done' ? 'checkmark' : 'close'} size={14} color="white" />
                )}
              </View>
              {next && <View style={[styles.line, { backgroundColor: fills[next.state] }]} />}
            </View>
            <View style={[styles.words, next && styles.spaced]}>
              <Text variant={isAhead ? 'body' : 'label'} color={isAhead ? 'muted' : 'text'}>
                {label}
              </Text>
              {detail ? (
                <Text variant="caption" color="muted">
                  {detail}
                </Text>
              ) : null}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: space.md },
  track: { alignItems: 'center' },
  dot: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  line: { flex: 1, width: 2 },
  words: { flex: 1 },
  spaced: { paddingBottom: space.lg },
});
