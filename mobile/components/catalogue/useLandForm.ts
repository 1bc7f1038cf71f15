import { FarmProfile } from '@halbeej/core/accounts/api';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';
import type * as z from 'zod';
import { describeIssue } from '@/components/ui/form/fieldError';
import { useAppStore } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import { useFarmQuery } from '@/store/endpoints/farm';
import { acresUsed, selectLastAcres } from './lastAcres';

const Land = FarmProfile.pick({ landAcres: true });

export interface LandForm {
  control: Control<z.input<typeof Land>, unknown, z.output<typeof Land>>;
  /** Null while the field is blank or wrong. */
  acres: number | null;
}

/** The area to buy for. It starts as the farm profile's, and the page keeps it from pack to pack. */
export function useLandForm(): LandForm {
  const isGuest = !useUser();
  const farm = useFarmQuery(undefined, { skip: isGuest }).currentData;
  const store = useAppStore();
  const [lastAcres] = useState(() => selectLastAcres(store.getState()));
  const { control } = useForm({
    resolver: zodResolver(Land, { error: describeIssue }),
    mode: 'onChange',
    // The profile's area may arrive late, and must not replace one that was typed meanwhile.
    values: { landAcres: farm?.landAcres ?? lastAcres },
    resetOptions: { keepDirtyValues: true },
  });
  const acres = Land.safeParse(useWatch({ control })).data?.landAcres ?? null;

  useEffect(() => {
    if (acres) store.dispatch(acresUsed(acres));
  }, [acres, store]);

  return { control, acres };
}
