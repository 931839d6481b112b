import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Field, Icon, Row, Text, Touchable } from '../../ui';
import { ratingValues } from './Stars';
import { useStrings } from './strings';

interface RatingFieldProps {
  /** 0 until a rating is chosen. */
  value: number;
  onChange: (rating: number) => void;
}

export function RatingField({ value, onChange }: RatingFieldProps): ReactNode {
  const t = useStrings();
  const chosenRating = ratingValues.find((rating) => rating === value) ?? 0;
  const caption = (
    <Text variant="label" tone={chosenRating ? 'gold' : 'muted'}>
      {t(`rating${chosenRating}`)}
    </Text>
  );

  return (
    <Field label={t('rating')} note={caption}>
      <Row role="radiogroup" aria-label={t('rating')} gap="xs">
        {ratingValues.map((rating) => (
          <Touchable
            key={rating}
            role="radio"
            label={t('starCount', { count: rating })}
            aria-checked={rating === value}
            onPress={() => onChange(rating)}
            style={styles.star}
          >
            <Icon
              shape={Star}
              size={40}
              tone={rating <= value ? 'gold' : 'muted'}
              isFilled={rating <= value}
            />
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ star: { width: 48, height: 48, justifyContent: 'center' } });
