import { fireEvent, screen } from '@testing-library/react-native';
import { Rect } from 'react-native-svg';
import { colorsByScheme } from '../../src/theme';
import { buildApplication, buildProduct } from '../builders/records';
import { launchApp, openTab, pressButton } from '../harness/app';
import { buildJuneApplications } from './applications';
import { getHeading, getLabels } from './queries';

async function openInsights(options: Parameters<typeof launchApp>[0]) {
  await launchApp({ now: '2027-06-15T20:00', ...options });
  await openTab('History');
  await pressButton('Insights');
}

describe('with too little data', () => {
  it.each([
    ['0 of 3 days', []],
    ['2 of 3 days', [14, 15, 15]],
  ])('shows the progress "%s" and no charts', async (progress, dates) => {
    await openInsights({ applications: buildJuneApplications(...dates) });

    expect(getHeading('A few more days to go')).toBeOnTheScreen();
    expect(screen.getByLabelText(`Days logged, ${progress}`)).toBeOnTheScreen();
    expect(screen.queryByRole('img')).toBeNull();
  });

  it('says how to fill the product and area rankings', async () => {
    await openInsights({ applications: buildJuneApplications(13, 14, 15) });

    expect(screen.getByText('Add a product to your logs to see it here.')).toBeOnTheScreen();
    expect(screen.getByText('Add areas to your logs to see them here.')).toBeOnTheScreen();
  });
});

describe('with three logged days', () => {
  async function openPopulatedInsights(fontScale = 1) {
    const mist = buildProduct({ name: 'Sport Mist', deleted: true });
    const gel = buildProduct({ name: 'Aloe Gel' });
    await openInsights({
      fontScale,
      products: [mist, gel],
      applications: [
        buildApplication({ appliedAt: '2027-05-31T07:59', productId: mist.id, areas: ['neck'] }),
        buildApplication({ appliedAt: '2027-06-14T08:00', productId: mist.id, areas: ['neck'] }),
        buildApplication({ appliedAt: '2027-06-14T09:59' }),
        buildApplication({ appliedAt: '2027-06-15T12:00', productId: gel.id, areas: ['face'] }),
      ],
    });
  }

  it('counts only the days since the first log in each rate', async () => {
    await openPopulatedInsights();

    expect(getLabels(/^Last/)).toEqual([
      'Last 7 days, 2 of 7 days',
      'Last 30 days, 3 of 16 days',
      'Last 365 days, 3 of 16 days',
    ]);
  });

  it('gives the heatmap a spoken summary by month', async () => {
    await openPopulatedInsights();

    expect(getLabels(/2027/)).toEqual(['June 2027, 2 days logged. May 2027, 1 day logged']);
  });

  it('draws 365 heatmap cells and fills the logged ones', async () => {
    await openPopulatedInsights();
    const heatmap = screen.getByRole('img', { name: /^June 2027/ });

    fireEvent(heatmap, 'layout', { nativeEvent: { layout: { width: 324 } } });

    const fills = heatmap.findAllByType(Rect).map(cell => cell.props.fill);
    expect(fills).toHaveLength(365);
    expect(fills.filter(fill => fill === colorsByScheme.light.primary)).toHaveLength(3);
  });

  it.each([1, 3.1])('counts the applications by weekday at font scale %d', async fontScale => {
    await openPopulatedInsights(fontScale);

    expect(getLabels(/day, [1-9]/)).toEqual(['Monday, 3 applications', 'Tuesday, 1 application']);
  });

  it('counts the applications by time of day', async () => {
    await openPopulatedInsights();

    expect(getLabels(/:00, [1-9]/)).toEqual([
      '00:00 to 08:00, 1 application',
      '08:00 to 10:00, 2 applications',
      '12:00 to 14:00, 1 application',
    ]);
  });

  it('ranks the products, including a deleted one', async () => {
    await openPopulatedInsights();

    expect(getLabels(/Mist|Gel/)).toEqual([
      'Sport Mist, 2 applications',
      'Aloe Gel, 1 application',
    ]);
  });

  it('ranks the areas', async () => {
    await openPopulatedInsights();

    expect(getLabels(/Face|Neck/)).toEqual(['Neck, 2 applications', 'Face, 1 application']);
  });
});
