/** Card numbers by outcome. Any other number is declined, so that a real card never appears to work. */
export const TEST_CARDS = {
  authorised: '4242424242424242',
  challenged: '4000000000003220',
  declined: '4000000000000002',
  uncapturable: '4000000000000341',
};
