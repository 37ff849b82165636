import Layers from 'lucide-react-native/icons/layers';
import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getData } from '../../api/apiClient';
import { BackHeader } from '../../components/BackHeader';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/routes';
import { cardQueryKeys } from '../../services/cards/cardQueries';
import { useApi } from '../../services/ServicesContext';
import { useViewerId } from '../../services/session/sessionHooks';
import { usePagedQuery } from '../../services/usePagedQuery';
import { EmptyState } from '../../ui/EmptyState';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { sizes, spacing } from '../../ui/theme';
import { CardBlocks } from './CardBlocks';
import { CardCollectionRow } from './CardCollectionRow';
import { buildCollectionRows } from './collectionRows';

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
    () => query.items && buildCollectionRows(query.items, query.hasNextPage),
    [query.items, query.hasNextPage],
  );

  const skeleton = (
    <Skeleton>
      <View style={styles.headingBlock}>
        <SkeletonBlock width={140} height={22} />
      </View>
      <View style={styles.cardBlocks}>
        {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
          <CardBlocks key={index} width={cardWidth} />
        ))}
      </View>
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
        renderItem={(row) => <CardCollectionRow row={row} cardWidth={cardWidth} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  headingBlock: { height: sizes.touchTarget, justifyContent: 'center' },
  cardBlocks: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gridGap },
});
