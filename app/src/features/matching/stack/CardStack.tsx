import type { Decision } from '@expat/contract/matching';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useErrorText } from '../../../i18n';
import { useNavigation } from '../../../navigation';
import {
  Button,
  CardSkeleton,
  Column,
  gutter,
  IconButton,
  LoadedScroll,
  Notice,
  Row,
  space,
} from '../../../ui';
import { statusAppearance, useOwnProfile } from '../../profiles';
import { useStrings } from '../strings';
import { PersonCard } from './PersonCard';
import { SwipeableCard, type SwipeHandle } from './SwipeableCard';
import { type StackQuery, useCardStack } from './use-card-stack';

interface CardStackProps {
  query: StackQuery;
  header?: ReactNode;
  empty: ReactNode;
}

function useLikeRestriction(): 'profile_withheld' | 'status_hidden' | undefined {
  const { data: profile } = useOwnProfile();
  if (profile?.isWithheld) return 'profile_withheld';
  return profile?.status === 'hidden' ? 'status_hidden' : undefined;
}

/** The cards of a query, one at a time, with Like and Pass by swipe or button. */
export function CardStack({ query, header, empty }: CardStackProps): ReactNode {
  const t = useStrings();
  const errorText = useErrorText();
  const navigation = useNavigation();
  const restriction = useLikeRestriction();
  const { cards, isLoadingMore, recordDecision, undoPass } = useCardStack(query);
  const topHandle = useRef<SwipeHandle>(null);
  const swipeTopCard = (decision: Decision): void => topHandle.current?.swipeCard(decision);
  const [topCard] = cards;

  return (
    <Column isFlexible>
      <Column hasGutters gap="sm">
        {restriction && (
          <Notice
            text={errorText({ code: restriction })}
            action={
              restriction === 'status_hidden'
                ? { label: t('changeStatus'), onPress: () => navigation.navigate('Me') }
                : undefined
            }
          />
        )}
        {header}
      </Column>
      {topCard ? (
        <>
          <View style={styles.cards}>
            {/* The next card is mounted beneath the top one, so its photo is already loaded. */}
            {cards
              .slice(0, 2)
              .reverse()
              .map((card) => (
                <SwipeableCard
                  key={card.profile.id}
                  ref={card === topCard ? topHandle : undefined}
                  isTop={card === topCard}
                  canLike={!restriction}
                  likeTone={statusAppearance[card.matchKind].tone}
                  onSwiped={(decision) => recordDecision(card, decision)}
                >
                  <PersonCard card={card} isTop={card === topCard} />
                </SwipeableCard>
              ))}
          </View>
          <Row hasGutters style={styles.actions}>
            <IconButton
              icon={Undo2}
              label={t('undoPass')}
              isDisabled={!undoPass}
              onPress={() => undoPass?.()}
            />
            <Button
              label={t('pass')}
              icon={X}
              variant="secondary"
              onPress={() => swipeTopCard('pass')}
              style={styles.button}
            />
            <Button
              label={t('like')}
              {...statusAppearance[topCard.matchKind]}
              isDisabled={restriction !== undefined}
              onPress={() => swipeTopCard('like')}
              style={styles.button}
            />
          </Row>
        </>
      ) : (
        <LoadedScroll
          query={isLoadingMore || query.error ? { ...query, data: undefined } : query}
          skeleton={<CardSkeleton aspectRatio={4 / 5} />}
          gap="none"
        >
          {() => (
            <>
              {empty}
              {undoPass && <Button label={t('undoPass')} icon={Undo2} variant="plain" onPress={undoPass} />}
            </>
          )}
        </LoadedScroll>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  cards: { flex: 1, marginHorizontal: gutter, marginTop: space.sm },
  actions: { paddingVertical: space.sm },
  button: { flex: 1 },
});
