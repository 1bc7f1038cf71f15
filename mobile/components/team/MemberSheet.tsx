import { type Member, RoleGrant } from '@halbeej/core/team/api';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { nameOf } from '@/components/contacts/nameOf';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { ChipsField } from '@/components/ui/form/ChipsField';
import { EditorSheet } from '@/components/ui/form/EditorSheet';
import { TextField } from '@/components/ui/form/TextField';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { LinkText } from '@/components/ui/LinkText';
import { useLocale } from '@/hooks/useLocale';
import { useSetRoleMutation } from '@/store/endpoints/team';

export function MemberSheet({
  member,
  onClose,
}: {
  member?: Member;
  onClose: () => void;
}): ReactNode {
  const { t } = useLocale();
  const [setRole] = useSetRoleMutation();
  const [isRemoving, setIsRemoving] = useState(false);
  const form = useZodForm(RoleGrant, member ?? { phone: '', name: '', role: 'courier' });
  const { control } = form;
  const name = member && nameOf(member);
  const roles = (['courier', 'staff'] as const).map((value) => ({
    value,
    label: t(`team.roles.${value}`),
  }));
  const save = (body: RoleGrant): Promise<Member> => setRole({ body }).unwrap();
  const showParcels = ({ phone }: Member): void => {
    onClose();
    router.dismissTo({ pathname: '/staff/orders', params: { phone: phone.slice(-10) } });
  };

  return (
    <EditorSheet title={name ?? t('team.add')} form={form} onSave={save} onClose={onClose}>
      {!member && (
        <>
          <TextField
            control={control}
            name="phone"
            label={t('team.phone')}
            prefix="+91"
            inputMode="tel"
          />
          <TextField
            control={control}
            name="name"
            label={t('team.name')}
            hint={t('team.nameHint')}
            autoCapitalize="words"
          />
        </>
      )}
      <ChipsField
        control={control}
        name="role"
        label={t('team.role')}
        hint={t('team.rolesHint')}
        options={roles}
        choose="one"
      />
      {member?.role === 'courier' && (
        <LinkText chevron label={t('team.parcels')} onPress={() => showParcels(member)} />
      )}
      {member && (
        <LinkText color="red" label={t('team.remove')} onPress={() => setIsRemoving(true)} />
      )}
      {member && isRemoving && (
        <ConfirmDialog
          danger
          icon="person-remove-outline"
          title={t('team.removeTitle', { name })}
          message={t('team.removeMessage')}
          confirmLabel={t('common.remove')}
          onConfirm={() => save({ phone: member.phone, role: 'buyer' }).then(onClose)}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </EditorSheet>
  );
}
