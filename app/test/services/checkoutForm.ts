import { checkoutFormSchema, formatCardNumber, formatExpiry } from '@/lib/checkoutForm';

const CARD = {
  holderName: 'Ada Lovelace',
  number: '4242 4242 4242 4242',
  expiry: '12/35',
  cvc: '123',
};

describe('Card input', () => {
  it.each([
    ['4242-4242-4242-4242', '4242 4242 4242 4242'],
    ['３７８２８２２４６３１０００５', '3782 822463 10005'],
  ])('groups the number %s', (text, expected) => {
    expect(formatCardNumber(text)).toBe(expected);
  });

  it.each([
    ['1230', '12/30'],
    ['3', '03'],
    ['1/30', '01/30'],
    [' 4 / 2031', '04/2031'],
    ['12/', '12'],
  ])('normalises the expiry "%s"', (text, expected) => {
    expect(formatExpiry(text)).toBe(expected);
  });

  it('parses a valid card', () => {
    expect(checkoutFormSchema.shape.card.parse(CARD)).toMatchObject({
      number: '4242424242424242',
      expiry: { month: '12', year: '35' },
    });
  });

  it.each([
    { number: '4242 4242 4242 4241' },
    { expiry: '01/20' },
    { expiry: '13/35' },
    { cvc: '12' },
  ])('rejects %o', (fields) => {
    expect(checkoutFormSchema.shape.card.safeParse({ ...CARD, ...fields }).success).toBe(false);
  });
});
