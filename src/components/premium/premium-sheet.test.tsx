import { screen } from "@testing-library/react-native";
import { createSignedInPhone } from "@tests/support/phone";
import { pressButton } from "@tests/support/press";
import { renderScreen } from "@tests/support/render";
import { setUpTestServer } from "@tests/support/server";

import { createServerBilling } from "@/services/billing/server-billing";

import { PremiumSheet } from "./premium-sheet";

const server = setUpTestServer();

async function openSheet(options = {}) {
  const phone = await createSignedInPhone(server, options);
  await renderScreen(phone, { premium: PremiumSheet }, "/premium");
  return phone;
}

async function purchaseWithOutcome(outcome) {
  (await openSheet()).services.billing.outcome = outcome;
  await pressButton("Get Premium");
}

test("a purchase gives Premium with ten AI doodles", async () => {
  await purchaseWithOutcome("premium");
  expect(await screen.findByText(/^10 AI doodles left this month/)).toBeOnTheScreen();
});

test("a refused purchase leaves the user on the free plan with a message", async () => {
  await purchaseWithOutcome("failed");
  expect(await screen.findByText("The purchase didn't go through. You're still on the free plan.")).toBeOnTheScreen();
});

test("an expired plan is not Premium", async () => {
  await purchaseWithOutcome("expired");
  expect(await screen.findByText("This account has no active plan.")).toBeOnTheScreen();
});

test("restore finds a plan that an operator granted", async () => {
  const phone = await openSheet();
  await screen.findByText("Gridoodle Premium");
  await server.callDevRoute("/dev/premium", { subject: phone.login.subject, days: 30 });
  await pressButton("Restore purchase");
  expect(await screen.findByText("You have Premium")).toBeOnTheScreen();
});

test("the production billing refuses a purchase", async () => {
  await openSheet({ createBilling: createServerBilling });
  await pressButton("Get Premium");
  expect(await screen.findByText("Premium can't be bought yet. You haven't been charged.")).toBeOnTheScreen();
});

test("a free user has no AI uses left", async () => {
  const phone = await createSignedInPhone(server);
  expect(await createServerBilling(phone.account.api).usesLeft()).toBe(0);
});
