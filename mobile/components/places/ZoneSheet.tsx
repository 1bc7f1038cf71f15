import { type Zone, ZoneInput } from '@halbeej/core/places/api';
import { type ReactNode, useState } from 'react';
import * as z from 'zod';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { EditorSheet } from '@/components/ui/form/EditorSheet';
import { NumberField } from '@/components/ui/form/NumberField';
import { TextField } from '@/components/ui/form/TextField';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { LinkText } from '@/components/ui/LinkText';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/hooks/useLocale';
import {
  useAddZoneMutation,
  useEditZoneMutation,
  useRemoveZoneMutation,
} from '@/store/endpoints/places';

interface Props {
  zone?: Zone;
  /** The shop has no other zone. */
  isOnly: boolean;
  onClose: () => void;
}

/** A space does not part prefixes, since `261 001` could be one PIN or two prefixes. */
function splitList(typed: string): string[] {
  return typed
    .split(/[,;\n]/)
    .map((part) => part.trim())
    .filter(Boolean);
}

export function ZoneSheet({ zone, isOnly, onClose }: Props): ReactNode {
  const { t } = useLocale();
  const [addZone] = useAddZoneMutation();
  const [editZone] = useEditZoneMutation();
  const [removeZone] = useRemoveZoneMutation();
  const [isRemoving, setIsRemoving] = useState(false);

  const list = ZoneInput.shape.prefixes;
  const prefixes = z
    .string()
    .transform(splitList)
    .superRefine((parts, context) => {
      const typed = parts.find((part) => !list.element.safeParse(part).success);
      if (typed) context.addIssue(t('places.zones.badPrefix', { typed }));
    })
    .pipe(list);
  const form = useZodForm(ZoneInput.extend({ prefixes }), {
    name: zone?.name ?? '',
    prefixes: zone?.prefixes.join(', ') ?? '',
    days: zone?.days,
  });
  const { control } = form;

  const save = (body: ZoneInput): Promise<Zone> =>
    zone
      ? editZone({ params: { id: zone.id }, body: { ...body, version: zone.version } }).unwrap()
      : addZone({ body }).unwrap();

  return (
    <EditorSheet
      title={t(zone ? 'places.zones.edit' : 'places.zones.add')}
      form={form}
      onSave={save}
      onClose={onClose}
    >
      {isOnly && !zone && <Notice tone="amber" text={t('places.zones.firstZone')} />}
      <TextField control={control} name="name" label={t('places.zones.name')} />
      <TextField
        control={control}
        name="prefixes"
        label={t('places.zones.prefixes')}
        hint={t('places.zones.prefixesHint')}
        multiline
      />
      <NumberField
        control={control}
        name="days"
        label={t('places.zones.days')}
        hint={t('places.zones.daysHint')}
        inputMode="numeric"
      />
      {zone && (
        <LinkText
          color="red"
          label={t('places.zones.remove')}
          onPress={() => setIsRemoving(true)}
        />
      )}
      {zone && isRemoving && (
        <ConfirmDialog
          danger
          icon="trash-outline"
          title={t('places.zones.removeTitle', { name: zone.name })}
          message={t(isOnly ? 'places.zones.removeLastMessage' : 'places.zones.removeMessage')}
          confirmLabel={t('common.remove')}
          onConfirm={() =>
            removeZone({ params: { id: zone.id } })
              .unwrap()
              .then(onClose)
          }
          onClose={() => setIsRemoving(false)}
        />
      )}
    </EditorSheet>
  );
}
