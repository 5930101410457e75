import { COMPANIES, createPixTransfer, createSpbTransfer } from '../../dev/server/fixtures';
import { expect, test } from './support/fixtures';

test('a manager switches company from a list, approves, and sees the Menu’s total fall', async ({
    app,
    page,
    startServer
}) => {
    const [firstCompany, secondCompany] = COMPANIES;
    const companyId = secondCompany.id;
    await startServer({
        records: {
            spb: [
                createSpbTransfer({ companyId, amountCents: 100_000, beneficiaryName: 'Transportes Serra Azul' }),
                createSpbTransfer({ companyId, amountCents: 200_000 })
            ],
            pix: [createPixTransfer({ companyId, amountCents: 40_000 })]
        }
    });
    await app.configureServer();
    await app.signIn();

    await app.getButton('SPB to Send').click();
    await app.getButton(firstCompany.name).click();
    const companyOption = page.getByRole('radio', { name: secondCompany.name });
    await expect(companyOption).toContainText('3 pending');
    await companyOption.click();
    await expect(companyOption).not.toBeInViewport();

    await app.getButton(/^Transportes Serra Azul,/).click();
    await app.getButton('Approve').click();
    await app.getButton('Confirm approval').click();
    await page.getByRole('alert').click();
    await expect(app.getButton(/^Transportes Serra Azul,.*Approved/)).toBeVisible();
    await app.getButton('Back').click();
    await expect(page.getByText('R$ 2.400,00').first()).toBeVisible();
    await expect(app.getButton('SPB to Send')).toContainText('1 pending');

    await app.getButton('Open menu').click();
    await expect(companyOption).toBeChecked();
    await expect(companyOption).toContainText('2 pending');
    await app.getButton('Logout').click();
    await expect(app.getField('Username')).toBeVisible();
});
