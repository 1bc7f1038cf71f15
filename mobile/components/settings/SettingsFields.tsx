import type { shopRoutes } from '@halbeej/core/shop/api';
import { parseGstin, stateOfGstin } from '@halbeej/core/shop/gstin';
import { licenceKinds, licenceLabels } from '@halbeej/core/shop/licences';
import { stateLabels } from '@halbeej/core/values/states';
import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type * as z from 'zod';
import { Card } from '@/components/ui/Card';
import { BilingualField } from '@/components/ui/form/BilingualField';
import { TextField } from '@/components/ui/form/TextField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { TwoColumns } from '@/components/ui/TwoColumns';
import { space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';

type Schema = typeof shopRoutes.edit.body;

function Group({
  name,
  children,
}: {
  name: 'seller' | 'licences' | 'support' | 'officer';
  children: ReactNode;
}): ReactNode {
  const { t } = useLocale();
  return (
    <Card style={styles.group}>
      <View>
        <SectionHeader title={t(`settings.${name}`)} />
        <Text color="muted">{t(`settings.${name}Hint`)}</Text>
      </View>
      {children}
    </Card>
  );
}

export function SettingsFields({
  control,
}: {
  control: Control<z.input<Schema>, unknown, z.output<Schema>>;
}): ReactNode {
  const { t, local } = useLocale();
  const state = stateOfGstin(parseGstin(useWatch({ control, name: 'gstin' })) ?? '');
  const code = { control, autoCapitalize: 'characters', autoCorrect: false } as const;
  return (
    <TwoColumns
      first={
        <>
          <Group name="seller">
            <TextField
              control={control}
              name="legalName"
              label={t('settings.legalName')}
              autoCapitalize="words"
            />
            <TextField control={control} name="address" label={t('settings.address')} multiline />
            <TextField
              {...code}
              name="gstin"
              label={t('settings.gstin')}
              hint={
                state
                  ? t('settings.registeredIn', { state: local(stateLabels[state]) })
                  : t('settings.gstinHint')
              }
            />
          </Group>
          <Group name="licences">
            {licenceKinds.map((kind) => (
              <TextField
                key={kind}
                {...code}
                name={`licences.${kind}`}
                label={local(licenceLabels[kind])}
              />
            ))}
          </Group>
        </>
      }
      second={
        <>
          <Group name="support">
            <TextField
              control={control}
              name="supportPhone"
              label={t('settings.supportPhone')}
              inputMode="tel"
            />
            <BilingualField
              control={control}
              name="supportHours"
              label={t('settings.supportHours')}
              hint={t('settings.supportHoursHint')}
            />
          </Group>
          <Group name="officer">
            <TextField
              control={control}
              name="grievanceOfficer.name"
              label={t('settings.officerName')}
              autoCapitalize="words"
            />
            <TextField
              control={control}
              name="grievanceOfficer.phone"
              label={t('settings.officerPhone')}
              inputMode="tel"
            />
            <TextField
              control={control}
              name="grievanceOfficer.email"
              label={t('settings.officerEmail')}
              inputMode="email"
              autoCapitalize="none"
            />
          </Group>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ group: { gap: space.md } });
