import { waitUntilQueuesAreEmpty } from '../../../test/queueHelpers';
import { startSignedInServices } from '../../../test/startServices';
import { buildSpotQuery, queryKeys } from '../cache/sharedQueries';

async function loadOtherUsersSpot() {
  const phone = await startSignedInServices();
  const owner = await phone.api.createUser();
  const { id } = await phone.api.createSpot(owner);
  const spot = await phone.account.queryClient.fetchQuery(buildSpotQuery(phone.account.api, id));
  return { ...phone, owner, spot };
}

describe('an offline like, when the owner has blocked the viewer meanwhile', () => {
  async function sendLikeAfterBlock() {
    const phone = await loadOtherUsersSpot();
    const { api, user, owner, spot, account, network } = phone;
    network.setOnline(false);
    await account.reactions.setLiked(spot, true);
    await api.blockUser({ blocker: owner, blocked: user });
    network.setOnline(true);
    await waitUntilQueuesAreEmpty(account);
    return phone;
  }

  test('reverts and earns no HP', async () => {
    const { api, owner, account, spot } = await sendLikeAfterBlock();

    expect(account.reactions.getState(spot)).toMatchObject({ isLiked: false, likeCount: 0 });
    expect(await api.queryRows('select from "spotLike"')).toEqual([]);
    expect(await api.fetchJson(owner, '/v1/me')).toMatchObject({ hp: 10 });
  });

  test('removes the spot from the cache', async () => {
    const { account, spot } = await sendLikeAfterBlock();

    expect(account.queryClient.getQueryData(queryKeys.spot(spot.id))).toBeUndefined();
  });
});

describe('a read mark', () => {
  test('survives a restart offline and is sent on reconnection', async () => {
    const { api, account, network, spot, restartServices } = await loadOtherUsersSpot();
    network.setOnline(false);
    await account.readMarks.setRead(spot.id, true);

    const restarted = await restartServices();
    expect(restarted.account.readMarks.getValue().has(spot.id)).toBe(true);
    network.setOnline(true);
    await waitUntilQueuesAreEmpty(restarted.account);

    expect(await api.queryRows('select "spotId" from "readMark"')).toEqual([{ spotId: spot.id }]);
  });

  test('stays known after it was sent and the app restarted', async () => {
    const { account, spot, restartServices } = await loadOtherUsersSpot();
    await account.readMarks.setRead(spot.id, true);
    await waitUntilQueuesAreEmpty(account);

    const restarted = await restartServices();

    expect([...restarted.account.readMarks.getValue()]).toEqual([spot.id]);
  });

  test('is undone after it was sent', async () => {
    const { api, account, spot } = await loadOtherUsersSpot();
    await account.readMarks.setRead(spot.id, true);
    await waitUntilQueuesAreEmpty(account);

    await account.readMarks.setRead(spot.id, false);
    await waitUntilQueuesAreEmpty(account);

    expect([...account.readMarks.getValue()]).toEqual([]);
    expect(await api.queryRows('select from "readMark"')).toEqual([]);
  });
});
