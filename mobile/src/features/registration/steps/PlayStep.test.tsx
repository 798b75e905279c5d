import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import * as optionTiles from '@/components/controls/OptionTiles';
import * as textField from '@/components/forms/TextField';
import { advanceTime } from '@dev/testing/renderApp';
import { pressControl, renderWizard, withinStop } from '@dev/testing/renderWizard';

jest.mock('@/components/controls/OptionTiles', () => ({
  OptionTiles: jest.fn(jest.requireActual('@/components/controls/OptionTiles').OptionTiles),
}));
jest.mock('@/components/forms/TextField', () => ({
  TextField: jest.fn(jest.requireActual('@/components/forms/TextField').TextField),
}));

const renderTiles = jest.mocked(optionTiles.OptionTiles);
const renderTextField = jest.mocked(textField.TextField);

function renderPlayStep() {
  return renderWizard({ registration: { currentStep: 3 } });
}

function getInstructionsField(position = 1) {
  return withinStop(position).getByLabelText('Special instructions');
}

async function enterInstructions(text: string) {
  fireEvent.changeText(getInstructionsField(), text);
  await advanceTime(1000);
}

async function chooseAtStop(position: number, name: RegExp) {
  await userEvent.press(withinStop(position).getByRole('radio', { name }));
  await advanceTime();
}

test('shows lunch only at a stop that includes it', async () => {
  await renderPlayStep();

  expect(withinStop(1).getByText('Lunch included: barbecue, 1 pm')).toBeOnTheScreen();
  expect(withinStop(2).queryByText(/lunch/i)).not.toBeOnTheScreen();
});

test('sends only the changed field of the changed stop', async () => {
  const { app } = await renderPlayStep();

  await chooseAtStop(2, /9 holes/);

  expect(app.api.getRequests('updateRegistration')).toEqual([
    {
      tourId: 'tour-1',
      sequenceNumber: expect.any(Number),
      body: { stopChoices: [{ stopId: 'stop-2', holes: 9 }] },
    },
  ]);
});

test('copies the play options of the first stop, but not its instructions', async () => {
  const { server } = await renderPlayStep();
  await chooseAtStop(1, /Cart/);
  await enterInstructions('Early start');

  await pressControl('button', 'Use these choices for every stop');

  expect(server.registration.stopChoices[1]).toMatchObject({ equipment: 'cart', instructions: '' });
});

describe('special instructions', () => {
  test('are sent once, after typing pauses', async () => {
    const { app } = await renderPlayStep();

    await userEvent.type(getInstructionsField(), 'Early start');
    await advanceTime(1000);

    expect(app.api.getRequests('updateRegistration').map(({ body }) => body)).toEqual([
      { stopChoices: [{ stopId: 'stop-1', instructions: 'Early start' }] },
    ]);
  });

  test('keep a trailing space through an autosave', async () => {
    await renderPlayStep();

    await enterInstructions('Early ');

    expect(getInstructionsField()).toHaveDisplayValue(/^Early $/, { normalizer: (text) => text });
  });

  test('count an emoji as one character', async () => {
    const { server } = await renderPlayStep();

    await enterInstructions('🏌'.repeat(300));

    expect(withinStop(1).getByText('300/300')).toBeOnTheScreen();
    expect(server.registration.stopChoices[0]?.instructions).toBe('🏌'.repeat(300));
  });

  test('over the limit stay in the field and are not sent', async () => {
    const { app } = await renderPlayStep();

    await enterInstructions('a'.repeat(301));

    expect(getInstructionsField()).toHaveDisplayValue('a'.repeat(301));
    expect(screen.getByText('Not saved')).toBeOnTheScreen();
    expect(app.api.getRequests('updateRegistration')).toEqual([]);
  });

  test('over the limit block the next step', async () => {
    await renderPlayStep();
    await enterInstructions('a'.repeat(301));

    await pressControl('button', 'Next');

    expect(screen.getByText(/Shorten the special instructions at stop 1/)).toBeOnTheScreen();
    expect(screen.getByRole('progressbar', { name: 'Step 3 of 5' })).toBeOnTheScreen();
  });
});

describe('re-rendering, up to the response of the autosave', () => {
  beforeEach(async () => {
    await renderPlayStep();
    renderTiles.mockClear();
    renderTextField.mockClear();
  });

  test('a choice renders only the tiles of its stop', async () => {
    await chooseAtStop(2, /9 holes/);

    const renderedLabels = renderTiles.mock.calls.map(([props]) => props.label);
    expect(renderedLabels).toEqual(['Holes', 'Caddy', 'Equipment']);
    expect(renderTextField).not.toHaveBeenCalled();
  });

  test('typing renders only its field', async () => {
    await enterInstructions('Early start');

    expect(renderTextField.mock.calls.map(([props]) => props.value)).toEqual(['Early start']);
    expect(renderTiles).not.toHaveBeenCalled();
  });
});
