import { listReportedDiagnoses } from './reportedDiagnoses.ts';

function listDates(dates) {
  const diagnoses = dates.map((diagnosedAt) => ({ name: 'Asthma', diagnosedAt, note: '' }));
  return listReportedDiagnoses(diagnoses, { from: '2026-03-01', to: '2026-03-31' }).map(
    ({ diagnosedAt }) => diagnosedAt,
  );
}

it('omits a diagnosis that was made after the range', () => {
  expect(listDates(['2026-03-31', '2026-04-01'])).toEqual(['2026-03-31']);
});

it('orders diagnoses from the latest to those without a date', () => {
  expect(listDates([null, '2018-06-22', '2024-10-02'])).toEqual(['2024-10-02', '2018-06-22', null]);
});
