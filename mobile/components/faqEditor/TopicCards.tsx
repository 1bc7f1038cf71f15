import type { FaqEntry } from '@halbeej/core/faq/api';
import { byTopic, type Topic } from '@halbeej/core/faq/topics';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/Toast';
import { Touchable } from '@/components/ui/Touchable';
import { colors, layout, space } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLocale } from '@/hooks/useLocale';
import { useProblemText } from '@/hooks/useProblemText';
import { useReorderFaqMutation } from '@/store/endpoints/faq';
import { MoveButtons } from './MoveButtons';

interface Props {
  entries: FaqEntry[];
  isRefreshing: boolean;
  onEdit: (entry: FaqEntry) => void;
}

export function TopicCards({ entries, isRefreshing, onEdit }: Props): ReactNode {
  const { t, local } = useLocale();
  const toast = useToast();
  const problemText = useProblemText();
  const isOnline = useIsOnline();
  const [reorder, { isLoading }] = useReorderFaqMutation();
  const topics = byTopic(entries);
  const disabled = !isOnline || isLoading || isRefreshing;

  const saveOrder = async (reordered: Topic[]): Promise<void> => {
    const ids = reordered.flatMap((topic) => topic.entries.map(({ id }) => id));
    const { error } = await reorder({ body: { ids, openedIds: entries.map(({ id }) => id) } });
    if (error) toast(problemText(error));
  };
  const saveOrderWithin = (topic: Topic, moved: FaqEntry[]): Promise<void> =>
    saveOrder(topics.map((each) => (each === topic ? { ...topic, entries: moved } : each)));

  return topics.map((topic) => (
    <Card key={topic.name.en} variant="gold" style={styles.card}>
      <View style={styles.row}>
        <Text role="heading" variant="heading" color="brown" style={styles.fill}>
          {local(topic.name)}
        </Text>
        <MoveButtons
          name={local(topic.name)}
          item={topic}
          among={topics}
          disabled={disabled}
          onMove={saveOrder}
        />
      </View>
      {topic.entries.map((entry) => (
        <View key={entry.id} style={[styles.row, styles.ruled]}>
          <Touchable onPress={() => onEdit(entry)} style={[styles.fill, styles.entry]}>
            <Text variant="label">{local(entry.question)}</Text>
            <Text color="muted" numberOfLines={1}>
              {local(entry.answer)}
            </Text>
            {!(entry.question.hi && entry.answer.hi) && (
              <Pill tone="amber" label={t('help.editor.noHindi')} />
            )}
          </Touchable>
          <MoveButtons
            name={local(entry.question)}
            item={entry}
            among={topic.entries}
            disabled={disabled}
            onMove={(moved) => saveOrderWithin(topic, moved)}
          />
        </View>
      ))}
    </Card>
  ));
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: space.xs, paddingLeft: space.lg },
  row: { flexDirection: 'row', alignItems: 'center' },
  ruled: { borderTopWidth: 1, borderColor: colors.divider },
  fill: { flex: 1 },
  entry: { minHeight: layout.touch, paddingVertical: space.sm },
});
