import {
  addMember,
  addResponses,
  bodyOf,
  coffeeOption,
  createCafe,
  createForm,
  fireEvent,
  moveUp,
  openApp,
  ratingQuestion,
  saveForm,
  screen,
  startNetwork,
  tap,
  teaOption,
  type,
  voteQuestion,
  waitUntilGone,
} from './support';
import { cleanupAsync } from '@testing-library/react-native';

const savedForms = async (cafe) => (await bodyOf(cafe.owner.get('/forms'))).items;

async function closeSheet() {
  await tap('Done');
  await waitUntilGone('Done');
}

describe('the builder', () => {
  async function openSavedForm(overrides = {}) {
    const cafe = await createCafe();
    const form = await createForm(cafe, overrides);
    const path = `/feedback/forms/${form.id}`;
    return { cafe, path, phone: await openApp(cafe.owner, path) };
  }

  it("isn't offered to a manager", async () => {
    await openApp((await createCafe()).manager, '/more');

    await screen.findByText('Feedback');

    expect(screen.queryByText('Feedback forms')).toBeNull();
  });

  it('saves a new vote', async () => {
    const cafe = await createCafe();
    await openApp(cafe.owner, '/feedback');
    await tap('Create a form');

    await tap('Add a vote');
    await type('Question (English)', 'What did you drink?');
    await type('Option 1 (English)', 'Tea');
    await type('Option 1 (Azerbaijani)', 'Çay');
    await type('Option 2 (English)', 'Coffee');
    await closeSheet();
    await saveForm();

    expect(await savedForms(cafe)).toMatchObject([
      {
        questions: [
          { label: { en: 'What did you drink?' }, options: [{ en: 'Tea', az: 'Çay' }, { en: 'Coffee' }] },
        ],
      },
    ]);
  });

  it('keeps the ids of options when one is renamed and another removed', async () => {
    const { cafe } = await openSavedForm({
      questions: [{ ...voteQuestion, options: [{ en: 'Juice' }, teaOption, coffeeOption] }],
    });

    fireEvent.press(await screen.findByText('What did you drink?'));
    await tap('Remove “Option 1”');
    await type('Option 1 (English)', 'Black tea');
    await closeSheet();
    await saveForm();

    const [form] = await savedForms(cafe);
    expect(form.questions[0].options).toEqual([{ ...teaOption, en: 'Black tea' }, coffeeOption]);
  });

  it('moves a question that was just reworded', async () => {
    const { cafe } = await openSavedForm({ questions: [ratingQuestion, voteQuestion] });
    fireEvent.press(await screen.findByText('What did you drink?'));
    await type('Question (English)', 'Your drink');
    await closeSheet();

    await moveUp('Your drink');
    await saveForm();

    const [form] = await savedForms(cafe);
    expect(form.questions).toEqual([
      { ...voteQuestion, label: { ...voteQuestion.label, en: 'Your drink' } },
      ratingQuestion,
    ]);
  });

  it('marks the translations that a new language needs', async () => {
    await openSavedForm({ questions: [ratingQuestion] });

    await tap(/^Languages/);
    await tap('Russian', 'checkbox');
    await closeSheet();

    expect(screen.getByText('Missing: Russian')).toBeOnTheScreen();
  });

  it("previews the form in a guest's language", async () => {
    await openSavedForm();

    await tap('Preview');
    await tap('Azerbaijani', 'tab');

    expect(await screen.findByRole('radio', { name: 'Çay' })).toBeOnTheScreen();
  });

  it('brings back a draft typed offline after a restart', async () => {
    const cafe = await createCafe();
    const phone = await openApp(cafe.owner, '/feedback/forms/new');
    await phone.setNetwork(false);
    await tap('Add a rating');
    await type('Question (English)', 'How was the te');

    await phone.restart('/feedback/forms/new');

    expect(await screen.findByText('How was the te')).toBeOnTheScreen();
  });

  it("doesn't show a draft to another account on the same phone", async () => {
    const cafe = await createCafe();
    await openApp(cafe.owner, '/feedback/forms/new');
    await tap('Add a rating');
    await type('Question (English)', 'A private idea');
    await cleanupAsync();

    await openApp(await addMember(cafe.business, 'owner'), '/feedback/forms/new');
    await tap('Save');

    expect(await screen.findByText('Add at least one question.')).toBeOnTheScreen();
  });

  it('goes back to the saved form when the draft is discarded', async () => {
    const { phone, path } = await openSavedForm();
    await type('Name', 'Second thoughts');
    await phone.restart(path);

    await tap('Discard draft');
    await tap('Discard');

    expect(await screen.findByDisplayValue('After the visit')).toBeOnTheScreen();
  });

  it('starts the next form blank once a draft is saved', async () => {
    const cafe = await createCafe();
    await openApp(cafe.owner, '/feedback/forms');
    await tap('Create a form');
    await tap('Add a rating');
    await type('Question (English)', 'How was the tea?');
    await closeSheet();
    await saveForm();

    await tap('New form');
    await tap('Save');

    expect(await screen.findByText('Add at least one question.')).toBeOnTheScreen();
    expect(screen.queryByText('Discard draft')).toBeNull();
  });
});

describe('the inbox', () => {
  const praise = { rating: 5, comment: 'Great coffee', vote: 'coffee' };
  const complaint = { rating: 1, comment: 'We waited forever', vote: 'tea' };

  async function openInbox({ answers = [praise, praise, praise, praise, complaint] } = {}) {
    const cafe = await createCafe();
    const form = await createForm(cafe);
    await addResponses(cafe, form, answers);
    const { apiUrl, faults } = await startNetwork();
    await openApp(cafe.owner, '/feedback', { apiUrl });
    await screen.findByText(complaint.comment);
    return { breakAnalysis: (fault) => faults.set(`POST /forms/${form.id}/analyse`, fault) };
  }

  it('narrows the responses and their average to low ratings', async () => {
    await openInbox();
    await screen.findByText('4.2');

    await tap('Low ratings', 'checkbox');

    expect(await screen.findByText('1.0')).toBeOnTheScreen();
    expect(screen.queryByText(praise.comment)).toBeNull();
  });

  it('shows the share of each vote', async () => {
    await openInbox();

    await tap('By question');

    expect(await screen.findByText('80%')).toBeOnTheScreen();
  });

  it('shows what to fix first after an analysis', async () => {
    await openInbox();

    await tap('Analyse with AI');

    expect(await screen.findByText(/Fix first: waiting time \(1 comment\)/)).toBeOnTheScreen();
  });

  it('says that no model made an analysis', async () => {
    await openInbox();

    await tap('Analyse with AI');

    expect(await screen.findByText(/built-in analyser.*not an AI model/)).toBeOnTheScreen();
  });

  it("doesn't ask which form to analyse when only one has responses", async () => {
    const cafe = await createCafe();
    await createForm(cafe, { name: 'Unanswered' });
    await addResponses(cafe, await createForm(cafe), [praise, praise, praise, praise, complaint]);
    await openApp(cafe.owner, '/feedback');
    await screen.findByText('5 responses');

    await tap('Analyse with AI');

    expect(await screen.findByText(/Fix first/)).toBeOnTheScreen();
  });

  it('opens the comments behind a theme', async () => {
    await openInbox();
    await tap('Analyse with AI');

    await tap(/^Drinks/);

    expect(await screen.findAllByText(praise.comment)).toHaveLength(4);
    expect(screen.queryByText(complaint.comment)).toBeNull();
  });

  it('says how many responses an analysis needs', async () => {
    await openInbox({ answers: [praise, complaint] });

    await tap('Analyse with AI');

    expect(
      await screen.findByText('An analysis needs at least 5 responses. This period has 2.'),
    ).toBeOnTheScreen();
  });

  it('shows progress beside the responses while an analysis is slow', async () => {
    const { breakAnalysis } = await openInbox();
    breakAnalysis('hang');

    await tap('Analyse with AI');

    expect(await screen.findByRole('button', { name: 'Analysing…', busy: true })).toBeOnTheScreen();
    expect(screen.getByText(complaint.comment)).toBeOnTheScreen();
  });

  it('keeps the responses readable when an analysis fails', async () => {
    const { breakAnalysis } = await openInbox();
    breakAnalysis(500);

    await tap('Analyse with AI');

    expect(await screen.findByText('Something went wrong on our side.')).toBeOnTheScreen();
    expect(screen.getByText(complaint.comment)).toBeOnTheScreen();
  });
});
