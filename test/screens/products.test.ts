import { screen } from '@testing-library/react-native';
import { buildApplication, buildProduct } from '../builders/records';
import {
  enterText,
  getApplicationRowLabels,
  launchApp,
  openTab,
  pressButton,
  pressControl,
} from '../harness/app';
import type { LaunchOptions } from '../harness/store';
import { getButton, getHeading, getLabels } from './queries';

describe('saved products', () => {
  async function openProducts(options?: LaunchOptions) {
    const app = await launchApp(options);
    await openTab('Settings');
    await pressButton(/^Saved products/);
    return app;
  }

  it('lists the products by name, without the deleted ones', async () => {
    await openProducts({
      products: [
        buildProduct({ name: 'Zinc Stick', form: 'stick' }),
        buildProduct({ name: 'Old Lotion', deleted: true }),
        buildProduct({ name: 'Aloe Gel', form: 'gel', spf: 30 }),
      ],
    });

    expect(getLabels(/SPF/)).toEqual([
      'Aloe Gel, SPF\u00A030 · Gel',
      'Zinc Stick, SPF\u00A050 · Stick',
    ]);
  });

  it('saves every field of a new product', async () => {
    const { store } = await openProducts();
    await pressButton('New product');

    await enterText('Name', ' Face Fluid ');
    await enterText('Brand', 'Solaris');
    await pressControl('radio', 'SPF 30');
    await pressControl('radio', 'Gel');
    await pressControl('radio', '80 min');
    await pressButton('Save');

    expect(getButton('Face Fluid, Solaris · SPF 30 · Gel')).toBeOnTheScreen();
    expect(store.records.getAllRecords().products).toMatchObject([
      { name: 'Face Fluid', waterResistantMinutes: 80 },
    ]);
  });

  it.each([
    ['Give the product a name.', '   '],
    ['Use 80 characters or fewer.', 'a'.repeat(81)],
  ])('blocks an invalid name with "%s"', async (message, name) => {
    const { store } = await openProducts();
    await pressButton('New product');

    await enterText('Name', name);
    await pressButton('Save');

    expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen();
    expect(store.records.getAllRecords().products).toEqual([]);
  });

  it('renames a product', async () => {
    await openProducts({ products: [buildProduct({ name: 'Sport Mist' })] });
    await pressButton(/^Sport Mist/);

    await enterText('Name', 'Beach Mist');
    await pressButton('Save');

    expect(getLabels(/Mist/)).toEqual(['Beach Mist, SPF\u00A050 · Spray']);
  });

  it('asks before it discards unsaved edits', async () => {
    const { services } = await openProducts();
    await pressButton('New product');
    await enterText('Name', 'Face Fluid');

    await pressButton('Cancel');

    expect(services.dialogs.confirmations).toMatchObject([{ title: 'Discard changes?' }]);
  });

  it('deletes the last product after a confirmation, and shows the empty state', async () => {
    const { services } = await openProducts({ products: [buildProduct({ name: 'Sport Mist' })] });
    await pressButton(/^Sport Mist/);

    await pressButton('Delete product');

    expect(services.dialogs.confirmations).toMatchObject([{ title: 'Delete this product?' }]);
    expect(getHeading('No products yet')).toBeOnTheScreen();
  });

  describe('after a product in use is deleted', () => {
    beforeEach(async () => {
      const product = buildProduct({ name: 'Sport Mist' });
      await openProducts({
        products: [product, buildProduct({ name: 'Aloe Mist' })],
        applications: [buildApplication({ appliedAt: '2027-06-15T09:00', productId: product.id })],
        settings: { quickLogDefaults: { spf: 50, areas: [], productId: product.id } },
      });
      await pressButton(/^Sport Mist/);
      await pressButton('Delete product');
      await pressButton('Back');
    });

    it('still shows its name on the entries', async () => {
      await openTab('Today');

      expect(getApplicationRowLabels()).toEqual(['09:00, Sport Mist']);
    });

    it('omits it from the picker', async () => {
      await openTab('Today');
      await pressButton(/^09:00, /);

      await pressButton(/^Sport Mist/);

      expect(getLabels(/Mist/)).toEqual(['Aloe Mist, SPF\u00A050 · Spray']);
    });

    it('clears it from the quick log defaults', () => {
      expect(getButton('Quick log defaults, Time only')).toBeOnTheScreen();
    });
  });
});

describe('product field of the application form', () => {
  async function openFormAndPickProduct(fields = {}) {
    const product = buildProduct({ name: 'Sport Mist', spf: 50, ...fields });
    await launchApp({ now: '2027-06-15T10:00', products: [product] });
    await pressButton('Log with details');
    await pressButton('Choose a product');
    await pressControl('radio', /^Sport Mist/);
  }

  it('fills the SPF from the product', async () => {
    await openFormAndPickProduct();

    await pressButton('Save');

    expect(getApplicationRowLabels()).toEqual(['10:00, SPF 50 · Sport Mist']);
  });

  it('lets the user change the filled SPF', async () => {
    await openFormAndPickProduct();

    await pressControl('radio', 'SPF 15');
    await pressButton('Save');

    expect(getApplicationRowLabels()).toEqual(['10:00, SPF 15 · Sport Mist']);
  });

  it('removes the product with "No product"', async () => {
    await openFormAndPickProduct();

    await pressButton(/^Sport Mist/);
    await pressControl('radio', 'No product');
    await pressButton('Save');

    expect(getApplicationRowLabels()).toEqual(['10:00, SPF 50']);
  });

  it('notes the water resistance, and that the interval still decides', async () => {
    await openFormAndPickProduct({ waterResistantMinutes: 80 });

    expect(screen.getByText(/^Water resistant/)).toHaveTextContent(
      'Water resistant for 80 minutes. Your reapply interval still sets the reminder.',
    );
  });

  it('shows no note for a product that is not water resistant', async () => {
    await openFormAndPickProduct({ waterResistantMinutes: 0 });

    expect(screen.queryByText(/^Water resistant/)).toBeNull();
  });

  it('selects a new product and keeps the other input', async () => {
    await launchApp({ now: '2027-06-15T10:00' });
    await pressButton('Log with details');
    await pressControl('checkbox', 'Neck');

    await pressButton('New product');
    await enterText('Name', 'Face Fluid');
    await pressControl('radio', 'SPF 30');
    await pressButton('Save');
    await pressButton('Save');

    expect(getApplicationRowLabels()).toEqual(['10:00, SPF 30 · Neck · Face Fluid']);
  });
});
