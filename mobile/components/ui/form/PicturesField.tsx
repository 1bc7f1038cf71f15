import { type ReactNode, useEffect, useRef } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radius } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { ProblemNotice } from '../Notice';
import { Picture } from '../Picture';
import { Row } from '../Row';
import { Field, type FieldProps } from './Field';
import { useFieldErrorText } from './fieldError';
import { usePictureUpload } from './usePictureUpload';

function movedEarlier(paths: string[], path: string): string[] {
  const others = paths.filter((other) => other !== path);
  others.splice(paths.indexOf(path) - 1, 0, path);
  return others;
}

/** The form holds up to `max` paths in an array or, without `max`, one path or null. */
export function PicturesField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  max,
}: FieldProps<Values, Output> & { max?: number }): ReactNode {
  const { t } = useLocale();
  const { field, fieldState } = useController({ control, name });
  const error = useFieldErrorText(fieldState.error?.message);
  const upload = usePictureUpload();
  const paths: string[] = [field.value ?? []].flat();
  const room = (max ?? 1) - paths.length;
  const change = (next: string[]): void => field.onChange(max ? next : (next[0] ?? null));

  // Pictures can be removed or moved while a slow upload is still running.
  const latest = useRef(paths);
  useEffect(() => {
    latest.current = paths;
  });
  const add = (path: string): void => change([...new Set([...latest.current, path])]);

  return (
    <Field label={label} hint={hint} error={error}>
      <Row wrap>
        {paths.map((path, index) => (
          <View key={path} style={styles.tile}>
            <Picture
              path={path}
              label={t('common.pictures.numbered', { number: index + 1, total: paths.length })}
              style={styles.preview}
            />
            <View style={styles.tools}>
              {index > 0 && (
                <IconButton
                  icon="arrow-back"
                  label={t('common.pictures.moveEarlier', { number: index + 1 })}
                  onPress={() => change(movedEarlier(paths, path))}
                />
              )}
              <IconButton
                icon="trash-outline"
                color="red"
                label={t('common.pictures.remove', { number: index + 1 })}
                onPress={() => change(paths.filter((other) => other !== path))}
              />
            </View>
          </View>
        ))}
      </Row>
      {room > 0 && (
        <Button
          variant="secondary"
          icon="image-outline"
          label={t('common.pictures.add')}
          needsNetwork
          loading={upload.isUploading}
          onPress={() => upload.pick(room, add)}
        />
      )}
      <ProblemNotice error={upload.error} />
    </Field>
  );
}

const styles = StyleSheet.create({
  tile: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
  },
  preview: { width: 2 * layout.touch, height: 72 },
  tools: { flexDirection: 'row', justifyContent: 'center' },
});
