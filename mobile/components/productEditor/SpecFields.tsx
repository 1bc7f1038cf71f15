import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Pair } from '@/components/ui/form/Field';
import { TextField } from '@/components/ui/form/TextField';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import { type ProductControl, textsOf } from './productForm';

export function SpecFields({ control }: { control: ProductControl }): ReactNode {
  const { t } = useLocale();
  const { fields, append, remove } = useFieldArray({ control, name: 'specs' });
  return (
    <>
      {fields.map(({ id }, index) => (
        <Card key={id} variant="inset">
          <Row spread>
            <Text variant="strong">{t('productEditor.specs.numbered', { number: index + 1 })}</Text>
            <IconButton
              icon="trash-outline"
              color="red"
              label={t('productEditor.specs.remove', { number: index + 1 })}
              onPress={() => remove(index)}
            />
          </Row>
          {(['key', 'value'] as const).map((part) => {
            const label = t(`productEditor.specs.${part}`);
            return (
              <Pair key={part}>
                <TextField
                  control={control}
                  name={`specs.${index}.${part}.en`}
                  label={t('common.form.inEnglish', { label })}
                />
                <TextField
                  control={control}
                  name={`specs.${index}.${part}.hi`}
                  label={t('common.form.inHindi', { label })}
                />
              </Pair>
            );
          })}
        </Card>
      ))}
      {fields.length < 40 && (
        <Button
          variant="secondary"
          icon="add"
          label={t('productEditor.specs.add')}
          onPress={() => append({ key: textsOf(), value: textsOf() })}
        />
      )}
    </>
  );
}
