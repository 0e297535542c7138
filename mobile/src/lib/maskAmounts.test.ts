import { maskAmounts } from './maskAmounts';

test.each([
  ['Move ₹1,50,000.50 to debt, then ₹ 500.', 'Move ₹•••• to debt, then ₹ ••••.'],
  ['Pay Rs.5000/- or INR 900 or $40', 'Pay Rs.•••• or INR •••• or $••••'],
  ['Keep 1.5 lakh, 2Cr, 25k and ₹3L aside', 'Keep ••••, ••••, •••• and ₹•••• aside'],
  ['Raise the SIP from 2000 to 12,500 in 2027', 'Raise the SIP from •••• to •••• in 2027'],
  ['Set aside 25000-30000/month', 'Set aside ••••-••••/month'],
  ['5 लाख जमा करें', '•••• जमा करें'],
])('hides the amounts in “%s”', (text, masked) => expect(maskAmounts(text)).toBe(masked));

test.each([
  '60 units at ₹1,055.0000 on 5 Jan 2027, 11:00 am IST',
  'Nifty 500 gave 12.5% over 10 years, under section 80C in 2026-27',
  'Folio 12345678, policy DEMO-424242, folio 1234567/89',
  'Call +91 98765 43210 or 9876543210',
  '120503',
])('leaves “%s” alone', (text) => expect(maskAmounts(text)).toBe(text));
