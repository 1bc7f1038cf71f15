import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';

interface Tile {
  label: string;
  figure: string;
  isAlarming?: boolean;
}

export function FigureTiles({ tiles }: { tiles: Tile[] }): ReactNode {
  return (
    <View style={styles.tiles}>
      {tiles.map(({ label, figure, isAlarming }) => (
        <Card key={label} variant="cream" style={styles.tile}>
          <View accessible role="group" aria-label={`${label}: ${figure}`}>
            <Text variant="tag" color="brown" align="center">
              {label}
            </Text>
            <Text variant="title" color={isAlarming ? 'red' : 'text'} align="center">
              {figure}
            </Text>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: space.sm },
  // A long amount takes width from its neighbours before it would break.
  tile: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.xs },
});
