import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { renderRoute } from '../../../test/renderRoute';
import { pressButton, selectTab, typeText } from '../../../test/screenActions';
import { createSpotScenario, renderSpotDetail } from '../../../test/socialSteps';

const SENT_MESSAGE = /^Correction sent/;

function proposeTrim(api, proposer, spotId: string) {
  const payload = { field: 'trim', newValue: 'GT3 RS', reason: 'Look at the wing' };
  return api.fetchJson(proposer, `/v1/spots/${spotId}/corrections`, { method: 'POST', payload });
}

/** Another user has proposed a trim for the owner's spot. */
async function createOpenCorrection() {
  const scenario = await createSpotScenario();
  const proposer = await scenario.api.createUser({ handle: 'proposer' });
  return { ...scenario, proposer, correction: await proposeTrim(scenario.api, proposer, scenario.spot.id) };
}

async function renderSheet(fieldLabel: string) {
  const { api, viewer, spot } = await createSpotScenario();
  const app = await renderSpotDetail(api, viewer, spot.id);
  await pressButton('Suggest correction');
  await pressButton(fieldLabel);
  const listCorrections = () => api.queryRows('select field, "newValue", "newModelName", reason from correction');
  return { ...app, listCorrections };
}

describe('correction sheet', () => {
  test('sends a correction, which then shows on the spot', async () => {
    await renderSheet('Trim');

    typeText('Correct trim', 'GT3 RS');
    typeText('Reason (optional)', 'Look at the wing');
    await pressButton('Send correction');

    expect(await screen.findByLabelText('From Unknown to GT3 RS')).toBeOnTheScreen();
    expect(screen.getByText('“Look at the wing”')).toBeOnTheScreen();
  });

  test('sends a power typed in hp as kW', async () => {
    const { listCorrections } = await renderSheet('Engine power');

    typeText('Correct engine power', '525');
    await pressButton('Send correction');

    await screen.findByText(SENT_MESSAGE);
    expect(await listCorrections()).toMatchObject([{ field: 'powerCombustionKw', newValue: '386.14' }]);
  });

  test('sends a brand with its model', async () => {
    const { listCorrections } = await renderSheet('Brand');

    await pressButton('Correct brand, Choose');
    await pressButton('Ferrari');
    await pressButton('Correct model, Optional');
    typeText('Search or type a model', 'f40');
    await pressButton(/^F40/);
    await pressButton('Send correction');

    await screen.findByText(SENT_MESSAGE);
    expect(await listCorrections()).toMatchObject([{ field: 'brandId', newValue: 'ferrari', newModelName: 'F40' }]);
  });

  test('shows the error of an invalid value', async () => {
    await renderSheet('Year');

    typeText('Correct year', '2999');
    await pressButton('Send correction');

    expect(await screen.findByText('That year is in the future')).toBeOnTheScreen();
  });

  test('refuses the value that the spot already has', async () => {
    await renderSheet('Brand');

    await pressButton('Correct brand, Choose');
    await pressButton('Porsche');
    await pressButton('Send correction');

    expect(await screen.findByText('The spot already has this brand')).toBeOnTheScreen();
  });

  test('keeps its input offline and says why', async () => {
    const { network } = await renderSheet('Colour');
    network.setOnline(false);

    typeText('Correct colour', 'Chalk');
    await pressButton('Send correction');

    expect(await screen.findByText(/^No connection\. Check/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Correct colour')).toHaveDisplayValue('Chalk');
  });

  test('names the open correction of a field instead of the form', async () => {
    const { api, viewer, spot } = await createOpenCorrection();
    await renderSpotDetail(api, viewer, spot.id);

    await pressButton('Suggest correction');
    await pressButton('Trim');

    expect(await screen.findByText('@proposer already suggested GT3 RS')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send correction' })).toBeDisabled();
  });

  test("is not offered on one's own spot", async () => {
    const { api, owner, spot } = await createSpotScenario();

    await renderSpotDetail(api, owner, spot.id);

    expect(screen.queryByRole('button', { name: 'Suggest correction' })).not.toBeOnTheScreen();
  });
});

describe('Corrections screen', () => {
  test('counts a vote and its change', async () => {
    const { api, viewer } = await createOpenCorrection();
    await renderRoute(api, viewer, 'Corrections');

    await pressButton('Yes · 0');
    await screen.findByText('1 yes · 0 no');
    await pressButton('Change to no');

    expect(await screen.findByText('0 yes · 1 no')).toBeOnTheScreen();
  });

  test('drops a correction that closed before the vote, and says so', async () => {
    const { api, viewer, proposer, correction } = await createOpenCorrection();
    await renderRoute(api, viewer, 'Corrections');
    await screen.findByText('GT3 RS');
    await api.fetchJson(proposer, `/v1/corrections/${correction.id}/withdraw`, { method: 'POST' });

    await pressButton('Yes · 0');

    expect(await screen.findByText('This correction is already closed.')).toBeOnTheScreen();
    expect(await screen.findByText('Nothing to vote on')).toBeOnTheScreen();
  });

  test("withdraws one's own correction", async () => {
    const { api, proposer } = await createOpenCorrection();
    const { adapters } = await renderRoute(api, proposer, 'Corrections');
    adapters.dialogs.requestConfirmation.mockResolvedValue(true);

    await selectTab('Mine');
    await pressButton('Withdraw');

    expect(await screen.findByRole('button', { name: 'Porsche 911, Withdrawn' })).toBeOnTheScreen();
  });

  test('takes a spot off "Needs a model" once a model is proposed', async () => {
    const { api, viewer, owner } = await createSpotScenario();
    await api.createSpot(owner);
    await renderRoute(api, viewer, 'Corrections');
    await selectTab('Needs a model');

    await pressButton('Porsche Unknown model');
    await pressButton('Correct model, Choose');
    typeText('Search or type a model', 'taycan');
    await pressButton(/^Taycan/);
    await pressButton('Send correction');

    expect(await screen.findByText('Every car has a name')).toBeOnTheScreen();
  });
});

describe('Activity', () => {
  test('keeps the correction card after a vote', async () => {
    const { api, viewer } = await createOpenCorrection();
    await renderApp(api, { user: viewer });
    await selectTab(/^Activity/);

    await pressButton('No · 0');

    expect(await screen.findByText('You voted no')).toBeOnTheScreen();
  });

  test("opens the spot's corrections from the owner's notification", async () => {
    const { api, owner } = await createOpenCorrection();
    await renderApp(api, { user: owner });
    await selectTab(/^Activity/);

    await pressButton(/suggests that the trim/);

    expect(await screen.findByRole('button', { name: 'Edit spot' })).toBeOnTheScreen();
  });

  test("opens the proposer's list from the notification of a closed correction", async () => {
    const { api, owner, proposer, spot } = await createOpenCorrection();
    await api.fetchJson(owner, `/v1/spots/${spot.id}`, { method: 'PATCH', payload: { trim: 'Turbo' } });
    await renderApp(api, { user: proposer });
    await selectTab(/^Activity/);

    await pressButton(/^Your correction of the trim/);

    expect(await screen.findByRole('button', { name: 'Porsche 911, Closed: the spot changed' })).toBeOnTheScreen();
  });
});

test('Spot Detail credits the corrector', async () => {
  const { api, viewer, spot } = await createOpenCorrection();
  await api.queryRows(`update correction set status = 'applied', "isCredited" = true, "closedAt" = now()`);

  await renderSpotDetail(api, viewer, spot.id);

  expect(screen.getByText('Trim corrected by @proposer')).toBeOnTheScreen();
});
