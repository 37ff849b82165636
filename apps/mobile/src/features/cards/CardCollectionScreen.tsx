import Layers from 'lucide-react-native/icons/layers';
import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getData } from '../../api/apiClient';
import { BackHeader } from '../../components/BackHeader';
import { CARD_ASPECT_RATIO } from '../../components/cards/cardStyles';
import { CardTile } from '../../components/cards/CardTile';
import { splitIntoTileRows } from '../../components/garage/garageRows';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/routes';
import { cardQueryKeys } from '../../services/cards/cardQueries';
import { useApi } from '../../services/ServicesContext';
import { useViewerId } from '../../services/session/sessionHooks';
import { usePagedQuery } from '../../services/usePagedQuery';
import { EmptyState } from '../../ui/EmptyState';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { radii, spacing } from '../../ui/theme';

const SKELETON_CARD_COUNT = 6;

export function CardCollectionScreen({ route, navigation }: RootScreenProps<'CardCollection'>) {
  const { userId, handle } = route.params;
  const api = useApi();
  const isOwn = useViewerId() === userId;
  const cardWidth = Math.floor((useWindowDimensions().width - 2 * spacing.screenMargin - spacing.gridGap) / 2);
  const query = usePagedQuery(cardQueryKeys.collection(userId), (cursor) =>
    getData(api.GET('/v1/users/{userId}/cards', { params: { path: { userId }, query: { cursor } } })),
  );
  const rows = useMemo(
    () => query.items && splitIntoTileRows(query.items).map((cards, index) => ({ id: String(index), cards })),
    [query.items],
  );

  const skeleton = (
    <Skeleton style={[styles.row, styles.skeleton]}>
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <SkeletonBlock key={index} width={cardWidth} aspectRatio={CARD_ASPECT_RATIO} radius={radii.tile} />
      ))}
    </Skeleton>
  );
  const emptyState = (
    <EmptyState
      icon={Layers}
      title="No cards yet"
      message={
        isOwn ? 'Open one of your spots and tap Make card. Rare cars get foil.' : `@${handle} has no cards to show.`
      }
      action={
        isOwn ? { label: 'Choose a spot', onPress: () => navigation.popTo('Tabs', { screen: 'Garage' }) } : undefined
      }
    />
  );

  return (
    <Screen>
      <BackHeader title={isOwn ? 'Your cards' : `Cards of @${handle}`} />
      <PagedList
        query={{ ...query, items: rows }}
        skeleton={skeleton}
        emptyState={emptyState}
        renderItem={({ cards }) => (
          <View style={styles.row}>
            {cards.map((card, index) => (
              <CardTile key={index} card={card} width={cardWidth} />
            ))}
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.gridGap, flexDirection: 'row', gap: spacing.gridGap },
  skeleton: { flexWrap: 'wrap' },
});
