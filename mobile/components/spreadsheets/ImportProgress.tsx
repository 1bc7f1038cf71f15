import { groupDigits } from '@halbeej/core/values/money';
import { SECOND } from '@halbeej/core/values/time';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { colors, radius, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useImportProgressQuery } from '@/store/endpoints/spreadsheets';

/** Where each stage starts on the bar, and how much of it the stage fills. */
const stretches = { reading: [5, 0], checking: [5, 15], saving: [20, 80] } as const;

export function ImportProgress(): ReactNode {
  const { t } = useLocale();
  const { data } = useImportProgressQuery(undefined, {
    pollingInterval: SECOND,
    skipPollingIfUnfocused: true,
  });
  const { stage = 'reading', done = 0, total = 0 } = data ?? {};
  const [start, length] = stretches[stage];
  const percent = Math.round(start + (length * done) / (total || 1));
  const title = t(`spreadsheets.stages.${stage}`, {
    done: groupDigits(done),
    total: groupDigits(total),
  });
  return (
    <View>
      <EmptyState icon="cloud-upload-outline" title={title} hint={t('spreadsheets.allOrNothing')} />
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.round, backgroundColor: colors.outline },
  done: { height: space.sm, borderRadius: radius.round, backgroundColor: colors.green },
});
