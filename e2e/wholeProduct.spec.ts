import {decodeQrCode, expect, signInThroughScreens, test} from './support';
import {
  addTickets,
  confirmCash,
  launchIntoCart,
  pressButton,
  startCheckout,
  waitForHeading,
} from './support/boxOffice';
import {openScanner, scanForVerdict} from './support/scanner';

test('a ticket sold to a new email admits its buyer, with both phones offline', async ({
  device: buyer,
  createDevice,
  scenario,
  devApi,
}) => {
  const buyerEmail = scenario.emails.fan.replace('fan', 'buyer');
  const gate = await createDevice();
  const clerk = await createDevice();

  await test.step('the gate downloads its manifest, then goes offline', async () => {
    await gate.launch({email: scenario.emails.gate});
    await openScanner(gate);
    await gate.setAirplaneMode(true);
  });

  await test.step('the box office sells a ticket', async () => {
    await launchIntoCart(clerk, scenario);
    await addTickets(clerk.page, ['Adult']);
    await startCheckout(clerk.page, buyerEmail.toUpperCase());
    await confirmCash(clerk.page);
    await waitForHeading(clerk.page, 'Sale complete');
  });

  await test.step('the buyer is emailed the QR code', async () => {
    await expect
      .poll(() => devApi.getInbox(buyerEmail))
      .toMatchObject([{attachmentNames: [expect.stringMatching(/\.png$/)]}]);
  });

  await test.step('the buyer signs in for the first time', async () => {
    await buyer.launch();
    await signInThroughScreens(buyer.page, devApi, {
      schoolName: scenario.school.name,
      email: buyerEmail,
    });
    await expect(buyer.page.getByText('Ready offline')).toBeVisible();
  });

  const scannedText =
    await test.step('the buyer shows the QR code offline', async () => {
      await buyer.relaunch({network: {isConnected: false}});
      await pressButton(buyer.page, '1 ticket');
      await expect.poll(() => decodeQrCode(buyer.page)).not.toBeNull();
      return (await decodeQrCode(buyer.page))!;
    });

  await test.step('the gate accepts it', async () => {
    expect(await scanForVerdict(gate, scannedText)).toMatch(/^ACCEPT/);
  });

  await test.step('the server learns of the admission when the gate reconnects', async () => {
    await gate.setAirplaneMode(false);
    await expect
      .poll(() => devApi.getTicketWallet(buyerEmail))
      .toMatchObject({tickets: [{status: 'used', usedGate: 'North'}]});
  });
});
