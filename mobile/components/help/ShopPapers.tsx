import type { ShopDetails } from '@halbeej/core/shop/api';
import { licenceKinds, licenceLabels } from '@halbeej/core/shop/licences';
import { formatHelpline } from '@halbeej/core/shop/helpline';
import type { ReactNode } from 'react';
import { HelplineButton } from '@/components/contacts/HelplineButton';
import { Card } from '@/components/ui/Card';
import { DetailRows } from '@/components/ui/DetailRows';
import { IconLine } from '@/components/ui/IconLine';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';

/** What staff have not entered yet is left out. */
export function ShopPapers({ shop }: { shop: ShopDetails }): ReactNode {
  const { t, local } = useLocale();
  const { name, phone, email } = shop.grievanceOfficer;
  const licences = licenceKinds.map((kind) => ({
    label: local(licenceLabels[kind]),
    value: shop.licences[kind],
  }));
  return (
    <>
      <Card variant="cream">
        <Text role="heading" variant="heading">
          {shop.legalName || t('common.appName')}
        </Text>
        {shop.address ? <Text>{shop.address}</Text> : null}
        <DetailRows rows={[{ label: t('about.gstin'), value: shop.gstin }, ...licences]} />
      </Card>
      {name || phone || email ? (
        <Section title={t('about.officer.title')}>
          <Text color="muted">{t('about.officer.hint')}</Text>
          <Card>
            {name ? <Text variant="strong">{name}</Text> : null}
            {email ? <IconLine icon="mail-outline" color="text" text={email} /> : null}
            {phone ? (
              <HelplineButton
                variant="secondary"
                label={t('about.officer.call', { phone: formatHelpline(phone) })}
                phone={phone}
              />
            ) : null}
          </Card>
        </Section>
      ) : null}
    </>
  );
}
