import { getPlan } from './plans';

const entitlement = { trialStart: '2027-01-01T10:00:00.000Z', proPurchased: false };

it('is Trial until the last millisecond of the seventh day', () => {
  expect(getPlan(entitlement, new Date('2027-01-08T09:59:59.999Z'))).toBe('trial');
});

it('is Free at exactly seven days', () => {
  expect(getPlan(entitlement, new Date('2027-01-08T10:00:00.000Z'))).toBe('free');
});

it('ranks Pro above Trial', () => {
  expect(
    getPlan({ ...entitlement, proPurchased: true }, new Date('2027-01-02T10:00:00.000Z')),
  ).toBe('pro');
});
