import { applyEdit } from './edits';

test("editing a plan's meals keeps the moment at which its start was set", () => {
  const [date, started] = ['2026-03-02', '2026-03-02T07:00:00.000Z'];
  const record = {
    id: date,
    date,
    scheduleId: null,
    startedAt: started,
    updatedAt: started,
    meals: [],
  };
  const edit = { type: 'dayPlan', id: date, change: plan => ({ ...plan }) };
  expect(
    applyEdit(
      { type: 'dayPlan', record },
      edit,
      Date.parse('2026-03-02T09:00:00Z'),
    ).record,
  ).toMatchObject({
    updatedAt: '2026-03-02T09:00:00.000Z',
    startUpdatedAt: started,
  });
});
