import { act } from '@testing-library/react-native';
import { languageChosen } from '@/store/language';
import { launchWith } from '@/test/phone';
import { useDates } from './useDates';

const justAfterMidnight = '2027-03-09T18:35:00.000Z';
const afternoon = '2027-03-10T09:00:00.000Z';

test('dates and times are Indian, in either language', async () => {
  const { store, result } = await launchWith(useDates, {
    clock: { now: () => new Date(afternoon) },
  });
  const read = ({ dateTime, time, weekday, range, ago } = result.current) => [
    dateTime(justAfterMidnight),
    time(afternoon),
    weekday('2027-03-10'),
    range('2027-03-10', '2027-03-12'),
    ago(justAfterMidnight),
  ];

  expect(read()).toEqual([
    '10 Mar 2027, 12:05 am',
    '2:30 pm',
    'Wed, 10 Mar',
    '10 Mar – 12 Mar 2027',
    '14 hours ago',
  ]);

  await act(async () => store.dispatch(languageChosen('hi')));
  expect(read()).toEqual([
    '10 मार्च 2027, रात 12:05',
    'दोपहर 2:30',
    'बुधवार, 10 मार्च',
    '10 मार्च – 12 मार्च 2027',
    '14 घंटे पहले',
  ]);
});
