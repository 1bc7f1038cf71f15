import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radius, space } from '@/constants/theme';
import { useContentWidth } from '@/hooks/useContentWidth';
import { useLocale } from '@/hooks/useLocale';
import { Pager } from './Pager';
import { Picture } from './Picture';
import { Row } from './Row';
import { Touchable } from './Touchable';

const HEIGHT_TO_WIDTH = 0.7;

interface Props {
  paths: string[];
  label: string;
  /** For packs and bottles. Photographs of machines run from gutter to gutter. */
  square?: boolean;
}

export function Gallery({ paths, label, square }: Props): ReactNode {
  const { t } = useLocale();
  const height = Math.round(useContentWidth() * HEIGHT_TO_WIDTH);
  const [chosen, setChosen] = useState(0);
  const page = Math.min(chosen, paths.length - 1);
  const shape = square ? [styles.square, { width: height }] : styles.wide;
  const style = [styles.picture, shape, { height }];
  const look = { fit: square ? 'contain' : 'cover', label, style } as const;

  if (paths.length < 2) {
    return (
      <View style={styles.gallery}>
        <Picture path={paths[0]} {...look} size="detail" />
      </View>
    );
  }
  return (
    <View style={styles.gallery}>
      <Pager page={page} onPageChange={setChosen} height={height}>
        {paths.map((path, index) => (
          <Picture
            key={index}
            path={path}
            {...look}
            size={index === page ? 'detail' : 'thumbnail'}
          />
        ))}
      </Pager>
      <Row wrap style={styles.thumbnails}>
        {paths.map((path, index) => (
          <Touchable
            key={index}
            role="radio"
            aria-checked={index === page}
            aria-label={t('common.pictures.numbered', { number: index + 1, total: paths.length })}
            onPress={() => setChosen(index)}
          >
            <Picture path={path} style={[styles.thumbnail, index === page && styles.current]} />
          </Touchable>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { borderRadius: radius.banner },
  // A photo that is not square leaves room at its sides, which must not show as bars.
  square: { alignSelf: 'center', backgroundColor: colors.clear },
  wide: { marginHorizontal: layout.gutter },
  gallery: { paddingTop: space.md },
  thumbnails: { justifyContent: 'center', paddingTop: space.sm, paddingHorizontal: layout.gutter },
  thumbnail: {
    width: layout.touch,
    height: layout.touch,
    borderWidth: 2,
    borderColor: colors.divider,
    borderRadius: radius.control,
  },
  current: { borderColor: colors.green },
});
