import { screen, waitFor } from '@testing-library/react-native';
import { chooseSheetAction, pressButton, typeText } from '../../../test/screenActions';
import { createSpotScenario, postComment, renderSpotDetail } from '../../../test/socialSteps';

const POST_ROUTE = 'POST /v1/spots/';

async function renderComposer() {
  const { api, viewer, spot } = await createSpotScenario();
  const app = await renderSpotDetail(api, viewer, spot.id);
  await pressButton('Add a comment');
  await screen.findByText(/^Be the first/);
  return { ...app, listStoredComments: () => api.queryRows('select text from comment') };
}

/** Opens the menu of the spot's only comment. */
async function renderCommentMenu(authorName: 'viewer' | 'owner', userName: 'viewer' | 'owner') {
  const scenario = await createSpotScenario();
  const { api, spot } = scenario;
  const comment = await postComment(api, scenario[authorName], spot.id, 'Great colour');
  const app = await renderSpotDetail(api, scenario[userName], spot.id);
  await pressButton(`Actions for the comment by @${authorName}`);
  return { ...app, api, comment };
}

describe('composer', () => {
  test('lists a posted comment and empties the field', async () => {
    await renderComposer();

    typeText('Comment', ' Great colour ');
    await pressButton('Post comment');

    expect(await screen.findByText('Great colour')).toBeOnTheScreen();
    await waitFor(() => expect(screen.getByLabelText('Comment')).toHaveDisplayValue(''));
  });

  test('keeps the text offline and says why', async () => {
    const { network } = await renderComposer();
    network.setOnline(false);

    typeText('Comment', 'Great colour');
    await pressButton('Post comment');

    expect(await screen.findByText(/^Couldn’t post your comment. No connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Great colour');
  });

  test('stores one comment when a retry follows a lost response', async () => {
    const { network, listStoredComments } = await renderComposer();
    network.loseResponse(POST_ROUTE);
    typeText('Comment', 'Great colour');
    await pressButton('Post comment');
    await screen.findByText(/^Couldn’t post your comment/);

    await pressButton('Post comment');

    await waitFor(() => expect(screen.getByLabelText('Comment')).toHaveDisplayValue(''));
    expect(await listStoredComments()).toEqual([{ text: 'Great colour' }]);
  });

  test.each([
    [500, '0 characters left', false],
    [501, '1 character too many', true],
  ])('counts %i emoji as "%s"', async (emojiCount, counterLabel, isDisabled) => {
    await renderComposer();

    typeText('Comment', '🏎️'.repeat(emojiCount));

    expect(screen.getByLabelText(counterLabel)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Post comment', disabled: isDisabled })).toBeOnTheScreen();
  });

  test('keeps the text when the user declines to discard it', async () => {
    const { adapters } = await renderComposer();
    adapters.dialogs.requestConfirmation.mockResolvedValue(false);
    typeText('Comment', 'Great colour');

    await pressButton('Back');

    expect(adapters.dialogs.requestConfirmation).toHaveBeenCalledTimes(1);
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Great colour');
  });
});

describe('comment menu', () => {
  test.each([
    ['the author', 'viewer'],
    ['the owner of the spot', 'owner'],
  ] as const)('lets %s delete a comment', async (_description, userName) => {
    const { api } = await renderCommentMenu('viewer', userName);

    await chooseSheetAction('Delete comment');

    expect(await screen.findByText('No comments yet')).toBeOnTheScreen();
    expect(await api.queryRows('select id from comment')).toEqual([]);
  });

  test('offers no deletion to anyone else', async () => {
    await renderCommentMenu('owner', 'viewer');

    expect(await screen.findByText('Report comment')).toBeOnTheScreen();
    expect(screen.queryByText('Delete comment')).not.toBeOnTheScreen();
  });

  test('reports a comment with a reason and details', async () => {
    const { api, comment } = await renderCommentMenu('owner', 'viewer');
    await chooseSheetAction('Report comment');

    await pressButton('Spam or scam');
    typeText('Details (optional)', 'Posted on every spot');
    await pressButton('Send report');

    expect(await screen.findByText('Thanks for telling us')).toBeOnTheScreen();
    expect(await api.queryRows('select "targetId", reason, text from report')).toEqual([
      { targetId: comment.id, reason: 'spam', text: 'Posted on every spot' },
    ]);
  });
});
