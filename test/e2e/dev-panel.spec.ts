import {SAMPLE_LOGINS} from '../../dev/sample-shop/logins';
import {expect, test} from './support/fixtures';

test.use({viewport: {width: 1400, height: 860}});

test("the panel's airplane mode cuts off only its own phone", async ({
  page,
}) => {
  const firstPhone = page.frameLocator('iframe[title="Phone 1"]');
  const secondPhone = page.frameLocator('iframe[title="Phone 2"]');
  const ownerLogin = page.getByRole('button', {
    name: SAMPLE_LOGINS.owner.email,
  });
  await page.goto('/');
  await expect(firstPhone.getByLabel('Email')).toBeVisible();

  await page.getByLabel('Airplane mode').check();
  await ownerLogin.click();
  await expect(firstPhone.getByText('Tidak ada koneksi')).toBeVisible();

  await page.getByRole('button', {name: 'Open a second phone'}).click();
  await expect(secondPhone.getByLabel('Email')).toBeVisible();
  await ownerLogin.click();
  await expect(secondPhone.getByLabel('Kode masuk')).toBeVisible();
});
