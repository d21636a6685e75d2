import { describe, expect, it } from 'vitest';

import { readConfirmation } from '../../src/bookings/readConfirmation';
import { atlas } from '../answers/situations';

const readText = (text: string) => readConfirmation(atlas, text, '2027-03-01');

const RAILWAY_SMS = `PNR:4528817093,TRN:12002,DOJ:14-05-27,CC,NDLS-AGC,DP:06:00,
ASHA RAO+1,C4 21,C4 22,
Fare:1510,C Fee:11.24+PG
-IRCTC`;

describe('a railway SMS', () => {
  it('gives only the fields that it contains', () => {
    expect(readText(RAILWAY_SMS)).toEqual([
      {
        type: 'train',
        carrier: 'Indian Railways',
        number: '12002',
        reference: '4528817093',
        fromName: 'NDLS',
        fromCode: 'NDLS',
        toName: 'AGC',
        toCode: 'AGC',
        departAt: '2027-05-14T06:00:00+05:30',
        departTz: 'Asia/Kolkata',
        arriveTz: 'Asia/Kolkata',
        doubtful: ['departTz', 'arriveTz', 'fromName', 'toName'],
      },
    ]);
  });

  it.each([
    ['in lower case', RAILWAY_SMS.toLowerCase()],
    ['on one line', RAILWAY_SMS.replaceAll('\n', ' ')],
    ['with spaces after its commas', RAILWAY_SMS.replaceAll(',', ', ')],
    ['with semicolons', RAILWAY_SMS.replaceAll(',', ';')],
    ['with "TO" in its route', RAILWAY_SMS.replace('NDLS-AGC', 'NDLS TO AGC')],
    ['with a field for each end', RAILWAY_SMS.replace('NDLS-AGC', 'Src:NDLS,Dst:AGC')],
    ['with "TIME" for the departure', RAILWAY_SMS.replace('DP:', 'TIME:')],
    ['with a transaction date', RAILWAY_SMS.replace('DOJ:', 'Txn Dt:28-02-27,DOJ:')],
  ])('gives the same leg %s', (_, variant) => {
    expect(readText(variant)).toEqual(readText(RAILWAY_SMS));
  });

  it.each(['CAN', 'BLS', 'TATA'])('reads %s as a station code, not as a word or name', (code) => {
    expect(readText(RAILWAY_SMS.replace('NDLS', code))).toMatchObject([
      { carrier: 'Indian Railways', fromCode: code, departTz: 'Asia/Kolkata' },
    ]);
  });

  it('gives a time without an offset when it names no carrier', () => {
    expect(readText(RAILWAY_SMS.replace('-IRCTC', ''))).toMatchObject([
      { departAt: '2027-05-14T06:00:00' },
    ]);
  });

  it('gives only the date when it has no departure time', () => {
    expect(readText(RAILWAY_SMS.replace('06:00', 'N.A.'))).toMatchObject([
      { departDate: '2027-05-14' },
    ]);
  });

  it('gives a leg for each of two messages', () => {
    const returnSms = 'PNR:4528817555,TRN:12001,DOJ:16-05-27,CC,AGC-NDLS,DP:21:15';
    expect(readText(`${RAILWAY_SMS}\n${returnSms}`)).toMatchObject([
      { fromCode: 'NDLS', reference: '4528817093' },
      { fromCode: 'AGC', reference: '4528817555' },
    ]);
  });
});

it('reads abbreviated labels in an airline SMS', () => {
  const text = 'Ref:QW8K2L,Flt:KQ602,Dt:14/05/27,Sector:NBO/MBA,STD:0700,STA:0800,Pax:OTIENO/J';
  expect(readText(text)).toMatchObject([
    { number: 'KQ602', fromCode: 'NBO', toCode: 'MBA', arriveAt: '2027-05-14T08:00:00+03:00' },
  ]);
});

it('does not read the reporting time in a bus SMS as the departure', () => {
  const text = 'PNR:88120934,Bus:Volvo,Route:Pune-Goa,DOJ:14-May-2027,Rep Time:20:45,Time:21:00';
  expect(readText(text)).toMatchObject([
    { type: 'bus', fromName: 'Pune', toName: 'Goa', departAt: '2027-05-14T21:00:00+05:30' },
  ]);
});

it.each([
  'Order:77120934,Item:Shoes,Date:14-05-27,Time:16:55,From:Lyon,To:Turin,Amt:45',
  'Ref:4528817093,Card:1234,Dt:14-05-27,Time:16:55,Amt:1510,At:IRCTC,Bal:20000',
  'PNR:4528817093,TRN:12002,DOJ:14-05-27,NDLS-AGC,Ticket cancelled,Refund:1200',
])('finds no booking in %j', (text) => {
  expect(readText(text)).toEqual([]);
});

it('applies the day offset of an arrival time', () => {
  const text =
    'PNR: 4521873690, Train: 12626, From: New Delhi, To: Kochi, Date: 14 May 2027, Dep: 11:25, Arr: 14:10 +2';
  expect(readText(text)).toMatchObject([{ arriveAt: '2027-05-16T14:10:00+05:30' }]);
});

it('marks the departure as doubtful when a later time has an unknown label', () => {
  const text =
    'PNR: W8KJ2P, Flight: 6E 2134, Date: 21 Apr 27, BLR-DEL, Dep: 06:15, Revised time: 08:40';
  expect(readText(text)).toMatchObject([{ doubtful: ['departAt'] }]);
});

it('marks both times as doubtful when each is labelled as a departure', () => {
  const text = 'PNR: W8KJ2P, Flight: AI 504, Date: 21 Apr 27, BLR-DEL, STD: 06:15, ETD: 08:40';
  expect(readText(text)).toMatchObject([{ doubtful: ['departAt', 'arriveAt'] }]);
});
