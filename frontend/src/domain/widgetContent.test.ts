import { createFormatters } from './formatters';
import { createProjectLink, createWidgetContent } from './widgetContent';

const formatters = createFormatters('en-US', { hideMoney: false, weightUnit: 'lb', currency: 'USD' });
const PROJECT = { id: 'p1', name: 'Red Rambler', type: 'car', year: 1965, make: 'Rambler', model: 'Classic' };

function formatProgress(progress) {
  return createWidgetContent(createProjectLink(PROJECT), progress, formatters).progress;
}

test('a project link omits the VIN and the notes', () => {
  expect(createProjectLink({ ...PROJECT, vin: 'J123456', notes: 'Paid $4,000' })).toEqual({
    url: 'fendertag://project/p1',
    title: 'Red Rambler',
    subtitle: '1965 Rambler Classic',
  });
});

test('a project without a vehicle shows its type', () => {
  expect(createProjectLink({ ...PROJECT, year: null, make: null, model: null }).subtitle).toBe('Car');
});

test('the installed share stays under 100% until every part is installed', () => {
  const { partsText } = formatProgress({ partCount: 1200, installedCount: 1199, nextMilestone: null });

  expect(partsText).toBe('1,200 parts · 99% installed');
});

test('the milestone shows its title and date', () => {
  const nextMilestone = { title: 'First start', date: '2027-03-14' };

  expect(formatProgress({ partCount: 1, installedCount: 0, nextMilestone })).toMatchObject({
    milestoneTitle: 'First start',
    milestoneDetail: 'Mar 14, 2027',
  });
});

test('an empty project has text in every field', () => {
  expect(formatProgress({ partCount: 0, installedCount: 0, nextMilestone: null })).toEqual({
    installedPercent: 0,
    partsText: 'No parts yet',
    milestoneTitle: 'No milestone',
    milestoneDetail: 'Set one on the Board',
  });
});
